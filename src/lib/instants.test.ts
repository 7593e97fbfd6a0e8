import * as fc from "fast-check";
import { isoOf } from "./instants";
import { SEEDED } from "./testing/arbitraries";

test("instants are written as Date writes them, whichever came before", () => {
  const start = fc.integer({ min: -1e12, max: 5e12 });
  const steps = fc.array(fc.double({ min: -4e6, max: 4e6, noNaN: true }), { minLength: 5 });
  const asDate = fc.property(start, steps, (startMs, stepsMs) => {
    for (const stepMs of stepsMs)
      expect(isoOf(startMs + stepMs)).toBe(new Date(Math.round(startMs + stepMs)).toISOString());
  });
  fc.assert(asDate, SEEDED);
  expect(isoOf(Date.UTC(2027, 0, 1) - 0.4)).toBe("2027-01-01T00:00:00.000Z");
});
