import { hasBegun, spanOf, type WalkPlan } from "@step-league/core";
import type { CalendarEvent } from "../types/calendar";
import { calendar } from "./calendar";
import { walksOf, type PlannedWalk } from "./walks";

// A walk's event names its plan and walk in its notes. So it is found again even if the app stopped
// before its id was stored, and another person's walks in a shared calendar are left alone.

const TITLE = "Walk";
const REFERENCE = /Step League walk ([\w-]+)\/([\w-]+)/;

/** Which of the plan's walks, past or present, an event stands for. */
export function walkIdOf(event: CalendarEvent, plan: WalkPlan | null): string | undefined {
  const [, planId, walkId] = REFERENCE.exec(event.notes) ?? [];
  if (planId) return planId === plan?.id ? walkId : undefined;
  // The user may have cleared the notes. An id alone is not enough: Android's mean nothing on another phone.
  return plan?.walks.find(({ calendarEventId }) => event.title === TITLE && event.id === calendarEventId)?.id;
}

/**
 * Makes the calendar agree with the plan, and gives the walks with their events' ids. An event that
 * the user deleted comes back only when its walk is moved. `before` is the plan that this one replaced.
 */
export async function mirrorInCalendar(
  plan: WalkPlan,
  before: WalkPlan | null,
  events: CalendarEvent[],
  now: number,
): Promise<PlannedWalk[]> {
  const walks = walksOf(plan);
  const eventOf = new Map<string, CalendarEvent>();
  for (const event of events) {
    const walkId = walkIdOf(event, plan) ?? walkIdOf(event, before);
    if (walkId === undefined) continue;
    if (eventOf.has(walkId) || !walks.some(({ id }) => id === walkId)) await calendar.remove(event.id);
    else eventOf.set(walkId, event);
  }

  for (const walk of walks) {
    const details = { ...spanOf(walk), title: TITLE, notes: `Step League walk ${plan.id}/${walk.id}` };
    const event = eventOf.get(walk.id);
    const stayed = walksOf(before).some(({ id, start }) => id === walk.id && start === walk.start);
    if (event) {
      if (event.start !== walk.start) await calendar.change(event.id, details);
      walk.calendarEventId = event.id;
    } else if (!hasBegun(walk, now) && !(stayed && walk.calendarEventId)) {
      walk.calendarEventId = await calendar.add(details);
    }
  }
  return walks;
}
