import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "../testing/processes";
import { webApp } from "./webApp";

let root, app;
beforeAll(() => {
  root = scratchFolder();
  mkdirSync(join(root, "_expo"));
  const files = { "index.html": "page", "_expo/a.js": "plain", "_expo/a.js.br": "brotli", "_expo/a.js.gz": "gzip" };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(root, name), content);
  app = webApp(root);
});
afterAll(() => rmSync(root, { recursive: true }));

test.each([
  ["gzip, br", "brotli"],
  ["gzip", "gzip"],
  ["", "plain"],
])("a client that takes %j gets the %s file", async (encodings, content) => {
  const reply = await app.request("/_expo/a.js", { headers: { "Accept-Encoding": encodings } });
  expect([await reply.text(), reply.headers.get("Cache-Control")]).toEqual([
    content,
    expect.stringContaining("immutable"),
  ]);
});

test("the page is checked each time, and is not sent again while it is the same", async () => {
  const { headers } = await app.request("/");
  const again = await app.request("/", { headers: { "If-None-Match": headers.get("ETag") } });
  expect([headers.get("Cache-Control"), again.status, await again.text()]).toEqual(["no-cache", 304, ""]);
});

test("a screen's address gives the page, and a missing file a 404 that is not kept", async () => {
  expect(await (await app.request("/timeline")).text()).toBe("page");
  const missing = await app.request("/_expo/gone.js");
  expect([missing.status, missing.headers.get("Cache-Control")]).toEqual([404, null]);
});
