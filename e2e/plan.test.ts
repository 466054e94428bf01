import { expect, test } from "vitest";
import { ok, see, seriousAccessProblems, startApp } from "./support/app";

test("walks are planned without a calendar, and a drag moves one or snaps back", async () => {
  const { server, open } = await startApp({ now: "2027-02-08T06:00:00Z" });
  const ana = await server.signIn("Ana");
  const page = await open("/plan", { as: ana, reducedMotion: "reduce" });
  await page.getByRole("button", { name: "Plan my walks" }).click();
  await see(page, "3 walks to go");
  await see(page, /can't see your calendar/);

  async function drag(label, minutes) {
    const walk = page.getByText(label);
    await walk.evaluate((element) => element.scrollIntoView({ block: "center" }));
    await page.getByRole("button", { name: `Move the ${label.slice(0, 5)} walk`, disabled: false }).waitFor();
    await walk.hover();
    const { x, y, height } = await walk.boundingBox();
    await page.mouse.move(x + 20, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + height / 2 + minutes * 1.1, { steps: 80 });
    await page.mouse.up();
  }
  const stored = async () =>
    (await ok(ana.get("/plans/2027-02-08"))).plan.walks.map(({ start }) => start.slice(11, 16));

  await drag("13:45 – 14:15", 77);
  await expect.poll(stored).toEqual(["09:05", "15:00", "18:25"]);

  await drag("09:05 – 09:35", -160);
  await see(page, "Walks go between 07:00 and 21:00.");
  await see(page, "09:05 – 09:35");

  await page.reload();
  await see(page, "15:00 – 15:30");
  expect(await seriousAccessProblems(page)).toEqual([]);
});
