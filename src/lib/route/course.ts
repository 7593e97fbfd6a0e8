import type { PathLeg, RoutePath, Vehicle } from "../../types/trip";
import { cutIntoStretches, type Stretch } from "./cutting";
import { measurePieces } from "./pieces";
import { findReversals, keepCarriageFacing } from "./reversals";

export type CourseLeg = PathLeg & {
  startSec: number;
  /** The leg's stretches, as arguments for `slice`. */
  range: [number, number];
};

/** Everything about a trip that does not depend on when it leaves. */
export type Course = { legs: CourseLeg[]; stretches: Stretch[]; reversals: number[]; durationSec: number };

export function plotCourse(path: RoutePath, vehicle: Vehicle): Course {
  const legs: CourseLeg[] = [];
  let stretches: Stretch[] = [];
  let durationSec = 0;
  for (const pathLeg of path.legs) {
    const pieces = measurePieces(pathLeg);
    const first = stretches.length;
    stretches = stretches.concat(cutIntoStretches(pieces, durationSec, stretches[first - 1]));
    legs.push({ ...pieces.leg, startSec: durationSec, range: [first, stretches.length] });
    durationSec += pathLeg.durationSec;
  }

  const reversals = vehicle === "train" && !path.approximate ? findReversals(stretches) : [];
  keepCarriageFacing(stretches, reversals);
  return { legs, stretches, reversals, durationSec };
}
