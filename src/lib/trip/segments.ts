import type { Exposure, Segment, TimedLeg } from "../../types/trip";
import { compassDeg, RAD } from "../angles";
import { isoOf } from "../instants";
import type { Course } from "../route/course";
import { sunInCabin } from "./cabinSun";
import { groupIntoSpans } from "./spans";
import { sweepSun, type SunTotals } from "./sweep";

/** Gives a course its departure time: the legs with their segments, and the sums over all of them. */
export function timeCourse(course: Course, departureMs: number): { legs: TimedLeg[]; totals: SunTotals } {
  const spans = groupIntoSpans(course.stretches);
  const sideSun = new Float64Array(course.stretches.length);
  const totals = sweepSun(spans, departureMs, sideSun);
  const suns = sunInCabin(spans, departureMs);

  const legs = course.legs.map(
    ({ points, durationSec, distanceM, startSec, range, fromStation, toStation }, index): TimedLeg => {
      const segments: Segment[] = [];
      let start = points[0];
      let nextPoint = 1;
      for (let i = range[0]; i < range[1]; i++) {
        const stretch = course.stretches[i];
        const { relAngleDeg, sunElevationDeg, sunlitSec, isUp } = suns[i];
        const bearingDeg = compassDeg(Math.atan2(stretch.east, stretch.north) / RAD);
        const startMs = Math.round(departureMs + stretch.startSec * 1000);
        const end = { lat: stretch.endLat, lng: stretch.endLng };
        segments.push({
          startAt: isoOf(startMs),
          startMs,
          durationSec: stretch.durationSec,
          distanceM: stretch.distanceM,
          bearingDeg,
          sunAzimuthDeg: compassDeg(bearingDeg + relAngleDeg),
          sunElevationDeg,
          relAngleDeg,
          exposure: exposureOf(isUp, sideSun[i]),
          weight: Math.abs(sideSun[i]) * sunlitSec,
          covered: stretch.covered,
          onFerry: stretch.onFerry,
          sunlitSec,
          reversed: stretch.reversed,
          start,
          end,
          innerPoints: [nextPoint, stretch.endPiece + 1],
        });
        start = end;
        nextPoint = stretch.endPiece + 1;
      }
      const startMs = departureMs + startSec * 1000;
      const endAt = isoOf(startMs + durationSec * 1000);
      return {
        index,
        points,
        durationSec,
        distanceM,
        startAt: isoOf(startMs),
        endAt,
        segments,
        fromStation,
        toStation,
      };
    },
  );
  return { legs, totals };
}

function exposureOf(isUp: boolean, sideSun: number): Exposure {
  if (!isUp) return "none_night";
  if (sideSun === 0) return "ahead_behind";
  return sideSun > 0 ? "right" : "left";
}
