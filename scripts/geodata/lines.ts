import { METERS_PER_DEGREE, type LatLng } from "@step-league/core";
import simplify from "simplify-js";
import { UNITS_PER_DEGREE, type LineColumns } from "../../apps/server/src/features/journey/atlas/files";

export function samePoint(a: LatLng, b: LatLng | undefined): boolean {
  return a.lat === b?.lat && a.lng === b.lng;
}

/** Rounds a point to a grid of `units` stored units. */
export function onGrid({ lat, lng }: LatLng, units = 1): LatLng {
  const round = (degrees: number): number =>
    (Math.round((degrees * UNITS_PER_DEGREE) / units) * units) / UNITS_PER_DEGREE;
  return { lat: round(lat), lng: round(lng) };
}

export function withoutRepeats(line: LatLng[]): LatLng[] {
  return line.filter((point, index) => !samePoint(point, line[index - 1]));
}

export function simplified(line: LatLng[], toleranceMeters: number, gridUnits: number): LatLng[] {
  const points = line.map(({ lat, lng }) => ({ x: lng, y: lat }));
  const kept = simplify(points, toleranceMeters / METERS_PER_DEGREE, true);
  return withoutRepeats(kept.map(({ x, y }) => onGrid({ lat: y, lng: x }, gridUnits)));
}

export function toColumns(lines: LatLng[][]): LineColumns {
  const points = lines.flat();
  let count = 0;
  return {
    starts: Int32Array.from([0, ...lines.map((line) => (count += line.length))]),
    xs: Int32Array.from(points, ({ lng }) => Math.round(lng * UNITS_PER_DEGREE)),
    ys: Int32Array.from(points, ({ lat }) => Math.round(lat * UNITS_PER_DEGREE)),
  };
}
