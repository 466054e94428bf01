import { router } from "expo-router";
import type { ReactElement } from "react";
import { ApiError, hasCode, messageOf } from "@/shared/api/ApiError";
import { routes } from "@/shared/config/routes";
import { Button } from "../ui/Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  if (error instanceof ApiError && error.status === 404) {
    return (
      <EmptyState icon="trail-sign-outline" color="muted" title="Nothing here" message={error.message}>
        <Button label="Go to Home" onPress={() => router.dismissTo(routes.home)} />
      </EmptyState>
    );
  }
  const offline = hasCode(error, "NO_CONNECTION");
  return (
    <EmptyState
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      color={offline ? "muted" : "danger"}
      title={offline ? "No connection" : "That didn't load"}
      message={messageOf(error)}
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
