import { randomUUID } from "node:crypto";
import { dateOfDay, goalOn, type League } from "@step-league/core";
import { expect, test } from "vitest";
import { createClient, ok } from "../client";
import type { TestUser } from "../harness";
import { boardOf, buy, closeOf, memberOf, startedWith, unitOf } from "../leagues";
import type { ServerProcess } from "./support/process";
import { createSite } from "./support/site";

/** Each day brings two kills: one at a moment that nobody chose, and one in mid-close. */
const DAYS = process.env.SOAK ? 25 : 3;
const PLAYERS = 9;
const CURVE = { durationDays: 30, startGoal: 1000, dailyIncrement: 10 };
/** Each is a statement in the middle of a close's transaction. */
const MID_CLOSE = ['insert into "dayResults"', 'update "memberships"', 'insert into "closedDays"'];

const upload = (date: string, steps: number) => ({ date, steps, source: "phone", sourceName: "iPhone" });
const drops = (transactionId: string) => ({ store: "local", sku: "supply_drops_3", transactionId });

test(
  `no acknowledged write is lost over ${2 * DAYS} SIGKILLs under load, half of them in mid-close`,
  { timeout: DAYS * 80_000 },
  async () => {
    const site = await createSite();
    let server: ServerProcess = await site.serve();
    const players: TestUser[] = [];
    for (let index = 0; index < PLAYERS; index++) {
      const player = await server.signIn(`Walker ${index}`);
      players.push({ ...player, ...createClient(() => server.url, player.token) });
    }
    const [host] = players as [TestUser];
    await buy(host, "host_pro_yearly");
    const leagues: League[] = [];
    for (let count = 0; count < 3; count++) leagues.push(await startedWith(players, CURVE));
    const [first] = leagues as [League];

    const acknowledged = new Map(
      players.map((player) => [player, { steps: 0, receipts: new Set<object>(), lastSent: {} }]),
    );
    let answers = 0;

    /** Every player uploads and buys as fast as the server answers, until it dies. */
    async function loadUntilDead(date: string) {
      await Promise.all(
        [...acknowledged].map(async ([player, own]) => {
          for (;;) {
            const receipt = (own.lastSent = drops(randomUUID()));
            const [walked, bought] = await Promise.all([
              player.put("/steps", upload(date, own.steps + 1)).catch(() => null),
              player.post("/purchases", receipt).catch(() => null),
            ]);
            for (const answer of [walked, bought]) expect(answer?.status ?? 200).toBe(200);
            if (walked) own.steps++;
            if (bought) own.receipts.add(receipt);
            if (!walked || !bought) return;
            answers++;
          }
        }),
      );
      expect(await server.ended).toBe("SIGKILL");
    }

    async function expectNothingLost(date: string) {
      for (const [player, own] of acknowledged) {
        expect((await ok(player.put("/steps", upload(date, 0)))).steps).toBeGreaterThanOrEqual(own.steps);
        // A purchase with no answer may or may not be stored. Sent again, it counts once.
        if (!own.receipts.has(own.lastSent)) await ok(player.post("/purchases", own.lastSent));
        own.receipts.add(own.lastSent);
        expect((await ok(player.get("/entitlements"))).supplyDrops).toBe(3 * own.receipts.size);
      }
    }

    async function dieUnderLoad(date: string, afterAnswers: number, kill: () => unknown) {
      answers = 0;
      const killed = expect
        .poll(() => answers, { interval: 5 })
        .toBeGreaterThan(afterAnswers)
        .then(kill);
      await Promise.all([loadUntilDead(date), killed]);
    }

    const totals = new Map(players.map((player) => [player, 0]));
    for (let day = 1; day <= DAYS; day++) {
      // These writes also renew the heartbeat, so the restarts that follow are no outage.
      site.clock.set(closeOf(first, day) - 60_000);
      const payer = players[day % PLAYERS]!;
      for (const [player, own] of acknowledged) {
        const steps = player === payer ? 0 : goalOn(CURVE, day);
        const stored = await ok(player.put("/steps", upload(dateOfDay(first, day), steps)));
        totals.set(player, totals.get(player)! + stored.steps);
        own.steps = 0;
      }

      const today = dateOfDay(first, day + 1);
      await dieUnderLoad(today, 20 + ((day * 7) % 30), () => server.stop("SIGKILL"));
      server = await site.serve({ killAfter: MID_CLOSE[day % MID_CLOSE.length] });
      await expectNothingLost(today);

      await dieUnderLoad(today, 20, () => site.clock.set(closeOf(first, day)));
      const halfClosed = site.inspect((db) =>
        db.selectFrom("closedDays").selectAll().where("dayIndex", "=", day).execute(),
      );
      expect(await halfClosed).toEqual([]);
      server = await site.serve();
      await expectNothingLost(today);
    }

    for (const league of leagues) {
      const board = await boardOf(host, league);
      expect(players.map((player) => unitOf(board, player).totalSteps)).toEqual([...totals.values()]);
      const passesLeft = players.reduce((sum, player) => sum + memberOf(board, player).passesLeft, 0);
      expect(passesLeft).toBe(3 * PLAYERS - DAYS);
    }
  },
);
