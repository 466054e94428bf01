import { claimsDrag, dragged, frameOf, toPanel, withinBounds, zoomed } from "./camera";
import { WORLD } from "./world";

const frame = frameOf({ width: 350, height: 340 }, null);
const close = { x: 500, y: 500, scale: 1 };

test("the point under the fingers stays under them while zooming", () => {
  const point = { x: 420, y: 560 };
  const focus = toPanel(frame, close, point);
  const after = toPanel(frame, zoomed(frame, close, 1.7, focus), point);
  expect([after.x, after.y]).toEqual([expect.closeTo(focus.x), expect.closeTo(focus.y)]);
});

test("a drag stops at the edges of the world", () => {
  const corner = (by, point) => toPanel(frame, dragged(frame, close, { x: by, y: by }), point);
  expect(corner(9999, { x: WORLD.left, y: WORLD.top })).toEqual({ x: 0, y: 0 });
  expect(corner(-9999, { x: WORLD.right, y: WORLD.bottom })).toEqual({ x: 350, y: 340 }, null);
});

test("in a tall panel the whole mountain stands on the bottom edge", () => {
  const tall = frameOf({ width: 400, height: 900 }, null);
  const shot = withinBounds(tall, { x: 0, y: 0, scale: 0.01 });
  const foot = toPanel(tall, shot, { x: WORLD.left, y: WORLD.bottom });
  expect([foot.x, foot.y]).toEqual([expect.closeTo(0), expect.closeTo(900)]);
});

test.each([
  ["sideways", close, { x: 8, y: 2 }, false, true],
  ["up, before exploring", close, { x: 2, y: -8 }, false, false],
  ["up, while exploring", close, { x: 2, y: -8 }, true, true],
  [
    "up, with the valley already in view",
    withinBounds(frame, { ...close, y: 9999 }),
    { x: 2, y: -8 },
    true,
    false,
  ],
  [
    "down, with the whole mountain in view",
    withinBounds(frame, { ...close, scale: 0 }),
    { x: 0, y: 8 },
    true,
    false,
  ],
])("who gets a drag %s", (_, shot, by, exploring, mountain) => {
  expect(claimsDrag(frame, shot, by, exploring)).toBe(mountain);
});
