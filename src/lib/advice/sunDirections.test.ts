import { grid, leg, ride } from "../testing/trips";
import { adviseRider } from "./advise";

test.each([
  ["north", [[0, 20_000]], [90]],
  ["west", [[-9000, 0]], [180]],
  [
    "north and back",
    [
      [0, 1000],
      [0, 0],
    ],
    [-90, 90],
  ],
])("going %s in the morning, the plan's sun stands where the sun is", (_, corners, anglesDeg) => {
  expect(adviseRider(ride([leg(grid([0, 0], ...corners), 10)]), null).sunAnglesDeg.map(Math.round)).toEqual(anglesDeg);
});
