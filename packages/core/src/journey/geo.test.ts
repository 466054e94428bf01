import { expect, test } from "vitest";
import { distanceMeters, pathMeters, splitPath } from "./geo";

test.each([
  ["London to Paris", { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 344],
  ["across the date line", { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ["pole to pole", { lat: 90, lng: 0 }, { lat: -90, lng: 0 }, 20_015],
])("distance: %s", (_, from, to, kilometers) => {
  expect(Math.round(distanceMeters(from, to) / 1000)).toBe(kilometers);
});

const CORNER = [
  { lat: 0, lng: 0 },
  { lat: 0, lng: 0 },
  { lat: 0, lng: 3 },
  { lat: 1, lng: 3 },
];

test.each([
  [0, 0, 0],
  [0.25, 0, 1],
  [0.875, 0.5, 3],
  [1, 1, 3],
])("a path cut at %f follows its bends", (share, lat, lng) => {
  const { behind, at, ahead } = splitPath(CORNER, share);
  expect(at).toEqual({ lat: expect.closeTo(lat), lng: expect.closeTo(lng) });
  expect(pathMeters(behind)).toBeCloseTo(pathMeters(CORNER) * share, 1);
  expect(pathMeters(ahead)).toBeCloseTo(pathMeters(CORNER) * (1 - share), 1);
});
