import fc from "fast-check";
import { expect, test } from "vitest";
import { play, seasonOf } from "../../test/seasons";
import { rankUnits } from "./ranking";
import { earliestOutDay, UNIT_SIZE } from "./roster";

// Few distinct values, so that ties and wipeouts are common.
const dailySteps = fc.constantFrom(0, 4999, 5000, 5000, 7000, 12_000, 12_000);

const seasons = fc
  .record({
    size: fc.constantFrom(...Object.values(UNIT_SIZE)),
    durationDays: fc.integer({ min: 3, max: 30 }),
  })
  .chain(({ size, durationDays }) => {
    const player = fc.array(dailySteps, { minLength: durationDays, maxLength: durationDays });
    const unit = fc.array(player, { minLength: size.min, maxLength: size.max });
    return fc.record({
      durationDays: fc.constant(durationDays),
      dailyIncrement: fc.constantFrom(0, 250),
      passes: fc.integer({ min: 0, max: 3 }),
      units: fc.array(unit, { minLength: 2, maxLength: 10 }),
    });
  })
  .map(({ units, ...settings }) => {
    const named = units.map((players, unit) => players.map((days, seat) => [`u${unit}p${seat}`, days]));
    const ids = named.map((players) => players.map(([id]) => id).join("+"));
    return {
      start: seasonOf(ids, settings),
      steps: Object.fromEntries(named.flat()),
      passes: settings.passes,
    };
  });

function always(name, claim) {
  test(
    name,
    () => {
      fc.assert(
        fc.property(seasons, (season) => claim({ ...season, closes: play(season.start, season.steps) })),
        { seed: 20270208, numRuns: 300 },
      );
    },
    60_000,
  );
}

always("a season has exactly one winner, who ranks first", ({ closes }) => {
  const [champion] = rankUnits(closes.at(-1).season.units);
  expect(closes.flatMap(({ winnerUnitId }) => winnerUnitId ?? [])).toEqual([champion.unit.id]);
});

always("passes are never negative, and each one spent covered a day", ({ start, closes }) => {
  const passes = (season) =>
    season.units.flatMap(({ players }) => players.map(({ passesLeft }) => passesLeft));
  const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
  const left = passes(closes.at(-1).season);
  const covered = closes.flatMap(({ judgements }) => judgements).filter(({ result }) => result === "pass");
  expect(Math.min(...left)).toBeGreaterThanOrEqual(0);
  expect(sum(passes(start)) - sum(left)).toBe(covered.length);
});

always("ranks are a permutation, with a reason between each pair", ({ start, closes }) => {
  const ranked = rankUnits(closes.at(-1).season.units);
  expect(ranked.map(({ rank }) => rank)).toEqual(start.units.map((_, index) => index + 1));
  expect(ranked.map(({ unit }) => unit.id).sort()).toEqual(start.units.map(({ id }) => id).sort());
  expect(ranked.findIndex(({ aheadBy }) => aheadBy === null)).toBe(ranked.length - 1);
});

always("the order in which units and players are listed changes nothing", ({ start, steps, closes }) => {
  const units = start.units.map((unit) => ({ ...unit, players: unit.players.toReversed() })).reverse();
  const outcome = (played) => ({
    places: rankUnits(played.at(-1).season.units).map(({ unit }) => unit.id),
    days: played.map(({ judgements }) => judgements.toSorted((a, b) => a.unitId.localeCompare(b.unitId))),
  });
  expect(outcome(play({ ...start, units }, steps))).toEqual(outcome(closes));
});

always("closing again from the same state gives the same days", ({ start, steps, closes }) => {
  expect(play(start, steps)).toEqual(closes);
});

always("nobody goes out with a pass in hand, or before the earliest day", ({ start, closes, passes }) => {
  for (const unit of closes.at(-1).season.units.filter(({ outOnDay }) => outOnDay !== null)) {
    expect(unit.players.every(({ passesLeft }) => passesLeft === 0)).toBe(true);
    const earliest = earliestOutDay({ ...start, passesPerPlayer: passes }, unit.players.length);
    expect(unit.outOnDay).toBeGreaterThanOrEqual(earliest);
  }
});
