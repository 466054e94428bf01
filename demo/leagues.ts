import { randomUUID } from "node:crypto";
import type { Board, Joined, League, LeagueSettings } from "@step-league/core";
import { ok } from "../apps/server/test/harness";
import type { Walker } from "./walkers";

export interface SampleLeague extends Pick<LeagueSettings, "name" | "mode" | "preset"> {
  /** Negative for a lobby that has yet to start. */
  startedDaysAgo: number;
  players: number;
  unitNames?: string[];
  pro: boolean;
}

export const SAMPLE_LEAGUES = {
  climb: { name: "Office Climb", mode: "solo", preset: "climb", startedDaysAgo: 14, players: 100, pro: true },
  finished: {
    name: "Family Sprint",
    mode: "solo",
    preset: "sprint",
    startedDaysAgo: 12,
    players: 9,
    pro: true,
  },
  team: {
    name: "Battle of the Floors",
    mode: "team",
    preset: "classic",
    startedDaysAgo: 8,
    players: 30,
    unitNames: [
      "Stairmasters",
      "Finance Striders",
      "Sole Mates",
      "The Long Lunch",
      "Hot Steppers",
      "Night Shift",
    ],
    pro: true,
  },
  duo: {
    name: "Two by Two",
    mode: "duo",
    preset: "classic",
    startedDaysAgo: 5,
    players: 12,
    unitNames: ["Early Birds", "Dog Walkers", "Left and Right", "Slow Burn", "Happy Feet", "Hill Seekers"],
    pro: false,
  },
  lobby: {
    name: "Spring Teams",
    mode: "team",
    preset: "classic",
    startedDaysAgo: -3,
    players: 11,
    unitNames: ["Trailblazers", "Pavement Pounders", "Pace Makers"],
    pro: true,
  },
} satisfies Record<string, SampleLeague>;

/** Creates the league as its host would, and deals the guests round its units. */
export async function formLeague(
  sample: SampleLeague,
  dates: Pick<LeagueSettings, "startDate" | "timezone">,
  host: Walker,
  guests: Walker[],
): Promise<League> {
  const { name, mode, preset, unitNames = [] } = sample;
  if (sample.pro)
    await ok(host.post("/purchases", { store: "local", sku: "league_pro", transactionId: randomUUID() }));
  const league = await ok<League>(
    host.post("/leagues", {
      name,
      mode,
      preset,
      ...dates,
      unitName: unitNames[0],
      playerCap: sample.pro ? 100 : 20,
    }),
  );

  const { units } = await ok<Board>(host.get(`/leagues/${league.id}/board`));
  const unitIds = units.map(({ id }) => id);
  for (const [index, guest] of guests.slice(0, sample.players - 1).entries()) {
    const seat = (index + 1) % (unitNames.length || sample.players);
    const unit = unitIds[seat] ? { unitId: unitIds[seat] } : { unitName: unitNames[seat] };
    unitIds[seat] = (await ok<Joined>(guest.post("/leagues/join", { code: league.code, ...unit }))).unitId;
  }
  return sample.startedDaysAgo < 0 ? league : ok(host.post(`/leagues/${league.id}/start`));
}
