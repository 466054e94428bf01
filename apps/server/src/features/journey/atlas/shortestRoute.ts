import { distanceMeters, pathMeters, type LatLng } from "@step-league/core";
import FlatQueue from "flatqueue";
import { at } from "./files";
import type { Access, Roads } from "./roads";

/** The way to the road is not part of the route. It weighs more, so that no route is cut short by it. */
const OFF_ROAD_WEIGHT = 3;

export type Terminus = { point: LatLng; accesses: Access[] };

/** The way between an access and one end of its stretch, from the access outward. */
type Ramp = { end: number; path: LatLng[]; cost: number };

function rampsOf(roads: Roads, accesses: Access[]): Ramp[] {
  return accesses.flatMap(({ stretch, leg, point, gapMeters }) => {
    const points = roads.pathFrom(2 * stretch);
    return [points.slice(0, leg + 1).reverse(), points.slice(leg + 1)].map((rest, side) => {
      const path = [point, ...rest];
      return { end: 2 * stretch + side, path, cost: OFF_ROAD_WEIGHT * gapMeters + pathMeters(path) };
    });
  });
}

/** Routes that stay on one stretch, and so pass no junction. */
function directRoutes(roads: Roads, starts: Access[], goals: Access[]): { path: LatLng[]; cost: number }[] {
  return starts.flatMap((start) =>
    goals
      .filter((goal) => goal.stretch === start.stretch)
      .map((goal) => {
        const points = roads.pathFrom(2 * start.stretch);
        const passed =
          start.leg <= goal.leg
            ? points.slice(start.leg + 1, goal.leg + 1)
            : points.slice(goal.leg + 1, start.leg + 1).reverse();
        const path = [start.point, ...passed, goal.point];
        return { path, cost: OFF_ROAD_WEIGHT * (start.gapMeters + goal.gapMeters) + pathMeters(path) };
      }),
  );
}

/** A* from every access of the start to any of the goal. Gives up, with null, on routes over `maxMeters`. */
export function shortestRoute(
  roads: Roads,
  start: Terminus,
  goal: Terminus,
  maxMeters: number,
): LatLng[] | null {
  const widestGap = ({ accesses }: Terminus): number =>
    Math.max(...accesses.map(({ gapMeters }) => gapMeters));
  const [direct] = directRoutes(roads, start.accesses, goal.accesses).sort((a, b) => a.cost - b.cost);
  let bestCost = direct?.cost ?? maxMeters + OFF_ROAD_WEIGHT * (widestGap(start) + widestGap(goal));
  let bestExit: Ramp | undefined;

  // For each junction reached: at what cost, and by which end or from which ramp.
  const reached = new Map<number, { cost: number; by: number | Ramp; settled: boolean }>();
  const queue = new FlatQueue<number>();
  function reach(end: number, cost: number, by: number | Ramp): void {
    const junction = roads.junctionAt(end);
    if (cost >= (reached.get(junction)?.cost ?? Infinity)) return;
    reached.set(junction, { cost, by, settled: false });
    queue.push(junction, cost + distanceMeters(roads.pointAtEnd(end), goal.point));
  }
  for (const ramp of rampsOf(roads, start.accesses)) reach(ramp.end, ramp.cost, ramp);
  const exits = new Map(rampsOf(roads, goal.accesses).map((ramp) => [ramp.end, ramp]));

  while ((queue.peekValue() ?? Infinity) < bestCost) {
    const junction = queue.pop() ?? -1;
    const visit = reached.get(junction);
    if (!visit || visit.settled) continue;
    visit.settled = true;
    for (let end = at(roads.firstEnd, junction); end !== -1; end = at(roads.nextEnd, end)) {
      const exit = exits.get(end);
      if (exit && visit.cost + exit.cost < bestCost) [bestCost, bestExit] = [visit.cost + exit.cost, exit];
      reach(end ^ 1, visit.cost + roads.metersOf(end >> 1), end ^ 1);
    }
  }
  if (!bestExit) return direct?.path ?? null;

  const backward = [...bestExit.path];
  let by = reached.get(roads.junctionAt(bestExit.end))?.by;
  while (typeof by === "number") {
    backward.push(...roads.pathFrom(by).slice(1));
    by = reached.get(roads.junctionAt(by ^ 1))?.by;
  }
  return [...(by?.path.slice(0, -1) ?? []), ...backward.reverse()];
}
