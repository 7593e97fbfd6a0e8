import { startTransition, useEffect, useState, type ReactNode } from "react";

export function useIsPainted(): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    // Not `useDeferredValue`, whose render starts at once and so competes with that frame.
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted;
}

/** Its children come a frame later, so that they do not hold up the answer. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() ? children : null;
}
