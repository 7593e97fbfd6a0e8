export const MAX_TEXT_LENGTH = 200;
export const MAX_LINK_LENGTH = 2000;
export const MAX_BODY_BYTES = 16 * 1024;
export const MAX_STOPS = 8;
export const MAX_TRIP_METRES = 5_000_000;
export const MAX_ROUTE_POINTS = 100_000;
/** A route that starts or ends farther than this from its place says so. */
export const NEGLIGIBLE_GAP_METRES = 500;
export const MAX_WAIT_SECONDS = 86_400;
/** An arrival that would need a speed outside these is a slip of the finger. */
export const TRIP_KMH = { least: 1, most: 600 };
/** Well past the longest trip at the slowest speed. It bounds the work that a bad reply can cause. */
export const MAX_LEG_SECONDS = 30 * 86_400;

/** A web or `geo:` address, perhaps among the words that a share sheet put round it. */
export const LINK = /\b(?:https?:\/\/|geo:|www\.|(?:[a-z]+\.)+[a-z]{2,4}\/)\S+/i;

export function isTooLong(text: string): boolean {
  return text.length > MAX_LINK_LENGTH || (text.length > MAX_TEXT_LENGTH && !LINK.test(text));
}
