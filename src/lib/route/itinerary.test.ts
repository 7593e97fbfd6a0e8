import { grid } from "../testing/trips";
import { findPlaceClash, isSameItinerary, isSamePlace, reverseItinerary } from "./itinerary";

const [a, nearA, pastA, b, c] = grid([0, 0], [0, 49], [0, 51], [0, 5000], [5000, 0]);
const trip = (origin, ...rest) => ({ origin, stops: rest.slice(0, -1), destination: rest.at(-1), vehicle: "bus" });

test("the same place is the same id, or within 50 m", () => {
  expect(isSamePlace({ ...a, id: "x" }, { ...b, id: "x" })).toBe(true);
  expect(isSamePlace({ ...a, id: "x" }, { ...nearA, id: "y" })).toBe(true);
  expect(isSamePlace(a, pastA)).toBe(false);
});

test("ends and neighbours must differ, but a place may come round again", () => {
  expect(findPlaceClash(trip(a, b, nearA))).toBe("ends");
  expect(findPlaceClash(trip(a, nearA, b))).toBe("neighbours");
  expect(findPlaceClash(trip(a, b, b))).toBe("neighbours");
  expect(findPlaceClash(trip(a, b, a, c))).toBeNull();
});

test("a repeat search has the same places in order and the same vehicle", () => {
  expect(isSameItinerary(trip(a, b, c), trip(nearA, b, c))).toBe(true);
  for (const other of [trip(a, c, b), trip(a, b), trip(a, b, c, b), { ...trip(a, b, c), vehicle: "car" }]) {
    expect(isSameItinerary(trip(a, b, c), other)).toBe(false);
  }
});

test("the way back takes the stops in reverse", () => {
  const outward = trip(a, b, c, pastA);
  expect(reverseItinerary(outward)).toEqual(trip(pastA, c, b, a));
  expect(outward.stops).toEqual([b, c]);
});
