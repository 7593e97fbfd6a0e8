import { KOCHI, leg, pathOf, THRISSUR } from "../testing/trips";
import { scanDepartures } from "./scan";

const timing = { departureAt: "2027-03-20T12:00:00+05:30", vehicle: "bus" };
const scan = (windowHours, stepMin) =>
  scanDepartures(pathOf(leg([KOCHI, THRISSUR], 90)), timing, { windowHours, stepMin });

test.each([
  [6, 30, 13],
  [12, 30, 25],
  [6, 15, 25],
  [1, 60, 1],
  [3, 60, 3],
  [1, 15, 5],
])("%i h in steps of %i min gives %i candidates round the departure", (windowHours, stepMin, count) => {
  const minutes = scan(windowHours, stepMin).points.map(
    (point) => (Date.parse(point.departureAt) - Date.parse(timing.departureAt)) / 60_000,
  );
  expect(minutes).toEqual(Array.from({ length: count }, (_, i) => (i - (count - 1) / 2) * stepMin));
});

test("the window is the whole span, and the side follows the sun across it", () => {
  const { windowStart, windowEnd, points } = scan(6, 30);
  expect([windowStart, windowEnd]).toEqual(["2027-03-20T03:30:00.000Z", "2027-03-20T09:30:00.000Z"]);
  expect([points[0].side, points[12].side]).toEqual(["left", "right"]);
});

test.each([
  [7, 15],
  [13, 30],
  [6, 0],
  [-6, -30],
  [-1, 30],
  [NaN, 30],
])("refuses %d h in steps of %d min", (hours, stepMin) => {
  expect(() => scan(hours, stepMin)).toThrow(/1 to 25/);
});
