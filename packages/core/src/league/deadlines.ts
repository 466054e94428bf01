import type { League } from "../api/league";
import { HOUR_MS } from "../time";
import { addDays, dateIn, daysBetween, latestDateOnEarth, wallClock } from "./zone";

export type LeagueDates = Pick<League, "startDate" | "timezone" | "durationDays">;
type LeagueProgress = LeagueDates & Pick<League, "state"> & { closedDays: number };

/** Closes that fall from `from` up to `until` move to `until`. */
export interface Hold {
  from: number;
  until: number;
}

const CLOSING_HOUR = 12;
const MORNING_HOUR = 8;
const MAX_UPLOAD_AGE_DAYS = 90;

/** A longer silence between heartbeats is an outage. */
const OUTAGE_AFTER_MS = 10 * 60_000;
const GRACE_AFTER_OUTAGE_MS = 2 * HOUR_MS;

export function dateOfDay(league: Pick<League, "startDate">, dayIndex: number): string {
  return addDays(league.startDate, dayIndex - 1);
}

/** May lie outside the league: 0 is the day before it starts. */
export function dayOfDate(league: Pick<League, "startDate">, date: string): number {
  return daysBetween(league.startDate, date) + 1;
}

/** Noon on the next date by the league's wall clock, unless held. `holds` come oldest first. */
export function closesAt(league: LeagueDates, dayIndex: number, holds: readonly Hold[] = []): number {
  const noon = wallClock(league.timezone, dateOfDay(league, dayIndex + 1), CLOSING_HOUR);
  return holds.reduce((close, hold) => (close >= hold.from && close < hold.until ? hold.until : close), noon);
}

export function holdForOutage(lastHeartbeat: number, recoveredAt: number): Hold | null {
  return recoveredAt - lastHeartbeat > OUTAGE_AFTER_MS
    ? { from: lastHeartbeat, until: recoveredAt + GRACE_AFTER_OUTAGE_MS }
    : null;
}

/** Steps count only strictly before the close, so the instant itself is overdue. */
export function hasOverdueDay(league: LeagueProgress, now: number, holds: readonly Hold[] = []): boolean {
  return league.state === "active" && now >= closesAt(league, league.closedDays + 1, holds);
}

/** The days whose date has begun somewhere on earth. Close what is overdue before asking. */
export function openDays(league: LeagueProgress, now: number): number[] {
  if (league.state !== "active") return [];
  const last = Math.min(league.durationDays, dayOfDate(league, latestDateOnEarth(now)));
  return Array.from(
    { length: Math.max(0, last - league.closedDays) },
    (_, index) => league.closedDays + 1 + index,
  );
}

/** The one day that a Board shows: today in the viewer's zone, else the league's, kept to the open days. */
export function shownDay(league: LeagueProgress, now: number, viewerZone: string | null): number {
  const open = openDays(league, now);
  const [first] = open;
  if (first === undefined) return Math.max(1, league.closedDays);
  const today = dayOfDate(league, dateIn(viewerZone ?? league.timezone, now));
  return Math.min(Math.max(today, first), first + open.length - 1);
}

/** Day 1 for a league started now: a start date that has passed becomes tomorrow. */
export function firstDateIfStarted(league: LeagueDates, now: number): string {
  return firstDateAsOf(league, dateIn(league.timezone, now));
}

/** The same for a phone, which learns the date in the league's zone from the server. */
export function firstDateAsOf(league: Pick<League, "startDate">, today: string): string {
  return league.startDate < today ? addDays(today, 1) : league.startDate;
}

/** The first close that comes before 08:00 on a player's next morning, cutting their day short. */
export function firstEarlyClose(league: LeagueDates, playerZone: string): number | null {
  for (let dayIndex = 1; dayIndex <= league.durationDays; dayIndex++) {
    const close = closesAt(league, dayIndex);
    if (close < wallClock(playerZone, dateOfDay(league, dayIndex + 1), MORNING_HOUR)) return close;
  }
  return null;
}

/** The dates that steps may be sent for, inclusive. */
export function uploadableDates(now: number): { oldest: string; newest: string } {
  return { oldest: addDays(dateIn("UTC", now), -MAX_UPLOAD_AGE_DAYS), newest: latestDateOnEarth(now) };
}
