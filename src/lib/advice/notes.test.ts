import { getTimes } from "suncalc";
import { fixedSun, grid, leg, ride } from "../testing/trips";
import { findNotes } from "./notes";

const MINUTE_MS = 60_000;

/** One leg from spells of minutes, angle from the front, and elevation. */
function notesFor(...spells) {
  let startMs = 0;
  const segments = spells.map(([minutes, relAngleDeg, elevationDeg, extra]) => {
    const segment = fixedSun(relAngleDeg, elevationDeg, { startMs, durationSec: minutes * 60, ...extra });
    startMs += minutes * MINUTE_MS;
    return segment;
  });
  return findNotes({ legs: [{ index: 0, segments }], reversalsMs: [] });
}

test.each([
  ["5 min at 15°", [[5, 90, 15]], ["lowSun"]],
  ["under 5 min", [[4.9, 90, 15]], []],
  ["over 15°", [[30, 90, 15.1]], []],
  ["low sun over a tunnel", [[30, 20, 10, { covered: true }]], []],
  ["low sun at 30° from ahead", [[5, -30, 10]], ["glare", "lowSun"]],
  ["low sun at 31°", [[5, -31, 10]], ["lowSun"]],
  ["low sun behind", [[30, 180, 10]], []],
  [
    "70° for half of the time",
    [
      [10, 90, 70],
      [10, 90, 60],
    ],
    ["highSun"],
  ],
  [
    "70° for less",
    [
      [10, 90, 70],
      [11, 90, 60],
    ],
    [],
  ],
  [
    "15 min on each side",
    [
      [15, 90, 40],
      [15, -90, 40],
    ],
    ["changeSides"],
  ],
  [
    "14 min on one side",
    [
      [60, 90, 40],
      [14, -90, 40],
    ],
    [],
  ],
  ["sides that keep swapping", Array.from({ length: 60 }, (_, i) => [2, i % 2 ? 90 : -90, 40]), []],
])("%s", (_, spells, kinds) => {
  expect(notesFor(...spells).map((note) => note.kind)).toEqual(kinds);
});

test("exactly 15 minutes on each side count, however they were cut", () => {
  const outcome = ride([leg(grid([0, 0], [0, 5000], [0, 0]), 30, { pieceDurationsSec: [900, 900] })]);
  expect(findNotes(outcome).map((note) => note.kind)).toEqual(["changeSides"]);
});

test("a change of sides names its moment and the side to move to", () => {
  expect(notesFor([20, 90, 40], [5, 0, 40], [30, -90, 40])).toEqual([
    { kind: "changeSides", atMs: 25 * MINUTE_MS, side: "right" },
  ]);
});

test("low sun at dawn and at dusk is not one spell", () => {
  const notes = notesFor([10, 90, 10], [600, 0, 40], [12, -90, 10]);
  expect(notes).toEqual([{ kind: "lowSun", side: "left", fromMs: 610 * MINUTE_MS, toMs: 622 * MINUTE_MS }]);
});

test.each([
  ["sunrise", "05:30"],
  ["sunset", "17:40"],
])("a %s on the way has its almanac time", (kind, time) => {
  const note = findNotes(ride([leg(grid([0, 0], [0, 5000]), 60)], `2027-03-20T${time}:00Z`)).find(
    (each) => each.kind === kind,
  );
  expect(Math.abs(note.atMs - getTimes(new Date("2027-03-20T12:00Z"), 0, 0)[kind])).toBeLessThan(30_000);
});
