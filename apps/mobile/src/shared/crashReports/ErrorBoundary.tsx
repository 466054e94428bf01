import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { EmptyState } from "@/shared/components/feedback/EmptyState";
import { Screen } from "@/shared/components/layout/Screen";
import { Button } from "@/shared/components/ui/Button";
import { reportError } from "./crashReports";

/** The router shows this in place of a screen that failed to draw. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportError(error), [error]);
  return (
    <Screen title="Something went wrong" header={null}>
      <EmptyState
        icon="bandage-outline"
        color="danger"
        title="Something went wrong"
        message="This screen could not be shown. Your steps and leagues are safe."
      >
        <Button label="Try again" icon="refresh" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
