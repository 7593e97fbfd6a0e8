import * as fc from "fast-check";
import { getPosition } from "suncalc";
import { anyInstant, between, SEEDED } from "../testing/arbitraries";
import { separationDeg } from "../testing/trips";
import { sunPosition } from "./position";
import { apparentElevationDeg, SIN_FIRST_LIGHT } from "./refraction";

test("agrees with suncalc wherever the sun is up", () => {
  const agrees = fc.property(anyInstant, between(-90, 90), between(-180, 180), (utcMs, lat, lng) => {
    const { azimuth, altitude } = getPosition(new Date(utcMs), lat, lng);
    fc.pre(altitude > 3);
    expect(separationDeg(sunPosition(utcMs, lat, lng), { azimuthDeg: azimuth, elevationDeg: altitude })).toBeLessThan(
      0.03,
    );
  });
  fc.assert(agrees, { ...SEEDED, numRuns: 1000 });
});

test("matches the worked example of NREL's SPA", () => {
  const sun = sunPosition(Date.parse("2003-10-17T12:30:30-07:00"), 39.742476, -105.1786);
  expect(separationDeg(sun, { azimuthDeg: 194.34024, elevationDeg: 90 - 50.11162 })).toBeLessThan(0.02);
});

test("refraction lifts a sun on the horizon by 1735″", () => {
  expect(apparentElevationDeg(0, 1)).toBeCloseTo(1735 / 3600, 6);
});

test("first light is where the refracted sun crosses 0°", () => {
  const elevationDeg = apparentElevationDeg(SIN_FIRST_LIGHT, Math.sqrt(1 - SIN_FIRST_LIGHT ** 2));
  expect(elevationDeg).toBeGreaterThan(0);
  expect(elevationDeg).toBeLessThan(1e-4);
});
