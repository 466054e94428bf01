import type { LatLng } from "./geo";

/** A point on the Web Mercator square, from 0 to 1 eastward and southward. */
export type MapPoint = { x: number; y: number };

const MAX_LATITUDE = 85.051129;

export function toMapPoint({ lat, lng }: LatLng): MapPoint {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function toLatLng({ x, y }: MapPoint): LatLng {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}
