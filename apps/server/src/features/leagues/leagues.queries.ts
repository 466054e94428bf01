import type { Expression, ExpressionBuilder, SqlBool } from "kysely";
import { isAnyOf } from "../../db/bulk";
import type { Trx } from "../../db/database";
import type { LeagueRow, Tables } from "../../db/tables";

export type LeagueFilter = (where: ExpressionBuilder<Tables, "leagues">) => Expression<SqlBool>;

/** The leagues that show this user, including those that they left. */
export function playedBy(userId: string): LeagueFilter {
  return (where) =>
    where(
      "leagues.id",
      "in",
      where.selectFrom("memberships").select("leagueId").where("userId", "=", userId),
    );
}

/** Locks in id order, so that two writers never wait for each other. It closes nothing. */
export function lockLeagueRows(trx: Trx, filter: LeagueFilter): Promise<LeagueRow[]> {
  return trx.selectFrom("leagues").selectAll().where(filter).orderBy("id").forNoKeyUpdate().execute();
}

/** Makes every process drop what it has cached of these locked leagues. */
export async function markChanged(
  trx: Trx,
  leagues: readonly { id: string }[],
  counter: "version" | "stepsVersion" = "version",
): Promise<void> {
  if (leagues.length === 0) return;
  const ids = leagues.map((league) => league.id);
  await trx
    .updateTable("leagues")
    .set(counter, (value) => value(counter, "+", 1))
    .where(isAnyOf(trx, "leagues.id", ids))
    .execute();
}
