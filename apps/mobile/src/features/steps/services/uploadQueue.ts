import type { StepUpload } from "@step-league/core";
import { ApiError, hasCode } from "@/shared/api/ApiError";
import type { Ledger } from "./ledger";

type SendOutcome =
  | "sent"
  /** The server called an entry invalid, and it was dropped. */
  | "refused"
  /** Entries remain, and a later try may deliver them. */
  | "waiting"
  | "signedOut";

/** A background wake may be the last before a close and has no time to back off, so it tries again at once. */
const MAX_UNANSWERED = 3;

/** How much longer the server asked to be left alone. A clock set back doesn't lengthen it. */
export function pauseLeft({ pause }: Ledger, now: number): number {
  return pause && now >= pause.from ? Math.max(0, pause.until - now) : 0;
}

/** Sends the queued days, oldest first. An entry that the server fails on holds up no other. */
export async function sendQueue(
  ledger: Ledger,
  send: (upload: StepUpload) => Promise<unknown>,
  clock: () => number,
): Promise<SendOutcome> {
  let refused = false;
  let unanswered = 0;

  for (const day of ledger.days) {
    while (day.queued && day.count && unanswered < MAX_UNANSWERED && pauseLeft(ledger, clock()) === 0) {
      try {
        await send({ date: day.date, ...day.count });
        day.sent = { steps: day.count.steps, at: clock() };
        day.queued = false;
      } catch (error) {
        if (!(error instanceof ApiError) || error.status === 0) {
          unanswered++;
        } else if (error.status === 401) {
          return "signedOut";
        } else if (hasCode(error, "INVALID_INPUT")) {
          // Forgetting the count lets a sane one take its place.
          day.count = undefined;
          day.queued = false;
          refused = true;
        } else {
          const { retryAfterSeconds } = error;
          if (retryAfterSeconds) ledger.pause = { from: clock(), until: clock() + retryAfterSeconds * 1000 };
          break;
        }
      }
    }
  }
  if (ledger.days.some((day) => day.queued)) return "waiting";
  return refused ? "refused" : "sent";
}
