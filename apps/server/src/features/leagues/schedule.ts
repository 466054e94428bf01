import {
  closesAt,
  dateIn,
  daysBetween,
  firstEarlyClose,
  type LeagueDates,
  type Schedule,
} from "@step-league/core";
import { invalidInput } from "../../http/refusal";
import { iso, isoOrNull } from "../../lib/time";

/** Wider than what Create takes, since the form asks about a date before it refuses it. */
const MAX_DAYS_AWAY = 3660;

export function describeSchedule(league: LeagueDates, viewerZone: string, now: number): Schedule {
  const today = dateIn(league.timezone, now);
  if (Math.abs(daysBetween(today, league.startDate)) > MAX_DAYS_AWAY) {
    throw invalidInput("startDate", "Start date must be within a year.");
  }
  return {
    today,
    firstClosesAt: iso(closesAt(league, 1)),
    earlyClosesAt: isoOrNull(firstEarlyClose(league, viewerZone)),
  };
}
