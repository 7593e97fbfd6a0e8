import type { Itinerary, PathLeg, Position, RoutePath } from "../../types/trip";
import { placesInOrder } from "./itinerary";
import { DETOUR, secondsAlong } from "./serviceTimes";
import { metresBetween } from "./sphere";

/** One great circle per leg: the answer when no road or track is known. */
export function straightPath(itinerary: Itinerary<Position>): RoutePath {
  const places = placesInOrder(itinerary).map(({ lat, lng }) => ({ lat, lng }));
  const legs = places.slice(1).map((to, i) => {
    const distanceM = Math.round(metresBetween(places[i], to));
    const durationSec = Math.ceil(secondsAlong(distanceM * DETOUR[itinerary.vehicle], itinerary.vehicle));
    return { points: [places[i], to], distanceM, durationSec };
  });
  return { approximate: true, legs };
}

/** The outward path run backwards. It is approximate because one-way roads make the real way back differ. */
export function backwardsPath(outward: RoutePath): RoutePath {
  const legs = outward.legs.map((leg): PathLeg => {
    const fromEnd = (index: number): number => Math.max(0, leg.points.length - 1 - index);
    const turned = (ranges: PathLeg["tunnels"]): PathLeg["tunnels"] =>
      ranges?.map(([from, to]): [number, number] => [fromEnd(to), fromEnd(from)]).reverse();
    return {
      points: [...leg.points].reverse(),
      durationSec: leg.durationSec,
      distanceM: leg.distanceM,
      pieceDurationsSec: leg.pieceDurationsSec && [...leg.pieceDurationsSec].reverse(),
      tunnels: turned(leg.tunnels),
      ferries: turned(leg.ferries),
      fromStation: leg.toStation,
      toStation: leg.fromStation,
    };
  });
  return { approximate: true, legs: legs.reverse() };
}
