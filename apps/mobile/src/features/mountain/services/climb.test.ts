import { boardOf } from "../test/boards";
import { climbOf } from "./climb";
import { TRAIL, trailAt } from "./trail";
import { distance, SUMMIT } from "./world";

const places = (board) =>
  Object.fromEntries(
    climbOf(board, null).parties.map(({ unit, height, standing }) => [
      unit.id,
      [+height.toFixed(3), standing],
    ]),
  );

test("the trail only ever climbs, and ends at the summit", () => {
  expect(TRAIL.filter((point, index) => index > 0 && point.y >= TRAIL[index - 1].y)).toEqual([]);
  expect(distance(trailAt(1), SUMMIT)).toBeCloseTo(0);
});

test("a player stands at the days survived plus their share of today's goal, and no further than today's camp", () => {
  expect(places(boardOf([{ share: 0 }, { share: 0.5 }, { share: 1 }, { share: 3 }]))).toEqual({
    u0: [0.4, "walking"],
    u1: [0.45, "walking"],
    u2: [0.5, "safe"],
    u3: [0.5, "safe"],
  });
});

test("a team's share is of the goal times its size", () => {
  expect(places(boardOf([{ share: 0.5, size: 4 }]))).toEqual({ u0: [0.45, "walking"] });
});

test("a player who is out stays where they fell, however far they walk afterwards", () => {
  expect(places(boardOf([{ share: 0.8, outOnDay: 2 }]))).toEqual({ u0: [0.18, "out"] });
});

test("before the start everyone waits at base camp, with no cut line, and empty teams are left out", () => {
  const lobby = boardOf(
    [
      { share: 1, size: 3 },
      { share: 0, size: 0 },
    ],
    { state: "lobby", today: 1 },
  );
  expect(places(lobby)).toEqual({ u0: [0, "waiting"] });
  expect(climbOf(lobby, null).today).toBeNull();
});

test("a league that ends early has its summit on the last day played", () => {
  const finished = boardOf([{ share: 0.2 }, { share: 0.5, outOnDay: 5 }], { state: "finished" });
  expect(places(finished)).toEqual({ u0: [1, "champion"], u1: [0.9, "out"] });
  expect(climbOf(finished, null)).toMatchObject({ days: 5, today: null });
});

test("when all go out together, the winner is crowned where they fell", () => {
  const wipeout = boardOf(
    [
      { share: 0.9, outOnDay: 5 },
      { share: 0.5, outOnDay: 5 },
    ],
    { state: "finished" },
  );
  expect(places(wipeout).u0).toEqual([0.98, "champion"]);
});
