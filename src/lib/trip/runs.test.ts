import { grid, leg, ride } from "../testing/trips";
import { joinIntoRuns } from "./runs";

const points = grid([0, 0], [0, 1500], [0, 3000], [1500, 3000], [1500, 1500]);
const legs = [leg(points, 10, { tunnels: [[1, 2]] }), leg(grid([1500, 1500], [1500, 0]), 2.5)];

test("neighbours in one light join, but not across a stop", () => {
  const runs = joinIntoRuns(ride(legs).legs);
  expect(runs.map((run) => `${run.legIndex} ${run.light}`)).toEqual([
    "0 right",
    "0 tunnel",
    "0 ahead_behind",
    "0 left",
    "1 left",
  ]);
  expect(runs.map((run) => Math.round((run.endMs - run.startMs) / 1000))).toEqual([150, 150, 150, 150, 150]);
});

test("a tunnel at night is night", () => {
  expect(joinIntoRuns(ride(legs, "2027-03-20T23:00:00Z").legs).map((run) => run.light)).toEqual([
    "none_night",
    "none_night",
  ]);
});
