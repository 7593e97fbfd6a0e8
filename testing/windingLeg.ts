import type { PathLeg } from "../src/types/trip";

/** A made-up road that wanders north-east from Kochi: straights and bends, the same on every run. */
export function windingLeg(pointCount: number, metresApart: number, kmh: number): PathLeg {
  let state = 7;
  const random = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const round = (deg: number): number => Math.round(deg * 1e6) / 1e6;

  let [lat, lng, heading, bend] = [9.969, 76.291, 0.6, 0];
  const points = [{ lat, lng }];
  while (points.length < pointCount) {
    if (random() < 0.15) bend = random() < 0.5 ? 0 : (random() - 0.5) * 0.3 + (0.6 - heading) * 0.05;
    heading += bend;
    lat += (Math.cos(heading) * metresApart) / 111_195;
    lng += (Math.sin(heading) * metresApart) / 111_195 / Math.cos((lat * Math.PI) / 180);
    points.push({ lat: round(lat), lng: round(lng) });
  }
  const distanceM = (pointCount - 1) * metresApart;
  return { points, distanceM, durationSec: Math.round((distanceM * 3.6) / kmh) };
}
