import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { Platform } from "react-native";
import { EmptyState } from "@/shared/components/feedback/EmptyState";
import { Screen } from "@/shared/components/layout/Screen";
import { Button } from "@/shared/components/ui/Button";
import { reportError } from "./crashReports";

const reload = (): void => window.location.reload();

/** A page whose code failed to download stays failed until the browser loads it afresh. */
function NotDownloaded(): ReactElement {
  useEffect(() => {
    window.addEventListener("online", reload);
    return () => window.removeEventListener("online", reload);
  }, []);
  return (
    <Screen title="No connection" header={null}>
      <EmptyState
        icon="cloud-offline-outline"
        color="muted"
        title="That page didn't download"
        message="Check your connection. Your steps and leagues are safe."
      >
        <Button label="Try again" icon="refresh" onPress={reload} />
      </EmptyState>
    </Screen>
  );
}

/** The router shows this in place of a screen that failed to draw. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportError(error), [error]);
  if (Platform.OS === "web" && error.name === "AsyncRequireError") return <NotDownloaded />;
  const tryAgain = Platform.OS === "web" ? reload : retry;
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
