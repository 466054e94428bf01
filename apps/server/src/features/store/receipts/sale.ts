import type { Receipt, Sku, StoreName } from "@step-league/core";
import { Refusal } from "../../../http/refusal";

/** What a store vouches for. */
export interface Sale {
  store: StoreName;
  transactionId: string;
  sku: Sku;
  quantity: number;
  /** The account that the app named to the store when buying. */
  accountId: string | undefined;
  /** A tester's purchase, which cost nothing. */
  isTest: boolean;
  /** When a subscription ends. The local store keeps no calendar, so it gives none. */
  expiresAt: number | null;
  /** Refunded, or given up for another subscription. */
  revoked: boolean;
  /** The transaction id of the subscription that this one replaces. */
  replaces?: string;
  /** Tells the store that the goods were handed over, without which it refunds them. */
  acknowledge?: () => Promise<void>;
}

export type Verifier<Store extends StoreName> = (
  receipt: Extract<Receipt, { store: Store }>,
) => Promise<Sale>;

export function receiptRefused(message: string): Refusal {
  return new Refusal("RECEIPT_REFUSED", message);
}

export function storeDown(name: string): Refusal {
  return new Refusal("UNAVAILABLE", `${name} can't be reached just now. Try again in a few minutes.`);
}
