import polyline from "@googlemaps/polyline-codec";
import { distanceMeters, pathMeters } from "@step-league/core";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { ok, startTestServer } from "./harness";
import { refusal } from "./support";

let server;
let ana;
beforeAll(async () => {
  server = await startTestServer();
  ana = await server.signIn("Ana");
});
afterAll(() => server.close());

const search = async (q) => (await ok(ana.get(`/places?q=${encodeURIComponent(q)}`))).places;
const pointOf = async (end) => (typeof end === "string" ? (await search(end))[0] : end);
const preview = async (from, to) =>
  ana.post("/journeys/preview", { from: await pointOf(from), to: await pointOf(to) });

describe("routes", () => {
  test.each([
    ["London", "Oxford", 90],
    ["Berlin", "Hamburg", 289],
    ["Chicago", "Detroit", 455],
    ["Sao Paulo", "Rio de Janeiro", 433],
    ["Cairo", "Alexandria", 218],
    ["Tokyo", "Nagoya", 350],
    ["Sydney", "Canberra", 286],
  ])("%s to %s is close to its %i km, with a stop near most tenths", async (from, to, kilometers) => {
    const route = await ok(preview(from, to));
    expect(Math.abs(route.routeMeters / 1000 / kilometers - 1)).toBeLessThan(0.1);
    expect(route).toMatchObject({ destName: to, approximate: false });

    const path = polyline.decode(route.routePolyline).map(([lat, lng]) => ({ lat, lng }));
    expect(Math.abs(pathMeters(path) - route.routeMeters)).toBeLessThan(50);
    expect(distanceMeters(path[0], await pointOf(from))).toBeLessThan(5_000);
    expect(distanceMeters(path.at(-1), await pointOf(to))).toBeLessThan(5_000);

    const tenths = route.stops.map((stop) => (stop.atMeters / route.routeMeters) * 10);
    expect(tenths.length).toBeGreaterThanOrEqual(7);
    expect(tenths.map(Math.round)).toEqual([...new Set(tenths.map(Math.round))].sort((a, b) => a - b));
    for (const tenth of tenths) expect(Math.abs(tenth - Math.round(tenth))).toBeLessThan(0.31);
    const names = route.stops.map((stop) => stop.name);
    expect(new Set(names).size).toBe(names.length);
    expect(route.stops.at(-1)).toMatchObject({ name: to, atMeters: route.routeMeters });
  });

  test("the way back is as long as the way there", async () => {
    const [there, back] = [await ok(preview("Paris", "Lyon")), await ok(preview("Lyon", "Paris"))];
    expect(Math.abs(there.routeMeters - back.routeMeters)).toBeLessThan(2);
  });

  test("an empty stretch gets no stops", async () => {
    const { stops } = await ok(preview("Alice Springs", "Yulara"));
    expect(stops.map((stop) => stop.name)).toEqual(["Yulara"]);
  });

  test("a short trip across a city is marked approximate", async () => {
    const route = await ok(preview({ lat: 51.508, lng: -0.128 }, { lat: 51.4769, lng: -0.0005 }));
    expect(route.approximate).toBe(true);
  });

  test.each([
    ["the same place", "London", "London", "ROUTE_TOO_SHORT", /under 1 km/],
    [
      "300 m away",
      { lat: 51.508, lng: -0.128 },
      { lat: 51.5107, lng: -0.128 },
      "ROUTE_TOO_SHORT",
      /under 1 km/,
    ],
    ["another country", "Paris", "Rome", "ROUTE_TOO_LONG", /over 500 km/],
    ["80 km across a gulf, and far around it", "Helsinki", "Tallinn", "ROUTE_TOO_LONG", /over 500 km/],
    ["the North Sea", "London", { lat: 54, lng: 3 }, "OPEN_SEA", /destination is out on open water/],
    ["from Lake Michigan", { lat: 43, lng: -87 }, "Chicago", "OPEN_SEA", /start is out on open water/],
    ["over the Channel", "Dover, UK", "Calais", "NO_ROAD", /no ferries/],
    ["an island near the shore", "Portsmouth, UK", "Ryde, UK", "NO_ROAD", /No road/],
    ["the ice cap", "Nuuk", { lat: 65, lng: -46 }, "NO_ROAD", /No road on our map comes near/],
  ])("refuses %s", async (_, from, to, code, message) => {
    expect(await preview(from, to)).toMatchObject(
      refusal(422, code, { message: expect.stringMatching(message) }),
    );
  });

  test("a point off the globe is named", async () => {
    expect(await preview({ lat: 91, lng: 0 }, "London")).toMatchObject(
      refusal(400, "INVALID_INPUT", { message: expect.stringContaining("start's latitude") }),
    );
  });
});

