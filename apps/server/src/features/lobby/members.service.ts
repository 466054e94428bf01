import { randomUUID } from "node:crypto";
import { updateMany } from "../../db/bulk";
import type { Act } from "../../http/act";
import { notFound } from "../../http/refusal";
import { lockAsInsider, lockLobbyAsHost, requireHost, requireLobby } from "../leagues/access";
import { changeLeague } from "../leagues/leagues.queries";
import { leaveLeague } from "../leagues/leave.service";
import { memberFor, type Member, type Roster } from "../leagues/roster";
import { requireRoom, requireUnit } from "../leagues/units";
import { requireGroups } from "./units.service";

function requireMember(roster: Roster, membershipId: string): Member {
  const member = roster.members.find((each) => each.id === membershipId);
  if (!member) throw notFound("Player");
  return member;
}

/** The host moves anyone, and a member themself. */
export async function moveMember(
  act: Act,
  leagueId: string,
  membershipId: string,
  unitId: string,
): Promise<void> {
  const roster = await lockAsInsider(act, leagueId);
  if (memberFor(roster, act.user.id)?.id !== membershipId) requireHost(roster.league, act.user.id);
  requireLobby(roster.league);
  requireGroups(roster);
  if (requireMember(roster, membershipId).unitId === unitId) return;
  requireRoom(roster, requireUnit(roster, unitId));
  await updateMany(act.trx, "memberships", ["leagueId", "id"], [{ leagueId, id: membershipId, unitId }]);
  await changeLeague(act.trx, roster.league);
}

export async function removeMember(act: Act, leagueId: string, membershipId: string): Promise<void> {
  const roster = await lockLobbyAsHost(act, leagueId);
  const { userId } = requireMember(roster, membershipId);
  if (userId === null) throw notFound("Player");
  await leaveLeague(act.trx, roster.league, userId, roster.now);
  if (userId === act.user.id) return;
  await act.trx.insertInto("removals").values({ id: randomUUID(), leagueId, userId }).execute();
}

export async function allowBack(act: Act, leagueId: string, removalId: string): Promise<void> {
  await lockLobbyAsHost(act, leagueId);
  await act.trx
    .deleteFrom("removals")
    .where("leagueId", "=", leagueId)
    .where("id", "=", removalId)
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("Removed player"));
}
