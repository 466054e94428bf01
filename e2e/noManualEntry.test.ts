import { readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { boardOf, lobbyOf, memberOf, signInAll, startedWith, walk } from "../apps/server/test/leagues";
import { startApp } from "./support/app";
import { part } from "./support/league";

/** Read from the route files, so that a new screen is checked without anyone remembering to. */
const ROUTES = readdirSync("apps/mobile/src/app", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx") && !/_layout|\+/.test(file))
  .map((file) => `/${file.replaceAll("\\", "/").replace(/\([^)]*\)\/|(index)?\.tsx$/g, "")}`);

test("check 5: no screen takes a step count, and the Board has a source badge for every player", async () => {
  const { server, open } = await startApp();
  const players = await signInAll(server, "Ana", "Ben", "Cy", "Di");
  const [ana, ben, cy] = players;
  const [league, lobby] = [await startedWith(players), await lobbyOf([ana])];
  await Promise.all([
    walk(ana, "2027-02-01", 3000),
    walk(ben, "2027-02-01", 2000, "watch"),
    walk(cy, "2027-02-01", 1000, "other"),
  ]);
  const { id: memberId } = memberOf(await boardOf(ana, league), ana);

  const page = await open(`/league/${league.id}/board`, { as: ana, reducedMotion: "reduce" });
  const badges = part(page, /^row-/).getByTestId("source-badge");
  await badges.first().waitFor();
  const labels = (await badges.allTextContents()).map((text) => text.replace(/\p{Co}/gu, ""));
  expect(labels).toEqual(["Phone", "Watch", "Other", "Not synced"]);

  const uploads: string[] = [];
  page.on("request", (request) => void (request.url().endsWith("/steps") && uploads.push(page.url())));
  const fields: string[] = [];
  for (const route of ROUTES) {
    const { id, code } = /lobby|edit|join/.test(route) ? lobby : league;
    const values: Record<string, string> = { id, code, memberId, n: "1" };
    await page.goto(route.replace(/\[(\w+)\]/g, (_, name) => values[name]));
    await page.getByRole("main").first().waitFor();
    await page.getByRole("progressbar", { name: "Loading" }).first().waitFor({ state: "hidden" });
    for (const field of await page
      .locator("input:not([type=date], [type=checkbox], [type=file]), textarea")
      .all()) {
      fields.push(`${await field.getAttribute("aria-label")}`);
      await field.fill("7777");
    }
  }

  expect(ROUTES.length).toBeGreaterThan(20);
  expect(fields).toContain("League name");
  expect(fields.filter((label) => /step|null/i.test(label))).toEqual([]);
  expect(uploads).toEqual([]);
}, 180_000);
