export { adviseRider, type Advice } from "./advice/advise";
export { PAST_AFTER_MS, pickBestDeparture, scanSeats, type BestDeparture, type Departure } from "./advice/departures";
export { bandAt, segmentAt } from "./advice/moments";
export type { Change, Moves } from "./advice/moves";
export type { Note } from "./advice/notes";
export type { RatedSeat, SunBand } from "./advice/seatChoice";
export type { Sentence } from "./advice/sentences";
export { markedSeatOf } from "./advice/story";
export { trafficSideFor } from "./advice/traffic";
export { RAD, signedDeg } from "./angles";
export { isoOf } from "./instants";
export { backwardsPath, straightPath } from "./route/approximate";
export {
  findPlaceClash,
  isSameItinerary,
  isSamePlace,
  placesInOrder,
  reverseItinerary,
  roughly,
} from "./route/itinerary";
export { callsOnTheWay, secondsAlong } from "./route/serviceTimes";
export { METRES_PER_DEG, metresBetween, shareNearest } from "./route/sphere";
export type { SeatId } from "./seats/cabins";
export { sunEventsBetween, type SunEvents } from "./sun/events";
export { sunPosition } from "./sun/position";
export { analyseTrip, type TripOutcome } from "./trip/analyse";
export { joinIntoRuns, lightOf, LIGHTS, type Light, type Run } from "./trip/runs";
export { candidateCount, MAX_CANDIDATES, scanDepartures, type ScanWindow } from "./trip/scan";
export { sideHangsOnArrival } from "./trip/timeDoubt";
export { findTimeFault, sum, type TimeFault } from "./trip/timing";
export { endMsOf, otherSide } from "./trip/verdict";
export type { RoutePath } from "../types/trip";
