import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { dailySteps, largestContributor, type StepRecord } from "./dailySteps";

const MINUTE = 60_000;
const from = Date.parse("2027-02-08T00:00Z");
const to = from + 1440 * MINUTE;
const SEEDED = { seed: 20270208, numRuns: 300 };

const at = (time: string) => from + (Number(time.split(":")[0]) * 60 + Number(time.split(":")[1])) * MINUTE;
const by =
  (origin: string, source: StepRecord["source"], typed = false) =>
  (steps: number, start: string, end = start) => ({
    start: at(start),
    end: at(end),
    steps,
    typed,
    origin,
    source,
  });
const phone = by("phone", "phone");
const watch = by("watch", "watch");
const app = by("app", "other");
const typed = by("health app", "other", true);

// prettier-ignore
test.each<[string, StepRecord[], number, number, string | null]>([
  ["phone and watch on one walk, plus typed steps", [phone(3000, "9:00", "9:30"), watch(3100, "9:00", "9:30"), typed(500, "12:00")], 3600, 3100, "watch"],
  ["watch in the morning, phone in the afternoon", [watch(2500, "8:00", "11:00"), phone(4000, "14:00", "17:00")], 6500, 6500, "phone"],
  ["typed steps beside recorded ones", [phone(3200, "8:00", "9:00"), phone(300, "10:00", "10:05"), typed(9000, "12:00", "13:00")], 12_500, 3500, "phone"],
  ["records of unknown method stay", [app(4200, "8:00", "9:00"), app(800, "10:00", "11:00"), typed(6000, "15:00")], 11_000, 5000, "other"],
  ["one day-long record", [app(8000, "0:00", "23:59")], 8000, 8000, "other"],
  ["a day-long record is not sliced", [app(8000, "0:00", "23:59"), phone(7000, "9:00", "10:00"), typed(9000, "20:00")], 17_000, 8000, "other"],
  ["4,999.6 rounds up", [phone(4999.6, "9:00", "10:00")], 4999.6, 5000, "phone"],
  ["4,999.4 rounds down", [phone(4999.4, "9:00", "10:00")], 4999.4, 4999, "phone"],
  ["fractions are added before rounding", [phone(2499.4, "9:00", "10:00"), phone(2500.4, "11:00", "12:00"), typed(9, "13:00")], 5008.8, 5000, "phone"],
  ["touching is not overlapping", [phone(1000, "9:00", "9:30"), watch(1200, "9:30", "10:00"), typed(9, "13:00")], 2209, 2200, "watch"],
  ["overlaps chain", [phone(500, "9:00", "9:20"), watch(900, "9:10", "9:40"), phone(600, "9:30", "9:50"), typed(900, "13:00")], 2400, 1100, "phone"],
  ["two devices at one instant", [phone(100, "9:00"), watch(110, "9:00"), typed(900, "13:00")], 1010, 110, "watch"],
  ["a record written twice", [app(700, "9:00", "9:10"), app(700, "9:00", "9:10"), typed(900, "13:00")], 1600, 700, "other"],
  ["typed steps that displaced walked ones are not subtracted", [phone(3000, "9:00", "10:00"), typed(5000, "9:00", "10:00")], 5000, 3000, "phone"],
  ["never above the platform's total", [phone(3000, "9:00", "10:00"), watch(3500, "9:00", "10:00"), typed(100, "13:00")], 3100, 3100, "watch"],
  ["a record is split at midnight", [phone(1000, "23:30", "24:30"), typed(900, "13:00")], 1400, 500, "phone"],
  ["typed steps of the next date change nothing", [phone(900, "9:00", "9:20"), watch(900, "9:10", "9:30"), typed(900, "24:00")], 1350, 1350, "phone"],
  ["only typed steps", [typed(9000, "12:00")], 9000, 0, null],
  ["nothing", [], 0, 0, null],
])("%s", (_, records, platformTotal, steps, source) => {
  expect(dailySteps({ from, to, platformTotal, records })).toEqual({ steps, source });
});

describe("for any day", () => {
  const record = (isTyped: boolean) =>
    fc
      .tuple(
        fc.integer({ min: -120, max: 1500 }),
        fc.nat(240),
        fc.nat(5000),
        fc.constantFrom("phone", "watch", "other"),
      )
      .map(([minute, minutes, steps, source]) => ({
        start: from + minute * MINUTE,
        end: from + (minute + minutes) * MINUTE,
        steps,
        typed: isTyped,
        origin: source,
        source,
      }));
  const walked = fc.array(record(false), { maxLength: 30 });
  const count = (records: StepRecord[], window = { from, to }) =>
    dailySteps({
      ...window,
      platformTotal: Infinity,
      records: [...records, { ...typed(1, "0:00"), start: window.from, end: window.from }],
    });

  test("typed steps add nothing, however many", () =>
    fc.assert(
      fc.property(walked, fc.array(record(true)), (records, typedIn) => {
        expect(count([...records, ...typedIn])).toEqual(count(records));
      }),
      SEEDED,
    ));

  test("a second device that saw the same walks adds nothing", () =>
    fc.assert(
      fc.property(walked, (records) => {
        const twins = records.map((r) => ({ ...r, origin: `second ${r.origin}` }));
        expect(count([...records, ...twins]).steps).toBe(count(records).steps);
      }),
      SEEDED,
    ));

  test("devices count for no less than the best one alone", () =>
    fc.assert(
      fc.property(walked, (records) => {
        for (const { origin } of records) {
          const alone = count(records.filter((r) => r.origin === origin));
          expect(count(records).steps).toBeGreaterThanOrEqual(alone.steps);
        }
      }),
      SEEDED,
    ));

  test("the order of records doesn't matter", () =>
    fc.assert(
      fc.property(walked, (records) => {
        expect(count([...records].reverse())).toEqual(count(records));
      }),
      SEEDED,
    ));

  test("the platform's total is used as it is, and as a ceiling once steps are typed", () =>
    fc.assert(
      fc.property(walked, fc.nat(30_000), (records, platformTotal) => {
        const day = { from, to, platformTotal };
        expect(dailySteps({ ...day, records }).steps).toBe(platformTotal);
        expect(dailySteps({ ...day, records: [...records, typed(9, "1:00")] }).steps).toBe(
          Math.min(platformTotal, count(records).steps),
        );
      }),
      SEEDED,
    ));

  test("a record's steps are shared among the dates that it spans", () =>
    fc.assert(
      fc.property(record(false), (one) => {
        const days = [-1, 0, 1].map((n) => ({ from: from + n * (to - from), to: to + n * (to - from) }));
        const total = days.reduce((sum, window) => sum + count([one], window).steps, 0);
        expect(Math.abs(total - one.steps)).toBeLessThanOrEqual(1);
      }),
      SEEDED,
    ));
});

test("the largest contributor is judged on counted steps, not on all that a device wrote", () => {
  const records = [phone(3000, "9:00", "9:30"), watch(3100, "9:00", "9:30"), phone(500, "15:00", "15:10")];
  expect(largestContributor({ from, to, platformTotal: 3600, records })?.origin).toBe("watch");
});
