import { QueryClient } from "@tanstack/react-query";
import { onSignOut } from "@/state/session.store";

export const queryClient = new QueryClient({
  defaultOptions: {
    // The HTTP client does the retrying.
    queries: { retry: false },
    // A save made offline fails and says so; it does not wait unseen.
    mutations: { networkMode: "always" },
  },
});

onSignOut(() => queryClient.clear());
