import { analyseTrip } from "../src/lib";
import type { Position, RoutePath, SideChoice, Vehicle } from "../src/types/trip";
import { readShared } from "./shared";

export type ScheduledRide = {
  map: string | null;
  vehicle: Vehicle;
  origin: Position;
  destination: Position;
  departureAt: string;
  durationSec: number;
  side: SideChoice;
};

export function scheduledRides(): ScheduledRide[] {
  return readShared("reference/rides.jsonl")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

/** Percentages are of all the rides, so one with no route counts against them. */
export async function agreementWith(
  rides: ScheduledRide[],
  route: (ride: ScheduledRide) => Promise<{ body: Partial<RoutePath> }>,
): Promise<Record<"rides" | "routed" | "onTimePercent" | "medianRatio" | "sameSidePercent" | "opposite", number>> {
  const found = [];
  for (const ride of rides) {
    const { legs, approximate = false } = (await route(ride)).body;
    if (!legs) continue;
    const { overallSide: side, durationSec } = analyseTrip({ legs, approximate }, ride).analysis;
    const isOpposite = side !== ride.side && side !== "either" && ride.side !== "either";
    found.push({ ratio: durationSec / ride.durationSec, isSame: side === ride.side, isOpposite });
  }
  const percent = (part: unknown[]): number => +((100 * part.length) / rides.length).toFixed(1);
  return {
    rides: rides.length,
    routed: found.length,
    onTimePercent: percent(found.filter(({ ratio }) => ratio <= 1.5 && ratio >= 1 / 1.5)),
    medianRatio: +found
      .map(({ ratio }) => ratio)
      .sort((a, b) => a - b)
      [found.length >> 1].toFixed(2),
    sameSidePercent: percent(found.filter(({ isSame }) => isSame)),
    opposite: found.filter(({ isOpposite }) => isOpposite).length,
  };
}
