import type { Analysis, LegVerdict, RoutePath, SeatSun, TimedLeg, Vehicle } from "../../types/trip";
import { plotCourse } from "../route/course";
import { leavesReversed } from "../route/reversals";
import { CABINS } from "../seats/cabins";
import { sunPerSeat } from "../seats/seatSun";
import { timeCourse } from "./segments";
import { departureMsOf, scheduleOf, type TripTiming } from "./timing";
import { isSunlit, judgeSides, sumBySide } from "./verdict";

export type TripOutcome = {
  vehicle: Vehicle;
  approximate: boolean;
  legs: TimedLeg[];
  analysis: Analysis;
  seats: SeatSun[];
  /** When the train reverses. */
  reversalsMs: number[];
};

export function analyseTrip(path: RoutePath, timing: TripTiming): TripOutcome {
  const departureMs = departureMsOf(timing);
  const course = plotCourse(path, scheduleOf(path, timing));
  const { legs, totals } = timeCourse(course, departureMs);
  const segments = legs.flatMap((leg) => leg.segments);
  const { side, score } = judgeSides(totals);

  const perLeg = legs.map((leg) => {
    const [firstStretch] = course.legs[leg.index].range;
    return judgeLeg(leg, leavesReversed(course.stretches, firstStretch));
  });

  return {
    vehicle: timing.vehicle,
    approximate: path.approximate,
    legs,
    analysis: {
      requestId: timing.id ?? "",
      perLeg,
      overallSide: side,
      overallScore: score,
      nightOnly: totals.nightOnly,
      sunless: totals.sunless,
      weightedSec: { left: totals.left, right: totals.right },
      clockSec: sumBySide(segments, "durationSec"),
      durationSec: course.durationSec,
    },
    seats: sunPerSeat(CABINS[timing.vehicle], segments),
    reversalsMs: course.reversals.map((index) => segments[index].startMs),
  };
}

function judgeLeg({ index, segments }: TimedLeg, reversed: boolean): LegVerdict {
  const sums = sumBySide(segments, "weight");
  const { left, right } = reversed ? { left: sums.right, right: sums.left } : sums;
  const { side, score } = judgeSides({ left, right });
  return {
    legIndex: index,
    recommendedSide: side,
    shadeScore: score,
    sunLeftMin: Math.round(left / 60),
    sunRightMin: Math.round(right / 60),
    nightOnly: segments.length > 0 && segments.every((segment) => segment.exposure === "none_night"),
    sunless: !segments.some(isSunlit),
    reversed,
  };
}
