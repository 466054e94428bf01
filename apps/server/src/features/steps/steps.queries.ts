import type { StepUpload } from "@step-league/core";
import { sql, type RawBuilder } from "kysely";
import { isAnyOf, selectRows } from "../../db/bulk";
import type { Trx } from "../../db/database";
import type { SampleRow } from "../../db/tables";
import type { LeagueFilter } from "../leagues/leagues.queries";

export interface Upload extends StepUpload {
  userId: string;
}

/** Holds off a join, which would add a league that this upload has not locked. Gives those that exist. */
export async function lockUsers(trx: Trx, uploads: Upload[]): Promise<string[]> {
  const ids = uploads.map((upload) => upload.userId);
  const users = await trx
    .selectFrom("users")
    .select("id")
    .where(isAnyOf(trx, "users.id", ids))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  return users.map((user) => user.id);
}

export function unfinishedLeaguesOf(trx: Trx, userIds: string[]): LeagueFilter {
  const played = trx
    .selectFrom("memberships")
    .select("leagueId")
    .where(isAnyOf(trx, "memberships.userId", userIds))
    .where("leftAt", "is", null);
  return (where) => where("leagues.id", "in", played).and("state", "!=", "finished");
}

/** A value that is no higher than the stored one changes only the time of the last sync. */
export async function keepHigher(trx: Trx, uploads: Upload[], now: number): Promise<SampleRow[]> {
  if (uploads.length === 0) return [];
  const rows = uploads.map(({ userId, date, steps, source, sourceName }) => ({
    userId,
    date,
    steps,
    source,
    sourceName,
    arrivedAt: now,
    syncedAt: now,
  }));
  return trx
    .insertInto("samples")
    .columns(["userId", "date", "steps", "source", "sourceName", "arrivedAt", "syncedAt"])
    .expression(selectRows(trx, "samples", rows))
    .onConflict((conflict) =>
      conflict.columns(["userId", "date"]).doUpdateSet({
        steps: ofHigher("steps"),
        source: ofHigher("source"),
        sourceName: ofHigher("sourceName"),
        arrivedAt: ofHigher("arrivedAt"),
        syncedAt: now,
      }),
    )
    .returningAll()
    .execute();
}

export async function noteSync(trx: Trx, userIds: string[], now: number): Promise<void> {
  await trx
    .updateTable("users")
    .set({ lastSyncAt: now })
    .where(isAnyOf(trx, "users.id", userIds))
    .execute();
}

function ofHigher<Column extends keyof SampleRow>(column: Column): RawBuilder<SampleRow[Column]> {
  const name = sql.id(column);
  return sql`case when excluded.steps > samples.steps then excluded.${name} else samples.${name} end`;
}
