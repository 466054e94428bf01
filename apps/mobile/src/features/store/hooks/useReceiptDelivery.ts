import { HOUR_MS } from "@step-league/core";
import { useQuery } from "@tanstack/react-query";
import { useSession } from "@/state/session.store";
import { findBilling } from "../services/findBilling";
import { deliverAll } from "../services/purchases";

export const deliveryKey = ["receipt-delivery"];

const RECHECK_MS = HOUR_MS;
const RETRY_MS = 30_000;

/** On opening, sends renewals and purchases whose reply was lost, and keeps trying while any is waiting. */
export function useReceiptDelivery(): void {
  const accountId = useSession((session) => session.user?.id ?? "");
  useQuery({
    queryKey: deliveryKey,
    async queryFn() {
      const billing = await findBilling(accountId);
      const outcomes = await deliverAll(accountId, (await billing?.entitlements()) ?? []);
      return { waiting: outcomes.includes("waiting") };
    },
    refetchOnMount: "always",
    staleTime: ({ state }) => (state.data?.waiting ? 0 : RECHECK_MS),
    refetchInterval: ({ state }) => (state.error || state.data?.waiting ? RETRY_MS : false),
  });
}
