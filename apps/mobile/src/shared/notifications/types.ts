/** Local notifications. They are handed to the system, so they fire even if the app never wakes. */
export interface Notifier {
  /** `at` is epoch milliseconds. Gives null, and no error, if that is past or notifications are off. */
  schedule(at: number, body: string): Promise<string | null>;
  /** An id that has fired or is unknown is no error. */
  cancel(id: string): Promise<void>;
}

export type NotificationAccess = "unsupported" | "notAsked" | "denied" | "granted";
