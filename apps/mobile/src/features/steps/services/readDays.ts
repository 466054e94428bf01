import { dailySteps, DAY_MS, largestContributor, recordsWithin, sumOfSteps } from "@step-league/core";
import type { HealthStore } from "../types/health";
import type { SyncReport } from "../types/report";
import { unsentSteps, type LedgerDay } from "./ledger";

/** An unchanged count is sent again this often: it shows the phone is alive, and mends a restored backup. */
const RESEND_AFTER_MS = 10 * 60_000;
const WEEK_MS = 7 * DAY_MS;

/** Reads each day into the ledger and queues what the server lacks. A failed read leaves its day as it was. */
export async function readDays(
  health: Pick<HealthStore, "read">,
  days: LedgerDay[],
  now: number,
): Promise<SyncReport["reading"]> {
  const read: LedgerDay[] = [];
  let sawSteps = false;
  for (const day of days) {
    try {
      const count = await countSteps(health, day);
      read.push(day);
      sawSteps ||= count !== undefined;
      if (count && count.steps >= (day.count?.steps ?? 0)) day.count = count;
      const isFresh = day.sent !== undefined && Math.abs(now - day.sent.at) < RESEND_AFTER_MS;
      if (day.count && (unsentSteps(day) > 0 || !isFresh)) day.queued = true;
    } catch {
      // The day stays unread, so the next sync tries it again.
    }
  }
  const outcome = read.length === days.length ? "read" : "unreadable";
  // iOS answers a denial with no data, so empty days are believed only from a store that shows some.
  if (!sawSteps) {
    if (outcome === "unreadable") return outcome;
    const week = await countSteps(health, { from: now - WEEK_MS, to: now }).catch(() => null);
    if (!week) return week === null ? "unreadable" : "noSteps";
  }
  for (const day of read) day.readAt = now;
  return outcome;
}

async function countSteps(
  health: Pick<HealthStore, "read">,
  { from, to }: { from: number; to: number },
): Promise<LedgerDay["count"]> {
  if (from === to) return undefined;
  const { platformTotal, records } = await health.read({ from, to });
  // A total above all the records together holds steps that we could not check for being typed.
  const recorded = sumOfSteps(recordsWithin({ from, to, records }));
  const day = { from, to, records, platformTotal: Math.min(platformTotal, recorded) };
  const { steps } = dailySteps(day);
  const main = largestContributor(day);
  return main && steps > 0 ? { steps, source: main.source, sourceName: main.sourceName } : undefined;
}
