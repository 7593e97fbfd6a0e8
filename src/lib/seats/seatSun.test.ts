import { fixedSun } from "../testing/trips";
import { CABINS } from "./cabins";
import { sunPerSeat } from "./seatSun";

// One point, 1 m up in the middle of a 2 m cube, so each wall and the roof are 1 m away.
const CUBE = {
  halfWidth: 1,
  front: 1,
  back: -1,
  roof: 2,
  sideOpenings: [],
  frontOpening: null,
  backOpening: null,
  roofOpenings: [],
  seatBacks: { height: 0, y: [] },
  seats: [{ id: "middle", x: 0, y: 0 }],
  rider: [[0, 0, 1]],
};
const side = { sideOpenings: [{ y: [-0.5, 0.5], z: [1.2, 1.7] }] };
const pane = { x: [-0.5, 0.5], z: [1.2, 1.7] };
const skylight = { roofOpenings: [{ x: [-0.5, 0.5], y: [0.2, 0.8] }] };
const behindSeat = (height, y = 0.5) => ({ frontOpening: pane, seatBacks: { height, y: [y] } });

test.each([
  ["through a side window, 1.58 m up", side, 90, 30, 10],
  ["through the other side's", side, -90, 30, 10],
  ["not under the sill, 1.18 m up", side, 90, 10, 0],
  ["not over the window, 1.84 m up", side, 90, 40, 0],
  ["not past the window's end, 0.58 m forward", side, 60, 20, 0],
  ["through the windscreen", { frontOpening: pane }, 0, 30, 10],
  ["not through the windscreen from behind", { frontOpening: pane }, 180, 30, 0],
  ["through the rear window", { backOpening: pane }, 180, 30, 10],
  ["through the roof, 0.58 m forward", skylight, 0, 60, 10],
  ["not through the roof 0.58 m back", skylight, 180, 60, 0],
  ["not from the zenith", skylight, 0, 90, 0],
  ["over a seat back that it crosses 1.29 m up", behindSeat(1.25), 0, 30, 10],
  ["not through a taller one", behindSeat(1.35), 0, 30, 0],
  ["whatever stands behind", behindSeat(1.9, -0.5), 0, 30, 10],
])("sun comes %s", (_, openings, relAngleDeg, elevationDeg, minutes) => {
  expect(sunPerSeat({ ...CUBE, ...openings }, [fixedSun(relAngleDeg, elevationDeg)])[0].sunMin).toBeCloseTo(minutes);
});

test("sun dead behind counts, however its mean angle rounds", () => {
  for (let durationSec = 0.1; durationSec < 60; durationSec += 0.37) {
    const segments = [fixedSun(180, 30, { durationSec }), fixedSun(180, 30, { durationSec: 0.7 })];
    expect(sunPerSeat({ ...CUBE, backOpening: pane }, segments)[0].sunMin).toBeCloseTo((durationSec + 0.7) / 60, 6);
  }
});

test("a train at 46° lights eight points of the window rider and one of the next", () => {
  // A ray rises 1.036 m a metre. From the top of the head and the far shoulder it meets the wall at over 1.5 m,
  // above the window's 1.45 m; from the other eight points, between 0.78 m and 1.42 m.
  const minutes = (relAngleDeg) => sunPerSeat(CABINS.train, [fixedSun(relAngleDeg, 46)]).map((seat) => seat.sunMin);
  // From the aisle, only the near lap point gets under it, at 1.34 m.
  expect(minutes(90)).toEqual([0, 0, 1, 8]);
  expect(minutes(-90)).toEqual([8, 1, 0, 0]);
});

test("low sun crosses the whole bench of an auto", () => {
  expect(Math.min(...sunPerSeat(CABINS.auto, [fixedSun(80, 5)]).map((seat) => seat.sunMin))).toBeGreaterThan(8);
});

test("a cabin whose seats and openings are on one side only is traced as it is", () => {
  const seats = [
    { id: "near", x: 0.5, y: 0 },
    { id: "far", x: -0.2, y: 0 },
  ];
  const minutes = (cabin, sun) => sunPerSeat({ ...CUBE, seats, ...cabin }, [sun]).map(({ sunMin }) => sunMin);
  // At 45° a ray meets the right wall 1.5 m up from the near seat, and the roof from the far one.
  expect([minutes(side, fixedSun(90, 45)), minutes(side, fixedSun(-90, 30))]).toEqual([
    [10, 0],
    [0, 10],
  ]);
  expect(minutes({ frontOpening: { ...pane, x: [0.3, 0.9] } }, fixedSun(0, 30))).toEqual([10, 0]);
});
