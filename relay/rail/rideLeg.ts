import { callsOnTheWay, metresBetween } from "../../src/lib";
import type { PathLeg, Position } from "../../src/types/trip";
import { rangesOf, roundToMillis } from "../routes/legs";
import { pointAt, type RailMap } from "./railMap";
import type { Ride } from "./search";
import { SECONDS_PER_CALL } from "./systems";

/** Positions are rounded, so a shorter piece could point anywhere, even backwards. */
const MIN_PIECE_METRES = 1;
/** Platforms closer together than this are one station's. */
const STATION_METRES = 250;

/** A ride as a leg, at the speeds of its track and with the time lost at its stations. */
export function rideLeg(map: RailMap, { board, passages, alight }: Ride, stationPieces: Set<number>): PathLeg {
  const points = [board.platform.position];
  const times: number[] = [];
  const covered: boolean[] = [];
  const stations: { index: number; atM: number }[] = [];
  let distanceM = 0;
  let isOffPoint = true;

  function runTo(point: Position, piece: number, backwards: number): void {
    const metres = isOffPoint ? metresBetween(points[points.length - 1], point) : map.pieceMetres[piece];
    isOffPoint = metres < MIN_PIECE_METRES;
    if (isOffPoint) return;
    distanceM += metres;
    if (stationPieces.has(piece) && distanceM - metres - (stations.at(-1)?.atM ?? 0) > STATION_METRES) {
      stations.push({ index: times.length, atM: distanceM });
    }
    points.push(point);
    times.push((metres * 3.6) / Math.abs(map.pieceKmh[2 * piece + backwards]));
    covered.push(map.pieceIsTunnel[piece] === 1);
  }

  passages.forEach((passage, i) => {
    const backwards = passage & 1;
    const step = backwards ? -1 : 1;
    const ends = [map.firstPoint[passage >> 1], map.firstPoint[(passage >> 1) + 1] - 2];
    const isLast = i === passages.length - 1;
    const stop = isLast ? alight.platform.piece : ends[1 - backwards] + step;
    for (let piece = i === 0 ? board.platform.piece : ends[backwards]; (stop - piece) * step > 0; piece += step) {
      runTo(pointAt(map, piece + 1 - backwards), piece, backwards);
    }
  });
  isOffPoint = true;
  runTo(alight.platform.position, alight.platform.piece, alight.passage & 1);

  // A metro or a tram calls everywhere. On a main line it is not known where, so the loss is shared out.
  const system = map.systems[board.platform.line];
  const passed = stations.filter(({ atM }) => distanceM - atM > STATION_METRES);
  const calls = system === "main" ? Math.min(passed.length, callsOnTheWay(distanceM, "train")) : passed.length;
  for (const { index } of passed) times[index] += (SECONDS_PER_CALL[system] * calls) / passed.length;
  // Getting up to speed and the last braking are a call without its standing.
  const stretchBy = 1 + SECONDS_PER_CALL[system] / 2 / times.reduce((sum, time) => sum + time, 0);

  return {
    points,
    distanceM: Math.round(distanceM),
    tunnels: rangesOf(covered),
    ...roundToMillis(times.map((time) => time * stretchBy)),
    fromStation: board.platform.station || undefined,
    toStation: alight.platform.station || undefined,
  };
}
