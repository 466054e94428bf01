import { addDays, dateIn, wallClock, type League } from "@step-league/core";
import { startTestServer, type TestServer, type TestServerOptions } from "../apps/server/test/harness";
import { formLeague, SAMPLE_LEAGUES } from "./leagues";
import { pick, seededRandom } from "./random";
import { signInWalker, stepsInADay, upload, type Walker } from "./walkers";

export interface DemoOptions extends Pick<TestServerOptions, "env" | "mailer"> {
  /** The time once the leagues' past has been played; the clock runs on from there. */
  now?: number;
  timezone?: string;
}

export interface Demo {
  server: TestServer;
  leagues: Record<keyof typeof SAMPLE_LEAGUES, League>;
  /** Hosts and plays in every league. */
  host: Walker;
  /** Plays in every league, and has yet to reach today's goals. */
  player: Walker;
  /** A few walkers send more steps. */
  walkOn(): Promise<void>;
}

const WALKERS = 100;
const DAYS_PLAYED = SAMPLE_LEAGUES.climb.startedDaysAgo;

/** The real server on a throwaway database, with a fortnight played through its API. */
export async function startDemo({
  now = Date.now(),
  timezone = "UTC",
  ...options
}: DemoOptions = {}): Promise<Demo> {
  const today = dateIn(timezone, now);
  const startedAt = Date.now();
  let replayAt: number | null = wallClock(timezone, addDays(today, -DAYS_PLAYED - 1), 9);
  const server = await startTestServer({ ...options, clock: () => replayAt ?? now + Date.now() - startedAt });

  const random = seededRandom(2027);
  const walkers: Walker[] = [];
  while (walkers.length < WALKERS) walkers.push(await signInWalker(server, random, walkers.length, timezone));
  const [host, player] = walkers as [Walker, Walker];
  host.habit = 11_500;
  player.habit = 10_000;

  const leagues = {} as Demo["leagues"];
  for (const [key, sample] of Object.entries(SAMPLE_LEAGUES)) {
    const dates = { startDate: addDays(today, -sample.startedDaysAgo), timezone };
    leagues[key as keyof Demo["leagues"]] = await formLeague(sample, dates, host, walkers.slice(1));
  }

  for (let daysAgo = DAYS_PLAYED; daysAgo > 0; daysAgo--) {
    const date = addDays(today, -daysAgo);
    for (const [index, walker] of walkers.entries()) {
      replayAt = wallClock(timezone, date, 20) + index * 110_000;
      await upload(walker, date, stepsInADay(walker, random));
    }
  }

  replayAt = null;
  const walked = new Map<string, number>();
  async function walk(walker: Walker, steps: number): Promise<void> {
    const date = dateIn(timezone, server.clock.now());
    const key = `${walker.user.id} ${date}`;
    const total = Math.min(walker.habit * 1.6, (walked.get(key) ?? 0) + steps);
    walked.set(key, total);
    await upload(walker, date, total);
  }
  for (const walker of walkers)
    await walk(walker, walker.habit * (walker === player ? 0.58 : 0.15 + 0.9 * random()));

  return {
    server,
    leagues,
    host,
    player,
    async walkOn() {
      for (let turn = 0; turn < 5; turn++) await walk(pick(random, walkers), 60 + 340 * random());
    },
  };
}
