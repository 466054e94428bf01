import type { LeagueRow } from "../../db/tables";
import type { Act } from "../../http/act";
import { notFound, Refusal } from "../../http/refusal";
import { lockLeagues } from "../closing/settle";
import { withId } from "./leagues.queries";
import { loadRoster, memberFor, type Roster } from "./roster";

/** A league that is locked, with nothing overdue at `now`. */
interface LockedLeague extends Roster {
  now: number;
}

export function isInsider(roster: Roster, userId: string): boolean {
  return roster.league.hostId === userId || memberFor(roster, userId) !== undefined;
}

/** To a stranger a league does not exist. */
export function requireInsider(roster: Roster, userId: string): void {
  if (!isInsider(roster, userId)) throw notFound("League");
}

export function requireHost(league: LeagueRow, userId: string): void {
  if (league.hostId !== userId) throw new Refusal("HOST_ONLY", "Only the host can do that.");
}

export function requireLobby(league: LeagueRow): void {
  if (league.state !== "lobby") throw new Refusal("LEAGUE_ALREADY_STARTED", "League already started");
}

export async function lockAsAnyone(act: Act, leagueId: string): Promise<LockedLeague | null> {
  const { leagues, now } = await lockLeagues(act, withId(leagueId));
  const [league] = leagues;
  return league ? { ...(await loadRoster(act.trx, league)), now } : null;
}

export async function lockAsInsider(act: Act, leagueId: string): Promise<LockedLeague> {
  const locked = await lockAsAnyone(act, leagueId);
  if (!locked) throw notFound("League");
  requireInsider(locked, act.user.id);
  return locked;
}

export async function lockAsHost(act: Act, leagueId: string): Promise<LockedLeague> {
  const locked = await lockAsInsider(act, leagueId);
  requireHost(locked.league, act.user.id);
  return locked;
}

export async function lockLobbyAsHost(act: Act, leagueId: string): Promise<LockedLeague> {
  const locked = await lockAsHost(act, leagueId);
  requireLobby(locked.league);
  return locked;
}
