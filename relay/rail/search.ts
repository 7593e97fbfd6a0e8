import FlatQueue from "flatqueue";
import { metresBetween } from "../../src/lib";
import { inSpace, pieceCostSec, pointAt, type Platform, type RailMap } from "./railMap";
import { MAX_SWITCH_DEG, MIN_REVERSAL_DEG } from "./turns";

/** A false reversal flips the answer, so one must save this much before it is believed. */
const REVERSAL_COST_SEC = 60 * 60;
const STEPS_BETWEEN_CHECKS = 1024;

/** A platform taken one way, with what it costs the rider to use it. */
export type Call = { platform: Platform; passage: number; costSec: number };
export type Ride = { board: Call; passages: number[]; alight: Call };

/** A* over passages, not junctions, so that it knows which way the train is moving. `isStopped` ends it early. */
export function quickestRide(map: RailMap, boards: Call[], alights: Call[], isStopped: () => boolean): Ride | null {
  const { costSec, entryDeg, entryXyz, sibling } = map;
  const goal = alights[0].platform.position;
  const [goalX, goalY, goalZ] = inSpace(goal);
  const goalRadiusM = Math.max(...alights.map(({ platform }) => metresBetween(platform.position, goal)));
  const leastSecPerMetre = 3.6 / map.topKmh;
  // Through the Earth, which is never longer than over it and needs no trigonometry.
  function leastSecondsFrom(passage: number): number {
    const x = entryXyz[3 * passage] - goalX;
    const y = entryXyz[3 * passage + 1] - goalY;
    const z = entryXyz[3 * passage + 2] - goalZ;
    return Math.max(0, Math.sqrt(x * x + y * y + z * z) - goalRadiusM) * leastSecPerMetre;
  }

  // By passage: the cost of reaching its start, and the passage before it, or else ~ the index of the boarding.
  const reachedSec = new Float64Array(costSec.length).fill(Infinity);
  const before = new Int32Array(costSec.length);
  const isSettled = new Uint8Array(costSec.length);
  const queue = new FlatQueue<number>();

  const [switchDeg, reversalDeg] = [MAX_SWITCH_DEG, MIN_REVERSAL_DEG];
  function leave(passage: number, atSec: number, from: number): void {
    const backDeg = entryDeg[passage ^ 1];
    let next = passage ^ 1;
    do {
      // Both headings are within ±180°, and one that is the way back's is a turn of 180°.
      const turn = Math.abs(180 - Math.abs(entryDeg[next] - backDeg));
      const nextSec = atSec + (turn >= reversalDeg ? REVERSAL_COST_SEC : turn > switchDeg ? Infinity : 0);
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
  for (let steps = 0; (queue.peekValue() ?? Infinity) < bestSec; steps++) {
    if (steps % STEPS_BETWEEN_CHECKS === 0 && isStopped()) return null;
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
