// From the rider's own stop, on real maps, at the timetable's times.
import { expect, onMap, test } from "./rider";

test.use({ timezoneId: "Europe/London" });

onMap("newport", () => {
  test("a bus from Friars Walk to the Royal Gwent gets a side", async ({ rider }) => {
    await rider.plan({ from: "friars walk", to: "royal gwent", at: "2027-06-21T09:00" });
    await expect(rider.text("Newport Friars Walk to Royal Gwent Hospital")).toBeVisible();
    // Southbound in the morning.
    await expect(rider.part("headline")).toHaveText("Sit on the RIGHT");
    await expect(rider.text("Approximate route")).toBeHidden();
  });

  test("a place off the map is named as that", async ({ rider }) => {
    await rider.fill({ from: "friars walk", to: "Swansea" });
    await rider.tap("Analyse");
    await expect(rider.text("This relay's map does not cover Swansea.")).toBeVisible();
  });
});

onMap("burla-india", () => {
  test("an auto from Hirakud starts at the station", async ({ page, rider }) => {
    const request = page.waitForRequest("**/api/route");
    await rider.plan({ from: "Hirakud", to: "Burla", vehicle: "auto" });
    expect((await request).postDataJSON().origin).toEqual({
      lat: expect.closeTo(21.4798, 3),
      lng: expect.closeTo(83.9054, 3),
    });
  });
});

onMap("vde8.2-rail", () => {
  test("a train from Erfurt to Halle takes a typed arrival, and names its stations", async ({ rider }) => {
    await rider.fill({ from: "Erfurt Hbf", to: "Halle", vehicle: "train", at: "2027-12-15T12:30" });
    await rider.arriveAt("2027-12-15T13:12");
    await rider.tap("Analyse");
    await expect(rider.part("facts")).toHaveText("Train · Wed 15 Dec · 12:30 to 13:12 · UTC+01:00 · 92 km");
    await expect(rider.part("leg-ends")).toContainText("Board at Erfurt Hbf and get off at Halle (Saale) H");
    await rider.tap("Best time");
    await expect(rider.part("best-bar")).toContainText(/\d+ min$/);
  });
});

onMap("andorra", () => {
  test("a car over the Envalira pass has its minutes on the plan, all in view with its strip and actions", async ({
    rider,
  }) => {
    // The reference trip on this road at this time says left.
    await rider.plan({ from: "Andorra la Vella", to: "42.5425, 1.7335", vehicle: "car", at: "2027-04-02T15:10" });
    await expect(rider.part("headline")).toHaveText("Sit on the LEFT");
    await expect(rider.part("facts")).toHaveText(/Car · .* · 33 km/);
    await expect(rider.part("marked-seat")).toHaveAccessibleName(/^Rear left seat: about \d+ min of sun\. Your seat$/);
    for (const part of ["worth", "hint", "seat-plan", "sun-strip"])
      await expect(rider.part(part)).toBeInViewport({ ratio: 1 });
    for (const action of ["Map", "Return trip", "Share"])
      await expect(rider.button(action)).toBeInViewport({ ratio: 1 });
  });

  test("on a road that is driven twice, each tap agrees with the colour under it", async ({ page, rider }) => {
    await rider.plan({
      from: "Andorra la Vella",
      stops: ["42.577, 1.667"],
      to: "Encamp",
      vehicle: "car",
      at: "2027-03-20T11:00",
    });
    await rider.tap("Map");
    await expect(rider.part("chosen-segment")).toBeVisible();
    const painted = await page.evaluate(() => {
      const paths = [...document.querySelectorAll(".leaflet-overlay-pane path")];
      const colourAt = (x, y) =>
        paths
          .findLast((path) => path.isPointInStroke(new DOMPoint(x, y).matrixTransform(path.getScreenCTM().inverse())))
          ?.getAttribute("stroke");
      return paths.flatMap((path) =>
        Array.from({ length: 16 }, (_, i) =>
          path.getPointAtLength(((i + 0.5) * path.getTotalLength()) / 16).matrixTransform(path.getScreenCTM()),
        )
          .map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y), colour: colourAt(Math.round(x), Math.round(y)) }))
          // Leaflet rounds to whole pixels, so the very edge of a colour is left out.
          .filter(({ x, y, colour }) =>
            [
              [1, 0],
              [-1, 0],
              [0, 1],
              [0, -1],
            ].every(([dx, dy]) => colourAt(x + dx, y + dy) === colour),
          ),
      );
    });
    const NAMES = { "#F7CB15": /^Sun on the left/, "#F4802B": /^Sun on the right/, "#3D8BE0": /^(Sun ahead|Tunnel)/ };
    expect(painted.length).toBeGreaterThan(24);
    for (const { x, y, colour } of painted) {
      await page.mouse.click(x, y);
      await expect(rider.part("chosen-segment")).toHaveText(NAMES[colour]);
    }
  });
});
