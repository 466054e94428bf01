import { z } from "zod";
import type { Notifier } from "@/shared/notifications";
import { loadValue, saveValue, type KeyValueStorage } from "@/shared/platform/savedValue";

export interface Message {
  at: number;
  body: string;
}

const KEY = "scheduled-warnings";
/** About a week's worth. With six walk reminders it stays far below the 64 that iOS keeps. */
export const MAX_WARNINGS = 16;

const scheduledSchema = z.array(z.object({ id: z.string(), at: z.number(), body: z.string() }));

/** Gives a function that makes the pending warnings equal to a list, soonest first. */
export function createWarningSchedule(
  notifier: Notifier,
  storage: KeyValueStorage,
): (messages: readonly Message[], now: number) => Promise<void> {
  let scheduled: z.infer<typeof scheduledSchema> | undefined;

  return async (messages, now) => {
    // Android drops an app's alarms when it is force-stopped, so each launch sets them all again.
    const trusted = scheduled !== undefined;
    scheduled ??= (await loadValue(storage, KEY, scheduledSchema)) ?? [];
    const wanted = messages.filter(({ at }) => at > now).slice(0, MAX_WARNINGS);
    const isSame = (a: Message, b: Message): boolean => a.at === b.at && a.body === b.body;

    for (const entry of scheduled) {
      if (trusted && wanted.some((message) => isSame(message, entry))) continue;
      // An inexact alarm may be due and yet to fire; it stays if its warning still stands.
      const isDue = entry.at <= now && messages.some(({ at }) => at === entry.at);
      if (isDue) continue;
      await notifier.cancel(entry.id);
      scheduled = scheduled.filter((other) => other !== entry);
      await saveValue(storage, KEY, scheduled);
    }
    for (const message of wanted) {
      if (scheduled.some((entry) => isSame(message, entry))) continue;
      const id = await notifier.schedule(message.at, message.body);
      if (id === null) continue;
      scheduled.push({ id, ...message });
      await saveValue(storage, KEY, scheduled);
    }
  };
}
