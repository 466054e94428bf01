import { lerp, type Point } from "../services/world";
import { polygon, seeded, type Random, type Shape } from "./shapes";

/** The land runs on far past the mountain, for screens much wider than they are tall. */
export const HORIZON = { left: -1400, right: 2400 };
const FLOOR = 960;
const SNOW_DEPTH = 46;

function crag(from: Point, to: Point, random: Random): Point[] {
  return Array.from({ length: 12 }, (_, step) => ({
    x: lerp(from.x, to.x, (step + 1) / 12) + random(-13, 13),
    y: lerp(from.y, to.y, (step + 1) / 12),
  }));
}

/** A row of distant peaks, each with a lit face, a shaded one and a cap of snow. */
export function drawRange(
  seed: number,
  top: number,
  colours: Record<"shade" | "lit" | "snow", string>,
): Shape[] {
  const random = seeded(seed);
  const peaks: Point[] = [];
  for (let x = HORIZON.left; x < HORIZON.right; x += random(150, 260))
    peaks.push({ x, y: top + random(0, 130) });

  const paths = { shade: "", lit: "", snow: "" };
  for (const apex of peaks) {
    const reach = (FLOOR - apex.y) * random(0.95, 1.25);
    const slope = (share: number): Point[] => crag(apex, { x: apex.x + reach * share, y: FLOOR }, random);
    const [west, spine, east] = [slope(-1), slope(random(-0.05, 0.3)), slope(1)];
    paths.shade += polygon([...west.reverse(), apex, ...east]);
    paths.lit += polygon([...spine.reverse(), apex, ...east.slice(0, 4)]);
    const [ridge = apex, flank = apex] = [spine.at(-1), east[0]];
    const notch = { x: lerp(ridge.x, flank.x, 0.4), y: ridge.y - SNOW_DEPTH / 4 };
    const tongue = { x: lerp(ridge.x, flank.x, 0.75), y: ridge.y + SNOW_DEPTH / 3 };
    paths.snow += polygon([apex, flank, tongue, notch, spine.at(-2) ?? ridge, ridge]);
  }
  return (["shade", "lit", "snow"] as const).map((part) => ({ d: paths[part], fill: colours[part] }));
}
