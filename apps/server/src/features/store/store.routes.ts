import { entitlementsSchema, receiptSchema } from "@step-league/core";
import type { App, Context } from "../../context";
import { actOnce } from "../../http/act";
import { Refusal } from "../../http/refusal";
import { grantPurchase } from "./purchases.service";
import { readEntitlements } from "./wallet";

const response = { 200: entitlementsSchema };

export function storeRoutes(app: App, context: Context): void {
  app.get("/entitlements", { schema: { summary: "What the user has bought", response } }, (request) =>
    readEntitlements(context.db, request.user.id, context.clock()),
  );

  app.post(
    "/purchases",
    { schema: { summary: "Redeem a receipt", body: receiptSchema, response } },
    async (request) => {
      if (context.config.billing !== "local" || request.body.store !== "local") {
        throw new Refusal("STORE_NOT_ACCEPTED", "This server does not take purchases from that store.");
      }
      return actOnce(context, request, (current) => grantPurchase(current, request.body));
    },
  );
}
