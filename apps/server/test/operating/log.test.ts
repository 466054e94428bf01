import { closeSync, openSync } from "node:fs";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { ok } from "../client";
import { createSite } from "./support/site";

test("an unforeseen failure is logged by route, without the address, code or token that it met", async () => {
  const site = await createSite();
  const server = await site.serve();
  const ana = await server.signIn("Ana");
  const settings = {
    name: "Family",
    mode: "solo",
    preset: "sprint",
    startDate: "2027-02-01",
    timezone: "UTC",
  };
  const league = await ok(ana.post("/leagues", settings));

  // PostgreSQL's error for a broken constraint quotes the whole row.
  await site.inspect(async (db) => {
    await sql`alter table users add column broken integer check (email <> 'ben@example.com')`.execute(db);
    await sql`alter table units rename to broken`.execute(db);
  });
  const code = await server.askForCode("ben@example.com");
  const answers = [
    await server.guest.post("/auth/verify", { email: "ben@example.com", code }),
    await ana.get(`/live/${league.code}`),
  ];
  expect(answers.map(({ status, body }) => [status, body.code])).toEqual(
    Array(2).fill([500, "SERVER_ERROR"]),
  );

  await server.stop();
  const lines = server
    .stderr()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(lines.map(({ route }) => route)).toEqual(["/auth/verify", "/live/:code"]);
  const logged = JSON.stringify(lines.map((line) => ({ ...line, pid: 0 })));
  for (const secret of ["@example.com", code, ana.token, league.code]) expect(logged).not.toContain(secret);
});

test.runIf(process.platform === "linux")("a log on a full disk does not end the server", async () => {
  const fullDisk = openSync("/dev/full", "w");
  onTestFinished(() => closeSync(fullDisk));
  const site = await createSite();
  const server = await site.serve({ logTo: fullDisk });
  await site.inspect((db) => sql`alter table "signInCodes" rename to broken`.execute(db));
  for (let logged = 0; logged < 5; logged++) {
    expect((await server.guest.post("/auth/code", { email: "ana@example.com" })).status).toBe(500);
  }
  expect(await server.stop()).toBe(0);
});
