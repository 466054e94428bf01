import polyline from "@googlemaps/polyline-codec";
import {
  distanceMeters,
  MAX_ROUTE_METERS,
  MIN_ROUTE_METERS,
  pathMeters,
  routeLengthFault,
  type LatLng,
  type RoutePreview,
  type RouteRequest,
} from "@step-league/core";
import { Refusal } from "../../http/refusal";
import type { Atlas } from "./atlas/atlas";
import { at } from "./atlas/files";
import type { Access } from "./atlas/roads";
import { shortestRoute, type Terminus } from "./atlas/shortestRoute";
import { NEAR_METERS, placeAt, refuseOpenWater } from "./findPlace";
import { chooseStops } from "./stops";

const ROAD_REACH_METERS = 20_000;
/** Searched first, since a city has thousands of stretches within the full reach. */
const CLOSE_ROAD_METERS = 5_000;
const MOST_ACCESSES = 12;
/** Roads this much further off than the nearest are as good a way in. */
const ACCESS_SLACK_METERS = 2_000;
/** More water than this between a place and a road means that the road is on another shore. */
const FORDABLE_METERS = 1_500;
/** A route that covers less of the direct distance than this is not the way between the two. */
const LEAST_COVERED_SHARE = 0.5;

// The bundled roads are main roads only. These say when that shows.
const SHORT_TRIP_METERS = 20_000;
const DOUBTFUL_DETOUR = 1.6;
const DOUBTFUL_OFF_ROAD_SHARE = 0.15;

function lengthRefusal(fault: "tooShort" | "tooLong"): Refusal {
  return fault === "tooShort"
    ? new Refusal(
        "ROUTE_TOO_SHORT",
        `That route is under ${MIN_ROUTE_METERS / 1000} km. Pick a destination further away.`,
      )
    : new Refusal(
        "ROUTE_TOO_LONG",
        `That route is over ${MAX_ROUTE_METERS / 1000} km on our map's roads. Pick a nearer destination.`,
      );
}

function accessesOf({ roads, land }: Atlas, point: LatLng, subject: string): Access[] {
  const close = roads.accessesNear(point, CLOSE_ROAD_METERS);
  const accesses = (close.length >= MOST_ACCESSES ? close : roads.accessesNear(point, ROAD_REACH_METERS))
    .slice(0, MOST_ACCESSES)
    .filter(
      (access) =>
        access.gapMeters <= FORDABLE_METERS || land.waterMeters(point, access.point) <= FORDABLE_METERS,
    );
  if (accesses.length > 0) return accesses;
  throw new Refusal("NO_ROAD", `No road on our map comes near the ${subject}. Pick a place on a main road.`);
}

/** The nearest ways in that lead to the other end's roads. */
function terminusOf({ roads }: Atlas, point: LatLng, own: Access[], others: Access[]): Terminus {
  const networks = new Set(others.map(({ stretch }) => roads.networkOf(stretch)));
  const joined = own.filter(({ stretch }) => networks.has(roads.networkOf(stretch)));
  if (joined.length === 0) {
    throw new Refusal("NO_ROAD", "No road on our map joins these two places, and journeys take no ferries.");
  }
  return {
    point,
    accesses: joined.filter(({ gapMeters }) => gapMeters <= at(joined, 0).gapMeters + ACCESS_SLACK_METERS),
  };
}

function findPath(atlas: Atlas, { from, to }: RouteRequest): LatLng[] {
  const [starts, goals] = [accessesOf(atlas, from, "start"), accessesOf(atlas, to, "destination")];
  const start = terminusOf(atlas, from, starts, goals);
  const path = shortestRoute(
    atlas.roads,
    start,
    terminusOf(atlas, to, goals, start.accesses),
    MAX_ROUTE_METERS,
  );
  if (!path) throw lengthRefusal("tooLong");
  // An access that falls on a bend or a junction repeats that point.
  return path.filter((point, index) => index === 0 || distanceMeters(point, at(path, index - 1)) > 0.01);
}

function isApproximate({ from, to }: RouteRequest, path: LatLng[], routeMeters: number): boolean {
  const direct = distanceMeters(from, to);
  const offRoad = distanceMeters(from, at(path, 0)) + distanceMeters(to, at(path, path.length - 1));
  return (
    direct < SHORT_TRIP_METERS ||
    offRoad > routeMeters * DOUBTFUL_OFF_ROAD_SHARE ||
    routeMeters > direct * DOUBTFUL_DETOUR
  );
}

/** The route runs on roads alone: from the road nearest the start to the road nearest the destination. */
export function planRoute(atlas: Atlas, request: RouteRequest): RoutePreview {
  const { from, to } = request;
  refuseOpenWater(atlas, from, "The start");
  refuseOpenWater(atlas, to, "The destination");
  const direct = distanceMeters(from, to);
  if (direct > MAX_ROUTE_METERS + 2 * ROAD_REACH_METERS) throw lengthRefusal("tooLong");
  // Two points this close can lie nearest to different main roads, and the loop between those is no route.
  if (direct < MIN_ROUTE_METERS * LEAST_COVERED_SHARE) throw lengthRefusal("tooShort");

  const path = findPath(atlas, request);
  const routeMeters = Math.round(pathMeters(path));
  const fault = routeLengthFault(routeMeters);
  if (direct >= MIN_ROUTE_METERS && (fault === "tooShort" || routeMeters < direct * LEAST_COVERED_SHARE)) {
    throw new Refusal(
      "NO_ROAD",
      "Our map has main roads only, and none runs between these two. Pick a destination further away.",
    );
  }
  if (fault) throw lengthRefusal(fault);

  const { places } = atlas;
  const ends = { start: placeAt(places, from), destination: placeAt(places, to) };
  const neighbour = places.nearest(to, NEAR_METERS);
  const nearName = neighbour === undefined ? "Open country" : `Near ${places.nameOf(neighbour)}`;
  return {
    destName: ends.destination === undefined ? nearName : places.nameOf(ends.destination),
    routeMeters,
    routePolyline: polyline.encode(path),
    approximate: isApproximate(request, path, routeMeters),
    stops: chooseStops(places, path, routeMeters, ends),
  };
}
