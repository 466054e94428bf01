import type { Board, BoardUnit } from "@step-league/core";
import { plural } from "@/shared/format/numbers";

/**
 * Who is ahead on the total steps that decide the final day. `own` is the viewer's unit.
 * Null while an earlier day is open, because a Board holds the steps of only one open day.
 */
export function raceForTheTitle({ league, day, openDays, units }: Board, own?: BoardUnit): string | null {
  if (day.dayIndex !== league.durationDays || openDays.length !== 1) return null;
  const total = (unit: BoardUnit): number => unit.totalSteps + unit.steps;
  const field = units.filter((unit) => unit.status === "in").sort((a, b) => total(b) - total(a));
  const subject = own ?? field[0];
  const rival = field.find((unit) => unit.id !== subject?.id);
  if (!subject || !rival) return null;

  const ownIs = league.mode === "solo" ? "you're" : `your ${league.mode} is`;
  const lead = total(subject) - total(rival);
  const gap =
    lead === 0 ? "level with" : `${plural(Math.abs(lead), "step")} ${lead > 0 ? "ahead of" : "behind"}`;
  return `In total, ${own ? ownIs : `${subject.name} is`} ${gap} ${rival.name}.`;
}
