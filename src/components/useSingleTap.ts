import { useDebouncedCallback } from "use-debounce";

const DOUBLE_TAP_MS = 400;

/** Takes a double tap as one. In a list, its second half would land on the row that has moved up. */
export function useSingleTap<Args extends unknown[]>(onTap: (...args: Args) => void): (...args: Args) => void {
  return useDebouncedCallback(onTap, DOUBLE_TAP_MS, { leading: true, trailing: false, maxWait: DOUBLE_TAP_MS });
}
