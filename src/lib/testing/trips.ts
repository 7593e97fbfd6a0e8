import type { PathLeg, Position, RoutePath, Segment, Vehicle } from "../../types/trip";
import { analyseTrip, type TripOutcome } from "../trip/analyse";

export const METRES_PER_DEG = 111_195.08;

export const at = (lat: number, lng: number): Position => ({ lat, lng });
export const KOCHI = at(9.969, 76.291);
export const THRISSUR = at(10.515, 76.208);

/** At 0°, 0° on the equinox, the sun is due east, 28° high, and climbs straight up. */
export const EQUATOR_MORNING = "2027-03-20T08:00:00Z";

export function leg(points: Position[], minutes: number, extra: Partial<PathLeg> = {}): PathLeg {
  return { points, durationSec: minutes * 60, distanceM: 0, ...extra };
}

/** Points from 0°, 0°, given as metres east and north. */
export function grid(...metres: [number, number][]): Position[] {
  return metres.map(([east, north]) => at(north / METRES_PER_DEG, east / METRES_PER_DEG));
}

export const pathOf = (...legs: PathLeg[]): RoutePath => ({ approximate: false, legs });

export function ride(legs: PathLeg[], departureAt = EQUATOR_MORNING, vehicle: Vehicle = "bus"): TripOutcome {
  return analyseTrip(pathOf(...legs), { departureAt, vehicle });
}

export const segmentsOf = ({ legs }: TripOutcome): Segment[] => legs.flatMap((each) => each.segments);

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

type Sky = { azimuthDeg: number; elevationDeg: number };

/** The angle between two directions, which unlike a gap in azimuth stays meaningful near the zenith. */
export function separationDeg(a: Sky, b: Sky): number {
  const rad = Math.PI / 180;
  const haversine =
    Math.sin(((a.elevationDeg - b.elevationDeg) * rad) / 2) ** 2 +
    Math.cos(a.elevationDeg * rad) *
      Math.cos(b.elevationDeg * rad) *
      Math.sin(((a.azimuthDeg - b.azimuthDeg) * rad) / 2) ** 2;
  return (2 * Math.asin(Math.sqrt(haversine))) / rad;
}

/** Ten minutes under a sun that stands still. */
export function fixedSun(relAngleDeg: number, sunElevationDeg: number, extra: Partial<Segment> = {}): Segment {
  const off = Math.abs(relAngleDeg);
  const side = off <= 15 || off >= 165 ? "ahead_behind" : relAngleDeg > 0 ? "right" : "left";
  const exposure = sunElevationDeg > 0 ? side : "none_night";
  const durationSec = extra.durationSec ?? 600;
  const isWeighed = exposure === "left" || exposure === "right";
  const rad = Math.PI / 180;
  const weight = isWeighed ? durationSec * Math.sin(sunElevationDeg * rad) * Math.sin(off * rad) : 0;
  const place = { start: at(0, 0), end: at(0, 0) };
  return {
    startMs: 0,
    durationSec,
    relAngleDeg,
    sunElevationDeg,
    exposure,
    weight,
    covered: false,
    sunlitSec: sunElevationDeg > 0 && !extra.covered ? durationSec : 0,
    ...place,
    ...extra,
  } as Segment;
}