describe("stories", () => {
  test("they tell the place's own facts", async () => {
    const { stops } = await ok(preview("Zurich", "Milan"));
    const story = (name) => stops.find((stop) => stop.name === name).story;
    expect(story("Andermatt")).toMatch(/^Andermatt is a village .* in Uri, Switzerland\..*highest stop/);
    expect(story("Como")).toContain("crossed into Italy");
    expect(story("Milan")).toContain("the capital of Lombardy, Italy, and home to about 1.4 million people");
  });

  test.each([
    ["Sydney", "Canberra"],
    ["Lima", "Huancayo"],
    ["Nairobi", "Mombasa"],
    ["Tromso", "Alta, Norway"],
  ])("from %s to %s they are whole sentences, with one highest stop at most", async (from, to) => {
    const stories = (await ok(preview(from, to))).stops.map((stop) => stop.story);
    expect(stories.length).toBeGreaterThan(0);
    for (const story of stories) {
      expect(story).toMatch(/^\p{Lu}.*\. \p{Lu}.*\.$/u);
      expect(story).not.toMatch(/undefined|null|NaN|9,999|false|  /);
    }
    expect(stories.filter((story) => story.includes("highest stop")).length).toBeLessThanOrEqual(1);
  });
});

describe("places", () => {
  test.each([
    ["  SAO paulo ", "São Paulo", "Brazil"],
    ["lodz", "Łódź", "Poland"],
    ["tromso", "Tromsø", "Norway"],
    ["ISTANBUL", "Istanbul", "Türkiye"],
    ["München", "Munich", "Germany"],
    ["東京", "Tokyo", "Japan"],
    ["st etienne", "Saint-Étienne", "France"],
    ["lond", "London", "United Kingdom"],
    ["york", "York", "United Kingdom"],
    ["Paris, Texas", "Paris", "United States"],
    ["paris tx", "Paris", "Texas"],
  ])("%j finds %s first", async (q, name, area) => {
    expect((await search(q))[0]).toMatchObject({ name, area: expect.stringContaining(area) });
  });

  test.each(["qqqzzz", ".*", "%"])("%j finds nothing", async (q) => {
    expect(await search(q)).toEqual([]);
  });

  test("a tap means the town under the finger, or else the nearest", async () => {
    const pick = (lat, lng, withinMeters) => ana.post("/places/pick", { at: { lat, lng }, withinMeters });
    expect((await ok(pick(51.7, -1.2, 15_000))).place.name).toBe("Oxford");
    expect((await ok(pick(-25.3, 131.03, 100))).place.name).toBe("Yulara");
    expect(await pick(45, -30, 15_000)).toMatchObject(refusal(422, "OPEN_SEA"));
    expect(await pick(72, -40, 15_000)).toMatchObject(refusal(422, "NO_PLACE_NEAR"));
  });
});

describe("map sheets", () => {
  test("one holds land, roads and places, the largest first", async () => {
    const sheet = await ok(ana.get("/map/7/64/43"));
    for (const shape of [sheet.land, sheet.mainRoads, sheet.otherRoads])
      expect(shape).toMatch(/^M[-\d Ml]+$/);
    expect(sheet.places[0][0]).toBe("London");
  });

  test("mid-ocean is empty", async () => {
    expect(await ok(ana.get("/map/7/50/50"))).toEqual({
      land: "",
      mainRoads: "",
      otherRoads: "",
      places: [],
    });
  });

  test.each(["/map/8/0/0", "/map/2/5/0", "/map/2/-1/0"])("%s does not exist", async (path) => {
    expect(await ana.get(path)).toMatchObject(refusal(404, "NOT_FOUND"));
  });
});
