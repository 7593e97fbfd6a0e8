import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { runMapCommand, scratchFolder } from "../../testing/processes";
import { at, draw, extractOf, tunnelKm } from "../testing/drawing";
import { withRelay } from "../testing/loopback";
import { describeWith } from "../testing/needs";
import { trip } from "../testing/replies";

const WEST = ["railway=rail", [0, 0], [10, 0]];
const EAST = ["railway=rail", [10, 0], [30, 0]];
const across = (vehicle = "train") => trip({ origin: at(0, 0), destination: at(30, 0), vehicle });

let folder;
beforeEach(() => (folder = scratchFolder()));
afterEach(() => rmSync(folder, { recursive: true }));

function written(name, lines) {
  execFileSync("osmium", ["cat", "-F", "opl", "-o", join(folder, name)], { input: `${lines.join("\n")}\n` });
  return join(folder, name);
}

describeWith(["osmium"], "a map with only rail", () => {
  const lines = draw([WEST, EAST]).file.trim().split("\n");
  const without = (...ids) => lines.filter((line) => !ids.includes(line.split(" ")[0]));

  test.each([
    ["an unsorted file", () => [written("a.osm.pbf", [...lines].reverse())]],
    ["an .osm.bz2 file", () => [written("a.osm.bz2", lines)]],
    [
      "two extracts that meet",
      () => [written("a.osm.pbf", without("w2", "n3")), written("b.osm.pbf", without("w1", "n1"))],
    ],
  ])("is built from %s", async (_, extracts) => {
    const mapDir = join(folder, "map");
    expect(runMapCommand(extracts(), mapDir)).toEqual({ ok: true, output: expect.stringMatching(/3[01] km of track/) });
    await withRelay({ MAP_DIR: mapDir }, async ({ ask }) => {
      expect((await ask("route", across())).body).toMatchObject({ approximate: false, legs: [{ distanceM: 30_000 }] });
    });
  });

  test("replaces the build before it, leaves the operator's files, and gives a car no straight line", async () => {
    const [extract, mapDir] = [extractOf(folder, "rail", [WEST, EAST]), join(folder, "map")];
    expect(runMapCommand(extract, mapDir).ok).toBe(true);
    writeFileSync(join(mapDir, "notes.txt"), "the operator's own");
    expect(runMapCommand(extract, mapDir).ok).toBe(true);
    expect(readdirSync(mapDir).sort()).toEqual([expect.stringMatching(/^build-/), "map.json", "notes.txt"]);
    await withRelay({ MAP_DIR: mapDir }, async ({ ask }) => {
      expect((await ask("route", across("car"))).body.error).toBe("no-route");
    });
  });
});

test("a folder of format 1 still routes, and start-up says what a rebuild adds", async () => {
  mkdirSync(join(folder, "build-Ab12Cd"));
  writeFileSync(join(folder, "map.json"), '{"format":1,"build":"build-Ab12Cd"}');
  // As that format's builder wrote it, for 10 km in the open and 20 km in a tunnel.
  writeFileSync(
    join(folder, "build-Ab12Cd/tracks.json"),
    '[{"from":1,"to":2,"shape":"?_ouce@?wsnD","kmh":68,"tunnel":false},{"from":2,"to":3,"shape":"?wceie@?oh~I","kmh":68,"tunnel":true}]',
  );
  await withRelay({ MAP_DIR: folder }, async ({ ask, output }) => {
    const { approximate, legs } = (await ask("route", across())).body;
    expect([approximate, Math.round(tunnelKm(legs[0]))]).toEqual([false, 20]);
    expect(output()).toMatch(/rebuild.*adds its places/);
  });
});
