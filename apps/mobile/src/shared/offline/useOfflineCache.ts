import { useEffect } from "react";
import { useSession } from "@/state/session.store";
import { restoreOfflineCache } from "./offlineCache";
import { toastStaleData } from "./staleDataToasts";

/** Home and the last Board open from the device, and stay on screen when the server doesn't answer. */
export function useOfflineCache(): void {
  const userId = useSession((session) => session.user?.id);
  useEffect(() => {
    if (!userId) return;
    void restoreOfflineCache(userId);
    return toastStaleData();
  }, [userId]);
}
