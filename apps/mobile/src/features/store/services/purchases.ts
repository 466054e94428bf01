import type { Receipt, Sku } from "@step-league/core";
import { ApiError, hasCode } from "@/shared/api/ApiError";
import { isSignedInAs } from "@/state/session.store";
import { sendReceipt } from "../api/store.api";
import type { Billing } from "./billing";
import { unsentReceipts } from "./unsentReceipts";

export interface Order {
  sku: Sku;
  /** The league that League Pro is for. */
  leagueId?: string;
}

/** "credited": the league was cancelled meanwhile. "waiting": paid, and to be confirmed later. */
type Outcome = "granted" | "credited" | "waiting" | "cancelled";

/** Only these answers are the last word on a receipt. After any other it is kept and sent again. */
const FINAL_REFUSALS = ["RECEIPT_REFUSED", "TRANSACTION_USED", "STORE_NOT_ACCEPTED", "INVALID_INPUT"];

const isFinal = (error: unknown): boolean => error instanceof ApiError && FINAL_REFUSALS.includes(error.code);

/** Rejects when the store or the server refuses. Asking again for a waiting order doesn't pay again. */
export async function buy(billing: Billing, accountId: string, { sku, leagueId }: Order): Promise<Outcome> {
  const unsent = await unsentReceipts.list(accountId);
  const paid =
    unsent.find((receipt) => receipt.sku === sku && receipt.leagueId === leagueId) ??
    (await billing.purchase(sku));
  return paid ? deliver(accountId, { ...paid, leagueId }) : "cancelled";
}

/** Sends what is unsent, then the store's receipts, and tells how each ended. */
export async function deliverAll(accountId: string, held: Receipt[]): Promise<(Outcome | "refused")[]> {
  const unsent = await unsentReceipts.list(accountId);
  // The store's copy is the fresher, but only ours knows which league it was for.
  const receipts = new Map(unsent.map((receipt) => [receipt.transactionId, receipt]));
  for (const receipt of held) {
    receipts.set(receipt.transactionId, { ...receipts.get(receipt.transactionId), ...receipt });
  }
  const outcomes: (Outcome | "refused")[] = [];
  for (const receipt of receipts.values()) {
    outcomes.push(await deliver(accountId, receipt).catch(() => "refused" as const));
  }
  return outcomes;
}

async function deliver(accountId: string, receipt: Receipt): Promise<Outcome> {
  await unsentReceipts.add(accountId, receipt);
  if (!isSignedInAs(accountId)) return "waiting";
  try {
    await sendReceipt(receipt);
  } catch (error) {
    if (receipt.leagueId && (hasCode(error, "NOT_FOUND") || hasCode(error, "HOST_ONLY"))) {
      const outcome = await deliver(accountId, { ...receipt, leagueId: undefined });
      return outcome === "granted" ? "credited" : outcome;
    }
    if (!isFinal(error)) return "waiting";
    await unsentReceipts.remove(accountId, receipt);
    throw error;
  }
  await unsentReceipts.remove(accountId, receipt);
  return "granted";
}
