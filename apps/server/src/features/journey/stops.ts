import { pathMeters, splitPath, type LatLng, type RouteStop } from "@step-league/core";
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

/** The part of a path between two shares of its length. */
function partOf(path: LatLng[], from: number, to: number): LatLng[] {
  return splitPath(splitPath(path, to).behind, from / to).ahead;
}

/** A place near each tenth of the route, where there is one, and the destination last. */
export function chooseStops(
  places: Places,
  path: LatLng[],
  routeMeters: number,
  ends: RouteEnds,
): RouteStop[] {
  const leeway = routeMeters * LEEWAY;
  const corridor = Math.max(MIN_CORRIDOR_METERS, Math.min(MAX_CORRIDOR_METERS, leeway));
  const usedNames = new Set(
    [ends.start, ends.destination].map((id) => id !== undefined && places.nameOf(id)),
  );
  const chosen: { id: number; atMeters: number }[] = [];

  for (const mark of MARKS) {
    const part = partOf(path, mark - LEEWAY, mark + LEEWAY);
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
