export { askToNotify, notificationAccess, notifier } from "./notifier";
export type { NotificationAccess, Notifier } from "./types";
