import { z } from "zod";
import { loadValue, saveValue, type KeyValueStorage } from "@/shared/platform/savedValue";
import { takeTurns } from "@/shared/platform/takeTurns";
import type { Notifier } from "./types";

interface Message {
  at: number;
  body: string;
}
type Scheduled = Message & { id: string };

const scheduledSchema = z.array(z.object({ id: z.string(), at: z.number(), body: z.string() }));

const isSame = (a: Message, b: Message): boolean => a.at === b.at && a.body === b.body;

/**
 * Gives a function that makes one kind's pending notifications equal to a list, and tells which
 * are then pending. Past messages are never scheduled. The ids are kept in storage under `key`.
 */
export function createSchedule(
  notifier: Notifier,
  storage: KeyValueStorage,
  key: string,
): (messages: readonly Message[], now: number) => Promise<Scheduled[]> {
  const inTurn = takeTurns();
  let scheduled: Scheduled[] | undefined;

  async function reconcile(messages: readonly Message[], now: number): Promise<Scheduled[]> {
    // Android drops an app's alarms when it is force-stopped, so each launch sets them all again.
    const trusted = scheduled !== undefined;
    scheduled ??= (await loadValue(storage, key, scheduledSchema)) ?? [];

    for (const entry of scheduled) {
      const stays =
        entry.at <= now
          ? // An inexact alarm may be due and yet to fire.
            messages.some(({ at }) => at === entry.at)
          : trusted && messages.some((message) => isSame(message, entry));
      if (stays) continue;
      await notifier.cancel(entry.id);
      scheduled = scheduled.filter((other) => other !== entry);
      await saveValue(storage, key, scheduled);
    }
    for (const message of messages) {
      if (message.at <= now || scheduled.some((entry) => isSame(message, entry))) continue;
      const id = await notifier.schedule(message.at, message.body);
      if (id === null) continue;
      scheduled.push({ id, at: message.at, body: message.body });
      await saveValue(storage, key, scheduled);
    }
    return scheduled.filter(({ at }) => at > now);
  }

  return (messages, now) => inTurn(() => reconcile(messages, now));
}
