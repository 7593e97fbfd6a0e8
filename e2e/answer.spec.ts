import { expect, test } from "./rider";

test("check 1: a fresh install has no recents, and nothing to analyse", async ({ rider }) => {
  await expect(rider.text("No recent trips yet")).toBeVisible();
  await expect(rider.button("Analyse")).toBeDisabled();
});

test("check 2: due north at 09:00, sit on the left, with the plan in view", async ({ rider }) => {
  await rider.plan({ from: "48.0, 11.0", to: "48.4, 11.0", at: "2027-06-21T09:00" });
  await expect(rider.part("headline")).toHaveText("Sit on the LEFT");
  await expect(rider.part("answer")).toContainText("Approximate route");
  await expect(rider.part("answer")).toContainText("Avoids up to 100%");
  await expect(rider.part("sun-strip")).toBeInViewport({ ratio: 1 });
  await expect(rider.part("marked-seat")).toHaveAccessibleName(
    /^Left window seat, middle rows: little sun\. Your seat$/,
  );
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

test("when the sun changes side, the moves are offered whole, on Result and in the share", async ({ rider }) => {
  await rider.followLegs(420);
  await rider.plan({ at: "2027-03-20T09:30" });
  await expect(rider.part("headline")).toHaveText("Sit on the RIGHT");
  const moves =
    /save about \d+ min of sunStart here: Left .*At about 1[12]:\d\d, \d+ km after Kochi, move to the right\./;
  await expect(rider.part("moves")).toHaveText(moves);
  await rider.tap("Share");
  await expect(rider.part("share-card")).toContainText(moves);
});

test("a share of a trip with stops names them, and gives each leg's side", async ({ page, context, rider }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await rider.plan({ stops: ["Thrissur", "Aluva"], to: "Kozhikode", vehicle: "car", at: "2027-03-20T07:00" });
  await rider.tap("Share");
  await rider.tap("Text");
  await expect(rider.text("Copied to the clipboard.")).toBeVisible();
  const texts = [await page.evaluate(() => navigator.clipboard.readText()), await rider.part("share-card").innerText()];
  for (const text of texts)
    expect(text).toMatch(
      /via Thrissur, Aluva[^]*Kochi to Thrissur.*LEFT\nThrissur to Aluva.*RIGHT\nAluva to Kozhikode.*LEFT/,
    );
});

test("the strip shows the plan at a moment, by button or by drag", async ({ page, rider }) => {
  await rider.followLegs(420);
  await rider.plan({ at: "2027-03-20T09:30" });
  const window = (side) => page.getByRole("img", { name: new RegExp(`^${side} window seat, middle`) });
  await rider.tap("Later moment");
  await expect(rider.part("strip-caption")).toHaveText(/^09:30 · Your seat: /);
  await expect(window("Right")).toHaveAccessibleName(/much sun/);
  const { x, y, width } = await rider.part("strip-track").boundingBox();
  await page.mouse.move(x + 5, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width + 20, y + 20, { steps: 5 });
  await page.mouse.up();
  await expect(rider.part("strip-caption")).toHaveText(/^16:30/);
  await expect(window("Left")).toHaveAccessibleName(/much sun/);
  await rider.tap("Whole trip");
  await expect(window("Left")).toHaveText(/^\d+\smin$/);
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
