import { expect } from "vitest";
import { ok, type Client } from "../client";
import { refusal } from "../support";

export const NOTHING = { leagueProCredits: 0, hostProUntil: null, supplyDrops: 0 };

export const owned = (user: Client) => ok(user.get("/entitlements"));

export const refused = (reason: string) =>
  refusal(402, "RECEIPT_REFUSED", { message: expect.stringContaining(reason) });
