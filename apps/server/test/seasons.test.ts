import type { League } from "@step-league/core";
import { expect, test } from "vitest";
import { seededRandom } from "../../../demo/random";
import { ok, type TestUser } from "./harness";
import { boardOf, buy, playDay, signInCrowd, startedWith } from "./leagues";
import { serverForTest } from "./support";

/** Scores a season from the steps alone, sharing no code with the server. Gives the units in final order. */
function referee(league: League, units: number[][], steps: number[][]) {
  const standings = units.map((players, order) => {
    let passes = players.length * league.passesPerPlayer;
    let totalSteps = 0;
    let outOnDay: number | null = null;
    for (let day = 1; day <= 30 && outOnDay === null; day++) {
      const walked = players.reduce((sum, player) => sum + steps[day - 1]![player]!, 0);
      totalSteps += walked;
      if (walked >= (4000 + 250 * (day - 1)) * players.length) continue;
      if (passes > 0) passes--;
      else outOnDay = day;
    }
    return { order, outOnDay, totalSteps, passes };
  });
  return standings.sort((a, b) => (b.outOnDay ?? 31) - (a.outOnDay ?? 31) || b.totalSteps - a.totalSteps);
}

function split(sizes: number[]): number[][] {
  let next = 0;
  return sizes.map((size) => Array.from({ length: size }, () => next++));
}

test(
  "100 players walk a 30-day Climb as solos, as duos and as teams, each to its champion",
  { timeout: 300_000 },
  async () => {
    const server = await serverForTest();
    const crowd = await signInCrowd(server, 100);
    const host = crowd[0]!;
    await buy(host, "host_pro_yearly");
    const seasons = await Promise.all(
      [
        { units: split(Array(100).fill(1)), passesPerPlayer: 3 },
        { units: split(Array(50).fill(2)), passesPerPlayer: 2 },
        { units: split([10, 10, 10, 9, 9, 8, 8, 7, 6, 5, 5, 4, 3, 3, 3]), passesPerPlayer: 1 },
      ].map(async ({ units, passesPerPlayer }) => {
        const players = units.map((unit) => unit.map((index) => crowd[index]!));
        return { units, league: await startedWith(players, { preset: "climb", passesPerPlayer }) };
      }),
    );

    const { league: climb } = seasons[0]!;
    const random = seededRandom(7);
    const stamina = crowd.map(() => 7500 + random() * 7000);
    const steps = Array.from({ length: 30 }, () =>
      stamina.map((usual) => Math.round(usual * (0.6 + random() * 0.8))),
    );
    for (const [index, day] of steps.entries()) {
      await playDay(
        server,
        climb,
        index + 1,
        crowd.map((player, who): [TestUser, number] => [player, day[who]!]),
      );
      if (index % 3 === 0) await server.tick();
    }

    for (const { league, units } of seasons) {
      const expected = referee(league, units, steps);
      const board = await boardOf(host, league);
      expect(board).toMatchObject({
        league: { state: "finished", winnerUnitId: board.units[0]!.id },
        day: { dayIndex: 30 },
      });
      expect(
        board.units.map(({ rank, outOnDay, totalSteps, members }) => ({
          rank,
          first: members[0]!.userId,
          outOnDay,
          totalSteps,
          passes: members.reduce((sum, member) => sum + member.passesLeft, 0),
        })),
      ).toEqual(
        expected.map(({ order, ...standing }, index) => ({
          rank: index + 1,
          first: crowd[units[order]![0]!]!.user.id,
          ...standing,
        })),
      );
      const stillIn = expected.filter((unit) => unit.outOnDay === null);
      expect(stillIn.length).toBeLessThan(units.length);
      expect(board.day.survivors).toBe(stillIn.flatMap((unit) => units[unit.order]!).length);
      expect((await ok(host.get(`/leagues/${league.id}/export.csv`))).trimEnd().split("\n")).toHaveLength(
        3001,
      );
    }
  },
);
