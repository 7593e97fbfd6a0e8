// Retakes the README's picture, on real routes.
import { serveMap } from "../../testing/processes";
import { sharedPath } from "../../testing/shared";
import { expect, test } from "../rider";

const TRIPS = [
  { map: "porto-alegre", vehicle: "bus", from: "Mercado", to: "-30.075, -51.195", at: "2027-04-06T09:00" },
  { map: "vde8.2-rail", vehicle: "train", from: "Erfurt Hbf", to: "Halle Hbf", at: "2027-01-06T12:30" },
  { map: "andorra", vehicle: "car", from: "Soldeu", to: "Sant Julia", at: "2027-03-20T15:30" },
  { map: "burla-india", vehicle: "auto", from: "Hirakud", to: "Burla", at: "2027-01-06T14:30" },
];

test("Result for the four vehicles, side by side", async ({ page, rider }) => {
  test.slow();
  const pictures = [];
  for (const [index, trip] of TRIPS.entries()) {
    const relay = await serveMap(sharedPath(`data/osm/${trip.map}.osm.pbf`));
    await page.emulateMedia({ colorScheme: index % 2 ? "dark" : "light" });
    await page.goto(relay.url);
    await rider.plan(trip);
    await expect(rider.part("reasons")).toBeVisible();
    pictures.push((await page.screenshot()).toString("base64"));
    await relay.stop();
  }
  const images = pictures.map(
    (png) => `<img width="195" style="border-radius:12px" src="data:image/png;base64,${png}">`,
  );
  await page.setViewportSize({ width: 804, height: 422 });
  await page.goto("about:blank");
  await page.setContent(`<body style="margin:0;display:flex;gap:8px">${images.join("")}`);
  await page.screenshot({ path: "docs/four-vehicles.png", omitBackground: true });
});
