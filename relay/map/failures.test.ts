import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { CLI, runMapCommand, scratchFolder } from "../../testing/processes";
import { at, extractOf } from "../testing/drawing";
import { startRelay, until } from "../testing/loopback";
import { describeWith, ROAD_TOOLS } from "../testing/needs";
import { trip } from "../testing/replies";

const mapWithBend = (northKm) => [
  ["highway=primary", [0, 0], [10, northKm], [20, 0]],
  ["railway=rail", [0, -0.1], [10, northKm - 0.1], [20, -0.1]],
];

/** The process that `pid` has started and whose command holds `name`. */
function childOf(pid, name) {
  const read = (file) => spawnSync("cat", [`/proc/${file}`], { encoding: "utf8" }).stdout;
  const children = readFileSync(`/proc/${pid}/task/${pid}/children`, "utf8").split(" ").filter(Boolean);
  return children.find((child) => read(`${child}/cmdline`).includes(name));
}

describeWith([...ROAD_TOOLS, "Linux"], "a folder that holds a map", () => {
  let folder, mapDir, newer, filesBefore;
  const files = () => readdirSync(mapDir, { recursive: true }).sort();

  beforeAll(() => {
    folder = scratchFolder();
    mapDir = join(folder, "map");
    newer = extractOf(folder, "newer", mapWithBend(-3));
    expect(runMapCommand(extractOf(folder, "older", mapWithBend(3)), mapDir).ok).toBe(true);
    filesBefore = files();
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  async function expectBend(relay, northKm) {
    const ask = async (vehicle) =>
      (await relay.ask("route", trip({ origin: at(0, 0), destination: at(20, 0), vehicle }))).body.legs[0].points;
    for (const points of await Promise.all(["car", "bus", "auto"].map(ask)))
      expect(points).toContainEqual(at(10, northKm));
    expect(await ask("train")).toContainEqual(at(10, northKm - 0.1));
  }

  async function expectOldMapAlone() {
    expect(files()).toEqual(filesBefore);
    const relay = await startRelay({ MAP_DIR: mapDir });
    await expectBend(relay, 3).finally(relay.stop);
  }

  /** Runs a build, and calls `act` with the ids of the command and of its road builder while that is at work. */
  async function interrupted(act) {
    const command = spawn(CLI[0], [...CLI.slice(1), "map", newer], { env: { ...process.env, MAP_DIR: mapDir } });
    let output = "";
    command.stderr.on("data", (chunk) => (output += chunk));
    const closed = once(command, "close");
    let builder;
    await until(() => (builder = childOf(command.pid, "valhalla_build_tiles")), 50_000);
    act(command.pid, +builder);
    return { status: (await closed)[0], output };
  }

  test("keeps it when the road builder is killed", async () => {
    const ending = await interrupted((_, builder) => process.kill(builder, "SIGKILL"));
    expect(ending).toEqual({ status: 1, output: expect.stringMatching(/not built[^]*killed.*memory/) });
    await expectOldMapAlone();
  });

  test("keeps it on Ctrl-C", async () => {
    const ending = await interrupted((command) => process.kill(command, "SIGINT"));
    expect(ending).toEqual({ status: 1, output: expect.stringContaining("interrupted") });
    await expectOldMapAlone();
  });

  test("keeps it when the disk takes no more", async () => {
    // A limit on the size of files refuses writes as a full disk does, and needs no right to mount one.
    const options = { env: { ...process.env, MAP_DIR: mapDir, TSX_DISABLE_CACHE: "1" }, encoding: "utf8" };
    const { status, stderr } = spawnSync(
      "bash",
      ["-c", 'ulimit -f 100; exec "$@"', "-", ...CLI, "map", newer],
      options,
    );
    expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(/not built[^]*disk/) });
    await expectOldMapAlone();
  });

  test("keeps it when the extract is damaged or holds nothing", async () => {
    const damaged = join(folder, "damaged.osm.pbf");
    writeFileSync(damaged, "not a map");
    expect(runMapCommand(damaged, mapDir)).toEqual({ ok: false, output: expect.stringContaining("not built") });
    const river = extractOf(folder, "river", [["waterway=river", [0, 0], [1, 1]]]);
    expect(runMapCommand(river, mapDir)).toEqual({
      ok: false,
      output: expect.stringContaining("no roads and no track"),
    });
    await expectOldMapAlone();
  });

  test("is rebuilt under a running relay, which keeps its map until it restarts", async () => {
    const running = await startRelay({ MAP_DIR: mapDir });
    const rebuilt = runMapCommand(newer, mapDir);
    await expectBend(running, 3).finally(running.stop);
    expect(rebuilt).toEqual({ ok: true, output: expect.stringMatching(/replace the map[^]*\[4\/4/) });
    expect(files()).toHaveLength(filesBefore.length);
    const restarted = await startRelay({ MAP_DIR: mapDir });
    await expectBend(restarted, -3).finally(restarted.stop);
  });
});
