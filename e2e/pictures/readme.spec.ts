// Retakes the README's pictures.
import { expect, test } from "../rider";

const TRIPS = [
  { vehicle: "bus", at: "2027-03-20T08:30" },
  { vehicle: "train", at: "2027-03-20T15:00" },
  { vehicle: "car", at: "2027-03-20T09:00" },
  { vehicle: "auto", at: "2027-03-20T14:00" },
];

test("Result for the four vehicles, side by side", async ({ page, rider }) => {
  const pictures = [];
  for (const [index, trip] of TRIPS.entries()) {
    await page.emulateMedia({ colorScheme: index % 2 ? "dark" : "light" });
    await rider.plan(trip);
    await expect(rider.part("seat-plan")).toBeVisible();
    pictures.push((await page.screenshot()).toString("base64"));
    await rider.tap("Back");
  }
  const images = pictures.map(
    (png) => `<img width="195" style="border-radius:12px" src="data:image/png;base64,${png}">`,
  );
  await page.setViewportSize({ width: 804, height: 422 });
  await page.goto("about:blank");
  await page.setContent(`<body style="margin:0;display:flex;gap:8px">${images.join("")}`);
  await page.screenshot({ path: "docs/four-vehicles.png", omitBackground: true });
});
