export interface GoalCurve {
  durationDays: number;
  startGoal: number;
  dailyIncrement: number;
}

export const PRESETS = {
  sprint: { durationDays: 7, startGoal: 5000, dailyIncrement: 500 },
  classic: { durationDays: 14, startGoal: 5000, dailyIncrement: 300 },
  climb: { durationDays: 30, startGoal: 4000, dailyIncrement: 250 },
} as const satisfies Record<string, GoalCurve>;

export type Preset = keyof typeof PRESETS;

export const CUSTOM_RANGE = {
  durationDays: [3, 30],
  startGoal: [1000, 20_000],
  dailyIncrement: [0, 2000],
} as const satisfies Record<keyof GoalCurve, readonly [number, number]>;

/** One player's goal; days count from 1. */
export function goalOn(curve: GoalCurve, dayIndex: number): number {
  return curve.startGoal + (dayIndex - 1) * curve.dailyIncrement;
}

export function unitGoal(goal: number, size: number): number {
  return goal * size;
}

/** How many steps a unit still needs; 0 means that it is safe. */
export function stepsShort(steps: number, goal: number, size: number): number {
  return Math.max(0, unitGoal(goal, size) - steps);
}

/** Such a day is marked for others to see, and still counts. */
export function isUnusuallyHigh(steps: number, goal: number): boolean {
  return steps > 50_000 && steps > goal;
}
