import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { Section } from "@/shared/components/layout/Section";
import { ListRow } from "@/shared/components/ui/ListRow";
import { RowGroup } from "@/shared/components/ui/RowGroup";
import { askToNotify, notificationAccess } from "@/shared/notifications";
import { syncSteps } from "../services/syncSteps";

/** From Android 12 on, a notification may come up to an hour late without the exact alarm permission. */
const HAS_EXACT_ALARM_SETTING = Platform.OS === "android" && Platform.Version >= 31;

export function WarningAccess(): ReactElement | null {
  const { data: access, refetch } = useQuery({
    queryKey: ["notification-access"],
    queryFn: notificationAccess,
    networkMode: "always",
  });
  if (!access || access === "unsupported") return null;

  async function turnOn(): Promise<void> {
    if (access === "denied") return Linking.openSettings();
    await askToNotify();
    await Promise.all([refetch(), syncSteps()]);
  }

  const isOn = access === "granted";
  return (
    <Section title="Warnings">
      <RowGroup>
        <ListRow
          icon={isOn ? "notifications-outline" : "notifications-off-outline"}
          color={isOn ? "success" : "warning"}
          title={isOn ? "Notifications are allowed" : "Allow notifications"}
          subtitle="For a warning in the evening while you are short, and one before the day closes."
          onPress={isOn ? undefined : turnOn}
        />
        {HAS_EXACT_ALARM_SETTING && (
          <ListRow
            icon="alarm-outline"
            title="Get them on time"
            subtitle="Without Alarms & reminders, Android may show them up to an hour late."
            onPress={() => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")}
          />
        )}
      </RowGroup>
    </Section>
  );
}
