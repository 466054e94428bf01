import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { Platform } from "react-native";
import { EmptyState } from "@/shared/components/feedback/EmptyState";
import { Screen } from "@/shared/components/layout/Screen";
import { Button } from "@/shared/components/ui/Button";
import { reportError } from "./crashReports";

/** The router shows this in place of a screen that failed to draw. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportError(error), [error]);
  // A page whose code failed to download stays failed until the browser loads it afresh.
  const tryAgain = Platform.OS === "web" ? () => window.location.reload() : retry;
  return (
    <Screen title="Something went wrong" header={null}>
      <EmptyState
        icon="bandage-outline"
        color="danger"
        title="Something went wrong"
        message="This screen could not be shown. Your steps and leagues are safe."
      >
        <Button label="Try again" icon="refresh" onPress={tryAgain} />
      </EmptyState>
    </Screen>
  );
}
