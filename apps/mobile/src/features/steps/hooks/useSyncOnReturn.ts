import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { syncSteps } from "../services/syncSteps";

/** Syncs now, and each time the app comes back to the front, as it does from the system's settings. */
export function useSyncOnReturn(): void {
  useEffect(() => {
    void syncSteps();
    return focusManager.subscribe((focused) => focused && void syncSteps());
  }, []);
}
