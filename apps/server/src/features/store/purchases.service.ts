import { DROPS_PER_PACK, isProForGood, isSubscription, type Entitlements } from "@step-league/core";
import { DateTime } from "luxon";
import type { Context } from "../../context";
import type { PurchaseRow } from "../../db/tables";
import { act as actAs, type Act } from "../../http/act";
import { lockLeagues } from "../closing/settle";
import { lockAsHost } from "../leagues/access";
import { currentFor } from "../leagues/leagues.queries";
import { applyHostPro, makePro } from "./pro";
import { changePurchase, claimPurchase, findPurchase, latestSubscriptionEnd } from "./purchases.queries";
import type { Sale } from "./receipts/sale";
import { addToWallet, readEntitlements, readWallet, spendCredit, takeFromWallet, type Goods } from "./wallet";

/** A sale that grants nothing is not thrown as a refusal, because what it takes away must be committed. */
type Redeemed = { entitlements: Entitlements } | { worthless: string };

/** Brings the account into line with a sale, however often it is sent. */
export async function redeem(act: Act, sale: Sale, leagueId: string | undefined): Promise<Redeemed> {
  const { trx, user, clock } = act;
  const earlier = await claimPurchase(act, sale);
  if (sale.revoked || earlier?.revoked) {
    await revoke(act, sale, earlier);
    return { worthless: "This purchase was refunded or replaced." };
  }

  if (isSubscription(sale.sku)) {
    const expiresAt =
      sale.expiresAt ?? (earlier ? earlier.expiresAt : await endOfLocalSubscription(act, sale));
    if (expiresAt !== earlier?.expiresAt) {
      await changePurchase(trx, sale, { expiresAt });
      await refreshHostPro(act);
    }
    if (sale.expiresAt !== null && sale.expiresAt <= clock())
      return { worthless: "This subscription has ended." };
  } else if (!earlier) {
    await addToWallet(trx, user.id, goodsOf(sale));
    if (sale.sku === "league_pro" && leagueId) await upgradeWithCredit(act, leagueId);
  }
  return { entitlements: await readEntitlements(trx, user.id, clock()) };
}

/** Ends the subscription that a sale replaces, which may be another account's: one payment, one Host Pro. */
export async function revokeReplaced(context: Context, sale: Sale, buyerId: string): Promise<void> {
  if (!sale.replaces) return;
  const replaced = { ...sale, transactionId: sale.replaces };
  const known = await findPurchase(context.db, replaced);
  const id = known ? known.userId : buyerId;
  if (id === null) return;
  await actAs(context, { user: { id } }, async (act) =>
    revoke(act, replaced, await claimPurchase(act, replaced)),
  );
}

/** Spends a credit on one of the user's leagues. One that is Pro for good leaves the credit unspent. */
export async function upgradeWithCredit(act: Act, leagueId: string): Promise<void> {
  const { league, now } = await lockAsHost(act, leagueId);
  if (isProForGood(league)) return;
  await spendCredit(act.trx, act.user.id);
  await makePro(act.trx, league, "league", now);
}

/** Marks the record even if it never granted, so that an older copy of its receipt cannot grant later. */
async function revoke(act: Act, sale: Sale, earlier: PurchaseRow | null): Promise<void> {
  if (earlier?.revoked) return;
  await changePurchase(act.trx, sale, { revoked: 1 });
  if (!earlier) return;
  if (isSubscription(earlier.sku)) await refreshHostPro(act);
  else await takeFromWallet(act.trx, act.user.id, goodsOf(sale), act.clock());
}

function goodsOf({ sku, quantity }: Sale): Goods {
  return sku === "league_pro" ? { leagueProCredits: quantity } : { supplyDrops: quantity * DROPS_PER_PACK };
}

/** A local subscription follows on from the one that is running. */
async function endOfLocalSubscription({ trx, user, clock }: Act, { sku }: Sale): Promise<number> {
  const now = clock();
  const from = (await readWallet(trx, user.id, now)).hostProUntil ?? now;
  const months = sku === "host_pro_yearly" ? 12 : 1;
  return DateTime.fromMillis(from, { zone: "utc" }).plus({ months }).toMillis();
}

async function refreshHostPro(act: Act): Promise<void> {
  const { trx, user } = act;
  // Leagues that they only play in are locked too, since one may be passing to them at this moment.
  const { leagues, now } = await lockLeagues(act, currentFor(user.id));
  await addToWallet(trx, user.id, { hostProUntil: await latestSubscriptionEnd(trx, user.id) });
  const { hostProUntil } = await readWallet(trx, user.id, now);
  const hosted = leagues.filter((league) => league.hostId === user.id);
  await applyHostPro(trx, hosted, hostProUntil, now);
}
