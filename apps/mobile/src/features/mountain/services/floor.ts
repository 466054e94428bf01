import { WORLD, type Point, type Size } from "./world";

/** By its middle, in screen points from the world's origin. */
export type Box = Point & Size;

const REACH = 32;

/** Steps of half a face, nearest first. Crowds spread wider than tall, as the trail does. */
const NEARBY: Point[] = Array.from({ length: (2 * REACH + 1) ** 2 }, (_, index) => ({
  x: (index % (2 * REACH + 1)) - REACH,
  y: Math.floor(index / (2 * REACH + 1)) - REACH,
})).sort((a, b) => a.x ** 2 + 1.5 * a.y ** 2 - (b.x ** 2 + 1.5 * b.y ** 2));

export function overlap(a: Box, b: Box): boolean {
  const SLACK = 0.01;
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 - SLACK &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 - SLACK
  );
}

export interface Floor {
  isFree(box: Box): boolean;
  reserve(box: Box): void;
  /** Takes the free spot nearest to `wanted` between two altitudes. */
  take(wanted: Box, band: { top?: number; bottom?: number }): Box;
}

/** Hands out standing room at one scale, never the same room twice. */
export function createFloor(scale: number, cell: number): Floor {
  const taken: Box[] = [];
  const isFree = (box: Box): boolean => !taken.some((other) => overlap(box, other));
  return {
    isFree,
    reserve: (box) => void taken.push(box),
    take(wanted, { top = WORLD.top * scale, bottom = WORLD.bottom * scale }) {
      const { width, height } = wanted;
      const [highest, lowest] = [top + height / 2, bottom - height / 2];
      const [west, east] = [WORLD.left * scale + width / 2, WORLD.right * scale - width / 2];
      const startY = Math.max(highest, Math.min(lowest, wanted.y));
      const at = (step: Point): Box => ({
        x: wanted.x + (step.x * cell) / 2,
        y: startY + (step.y * cell) / 2,
        width,
        height,
      });
      const inside = ({ x, y }: Box): boolean =>
        y >= highest && y <= Math.max(lowest, startY) && x >= west && x <= east;
      // In a panel too small for its crowd, standing out of bounds is better than hiding someone.
      const step =
        NEARBY.find((one) => inside(at(one)) && isFree(at(one))) ?? NEARBY.find((one) => isFree(at(one)));
      const box = at(step ?? { x: 0, y: 0 });
      taken.push(box);
      return box;
    },
  };
}
