import { describe, expect, test } from "vitest";
import { play, seasonOf, stepsFrom } from "../../test/seasons";
import { longestStreak, outlookOf } from "./season";

const SAFE = [99_000, 99_000, 99_000, 99_000];
const firstUnit = (closes) => closes.map(({ judgements }) => judgements[0]);

describe("a day's close", () => {
  test.each([
    [5000, 0, "met", 0, null],
    [5000, 1, "met", 1, null],
    [4999, 0, "missed", 0, 1],
    [4000, 1, "pass", 0, null],
    [0, 3, "pass", 2, null],
  ])("%i of 5,000 with %i passes is %s", (steps, passes, result, passesLeft, outOnDay) => {
    const [close] = play(seasonOf(["A", "B", "C"], { passes }), { A: [steps], B: [5000], C: [5000] });
    expect(close.judgements[0]).toMatchObject({ goal: 5000, steps, result });
    expect(close.season.units[0]).toMatchObject({ outOnDay, players: [{ passesLeft }] });
  });

  test("the goal rises, and a unit needs it times its size", () => {
    const closes = play(seasonOf(["A+B+C", "X"], { dailyIncrement: 500 }), { A: [15_000, 16_499], X: SAFE });
    expect(firstUnit(closes)).toMatchObject([
      { goal: 15_000, result: "met" },
      { goal: 16_500, result: "missed" },
    ]);
  });

  test("survivors are players whose unit met or passed", () => {
    const season = seasonOf(["A+B", "C+D", "E+F"], { passes: { C: 1 } });
    expect(play(season, { A: [10_000] })[0].survivors).toBe(4);
  });

  test("the total runs up to and including the day out", () => {
    const closes = play(seasonOf(["A", "X", "Y"], { passes: 1 }), {
      A: [6000, 3000, 4000, 9000],
      X: SAFE,
      Y: SAFE,
    });
    expect(closes[3].season.units[0]).toMatchObject({ totalSteps: 13_000, outOnDay: 3 });
    expect(closes[3].judgements.map(({ unitId }) => unitId)).toEqual(["X", "Y"]);
  });
});

describe("who pays the pass", () => {
  test("the slower of a duo, then the other, and then the duo is out", () => {
    const steps = { A: [7000, 7000, 7000], B: [2000, 2000, 2000], X: SAFE };
    expect(firstUnit(play(seasonOf(["A+B", "X"], { passes: 1 }), steps))).toMatchObject([
      { result: "pass", payerId: "B" },
      { result: "pass", payerId: "A" },
      { result: "missed", payerId: null },
    ]);
  });

  test.each([
    ["fewest steps, before most passes", { A: [1], B: [2], C: [3] }, { A: 1, B: 3, C: 3 }, "A"],
    ["then most passes", { A: [1], B: [1], C: [1] }, { A: 1, B: 2, C: 1 }, "B"],
    ["then the latest to join", { A: [1], B: [1], C: [1] }, { A: 1, B: 1, C: 1 }, "C"],
  ])("%s", (_, steps, passes, payerId) => {
    expect(firstUnit(play(seasonOf(["A+B+C", "X"], { passes }), steps))[0].payerId).toBe(payerId);
  });

  test.each([
    [2, ["missed"]],
    [3, ["pass", "pass", "pass", "missed"]],
  ])("passes gained with Pro cover only later days: holding %i gives %j", (passes, results) => {
    const season = seasonOf(["A", "X"], { passes, lockedPasses: { count: 2, untilDay: 2 } });
    expect(firstUnit(play(season, { X: SAFE })).map(({ result }) => result)).toEqual(results);
  });
});

describe("the finish", () => {
  test.each([
    ["goes on while two are in", { A: [5000], B: [5000], C: [0] }, {}, null],
    ["the last one standing wins", { A: [4999], B: [5000], C: [0] }, {}, "B"],
    ["no steps with a pass beats 4,999 without", { A: [4999], B: [0], C: [0] }, { passes: { B: 1 } }, "B"],
    ["most steps win the final day", { A: [80_000], B: [82_000], C: [0] }, { durationDays: 1 }, "B"],
    [
      "a pass works on the final day",
      { A: [5000, 5000], B: [20_000, 0] },
      { durationDays: 2, passes: { B: 1 } },
      "B",
    ],
    ["then the earlier join", { A: [0], B: [6000], C: [6000] }, { durationDays: 1 }, "B"],
    ["when all fall, that day's steps", { A: [46_000, 4000], B: [25_100, 4900] }, {}, "B"],
  ])("%s", (_, steps, settings, winner) => {
    expect(play(seasonOf(["A", "B", "C"], settings), steps).at(-1).winnerUnitId).toBe(winner);
  });
});

describe("the outlook if nobody walks further", () => {
  test.each([
    ["today is met", [5000, 5000], 0, "met"],
    ["a pass covers today", [5000, 100], 1, "pass"],
    ["yesterday will take the last pass", [100, 100], 1, "missed"],
    ["yesterday will end the run", [100, 9000], 0, "missed"],
  ])("%s", (_, steps, passes, outlook) => {
    const season = seasonOf(["A"], { passes });
    expect(outlookOf(season, season.units[0], 2, stepsFrom({ A: steps }))).toBe(outlook);
  });

  test("a unit that is out has none", () => {
    const { season } = play(seasonOf(["A", "X", "Y"]), { X: [5000], Y: [5000] })[0];
    expect(outlookOf(season, season.units[0], 2, () => 9000)).toBeNull();
  });
});

test.each([
  [["met", "met", "pass", "met"], 2],
  [["pass", "met", "met", "met", "missed"], 3],
  [["missed"], 0],
])("the longest streak of %j is %i", (results, streak) => {
  expect(longestStreak(results)).toBe(streak);
});
