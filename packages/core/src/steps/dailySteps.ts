import type { StepSource } from "../api/steps";

export interface StepRecord {
  start: number;
  end: number;
  steps: number;
  /** Typed into the health app by hand. */
  typed: boolean;
  /** Tells devices and apps apart. */
  origin: string;
  source: StepSource;
}

interface DayRecords<R extends StepRecord = StepRecord> {
  from: number;
  to: number;
  /** The health store's own de-duplicated sum, typed steps included. */
  platformTotal: number;
  records: readonly R[];
}

/**
 * One date's steps. The server keeps the highest value it is sent, so where the records leave
 * doubt this counts too few. Typed steps are never subtracted from the platform's total, because
 * the platform may have dropped them already, or dropped walked steps in their favour.
 */
export function dailySteps(day: DayRecords): { steps: number; source: StepSource | null } {
  const records = recordsWithin(day);
  const walked = countedOnce(records);
  const steps = records.some((record) => record.typed)
    ? Math.min(sumOfSteps(walked), day.platformTotal)
    : day.platformTotal;
  return { steps: Math.round(steps), source: largestOrigin(walked)[0]?.source ?? null };
}

/** A record of the device or app that gave the day most of its counted steps. */
export function largestContributor<R extends StepRecord>(day: DayRecords<R>): R | undefined {
  return largestOrigin(countedOnce(recordsWithin(day)))[0];
}

/** The window's records, cut at its edges in proportion to time. */
export function recordsWithin<R extends StepRecord>(day: Omit<DayRecords<R>, "platformTotal">): R[] {
  return day.records.flatMap((record) => {
    // A record of one instant gets a millisecond, so that it has one date and can overlap its twin.
    const recordEnd = Math.max(record.end, record.start + 1);
    const start = Math.max(record.start, day.from);
    const end = Math.min(recordEnd, day.to);
    const steps = record.steps * ((end - start) / (recordEnd - record.start));
    return end > start && steps > 0 ? [{ ...record, start, end, steps }] : [];
  });
}

export function sumOfSteps(records: readonly StepRecord[]): number {
  return records.reduce((sum, record) => sum + record.steps, 0);
}

/** The walked records that count: of each run of overlapping ones, those of a single origin. */
function countedOnce<R extends StepRecord>(records: readonly R[]): R[] {
  const walked = records.filter((record) => !record.typed);
  // Some apps write the same record again each time they sync.
  const distinct = new Map(walked.map((r) => [`${r.start} ${r.end} ${r.steps} ${r.origin}`, r]));
  const groups: R[][] = [];
  let groupEnd = -Infinity;
  for (const record of [...distinct.values()].sort((a, b) => a.start - b.start)) {
    if (record.start >= groupEnd) groups.push([]);
    groups[groups.length - 1]?.push(record);
    groupEnd = Math.max(groupEnd, record.end);
  }
  return groups.flatMap(largestOrigin);
}

/** The records of the origin with the highest sum. A tie goes by name, so order never matters. */
function largestOrigin<R extends StepRecord>(records: readonly R[]): R[] {
  const sums = new Map<string, number>();
  for (const { origin, steps } of records) sums.set(origin, (sums.get(origin) ?? 0) + steps);
  const [largest] = [...sums].sort(([a, aSum], [b, bSum]) => bSum - aSum || (a < b ? -1 : 1));
  return records.filter((record) => record.origin === largest?.[0]);
}
