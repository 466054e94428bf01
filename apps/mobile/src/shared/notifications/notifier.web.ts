import type { NotificationAccess, Notifier } from "./types";

// A closed page can't notify without a push service, and we use none.

export const notifier: Notifier = { schedule: async () => null, cancel: async () => {} };

export async function notificationAccess(): Promise<NotificationAccess> {
  return "unsupported";
}

export const askToNotify = notificationAccess;
