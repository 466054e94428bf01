import * as Notifications from "expo-notifications";
import type { NotificationAccess, Notifier } from "./types";

const CHANNEL_ID = "reminders";
/** iOS rejects a time that has passed when the call reaches it. */
const LEAD_MS = 2000;

// Without a handler, a notification that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async schedule(at, body) {
    if ((await notificationAccess()) !== "granted" || at < Date.now() + LEAD_MS) return null;
    return Notifications.scheduleNotificationAsync({
      content: { body, sound: true },
      // Without its type, a trigger that names a channel fires at once.
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};

export async function notificationAccess(): Promise<NotificationAccess> {
  // Android offers its permission prompt only to an app that has a channel. iOS ignores this.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Warnings and walk reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted ? "granted" : canAskAgain ? "notAsked" : "denied";
}

/** Shows the system's prompt, if it still can be shown. */
export async function askToNotify(): Promise<NotificationAccess> {
  if ((await notificationAccess()) === "notAsked") await Notifications.requestPermissionsAsync();
  return notificationAccess();
}
