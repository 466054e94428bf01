import { HOUR_MS, type Span } from "@step-league/core";

/** At this scale the shortest walk and its rest are 44 points, so touch targets never overlap. */
export const POINTS_PER_MS = 1.1 / 60_000;

/** Leaves out the whole hours before `from`, so that what is ahead needs no scrolling to. */
export function shownHours(hours: Span, from: number): Span {
  const hoursLeft = Math.max(1, Math.ceil((hours.end - from) / HOUR_MS));
  return { start: Math.max(hours.start, hours.end - hoursLeft * HOUR_MS), end: hours.end };
}
