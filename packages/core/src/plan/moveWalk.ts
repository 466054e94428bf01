import {
  freeSlots,
  overlaps,
  snapToGrid,
  spanOf,
  walkingHours,
  walkingWindow,
  withRest,
  type Walk,
  type WalkingDay,
} from "./slots";

export type MoveRefusal = "past" | "tooSoon" | "outsideHours" | "meeting" | "noRoom";

export function hasBegun(walk: Walk, now: number): boolean {
  return walk.start <= now;
}

/**
 * Drops one of `walks` at a new time. It stays where it lands, and a walk too near it moves to its
 * own nearest free slot. The answer keeps the order of `walks`, and the walks that did not move.
 */
export function moveWalk<W extends Walk>(
  day: WalkingDay,
  walks: readonly W[],
  moving: W,
  droppedAt: number,
): { walks: W[] } | { refusal: MoveRefusal } {
  const dropped = { ...moving, start: snapToGrid(droppedAt) };
  const refusal = refusalOf(day, dropped);
  if (refusal) return { refusal };

  const crowded = walks.filter((walk) => walk !== moving && overlaps(withRest(dropped), spanOf(walk)));
  const settled = [dropped, ...walks.filter((walk) => walk !== moving && !crowded.includes(walk))];
  const moved = new Map([[moving, dropped]]);
  for (const walk of crowded) {
    const [nearest] = freeSlots({ ...day, busy: [...day.busy, ...settled.map(withRest)] }, walk.minutes).sort(
      (a, b) => Math.abs(a.start - walk.start) - Math.abs(b.start - walk.start),
    );
    if (!nearest || hasBegun(walk, day.now)) return { refusal: "noRoom" };
    const displaced = { ...walk, start: nearest.start };
    settled.push(displaced);
    moved.set(walk, displaced);
  }
  return { walks: walks.map((walk) => moved.get(walk) ?? walk) };
}

function refusalOf(day: WalkingDay, walk: Walk): MoveRefusal | null {
  const span = spanOf(walk);
  const hours = walkingHours(day);
  if (span.start < hours.start || span.end > hours.end) return "outsideHours";
  if (span.start < day.now) return "past";
  if (span.start < walkingWindow(day).start) return "tooSoon";
  return day.busy.some((block) => overlaps(block, span)) ? "meeting" : null;
}
