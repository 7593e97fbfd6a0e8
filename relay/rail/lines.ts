import { fromPolyline } from "../../src/types/polyline";
import type { Position } from "../../src/types/trip";
import { groupBy } from "./networks";
import type { Track } from "./tracks";
import { headingDeg, MAX_SWITCH_DEG, turnDeg } from "./turns";

/** Tracks end to end, with no choice of way between them. Its ends are numbers that lines which meet there share. */
export type Line = { parts: { track: Track; backwards: boolean }[]; ends: [number, number] };

/** With no point repeated, as that has no heading and would read as a sharp turn. */
export function pointsOf({ shape }: Track): Position[] {
  return fromPolyline(shape).filter(({ lat, lng }, i, all) => lat !== all[i - 1]?.lat || lng !== all[i - 1]?.lng);
}

/** Joins one network's tracks into lines, which leaves a search several times fewer steps to take. */
export function joinIntoLines(all: Track[], crossings: Set<number>): Line[] {
  // Two nodes at one position are one junction.
  const sameAs = new Map<number, number>();
  const nodeOf = (id: number): number => (sameAs.has(id) ? nodeOf(sameAs.get(id)!) : id);
  // Track `t` has the arms `2t` and `2t + 1`, at its start and its end. An arm's heading is away from its node.
  const armDeg: number[] = [];
  const tracks = all.filter((track) => {
    const points = pointsOf(track);
    if (points.length > 1)
      return armDeg.push(
        headingDeg(points[0], points[1]),
        headingDeg(points[points.length - 1], points[points.length - 2]),
      );
    if (nodeOf(track.from) !== nodeOf(track.to)) sameAs.set(nodeOf(track.from), nodeOf(track.to));
    return false;
  });

  const partner = new Int32Array(armDeg.length).fill(-1);
  const junction = new Int32Array(armDeg.length);
  for (const [node, arms] of groupBy(armDeg.keys(), (arm) => [nodeOf(tracks[arm >> 1][arm & 1 ? "to" : "from"])])) {
    const isCrossing = crossings.has(node);
    for (const arm of arms) junction[arm] = isCrossing ? arm : arms[0];
    if (!isCrossing && arms.length !== 2) continue;
    const pairs = arms.flatMap((a, i) =>
      arms.slice(i + 1).map((b) => ({ a, b, turn: turnDeg(armDeg[a] + 180, armDeg[b]) })),
    );
    for (const { a, b, turn } of pairs.sort((one, other) => one.turn - other.turn)) {
      if (turn <= MAX_SWITCH_DEG && partner[a] < 0 && partner[b] < 0) [partner[a], partner[b]] = [b, a];
    }
  }

  const isTaken = new Uint8Array(tracks.length);
  const lines: Line[] = [];
  function follow(first: number): void {
    const parts: Line["parts"] = [];
    let last = first;
    for (let arm = first; arm >= 0 && !isTaken[arm >> 1]; arm = partner[last]) {
      isTaken[arm >> 1] = 1;
      parts.push({ track: tracks[arm >> 1], backwards: (arm & 1) === 1 });
      last = arm ^ 1;
    }
    const isRing = partner[last] === first;
    if (parts.length > 0) lines.push({ parts, ends: [junction[first], junction[isRing ? first : last]] });
  }
  partner.forEach((other, arm) => other < 0 && follow(arm));
  // What is left are rings, which can start anywhere.
  tracks.forEach((_, track) => isTaken[track] || follow(2 * track));
  return lines;
}
