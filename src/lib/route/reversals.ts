import { RAD } from "../angles";
import type { Stretch } from "./cutting";

const COS_DOUBLING_BACK = Math.cos(150 * RAD) + 1e-9;
/** A drawn reversal may hop between tracks; no train can turn round within this distance. */
const HOP_METRES = 20;
const MIN_RUN_METRES = 2000;

type Cusp = { index: number; atMetres: number };

/** The index of each stretch with which a train sets off backwards. */
export function findReversals(stretches: Stretch[]): number[] {
  const cusps: Cusp[] = [];
  let travelled = 0;
  let lastCusp = 0;
  for (let index = 0; index < stretches.length; index++) {
    if (doublesBack(stretches, index, lastCusp)) {
      cusps.push({ index, atMetres: travelled });
      lastCusp = index;
    }
    travelled += stretches[index].distanceM;
  }

  // Cusps close together are one shunt, which leaves the train reversed only if their number is odd.
  const reversals: number[] = [];
  for (let first = 0, last = 0; first < cusps.length; first = ++last) {
    while (last + 1 < cusps.length && cusps[last + 1].atMetres - cusps[last].atMetres < MIN_RUN_METRES) last++;
    const hasRun = cusps[first].atMetres >= MIN_RUN_METRES && travelled - cusps[last].atMetres >= MIN_RUN_METRES;
    if (hasRun && (last - first) % 2 === 0) reversals.push(cusps[first].index);
  }
  return reversals;
}

function doublesBack(stretches: Stretch[], index: number, earliest: number): boolean {
  const { east, north } = stretches[index];
  // The count of steps is bounded too, so that a heap of repeated points cannot make this quadratic.
  const stop = Math.max(earliest, index - 8);
  for (let before = index - 1, gap = 0; before >= stop && gap <= HOP_METRES; before--) {
    const other = stretches[before];
    if (east * other.east + north * other.north <= COS_DOUBLING_BACK) return true;
    gap += other.distanceM;
  }
  return false;
}

/** Whether the train runs backwards as it sets off on a stretch, or does once it has hopped tracks. */
export function leavesReversed(stretches: Stretch[], first: number): boolean {
  let underWay = first;
  for (let gap = 0; underWay < stretches.length - 1; underWay++) {
    gap += stretches[underWay].distanceM;
    if (gap > HOP_METRES) break;
  }
  return stretches[underWay]?.reversed ?? false;
}

/** The carriage does not turn round, so from each reversal on its front points against the travel. */
export function keepCarriageFacing(stretches: Stretch[], reversals: number[]): void {
  for (let pair = 0; pair < reversals.length; pair += 2) {
    const end = reversals[pair + 1] ?? stretches.length;
    for (let i = reversals[pair]; i < end; i++) {
      stretches[i].east *= -1;
      stretches[i].north *= -1;
      stretches[i].reversed = true;
    }
  }
}
