import { expect, test } from "vitest";
import { earliestOutDay, fillEvenly, minimumPlayers, startBlockers, unitCountRange } from "./roster";

test("the smallest league of each mode", () => {
  expect(["solo", "duo", "team"].map(minimumPlayers)).toEqual([2, 4, 6]);
});

test.each([
  [0, 1, 1],
  [1, 1, 2],
  [1, 2, 3],
  [3, 9, 28],
  [3, 10, null],
])("with %i passes each, a unit of %i can first go out on day %s of 30", (passesPerPlayer, size, day) => {
  expect(earliestOutDay({ durationDays: 30, passesPerPlayer }, size)).toBe(day);
});

test.each([
  ["team", true, [5, 3], []],
  ["team", true, [5, 0, 3], []],
  ["team", true, [5, 3, 2], ["Unit 3 has 2 of the 3 players that a team needs."]],
  ["duo", false, [2, 2, 1], ["Unit 3 has 1 of the 2 players that a duo needs."]],
  ["duo", false, [2, 0], ["A league needs at least 2 duos to start."]],
  ["solo", false, [1], ["A league needs at least 2 players to start."]],
  ["solo", false, Array(20).fill(1), []],
  ["solo", false, Array(21).fill(1), [expect.stringContaining("needs Pro")]],
  ["team", false, [3, 3], [expect.stringContaining("needs Pro")]],
])("a %s league (Pro: %s) of %j", (mode, isPro, sizes, blockers) => {
  const units = sizes.map((size, index) => ({ name: `Unit ${index + 1}`, size }));
  expect(startBlockers({ mode, isPro }, units)).toEqual(blockers);
});

test.each([
  ["team", 100, 10, 33],
  ["team", 7, 2, 2],
  ["duo", 7, 4, 4],
])("%s: %i players make %i to %i units", (mode, players, min, max) => {
  expect(unitCountRange(mode, players)).toEqual({ min, max });
});

test.each([
  [["abcde", "f"], 2, ["abc", "fde"]],
  [["ab", "cde"], 2, ["ab", "cde"]],
  [["abcdefg"], 3, ["abc", "de", "fg"]],
  [["a", "bcd", "ef"], 2, ["", "bcd", "efa"]],
])("%j filled evenly into %i is %j", (units, count, filled) => {
  const players = units.map((letters) => [...letters]);
  expect(fillEvenly(players, count).map((unit) => unit.join(""))).toEqual(filled);
});
