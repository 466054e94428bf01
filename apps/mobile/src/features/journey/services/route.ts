import { decode } from "@googlemaps/polyline-codec";
import { splitPath, type LatLng, type RoutePreview } from "@step-league/core";
import { formatNumber } from "@/shared/format/numbers";
import type { Pin } from "../types/map";

export function decodePath(routePolyline: string): LatLng[] {
  return decode(routePolyline).map(([lat, lng]) => ({ lat, lng }));
}

/** "83.8 km" */
export function formatDistance(meters: number): string {
  return `${formatNumber(Math.round(meters / 100) / 10)} km`;
}

/** A pin on the road for each stop, in the stops' order. */
export function stopPins(route: RoutePreview, path: LatLng[], travelledMeters: number): Pin[] {
  return route.stops.map(({ name, atMeters }) => ({
    kind: atMeters <= travelledMeters ? "reached" : "stop",
    at: splitPath(path, atMeters / route.routeMeters).at,
    name,
  }));
}
