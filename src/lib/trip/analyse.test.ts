import { sunPosition } from "../sun/position";
import { at, EQUATOR_MORNING, grid, leg, ride, segmentsOf } from "../testing/trips";

const road = leg(grid([0, 0], [0, 5000]), 10);

test.each([
  [14.9, "ahead_behind"],
  [15.1, "right"],
  [164.9, "right"],
  [165.1, "ahead_behind"],
  [-14.9, "ahead_behind"],
  [-15.1, "left"],
  [-164.9, "left"],
  [-165.1, "ahead_behind"],
])("sun at %d° from the front is %s", (relAngleDeg, exposure) => {
  const bearing = ((sunPosition(Date.parse(EQUATOR_MORNING), 0, 0).azimuthDeg - relAngleDeg) * Math.PI) / 180;
  const [segment] = segmentsOf(ride([leg(grid([0, 0], [Math.sin(bearing) * 10, Math.cos(bearing) * 10]), 0.1)]));
  expect(segment).toMatchObject({ exposure, relAngleDeg: expect.closeTo(relAngleDeg, 1) });
});

test("legs are judged alone, and combined by weight", () => {
  const { analysis } = ride([road, leg(grid([0, 5000], [0, -9000]), 40), leg(grid([0, -9000], [9000, -9000]), 5)]);
  expect(analysis.perLeg.map((each) => each.recommendedSide)).toEqual(["left", "right", "either"]);
  expect(analysis).toMatchObject({ overallSide: "right", durationSec: 55 * 60 });
});

test("one dark leg does not make the trip dark", () => {
  const { analysis } = ride([road, leg([road.points[1], at(1, 0)], 120)], "2027-03-20T05:00:00Z");
  expect([...analysis.perLeg.map((each) => each.nightOnly), analysis.nightOnly]).toEqual([true, false, false]);
});

test.each(["2027-03-20T08:00", "2027-03-20", "soon", "2027-13-20T08:00Z"])("refuses the time %j", (departureAt) => {
  expect(() => ride([road], departureAt)).toThrow(/zone offset/);
});

test("refuses an unknown vehicle", () => {
  expect(() => ride([road], EQUATOR_MORNING, "boat")).toThrow(/bus, train, car, auto/);
});
