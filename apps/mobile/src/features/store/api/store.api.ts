import {
  acceptedStoresSchema,
  entitlementsSchema,
  type Entitlements,
  type Receipt,
  type StoreName,
} from "@step-league/core";
import { api } from "@/shared/api/client";
import { queryClient } from "@/shared/api/queryClient";
import { queryKeys } from "@/shared/api/queryKeys";

export const entitlementsKey = ["entitlements"];

export const fetchEntitlements = (): Promise<Entitlements> => api.get("/entitlements", entitlementsSchema);

export async function fetchAcceptedStores(): Promise<StoreName[]> {
  return (await api.get("/purchases/stores", acceptedStoresSchema)).stores;
}

export const sendReceipt = (receipt: Receipt): Promise<void> =>
  api.post("/purchases", receipt, entitlementsSchema).then(showGrant);

export const spendCredit = (leagueId: string): Promise<void> =>
  api.post(`/leagues/${leagueId}/pro`, {}, entitlementsSchema).then(showGrant);

async function showGrant(entitlements: Entitlements): Promise<void> {
  // A read that set out before the purchase would bring the old balance back.
  await queryClient.cancelQueries({ queryKey: entitlementsKey });
  queryClient.setQueryData(entitlementsKey, entitlements);
  // Host Pro can change any league.
  void queryClient.invalidateQueries({ queryKey: queryKeys.home });
  void queryClient.invalidateQueries({ queryKey: queryKeys.leagues });
}
