import { between, distanceMeters, type LatLng } from "@step-league/core";
import type Flatbush from "flatbush";
import { at, UNITS_PER_DEGREE, type LineColumns } from "./files";
import { boxAround, closestApproach, indexLines, indexRuns, pointsOf } from "./geometry";

const LEGS_PER_RUN = 32;
const WATER_SAMPLE_METERS = 500;

/** Tells the inside of closed rings from the outside. Long rings are indexed in short runs. */
export class Land {
  private readonly runs: { first: number; end: number }[] = [];
  private readonly index: Flatbush;
  readonly ringIndex: Flatbush;

  constructor(readonly rings: LineColumns) {
    for (let ring = 0; ring < rings.starts.length - 1; ring++) {
      const end = at(rings.starts, ring + 1);
      for (let first = at(rings.starts, ring); first < end - 1; first += LEGS_PER_RUN) {
        this.runs.push({ first, end: Math.min(end, first + LEGS_PER_RUN + 1) });
      }
    }
    const { runs } = this;
    this.ringIndex = indexLines(rings);
    this.index = indexRuns(
      rings,
      runs.length,
      (run) => at(runs, run).first,
      (run) => at(runs, run).end,
    );
  }

  /** Counts the shores crossed on the way due east. */
  contains({ lat, lng }: LatLng): boolean {
    const { xs, ys } = this.rings;
    const [x, y] = [lng * UNITS_PER_DEGREE, lat * UNITS_PER_DEGREE];
    let inside = false;
    for (const run of this.index.search(x, y, Infinity, y)) {
      const { first, end } = at(this.runs, run);
      for (let point = first; point < end - 1; point++) {
        const fromY = at(ys, point);
        const toY = at(ys, point + 1);
        if (fromY > y === toY > y) continue;
        const crossing = at(xs, point) + ((at(xs, point + 1) - at(xs, point)) * (y - fromY)) / (toY - fromY);
        if (crossing > x) inside = !inside;
      }
    }
    return inside;
  }

  hasShoreWithin(point: LatLng, meters: number): boolean {
    return this.index.search(...boxAround([point], meters)).some((run) => {
      const { first, end } = at(this.runs, run);
      return closestApproach(pointsOf(this.rings, first, end), point).gapMeters <= meters;
    });
  }

  /** How much of the straight way between two points is over water. */
  waterMeters(from: LatLng, to: LatLng): number {
    const meters = distanceMeters(from, to);
    const meetsNoShore = this.index.search(...boxAround([from, to])).length === 0;
    if (meetsNoShore) return this.contains(from) ? 0 : meters;
    const samples = Math.ceil(meters / WATER_SAMPLE_METERS);
    let wet = 0;
    for (let sample = 0; sample < samples; sample++) {
      if (!this.contains(between(from, to, (sample + 0.5) / samples))) wet += meters / samples;
    }
    return wet;
  }
}
