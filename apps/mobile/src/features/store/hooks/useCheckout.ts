import type { Sku } from "@step-league/core";
import { useMutation } from "@tanstack/react-query";
import { messageOf } from "@/shared/api/ApiError";
import { queryClient } from "@/shared/api/queryClient";
import { toast } from "@/shared/components/feedback/toast";
import { spendCredit } from "../api/store.api";
import { buy, deliverAll, type Order } from "../services/purchases";
import { deliveryKey } from "./useReceiptDelivery";
import type { Shop } from "./useShop";

type Action = Sku | "credit" | "restore";

export interface Checkout {
  /** One thing happens at a time, so that a second tap cannot pay twice. */
  running: Action | null;
  buy(shop: Shop, order: Order): void;
  spendCredit(leagueId: string): void;
  restore(shop: Shop): void;
}

const LEAGUE_UPGRADED = "The league is now Pro.";
const THANKS: Record<Sku, string> = {
  league_pro: "League Pro is yours.",
  host_pro_monthly: "Host Pro is on.",
  host_pro_yearly: "Host Pro is on.",
  supply_drops_3: "3 Supply Drops added.",
};

function keepTrying(): void {
  toast.info("Your purchase is saved and not confirmed yet. We'll keep trying, and you won't pay twice.");
  void queryClient.invalidateQueries({ queryKey: deliveryKey });
}

/** Buys, spends and restores, and says how it went. */
export function useCheckout(onGranted?: () => void): Checkout {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ work }: { action: Action; work: () => Promise<void> }) => work(),
    onError: (error) => toast.error(messageOf(error)),
  });
  const run = (action: Action, work: () => Promise<void>): void => {
    if (!isPending) mutate({ action, work });
  };
  const granted = (message: string): void => {
    onGranted?.();
    toast.success(message);
  };

  return {
    running: isPending ? variables.action : null,
    buy: ({ billing, accountId }, order) =>
      run(order.sku, async () => {
        const outcome = await buy(billing, accountId, order);
        if (outcome === "granted") granted(order.leagueId ? LEAGUE_UPGRADED : THANKS[order.sku]);
        if (outcome === "credited") granted("That league is gone, so League Pro is kept as a credit.");
        if (outcome === "waiting") keepTrying();
      }),
    spendCredit: (leagueId) =>
      run("credit", async () => {
        await spendCredit(leagueId);
        granted(LEAGUE_UPGRADED);
      }),
    restore: ({ billing, accountId }) =>
      run("restore", async () => {
        const outcomes = await deliverAll(accountId, await billing.restore());
        if (outcomes.includes("waiting")) keepTrying();
        else if (outcomes.some((outcome) => outcome !== "refused")) toast.success("Purchases restored.");
        else toast.info("Nothing more to restore. All that you own is shown here.");
      }),
  };
}
