import type { Receipt, Sku, StoreName } from "@step-league/core";

export interface Product {
  sku: Sku;
  /** As the store writes it for this buyer, such as "$4.99". */
  price: string;
}

/** One account's way to a store. It only yields receipts: the server decides what they are worth. */
export interface Billing {
  readonly store: StoreName;
  products(): Promise<Product[]>;
  /** Null when the buyer cancels. Rejects when the store refuses. */
  purchase(sku: Sku): Promise<Receipt | null>;
  /** Every receipt that the store can find. It may ask the buyer to sign in to the store. */
  restore(): Promise<Receipt[]>;
  /** The receipts that the store holds on this device, renewals included. It never prompts. */
  entitlements(): Promise<Receipt[]>;
}
