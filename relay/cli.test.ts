import { spawnSync } from "node:child_process";
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { CLI, scratchFolder } from "../testing/processes";
import { hang, json, mockSource, startRelay, until } from "./testing/loopback";
import { KOCHI, photonReply, ROAD, trip } from "./testing/replies";

/** Runs a command that is expected to end, in a folder holding only `files`. */
function run(args, env = {}, files = {}) {
  const cwd = scratchFolder();
  for (const [name, content] of Object.entries(files)) writeFileSync(join(cwd, name), content);
  const options = { cwd, env: { PATH: process.env.PATH, ...env }, encoding: "utf8", timeout: 30_000 };
  const { status, stdout, stderr } = spawnSync(CLI[0], [...CLI.slice(1), ...args], options);
  rmSync(cwd, { recursive: true });
  return { status, output: stdout + stderr };
}

test("--help lists the commands", () => {
  expect(run(["--help"])).toEqual({ status: 0, output: expect.stringContaining("npm run map -- FILE.osm.pbf") });
});

test.each([
  ["an unknown command", ["fly"], {}, {}, /Usage/],
  ["a bad setting in .env", ["relay"], {}, { ".env": "PORT=many" }, /PORT: must be a number/],
  ["a map folder with no map", ["relay"], { MAP_DIR: "." }, {}, /MAP_DIR.*npm run map/],
  ["a damaged manifest", ["relay"], { MAP_DIR: "." }, { "map.json": "{" }, /map\.json is not a map/],
  [
    "a map whose files are gone",
    ["relay"],
    { MAP_DIR: "." },
    { "map.json": '{"format":1,"build":"build-a"}' },
    /npm run map/,
  ],
  ["a missing extract", ["map", "none.osm.pbf"], {}, {}, /no file .*none\.osm\.pbf/],
  ["a missing osmium", ["map", "a.osm.pbf"], { PATH: "." }, { "a.osm.pbf": "" }, /apt install osmium-tool/],
])("%s is explained without a stack", (_, args, env, files, message) => {
  const { status, output } = run(args, env, files);
  expect(output).toMatch(message);
  expect(output).not.toMatch(/^\s+at /m);
  expect(status).toBe(1);
});

test("a port in use is explained", async () => {
  const { port } = new URL((await mockSource(hang)).url);
  expect(run(["relay"], { PORT: port })).toEqual({ status: 1, output: expect.stringContaining("Set HOST or PORT") });
});

describe("with a router and a geocoder", () => {
  let source, relay;
  beforeEach(async () => {
    source = await mockSource(hang);
    const url = source.url.replace("//", "//operator:sesame@");
    relay = await startRelay({ ROUTER_URL: url, ROUTER_RATE: "50", GEOCODER_URL: url });
  });
  afterEach(() => relay.stop());

  test("sources that hang give a timeout before the app's 10 s are up", async () => {
    const start = Date.now();
    const replies = await Promise.all([relay.ask("route", trip()), relay.ask("suggest", { text: "Kochi" })]);
    expect(Date.now() - start).toBeLessThan(10_000);
    for (const reply of replies) expect(reply).toMatchObject({ status: 504, body: { error: "timeout" } });
    expect((await fetch(`${relay.url}/api/health`)).status).toBe(200);
  });

  test("on SIGTERM, a request in flight is answered before the relay ends", async () => {
    let answer;
    source.answer = (response) => (answer = () => json(ROAD)(response));
    const asked = relay.ask("route", trip());
    await until(() => answer);
    const stopped = relay.stop();
    setTimeout(answer, 300);
    expect((await asked).status).toBe(200);
    await stopped;
  });

  test("the log names the sources, but no password or place reaches it or the disk", async () => {
    expect(relay.output()).toContain(`Photon at ${source.url}\n`);
    expect(relay.output()).toContain(`Valhalla at ${source.url} (50 a second at most)`);
    const answers = [
      (response, { path }) => json(path === "/route" ? ROAD : photonReply({ ...KOCHI, name: "Kochi" }))(response),
      (response, request) => json(request, 500)(response),
      (response, request) => json({ features: JSON.stringify(request), routes: JSON.stringify(request) })(response),
      (response) => response.destroy(),
    ];
    for (source.answer of answers) {
      await relay.ask("suggest", { text: "Kochi" });
      await relay.ask("reverse", KOCHI);
      await relay.ask("route", trip());
    }
    await relay.ask("suggest", '{"text": Kochi');
    await relay.ask("reverse", { lat: "Kochi", lng: KOCHI.lng });

    expect(relay.output()).toContain("A source failed");
    expect(relay.output()).not.toMatch(/kochi|9\.969|76\.2|10\.515|sesame|try-out/i);
    expect(readdirSync(relay.folder)).toEqual([]);
  });
});
