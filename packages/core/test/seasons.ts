import { closeDay } from "../src";

/** Units as "A" or "A+B"; players join in the order written. */
export function seasonOf(units, { passes = 0, ...settings } = {}) {
  let joined = 0;
  return {
    durationDays: 7,
    startGoal: 5000,
    dailyIncrement: 0,
    closedDays: 0,
    lockedPasses: null,
    ...settings,
    units: units.map((id) => ({
      id,
      outOnDay: null,
      totalSteps: 0,
      lastDaySteps: 0,
      players: id.split("+").map((player) => ({
        id: player,
        joinOrder: ++joined,
        passesLeft: typeof passes === "number" ? passes : (passes[player] ?? 0),
      })),
    })),
  };
}

/** `steps` gives each player's days in order. */
export const stepsFrom = (steps) => (player, day) => steps[player]?.[day - 1] ?? 0;

/** Closes a day for each one that `steps` lists, stopping at the finish. */
export function play(season, steps) {
  const days = Math.max(...Object.values(steps).map((list) => list.length));
  const closes = [];
  while (closes.length < days && !closes.at(-1)?.winnerUnitId) {
    closes.push(closeDay(closes.at(-1)?.season ?? season, stepsFrom(steps)));
  }
  return closes;
}
