// Best time, Compare and the return trip.
import { expect, test } from "./rider";

test("check 5: the return trip reverses the places, leaves an hour after arrival, and minds that arrival", async ({
  rider,
}) => {
  await rider.followLegs(90);
  await rider.plan();
  await rider.tap("Return trip");
  await expect(rider.text("Thrissur to Kochi")).toBeVisible();
  await expect(rider.field("Departure")).toHaveValue("2027-03-20T10:30");
  await rider.setTime("2027-03-20T09:00");
  await expect(rider.text("This is before the outward trip arrives, at 09:30.")).toBeVisible();
});

test("a refused return leads to the form", async ({ page, rider }) => {
  await rider.plan();
  await page.route("**/api/route", (route) => route.fulfill({ status: 404, json: { error: "no-route" } }));
  await rider.tap("Return trip");
  await rider.tap("Change the trip");
  await expect(rider.button("From, Thrissur")).toBeVisible();
});

test("check 6: Compare refuses a duplicate and a fourth time, keeps its times, and opens each", async ({ rider }) => {
  await rider.plan();
  await rider.tap("Compare");
  await rider.setTime("2027-03-20T08:00", "Another time");
  await rider.tap("Add");
  await expect(rider.text("That time is already in the comparison.")).toBeVisible();
  await rider.setTime("2027-03-20T15:00", "Another time");
  for (let taps = 0; taps < 3; taps++) await rider.tap("Add");
  await expect(rider.text(/up to three times/)).toBeVisible();
  await expect(rider.part("comparison")).toContainText("LeftRightRight");
  await rider.tap("Back");
  await rider.tap("Compare");
  await expect(rider.part("compare-column")).toHaveText(["08:00", "15:00", "16:00"]);
  await rider.tap("Open 15:00");
  await expect(rider.part("headline")).toHaveText("Sit on the RIGHT");
});

test("on a short trip, Compare's figures bear out Either, and fit at 320 wide", async ({ page, rider }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const points = [10, 10.0135, 10.001].map((lat) => ({ lat, lng: 76.3 }));
  await rider.followPath({ approximate: false, legs: [{ points, durationSec: 660, distanceM: 2900 }] });
  await rider.plan({ at: "2027-03-20T07:30" });
  await rider.tap("Compare");
  const [, left, right] = /Either.*left, weighted([\d.]+) min.*right, weighted([\d.]+) min/.exec(
    await rider.part("comparison").textContent(),
  );
  expect(Math.abs(left - right)).toBeLessThan(0.1 * (+left + +right));
  for (let taps = 0; taps < 2; taps++) await rider.tap("Add");
  expect(
    await rider
      .part("comparison")
      .evaluate(
        (table) =>
          [...table.querySelectorAll("*")].filter(
            (each) => each.scrollWidth > each.clientWidth + 1 && each.clientWidth > 0,
          ).length,
      ),
  ).toBe(0);
});

test("check 7: thirteen bars in view, the highest and the rider's own marked, and each opens its Result", async ({
  rider,
}) => {
  await rider.followLegs(90);
  await rider.plan({ at: "2027-03-20T11:30" });
  await rider.tap("Best time");
  const bars = rider.part(/^(best-)?bar$/);
  await expect(bars).toHaveCount(13);
  await expect(bars.last()).toBeInViewport({ ratio: 1 });
  await expect(bars.nth(6)).toContainText("Your time");
  const read = (await bars.allTextContents()).map((label) =>
    /^([\d:]+)(\nBest)?[^]*?(Left|Right|Either) · (100|\d\d)(\d+) min$/.exec(label),
  );
  expect(read.filter((bar) => bar[2]).map((bar) => +bar[4])).toEqual([Math.max(...read.map((bar) => +bar[4]))]);

  for (const [index, [, time, , side, score, minutes]] of read.entries()) {
    await bars.nth(index).click();
    await expect(rider.part("headline")).toHaveText(new RegExp(side, "i"));
    await expect(rider.part("marked-seat")).toHaveText(`${minutes} min`);
    await expect(rider.text(`Avoids ${score}% of the side sun`)).toBeVisible();
    await expect(rider.field("Departure")).toHaveValue(`2027-03-20T${time}`);
    await rider.tap("Back");
  }

  await rider.field("Step").selectOption("15");
  await rider.field("Window").selectOption("12");
  await expect(bars).toHaveCount(25);
  await expect(rider.field("Step").getByRole("option", { name: "15 min" })).toHaveJSProperty("disabled", true);
});

test("leaving now, Best time names a time that can still be taken", async ({ page, rider }) => {
  await page.clock.setSystemTime(new Date("2027-03-20T08:28+05:30"));
  await rider.fill();
  await rider.tap("Leave now");
  await rider.tap("Analyse");
  await rider.tap("Best time");
  await expect(rider.text(/^Leave at (08:30|09:|1)/)).toBeVisible();
  await expect(rider.part(/^(best-)?bar$/).filter({ hasText: "Passed" })).toHaveCount(6);
});
