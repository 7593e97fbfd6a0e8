import type { Exposure, Segment, TimedLeg } from "../../types/trip";
import { compassDeg, RAD, signedDeg } from "../angles";
import type { Course } from "../route/course";
import { apparentElevationDeg, SIN_FIRST_LIGHT } from "../sun/refraction";
import { groupIntoSpans, sunDuring, type Span } from "./spans";
import { sweepSun, type SunTotals } from "./sweep";
import { isoOf } from "./timing";

type SunInCabin = { relAngleDeg: number; elevationDeg: number; isUp: boolean };

/** Gives a course its departure time: the legs with their segments, and the sums over all of them. */
export function timeCourse(course: Course, departureMs: number): { legs: TimedLeg[]; totals: SunTotals } {
  const spans = groupIntoSpans(course.stretches);
  const sideSun = new Float64Array(course.stretches.length);
  const totals = sweepSun(spans, departureMs, sideSun);
  const suns = spans.flatMap((span) => sunAngles(span, departureMs));

  const legs = course.legs.map(({ points, durationSec, distanceM, startSec, range }, index): TimedLeg => {
    const segments: Segment[] = [];
    let start = points[0];
    let nextPoint = 1;
    for (let i = range[0]; i < range[1]; i++) {
      const stretch = course.stretches[i];
      const { relAngleDeg, elevationDeg, isUp } = suns[i];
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
        sunElevationDeg: elevationDeg,
        relAngleDeg,
        exposure: exposureOf(isUp, sideSun[i]),
        weight: stretch.covered ? 0 : Math.abs(sideSun[i]) * stretch.durationSec,
        covered: stretch.covered,
        start,
        end,
        innerPoints: [nextPoint, stretch.endPiece + 1],
      });
      start = end;
      nextPoint = stretch.endPiece + 1;
    }
    const startMs = departureMs + startSec * 1000;
    const endAt = isoOf(startMs + durationSec * 1000);
    return { index, points, durationSec, distanceM, startAt: isoOf(startMs), endAt, segments };
  });
  return { legs, totals };
}

function exposureOf(isUp: boolean, sideSun: number): Exposure {
  if (!isUp) return "none_night";
  if (sideSun === 0) return "ahead_behind";
  return sideSun > 0 ? "right" : "left";
}

function sunAngles(span: Span, departureMs: number): SunInCabin[] {
  const { x, y, z } = sunDuring(span, departureMs);
  return span.axes.map(({ upX, upY, upZ, rightX, rightY, rightZ }) => {
    const up = x * upX + y * upY + z * upZ;
    const right = x * rightX + y * rightY + z * rightZ;
    // The forward axis is up × right.
    const ahead =
      x * (upY * rightZ - upZ * rightY) + y * (upZ * rightX - upX * rightZ) + z * (upX * rightY - upY * rightX);
    return {
      relAngleDeg: signedDeg(Math.atan2(right, ahead) / RAD),
      elevationDeg: apparentElevationDeg(up, Math.sqrt(right * right + ahead * ahead)),
      isUp: up > SIN_FIRST_LIGHT,
    };
  });
}
