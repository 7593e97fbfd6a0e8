import { at, draw, lengthKm, metres, tunnelKm, turnsBack } from "../testing/drawing";
import { sum } from "../testing/replies";
import { RAIL, ride, rideOn } from "../testing/railway";

// Two branches, from the north-west and the south-west, meet at a terminus.
const BRANCHES = [
  [RAIL, [0, 4], [20, 0]],
  [RAIL, [0, -4], [20, 0]],
  [RAIL, [20, 0], [21, 0]],
];

test("a ride starts and ends beside its places, either way, and keeps its tunnel", async () => {
  const ways = [
    [RAIL, [0, 0], [4, 0]],
    [`${RAIL},tunnel=yes`, [4, 0], [5, 0], [7, 0]],
    [RAIL, [7, 0], [12, 0]],
  ];
  for (const [from, to] of [
    [1, 11],
    [11, 1],
  ]) {
    const [leg] = await ride(ways, [from, 0.1], [to, -0.1]);
    expect(metres(leg.points[0], at(from, 0)) + metres(leg.points.at(-1), at(to, 0))).toBeLessThan(2);
    expect(leg.distanceM).toBeCloseTo(10_000, -1);
    expect(tunnelKm(leg)).toBeCloseTo(3, 2);
    expect(sum(leg.pieceDurationsSec)).toBeCloseTo(leg.durationSec, 6);
  }
});

test("a train goes the long way round before it turns back at points", async () => {
  const loop = [
    RAIL,
    [21, 0],
    [23, 1],
    [25, 1],
    [26, 0.3],
    [26.2, -0.5],
    [25.7, -1.2],
    [24.5, -1.5],
    [23, -1],
    [21, 0],
  ];
  const [leg] = await ride([...BRANCHES, loop], [0, 4], [0, -4]);
  expect(turnsBack(leg.points)).toEqual([]);
  expect(leg.distanceM).toBeGreaterThan(50_000);
});

test("it reverses where there is no other way", async () => {
  const [leg] = await ride(BRANCHES, [0, 4], [0, -4]);
  expect(turnsBack(leg.points)).toEqual([at(20, 0)]);
});

test("it reverses at a terminus that is a stop", async () => {
  const [into, out] = await ride(BRANCHES, [0, 4], [21, 0], [0, -4]);
  expect(out.points[0]).toEqual(into.points.at(-1));
  expect(turnsBack([...into.points, ...out.points.slice(1)])).toEqual([at(21, 0)]);
});

test("stops on the way give one leg each, with no turning back", async () => {
  const legs = await ride([[RAIL, [0, 0], [10, 0], [30, 0]]], [0, 0], [5, 0.1], [18, 0], [30, 0]);
  expect(legs.map(({ points }) => Math.round(lengthKm(points)))).toEqual([5, 13, 12]);
  expect(turnsBack(legs.flatMap(({ points }, i) => points.slice(i && 1)))).toEqual([]);
});

test("it boards the through line, though a dead end is nearer", async () => {
  const [leg] = await ride(
    [
      [RAIL, [0, 0], [10, 0]],
      [RAIL, [0, 0.1], [1, 0.1]],
    ],
    [0.5, 0.1],
    [10, 0],
  );
  expect(leg.distanceM).toBeCloseTo(9500, -1);
});

test("a limit in miles an hour is the same as that limit in kilometres", async () => {
  const seconds = async (limit) =>
    (await ride([[`${RAIL},maxspeed=${limit}`, [0, 0], [50, 0]]], [0, 0], [50, 0]))[0].durationSec;
  expect(await seconds("100%20%mph")).toBe(await seconds("161"));
  expect(await seconds("100")).toBeGreaterThanOrEqual(1800);
});

test.each([
  [
    "across a flat crossing",
    [
      [RAIL, [-20, 0], [0, 0], [20, 0]],
      [RAIL, [0, -20], [0, 0], [0, 20]],
    ],
    [-20, 0],
    [0, 20],
  ],
  ["from 25 km off the line", [[RAIL, [0, 0], [90, 0]]], [0, 25], [90, 0]],
  [
    "through a yard",
    [
      [RAIL, [0, 0], [9, 0]],
      [`${RAIL},service=yard`, [9, 0], [30, 0]],
    ],
    [0, 0],
    [30, 0],
  ],
  [
    "on a disused line",
    [
      [RAIL, [0, 0], [9, 0]],
      ["railway=disused", [9, 0], [30, 0]],
    ],
    [0, 0],
    [30, 0],
  ],
  ["on track farther off than the trip is long", [[RAIL, [0, 0], [9, 0]]], [1, 3], [2, 3]],
])("there is no ride %s", async (_, ways, from, to) => {
  expect(await ride(ways, from, to)).toBeNull();
});

test("a line that leaves the extract and comes back is not joined by a straight line", async () => {
  const line = draw([[RAIL, [0, 0], [10, 0], [15, 9], [20, 0], [30, 0]]]).located.at(-1);
  const clipped = [line.replace(/n3x[^,]+/, "n3xy")];
  expect(
    await rideOn(clipped, [
      [0, 0],
      [30, 0],
    ]),
  ).toBeNull();
  expect(
    await rideOn(clipped, [
      [20, 0],
      [30, 0],
    ]),
  ).toHaveLength(1);
});

test("two nodes at one position do not break the line", async () => {
  const [leg] = await ride(
    [
      [RAIL, [0, 0], [10, 0], [10, 1e-9]],
      [RAIL, [10, 1e-9], [20, 0]],
    ],
    [0, 0],
    [20, 0],
  );
  expect(leg.distanceM).toBeCloseTo(20_000, -1);
});
