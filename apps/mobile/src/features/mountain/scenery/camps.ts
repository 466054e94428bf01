import { FLAG_HEIGHT } from "../services/markers";
import { trailAt } from "../services/trail";
import { lerp, SUMMIT, type Point } from "../services/world";
import { scene } from "../tokens";
import { points, stamp, stampAll, type Shape, type Site } from "./shapes";

const TENT = {
  shade: points([-0.78, 0], [-0.42, -0.62], [0.18, -0.7], [-0.24, 0.04]),
  lit: points([-0.24, 0.04], [0.18, -0.7], [0.64, 0]),
  door: points([0.03, 0.03], [0.18, -0.44], [0.36, 0.01]),
};

// prettier-ignore
const FLAG: [Point[], string | null][] = [
  [points([-0.024, 0.06], [-0.024, -1], [0.024, -1], [0.024, 0.06]), scene.flagPole],
  [points([0.3, -0.88], [0.72, -0.86], [0.58, -0.69], [0.7, -0.5], [0.3, -0.52]), scene.flagFold],
  [points([0.024, -0.97], [0.2, -1], [0.42, -0.96], [0.42, -0.59], [0.2, -0.63], [0.024, -0.6]), null],
];

/** Day 0 is base camp. Tents shrink with distance, and when a long league has to fit many. */
export function tentSite(day: number, days: number): Site {
  const { x, y } = trailAt(day / days);
  return { x, y: y - 5, size: day === 0 ? 46 : lerp(38, 24, day / days) * (days > 14 ? 0.72 : 1) };
}

export function drawTents(sites: Site[], colours: Record<keyof typeof TENT, string>): Shape[] {
  return (["shade", "lit", "door"] as const).map((part) => ({
    d: stampAll(TENT[part], sites),
    fill: colours[part],
  }));
}

export function drawFlag(cloth: string): Shape[] {
  return FLAG.map(([figure, colour]) => ({ d: stamp(figure, SUMMIT, FLAG_HEIGHT), fill: colour ?? cloth }));
}
