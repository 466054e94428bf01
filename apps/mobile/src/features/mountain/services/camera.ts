import { clamp, WORLD, type Point, type Size } from "./world";

/** The point of the world at the middle of the panel, and the scale. */
export interface Shot extends Point {
  scale: number;
}

/** What follows from the panel's size and the day. */
export interface Frame extends Size {
  /** The square that one face and its touch target take. */
  cell: number;
  /** Crowds are laid out once for each of these scales. The first shows the whole mountain. */
  levels: number[];
  /** From one level to the next. */
  zoomStep: number;
  minScale: number;
  maxScale: number;
  /** Its altitude, while there is one. */
  cutLine: number | null;
}

const ROUGH_STEP = 1.6;
/** At the closest level a face covers no more of the world than this, so that 100 fit round one camp. */
const CLOSEST_CELL = 13;

export function frameOf({ width, height }: Size, cutLine: number | null): Frame {
  const cell = Math.min(width, height) >= 640 ? 54 : 44;
  const minScale = Math.min(width / (WORLD.right - WORLD.left), height / (WORLD.bottom - WORLD.top));
  const range = Math.max(ROUGH_STEP, cell / CLOSEST_CELL / minScale);
  const steps = Math.round(Math.log(range) / Math.log(ROUGH_STEP));
  const zoomStep = range ** (1 / steps);
  const levels = Array.from({ length: steps + 1 }, (_, level) => minScale * zoomStep ** level);
  return { width, height, cell, levels, zoomStep, minScale, maxScale: minScale * zoomStep ** steps, cutLine };
}

/** A level's layout holds from its own scale upward, where the gaps between faces only grow. */
export function levelAt(frame: Frame, scale: number): number {
  "worklet";
  let level = 0;
  while ((frame.levels[level + 1] ?? Infinity) <= scale * 1.001) level++;
  return level;
}

/** The world, and on the first and last days enough more for a team to stand on each side of the cut line. */
export function altitudesAt({ cutLine, cell }: Frame, scale: number): { top: number; bottom: number } {
  "worklet";
  if (cutLine === null) return WORLD;
  const room = (2.6 * cell) / scale;
  return { top: Math.min(WORLD.top, cutLine - room), bottom: Math.max(WORLD.bottom, cutLine + room) };
}

/** Where the middle of the panel may be. Spare width is shared out; spare height is sky. */
export function boundsAt(frame: Frame, scale: number): Record<keyof Point, [number, number]> {
  "worklet";
  const [halfWidth, halfHeight] = [frame.width / scale / 2, frame.height / scale / 2];
  const middle = (WORLD.left + WORLD.right) / 2;
  const { top, bottom } = altitudesAt(frame, scale);
  return {
    x: [Math.min(middle, WORLD.left + halfWidth), Math.max(middle, WORLD.right - halfWidth)],
    y: [Math.min(WORLD.bottom - halfHeight, top + halfHeight), bottom - halfHeight],
  };
}

export function withinBounds(frame: Frame, shot: Shot): Shot {
  "worklet";
  const scale = clamp(shot.scale, frame.minScale, frame.maxScale);
  const { x, y } = boundsAt(frame, scale);
  return { x: clamp(shot.x, x[0], x[1]), y: clamp(shot.y, y[0], y[1]), scale };
}

export function toPanel(frame: Size, shot: Shot, point: Point): Point {
  "worklet";
  return {
    x: frame.width / 2 + (point.x - shot.x) * shot.scale,
    y: frame.height / 2 + (point.y - shot.y) * shot.scale,
  };
}

export function dragged(frame: Frame, shot: Shot, by: Point): Shot {
  "worklet";
  return withinBounds(frame, {
    x: shot.x - by.x / shot.scale,
    y: shot.y - by.y / shot.scale,
    scale: shot.scale,
  });
}

/** Whatever lies under `focus`, a point of the panel, stays under it. */
export function zoomed(frame: Frame, shot: Shot, factor: number, focus: Point): Shot {
  "worklet";
  const scale = clamp(shot.scale * factor, frame.minScale, frame.maxScale);
  const shift = 1 / shot.scale - 1 / scale;
  return withinBounds(frame, {
    x: shot.x + (focus.x - frame.width / 2) * shift,
    y: shot.y + (focus.y - frame.height / 2) * shift,
    scale,
  });
}

/**
 * Whether one finger's drag moves the mountain or scrolls the page round it. Sideways is always the
 * mountain's. Up and down is the page's until the user explores, and again once the mountain has no more to show.
 */
export function claimsDrag(frame: Frame, shot: Shot, by: Point, exploring: boolean): boolean {
  "worklet";
  if (Math.abs(by.x) > Math.abs(by.y)) return true;
  return exploring && Math.abs(dragged(frame, shot, by).y - shot.y) * shot.scale > 1;
}
