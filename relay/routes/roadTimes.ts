import { callsOnTheWay } from "../../src/lib";
import type { Vehicle } from "../../src/types/trip";

/** One piece of a route, with a router's time for it on an empty road. */
export type RoadPiece = { seconds: number; metres: number; isMotorway: boolean; isTunnel: boolean; isFerry: boolean };

export const TOP_KMH = { bus: 95, auto: 45 };

/** Timetables allow for queues and red lights in town, and a bus is slow to pull away from each. */
const BUS_TRAFFIC_FACTOR = 1.3;
/** Past its first few stops, a line leaves the quickest way for a loop through a town centre or an estate. */
const BUS_LOOP_METRES = { after: 1000, atMost: 1500 };
/** By a car's speed on it, a road is wholly a town's below the first of these, and open road above the second. */
const TOWN_KMH = { below: 60, above: 80 };
/** Pulling in, letting people on, and pulling out. */
const BUS_CALL_SECONDS = 30;

/** Each piece's time for this vehicle. A ferry keeps the router's. */
export function roadTimes(pieces: RoadPiece[], vehicle: Vehicle): number[] {
  if (vehicle === "bus") return busTimes(pieces);
  return pieces.map((piece) => (vehicle === "auto" ? atMost(TOP_KMH.auto, piece) : piece.seconds));
}

function atMost(kmh: number, { seconds, metres, isFerry }: RoadPiece): number {
  return isFerry ? seconds : Math.max(seconds, (metres * 3.6) / kmh);
}

function busTimes(pieces: RoadPiece[]): number[] {
  const hasStops = ({ isMotorway, isFerry, isTunnel }: RoadPiece): boolean => !isMotorway && !isFerry && !isTunnel;
  // The whole ride says how often this kind of service calls.
  const rideM = pieces.reduce((sum, { metres }) => sum + metres, 0) || 1;
  const lostSecPerMetre = (callsOnTheWay(rideM, "bus") * BUS_CALL_SECONDS) / rideM;
  const detour = 1 + Math.min(BUS_LOOP_METRES.atMost, Math.max(0, rideM - BUS_LOOP_METRES.after)) / rideM;

  return pieces.map((piece) => {
    const drivingSec = atMost(TOP_KMH.bus, piece);
    if (!hasStops(piece)) return drivingSec;
    const kmh = (piece.metres * 3.6) / (piece.seconds || 1);
    const inTown = Math.min(1, Math.max(0, (TOWN_KMH.above - kmh) / (TOWN_KMH.above - TOWN_KMH.below)));
    const traffic = 1 + (BUS_TRAFFIC_FACTOR - 1) * inTown;
    return (drivingSec * traffic + piece.metres * lostSecPerMetre) * detour;
  });
}
