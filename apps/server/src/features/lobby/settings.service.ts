import { dateIn, needsPro, settingsProblems, type League, type LeagueChange } from "@step-league/core";
import type { Act } from "../../http/act";
import { invalidInput } from "../../http/refusal";
import { lockLobbyAsHost } from "../leagues/access";
import { checkedCurve } from "../leagues/create.service";
import { isPro, leagueView } from "../leagues/league.view";
import { changeLeague } from "../leagues/leagues.queries";
import { makePro } from "../store/pro";
import { addToWallet, spendCredit } from "../store/wallet";

export async function changeSettings(act: Act, leagueId: string, change: LeagueChange): Promise<League> {
  const { trx, user } = act;
  const { league, members, now } = await lockLobbyAsHost(act, leagueId);
  const { name, mode, startDate, timezone, durationDays, startGoal, dailyIncrement } = league;
  const goals = change.preset ? {} : { durationDays, startGoal, dailyIncrement };
  const settings = { name, mode, startDate, timezone, ...goals, ...change };
  // A start date that passed while the lobby waited is no fault of this change.
  const problems = settingsProblems(settings, dateIn(settings.timezone, now)).filter(
    (problem) => problem.field !== "startDate" || settings.startDate !== startDate,
  );
  const curve = checkedCurve(settings, problems);

  const { playerCap, passesPerPlayer } = change;
  if (playerCap !== undefined && playerCap !== league.playerCap && playerCap < members.length) {
    throw invalidInput("playerCap", `Player cap can't be below the ${members.length} who have joined.`);
  }
  // The mode is not being asked for here, so a team lobby that lost Pro can still be edited.
  if (!isPro(league) && needsPro({ mode: "solo", playerCap, passesPerPlayer })) {
    await spendCredit(trx, user.id);
    await makePro(trx, league, "league", now);
  }
  await changeLeague(trx, league, {
    name: settings.name,
    startDate: settings.startDate,
    timezone: settings.timezone,
    ...curve,
    playerCap: playerCap ?? league.playerCap,
    passesPerPlayer: passesPerPlayer ?? league.passesPerPlayer,
  });
  return leagueView(league);
}

export async function cancelLeague(act: Act, leagueId: string): Promise<void> {
  const { league } = await lockLobbyAsHost(act, leagueId);
  if (league.proSource === "league") await addToWallet(act.trx, act.user.id, { leagueProCredits: 1 });
  await act.trx.deleteFrom("leagues").where("id", "=", league.id).execute();
}
