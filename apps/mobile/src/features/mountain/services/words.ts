import type { BoardMember } from "@step-league/core";
import type { Climb, Party, Standing } from "./climb";

const STANDINGS: Record<Standing, string> = {
  waiting: "at base camp",
  walking: "still to walk",
  safe: "safe",
  out: "out",
  champion: "champion",
};

export function describeFace(member: BoardMember, { unit, standing, members, hasViewer }: Party): string {
  const name = hasViewer && member === members[0] ? `${member.displayName} (you)` : member.displayName;
  const status = standing === "out" ? `out on day ${unit.outOnDay}` : STANDINGS[standing];
  return members.length > 1 ? `${name}, ${unit.name}, ${status}` : `${name}, ${status}`;
}

export function describeCount(count: number, standing: Standing): string {
  return `+${count} more, ${STANDINGS[standing]}. Zoom in`;
}

export function describeClimb({ days, today, daysDone }: Climb): string {
  if (today !== null) return `The mountain, with the cut line at camp ${today} of ${days}`;
  return daysDone === 0
    ? `The mountain, with ${days} days to climb from base camp`
    : "The mountain, climbed to its summit";
}
