import { isProForGood, type Entitlements, type Receipt } from "@step-league/core";
import { DateTime } from "luxon";
import type { Act } from "../../http/act";
import { Refusal } from "../../http/refusal";
import { lockLeagues } from "../closing/settle";
import { lockAsHost } from "../leagues/access";
import { hostedBy } from "../leagues/leagues.queries";
import { applyHostPro, makePro } from "./pro";
import { addToWallet, readEntitlements, readWallet } from "./wallet";

const DROPS_PER_PACK = 3;

export async function grantPurchase(act: Act, receipt: Receipt): Promise<Entitlements> {
  const { trx, user, clock } = act;
  if (await claimTransaction(act, receipt)) {
    if (receipt.sku === "supply_drops_3") await addToWallet(trx, user.id, { supplyDrops: DROPS_PER_PACK });
    else if (receipt.sku === "league_pro") await grantLeaguePro(act, receipt.leagueId);
    else await grantHostPro(act, receipt.sku === "host_pro_yearly" ? 12 : 1);
  }
  return readEntitlements(trx, user.id, clock());
}

/** A transaction grants once, ever, to one account. False if this account has had it already. */
async function claimTransaction(
  { trx, user, clock }: Act,
  { transactionId, sku }: Receipt,
): Promise<boolean> {
  const claimed = await trx
    .insertInto("purchases")
    .values({ transactionId, userId: user.id, sku, purchasedAt: clock() })
    .onConflict((conflict) => conflict.doNothing())
    .returning("transactionId")
    .executeTakeFirst();
  if (claimed) return true;
  await trx
    .selectFrom("purchases")
    .select("userId")
    .where("transactionId", "=", transactionId)
    .where("userId", "=", user.id)
    .executeTakeFirstOrThrow(
      () => new Refusal("TRANSACTION_USED", "That purchase belongs to another account."),
    );
  return false;
}

async function grantLeaguePro(act: Act, leagueId: string | undefined): Promise<void> {
  const locked = leagueId ? await lockAsHost(act, leagueId) : null;
  if (locked && !isProForGood(locked.league)) await makePro(act.trx, locked.league, "league", locked.now);
  else await addToWallet(act.trx, act.user.id, { leagueProCredits: 1 });
}

async function grantHostPro(act: Act, months: number): Promise<void> {
  const { trx, user } = act;
  const { leagues, now } = await lockLeagues(act, hostedBy(user.id));
  const from = (await readWallet(trx, user.id, now)).hostProUntil ?? now;
  const hostProUntil = DateTime.fromMillis(from, { zone: "utc" }).plus({ months }).toMillis();
  await addToWallet(trx, user.id, { hostProUntil });
  await applyHostPro(trx, leagues, hostProUntil, now);
}
