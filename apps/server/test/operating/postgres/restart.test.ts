import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { openPostgres } from "../../../src/db/database";
import { ok } from "../../client";
import { refusal } from "../../support";
import { relayTo } from "../support/relay";
import { createSite, scratchPostgres } from "../support/site";

const upload = (steps: number) => ({ date: "2027-02-01", steps, source: "phone", sourceName: "iPhone" });

test("while the database restarts, calls get a 503; then the same process carries on, having lost nothing", async () => {
  const site = await createSite();
  const relay = await relayTo(site.databaseUrl!);
  const server = await site.serve({ env: { DATABASE_URL: relay.url } });
  const walkers = await Promise.all(["Ana", "Ben", "Cy", "Di"].map((name) => server.signIn(name)));

  const statuses: number[] = [];
  let walking = true;
  const acknowledged = walkers.map(async (walker) => {
    let latest = 0;
    for (let steps = 1; walking; steps++) {
      const answers = await Promise.all([
        walker.put("/steps", upload(steps)),
        walker.patch("/me", { healthLinked: true }),
      ]);
      statuses.push(...answers.map(({ status }) => status));
      if (answers[0].status === 200) latest = steps;
    }
    return latest;
  });
  async function waitFor(status: number) {
    const from = statuses.length;
    await expect
      .poll(() => statuses.slice(from).filter((each) => each === status).length)
      .toBeGreaterThan(20);
  }

  await waitFor(200);
  // This is how PostgreSQL takes leave of its clients at a shutdown.
  await site.inspect((db) =>
    sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`.execute(
      db,
    ),
  );
  await waitFor(200);
  relay.cut();
  await waitFor(503);
  const health = await server.guest.get("/health");
  expect(health).toMatchObject(refusal(503, "UNAVAILABLE", { message: expect.stringContaining("database") }));
  expect(health.headers.get("retry-after")).toBe("5");
  walking = false;
  const latest = await Promise.all(acknowledged);

  await relay.restore();
  await expect.poll(async () => (await server.guest.get("/health")).status).toBe(200);
  expect(new Set(statuses)).toEqual(new Set([200, 503]));
  for (const [index, walker] of walkers.entries()) {
    expect((await ok(walker.put("/steps", upload(0)))).steps).toBeGreaterThanOrEqual(latest[index]!);
  }
  expect(server.stderr()).toContain("The database is unavailable");
});

test("a transaction that timed out in a frozen database does not swallow the next caller's write", async () => {
  const url = await scratchPostgres();
  const relay = await relayTo(url);
  const [direct, relayed] = [await openPostgres(url), await openPostgres(`${relay.url}?query_timeout=2000`)];
  onTestFinished(async () => void (await Promise.all([direct.destroy(), relayed.destroy()])));
  await sql`create table notes (text text)`.execute(direct);
  await sql`select 1`.execute(relayed);

  relay.freeze();
  await expect(relayed.transaction().execute(async () => undefined)).rejects.toThrow("timeout");
  relay.thaw();
  await sql`insert into notes values ('acknowledged')`.execute(relayed);
  expect((await sql`select text from notes`.execute(direct)).rows).toEqual([{ text: "acknowledged" }]);
});
