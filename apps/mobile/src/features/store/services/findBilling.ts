import type { StoreName } from "@step-league/core";
import { fetchAcceptedStores } from "../api/store.api";
import type { Billing } from "./billing";
import { createLocalBilling } from "./localBilling";

/** The stores that this build can reach. A bridge to an app store is added here. */
const BRIDGES: Partial<Record<StoreName, (accountId: string) => Billing>> = { local: createLocalBilling };

const opened = new Map<string, Billing>();

/** Null when the server takes receipts from no store that this build can reach. */
export async function findBilling(accountId: string): Promise<Billing | null> {
  for (const store of await fetchAcceptedStores()) {
    const key = `${store} ${accountId}`;
    const billing = opened.get(key) ?? BRIDGES[store]?.(accountId);
    if (billing) {
      opened.set(key, billing);
      return billing;
    }
  }
  return null;
}
