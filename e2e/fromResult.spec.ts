import { readFileSync } from "node:fs";
import { expect, test } from "./rider";

test("check 5: the return trip reverses the places and leaves an hour after arrival", async ({ rider }) => {
  const points = [
    { lat: 9.969, lng: 76.291 },
    { lat: 10.515, lng: 76.208 },
  ];
  await rider.followPath({ approximate: false, legs: [{ points, durationSec: 5400, distanceM: 61_000 }] });
  await rider.plan();
  await rider.tap("Return trip");
  await expect(rider.text("Thrissur to Kochi")).toBeVisible();
  await expect(rider.field("Departure")).toHaveValue("2027-03-20T10:30");
});

test("check 6: Compare refuses a duplicate and a fourth time", async ({ rider }) => {
  await rider.plan();
  await rider.tap("Compare");
  await rider.setTime("2027-03-20T08:00", "Another time");
  await rider.tap("Add");
  await expect(rider.text("That time is already in the comparison.")).toBeVisible();
  await rider.setTime("2027-03-20T15:00", "Another time");
  for (let taps = 0; taps < 3; taps++) await rider.tap("Add");
  await expect(rider.text(/up to three times/)).toBeVisible();
  await expect(rider.part("compare-column")).toHaveText(["08:00", "15:00", "16:00"]);
  await expect(rider.part("comparison")).toContainText("LeftRightRight");
});

test("check 7: thirteen bars, the highest marked, and each opens its own Result", async ({ rider }) => {
  await rider.plan({ at: "2027-03-20T11:30" });
  await rider.tap("Best time");
  const bars = rider.part(/^(best-)?bar$/);
  await expect(bars).toHaveCount(13);
  const labels = await bars.allTextContents();
  const read = labels.map((label) => /^([\d:]+)( · Best)?(\w+) · (\d+)$/.exec(label));
  expect(read.filter((bar) => bar[2]).map((bar) => +bar[4])).toEqual([Math.max(...read.map((bar) => +bar[4]))]);

  for (const [index, [, time, , side, score]] of read.entries()) {
    await bars.nth(index).click();
    await expect(rider.part("headline")).toHaveText(new RegExp(side, "i"));
    await expect(rider.text(`Avoids ${score}% of the side sun`)).toBeVisible();
    await expect(rider.field("Departure")).toHaveValue(`2027-03-20T${time}`);
    await rider.tap("Back");
  }

  await rider.field("Step").selectOption("15");
  await rider.field("Window").selectOption("12");
  await expect(bars).toHaveCount(25);
  await expect(rider.field("Step").getByRole("option", { name: "15 min" })).toHaveJSProperty("disabled", true);
});

test("check 8: the map is coloured as its legend says, and a tap shows a time window", async ({ page, rider }) => {
  await rider.plan({ at: "2027-03-20T17:45" });
  await rider.tap("Map");
  await expect(page.locator(`.leaflet-pane path[stroke="#8B9099"]`)).toHaveCount(1);
  const box = await page.locator(`.leaflet-pane path[stroke="#F7CB15"]`).boundingBox();
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  await expect(rider.part("chosen-segment")).toHaveText(/^Sun on the left18:[01]\d:\d\d to 18:[01]\d:\d\d$/);
});

test("a place name stays text on the map", async ({ page, rider }) => {
  const name = "<img src=x> {{to}} $t(app.name)";
  const place = { id: "odd", name, lat: 10, lng: 76.3, countryCode: "IN", timeZone: "Asia/Kolkata" };
  await page.route("**/api/suggest", (route) => route.fulfill({ json: { places: [place] } }), { times: 1 });
  await rider.plan();
  await expect(rider.text(`${name} to Thrissur`)).toBeVisible();
  await rider.tap("Map");
  await expect(page.locator(".leaflet-tooltip")).toHaveText([name, "Thrissur"]);
});

test("the timeline has sunrise at its edge, and rows that open to their segments", async ({ rider }) => {
  await rider.plan({ from: "52.379, 4.900", to: "Utrecht", at: "2027-06-21T00:15" });
  await rider.tap("Timeline");
  await expect(rider.text(/^Sunrise 05:18 · Sunset 22:0[67]$/)).toBeVisible();
  await rider.part("stint-row").click();
  await expect(rider.part("segment-row").first()).toHaveText("00:15:00 · Night · 1 min");
});

test("check 9: the share sheet gives a PNG card, or plain text", async ({ page, context, rider }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await rider.plan();
  await rider.tap("Share");
  const download = page.waitForEvent("download");
  await rider.tap("Image");
  const png = readFileSync(await (await download).path());
  expect(png.toString("latin1", 1, 4)).toBe("PNG");
  expect(png.readUInt32BE(16)).toBe(350);

  await rider.tap("Text");
  await expect(rider.text("Copied to the clipboard.")).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toMatch(/^Sit on the LEFT\nKochi to Thrissur\n.*08:00 to 09:\d\d\n/);
  expect(text).toContain("Approximate route");
});

test("cancelling the browser's share is no error, and a failure gets a message", async ({ page, rider }) => {
  const failWith = (name) =>
    page.evaluate((kind) => void (navigator.share = () => Promise.reject(new DOMException("", kind))), name);
  await rider.plan();
  await rider.tap("Share");
  await failWith("AbortError");
  await rider.tap("Text");
  await expect(rider.button("Text")).toBeEnabled();
  await expect(rider.text(/did not work/)).toBeHidden();
  await failWith("NotAllowedError");
  await rider.tap("Text");
  await expect(rider.text(/did not work/)).toBeVisible();
});
