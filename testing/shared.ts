import { existsSync, readFileSync } from "node:fs";
import { join, resolve } from "node:path";

const folder = resolve(process.env.SHARED_DIR || "../shared");

export const hasShared = existsSync(join(folder, "reference"));
if (!hasShared && process.env.REQUIRE_ALL_TESTS) throw new Error(`The reference data is missing from ${folder}`);

export const sharedPath = (file) => join(folder, file);
export const readShared = (file) => readFileSync(sharedPath(file), "utf8");

/** A recorded route as a path, with what its file says about it. */
export function sharedRoute(name) {
  const route = JSON.parse(readShared(`data/routes/${name}.json`));
  const leg = {
    points: route.points.map(([lat, lng]) => ({ lat, lng })),
    durationSec: route.durationSec,
    distanceM: 0,
    pieceDurationsSec: route.pieceDurationsSec,
    tunnels: route.tunnelPointRanges,
  };
  return { ...route, path: { approximate: false, legs: [leg] } };
}
