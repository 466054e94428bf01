import { addDays, phoneHour, type WalkPlan } from "@step-league/core";
import { deviceZone } from "@/shared/platform/deviceZone";
import { savePlan } from "../api/plan.api";
import type { CalendarAccess, CalendarEvent } from "../types/calendar";
import { calendar } from "./calendar";
import { mirrorInCalendar } from "./walkEvents";
import { remindOf } from "./walkReminders";
import { toSlot, walksOf, type PlannedWalk } from "./walks";

interface Agenda {
  access: CalendarAccess;
  events: CalendarEvent[];
}

export async function readAgenda(date: string): Promise<Agenda> {
  const access = await calendar.access();
  const day = { start: phoneHour(deviceZone(), date, 0), end: phoneHour(deviceZone(), addDays(date, 1), 0) };
  return { access, events: access === "granted" ? await calendar.events(day) : [] };
}

/**
 * The server is written first, so a failure there changes nothing. Reminders and events then follow
 * the stored plan. False means that they could not yet; `applyPlan` can finish the job at any time.
 */
export async function changePlan(
  date: string,
  walks: PlannedWalk[],
  before: WalkPlan | null,
): Promise<boolean> {
  return applyPlan(await savePlan(date, walks.map(toSlot)), before);
}

export async function applyPlan(plan: WalkPlan, before: WalkPlan | null = plan): Promise<boolean> {
  try {
    const reminded = { ...plan, walks: (await remindOf(walksOf(plan))).map(toSlot) };
    const { access, events } = await readAgenda(plan.date);
    const walks =
      access === "granted"
        ? (await mirrorInCalendar(reminded, before, events, Date.now())).map(toSlot)
        : reminded.walks;
    if (JSON.stringify(walks) !== JSON.stringify(plan.walks)) await savePlan(plan.date, walks);
    return true;
  } catch {
    return false;
  }
}
