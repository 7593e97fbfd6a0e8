import * as fc from "fast-check";
import { adviseRider, analyseTrip, markedSeatOf, metresBetween, scanDepartures, scanSeats, sunPosition } from "./index";
import { anyPath, anyTiming, between, ordinaryPath, SEEDED } from "./testing/arbitraries";
import { grid, leg, ride, segmentsOf, separationDeg, sum } from "./testing/trips";

const RAD = Math.PI / 180;
const forAll = (...args) => fc.assert(fc.property(...args), SEEDED);
const wrapped = (deg) => ((((deg + 180) % 360) + 360) % 360) - 180;
const isFiniteThroughout = (value) =>
  typeof value === "number"
    ? Number.isFinite(value)
    : typeof value !== "object" || Object.values(value ?? {}).every(isFiniteThroughout);

test("mirroring a route in the sun's plane swaps the sides and the seats", () => {
  // At this equinox the sun stays over the equator, which is then the mirror.
  const departureAt = "2027-03-20T20:00:00Z";
  const corner = fc.tuple(between(-200, 200), between(-200, 200));
  forAll(fc.array(corner, { minLength: 3, maxLength: 8 }), anyTiming, (corners, { vehicle }) => {
    const [outcome, mirrored] = [1, -1].map((sign) => {
      const points = grid(...corners.map(([east, north]) => [east * 50 - 7_500_000, north * 50 * sign]));
      return ride([leg(points, 50)], departureAt, vehicle);
    });
    const { left, right } = outcome.analysis.weightedSec;
    expect(Math.abs(mirrored.analysis.weightedSec.left - right)).toBeLessThan(15);
    expect(Math.abs(mirrored.analysis.weightedSec.right - left)).toBeLessThan(15);
    const swap = (text) => text.replace(/left|right/, (side) => (side === "left" ? "right" : "left"));
    expect(mirrored.analysis.overallSide).toBe(swap(outcome.analysis.overallSide));
    for (const { id, sunMin } of outcome.seats) {
      // Rays are shared within 3° of sky, so seats match to 5% of the trip.
      expect(Math.abs(mirrored.seats.find((seat) => seat.id === swap(id)).sunMin - sunMin)).toBeLessThan(2.5);
    }
  });
});

test("segments add up to their leg, join end to end, and stay within 60 s and 1 km", () => {
  forAll(ordinaryPath, anyTiming, (path, timing) => {
    let clockMs = Date.parse(timing.departureAt);
    analyseTrip(path, timing).legs.forEach(({ segments, startAt, endAt }, index) => {
      const { points, durationSec } = path.legs[index];
      const metres = sum(points.slice(1).map((point, i) => metresBetween(points[i], point)));
      expect(sum(segments.map((each) => each.durationSec))).toBeCloseTo(durationSec, 5);
      expect(sum(segments.map((each) => each.distanceM))).toBeCloseTo(metres, 0);
      expect(Math.max(...segments.map((each) => each.durationSec))).toBeLessThanOrEqual(60);
      expect(Math.max(...segments.map((each) => metresBetween(each.start, each.end)))).toBeLessThanOrEqual(1000.5);
      expect(Math.max(...segments.map((each) => each.distanceM))).toBeLessThanOrEqual(1000);
      expect(metresBetween(segments.at(-1).end, points.at(-1))).toBeLessThan(0.001);
      expect([Date.parse(startAt), Date.parse(endAt)]).toEqual([clockMs, clockMs + durationSec * 1000]);
      let nextMs = clockMs;
      for (const segment of segments) {
        expect(Math.abs(segment.startMs - nextMs)).toBeLessThanOrEqual(1);
        nextMs += segment.durationSec * 1000;
      }
      clockMs += durationSec * 1000;
    });
  });
});

test("no valid route gives NaN, at the poles and the date line either", () => {
  forAll(anyPath, anyTiming, (path, timing) => {
    const outcome = analyseTrip(path, timing);
    const scan = scanDepartures(path, timing, { windowHours: 12, stepMin: 180 });
    expect(isFiniteThroughout([outcome, scan, adviseRider(outcome, "left")])).toBe(true);
    expect(Math.max(...outcome.seats.map((seat) => seat.sunMin * 60))).toBeLessThan(
      outcome.analysis.durationSec + 1e-6,
    );
  });
});

test("each segment obeys the spec's formulas, with the sun of its middle", () => {
  forAll(ordinaryPath, anyTiming, (path, timing) => {
    const broken = segmentsOf(analyseTrip(path, timing)).filter((segment) => {
      const { start, end, durationSec, relAngleDeg, bearingDeg, sunAzimuthDeg, sunElevationDeg, covered } = segment;
      const [lat, lng] = [(start.lat + end.lat) / 2, start.lng + wrapped(end.lng - start.lng) / 2];
      const sun = sunPosition(segment.startMs + durationSec * 500, lat, lng);
      const onSide = Math.abs(relAngleDeg) > 15 && Math.abs(relAngleDeg) < 165;
      const exposure =
        sunElevationDeg <= 0 ? "none_night" : !onSide ? "ahead_behind" : relAngleDeg > 0 ? "right" : "left";
      const share =
        onSide && sunElevationDeg > 0 && !covered
          ? Math.sin(sunElevationDeg * RAD) * Math.abs(Math.sin(relAngleDeg * RAD))
          : 0;
      return !(
        separationDeg(sun, { azimuthDeg: sunAzimuthDeg, elevationDeg: sunElevationDeg }) < 0.006 &&
        Math.abs(wrapped(sunAzimuthDeg - bearingDeg - relAngleDeg)) < 1e-6 &&
        bearingDeg >= 0 &&
        bearingDeg < 360 &&
        relAngleDeg > -180 &&
        relAngleDeg <= 180 &&
        segment.exposure === exposure &&
        Math.abs(segment.weight - durationSec * share) < 1e-4
      );
    });
    expect(broken).toEqual([]);
  });
});

test("the totals are the sums of the segments", () => {
  forAll(ordinaryPath, anyTiming, (path, timing) => {
    const outcome = analyseTrip(path, timing);
    const segments = segmentsOf(outcome);
    for (const side of ["left", "right"]) {
      const lit = segments.filter((segment) => segment.exposure === side && !segment.covered);
      expect(outcome.analysis.weightedSec[side]).toBeCloseTo(sum(lit.map((each) => each.weight)), 6);
      expect(outcome.analysis.clockSec[side]).toBeCloseTo(sum(lit.map((each) => each.durationSec)), 6);
    }
    expect(outcome.analysis.nightOnly).toBe(segments.every((segment) => segment.exposure === "none_night"));
  });
});

test("every point of a scan, and a compared seat, is what Result shows for that time", () => {
  forAll(anyPath, anyTiming, (path, timing) => {
    for (const point of scanSeats(path, timing, { windowHours: 8, stepMin: 240 })) {
      const outcome = analyseTrip(path, { ...timing, departureAt: point.departureAt });
      const { analysis } = outcome;
      expect(point).toMatchObject({
        side: analysis.overallSide,
        score: analysis.overallScore,
        nightOnly: analysis.nightOnly,
        sunless: analysis.sunless,
        seat: adviseRider(outcome, null).marked ?? {},
      });
      expect(markedSeatOf(outcome)).toEqual(adviseRider(outcome, null).marked);
    }
  });
});
