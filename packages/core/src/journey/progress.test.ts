import { expect, test } from "vitest";
import { routeLengthFault, stepsToWalk, travelledMeters } from "./progress";

test.each([
  ["the baseline is subtracted once", 8_000 + 2_000, 0, 5_250],
  ["no steps since the start", 3_000, 0, 0],
  ["fewer steps than the baseline never take from a drop", 0, 1_000, 1_000],
  ["a drop adds to the walk", 4_000, 2_000, 2_750],
  ["progress stops at the destination", 300_000, 5_000, 20_000],
])("%s", (_, steps, bonusMeters, meters) => {
  expect(travelledMeters({ routeMeters: 20_000, startStepsBaseline: 3_000, bonusMeters }, steps)).toBe(
    meters,
  );
});

test("the steps left are enough to arrive, and one fewer is not", () => {
  const journey = { routeMeters: 1_000, startStepsBaseline: 0, bonusMeters: 0 };
  expect(travelledMeters(journey, stepsToWalk(1_000))).toBe(1_000);
  expect(travelledMeters(journey, stepsToWalk(1_000) - 1)).toBeLessThan(1_000);
});

test.each([
  [999, "tooShort"],
  [1_000, null],
  [500_000, null],
  [500_001, "tooLong"],
])("a route of %i m: %s", (meters, fault) => {
  expect(routeLengthFault(meters)).toBe(fault);
});
