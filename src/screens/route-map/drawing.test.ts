import { grid, leg, ride } from "@/lib/testing/trips";
import { drawTrace, toSpot, traceOf } from "./drawing";

// 11 m to a point. In the morning the sun is on the right going north, and on the left coming back.
const SCALE = 1e-4;
const trace = traceOf(ride([leg(grid([0, 0], [0, 3000]), 3), leg(grid([0, 3000], [0, 0]), 3)]).legs);
const drawing = drawTrace(trace, SCALE);
const lightAt = (pointsEast, northM = 1500) =>
  trace.lights[drawing.segmentAt({ ...toSpot(grid([0, northM])[0], 0), x: pointsEast * SCALE })];

test("the line passes through each of the route's points, in order", () => {
  const points = grid([0, 0], [0, 300], [0, 600], [700, 600], [700, 100]);
  const [line] = traceOf(ride([leg(points, 2)]).legs).legs;
  const places = points.map((point) => toSpot(point, 0));
  const found = places.map(({ x, y }) => line.findIndex((spot) => Math.hypot(spot.x - x, spot.y - y) < 1e-9));
  expect([found[0], found.at(-1)]).toEqual([0, line.length - 1]);
  expect(found).toEqual([...new Set(found)].sort((a, b) => a - b));
});

test("a road that is taken twice shows both passes, side by side", () => {
  const eastOf = ({ light, lines }) => [light, Math.round(lines[0][1].x / SCALE)];
  expect(drawing.layers.map(eastOf)).toEqual([
    ["left", -3],
    ["right", 3],
  ]);
});

test("a tap finds the pass that is under it or beside it, and blank ground finds none", () => {
  expect([-20, -3, 3, 20, 40].map((east) => lightAt(east))).toEqual(["left", "left", "right", "right", undefined]);
  expect(lightAt(0, 4000)).toBeUndefined();
});

test("where two colours cross, a tap finds the one on top", () => {
  const crossing = traceOf(ride([leg(grid([0, 0], [0, 2000], [-1000, 1000], [1000, 1000]), 6)]).legs);
  const { layers, segmentAt } = drawTrace(crossing, SCALE);
  const { y } = toSpot(grid([0, 1000])[0], 0);
  expect(crossing.lights[segmentAt({ x: 3 * SCALE, y: y - 1.5 * SCALE })]).toBe(layers.at(-1).light);
});

test("a route over the date line stays in one piece", () => {
  const { min, max } = traceOf(
    ride([
      leg(
        [
          { lat: 0, lng: 179.985 },
          { lat: 0, lng: -179.985 },
        ],
        3,
      ),
    ]).legs,
  );
  expect(max.x - min.x).toBeCloseTo(0.03);
});
