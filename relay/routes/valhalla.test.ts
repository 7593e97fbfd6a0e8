import { at } from "../testing/drawing";
import { sum, trip, valhallaReply } from "../testing/replies";
import { readValhallaReply } from "./valhalla";

const line = (count) => Array.from({ length: count }, (_, i) => at(i, 0));
const read = (points, legs, stops = legs.length - 1) =>
  readValhallaReply(valhallaReply(points, legs), trip({ stops: line(stops) }));
const tunnel = (index) => ({ geometry_index: index, classes: ["toll", "tunnel"] });

test("a turn's time goes to the piece after it", () => {
  const [leg] = read(line(4), [{ times: [10, 20, 30], intersections: [{ geometry_index: 1, turn_duration: 9 }] }]);
  expect(leg).toMatchObject({ durationSec: 69, pieceDurationsSec: [10, 29, 30] });
});

test.each([[[0.333, 7.777, 1.111]], [[0, 0, 0]]])("pieces of %j s add up to the leg's duration", (times) => {
  const [leg] = read(line(4), [{ times }]);
  expect(leg.durationSec).toBeGreaterThan(0);
  expect(sum(leg.pieceDurationsSec)).toBeCloseTo(leg.durationSec, 6);
});

test("legs share the stop's point, and tunnels count from each leg's start", () => {
  const points = line(8);
  const legs = read(points, [
    { times: [1, 1, 1, 1], intersections: [{ geometry_index: 0 }, tunnel(1), tunnel(2), { geometry_index: 3 }] },
    { times: [1, 1, 1], intersections: [tunnel(0), { geometry_index: 1 }, tunnel(2)] },
  ]);
  expect(legs.map((leg) => leg.points)).toEqual([points.slice(0, 5), points.slice(4)]);
  expect(legs.map((leg) => leg.tunnels.join(" "))).toEqual(["1,3", "0,1 2,3"]);
});

test("places that snap to one point have no route", () => {
  expect(read([at(0, 0), at(0, 0)], [{ times: [0], distance: 0 }])).toBeNull();
});

test.each([
  ["too few points", line(2), [{ times: [1, 1] }], 0],
  ["too many points", line(4), [{ times: [1, 1] }], 0],
  ["a leg missing", line(3), [{ times: [1, 1] }], 1],
  ["a negative time", line(3), [{ times: [5, -1] }], 0],
  ["a time of years", line(2), [{ times: [1e9] }], 0],
  ["a point off the globe", [at(0, 0), { lat: 91, lng: 0 }], [{ times: [1] }], 0],
])("a reply with %s is a failure", (_, points, legs, stops) => {
  expect(() => read(points, legs, stops)).toThrow();
});
