import { existsSync, readFileSync } from "node:fs";
import { join, resolve } from "node:path";
import type { RoutePath, Vehicle } from "../src/types/trip";

const folder = resolve(process.env.SHARED_DIR || "../shared");

export const hasShared = existsSync(join(folder, "reference"));

export const sharedPath = (file: string): string => join(folder, file);
export const readShared = (file: string): string => readFileSync(sharedPath(file), "utf8");

/** A recorded route as a path, with what its file says about it. */
export function sharedRoute(name: string): { vehicle: Vehicle; timeZone: string; path: RoutePath } {
  const route = JSON.parse(readShared(`data/routes/${name}.json`));
  const leg = {
    points: route.points.map(([lat, lng]: number[]) => ({ lat, lng })),
    durationSec: route.durationSec,
    distanceM: 0,
    pieceDurationsSec: route.pieceDurationsSec,
    tunnels: route.tunnelPointRanges,
  };
  return { ...route, path: { approximate: false, legs: [leg] } };
}
