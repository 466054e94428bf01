import type { Query } from "@tanstack/react-query";
import { ApiError } from "@/shared/api/ApiError";
import { queryClient } from "@/shared/api/queryClient";
import { toast } from "@/shared/components/feedback/toast";
import { formatAgo } from "@/shared/format/dates";

const SLOW_MS = 4000;

/** Says, once until the server answers again, that a screen shows older data. Gives the way to stop. */
export function toastStaleData(): () => void {
  const slowTimers = new Map<Query, ReturnType<typeof setTimeout>>();
  let told: string | null = null;

  function tell(query: Query, reason: string): void {
    const { data, dataUpdatedAt } = query.state;
    // With nothing to show, the screen has its own loading and failed states.
    if (data === undefined || !query.isActive() || told !== null) return;
    told = reason;
    toast.info(`${reason} Last updated ${formatAgo(dataUpdatedAt, Date.now())}.`);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    const { query, action } = event;
    const { fetchStatus, error } = query.state;

    if (fetchStatus === "fetching") {
      if (slowTimers.has(query)) return;
      slowTimers.set(
        query,
        setTimeout(() => tell(query, "The server is slow to answer."), SLOW_MS),
      );
      return;
    }
    clearTimeout(slowTimers.get(query));
    const wasFetching = slowTimers.delete(query);
    if (fetchStatus === "paused") tell(query, "You're offline.");
    else if (
      action.type === "error" &&
      error instanceof ApiError &&
      error.status !== 401 &&
      error.status !== 404
    ) {
      tell(query, "Can't refresh right now.");
    } else if (action.type === "success" && wasFetching && slowTimers.size === 0) told = null;
  });

  return () => {
    unsubscribe();
    slowTimers.forEach(clearTimeout);
  };
}
