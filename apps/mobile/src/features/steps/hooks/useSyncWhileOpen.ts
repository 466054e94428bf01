import { focusManager } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { syncSteps } from "../services/syncSteps";

const EVERY_MS = 60_000;

function syncEveryMinute(): () => void {
  void syncSteps();
  const timer = setInterval(() => focusManager.isFocused() && void syncSteps(), EVERY_MS);
  return () => clearInterval(timer);
}

/** Syncs as a screen comes forward, and every minute while it stays there. */
export function useSyncWhileOpen(): void {
  useFocusEffect(syncEveryMinute);
}
