import {
  distanceMeters,
  legsOf,
  pathMeters,
  splitPath,
  type LatLng,
  type RouteStop,
} from "@step-league/core";
import { at } from "./atlas/files";
import { closestApproach } from "./atlas/geometry";
import { bestOf, type Places } from "./atlas/places";
import { tellStories } from "./stories";

const MARKS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
/** How far from its mark a stop may be, as a share of the route. Under half the spacing, so stops keep their order. */
const LEEWAY = 0.03;
const MIN_CORRIDOR_METERS = 1_500;
const MAX_CORRIDOR_METERS = 5_000;
const HUB_METERS = 30_000;

type RouteEnds = { start: number | undefined; destination: number | undefined };

/** Measures a path once, and then cuts out its part between any two distances. */
function cutterOf(path: LatLng[]): (fromMeters: number, toMeters: number) => LatLng[] {
  let total = 0;
  const reached = [0, ...legsOf(path).map((ends) => (total += distanceMeters(...ends)))];
  return (from, to) => {
    const first = reached.findLastIndex((meters) => meters <= from);
    const last = reached.findIndex((meters) => meters >= to);
    const [start, end] = [at(reached, first), at(reached, last)];
    const { behind } = splitPath(path.slice(first, last + 1), (to - start) / (end - start));
    return splitPath(behind, (from - start) / (to - start)).ahead;
  };
}

/** A place near each tenth of the route, where there is one, and the destination last. */
export function chooseStops(
  places: Places,
  path: LatLng[],
  routeMeters: number,
  ends: RouteEnds,
): RouteStop[] {
  const cut = cutterOf(path);
  const leeway = routeMeters * LEEWAY;
  const corridor = Math.max(MIN_CORRIDOR_METERS, Math.min(MAX_CORRIDOR_METERS, leeway));
  const usedNames = new Set(
    [ends.start, ends.destination].map((id) => id !== undefined && places.nameOf(id)),
  );
  const chosen: { id: number; atMeters: number }[] = [];

  for (const mark of MARKS) {
    const part = cut(mark * routeMeters - leeway, mark * routeMeters + leeway);
    const candidates = places
      .within(splitPath(part, 0.5).at, leeway + corridor)
      .map(({ id }) => ({ id, ...closestApproach(part, places.pointOf(id)) }))
      .filter(({ id, gapMeters }) => gapMeters <= corridor && !usedNames.has(places.nameOf(id)));
    const best = bestOf(candidates, ({ id, gapMeters }) => places.prominenceOf(id) - gapMeters / corridor);
    if (!best) continue;
    usedNames.add(places.nameOf(best.id));
    chosen.push({
      id: best.id,
      atMeters: Math.round(
        mark * routeMeters - leeway + pathMeters([...part.slice(0, best.leg + 1), best.point]),
      ),
    });
  }
  if (ends.destination !== undefined) chosen.push({ id: ends.destination, atMeters: routeMeters });

  const facts = chosen.map(({ id }) => ({
    ...places.factsOf(id),
    hub: places.factsOf(places.mostProminent(places.pointOf(id), HUB_METERS) ?? id),
  }));
  return tellStories(facts).map((story, index) => {
    const { name, lat, lng } = at(facts, index);
    return { name, lat, lng, atMeters: at(chosen, index).atMeters, story };
  });
}
