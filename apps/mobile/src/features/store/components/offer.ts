import type { Entitlements } from "@step-league/core";
import type { Checkout } from "../hooks/useCheckout";
import type { Shop } from "../hooks/useShop";

/** What each product's card is given. */
export interface OfferProps {
  /** Null where purchases are unavailable: the card then only shows what is owned. */
  shop: Shop | null;
  owned: Entitlements;
  checkout: Checkout;
}
