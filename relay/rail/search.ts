import FlatQueue from "flatqueue";
import { signedDeg } from "../../src/lib";
import type { Passage } from "./network";
import type { Platform } from "./platforms";

/** Points turn a train by a few degrees; a crossing at a wider angle is no way through. */
const MAX_SWITCH_DEG = 50;
const MIN_REVERSAL_DEG = 150;
/** A false reversal flips the answer, so one must save this much before it is believed. */
const REVERSAL_COST_SEC = 30 * 60;
/** Less at a stop, because that is where trains really do reverse. */
const STOP_REVERSAL_COST_SEC = 5 * 60;
const WALK_SEC_PER_METRE = 0.7;

export type Ride = { board: Platform; passages: Passage[]; alight: Platform };

/** The train is entering `passage`, or boards on it if there is no step before. */
type Step = { passage: Passage; board: Platform; before: Step | null; startM: number; costSec: number };

function turnDeg(fromDeg: number, toDeg: number): number {
  return Math.abs(signedDeg(toDeg - fromDeg));
}

export function secondsOn({ track }: Passage, metres: number): number {
  return (metres * 3.6) / track.kmh;
}

/** Dijkstra's search over passages, not junctions, so that it knows which way the train is moving. */
export function quickestRide(starts: Platform[], ends: Platform[], arrivingDeg?: number): Ride | null {
  const endOn = new Map(ends.map((end) => [end.passage, end]));
  const entered = new Set<Passage>();
  const queue = new FlatQueue<Step>();
  for (const board of starts) {
    const turnsBack = arrivingDeg !== undefined && turnDeg(arrivingDeg, board.headingDeg) > 90;
    const costSec = board.walkM * WALK_SEC_PER_METRE + (turnsBack ? STOP_REVERSAL_COST_SEC : 0);
    queue.push({ passage: board.passage, board, before: null, startM: board.alongM, costSec }, costSec);
  }

  let best: { step: Step; alight: Platform } | null = null;
  let bestSec = Infinity;
  for (let step = queue.pop(); step && step.costSec < bestSec; step = queue.pop()) {
    const { passage, board, startM, costSec } = step;
    if (step.before) {
      if (entered.has(passage)) continue;
      entered.add(passage);
    }

    const alight = endOn.get(passage);
    if (alight && alight.alongM >= startM) {
      const totalSec = costSec + secondsOn(passage, alight.alongM - startM) + alight.walkM * WALK_SEC_PER_METRE;
      if (totalSec < bestSec) [best, bestSec] = [{ step, alight }, totalSec];
    }

    const exitSec = costSec + secondsOn(passage, passage.metres - startM);
    for (const next of passage.next) {
      const turn = turnDeg(passage.exitDeg, next.entryDeg);
      if (entered.has(next) || (turn > MAX_SWITCH_DEG && turn < MIN_REVERSAL_DEG)) continue;
      const nextSec = exitSec + (turn >= MIN_REVERSAL_DEG ? REVERSAL_COST_SEC : 0);
      queue.push({ passage: next, board, before: step, startM: 0, costSec: nextSec }, nextSec);
    }
  }
  if (!best) return null;

  const passages: Passage[] = [];
  for (let step: Step | null = best.step; step; step = step.before) passages.push(step.passage);
  return { board: best.step.board, passages: passages.reverse(), alight: best.alight };
}
