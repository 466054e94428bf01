export { askToNotify, notificationAccess, notifier } from "./notifier";
export type { Notifier } from "./types";
