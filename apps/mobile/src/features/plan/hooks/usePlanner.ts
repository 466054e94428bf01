import { moveWalk, WALK_RULES, type MoveRefusal, type WalkingDay, type WalkPlan } from "@step-league/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { messageOf } from "@/shared/api/ApiError";
import { toast } from "@/shared/components/feedback/toast";
import { askToNotify } from "@/shared/notifications";
import { deviceZone } from "@/shared/platform/deviceZone";
import { useNotificationsStore } from "@/state/notifications.store";
import { calendar } from "../services/calendar";
import { applyPlan, changePlan, readAgenda } from "../services/planner";
import { walkIdOf } from "../services/walkEvents";
import { replan, walksOf, type PlannedWalk, type WalkWish } from "../services/walks";
import type { CalendarAccess, CalendarEvent } from "../types/calendar";

export interface Planner {
  walks: PlannedWalk[];
  meetings: CalendarEvent[];
  access: CalendarAccess | undefined;
  /** Set when the last planning placed fewer walks than were asked for. */
  shortfall: { asked: number; placed: number } | null;
  /** The plan is saved, but the calendar or reminders have yet to follow. */
  unfinished: boolean;
  working: boolean;
  plan(wish: WalkWish): Promise<void>;
  move(walk: PlannedWalk, start: number): Promise<void>;
  finish(): Promise<void>;
}

const REFUSALS: Record<MoveRefusal, string> = {
  past: "That time has passed.",
  tooSoon: `A walk must be at least ${WALK_RULES.reminderMinutes} minutes from now.`,
  outsideHours: `Walks go between 0${WALK_RULES.firstHour}:00 and ${WALK_RULES.lastHour}:00.`,
  meeting: "You have a meeting then.",
  noRoom: "That is too near another walk, which can't move.",
};

/** `checking` is true while `stored` may be out of date. */
export function usePlanner(date: string, stored: WalkPlan | null, checking: boolean): Planner {
  const agenda = useQuery({
    queryKey: ["calendar", date],
    queryFn: () => readAgenda(date),
    networkMode: "always",
  });
  const [shortfall, setShortfall] = useState<Planner["shortfall"]>(null);
  const [unfinished, setUnfinished] = useState(false);
  const walks = walksOf(stored);
  const access = agenda.data?.access;

  const job = useMutation({
    scope: { id: "plan" },
    mutationFn: (work: () => Promise<void>) => work().catch((error) => toast.error(messageOf(error))),
  });

  function meetingsIn(events: CalendarEvent[] = []): CalendarEvent[] {
    return events.filter((event) => event.busy && walkIdOf(event, stored) === undefined);
  }

  /** Reads the calendar again, since a meeting may have been added while the screen was open. */
  async function dayNow(): Promise<WalkingDay> {
    const { data } = await agenda.refetch({ throwOnError: true });
    return { date, timezone: deviceZone(), now: Date.now(), busy: meetingsIn(data?.events) };
  }

  async function plan(wish: WalkWish): Promise<void> {
    if ((await calendar.access()) === "notAsked") await calendar.ask();
    if (useNotificationsStore.getState().walkReminders) await askToNotify();
    const { kept, placed } = replan(await dayNow(), walks, wish);
    // Where nothing fits, the walks already planned are better than none.
    if (placed.length > 0) setUnfinished(!(await changePlan(date, [...kept, ...placed], stored)));
    setShortfall(placed.length < wish.count ? { asked: wish.count, placed: placed.length } : null);
  }

  async function move({ id }: PlannedWalk, start: number): Promise<void> {
    const walk = walks.find((planned) => planned.id === id);
    if (!walk || walk.start === start) return;
    const moved = moveWalk(await dayNow(), walks, walk, start);
    if ("refusal" in moved) toast.error(REFUSALS[moved.refusal]);
    else setUnfinished(!(await changePlan(date, moved.walks, stored)));
  }

  function finish(): Promise<void> {
    return job.mutateAsync(async () => setUnfinished(stored !== null && !(await applyPlan(stored))));
  }

  // Mends whatever an earlier visit left half done.
  const onCalendarOpened = useEffectEvent(() => void (job.isPending || finish()));
  useEffect(() => {
    if (access === "granted" && !checking) onCalendarOpened();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is no dependency.
  }, [access, checking]);

  return {
    walks,
    meetings: meetingsIn(agenda.data?.events),
    access,
    shortfall,
    unfinished,
    working: job.isPending,
    plan: (wish) => job.mutateAsync(() => plan(wish)),
    move: (walk, start) => job.mutateAsync(() => move(walk, start)),
    finish,
  };
}
