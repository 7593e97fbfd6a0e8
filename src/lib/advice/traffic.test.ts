import { trafficSideFor } from "./traffic";

test.each([
  ["auto", "IN", "left"],
  ["auto", "gb", "left"],
  ["auto", "DE", "right"],
  ["auto", null, null],
  ["right", "IN", "right"],
  ["left", null, "left"],
])("traffic set to %s in %s keeps %s", (choice, countryCode, side) => {
  expect(trafficSideFor(choice, countryCode)).toBe(side);
});
