import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Home } from "@step-league/core";
import { queryClient } from "@/shared/api/queryClient";
import { queryKeys } from "@/shared/api/queryKeys";
import { notifier } from "@/shared/notifications";
import { deviceZone } from "@/shared/platform/deviceZone";
import { useNotificationsStore } from "@/state/notifications.store";
import { isSignedInAs, onSignOut } from "@/state/session.store";
import { fetchHome, putSteps } from "../api/steps.api";
import { healthStore } from "./health/healthStore";
import { createStepSync } from "./stepSync";

const HEALTH_TIMEOUT_MS = 20_000;

/** Syncs take turns, so one native call that never answers would stop them all. */
function inTime<T>(answer: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("The health store didn't answer.")), HEALTH_TIMEOUT_MS);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The sync engine on this device's storage, health store, clock and connection. */
export const phoneSync = createStepSync({
  storage: AsyncStorage,
  health: {
    access: () => inTime(healthStore.access()),
    read: (window) => inTime(healthStore.read(window)),
  },
  notifier,
  now: () => Date.now(),
  zone: deviceZone,
  wantsWarning: (kind) => useNotificationsStore.getState()[kind],
  putSteps,
  async fetchLeagues(userId) {
    const home = await fetchHome(userId);
    if (isSignedInAs(userId)) {
      queryClient.setQueryData(queryKeys.home, home);
      // A fetch that began before the upload would put the older steps back.
      void queryClient.refetchQueries({ queryKey: queryKeys.home, fetchStatus: "fetching" });
    }
    return home.leagues;
  },
  knownLeagues: (userId) =>
    isSignedInAs(userId) ? queryClient.getQueryData<Home>(queryKeys.home)?.leagues : undefined,
});

// An expired session keeps its queue, and its warnings, which bring the player back to sign in.
// Signing out doesn't wait, because a sync may be ahead in the line.
onSignOut((reason) => {
  if (reason === "chosen") phoneSync.signOut().catch(console.warn);
});
