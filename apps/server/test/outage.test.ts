import { sql } from "kysely";
import { pino } from "pino";
import { expect, test } from "vitest";
import { startServer } from "../src/server";
import { ok } from "./harness";
import { boardOf, historyOf, signInAll, startedWith, walk } from "./leagues";
import { refusal, serverForTest } from "./support";

const on2nd = (time: string) => `2027-02-02T${time}:00.000Z`;

/** Day 1 closes on the 2nd at 12:00, and Ben has 4,000 of its 5,000. */
async function morningOfTheClose(time: string) {
  const lines: any[] = [];
  const server = await serverForTest({
    log: pino({ level: "warn" }, { write: (line) => lines.push(JSON.parse(line)) }),
  });
  const [ana, ben] = await signInAll(server, "Ana", "Ben");
  const league = await startedWith([ana, ben]);
  server.clock.set(on2nd(time));
  await walk(ben, "2027-02-01", 4000);
  const day = async (index = 1) => (await ok(ana.get(`/leagues/${league.id}/days`))).days[index - 1];
  const bensResult = async () => (await historyOf(ana, league, ben))[0].result;
  await day();
  return { server, ana, ben, league, day, bensResult, lines };
}

test("down from 11:30 to 12:40, the day closes at 14:40, across restarts, and uploads count until then", async () => {
  const { server, ana, ben, league, day, bensResult } = await morningOfTheClose("11:30");
  await server.restart(on2nd("12:40"));
  await server.tick();
  const held = { closesAt: on2nd("14:40"), held: true };
  expect((await boardOf(ana, league, "?day=1")).day).toMatchObject({ ...held, closed: false });
  expect(await day(2)).toMatchObject({ closesAt: "2027-02-03T12:00:00.000Z", held: false });

  await server.restart(on2nd("12:45"));
  server.clock.set(on2nd("14:39"));
  await walk(ben, "2027-02-01", 5000);
  server.clock.set(on2nd("14:40"));
  expect(await day()).toMatchObject({ ...held, closed: true });
  expect(await bensResult()).toBe("met");
});

test("down from 11:58 to 12:03, the day closes at once on what came before noon", async () => {
  const { server, ben, day, bensResult } = await morningOfTheClose("11:58");
  await server.restart(on2nd("12:03"));
  await walk(ben, "2027-02-01", 5000);
  expect(await day()).toMatchObject({ closesAt: on2nd("12:00"), held: false, closed: true });
  expect(await bensResult()).toBe("pass");
});

test("starts that fail every few minutes are no sign of life", async () => {
  const { server, day } = await morningOfTheClose("11:30");
  const portInUse = { ...server.context.config, port: Number(new URL(server.url).port) };
  for (const time of ["11:39", "11:48", "11:57", "12:06"]) {
    const clock = () => Date.parse(on2nd(time));
    await expect(startServer(portInUse, { db: server.db, clock })).rejects.toThrow("Can't listen");
  }
  await server.restart(on2nd("12:10"));
  expect(await day()).toMatchObject({ closesAt: on2nd("14:10"), closed: false });
});

test("an outage that ends shortly before noon holds the close too, and one of days holds them all", async () => {
  const { server, day } = await morningOfTheClose("09:00");
  await server.restart(on2nd("10:30"));
  expect((await day()).closesAt).toBe(on2nd("12:30"));
  await server.restart("2027-02-04T08:00:00Z");
  const held = { closesAt: "2027-02-04T10:00:00.000Z", closed: false };
  expect([await day(1), await day(2), await day(3)]).toMatchObject([held, held, { held: false }]);
});

test("a clock that jumps under a healthy server is no outage, and a closed day keeps its deadline", async () => {
  const { server, day } = await morningOfTheClose("11:00");
  server.clock.set(on2nd("12:00"));
  const closed = { closesAt: on2nd("12:00"), held: false, closed: true };
  expect(await day()).toMatchObject(closed);
  await server.restart(on2nd("13:00"));
  expect(await day()).toMatchObject(closed);
});

test("when heartbeats work again after ten minutes, the hold is stored before anything closes", async () => {
  const { server, ben, league, day, bensResult } = await morningOfTheClose("11:30");
  await sql`alter table heartbeat rename to unreachable`.execute(server.db);
  server.clock.set(on2nd("12:10"));
  await server.tick();
  expect(await ben.get(`/leagues/${league.id}/board`)).toMatchObject(refusal(503, "UNAVAILABLE"));

  server.clock.set(on2nd("12:40"));
  await sql`alter table unreachable rename to heartbeat`.execute(server.db);
  await walk(ben, "2027-02-01", 5000);
  expect(await day()).toMatchObject({ closesAt: on2nd("14:40"), closed: false });
  server.clock.set(on2nd("14:40"));
  expect(await bensResult()).toBe("met");
});

test("a running server shows a hold before the close that it moves", async () => {
  const { server, day } = await morningOfTheClose("11:00");
  await sql`alter table heartbeat rename to unreachable`.execute(server.db);
  server.clock.set(on2nd("11:30"));
  await server.tick();
  await sql`alter table unreachable rename to heartbeat`.execute(server.db);
  await server.tick();
  expect(await day()).toMatchObject({ closesAt: on2nd("13:30"), held: true });
});

test("a league that fails to close is logged, blocks no other, and counts no late steps once mended", async () => {
  const { server, ana, ben, league, bensResult, lines } = await morningOfTheClose("11:00");
  const healthy = await startedWith([ana, ben], { startDate: "2027-02-02" });
  const alsoHealthy = await startedWith([ben, ana], { startDate: "2027-02-02" });
  // A stray row makes the close's own insert fail.
  await server.db
    .insertInto("closedDays")
    .values({ leagueId: league.id, dayIndex: 2, closesAt: 0, survivors: 0 })
    .execute();
  server.clock.set("2027-02-03T12:00:00Z");
  await server.tick();
  await server.tick();
  const closedDays = await server.db
    .selectFrom("closedDays")
    .select("leagueId")
    .where("dayIndex", "=", 1)
    .execute();
  expect(closedDays.map((row) => row.leagueId).sort()).toEqual([healthy.id, alsoHealthy.id].sort());
  expect(lines.map((line) => line.leagueId)).toEqual([league.id]);

  expect(await ana.get(`/leagues/${league.id}/board`)).toMatchObject(refusal(503, "UNAVAILABLE"));
  await Promise.all([walk(ben, "2027-02-01", 9000), walk(ben, "2027-02-03", 777)]);
  expect((await boardOf(ana, healthy)).units[0]).toMatchObject({ name: "Ben", steps: 777 });
  expect((await ok(ben.get("/leagues"))).leagues).toHaveLength(3);

  await server.db.deleteFrom("closedDays").where("leagueId", "=", league.id).execute();
  expect(await bensResult()).toBe("pass");
});
