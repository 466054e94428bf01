import { goalOn, type GoalCurve } from "@step-league/core";
import { formatNumber } from "@/shared/format/numbers";

/** "5,000 to 8,000 steps" */
export function goalRange(curve: GoalCurve): string {
  const first = formatNumber(curve.startGoal);
  return curve.dailyIncrement === 0
    ? `${first} steps a day`
    : `${first} to ${formatNumber(goalOn(curve, curve.durationDays))} steps`;
}

export function earliestOutText(day: number | null): string {
  return day === null
    ? "Passes cover every day, so nobody can go out and total steps decide."
    : `The earliest anyone can go out is day ${day}.`;
}
