import { at, grid, leg, pathOf, ride, segmentsOf } from "../testing/trips";
import { backwardsPath, straightPath } from "./approximate";

test("a straight path has one leg for each hop", () => {
  const path = straightPath({ origin: at(0, 0), stops: [at(1, 0)], destination: at(1, 1), vehicle: "bus" });
  expect(path).toMatchObject({
    approximate: true,
    legs: [{ points: [at(0, 0), at(1, 0)], distanceM: 111_195 }, { points: [at(1, 0), at(1, 1)] }],
  });
});

test.each([
  ["a hop of two stops by bus", "bus", 0.6, 1, 4],
  ["a bus across town", "bus", 3, 12, 20],
  ["a coach between cities", "bus", 300, 240, 360],
  ["a suburban train", "train", 20, 20, 35],
  ["a day's train", "train", 600, 360, 600],
])("%s takes about as long as timetables say", (_, vehicle, km, leastMin, mostMin) => {
  const [origin, destination] = grid([0, 0], [0, km * 1000]);
  const minutes = straightPath({ origin, stops: [], destination, vehicle }).legs[0].durationSec / 60;
  expect(minutes).toBeGreaterThan(leastMin);
  expect(minutes).toBeLessThan(mostMin);
});

describe("backwardsPath", () => {
  const [a, b, c, d, e] = grid([0, 0], [0, 100], [0, 200], [0, 300], [0, 400]);

  test("turns legs, points, times and tunnels round, and leaves the outward path alone", () => {
    const outward = pathOf(
      leg([a, b, c, d], 1, { pieceDurationsSec: [10, 20, 30], tunnels: [[0, 1]] }),
      leg([d, e], 2),
    );
    const before = JSON.stringify(outward);
    expect(backwardsPath(outward)).toEqual({
      approximate: true,
      legs: [leg([e, d], 2), leg([d, c, b, a], 1, { pieceDurationsSec: [30, 20, 10], tunnels: [[2, 3]] })],
    });
    expect(JSON.stringify(outward)).toBe(before);
  });

  test("keeps a tunnel that runs past the last point", () => {
    const { legs } = backwardsPath(pathOf(leg([a, b, c, d], 0.5, { tunnels: [[2, 4]] })));
    expect(segmentsOf(ride(legs)).map((segment) => segment.covered)).toEqual([true, false]);
  });
});
