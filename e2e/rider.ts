import { test as base, expect } from "@playwright/test";
import { serve, serveMap } from "../testing/processes";
import { hasShared, sharedPath } from "../testing/shared";

export { expect };

/** What a rider does, in the words on the screen. Screens under the top one stay in the page, hidden. */
export function riderOn(page) {
  const visible = (locator) => locator.filter({ visible: true });
  const rider = {
    text: (text) => visible(page.getByText(text, { exact: true })),
    button: (name) => page.getByRole("button", { name, exact: true }),
    part: (testId) => visible(page.getByTestId(testId)),
    field: (label) => visible(page.getByLabel(label, { exact: true })),
    tap: (name) => rider.button(name).click(),

    async search(opener, text) {
      await rider.tap(opener);
      await rider.field("Search for a place").fill(text);
    },
    async pick(opener, text) {
      await rider.search(opener, text);
      await expect(rider.text("Recent places")).toBeHidden();
      await rider.part("places").getByRole("button").first().click();
      await expect(page.getByRole("dialog")).toHaveCount(0);
    },
    async setTime(wallClock, label = "Departure") {
      await rider.field(label).fill(wallClock);
      await rider.field(label).blur();
    },
    async arriveAt(wallClock) {
      await rider.tap("Set the arrival time");
      await rider.setTime(wallClock, "Arrives");
    },
    /** As in a new tab: an empty form, and whatever the device has stored. */
    async startAfresh() {
      await page.evaluate(() => sessionStorage.clear());
      await page.goto(new URL("/", page.url()).href);
    },
    async fill({ from = "Kochi", to = "Thrissur", stops = [], at = "2027-03-20T08:00", vehicle = "bus" } = {}) {
      await rider.pick(/^From,/, from);
      await rider.pick(/^To,/, to);
      for (const stop of stops) await rider.pick("Add a stop", stop);
      await rider.field("Vehicle").selectOption(vehicle);
      await rider.setTime(at);
    },
    async plan(trip) {
      await rider.fill(trip);
      await rider.tap("Analyse");
      await expect(rider.part("headline")).toBeVisible();
    },
    /** Answers route requests with this path, in place of the relay. */
    followPath: (path) => page.route("**/api/route", (route) => route.fulfill({ json: path })),
    /** Exact legs of so many minutes, from Kochi to Thrissur and then back. */
    followLegs(...minutes) {
      const ends = [
        { lat: 9.969, lng: 76.291 },
        { lat: 10.515, lng: 76.208 },
      ];
      const legs = minutes.map((each, i) => ({
        points: i % 2 ? [...ends].reverse() : ends,
        durationSec: each * 60,
        distanceM: 61_000,
      }));
      return rider.followPath({ approximate: false, legs });
    },
  };
  return rider;
}

export const test = base.extend({
  relay: [
    async ({ browserName: _ }, provide) => {
      const served = await serve();
      await provide(served);
      await served.stop();
    },
    { scope: "worker" },
  ],
  fakeClock: [true, { option: true }],
  rider: async ({ page, relay, fakeClock }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    // Before every date that the tests type, whenever they are run.
    if (fakeClock) await page.clock.install({ time: new Date("2027-01-06T04:32:00Z") });
    await page.goto(relay.url);
    await provide(riderOn(page));
    expect(errors).toEqual([]);
  },
});

/** Tests against a relay that holds one of the shared extracts. */
export function onMap(name, tests) {
  test.describe(`on the ${name} map${hasShared ? "" : " (skipped: needs the shared data)"}`, () => {
    let relay;
    test.skip(!hasShared);
    test.beforeAll(async () => (relay = await serveMap(sharedPath(`data/osm/${name}.osm.pbf`))));
    test.afterAll(() => relay?.stop());
    test.beforeEach(({ page, rider: _ }) => page.goto(relay.url));
    tests();
  });
}
