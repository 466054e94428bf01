import type { Point } from "../services/world";
import { scene } from "../tokens";
import { dot, points, polygon, seeded, stamp, type Shape } from "./shapes";

/** The sky's height in its own units. Its width follows the panel's shape. */
export const SKY_SIZE = 1000;

// prettier-ignore
const SPARKLE = points([0, -1], [0.17, -0.17], [1, 0], [0.17, 0.17], [0, 1], [-0.17, 0.17], [-1, 0], [-0.17, -0.17]);
const VEILS = 14;

export function drawStars(width: number): Shape[] {
  const random = seeded(60_221);
  const scatter = (perThousand: number, draw: (at: Point) => string): string =>
    Array.from({ length: Math.round((perThousand * width) / 1000) }, () =>
      draw({ x: random(0, width), y: 620 * random() ** 1.3 }),
    ).join("");
  return [
    { d: scatter(130, (at) => dot(at, random(0.9, 1.6))), fill: scene.star, opacity: 0.45 },
    { d: scatter(36, (at) => dot(at, random(1.5, 2.3))), fill: scene.star, opacity: 0.85 },
    { d: scatter(7, (at) => stamp(SPARKLE, at, random(6, 10))), fill: scene.star },
  ];
}

/** Faint veils that hang from one hem and add up to a soft curtain, with no blur filter for a phone to run. */
export function drawAurora(width: number, fill: string): Shape[] {
  const random = seeded(1859);
  const hem = (share: number): number => 310 - 400 * share + 40 * Math.sin(share * 11 + 0.6);
  return Array.from({ length: VEILS }, (_, veil) => {
    const end = 0.42 + (0.3 * veil) / VEILS;
    const shares = Array.from({ length: 71 }, (_, step) => (end * step) / 70);
    const fade = (share: number): number => Math.sqrt(1 - (share / end) ** 2);
    const edge = (lift: () => number): Point[] =>
      shares.map((share) => ({ x: share * width, y: hem(share) - lift() * fade(share) }));
    const top = edge(() => (26 + veil * 15) * random(0.8, 1.2));
    return { d: polygon([...top, ...edge(() => -veil * 1.6).reverse()]), fill, opacity: 0.055 };
  });
}
