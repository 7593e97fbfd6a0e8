import { notifyManager, QueryClient } from "@tanstack/react-query";

// By default a reply waits for a timer, and so for the next frame, before a screen hears of it.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

export const queryClient = new QueryClient({
  defaultOptions: {
    // The relay may be on this device or network, so only a real attempt tells whether it can be reached.
    // Nothing is fetched again unless the rider asks.
    // Comparing a long path with its predecessor would cost more than it saves.
    queries: { networkMode: "always", retry: false, staleTime: Infinity, structuralSharing: false },
  },
});
