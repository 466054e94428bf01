import * as fc from "fast-check";
import { boardOf } from "../test/boards";
import { frameOf, levelAt, toPanel } from "./camera";
import { climbOf, cutLineOf } from "./climb";
import { layOut, partiesOf } from "./markers";
import { openingShot, shotInside } from "./shots";
import { trailAt } from "./trail";

const PANELS = [
  { width: 280, height: 280 },
  { width: 350, height: 340 },
  { width: 960, height: 1000 },
];

// Many share one exact spot, as they do at dawn and once they are safe.
const share = fc.oneof(fc.constantFrom(0, 1), fc.double({ min: 0, max: 1.2, noNaN: true }));

const scenes = fc
  .record({ size: fc.constantFrom(1, 1, 2, 3, 10), days: fc.integer({ min: 3, max: 30 }) })
  .chain(({ size, days }) =>
    fc.record({
      size: fc.constant(size),
      days: fc.constant(days),
      today: fc.oneof(fc.constantFrom(1, days), fc.integer({ min: 1, max: days })),
      state: fc.constantFrom("active", "active", "lobby", "finished"),
      panel: fc.constantFrom(...PANELS),
      units: fc.array(fc.record({ share, fell: fc.nat(60) }), {
        minLength: 2,
        maxLength: Math.floor(100 / size),
        size: "max",
      }),
    }),
  )
  .map(({ units, size, panel, ...setting }) => {
    const entries = units.map(({ share, fell }) =>
      fell > 0 && fell < setting.today && setting.state !== "lobby"
        ? { size, share: share * 0.8, outOnDay: fell }
        : { size, share },
    );
    return sceneOf(boardOf(entries, setting), panel);
  });

function sceneOf(board, panel) {
  const climb = climbOf(board, "u1m0");
  const frame = frameOf(panel, cutLineOf(climb));
  const markers = layOut(climb, frame);
  const shownAt = (level) =>
    markers
      .filter(({ spots, subject }) => spots[level].opacity === 1 && subject.kind !== "camp")
      .map((marker) => {
        const [home, spot] = [trailAt(marker.trailHeight), marker.spots[level]];
        const at = { x: home.x + spot.x, y: home.y + spot.y };
        return { ...marker, at, x: at.x * frame.levels[level], y: at.y * frame.levels[level] };
      });
  return {
    climb,
    frame,
    markers,
    levels: frame.levels.map((_, level) => shownAt(level)),
    [fc.toStringMethod]: () => JSON.stringify({ panel, board }),
  };
}

const always = (check, numRuns = 40) =>
  fc.assert(fc.property(scenes, check), {
    numRuns: process.env.SOAK ? 1500 : numRuns,
    seed: 4,
    endOnFailure: true,
  });

test("faces never hide each other", () => {
  const collide = (a, b) =>
    a !== b &&
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 - 0.1 &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 - 0.1;
  always(({ levels }) => levels.every((shown) => !shown.some((a) => shown.some((b) => collide(a, b)))));
});

test("every unit is shown or counted exactly once, and the closest zoom shows every face", () => {
  always(({ climb, levels }) => {
    const ids = (parties) => parties.map(({ unit }) => unit.id).sort();
    for (const shown of levels)
      expect(ids(shown.flatMap(({ subject }) => partiesOf(subject)))).toEqual(ids(climb.parties));
    expect(levels.at(-1).filter(({ subject }) => subject.kind === "crowd" || subject.folded)).toHaveLength(0);
  });
});

test("above the cut line means safe", () => {
  always(({ climb, levels }) => {
    if (climb.today === null) return true;
    const line = trailAt(climb.today / climb.days).y;
    return levels
      .flat()
      .every(({ at, subject }) => at.y < line === (partiesOf(subject)[0].standing === "safe"));
  });
});

test("it opens with the viewer's own face wholly in view", () => {
  always(({ frame, markers, levels }) => {
    const shot = openingShot(frame, markers);
    const own = levels[levelAt(frame, shot.scale)].find(({ subject }) => subject.party?.hasViewer);
    const { x, y } = toPanel(frame, shot, own.at);
    expect(Math.min(x, frame.width - x)).toBeGreaterThan(own.width / 2 - 1);
    expect(Math.min(y, frame.height - y)).toBeGreaterThan(own.height / 2 - 1);
    // Enough runs to reach ten teams of ten on the smallest panel.
  }, 200);
});

test("a crowd of 100 on one spot is a count that opens step by step", () => {
  const { frame, markers, levels } = sceneOf(boardOf(Array(100).fill({ share: 0 })), PANELS[1]);
  const faces = levels.map((shown) => shown.filter(({ subject }) => subject.kind === "party").length);
  expect([faces[0], faces.at(-1)]).toEqual([2, 100]);
  expect(faces).toEqual([...faces].sort((a, b) => a - b));

  const count = markers.find(({ subject, spots }) => subject.kind === "crowd" && spots[0].opacity === 1);
  const opened = shotInside(frame, markers, count, frame.minScale);
  expect(faces[levelAt(frame, opened.scale)]).toBeGreaterThan(2);
});

test("a family is never folded into a count", () => {
  const { levels } = sceneOf(boardOf(Array(6).fill({ share: 0 })), PANELS[1]);
  expect(levels[0].map(({ subject }) => subject.kind)).toEqual(Array(6).fill("party"));
});
