import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
  defaultOptions: {
    // The relay may be on this device or network, so only a real attempt tells whether it can be reached.
    // Nothing is fetched again unless the rider asks.
    // Comparing a long path with its predecessor would cost more than it saves.
    queries: { networkMode: "always", retry: false, staleTime: Infinity, structuralSharing: false },
  },
});
