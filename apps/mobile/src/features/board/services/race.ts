import type { Board, BoardUnit } from "@step-league/core";
import { plural } from "@/shared/format/numbers";

/**
 * What would decide the league if this day ended it: a wipeout, or the final day's totals. `own` is the
 * viewer's unit. Null while an earlier day is open, because a Board holds the steps of only one open day.
 */
export function raceForTheTitle({ league, day, openDays, units }: Board, own?: BoardUnit): string | null {
  const stillIn = units.filter((unit) => unit.status === "in");
  if (day.dayIndex === openDays[0] && stillIn.every((unit) => unit.outlook === "missed")) {
    return "If all go out together, the most steps on this day wins.";
  }
  if (day.dayIndex !== league.durationDays || openDays.length !== 1) return null;
  const total = (unit: BoardUnit): number => unit.totalSteps + unit.steps;
  const field = stillIn.sort((a, b) => total(b) - total(a));
  const subject = own ?? field[0];
  const rival = field.find((unit) => unit.id !== subject?.id);
  if (!subject || !rival) return null;

  const ownIs = league.mode === "solo" ? "you're" : `your ${league.mode} is`;
  const lead = total(subject) - total(rival);
  const gap =
    lead === 0 ? "level with" : `${plural(Math.abs(lead), "step")} ${lead > 0 ? "ahead of" : "behind"}`;
  return `In total, ${own ? ownIs : `${subject.name} is`} ${gap} ${rival.name}.`;
}
