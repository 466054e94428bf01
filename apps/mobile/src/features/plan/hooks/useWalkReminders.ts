import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform } from "react-native";
import { localDate } from "@/shared/format/dates";
import { useNow } from "@/shared/hooks/useNow";
import { useNotificationsStore } from "@/state/notifications.store";
import { planQuery } from "../api/plan.api";
import { remindOf } from "../services/walkReminders";
import { walksOf } from "../services/walks";

/** Keeps reminders in step with their toggle, and with a plan made on another device. */
export function useWalkReminders(): void {
  const wanted = useNotificationsStore((toggles) => toggles.walkReminders);
  const { data: plan } = useQuery({ ...planQuery(localDate(useNow())), enabled: Platform.OS !== "web" });

  useEffect(() => {
    // Until the plan is known, the reminders already set are the best there are.
    if (plan !== undefined || !wanted) remindOf(walksOf(plan ?? null)).catch(() => {});
  }, [plan, wanted]);
}
