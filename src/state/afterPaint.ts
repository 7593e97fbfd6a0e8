/** A hidden tab paints nothing. */
const GIVE_UP_MS = 500;

/** For work that the rider should not have to wait for. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, GIVE_UP_MS);
  });
}
