import { travelledMeters, type Journey } from "@step-league/core";
import type { Db } from "../../db/database";
import type { JourneyRow } from "../../db/tables";
import { iso } from "../../lib/time";

export function latestJourney(db: Db, userId: string): Promise<JourneyRow | undefined> {
  return db
    .selectFrom("journeys")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("number", "desc")
    .limit(1)
    .executeTakeFirst();
}

export async function stepsSince(db: Db, userId: string, date: string): Promise<number> {
  const { steps } = await db
    .selectFrom("samples")
    .select(({ fn }) => fn.sum<number | null>("steps").as("steps"))
    .where("userId", "=", userId)
    .where("date", ">=", date)
    .executeTakeFirstOrThrow();
  return steps ?? 0;
}

/** Progress and arrival are worked out from the steps on each read, so a step upload has nothing to do here. */
export async function withProgress(db: Db, row: JourneyRow): Promise<Journey> {
  const travelled = travelledMeters(row, await stepsSince(db, row.userId, row.startDate));
  const stops = await db
    .selectFrom("stops")
    .selectAll()
    .where("journeyId", "=", row.id)
    .orderBy("atMeters")
    .execute();
  return {
    ...row,
    approximate: row.approximate === 1,
    startedAt: iso(row.startedAt),
    travelledMeters: travelled,
    state: row.abandonedAt !== null ? "abandoned" : travelled < row.routeMeters ? "active" : "arrived",
    stops: stops.map((stop) => ({ ...stop, reached: stop.atMeters <= travelled })),
  };
}
