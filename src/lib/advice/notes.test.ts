import { getTimes } from "suncalc";
import { fixedSun, grid, leg, ride, segmentsOf } from "../testing/trips";
import { findNotes } from "./notes";

const MINUTE_MS = 60_000;

const notesOn = (segments, vehicle = "auto") =>
  findNotes({ vehicle, side: "left", segments, moves: null, reversalsMs: [] });

/** One leg from spells of minutes, angle from the front, and elevation. */
function notesFor(...spells) {
  let startMs = 0;
  const segments = spells.map(([minutes, relAngleDeg, elevationDeg, extra]) => {
    const segment = fixedSun(relAngleDeg, elevationDeg, { startMs, durationSec: minutes * 60, ...extra });
    startMs += minutes * MINUTE_MS;
    return segment;
  });
  return notesOn(segments);
}

test.each([
  ["5 min at 15°", [[5, 90, 15]], ["lowSun"]],
  ["under 5 min", [[4.9, 90, 15]], []],
  ["over 15°", [[30, 90, 15.1]], []],
  ["low sun over a tunnel", [[30, 20, 10, { covered: true }]], []],
  ["low sun at 30° from ahead", [[5, -30, 10]], ["glare"]],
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
])("%s", (_, spells, kinds) => {
  expect(notesFor(...spells).map((note) => note.kind)).toEqual(kinds);
});

test("glare that reaches no seat gets no note", () => {
  expect(notesOn([fixedSun(0, 10)], "train")).toEqual([]);
});

test("a sunrise that falls before the departure is not said to be on the way", () => {
  // The sun's upper edge rises at 06:04, and its centre a minute and a half later.
  const segments = segmentsOf(ride([leg(grid([0, 0], [0, 500]), 3)], "2027-03-20T06:04:30Z"));
  expect([segments[0].exposure, notesOn(segments)]).toEqual(["none_night", []]);
});

test("low sun at dawn and at dusk is not one spell", () => {
  const notes = notesFor([10, 90, 10], [600, 0, 40], [12, -90, 10]);
  expect(notes).toEqual([{ kind: "lowSun", side: null, fromMs: 610 * MINUTE_MS, toMs: 622 * MINUTE_MS }]);
});

test.each([
  ["sunrise", "05:30"],
  ["sunset", "17:40"],
])("a %s on the way has its almanac time", (kind, time) => {
  const note = notesOn(segmentsOf(ride([leg(grid([0, 0], [0, 5000]), 60)], `2027-03-20T${time}:00Z`))).find(
    (each) => each.kind === kind,
  );
  expect(Math.abs(note.atMs - getTimes(new Date("2027-03-20T12:00Z"), 0, 0)[kind])).toBeLessThan(30_000);
});
