import type { Vehicle } from "../../types/trip";

type Zone = { km: number; kmh: number };

/**
 * Average speeds where no router has timed the way, stops and traffic included. The first kilometres of any trip are
 * spent getting out of one town and into another, the next on suburban roads or lines, and only the rest in the open.
 */
const ZONES: Record<Vehicle, { town: Zone; outskirts: Zone; openKmh: number }> = {
  bus: { town: { km: 4, kmh: 15 }, outskirts: { km: 25, kmh: 35 }, openKmh: 85 },
  train: { town: { km: 5, kmh: 35 }, outskirts: { km: 45, kmh: 65 }, openKmh: 95 },
  car: { town: { km: 4, kmh: 28 }, outskirts: { km: 20, kmh: 55 }, openKmh: 95 },
  auto: { town: { km: 4, kmh: 20 }, outskirts: { km: 20, kmh: 30 }, openKmh: 35 },
};

/** How much longer the real way is than a straight line. A grid of streets gives 4/π, and track is straighter. */
export const DETOUR: Record<Vehicle, number> = { bus: 1.3, train: 1.15, car: 1.3, auto: 1.3 };

/** How far apart a local service calls, and the length of ride past which people take one that calls less often. */
const CALLS = {
  bus: { spacingM: 400, localRideM: 10_000 },
  train: { spacingM: 3000, localRideM: 15_000 },
};

/** The usual time over so many metres of road or track. */
export function secondsAlong(metres: number, vehicle: Vehicle): number {
  const { town, outskirts, openKmh } = ZONES[vehicle];
  const townKm = Math.min(metres / 1000, town.km);
  const outskirtsKm = Math.min(metres / 1000 - townKm, outskirts.km);
  const openKm = metres / 1000 - townKm - outskirtsKm;
  return 3600 * (townKm / town.kmh + outskirtsKm / outskirts.kmh + openKm / openKmh);
}

/** A short ride calls at every stop. On a long one, four times the distance has twice the calls. */
export function callsOnTheWay(metres: number, vehicle: keyof typeof CALLS): number {
  const { spacingM, localRideM } = CALLS[vehicle];
  return metres / spacingM / Math.sqrt(1 + metres / localRideM);
}
