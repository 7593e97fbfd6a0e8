import { expect, test } from "./rider";

async function rememberTrips(rider, ...trips) {
  for (const trip of trips) {
    await rider.plan(trip);
    await rider.startAfresh();
  }
}

test("a recent shows the side for leaving now, with no tap and no scrolling", async ({ rider }) => {
  await rememberTrips(rider, { at: "2027-03-20T15:00" });
  // It is 10:02 in Kochi.
  await expect(rider.text("Leaving now: Sit on the LEFT")).toBeInViewport({ ratio: 1 });
});

test("a route is kept when the page is left before its answer is painted", async ({ page, rider }) => {
  await rider.fill();
  const left = page.waitForEvent("load");
  await rider.button("Analyse").evaluate((button) => {
    window.requestAnimationFrame = () => 0;
    const watch = new MutationObserver(() => {
      if (!document.querySelector("[data-testid=headline]")) return;
      watch.disconnect();
      location.assign("/");
    });
    watch.observe(document.body, { childList: true, subtree: true });
    button.click();
  });
  await left;
  await expect(rider.text(/^Leaving now/)).toBeVisible();
});

test("a typed departure stays when a recent is tapped, and a recent's own time does not", async ({ rider }) => {
  await rememberTrips(rider, { to: "Aluva", at: "2027-03-21T09:00" }, {});
  await rider.tap(/^Kochi to Thrissur/);
  await rider.tap(/^Kochi to Aluva/);
  await expect(rider.field("Departure")).toHaveValue("2027-03-21T09:00");
  await rider.setTime("2027-04-01T17:20");
  await rider.tap(/^Kochi to Thrissur/);
  await expect(rider.button("To, Thrissur")).toBeVisible();
  await expect(rider.field("Departure")).toHaveValue("2027-04-01T17:20");
});

test("recents name their stops, a double tap deletes one, and deleting and clearing can be undone", async ({
  rider,
}) => {
  await rememberTrips(rider, { stops: ["Aluva"] }, { stops: ["Angamali"] });
  const both = [/^Kochi to Thrissur via Angam/, /^Kochi to Thrissur via Aluva/];
  await expect(rider.part("recent")).toHaveText(both);
  await rider.button(/^Delete .* via Angam/).dblclick({ delay: 40 });
  await expect(rider.part("recent")).toHaveText([both[1]]);
  await rider.tap("Undo");
  await expect(rider.part("recent")).toHaveText(both);
  await rider.tap("Clear all");
  await rider.tap("Undo");
  await expect(rider.text(/^Leaving now/)).toHaveCount(2);
});

test("a double tap removes one stop, and a swap turns the rest round with their waits", async ({ page, rider }) => {
  await rider.fill({ stops: ["Kollam", "Aluva", "Angamali"] });
  await rider.tap("Add a wait");
  await rider.field("Wait at Aluva").selectOption("30");
  await rider.button("Remove stop 1").dblclick({ delay: 40 });
  await rider.tap("Swap origin and destination");
  await expect(page.getByRole("button", { name: /^(From|To|Stop \d),/ })).toHaveText([
    /Thrissur/,
    /Angam/,
    /Aluva/,
    /Kochi/,
  ]);
  await expect(rider.field("Wait at Aluva")).toHaveValue("30");
});

test("a time changed on Result goes back to Home and to the recent", async ({ rider }) => {
  await rider.plan();
  await rider.setTime("2027-03-20T15:00");
  await rider.tap("Back");
  await expect(rider.field("Departure")).toHaveValue("2027-03-20T15:00");
  await rider.startAfresh();
  await rider.tap(/^Kochi to Thrissur.*Used 1 time/);
  await expect(rider.field("Departure")).toHaveValue("2027-03-20T15:00");
});

test("a pasted position shows its figures, and one that cannot be read says what to paste", async ({ rider }) => {
  await rider.search(/^From,/, "N 48,1402° E 11,5583°");
  await expect(rider.part("places")).toHaveText(/^Near Munich48.1402, 11.5583 · Bavaria/);
  await rider.field("Search for a place").fill("https://maps.app.goo.gl/AbCd");
  await expect(rider.text(/^That link holds no position/)).toBeVisible();
});
