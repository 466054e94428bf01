// The mountain is drawn in its own units, y downward. A scale is screen points per unit.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What the widest view shows, and what a closer one can be dragged over. */
export const WORLD = { left: 20, right: 980, top: 10, bottom: 1000 };

export const SUMMIT: Point = { x: 500, y: 150 };

export function lerp(from: number, to: number, share: number): number {
  "worklet";
  return from + (to - from) * share;
}

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
