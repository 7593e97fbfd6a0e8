import { EQUATOR_MORNING, grid, leg, ride, segmentsOf } from "../testing/trips";

const train = (...legs) =>
  ride(
    legs.map((corners) => leg(grid(...corners), 10)),
    EQUATOR_MORNING,
    "train",
  );
const north = (...metres) => metres.map((each) => [0, each]);
const turnBy = (deg) => [
  ...north(0, 3000),
  [3000 * Math.sin((deg * Math.PI) / 180), 3000 + 3000 * Math.cos((deg * Math.PI) / 180)],
];

test.each([
  ["doubling back with 2 km on each side", north(0, 2010, 0), 1],
  ["a short run before", north(0, 1990, -5000), 0],
  ["a short run after", north(0, 5000, 3010), 0],
  ["a turn of 151°", turnBy(151), 1],
  ["a turn of 149°", turnBy(149), 0],
  ["a shunt back and on again", north(0, 5000, 4700, 9000), 0],
  ["a shunt that ends reversed", north(0, 5000, 4700, 4900, 0), 1],
  ["two reversals", north(0, 5000, 1000, 9000), 2],
  [
    "a hop to the next track",
    [
      [0, 0],
      [0, 5000],
      [8, 5000],
      [8, 0],
    ],
    1,
  ],
  [
    "a loop round",
    [
      [0, 0],
      [0, 5000],
      [400, 5000],
      [400, 0],
    ],
    0,
  ],
  ["repeated points at the buffer", north(0, 5000, 5000, 5000, 0), 1],
])("%s", (_, corners, count) => {
  expect(train(corners).reversalsMs).toHaveLength(count);
});

test("the carriage faces one way through two reversals", () => {
  const outcome = train(north(0, 5000, 1000, 9000));
  expect(new Set(segmentsOf(outcome).map((segment) => segment.exposure))).toEqual(new Set(["right"]));
});

test("a leg's card speaks as the train leaves its first station", () => {
  const { perLeg } = train(north(0, 5000, 0), north(0, -5000)).analysis;
  expect(perLeg).toMatchObject([
    { recommendedSide: "left", reversed: false },
    { recommendedSide: "right", reversed: true },
  ]);
});

test("a hop between tracks at the station still counts as leaving it reversed", () => {
  const { perLeg } = train(north(0, 5000), [
    [0, 5000],
    [8, 5000],
    [8, 0],
  ]).analysis;
  expect(perLeg[1]).toMatchObject({ recommendedSide: "right", reversed: true });
});

test("two stops on one spot of track are no reversal", () => {
  expect(
    train(north(5000, 0), north(0, 0), [
      [0, 0],
      [5000, 0],
    ]).reversalsMs,
  ).toEqual([]);
});
