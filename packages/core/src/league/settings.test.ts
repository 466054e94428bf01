import { expect, test } from "vitest";
import { settingsProblems } from "./settings";

const CUSTOM = { preset: undefined, durationDays: 3, startGoal: 1000, dailyIncrement: 0 };

test.each([
  [{}, []],
  [CUSTOM, []],
  [{ ...CUSTOM, startGoal: undefined }, ["preset"]],
  [{ startGoal: 5000 }, []],
  [{ startGoal: 6000 }, ["preset"]],
  [{ startDate: "2027-02-07" }, ["startDate"]],
  [{ startDate: "2029-02-08" }, ["startDate"]],
  [{ mode: "duo", playerCap: 4 }, []],
  [{ mode: "team", playerCap: 5 }, ["playerCap"]],
])("a Sprint changed by %j has problems in %j", (changes, fields) => {
  const settings = { mode: "solo", preset: "sprint", startDate: "2027-02-08", ...changes };
  expect(settingsProblems(settings, "2027-02-08").map(({ field }) => field)).toEqual(fields);
});
