import FlatQueue from "flatqueue";
import { metresBetween } from "../../src/lib";
import { pieceCostSec, pointAt, type Platform, type RailMap } from "./railMap";
import { MAX_SWITCH_DEG, MIN_REVERSAL_DEG, turnDeg } from "./turns";

/** A false reversal flips the answer, so one must save this much before it is believed. */
const REVERSAL_COST_SEC = 60 * 60;

/** A platform taken one way, with what it costs the rider to use it. */
export type Call = { platform: Platform; passage: number; costSec: number };
export type Ride = { board: Call; passages: number[]; alight: Call };

/** A* over passages, not junctions, so that it knows which way the train is moving. `isStopped` ends it early. */
export function quickestRide(map: RailMap, boards: Call[], alights: Call[], isStopped: () => boolean): Ride | null {
  const { costSec, entryDeg, sibling, firstPoint } = map;
  const goal = alights[0].platform.position;
  const goalRadiusM = Math.max(...alights.map(({ platform }) => metresBetween(platform.position, goal)));
  const leastSecondsFrom = (passage: number): number => {
    const start = pointAt(map, passage & 1 ? firstPoint[(passage >> 1) + 1] - 1 : firstPoint[passage >> 1]);
    return (Math.max(0, metresBetween(start, goal) - goalRadiusM) * 3.6) / map.topKmh;
  };

  // By passage: the cost of reaching its start, and the passage before it, or else ~ the index of the boarding.
  const reachedSec = new Float64Array(costSec.length).fill(Infinity);
  const before = new Int32Array(costSec.length);
  const isSettled = new Uint8Array(costSec.length);
  const queue = new FlatQueue<number>();

  function leave(passage: number, atSec: number, from: number): void {
    const exitDeg = entryDeg[passage ^ 1] + 180;
    let next = passage ^ 1;
    do {
      const turn = turnDeg(exitDeg, entryDeg[next]);
      const nextSec = atSec + (turn >= MIN_REVERSAL_DEG ? REVERSAL_COST_SEC : turn > MAX_SWITCH_DEG ? Infinity : 0);
      if (nextSec < reachedSec[next] && !isSettled[next]) {
        reachedSec[next] = nextSec;
        before[next] = from;
        queue.push(next, nextSec + leastSecondsFrom(next));
      }
      next = sibling[next];
    } while (next !== (passage ^ 1));
  }

  const ends = alights.map((alight) => ({ alight, alongSec: secondsAlong(map, alight) }));
  const hasEnd = new Uint8Array(costSec.length);
  for (const { passage } of alights) hasEnd[passage] = 1;
  let best: { alight: Call; from: number } | undefined;
  let bestSec = Infinity;
  function alightOn(passage: number, startSec: number, from: number, pastSec = -1): void {
    for (const { alight, alongSec } of ends) {
      const totalSec = startSec + alongSec + alight.costSec;
      if (alight.passage === passage && alongSec > pastSec && totalSec < bestSec)
        [best, bestSec] = [{ alight, from }, totalSec];
    }
  }

  boards.forEach((board, index) => {
    const alongSec = secondsAlong(map, board);
    alightOn(board.passage, board.costSec - alongSec, ~index, alongSec);
    leave(board.passage, board.costSec - alongSec + costSec[board.passage], ~index);
  });
  while ((queue.peekValue() ?? Infinity) < bestSec) {
    if (isStopped()) return null;
    const passage = queue.pop()!;
    if (isSettled[passage]) continue;
    isSettled[passage] = 1;
    if (hasEnd[passage]) alightOn(passage, reachedSec[passage], passage);
    leave(passage, reachedSec[passage] + costSec[passage], passage);
  }
  if (!best) return null;

  const passages: number[] = [];
  let step = best.from;
  for (; step >= 0; step = before[step]) passages.push(step);
  const board = boards[~step];
  return { board, passages: [board.passage, ...passages.reverse()], alight: best.alight };
}

/** From the start of the call's passage to its platform. */
function secondsAlong(map: RailMap, { platform: { line, piece, position }, passage }: Call): number {
  const backwards = passage & 1;
  let seconds = pieceCostSec(map, piece, backwards, metresBetween(pointAt(map, piece + backwards), position));
  const [first, end] = backwards ? [piece + 1, map.firstPoint[line + 1] - 1] : [map.firstPoint[line], piece];
  for (let each = first; each < end; each++) seconds += pieceCostSec(map, each, backwards);
  return seconds;
}
