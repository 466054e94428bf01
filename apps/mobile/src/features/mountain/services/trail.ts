import { clamp, distance, lerp, SUMMIT, type Point } from "./world";

const BENDS: [number, number][] = [
  [290, 912],
  [540, 876],
  [830, 812],
  [520, 768],
  [205, 712],
  [470, 668],
  [750, 606],
  [520, 566],
  [285, 514],
  [480, 474],
  [668, 424],
  [520, 390],
  [382, 346],
  [590, 282],
  [462, 232],
  [520, 194],
  [SUMMIT.x, SUMMIT.y],
];
const STRIDES = 800;

/** Chaikin's corner cutting, which keeps both ends and never turns a climb into a descent. */
function roundCorners(line: Point[]): Point[] {
  return line.flatMap((point, index) => {
    const [before, after] = [line[index - 1], line[index + 1]];
    if (!before || !after) return [point];
    return [before, after].map((next) => ({
      x: lerp(point.x, next.x, 0.16),
      y: lerp(point.y, next.y, 0.16),
    }));
  });
}

function inEvenStrides(line: Point[]): Point[] {
  const legs = line.slice(1).map((to, index) => ({ from: line[index] ?? to, to }));
  const stride = legs.reduce((sum, { from, to }) => sum + distance(from, to), 0) / STRIDES;
  const points: Point[] = [];
  let walked = 0;
  for (const { from, to } of legs) {
    const length = distance(from, to);
    while (points.length < STRIDES && points.length * stride <= walked + length) {
      const share = (points.length * stride - walked) / length;
      points.push({ x: lerp(from.x, to.x, share), y: lerp(from.y, to.y, share) });
    }
    walked += length;
  }
  return [...points, SUMMIT];
}

/** Too gentle to turn any stretch downhill. */
function meander(line: Point[]): Point[] {
  return line.map(({ x, y }, index) => ({ x, y: y + 3.6 * Math.sin((26 * Math.PI * index) / STRIDES) }));
}

/** From base camp to the summit, always uphill. Every league walks it, whatever its length. */
export const TRAIL = meander(
  inEvenStrides(roundCorners(roundCorners(roundCorners(BENDS.map(([x, y]) => ({ x, y })))))),
);

/** Height runs from 0 at base camp to 1 at the summit, by distance walked. */
export function trailAt(height: number): Point {
  "worklet";
  const stride = clamp(height, 0, 1) * STRIDES;
  const from = TRAIL[Math.floor(stride)] ?? SUMMIT;
  const to = TRAIL[Math.ceil(stride)] ?? SUMMIT;
  return { x: lerp(from.x, to.x, stride % 1), y: lerp(from.y, to.y, stride % 1) };
}

export const TRAIL_LENGTH = STRIDES * distance(trailAt(0), trailAt(1 / STRIDES));

export function trailBetween(from: number, to: number): Point[] {
  return [trailAt(from), ...TRAIL.slice(Math.ceil(from * STRIDES), Math.ceil(to * STRIDES)), trailAt(to)];
}
