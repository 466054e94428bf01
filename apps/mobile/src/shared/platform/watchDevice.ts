import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Tells TanStack Query when the app is hidden or offline, so that polling stops and resumes. */
export function watchDevice(): void {
  // By default an iPhone would ask a Google server, every minute, whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => {
      setFocused(state === "active");
      // iOS tells an app in the background of no change, so it could stay "offline".
      if (state === "active") void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
