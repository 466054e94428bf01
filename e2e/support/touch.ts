import type { Page } from "playwright-core";

export interface Point {
  x: number;
  y: number;
}

export interface Fingers {
  drag(from: Point, by: Point, steps?: number): Promise<void>;
  /** Two fingers, each going from one distance from the middle to another. */
  pinch(middle: Point, from: number, to: number, steps?: number): Promise<void>;
}

/** Real touches, through Chromium's input pipeline. Open the page with `hasTouch`. */
export async function fingersOn(page: Page): Promise<Fingers> {
  const devtools = await page.context().newCDPSession(page);
  async function stroke(fingersAt: (share: number) => Point[], steps: number): Promise<void> {
    for (let step = 0; step <= steps; step++) {
      await devtools.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: fingersAt(step / steps).map((point, id) => ({ ...point, id })),
      });
    }
    await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }
  return {
    drag: (from, by, steps = 10) =>
      stroke((share) => [{ x: from.x + by.x * share, y: from.y + by.y * share }], steps),
    pinch: (middle, from, to, steps = 10) =>
      stroke(
        (share) =>
          [-1, 1].map((side) => ({ x: middle.x + side * (from + (to - from) * share), y: middle.y })),
        steps,
      ),
  };
}
