import { windingLeg } from "../../../testing/windingLeg";
import { at, grid, leg, ride, segmentsOf, sum } from "../testing/trips";

const cut = (...legs) => segmentsOf(ride(legs));
const rounded = (segments, field) => segments.map((segment) => Math.round(segment[field]));
const coveredSec = (segments) => sum(segments.map((segment) => (segment.covered ? segment.durationSec : 0)));

test("a slow leg is cut by time, and a fast one by length", () => {
  expect(rounded(cut(leg(grid([0, 0], [0, 500]), 2.5)), "durationSec")).toEqual([60, 60, 30]);
  expect(rounded(cut(leg(grid([0, 0], [0, 2500]), 1)), "distanceM")).toEqual([1000, 1000, 500]);
});

test("a leg of whole minutes ends without a sliver", () => {
  expect(rounded(cut(leg(grid([0, 0], [0, 500]), 3)), "durationSec")).toEqual([60, 60, 60]);
});

test("a swing of over 10° starts a segment, and a smaller one does not", () => {
  expect(rounded(cut(leg(grid([0, 0], [0, 100], [21, 200]), 0.5)), "bearingDeg")).toEqual([0, 12]);
  expect(cut(leg(grid([0, 0], [0, 100], [14, 200]), 0.5))).toHaveLength(1);
});

test("a winding road loses no time", () => {
  const road = windingLeg(5000, 20, 50);
  expect(sum(cut(road).map((segment) => segment.durationSec))).toBeCloseTo(road.durationSec, 6);
});

test.each([
  ["are scaled to the leg", [1, 3], [10, 30]],
  ["give way to lengths when all are 0", [0, 0], [20, 20]],
  ["give way to lengths when too small to scale", [1e-320, 0], [20, 20]],
  ["give way to lengths when their count is wrong", [5], [20, 20]],
])("piece times %s", (_, pieceDurationsSec, expected) => {
  const corner = leg(grid([0, 0], [0, 100], [100, 100]), 40 / 60, { pieceDurationsSec });
  expect(rounded(cut(corner), "durationSec")).toEqual(expected);
});

test("a wait keeps the heading, and at the start faces the way out", () => {
  const waits = leg(grid([0, 0], [0, 0], [100, 0], [100, 0]), 5, { pieceDurationsSec: [140, 20, 140] });
  expect(new Set(rounded(cut(waits), "bearingDeg"))).toEqual(new Set([90]));
});

test("a leg that never moves keeps the heading of the one before", () => {
  const segments = cut(leg(grid([0, 0], [100, 0]), 0.5), leg(grid([100, 0], [100, 0]), 0.5));
  expect(rounded(segments, "bearingDeg")).toEqual([90, 90]);
});

test("the date line is crossed the short way", () => {
  const segments = cut(leg([at(0, 179.99), at(0, -179.99)], 2));
  expect(sum(segments.map((segment) => segment.distanceM))).toBeCloseTo(2224, 0);
  expect(new Set(rounded(segments, "bearingDeg"))).toEqual(new Set([90]));
});

test("a long piece follows its great circle", () => {
  // Between two points at 45° N and 90° apart, the course starts at atan(√2).
  const bearings = rounded(cut(leg([at(45, 0), at(45, 90)], 600)), "bearingDeg");
  expect([bearings[0], bearings.at(-1)]).toEqual([55, 125]);
});

describe.each([
  ["short", 500],
  ["long", 30_000],
])("tunnels on %s pieces", (_, metres) => {
  const points = grid([0, 0], [0, metres], [0, 2 * metres], [0, 3 * metres]);

  test("are cut at their mouths, weigh 0 and light no seat", () => {
    const outcome = ride([leg(points, 10, { tunnels: [[1, 2]] })]);
    const segments = segmentsOf(outcome);
    expect(coveredSec(segments)).toBeCloseTo(200);
    expect(segments.filter((segment) => segment.covered !== (segment.weight === 0))).toEqual([]);
    expect(outcome.analysis.clockSec.right).toBeCloseTo(400);
    const underground = ride([leg(points, 10, { tunnels: [[0, 3]] })]);
    expect(underground.analysis).toMatchObject({ overallSide: "either", overallScore: 100, nightOnly: false });
    expect(sum(underground.seats.map((seat) => seat.sunMin))).toBe(0);
  });

  test.each([
    [[7, 9], 0],
    [[2, 9], 200],
    [[2, 1], 0],
  ])("cover only what of %j lies on the leg", (tunnel, seconds) => {
    expect(coveredSec(cut(leg(points, 10, { tunnels: [tunnel] })))).toBeCloseTo(seconds);
  });
});
