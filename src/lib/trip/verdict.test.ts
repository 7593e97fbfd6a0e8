import { judgeSides } from "./verdict";

test.each([
  [0, 0, "either", 100],
  [0, 0.001, "left", 100],
  [30, 10, "right", 75],
  [50, 50, "either", 50],
  [45, 55, "left", 55],
  [55, 45, "right", 55],
  [45.01, 54.99, "either", 54.99],
  [54.99, 45.01, "either", 54.99],
])("%d on the left and %d on the right is %s, %d", (left, right, side, score) => {
  expect(judgeSides({ left, right })).toEqual({ side, score: expect.closeTo(score, 6) });
});
