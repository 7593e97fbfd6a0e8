import { serve } from "@hono/node-server";
import { once } from "node:events";
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { WEB_ROOT } from "../relay/installation";
import { webApp } from "../relay/webApp";
import { finishWebApp } from "../scripts/finishWebApp";
import { scratchFolder } from "../testing/processes";
import { expect, riderOn, test } from "./rider";

const pathOf = (page) => page.url().replace(/^\w+:\/\/[^/]+/, "");
const untilKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test("Back, Forward and reload keep the trip, with no place in an address or in the history", async ({
  page,
  rider,
}) => {
  await rider.plan();
  await rider.tap("Timeline");
  await page.reload();
  await expect(rider.text("Leaves Kochi at 08:00")).toBeVisible();
  expect([pathOf(page), await page.evaluate(() => history.state)]).toEqual(["/timeline", { depth: 3 }]);
  await page.goBack();
  await expect(rider.part("headline")).toHaveText("Sit on the LEFT");
  await rider.tap("Back");
  await expect(rider.button("To, Thrissur")).toBeVisible();
  await expect(rider.text(/Used 1 time/)).toBeVisible();
  await expect.poll(() => pathOf(page)).toBe("/");
  await page.goForward();
  await expect(rider.part("headline")).toHaveText("Sit on the LEFT");
  await page.goForward();
  await expect(rider.text("Leaves Kochi at 08:00")).toBeVisible();
});

test("a screen's address, opened with no trip, gives Home", async ({ page, rider, relay }) => {
  await page.goto(`${relay.url}/seat`);
  await expect(rider.button("Analyse")).toBeVisible();
  expect(pathOf(page)).toBe("/");
});

test("two tabs keep each other's settings and recents", async ({ page, context, rider, relay }) => {
  const second = await context.newPage();
  await second.goto(relay.url);
  const other = riderOn(second);
  await rider.plan();
  await other.plan({ to: "Aluva" });
  for (const each of [rider, other]) for (const name of ["Back", "Settings"]) await each.tap(name);
  await rider.field("Time format").selectOption("h12");
  await other.field("Traffic side").selectOption("right");
  await page.reload();
  await expect(rider.field("Time format")).toHaveValue("h12");
  await expect(rider.field("Traffic side")).toHaveValue("right");
  await other.tap("Back");
  await expect(other.part("recent")).toHaveCount(2);
});

test("a stalled relay gives the cached answer, and the fresh one when it comes", async ({ page, rider }) => {
  await rider.plan();
  await rider.tap("Back");
  const held = [];
  await page.route("**/api/**", (route) => held.push(route));
  for (const opener of ["Analyse", /^Kochi to Thrissur/]) {
    await rider.tap(opener);
    // Far short of the 10 s after which a call times out.
    await expect(rider.text("Cached route")).toBeVisible({ timeout: 2500 });
    await expect.poll(() => held.some((route) => route.request().url().endsWith("/route"))).toBe(true);
    for (const route of held.splice(0)) await route.continue();
    await expect(rider.text("Cached route")).toBeHidden();
    await expect(rider.part("headline")).toHaveText("Sit on the LEFT");
    await rider.tap("Back");
  }
});

test("the shell shows before any script, and Home needs at most 345 kB", async ({ page, relay }) => {
  const fetched = [];
  page.on("requestfinished", (request) => fetched.push(request));
  // With the clock stopped, nothing is fetched for later.
  await page.clock.pauseAt(new Date("2027-01-06T04:32:00Z"));
  await page.goto(relay.url);
  await expect(riderOn(page).button("Analyse")).toBeVisible();
  const sizes = await Promise.all(fetched.map((request) => request.sizes()));
  const bytes = sizes.reduce(
    (sum, { responseBodySize, responseHeadersSize }) => sum + responseBodySize + responseHeadersSize,
    0,
  );
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(345_000);
  await page.route("**/_expo/**", () => {});
  await page.reload({ waitUntil: "commit" });
  await expect(page.getByRole("progressbar", { name: "Sun Shade" })).toBeVisible();
});

test.describe("with its worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("the app starts offline and opens a recent, having kept no query", async ({ page, context, rider }) => {
    await rider.plan();
    await untilKept(page);
    await context.setOffline(true);
    await rider.startAfresh();
    await rider.tap(/^Kochi to Thrissur/);
    await expect(rider.text("Cached route")).toBeVisible();
    await rider.tap("Map");
    await expect(rider.part("chosen-segment")).toBeVisible();
    const kept = await page.evaluate(async () => {
      const lists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
      return lists.flat().map(({ url }) => url);
    });
    expect(kept.filter((url) => url.includes("/api"))).toEqual([]);
  });

  test("it can be installed", async ({ page, context, rider }) => {
    await expect(rider.button("Analyse")).toBeVisible();
    const { errors, data } = await (await context.newCDPSession(page)).send("Page.getAppManifest");
    expect([errors, JSON.parse(data).display]).toEqual([[], "standalone"]);
  });

  test("it takes up a new release by itself", async ({ page, rider }) => {
    const folder = scratchFolder();
    cpSync(WEB_ROOT, folder, { recursive: true });
    const server = serve({ fetch: webApp(folder).fetch, hostname: "127.0.0.1", port: 0, overrideGlobalObjects: false });
    await once(server, "listening");
    await page.goto(`http://127.0.0.1:${server.address().port}`);
    await untilKept(page);

    const rewrite = (from, to, change) =>
      writeFileSync(join(folder, to), change(readFileSync(join(folder, from), "utf8")));
    const [script] = /_expo[^"]*\/index-\w+\.js/.exec(readFileSync(join(folder, "index.html"), "utf8"));
    rewrite(script, "_expo/next.js", (code) => code.replace("No recent trips yet", "The next release"));
    rewrite("index.html", "index.html", (html) => html.replace(script, "_expo/next.js"));
    for (const name of readdirSync(folder)) if (name.startsWith("worker.js")) rmSync(join(folder, name));
    await finishWebApp(folder);

    await page.reload();
    await expect(rider.text("The next release")).toBeVisible({ timeout: 30_000 });
    server.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  });
});
