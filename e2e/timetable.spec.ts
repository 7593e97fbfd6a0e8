import { expect, test } from "./rider";

test("a lunch stop reaches Result, Timeline, the share, the recent and the way back", async ({
  page,
  context,
  rider,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await rider.fill({
    from: "Baltimore",
    stops: ["Richmond, Virginia"],
    to: "Raleigh",
    vehicle: "car",
    at: "2027-06-21T09:00",
  });
  await rider.tap("Add a wait");
  await rider.field("Wait at Richmond").selectOption("90");
  await rider.arriveAt("2027-06-21T15:30");
  await rider.tap("Analyse");
  await expect(rider.part("leg-card")).toHaveText([/RIGHT.*Wait of 1 h 30 min at Richmond/, /to 15:30.*LEFT/]);
  await rider.tap("Timeline");
  await expect(rider.part("wait-row")).toHaveText(/^Wait at Richmond11:\d\d to 12:\d\d · 1 h 30 min$/);
  await rider.tap("Back");
  await rider.tap("Share");
  await rider.tap("Text");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/via Richmond[^]*09:00 to 15:30[^]*Wait of 1 h 30 min[^]*Richmond to Raleigh.*LEFT/);
  await rider.tap("Close");
  await rider.tap("Return trip");
  await expect(rider.part("facts")).toContainText("16:30 to 21:30");

  await rider.startAfresh();
  await rider.tap(/^Baltimore to Raleigh via Richmond/);
  await expect(rider.field("Wait at Richmond")).toHaveValue("90");
  await expect(rider.field("Arrives")).toHaveValue("2027-06-21T15:30");
});

test("an arrival across midnight and a zone is read on the destination's clock, and moves with the departure", async ({
  rider,
}) => {
  await rider.fill({ from: "Lisbon", to: "Madrid", at: "2027-03-20T22:00" });
  await rider.arriveAt("2027-03-21T06:30");
  await expect(rider.text("Times are local to Madrid (UTC+01:00).")).toBeVisible();
  await rider.tap("Analyse");
  await expect(rider.part("facts")).toContainText("22:00 to Sun 21 Mar, 05:30");
  await expect(rider.text("That is Sun 21 Mar, 06:30 in Madrid.")).toBeVisible();
  await expect(rider.part("headline")).toHaveText("No direct sun on this trip");
  await rider.setTime("2027-03-21T08:00");
  await expect(rider.field("Arrives")).toHaveValue("2027-03-21T16:30");
});

test("an arrival before the departure gets a message and loses nothing", async ({ rider }) => {
  const message = rider.text(/^The arrival must be later/);
  await rider.fill();
  await rider.arriveAt("2027-03-20T07:30");
  await expect(message).toBeVisible();
  await expect(rider.button("Analyse")).toBeDisabled();
  await rider.setTime("2027-03-20T06:00");
  await expect(rider.field("Arrives")).toHaveValue("2027-03-20T07:30");
  await rider.tap("Analyse");
  await expect(rider.part("facts")).toContainText("06:00 to 07:30");

  await rider.setTime("2027-03-20T06:02", "Arrives");
  await expect(rider.text(/over 600 km\/h/).first()).toBeVisible();
  await expect(rider.field("Arrives")).toHaveValue("2027-03-20T06:02");
  await expect(rider.part("facts")).toContainText("06:00 to about");
});

test("where the side hangs on the trip's length, Result asks for the arrival", async ({ rider }) => {
  await rider.followLegs(180);
  await rider.plan({ at: "2027-03-20T11:00" });
  await rider.part("arrival-prompt").click();
  await expect(rider.field("Arrives")).toBeInViewport();
  await rider.setTime("2027-03-20T12:30", "Arrives");
  await expect(rider.part("headline")).toHaveText("Sit on the LEFT");
  await expect(rider.part("arrival-prompt")).toBeHidden();
});
