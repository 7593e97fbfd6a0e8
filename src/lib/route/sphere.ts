import type { Position } from "../../types/trip";
import { RAD, signedDeg } from "../angles";

const EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_DEG = EARTH_RADIUS_M * RAD;

/** Great-circle distance, by the haversine formula. */
export function metresBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RAD) / 2) ** 2 +
    Math.cos(a.lat * RAD) * Math.cos(b.lat * RAD) * Math.sin(((b.lng - a.lng) * RAD) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The `pieces + 1` evenly spaced points of the great circle from `a` to `b`, ends included. */
export function greatCircle(a: Position, b: Position, pieces: number): Position[] {
  const arc = metresBetween(a, b) / EARTH_RADIUS_M;
  const [sinA, cosA] = [Math.sin(a.lat * RAD), Math.cos(a.lat * RAD)];
  const lngGap = (b.lng - a.lng) * RAD;
  const bearing = Math.atan2(
    Math.sin(lngGap) * Math.cos(b.lat * RAD),
    cosA * Math.sin(b.lat * RAD) - sinA * Math.cos(b.lat * RAD) * Math.cos(lngGap),
  );
  const [east, north] = [Math.sin(bearing), Math.cos(bearing)];

  const points = [{ lat: a.lat, lng: a.lng }];
  for (let i = 1; i < pieces; i++) {
    const along = Math.sin((arc * i) / pieces);
    const up = Math.cos((arc * i) / pieces);
    const x = cosA * up - sinA * along * north;
    const y = along * east;
    const z = sinA * up + cosA * along * north;
    points.push({ lat: Math.atan2(z, Math.sqrt(x * x + y * y)) / RAD, lng: signedDeg(a.lng + Math.atan2(y, x) / RAD) });
  }
  points.push({ lat: b.lat, lng: b.lng });
  return points;
}

/** How far along a short piece, from 0 to 1, a target is nearest, and the square of that gap in degrees. */
export function shareNearest(from: Position, to: Position, target: Position): { share: number; gapSquared: number } {
  const lngScale = Math.cos(target.lat * RAD);
  const x = signedDeg(from.lng - target.lng) * lngScale;
  const y = from.lat - target.lat;
  const dx = signedDeg(to.lng - from.lng) * lngScale;
  const dy = to.lat - from.lat;
  const share = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
  return { share, gapSquared: (x + share * dx) ** 2 + (y + share * dy) ** 2 };
}
