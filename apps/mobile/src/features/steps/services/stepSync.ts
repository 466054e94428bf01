import { HOUR_MS, planWarnings, type MyLeague, type StepUpload, type Warning } from "@step-league/core";
import type { Notifier } from "@/shared/notifications";
import { createSchedule } from "@/shared/notifications/schedule";
import { loadValue, saveValue, type KeyValueStorage } from "@/shared/platform/savedValue";
import { takeTurns } from "@/shared/platform/takeTurns";
import { canRead, type HealthStore } from "../types/health";
import type { SyncReport } from "../types/report";
import {
  dayAt,
  daysUpTo,
  isComplete,
  isSettled,
  ledgerSchema,
  unsentSteps,
  withoutCount,
  type Ledger,
} from "./ledger";
import { readDays } from "./readDays";
import { pauseLeft, sendQueue } from "./uploadQueue";
import { warningText } from "./warningText";

/** All that syncing needs of the world. */
interface Phone {
  storage: KeyValueStorage;
  health: Pick<HealthStore, "access" | "read">;
  notifier: Notifier;
  now(): number;
  zone(): string;
  wantsWarning(kind: Warning["kind"]): boolean;
  /** The calls reject with an ApiError, and must refuse to act for anyone but `userId`. */
  putSteps(userId: string, upload: StepUpload): Promise<unknown>;
  fetchLeagues(userId: string): Promise<MyLeague[]>;
  /** The leagues as last fetched, however long ago. */
  knownLeagues(userId: string): MyLeague[] | undefined;
}

/** Calls take turns, so none ever sees another's half-done work. */
interface StepSync {
  /** Reads, queues, sends and warns. `since` adds dates from before this phone's first sync. */
  sync(userId: string, since?: string): Promise<SyncReport>;
  /** Brings the warnings in line with the known leagues. */
  warn(userId: string): Promise<void>;
  /** Cancels the warnings and erases the counts. Day windows stay, so that signing in again counts nothing twice. */
  signOut(): Promise<void>;
  /** Erases all that this phone holds for an account. */
  forget(userId: string): Promise<void>;
}

const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;
/** Over a week's worth. With six walk reminders it stays far below the 64 that iOS keeps. */
const MAX_WARNINGS = 24;
/** Android may fire an inexact alarm this late. */
const LATEST_ALARM_MS = HOUR_MS;

const ledgerKey = (userId: string): string => `steps:${userId}`;

export function createStepSync(phone: Phone): StepSync {
  const { storage, health, now } = phone;
  const setWarnings = createSchedule(phone.notifier, storage, "scheduled-warnings");
  const inTurn = takeTurns();
  const ledgers = new Map<string, Ledger>();
  let failures = 0;

  async function ledgerOf(userId: string): Promise<Ledger> {
    const ledger = ledgers.get(userId) ??
      (await loadValue(storage, ledgerKey(userId), ledgerSchema)) ?? { days: [] };
    ledgers.set(userId, ledger);
    return ledger;
  }

  async function save(userId: string, ledger: Ledger): Promise<void> {
    if (ledger.days.length > 0) await saveValue(storage, ledgerKey(userId), ledger);
  }

  async function readAndSend(userId: string, open: string[], since?: string): Promise<SyncReport> {
    const ledger = await ledgerOf(userId);
    const access = await health.access().catch(() => null);
    const at = now();
    let reading: SyncReport["reading"] = "unreadable";
    if (access && canRead(access)) {
      ledger.days = daysUpTo(at, phone.zone(), ledger.days, since ? [since, ...open] : open);
      const due = ledger.days.filter((day) => open.includes(day.date) || !isSettled(day, at));
      reading = await readDays(health, due, at);
      // Before anything is sent: a count must not outlive the window that it was read from.
      await save(userId, ledger);
    }
    const sending = await sendQueue(ledger, (upload) => phone.putSteps(userId, upload), now);
    await save(userId, ledger);

    const failed = sending === "waiting" || (reading === "unreadable" && (!access || canRead(access)));
    failures = failed ? failures + 1 : 0;
    const backoff = Math.min(FIRST_BACKOFF_MS * 2 ** (failures - 1), MAX_BACKOFF_MS);
    const today = dayAt(ledger, at);
    const unsent = ledger.days.reduce((sum, day) => sum + unsentSteps(day), 0);
    return {
      userId,
      at,
      access,
      reading,
      today: today ? { date: today.date, steps: today.count?.steps ?? 0 } : null,
      unsentSteps: unsent,
      refused: sending === "refused",
      sentAt: Math.max(0, ...ledger.days.map((day) => day.sent?.at ?? 0)) || null,
      upToDate: reading !== "unreadable" && unsent === 0 && sending !== "refused",
      retryInMs: failed ? Math.max(backoff, pauseLeft(ledger, now())) : null,
    };
  }

  async function sync(userId: string, since?: string): Promise<SyncReport> {
    const open = openDates(phone.knownLeagues(userId));
    // Steps go first and need no answer from the server, so a league that started unseen misses nothing.
    let report = await readAndSend(userId, open, since);
    if (report.access === "unsupported") return report;

    const ledger = await ledgerOf(userId);
    if (pauseLeft(ledger, now()) === 0) {
      const leagues = await phone.fetchLeagues(userId).catch(() => undefined);
      // An outage can hold open a date that this phone had finished with, or never knew.
      const { at, today, reading } = report;
      const wasRead = (date: string): boolean =>
        ledger.days.some((day) => day.date === date && day.readAt === at);
      const held = openDates(leagues).filter((date) => today && date < today.date && !wasRead(date));
      if (reading === "read" && held.length > 0) report = await readAndSend(userId, held);
    }
    // Steps matter more than warnings: a failure here is mended by the next sync.
    await warn(userId).catch(() => {});
    return report;
  }

  async function warn(userId: string): Promise<void> {
    const leagues = phone.knownLeagues(userId);
    if (!leagues) return;
    const days = new Map((await ledgerOf(userId)).days.map((day) => [day.date, day]));
    const zone = phone.zone();
    const warnings = planWarnings({
      leagues,
      zone,
      onPhone(date) {
        const day = days.get(date);
        return {
          walked: day?.count?.steps ?? 0,
          delivered: day?.sent?.steps ?? 0,
          complete: isComplete(day),
        };
      },
    });
    const messages = warnings
      .filter(({ kind, at }) => phone.wantsWarning(kind) && at > now() - LATEST_ALARM_MS)
      .slice(0, MAX_WARNINGS)
      .map((warning) => ({
        at: warning.at,
        body: warningText(warning, days.get(warning.risks[0].date), zone),
      }));
    await setWarnings(messages, now());
  }

  async function signOut(): Promise<void> {
    for (const [userId, ledger] of ledgers) {
      ledger.days = ledger.days.map(withoutCount);
      await save(userId, ledger);
    }
    await setWarnings([], now());
  }

  return {
    sync: (userId, since) => inTurn(() => sync(userId, since)),
    warn: (userId) => inTurn(() => warn(userId)),
    signOut: () => inTurn(signOut),
    forget: (userId) =>
      inTurn(() => {
        ledgers.delete(userId);
        return storage.removeItem(ledgerKey(userId));
      }),
  };
}

function openDates(leagues: readonly MyLeague[] = []): string[] {
  return leagues.flatMap(({ me }) => me?.openDays.map((day) => day.date) ?? []);
}
