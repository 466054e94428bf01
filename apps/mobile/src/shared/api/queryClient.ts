import { QueryClient } from "@tanstack/react-query";
import { onSignOut } from "@/state/session.store";
import { queryKeys } from "./queryKeys";

export const queryClient = new QueryClient({
  defaultOptions: {
    // The HTTP client does the retrying.
    queries: { retry: false },
    // A save made offline fails and says so; it does not wait unseen.
    mutations: { networkMode: "always" },
  },
});

onSignOut(() => queryClient.clear());

/** After a change to a league. Resolves once its open screens are fresh. */
export async function refreshLeague(id: string): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: queryKeys.home });
  await queryClient.invalidateQueries({ queryKey: queryKeys.league(id) });
}
