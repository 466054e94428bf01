import { freeSlots, spanOf, walkingWindow, withRest, type Walk, type WalkingDay } from "./slots";

interface Placement {
  walks: Walk[];
  /** When the next walk may start. */
  restedAt: number;
  distance: number;
  /** Breaks ties, in favour of sharing the distance out. */
  squares: number;
}

/** Fits as many of `count` walks as can fit, each as near as it can be to the centre of its slice of the day. */
export function planWalks(input: WalkingDay & { count: number; minutes: number }): Walk[] {
  const slots = freeSlots(input, input.minutes);
  const window = walkingWindow(input);
  const count = Math.min(input.count, mostThatFit(slots));

  // Each round keeps, for every slot, the best placement whose latest walk is in that slot.
  let placements: Placement[] = [{ walks: [], restedAt: -Infinity, distance: 0, squares: 0 }];
  for (let slice = 0; slice < count; slice++) {
    const earlier = placements;
    placements = slots.flatMap((slot) => {
      const before = best(earlier.filter(({ restedAt }) => restedAt <= slot.start));
      if (!before) return [];
      const { start, end } = spanOf(slot);
      // Midpoint to centre, times 2 x count: whole numbers, so that ties are exact.
      const off = Math.abs(
        count * (start + end - 2 * window.start) - (2 * slice + 1) * (window.end - window.start),
      );
      return {
        walks: [...before.walks, slot],
        restedAt: withRest(slot).end,
        distance: before.distance + off,
        squares: before.squares + off ** 2,
      };
    });
  }
  return best(placements)?.walks ?? [];
}

function mostThatFit(slots: readonly Walk[]): number {
  let count = 0;
  let restedAt = -Infinity;
  for (const slot of slots) {
    if (slot.start < restedAt) continue;
    count++;
    restedAt = withRest(slot).end;
  }
  return count;
}

function best(placements: readonly Placement[]): Placement | undefined {
  return placements.reduce<Placement | undefined>(
    (leader, next) =>
      leader && (leader.distance - next.distance || leader.squares - next.squares) <= 0 ? leader : next,
    undefined,
  );
}
