import { metresBetween, placesInOrder } from "../../src/lib";
import type { PathLeg, Position } from "../../src/types/trip";
import type { RailSource } from "../routes/findRoute";
import { coveredRanges, roundToMillis } from "../routes/legs";
import { lengthOf, linkTracks, pointsOf } from "./network";
import { platformsNear } from "./platforms";
import { quickestRide, secondsOn, type Ride } from "./search";
import type { StoredTrack } from "./tracks";

/** Positions are rounded, so a shorter piece could point anywhere, even backwards. */
const MIN_PIECE_METRES = 1;

/**
 * Routes trains on real track. A road router cannot: it lets a train turn back at any set of points,
 * and each such turn would read as a reversal.
 */
export function railRouter(tracks: StoredTrack[]): RailSource {
  const network = linkTracks(tracks);
  return (itinerary) => {
    const places = placesInOrder(itinerary);
    const platforms = places.map((place) => platformsNear(network, place));
    if (platforms.some((near) => near.length === 0)) return null;

    const legs: PathLeg[] = [];
    let arrivingDeg: number | undefined;
    for (let i = 1; i < places.length; i++) {
      const ride = quickestRide(platforms[i - 1], platforms[i], arrivingDeg);
      // Track that is farther from the places than they are from each other is not this trip's.
      if (!ride || ride.board.walkM + ride.alight.walkM >= metresBetween(places[i - 1], places[i])) return null;
      const leg = toLeg(ride);
      if (leg.points.length < 2) return null;
      legs.push(leg);
      arrivingDeg = ride.alight.headingDeg;
    }
    return legs;
  };
}

function toLeg({ board, passages, alight }: Ride): PathLeg {
  const points = [rounded(board.position)];
  const times: number[] = [];
  const covered: boolean[] = [];
  passages.forEach((passage, i) => {
    const all = pointsOf(passage);
    const first = i === 0 ? board.piece + 1 : 1;
    const ahead =
      i < passages.length - 1 ? all.slice(first) : [...all.slice(first, alight.piece + 1), rounded(alight.position)];
    for (const point of ahead) {
      const metres = metresBetween(points[points.length - 1], point);
      if (metres < MIN_PIECE_METRES) continue;
      points.push(point);
      times.push(secondsOn(passage, metres));
      covered.push(passage.track.tunnel);
    }
  });
  return { points, distanceM: Math.round(lengthOf(points)), tunnels: coveredRanges(covered), ...roundToMillis(times) };
}

function rounded({ lat, lng }: Position): Position {
  return { lat: +lat.toFixed(6), lng: +lng.toFixed(6) };
}
