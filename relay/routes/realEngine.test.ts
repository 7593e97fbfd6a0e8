import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { analyseTrip } from "../../src/lib";
import { runMapCommand, scratchFolder } from "../../testing/processes";
import { at, extractOf, metres, tunnelKm } from "../testing/drawing";
import { apiOver, json, mockSource, startRelay } from "../testing/loopback";
import { describeWith, ROAD_TOOLS } from "../testing/needs";
import { trip } from "../testing/replies";

const MOTORWAY = "highway=motorway,oneway=no,maxspeed=120";
const WAYS = [
  // A motorway of 52 km beside a back road of 90 km.
  ["highway=primary", [-1, 0], [0, 0]],
  [MOTORWAY, [0, 0], [20, 0]],
  [`${MOTORWAY},tunnel=yes`, [20, 0], [23, 0]],
  [MOTORWAY, [23, 0], [52, 0]],
  ["highway=secondary,maxspeed=60", [0, 0], [0, 19], [52, 19], [52, 0]],
  ["highway=primary", [52, 0], [53, 0]],
  // A road north, a ferry that runs two hours south, and a road on the far shore.
  ["highway=primary", [100, 0], [100, 20]],
  ["route=ferry,motor_vehicle=yes,duration=02:00", [100, 20], [108, 21], [110, -40]],
  ["highway=primary", [110, -40], [111, -39]],
  // Lanes that end near the tunnel's roof and near the ferry's course.
  ["highway=residential", [0, 0], [21.5, -0.2]],
  ["highway=residential", [100, 0], [104, 20.3]],
];
const across = (vehicle, changes = {}) => trip({ origin: at(-0.9, 0), destination: at(52.9, 0), vehicle, ...changes });
// Valhalla's server names these errors so, in OSRM's format.
const CODES = { 154: "DistanceExceeded", 170: "NoRoute", 171: "NoSegment", 442: "NoRoute" };

describeWith(ROAD_TOOLS, "Valhalla's engine", () => {
  let folder, local, actor;
  beforeAll(async () => {
    folder = scratchFolder();
    const mapDir = join(folder, "map");
    expect(runMapCommand(extractOf(folder, "roads", WAYS), mapDir).ok).toBe(true);
    local = await startRelay({ MAP_DIR: mapDir });
    const build = join(mapDir, JSON.parse(readFileSync(join(mapDir, "map.json"), "utf8")).build);
    const config = JSON.parse(readFileSync(join(build, "valhalla.json"), "utf8"));
    config.mjolnir.tile_extract = join(build, "tiles.tar");
    config.service_limits.auto.max_distance = 100_000;
    actor = new (require("@valhallajs/valhallajs").Actor)(config);
  });
  afterAll(() => local.stop().then(() => rmSync(folder, { recursive: true })));

  async function askOverHttp(body) {
    const server = await mockSource((response, request) =>
      actor
        .route(request.body)
        .then(json, (error) => json({ code: CODES[error.code] }, 400))
        .then((send) => send(response)),
    );
    return (await apiOver(server)).ask("route", body);
  }

  test.each(["car", "bus", "auto", "train"])(
    "gives a %s the same route over HTTP as from the local map",
    async (vehicle) => {
      const body = across(vehicle, { stops: [at(52.3, 0)] });
      const remote = await askOverHttp(body);
      expect(remote.body.legs).toHaveLength(2);
      expect(remote).toEqual(await local.ask("route", body));
    },
  );

  test("refuses over HTTP with the reason", async () => {
    expect((await askOverHttp(across("car", { origin: at(0, -25) }))).body).toMatchObject({
      error: "no-route",
      reason: "off-map",
    });
    expect((await askOverHttp(across("car", { destination: at(110, -40) }))).body).toMatchObject({ reason: "too-far" });
    const apart = await askOverHttp(across("bus", { destination: at(100, 5) }));
    expect([apart.body.error, apart.body.reason]).toEqual(["no-route", undefined]);
  });

  test("sends a bus down the motorway at a coach's speed, and an auto round it at 45 km/h or less", async () => {
    const [[bus], [auto]] = await Promise.all(
      ["bus", "auto"].map(async (vehicle) => (await local.ask("route", across(vehicle))).body.legs),
    );
    expect(tunnelKm(bus)).toBeCloseTo(3, 1);
    expect((3.6 * bus.distanceM) / bus.durationSec).toBeGreaterThan(80);
    expect(auto.points).toContainEqual(at(0, 19));
    expect((3.6 * auto.distanceM) / auto.durationSec).toBeLessThanOrEqual(45);
  });

  test.each([
    ["over a tunnel", [-0.9, 0], [21.5, 0], [21.5, -0.2]],
    ["beside a ferry's course", [100, 0], [104, 20.5], [104, 20.3]],
  ])("a place %s is reached by its lane", async (_, from, to, lanesEnd) => {
    const { body } = await local.ask("route", trip({ origin: at(...from), destination: at(...to), vehicle: "car" }));
    expect(body.legs[0]).toMatchObject({ tunnels: [], ferries: [] });
    expect(metres(body.legs[0].points.at(-1), at(...lanesEnd))).toBeLessThan(10);
  });

  test("a ferry's two hours do not count towards the side", async () => {
    const { body } = await local.ask("route", trip({ origin: at(100, 0), destination: at(111, -39), vehicle: "bus" }));
    const { analysis, legs } = analyseTrip(body, { vehicle: "bus", departureAt: "2027-03-20T06:00:00Z" });
    const afloat = legs[0].segments.filter((segment) => segment.onFerry);
    expect(afloat.reduce((sum, { durationSec }) => sum + durationSec, 0) / 3600).toBeCloseTo(2, 0);
    // Northbound in the morning, the sun is on the right. Southbound at sea it would be on the left for longer.
    expect([analysis.overallSide, analysis.weightedSec.left]).toEqual(["left", 0]);
  });
});
