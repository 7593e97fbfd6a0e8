import type { PathLeg, RoutePath, Vehicle } from "../../types/trip";
import { cutIntoStretches, type Stretch } from "./cutting";
import { measurePieces } from "./pieces";
import { findReversals, keepCarriageFacing } from "./reversals";

/** How long each leg takes, and how long the rider waits after it. */
export type Schedule = { vehicle: Vehicle; legsSec: number[]; waitsSec: number[] };

export type CourseLeg = PathLeg & {
  startSec: number;
  /** The leg's stretches, as arguments for `slice`. */
  range: [number, number];
};

/** Everything about a trip that does not depend on when it leaves. */
export type Course = { legs: CourseLeg[]; stretches: Stretch[]; reversals: number[]; durationSec: number };

export function plotCourse(path: RoutePath, { vehicle, legsSec, waitsSec }: Schedule): Course {
  const legs: CourseLeg[] = [];
  // A rider who has waited, or has changed trains, takes a seat anew, so no reversal carries over.
  const boardings: number[] = [];
  let stretches: Stretch[] = [];
  let durationSec = 0;
  path.legs.forEach((pathLeg, index) => {
    const waitSec = waitsSec[index - 1] ?? 0;
    const first = stretches.length;
    if (index === 0 || waitSec > 0 || pathLeg.newTrain) boardings.push(first);
    const startSec = durationSec + waitSec;
    const pieces = measurePieces({ ...pathLeg, durationSec: legsSec[index] });
    stretches = stretches.concat(cutIntoStretches(pieces, startSec, stretches[first - 1]));
    legs.push({ ...pieces.leg, startSec, range: [first, stretches.length] });
    durationSec = startSec + legsSec[index];
  });

  const canReverse = vehicle === "train" && !path.approximate;
  const reversals = (canReverse ? boardings : []).flatMap((first, i) => {
    const onBoard = stretches.slice(first, boardings[i + 1]);
    const found = findReversals(onBoard);
    keepCarriageFacing(onBoard, found);
    return found.map((index) => first + index);
  });
  return { legs, stretches, reversals, durationSec };
}
