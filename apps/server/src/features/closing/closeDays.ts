import { closeDay, closesAt, dateOfDay, type DayClose, type Hold, type Unit } from "@step-league/core";
import { insertMany, isAnyOf, updateMany } from "../../db/bulk";
import type { Trx } from "../../db/database";
import type { LeagueRow } from "../../db/tables";
import { groupBy } from "../../lib/collections";
import { seasonOf } from "../leagues/league.view";
import { recordContributions } from "./contributions";

interface Closed extends DayClose {
  league: LeagueRow;
}

/**
 * Closes the oldest open day of each locked league, in a few statements however many there are.
 * The leagues' rows are changed in place, for the caller to save.
 */
export async function closeOldestDays(trx: Trx, leagues: LeagueRow[], holds: Hold[]): Promise<void> {
  for (const [date, group] of groupBy(leagues, (league) => dateOfDay(league, league.closedDays + 1))) {
    const ids = group.map((league) => league.id);
    const stepsOf = await recordContributions(trx, ids, date);
    const unitsOf = await loadUnits(trx, ids);
    const closes = group.map((league) => ({
      league,
      ...closeDay({ ...seasonOf(league), units: unitsOf.get(league.id) ?? [] }, (id) => stepsOf.get(id) ?? 0),
    }));
    await saveResults(trx, closes, holds);
    await saveStandings(trx, closes);
    for (const { league, season, winnerUnitId } of closes) {
      league.closedDays = season.closedDays;
      if (winnerUnitId) Object.assign(league, { state: "finished", winnerUnitId });
    }
  }
}

/** By league. */
async function loadUnits(trx: Trx, leagueIds: string[]): Promise<Map<string, Unit[]>> {
  const players = await trx
    .selectFrom("memberships")
    .select(["id", "unitId", "joinOrder", "passesLeft"])
    .where(isAnyOf(trx, "memberships.leagueId", leagueIds))
    .execute();
  const rows = await trx
    .selectFrom("units")
    .select(["leagueId", "id", "outOnDay", "totalSteps", "lastDaySteps"])
    .where(isAnyOf(trx, "units.leagueId", leagueIds))
    .execute();
  const playersOf = groupBy(players, (player) => player.unitId);
  const units = rows.map((unit) => Object.assign(unit, { players: playersOf.get(unit.id) ?? [] }));
  return groupBy(units, (unit) => unit.leagueId);
}

// The primary keys of these rows are a last defence against closing a day twice.
async function saveResults(trx: Trx, closes: Closed[], holds: Hold[]): Promise<void> {
  const days = closes.map(({ league, season, survivors }) => ({
    leagueId: league.id,
    dayIndex: season.closedDays,
    closesAt: closesAt(league, season.closedDays, holds),
    survivors,
  }));
  const results = closes.flatMap(({ league, season, judgements }) =>
    judgements.map(({ unitId, steps, result, payerId }) => ({
      leagueId: league.id,
      dayIndex: season.closedDays,
      unitId,
      steps,
      result,
      payerId,
    })),
  );
  await insertMany(trx, "closedDays", days);
  await insertMany(trx, "dayResults", results);
}

async function saveStandings(trx: Trx, closes: Closed[]): Promise<void> {
  const units = [];
  const payers = [];
  for (const { league, season, judgements } of closes) {
    const payerOf = new Map(judgements.map(({ unitId, payerId }) => [unitId, payerId]));
    for (const { id, outOnDay, totalSteps, lastDaySteps, players } of season.units) {
      if (!payerOf.has(id)) continue;
      units.push({ leagueId: league.id, id, outOnDay, totalSteps, lastDaySteps });
      const payer = players.find((player) => player.id === payerOf.get(id));
      if (payer) payers.push({ leagueId: league.id, id: payer.id, passesLeft: payer.passesLeft });
    }
  }
  await updateMany(trx, "units", ["leagueId", "id"], units);
  await updateMany(trx, "memberships", ["leagueId", "id"], payers);
}
