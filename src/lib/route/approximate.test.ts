import { at, grid, leg, pathOf, ride, segmentsOf } from "../testing/trips";
import { backwardsPath, straightPath } from "./approximate";

test.each([
  ["bus", 40],
  ["train", 70],
  ["car", 60],
  ["auto", 25],
])("a straight %s path runs at %i km/h", (vehicle, kmh) => {
  const path = straightPath({ origin: at(0, 0), stops: [at(1, 0)], destination: at(1, 1), vehicle });
  expect(path.approximate).toBe(true);
  expect(path.legs.map((each) => each.points)).toEqual([
    [at(0, 0), at(1, 0)],
    [at(1, 0), at(1, 1)],
  ]);
  expect(path.legs[0]).toMatchObject({ distanceM: 111_195, durationSec: Math.round((111.195 / kmh) * 3600) });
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
