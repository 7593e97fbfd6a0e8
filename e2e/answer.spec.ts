import { serveMap } from "../testing/processes";
import { hasShared, sharedPath } from "../testing/shared";
import { expect, test } from "./rider";

test("check 1: a fresh install has no recents, and nothing to analyse", async ({ rider }) => {
  await expect(rider.text("No recent trips yet")).toBeVisible();
  await expect(rider.button("Analyse")).toBeDisabled();
});

test("check 2: due north at 09:00, sit on the left, with the plan in view", async ({ rider }) => {
  await rider.plan({ from: "48.0, 11.0", to: "48.4, 11.0", at: "2027-06-21T09:00" });
  await expect(rider.part("headline")).toHaveText("Sit on the LEFT");
  await expect(rider.part("answer")).toContainText("Approximate route");
  await expect(rider.part("seat-plan")).toBeInViewport({ ratio: 1 });
  await expect(rider.part("marked-seat")).toHaveAccessibleName(/^Left window seat, middle rows: Little sun$/);
});

test("check 3: after sunset there is no direct sun, and the score is 100", async ({ rider }) => {
  await rider.plan({ at: "2027-03-20T21:00" });
  await expect(rider.part("headline")).toHaveText("No direct sun on this trip");
  await expect(rider.text("Shade score 100")).toBeVisible();
});

test("check 4: two stops give three leg cards, each with a side", async ({ rider }) => {
  await rider.plan({ stops: ["Aluva", "Angamali"] });
  await expect(rider.part("leg-card")).toHaveText([/Kochi to Aluva.*LEFT/, /Aluva to.*LEFT/, /to Thrissur.*LEFT/]);
});

test("a new time on Result needs no new route", async ({ page, rider }) => {
  let routeRequests = 0;
  page.on("request", (request) => (routeRequests += Number(request.url().endsWith("/api/route"))));
  await rider.plan();
  await rider.setTime("2027-03-20T15:00");
  await expect(rider.part("headline")).toHaveText("Sit on the RIGHT");
  expect(routeRequests).toBe(1);
});

test("when the sun changes side, the note agrees with the headline", async ({ rider }) => {
  const points = [
    { lat: 9.969, lng: 76.291 },
    { lat: 10.515, lng: 76.208 },
  ];
  await rider.followPath({ approximate: false, legs: [{ points, durationSec: 10_800, distanceM: 61_000 }] });
  await rider.plan({ at: "2027-03-20T11:00" });
  await expect(rider.part("headline")).toHaveText("Sit on the RIGHT");
  await expect(rider.text("Avoids 56% of the side sun")).toBeVisible();
  await expect(
    rider.text(/start on the other side\. Change sides at about 12:\d\d.*the right is shadier/),
  ).toBeVisible();
  await expect(rider.text(/^The sun is high/)).toBeVisible();
});

test("stops can be dragged, moved with a button and removed", async ({ page, rider }) => {
  await rider.fill({ stops: ["Aluva", "Angamali", "Kollam"] });
  const stops = page.getByRole("button", { name: /^Stop \d/ });
  const grip = await rider.button("Move stop 1 down").boundingBox();
  await page.mouse.move(grip.x + 20, grip.y + 20);
  await page.mouse.down();
  await page.mouse.move(grip.x + 20, grip.y + 165, { steps: 12 });
  await page.mouse.up();
  await expect(stops).toHaveText([/Angam/, /Kollam/, /Aluva/]);
  await rider.tap("Move stop 3 up");
  await rider.tap("Remove stop 1");
  await expect(stops).toHaveText([/Aluva/, /Kollam/]);
});

test("the same origin and destination are blocked", async ({ rider }) => {
  await rider.fill({ to: "Cochin" });
  await expect(rider.text(/are the same place/)).toBeVisible();
  await expect(rider.button("Analyse")).toBeDisabled();
});

test("a slow route offers Retry, no route says so, and the form is kept", async ({ page, rider }) => {
  await rider.fill();
  await page.route("**/api/route", () => {});
  await rider.tap("Analyse");
  await expect(rider.text("Finding the route took too long.")).toBeVisible({ timeout: 20_000 });
  await page.route("**/api/route", (route) => route.fulfill({ status: 404, json: { error: "no-route" } }));
  await rider.tap("Retry");
  await expect(rider.text("No route between these places for this vehicle.")).toBeVisible();
  await rider.tap("Change the trip");
  await expect(rider.button("To, Thrissur")).toBeVisible();
  await expect(rider.field("Departure")).toHaveValue("2027-03-20T08:00");
});

test.describe("with the phone in London", () => {
  test.use({ timezoneId: "Europe/London" });

  test("a typed time is the origin's", async ({ rider }) => {
    await rider.plan({ at: "2027-03-20T09:00" });
    await expect(rider.part("headline")).toHaveText("Sit on the LEFT");
    await expect(rider.text("Times are local to Kochi (UTC+05:30).")).toBeVisible();
  });

  test("a skipped time moves forward, with a notice", async ({ rider }) => {
    await rider.fill({ from: "Berlin", to: "Potsdam", at: "2027-03-28T02:30" });
    await expect(rider.text("The clocks go forward then, so the trip leaves at 03:30.")).toBeVisible();
  });
});

test("on the real road over the Envalira pass", async ({ page, rider }) => {
  test.skip(!hasShared, "needs the Andorra extract in SHARED_DIR");
  const relay = await serveMap(sharedPath("data/osm/andorra.osm.pbf"));
  try {
    await page.goto(relay.url);
    // The reference trip on this road at this time says left.
    await rider.plan({ from: "Andorra la Vella", to: "42.5425, 1.7335", vehicle: "car", at: "2027-04-02T15:10" });
    await expect(rider.part("headline")).toHaveText("Sit on the LEFT");
    await expect(rider.text(/Car · .* · 33 km/)).toBeVisible();
    await expect(rider.text("Approximate route")).toBeHidden();
    await rider.part("marked-seat").click();
    await expect(rider.text(/^Rear left seat: about \d+ min of sun$/)).toBeVisible();
  } finally {
    await relay.stop();
  }
});
