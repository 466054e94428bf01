import { altitudesAt, type Frame } from "./camera";
import { clamp, WORLD, type Point, type Size } from "./world";

/** By its middle, in screen points from the world's origin. */
export type Box = Point & Size;

const REACH = 32;

/** Steps of half a face, nearest first. Crowds spread wider than tall, as the trail does. */
const NEARBY: Point[] = Array.from({ length: (2 * REACH + 1) ** 2 }, (_, index) => ({
  x: (index % (2 * REACH + 1)) - REACH,
  y: Math.floor(index / (2 * REACH + 1)) - REACH,
})).sort((a, b) => a.x ** 2 + 1.5 * a.y ** 2 - (b.x ** 2 + 1.5 * b.y ** 2));

function overlap(a: Box, b: Box): boolean {
  const SLACK = 0.01;
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 - SLACK &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 - SLACK
  );
}

interface Floor {
  isFree(box: Box): boolean;
  reserve(box: Box): void;
  /** Takes the free spot nearest to `wanted` between two altitudes. */
  take(wanted: Box, band: { top?: number; bottom?: number }): Box;
}

/** Hands out standing room at one scale, never the same room twice. */
export function createFloor(frame: Frame, scale: number): Floor {
  const taken: Box[] = [];
  const isFree = (box: Box): boolean => !taken.some((other) => overlap(box, other));
  const limits = altitudesAt(frame, scale);
  const inReach = ({ x, y, width, height }: Box): boolean =>
    x - width / 2 >= WORLD.left * scale &&
    x + width / 2 <= WORLD.right * scale &&
    y - height / 2 >= limits.top * scale &&
    y + height / 2 <= limits.bottom * scale;

  return {
    isFree,
    reserve: (box) => void taken.push(box),
    take({ x, y, width, height }, { top = -Infinity, bottom = Infinity }) {
      const [highest, lowest] = [top + height / 2, bottom - height / 2];
      const startY = clamp(y, highest, lowest);
      const at = (step: Point): Box => ({
        x: x + (step.x * frame.cell) / 2,
        y: startY + (step.y * frame.cell) / 2,
        width,
        height,
      });
      const nearest = (allowed: (box: Box) => boolean): Point | undefined =>
        NEARBY.find((step) => {
          const box = at(step);
          return box.y >= highest && box.y <= lowest && allowed(box) && isFree(box);
        });
      // In a panel too small for its crowd, standing out of reach until the next zoom beats hiding someone.
      const box = at(nearest(inReach) ?? nearest(() => true) ?? { x: 0, y: 0 });
      taken.push(box);
      return box;
    },
  };
}
