import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Notice } from "@/shared/components/feedback/Notice";
import { Button } from "@/shared/components/ui/Button";
import type { Planner } from "../hooks/usePlanner";

export function PlanNotices({ planner }: { planner: Planner }): ReactElement {
  const { access, shortfall, unfinished, walks } = planner;
  return (
    <>
      {shortfall ? (
        <Notice
          tone="warning"
          message={
            shortfall.placed === 0
              ? "No walk of that length fits in the rest of today."
              : `Only ${shortfall.placed} of ${shortfall.asked} walks fit in the rest of today.`
          }
        />
      ) : null}
      {unfinished ? (
        <Notice
          tone="warning"
          message="Your plan is saved, but your calendar or reminders could not be updated."
        >
          <Button compact variant="secondary" label="Try again" onPress={() => void planner.finish()} />
        </Notice>
      ) : null}
      {access === "unsupported" ? (
        <Notice message="A browser can't see your calendar or remind you. Open the phone app for both." />
      ) : null}
      {access === "denied" || (access === "notAsked" && walks.length > 0) ? (
        <Notice message="Calendar access is off, so walks are placed without your meetings and no events are added.">
          <Button
            compact
            variant="secondary"
            label="Open settings"
            onPress={() => void Linking.openSettings()}
          />
        </Notice>
      ) : null}
    </>
  );
}
