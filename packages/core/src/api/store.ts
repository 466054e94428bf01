import { z } from "zod";
import { idField, textField } from "./fields";

export const skuSchema = z.enum(["league_pro", "host_pro_monthly", "host_pro_yearly", "supply_drops_3"], {
  error: "Sku must be league_pro, host_pro_monthly, host_pro_yearly or supply_drops_3.",
});
export type Sku = z.infer<typeof skuSchema>;

/** POST /purchases, which answers with the entitlements. */
export const receiptSchema = z.object({
  store: z.literal("local", { error: "Store must be local." }),
  sku: skuSchema,
  transactionId: textField("Transaction id", 1, 200),
  leagueId: idField("League").optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** GET /entitlements */
export const entitlementsSchema = z.object({
  leagueProCredits: z.number(),
  hostProUntil: z.string().nullable(),
  supplyDrops: z.number(),
});
export type Entitlements = z.infer<typeof entitlementsSchema>;
