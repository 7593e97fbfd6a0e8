import { useDeferredValue, type ReactNode } from "react";

/** Its children come in a second render, so that they do not hold up the first paint. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
