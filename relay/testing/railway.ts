import { compileRail } from "../rail/compile";
import { railRouter } from "../rail/router";
import { stationOf } from "../rail/stations";
import { readRailways } from "../rail/tracks";
import { at, draw } from "./drawing";

export const RAIL = "railway=rail";

/** The legs between places, on track given as OPL. Each station is `[tags, [eastKm, northKm]]`. */
export async function rideOn(lines, places, stations = [], isStopped = undefined) {
  const mapped = stations.map(([tags, point]) => stationOf({ tags, points: [at(...point)] })).filter(Boolean);
  return railRouter(compileRail(await readRailways(lines), mapped))(
    places.map((place) => at(...place)),
    isStopped,
  );
}

export const ride = (ways, ...places) => rideOn(draw(ways).located, places);
