import Flatbush from "flatbush";
import { metresBetween } from "../../src/lib";
import type { PathLeg, Position } from "../../src/types/trip";
import { boxOf, boxRound } from "../boxes";
import { allowedMissM, MAX_SNAP_METRES } from "../routes/legs";
import { lineFinder, pointAt, type Platform, type RailMap } from "./railMap";
import { rideLeg } from "./rideLeg";
import { quickestRide, type Call } from "./search";
import { headingDeg, turnDeg } from "./turns";

const WALK_SEC_PER_METRE = 0.7;
/** A place this close to a platform is that station, which the rider would not leave to save a few minutes. */
const AT_STATION = { metres: 100, spreadMetres: 250, leavingCostSec: 30 * 60 };
/** Parallel tracks lie about this much farther off than the nearest rail. */
const TRACK_SPREAD_METRES = 400;
/** Less than on the way, because a stop is where trains really do reverse. */
const STOP_REVERSAL_COST_SEC = 5 * 60;
/** Platforms farther apart are different stations, so the rider changes trains. */
const SAME_TRAIN_METRES = 500;

/** The legs between places, or `null` where the track does not join them. */
export type RailRouter = (places: Position[], isStopped?: () => boolean) => PathLeg[] | null;

/**
 * Routes trains on real track. A road router cannot: it lets a train turn back at any set of points,
 * and each such turn would read as a reversal.
 */
export function railRouter(map: RailMap): RailRouter {
  const linesNear = lineFinder(map);
  const stationPieces = new Set(map.platforms.map(({ piece }) => piece));
  const stations = map.platforms.length > 0 ? new Flatbush(map.platforms.length) : undefined;
  for (const { position } of map.platforms) stations?.add(...boxOf([position]));
  stations?.finish();

  /** Every platform within reach, both ways, because the nearest one often leads somewhere else. */
  function callsNear(place: Position, reachM: number): Call[] {
    const gapOf = ({ position }: Platform): number => metresBetween(position, place);
    const atStations = (stations?.search(...boxRound(place, reachM)) ?? [])
      .map((i) => map.platforms[i])
      .filter((each) => gapOf(each) <= reachM);
    const platforms = atStations.length > 0 ? atStations : linesNear(place, reachM);
    const nearestM = platforms.reduce((least, each) => Math.min(least, gapOf(each)), Infinity);
    return platforms.flatMap((platform) => {
      const gapM = gapOf(platform);
      if (atStations.length === 0 && gapM > 2 * nearestM + TRACK_SPREAD_METRES) return [];
      const isLeaving = nearestM <= AT_STATION.metres && gapM > nearestM + AT_STATION.spreadMetres;
      const costSec = gapM * WALK_SEC_PER_METRE + (isLeaving ? AT_STATION.leavingCostSec : 0);
      return [0, 1].map((backwards) => ({ platform, passage: 2 * platform.line + backwards, costSec }));
    });
  }

  const islandOf = ({ platform }: Call): number => map.island[platform.line];
  const sharingTrack = (calls: Call[], others: Call[]): Call[] => {
    const islands = new Set(others.map(islandOf));
    return calls.filter((call) => islands.has(islandOf(call)));
  };
  const headingOf = ({ platform: { piece }, passage }: Call): number =>
    headingDeg(pointAt(map, piece), pointAt(map, piece + 1)) + 180 * (passage & 1);
  const isSameTrain = (arrival: Call, board: Call): boolean =>
    islandOf(arrival) === islandOf(board) &&
    metresBetween(arrival.platform.position, board.platform.position) <= SAME_TRAIN_METRES;

  return (places, isStopped = () => false) => {
    const legs: PathLeg[] = [];
    let arrival: Call | undefined;
    for (let i = 1; i < places.length; i++) {
      const reachM = Math.min(MAX_SNAP_METRES, allowedMissM(places[i - 1], places[i]));
      const [starts, ends] = [callsNear(places[i - 1], reachM), callsNear(places[i], reachM)];
      const boards = sharingTrack(starts, ends).map((board) => {
        const turnsBack = arrival && isSameTrain(arrival, board) && turnDeg(headingOf(arrival), headingOf(board)) > 90;
        return turnsBack ? { ...board, costSec: board.costSec + STOP_REVERSAL_COST_SEC } : board;
      });
      const ride = boards.length > 0 && quickestRide(map, boards, sharingTrack(ends, starts), isStopped);
      const leg = ride && rideLeg(map, ride, stationPieces);
      if (!leg || leg.points.length < 2) return null;
      legs.push(arrival && !isSameTrain(arrival, ride.board) ? { ...leg, newTrain: true } : leg);
      arrival = ride.alight;
    }
    return legs;
  };
}
