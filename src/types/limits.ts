export const MAX_TEXT_LENGTH = 200;
export const MAX_BODY_BYTES = 16 * 1024;
export const MAX_STOPS = 8;
export const MAX_TRIP_METRES = 5_000_000;
export const MAX_ROUTE_POINTS = 100_000;
/** Well past the longest trip at the slowest speed. It bounds the work that a bad reply can cause. */
export const MAX_LEG_SECONDS = 30 * 86_400;
