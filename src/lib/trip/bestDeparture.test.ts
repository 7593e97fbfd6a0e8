import { pickBestDeparture } from "./bestDeparture";

const point = (score, sideSunSec, nightOnly = false) => ({ score, sideSunSec, nightOnly });

test.each([
  ["the highest score", [point(90, 900), point(80, 1), point(70, 1)], 0, "score"],
  ["the least side sun among equal rounded scores", [point(100, 50), point(100, 90), point(99.6, 10)], 2, "sideSun"],
  [
    "the nearest to the departure",
    [point(100, 0), point(60, 9), point(60, 9), point(100, 0), point(100, 0)],
    3,
    "nearness",
  ],
  ["the earlier of two as near", [point(100, 0), point(60, 9), point(100, 0)], 0, "nearness"],
  ["the only one", [point(60, 9)], 0, "score"],
])("picks %s", (_, points, index, wonBy) => {
  const best = pickBestDeparture(points);
  expect([points.indexOf(best.point), best.wonBy, best.inDaylight]).toEqual([index, wonBy, undefined]);
});

test("a dark winner comes with the best in daylight, if there is one", () => {
  const points = [point(80, 9), point(95, 99), point(100, 0, true)];
  expect(pickBestDeparture(points)).toMatchObject({ point: points[2], inDaylight: points[1] });
  expect(pickBestDeparture([points[2]]).inDaylight).toBeUndefined();
});
