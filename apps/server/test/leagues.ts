import { dateOfDay, type Board, type BoardUnit, type League } from "@step-league/core";
import { randomUUID } from "node:crypto";
import { ok, type Client, type TestServer, type TestUser } from "./harness";

/** Day 1 is the harness's first day, and closes on 2 February at 12:00 UTC. */
export const SPRINT = {
  name: "Sprint",
  mode: "solo",
  preset: "sprint",
  startDate: "2027-02-01",
  timezone: "UTC",
};

export function signInAll<const Names extends readonly string[]>(server: TestServer, ...names: Names) {
  return Promise.all(names.map((name) => server.signIn(name))) as Promise<{ [N in keyof Names]: TestUser }>;
}

export function signInCrowd(server: TestServer, count: number): Promise<TestUser[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => server.signIn(`Walker ${index + 1}`)));
}

export function buy(user: Client, sku: string, leagueId?: string) {
  return ok(user.post("/purchases", { store: "local", sku, transactionId: randomUUID(), leagueId }));
}

export function create(host: Client, settings: object = {}): Promise<League> {
  const preset = "durationDays" in settings ? undefined : SPRINT.preset;
  return ok(host.post("/leagues", { ...SPRINT, preset, ...settings }));
}

/** Seats everyone in the order given; an inner list is a duo or team. The first player hosts. */
export async function lobbyOf(units: (TestUser | TestUser[])[], settings: object = {}): Promise<League> {
  const groups = units.map((unit) => [unit].flat());
  const host = groups[0]![0]!;
  const size = groups[0]!.length;
  const mode = (settings as { mode?: string }).mode ?? (size === 1 ? "solo" : size === 2 ? "duo" : "team");
  if (mode === "team") await buy(host, "league_pro");
  const league = await create(host, { mode, hostPlays: false, ...settings });
  for (const [index, group] of groups.entries()) {
    let unit: object = { unitName: `Unit ${index + 1}` };
    for (const player of group) {
      unit = { unitId: (await ok(player.post("/leagues/join", { code: league.code, ...unit }))).unitId };
    }
  }
  return league;
}

export async function startedWith(units: (TestUser | TestUser[])[], settings: object = {}): Promise<League> {
  const league = await lobbyOf(units, settings);
  return ok(units.flat()[0]!.post(`/leagues/${league.id}/start`));
}

export function walk(user: Client, date: string, steps: number, source = "phone") {
  return ok(
    user.put("/steps", { date, steps, source, sourceName: source === "watch" ? "Apple Watch" : "iPhone" }),
  );
}

/** For a league in UTC. */
export function closeOf(league: League, dayIndex: number): number {
  return Date.parse(`${dateOfDay(league, dayIndex + 1)}T12:00:00Z`);
}

/** Uploads a day's steps on its evening, then moves the clock to its close. */
export async function playDay(
  server: TestServer,
  league: League,
  dayIndex: number,
  steps: [Client, number][],
) {
  const date = dateOfDay(league, dayIndex);
  server.clock.set(`${date}T20:00:00Z`);
  await Promise.all(steps.map(([user, count]) => walk(user, date, count)));
  server.clock.set(closeOf(league, dayIndex));
}

export function boardOf(user: Client, league: League, query = ""): Promise<Board> {
  return ok(user.get(`/leagues/${league.id}/board${query}`));
}

export function unitOf(board: Board, { user }: TestUser): BoardUnit {
  return board.units.find((unit) => unit.members.some((member) => member.userId === user.id))!;
}

export function memberOf(board: Board, player: TestUser) {
  return unitOf(board, player).members.find((member) => member.userId === player.user.id)!;
}

export async function historyOf(viewer: Client, league: League, player: TestUser) {
  const { id } = memberOf(await boardOf(viewer, league), player);
  return (await ok(viewer.get(`/leagues/${league.id}/players/${id}`))).days;
}
