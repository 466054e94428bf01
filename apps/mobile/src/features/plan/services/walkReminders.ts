import AsyncStorage from "@react-native-async-storage/async-storage";
import { reminderTime } from "@step-league/core";
import { formatTime } from "@/shared/format/dates";
import { notifier } from "@/shared/notifications";
import { createSchedule } from "@/shared/notifications/schedule";
import { useNotificationsStore } from "@/state/notifications.store";
import { onSignOut } from "@/state/session.store";
import type { PlannedWalk } from "./walks";

const schedule = createSchedule(notifier, AsyncStorage, "scheduled-walk-reminders");

/** Leaves one reminder for each of these walks and no other, and gives the walks with their reminders' ids. */
export async function remindOf(walks: PlannedWalk[]): Promise<PlannedWalk[]> {
  const wanted = useNotificationsStore.getState().walkReminders ? walks : [];
  const pending = await schedule(
    wanted.map((walk) => ({
      at: reminderTime(walk),
      body: `Your ${walk.minutes}-minute walk starts at ${formatTime(walk.start)}.`,
    })),
    Date.now(),
  );
  return walks.map((walk) => ({
    ...walk,
    notificationId: pending.find(({ at }) => at === reminderTime(walk))?.id ?? null,
  }));
}

onSignOut((reason) => reason === "chosen" && remindOf([]));
