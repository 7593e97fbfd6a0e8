import type { RoutePath, ScanPoint } from "../../types/trip";
import { CABINS } from "../seats/cabins";
import { sunPerSeat } from "../seats/seatSun";
import { sunInCabin } from "../trip/cabinSun";
import { scanWith, type ScanWindow } from "../trip/scan";
import { scheduleOf, sum, type TripTiming } from "../trip/timing";
import { rateSeats, seatToMark, type RatedSeat } from "./seatChoice";

const WORTH_NAMING_MIN = 5;
/** A departure this recent is not yet called past. */
export const PAST_AFTER_MS = 5 * 60_000;

/** A candidate of the scan, with the seat that Result would mark at that time. */
export type Departure = ScanPoint & { seat: RatedSeat };

export function scanSeats(path: RoutePath, timing: TripTiming, window: ScanWindow): Departure[] {
  const { vehicle } = timing;
  const rideMin = sum(scheduleOf(path, timing).legsSec) / 60;
  return scanWith(path, timing, window, (point, spans, departureMs) => {
    const suns = point.sunless ? [] : sunInCabin(spans, departureMs, { litOnly: true });
    const seats = rateSeats(vehicle, sunPerSeat(CABINS[vehicle], suns), rideMin, null);
    return { ...point, seat: seatToMark({ vehicle, side: point.side, seats, rideMin }) };
  });
}

export type BestDeparture = {
  /** The highest score, even if it has gone. */
  top: Departure;
  /** The best that can still be taken. */
  advised: Departure;
  /** What set that apart from the runner-up. */
  wonBy: "score" | "seatSun" | "nearness";
  /** The best with daylight, when the advised one is dark. */
  inDaylight?: Departure;
  /** A time with a lower score and much less sun on the seat. */
  leastSun?: Departure;
  gone: Departure[];
};

/** The highest rounded score, then the fewest whole minutes on the seat, then the nearest to the middle of the window. */
export function pickBestDeparture(departures: Departure[], nowMs: number): BestDeparture {
  const middle = (departures.length - 1) / 2;
  const ownMs = Date.parse(departures[middle].departureAt);
  // Someone who looks at a past trip is not about to take any of its times.
  const gone =
    nowMs - ownMs >= PAST_AFTER_MS
      ? []
      : departures.filter(({ departureAt }) => Date.parse(departureAt) < Math.min(nowMs, ownMs));
  const ranked = departures
    .map((departure, index) => ({
      departure,
      score: Math.round(departure.score),
      isGone: Number(gone.includes(departure)),
      minutes: Math.round(departure.seat.sunMin),
      steps: Math.abs(index - middle),
    }))
    .sort((a, b) => b.score - a.score || a.isGone - b.isGone || a.minutes - b.minutes || a.steps - b.steps);
  const open = ranked.filter(({ isGone }) => !isGone);
  const [best, runnerUp] = open;
  const shadiest = open.reduce((least, each) => (each.minutes < least.minutes ? each : least));
  return {
    top: ranked[0].departure,
    advised: best.departure,
    wonBy: runnerUp?.score !== best.score ? "score" : runnerUp.minutes > best.minutes ? "seatSun" : "nearness",
    inDaylight: best.departure.nightOnly ? open.find(({ departure }) => !departure.nightOnly)?.departure : undefined,
    leastSun: best.minutes - shadiest.minutes >= WORTH_NAMING_MIN ? shadiest.departure : undefined,
    gone,
  };
}
