import { expect, test } from "vitest";
import { unitsNamedAfter } from "./namesakes";

const isRenamed = (displayName, name, player) =>
  unitsNamedAfter({ id: "me", displayName }, [{ name, players: [player] }]).length === 1;

test.each([
  ["Ana", "Ana & Ben", true],
  ["Ana", "ANA's crew", true],
  ["Ana", "Anas Team", true],
  ["Ana Lopez", "Team Lopez", true],
  ["Zoë (HR)", "zoë+max", true],
  ["田中", "田中チーム", true],
  ["Ana", "Bananas", false],
  ["Ana B", "Team B", false],
  ["🐢🐢", "Turtles", false],
  ["Ana", null, false],
])("%s in their own unit %s: %s", (displayName, name, renamed) => {
  expect(isRenamed(displayName, name, { userId: "me", displayName })).toBe(renamed);
});

test.each([
  ["Ana Lopez", "Ana Lopez fans", "Ben", true],
  ["The Rock", "The Striders", "Ben", false],
  ["Ana", "Ana & Ben", "Ana Silva", false],
])("%s and another unit %s with %s: %s", (displayName, name, other, renamed) => {
  expect(isRenamed(displayName, name, { userId: "other", displayName: other })).toBe(renamed);
});
