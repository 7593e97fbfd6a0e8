import ar from "../src/i18n/locales/ar.json";
import de from "../src/i18n/locales/de.json";
import { expect, test } from "./rider";

test("check 10: offline, a recent opens from the cache and search needs a connection", async ({ context, rider }) => {
  await rider.plan();
  await expect(rider.text("Cached route")).toBeHidden();
  await rider.tap("Map");
  await expect(rider.part("chosen-segment")).toBeVisible();
  await rider.tap("Back");
  await rider.tap("Back");
  await context.setOffline(true);

  await rider.tap(/^Kochi to Thrissur/);
  await expect(rider.text("Cached route")).toBeVisible();
  await rider.setTime("2027-03-20T15:00");
  await expect(rider.part("headline")).toHaveText("Sit on the RIGHT");
  for (const [screen, part] of [
    ["Map", "chosen-segment"],
    ["Timeline", "stint-row"],
    ["Best time", "best-bar"],
    ["Compare", "comparison"],
  ]) {
    await rider.tap(screen);
    await expect(rider.part(part)).toBeVisible();
    await rider.tap("Back");
  }
  await rider.tap("Return trip");
  await expect(rider.text("Thrissur to Kochi")).toBeVisible();
  await rider.tap("Back");
  await rider.tap("Back");

  await rider.search(/^To,/, "Aluva");
  await expect(rider.text("Search needs a connection")).toBeVisible();
  await expect(rider.part("places").getByRole("button")).toHaveText([/Kochi/, /Thrissur/]);
});

test("a swipe deletes a recent without opening it, and Clear all leaves nothing stored", async ({ page, rider }) => {
  await rider.plan({ to: "Aluva" });
  await rider.tap("Back");
  await rider.plan();
  await rider.tap("Timeline");
  await rider.startAfresh();
  await expect(rider.part("swipe-to-delete")).toHaveCount(2);

  const row = rider.button(/^Kochi to Aluva/);
  await row.scrollIntoViewIfNeeded();
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(row).toBeHidden();
  await expect(rider.button("From, Choose a starting point")).toBeVisible();

  await rider.tap("Clear all");
  await expect.poll(() => page.evaluate(() => Object.keys({ ...localStorage, ...sessionStorage }))).toEqual([]);
});

test("check 11: denied location gives a message and a settings link", async ({ context, rider }) => {
  await context.grantPermissions([]);
  await rider.tap("Use my location");
  await expect(rider.text(/^Location access is not allowed/)).toBeVisible();
  await rider.tap("Open settings");
  await expect(rider.text(/site settings/)).toBeVisible();
  await rider.pick(/^From,/, "Kochi");
  await expect(rider.button("From, Kochi")).toBeVisible();
});

test("my location takes a town's name and keeps the exact position", async ({ page, context, rider }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 10.5201, longitude: 76.2155 });
  await rider.tap("Use my location");
  await expect(rider.button("From, Near Thrissur")).toBeVisible();
  await rider.pick(/^To,/, "Kochi");
  const request = page.waitForRequest("**/api/route");
  await rider.tap("Analyse");
  expect((await request).postDataJSON().origin).toEqual({ lat: 10.5201, lng: 76.2155 });
});

test("check 12: a new language reaches every screen without a restart, and is kept", async ({ page, rider }) => {
  await rider.fill();
  await rider.tap("Settings");
  await rider.field("Language").selectOption("de");
  await rider.tap(de.app.back);
  await rider.tap(de.home.analyse);
  await expect(rider.part("headline")).toHaveText(de.headline.left);
  for (const { title } of [de.map, de.timeline, de.bestTime, de.compare]) {
    await rider.tap(title);
    await expect(page.getByRole("heading", { name: title, exact: true })).toBeVisible();
    await rider.tap(de.app.back);
  }
  await rider.startAfresh();
  await expect(rider.button(de.home.analyse)).toBeVisible();
});

test("in Arabic the layout is mirrored, and the marked seat is still on the left", async ({ rider }) => {
  await rider.fill();
  await rider.tap("Settings");
  await rider.field("Language").selectOption("ar");
  await rider.tap(ar.app.back);
  await rider.tap(ar.home.analyse);
  await expect(rider.part("headline")).toHaveText(ar.headline.left);
  expect((await rider.button(ar.app.back).boundingBox()).x).toBeGreaterThan(300);
  expect((await rider.part("marked-seat").boundingBox()).x).toBeLessThan(150);
});

test("in Arabic a recent is swiped away to the right", async ({ page, rider }) => {
  await rider.plan();
  await rider.tap("Back");
  await rider.tap("Settings");
  await rider.field("Language").selectOption("ar");
  await rider.tap(ar.app.back);
  await rider.part("swipe-to-delete").scrollIntoViewIfNeeded();
  const { x, y } = await rider.part("recent").boundingBox();
  await page.mouse.move(x + 70, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 320, y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(rider.text(ar.recents.empty)).toBeVisible();
});

test("the colours follow the system while the app is open", async ({ page, rider }) => {
  const title = rider.text("No recent trips yet");
  await expect(title).toHaveCSS("color", "rgb(76, 99, 87)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(title).toHaveCSS("color", "rgb(163, 186, 173)");
});

test("the traffic side and the time format follow Settings", async ({ rider }) => {
  await rider.plan({ vehicle: "car", at: "2027-03-20T15:00" });
  await expect(rider.part("hint")).toContainText("behind the driver, who sits on the right");
  await rider.tap("Back");
  await rider.tap("Settings");
  await rider.field("Traffic side").selectOption("right");
  await rider.field("Time format").selectOption("h12");
  await rider.tap("Back");
  await rider.tap("Analyse");
  await expect(rider.part("hint")).toContainText("behind the front passenger. The driver sits on the left");
  await expect(rider.part("facts")).toHaveText(/^Car · .* · 3:00\spm/);
});
