import type { RoutePath, SideChoice } from "../../types/trip";
import { plotCourse } from "../route/course";
import { groupIntoSpans } from "./spans";
import { sweepSun } from "./sweep";
import { departureMsOf, scheduleOf, type TripTiming } from "./timing";
import { judgeSides, otherSide } from "./verdict";

/** Most estimated times are within a third of the timetable's. */
const LIKELY_SHARES = [2 / 3, 4 / 3];

/** Whether a likely error in the estimated time would give the opposite side, so that the arrival is worth asking for. */
export function sideHangsOnArrival(path: RoutePath, timing: TripTiming, side: SideChoice): boolean {
  if (timing.tripSec !== undefined || side === "either") return false;
  const schedule = scheduleOf(path, timing);
  return LIKELY_SHARES.some((share) => {
    const { stretches } = plotCourse(path, {
      ...schedule,
      legsSec: schedule.legsSec.map((seconds) => seconds * share),
    });
    return judgeSides(sweepSun(groupIntoSpans(stretches), departureMsOf(timing))).side === otherSide(side);
  });
}
