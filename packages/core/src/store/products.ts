import type { League } from "../api/league";
import type { Sku } from "../api/store";

export const DROPS_PER_PACK = 3;

export function isSubscription(sku: Sku): boolean {
  return sku === "host_pro_monthly" || sku === "host_pro_yearly";
}

/** Only a lobby can lose Pro, and only when it has it through Host Pro. */
export function isProForGood({ proSource, state }: Pick<League, "proSource" | "state">): boolean {
  return proSource === "league" || (proSource === "host" && state !== "lobby");
}
