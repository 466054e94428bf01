import type { Receipt, StoreName } from "@step-league/core";
import type { Config } from "../../../config";
import type { Context } from "../../../context";
import { Refusal } from "../../../http/refusal";
import { receiptRefused, type Sale, type Verifier } from "./sale";

/** In the order in which the app should prefer them. */
export function acceptedStores({ billing, stores }: Pick<Config, "billing" | "stores">): StoreName[] {
  const accepted = { local: billing === "local", apple: stores.apple, google: stores.google };
  return (Object.keys(accepted) as StoreName[]).filter((store) => accepted[store]);
}

/** Gives the function that turns a receipt into a sale to this account, or refuses it. */
export function createReceiptCheck({
  config,
  log,
}: Context): (receipt: Receipt, accountId: string) => Promise<Sale> {
  const { apple, google, testPurchases } = config.stores;
  // The stores' libraries are large, so each waits for its first receipt.
  let appleVerifier: Promise<Verifier<"apple">> | undefined;
  let googleVerifier: Promise<Verifier<"google">> | undefined;

  async function verify(receipt: Receipt, accountId: string): Promise<Sale> {
    if (receipt.store === "apple" && apple) {
      appleVerifier ??= import("./apple").then((module) => module.createAppleVerifier(apple));
      return (await appleVerifier)(receipt);
    }
    if (receipt.store === "google" && google) {
      googleVerifier ??= import("./google").then((module) => module.createGoogleVerifier(google, log));
      return (await googleVerifier)(receipt);
    }
    if (receipt.store === "local" && config.billing === "local") {
      const { store, transactionId, sku } = receipt;
      return {
        store,
        transactionId,
        sku,
        accountId,
        quantity: 1,
        isTest: false,
        expiresAt: null,
        revoked: false,
      };
    }
    throw new Refusal("STORE_NOT_ACCEPTED", "Purchases from this store are unavailable on this server.");
  }

  return async (receipt, accountId) => {
    const sale = await verify(receipt, accountId);
    if (sale.accountId !== accountId) throw receiptRefused("This purchase was made for another account.");
    if (sale.isTest && !testPurchases) throw receiptRefused("This server doesn't take test purchases.");
    return sale;
  };
}
