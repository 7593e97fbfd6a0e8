import { sum } from "../testing/replies";
import { roadTimes } from "./roadTimes";

const road = (km, carKmh, traits = {}) => ({ metres: km * 1000, seconds: (km * 3600) / carKmh, ...traits });
const minutes = (vehicle, ...pieces) => sum(roadTimes(pieces, vehicle)) / 60;

test.each([4, 6, 8])("a town bus averages 15 to 20 km/h over %d km", (km) => {
  const kmh = (60 * km) / minutes("bus", road(km, 45));
  expect(kmh).toBeGreaterThanOrEqual(15);
  expect(kmh).toBeLessThanOrEqual(20);
});

test("a hop of two stops takes under three minutes", () => {
  expect(minutes("bus", road(0.8, 45))).toBeLessThan(3);
});

test("a coach keeps motorway speed, and loses time only in the towns at its ends", () => {
  const [, onMotorway] = roadTimes([road(5, 45), road(190, 115, { isMotorway: true }), road(5, 45)], "bus");
  expect((190 * 3600) / onMotorway).toBeGreaterThanOrEqual(90);
  expect(minutes("bus", road(5, 45), road(190, 115, { isMotorway: true }), road(5, 45))).toBeLessThan(150);
});

test("an auto does 45 km/h at most, a car keeps the router's time, and so does any vehicle on a ferry", () => {
  expect(minutes("auto", road(45, 90))).toBeCloseTo(60);
  expect(minutes("car", road(45, 90))).toBeCloseTo(30);
  for (const vehicle of ["bus", "auto"]) expect(minutes(vehicle, road(60, 60, { isFerry: true }))).toBeCloseTo(60);
});
