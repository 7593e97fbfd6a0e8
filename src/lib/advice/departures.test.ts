import { pickBestDeparture } from "./departures";

const NOON = Date.parse("2027-03-20T12:00Z");
const HOUR = 3_600_000;

/** Candidates an hour apart round noon, each `[score, minutes on the seat, dark]`. */
function pick(candidates, nowMs = 0) {
  const departures = candidates.map(([score, sunMin, nightOnly = false], i) => ({
    departureAt: new Date(NOON + (i - (candidates.length - 1) / 2) * HOUR).toISOString(),
    score,
    nightOnly,
    seat: { sunMin },
  }));
  const { wonBy, gone, ...named } = pickBestDeparture(departures, nowMs);
  return {
    wonBy,
    gone: gone.length,
    ...Object.fromEntries(Object.entries(named).map(([name, each]) => [name, departures.indexOf(each)])),
  };
}

test.each([
  [
    "the highest score",
    [
      [90, 3],
      [80, 1],
      [70, 1],
    ],
    { top: 0, advised: 0, wonBy: "score", leastSun: -1 },
  ],
  [
    "the fewest minutes among equal rounded scores",
    [
      [100, 5],
      [100, 9],
      [99.6, 1],
    ],
    { top: 2, wonBy: "seatSun" },
  ],
  [
    "the nearest among equal whole minutes",
    [
      [100, 0.6],
      [60, 9],
      [60, 9],
      [100, 1.4],
      [100, 1],
    ],
    { top: 3, wonBy: "nearness" },
  ],
  [
    "a time that saves the seat five minutes, too",
    [
      [100, 11],
      [90, 6],
      [80, 7],
    ],
    { advised: 0, leastSun: 1 },
  ],
  [
    "the best in daylight beside a dark winner",
    [
      [80, 9],
      [95, 9],
      [100, 0, true],
    ],
    { top: 2, inDaylight: 1 },
  ],
])("picks %s", (_, candidates, expected) => {
  expect(pick(candidates)).toMatchObject(expected);
});

describe("two minutes before the departure", () => {
  const nowMs = NOON - 120_000;

  test("a past time loses a tie", () => {
    expect(
      pick(
        [
          [100, 0],
          [90, 0],
          [100, 4],
        ],
        nowMs,
      ),
    ).toMatchObject({ top: 2, advised: 2, gone: 1 });
  });

  test("a past time with the top score stays marked, and another is advised", () => {
    expect(
      pick(
        [
          [100, 0],
          [80, 9],
          [90, 9],
        ],
        nowMs,
      ),
    ).toMatchObject({ top: 0, advised: 2, leastSun: -1 });
  });
});

test("on a trip that is itself past, no time is set apart as gone", () => {
  expect(
    pick(
      [
        [100, 0],
        [80, 9],
        [90, 9],
      ],
      NOON + HOUR / 2,
    ),
  ).toMatchObject({ advised: 0, gone: 0 });
});
