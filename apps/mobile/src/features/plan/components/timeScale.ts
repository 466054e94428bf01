/** At this scale the shortest walk and its rest are 44 points, so touch targets never overlap. */
export const POINTS_PER_MS = 1.1 / 60_000;
