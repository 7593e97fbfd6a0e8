import { source as axeSource } from "axe-core";
import { expect, test } from "./rider";

async function tour(page, rider, look) {
  await look("empty Home");
  await rider.search(/^From,/, "Kochi");
  await expect(rider.part("places")).toBeVisible();
  await look("Place Search");
  await rider.tap("Close");
  await rider.plan({ stops: ["Aluva", "Angamali"] });
  await look("Result");
  for (const screen of ["Map", "Timeline", "Best time", "Compare"]) {
    await rider.tap(screen);
    await look(screen);
    await rider.tap("Back");
  }
  await rider.tap("Share");
  const download = page.waitForEvent("download");
  await rider.tap("Image");
  await download;
  await look("Share");
  await rider.tap("Close");
  await rider.tap("Back");
  await look("Home");
  await rider.tap("Settings");
  await look("Settings");
}

test("no screen asks any host but the relay, or sends more than its queries", async ({ page, rider, relay }) => {
  const requests = [];
  const blocked = [];
  page.on("request", (request) => requests.push(request));
  // A request that the relay's content security policy stopped would not show as a request.
  page.on("console", (message) => /Content Security Policy/.test(message.text()) && blocked.push(message.text()));
  await page.reload();
  await tour(page, rider, () => {});

  const sent = requests.filter((request) => !request.url().startsWith("data:"));
  expect(blocked).toEqual([]);
  expect([...new Set(sent.map((request) => new URL(request.url()).origin))]).toEqual([relay.url]);
  expect(sent.filter((request) => request.url().includes("?") || request.headers().cookie)).toEqual([]);
  const fields = sent.flatMap((request) => request.postData()?.match(/\w+(?=":)/g) ?? []);
  expect([...new Set(fields)].sort().join()).toBe("destination,language,lat,lng,near,origin,stops,text,vehicle");
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`an accessibility scan finds nothing serious, ${colorScheme}`, async ({ page, rider }) => {
    await page.emulateMedia({ colorScheme });
    await page.reload();
    await page.evaluate(axeSource);
    const found = [];
    await tour(page, rider, async (screen) => {
      // Contrast is judged once a sheet has slid in and a press has faded.
      await page.waitForTimeout(500);
      const { violations } = await page.evaluate("axe.run()");
      const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
      found.push(...serious.map(({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html.slice(0, 160)}`));
    });
    expect(found).toEqual([]);
  });
}
