import { playedBoard, type Story } from "../../../../test/playedBoard";
import { standingsItems } from "./standings";

function listed(story: Story, search = "") {
  return standingsItems(playedBoard(story), search).map((item) =>
    item.kind === "unit" ? `${item.position} ${item.unit.name}` : item.key,
  );
}

const DAY_2 = {
  closedDays: 1,
  steps: { José: [5000, 100], "Søren O'Neil": [5000, 5500], 李明: [5000, 4000], İpek: [0, 20_000] },
};

test("the cut line lies between Safe and Still to walk, and steps do not bring back those who are out", () => {
  expect(listed(DAY_2)).toEqual([
    "safe",
    "1 Søren O'Neil",
    "cutLine",
    "walking",
    "2 李明",
    "3 José",
    "out",
    "4 İpek",
  ]);
});

test("the cut line shows before anyone is safe", () => {
  expect(listed({ steps: { Ana: [1], Ben: [2] } })).toEqual(["safe", "cutLine", "walking", "1 Ben", "2 Ana"]);
});

test("a finished league has no cut line, and a lobby no sections", () => {
  const steps = { Ana: [1], Ben: [5000] };
  expect(listed({ steps, closedDays: 1 })).toEqual(["safe", "1 Ben", "out", "2 Ana"]);
  expect(listed({ steps: { Ana: [] }, state: "lobby" })).toEqual(["1 Ana"]);
});

test.each([
  ["  JOSE ", ["walking", "3 José"]],
  ["soren o’neil", ["safe", "1 Søren O'Neil"]],
  ["ipek", ["out", "4 İpek"]],
  ["明", ["walking", "2 李明"]],
  [".*", []],
])("searching for %j keeps each match's section and place", (search, expected) => {
  expect(listed(DAY_2, search)).toEqual(expected);
});

test("a duo is found by its name or a member's", () => {
  const duos = {
    steps: { Ana: [], Ben: [], Cy: [], Di: [] },
    groups: { Hares: ["Ana", "Ben"], Foxes: ["Cy", "Di"] },
  };
  expect(listed(duos, "fox")).toEqual(["walking", "2 Foxes"]);
  expect(listed(duos, "ben")).toEqual(["walking", "1 Hares"]);
});
