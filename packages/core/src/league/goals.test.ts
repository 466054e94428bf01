import { expect, test } from "vitest";
import { goalOn, isUnusuallyHigh, PRESETS, stepsShort } from "./goals";

test.each([
  ["sprint", 1, 5000],
  ["sprint", 3, 6000],
  ["sprint", 7, 8000],
  ["classic", 14, 8900],
  ["climb", 1, 4000],
  ["climb", 30, 11_250],
])("%s, day %i: %i steps", (preset, day, goal) => {
  expect(goalOn(PRESETS[preset], day)).toBe(goal);
});

test("presets last a week, a fortnight and a month", () => {
  expect(Object.values(PRESETS).map((preset) => preset.durationDays)).toEqual([7, 14, 30]);
});

test.each([
  [4999, 1, 1],
  [5000, 1, 0],
  [9000, 1, 0],
  [9000, 2, 1000],
])("%i steps in a unit of %i leave it %i short of 5,000 each", (steps, size, short) => {
  expect(stepsShort(steps, 5000, size)).toBe(short);
});

test.each([
  [50_000, 5000, false],
  [50_001, 5000, true],
  [60_000, 60_000, false],
  [60_001, 60_000, true],
])("%i steps against %i is unusually high: %s", (steps, goal, marked) => {
  expect(isUnusuallyHigh(steps, goal)).toBe(marked);
});
