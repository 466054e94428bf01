import { acceptedStoresSchema } from "@step-league/core";
import type { Feature } from "../../../context";
import { acceptedStores } from "./receipts";

export const storesRoutes: Feature = (app, { config }) => {
  app.get(
    "/purchases/stores",
    { schema: { summary: "The stores whose receipts are taken", response: { 200: acceptedStoresSchema } } },
    async () => ({ stores: acceptedStores(config) }),
  );
};
