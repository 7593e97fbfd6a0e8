import { getTimes } from "suncalc";
import { sunEventsBetween } from "./events";

const DAY_MS = 86_400_000;

test.each([
  ["Kochi", 9.969, 76.291, "2027-03-20T00:00+05:30"],
  ["Sydney", -33.87, 151.21, "2027-12-21T00:00+11:00"],
  ["Anchorage", 61.22, -149.9, "2027-12-21T00:00-09:00"],
  ["Kiritimati", 1.87, -157.43, "2027-06-21T00:00+14:00"],
])("sunrise and sunset in %s are within 30 s of suncalc's", (_, lat, lng, midnight) => {
  const fromMs = Date.parse(midnight);
  const { sunrise, sunset } = getTimes(new Date(fromMs + DAY_MS / 2), lat, lng);
  const { sunriseMs, sunsetMs } = sunEventsBetween(fromMs, fromMs + DAY_MS, { lat, lng });
  expect(Math.abs(sunriseMs - sunrise)).toBeLessThan(30_000);
  expect(Math.abs(sunsetMs - sunset)).toBeLessThan(30_000);
});

test("an event outside the span is absent", () => {
  const events = sunEventsBetween(Date.parse("2027-03-20T12:00Z"), Date.parse("2027-03-20T23:00Z"), { lat: 0, lng: 0 });
  expect(events).toEqual({ sunriseMs: null, sunsetMs: expect.any(Number) });
});
