import { readFileSync } from "node:fs";
import { windingLeg } from "../testing/windingLeg";
import { expect, test } from "./rider";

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
  await expect(rider.part("map-key")).toHaveText(`A${name}BThrissur`);
});

test("the map numbers its stops, has a scale and north, and takes no tap on blank ground", async ({ page, rider }) => {
  await rider.plan({ stops: ["Aluva", "Angamali"] });
  await rider.tap("Map");
  await expect(page.locator(".route-pin")).toHaveText(["A", "1", "2", "B"]);
  await expect(rider.part("map-scale")).toHaveText("10 kmN");
  await page.mouse.click(60, 400);
  await expect(rider.part("chosen-segment")).toHaveText(/^Tap the route/);
});

test("Timeline and Map mark a train's reversal", async ({ page, rider }) => {
  await rider.followLegs(40, 40);
  await rider.plan({ stops: ["Thrissur"], to: "Aluva", vehicle: "train" });
  await rider.tap("Timeline");
  await expect(rider.part("reversal-row")).toHaveText(/^The train reverses at 08:40/);
  await rider.tap("Back");
  await rider.tap("Map");
  await expect(page.locator(".route-pin").last()).toHaveText("⇄");
  await expect(rider.part("map-key")).toContainText("The train reverses at 08:40");
});

test("on a winding road, Timeline has no slivers, and with no stops no leg", async ({ rider }) => {
  await rider.followPath({ approximate: false, legs: [windingLeg(576, 40, 24)] });
  await rider.plan({ at: "2027-03-20T07:00" });
  await rider.tap("Timeline");
  await expect(rider.part("stint-row").nth(3)).toBeVisible();
  expect((await rider.part("stint-row").allTextContents()).filter((row) => /(\d\d:\d\d) to \1/.test(row))).toEqual([]);
  await expect(rider.part("leg-header")).toHaveCount(0);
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
  const toast = await rider.text("Copied to the clipboard.").boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await rider.button("Text").boundingBox()).y);
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toMatch(/^Sit on the LEFT\nKochi to Thrissur\n.*08:00 to about 09:\d\d\n/);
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
  // Or it would count as half of a double tap.
  await page.clock.runFor(500);
  await rider.tap("Text");
  await expect(rider.text(/did not work/)).toBeVisible();
});
