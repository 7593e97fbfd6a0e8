import { rmSync } from "node:fs";
import { join } from "node:path";
import { runMapCommand, scratchFolder } from "../../testing/processes";
import { at, extractOf, tunnelKm } from "../testing/drawing";
import { json, mockSource, startRelay, withRelay } from "../testing/loopback";
import { describeWith, ROAD_TOOLS } from "../testing/needs";
import { ROAD, ROAD_POINTS, sum, trip } from "../testing/replies";

const STREET = "highway=residential";
const MOTORWAY = "highway=motorway,oneway=no,maxspeed=120";
// A straight motorway with a tunnel of 3 km, a main road that bends 5 km north, and a railway to the south.
const RAILWAY = ["railway=rail", [0, -0.5], [11, -2], [22, -0.5]];
const COUNTY = [
  [STREET, [0, 0], [1, 0]],
  [MOTORWAY, [1, 0], [8, 0]],
  [`${MOTORWAY},tunnel=yes`, [8, 0], [11, 0]],
  [MOTORWAY, [11, 0], [21, 0]],
  ["highway=primary,maxspeed=80", [1, 0], [6, 5], [16, 5], [21, 0]],
  [STREET, [21, 0], [22, 0]],
  RAILWAY,
];

const across = (vehicle, changes = {}) => trip({ origin: at(0.2, 0), destination: at(21.8, 0), vehicle, ...changes });
const kmh = ({ distanceM, durationSec }) => (3.6 * distanceM) / durationSec;

let folder;
beforeAll(() => (folder = scratchFolder()));
afterAll(() => rmSync(folder, { recursive: true }));

describeWith(ROAD_TOOLS, "a small map with roads and rail", () => {
  let mapDir, relay;
  const legBy = async (vehicle) => (await relay.ask("route", across(vehicle))).body.legs[0];

  beforeAll(async () => {
    mapDir = join(folder, "county");
    const built = runMapCommand(extractOf(folder, "county", COUNTY), mapDir);
    expect(built).toEqual({ ok: true, output: expect.stringContaining("roads and 23 km of track") });
    relay = await startRelay({ MAP_DIR: mapDir });
  });
  afterAll(() => relay?.stop());

  test("a car takes the motorway and its tunnel", async () => {
    const { body } = await relay.ask("route", across("car"));
    expect(body).toMatchObject({ approximate: false, legs: [{ distanceM: expect.closeTo(21_600, -2.5) }] });
    expect(tunnelKm(body.legs[0])).toBeCloseTo(3, 1);
    expect(sum(body.legs[0].pieceDurationsSec)).toBeCloseTo(body.legs[0].durationSec, 6);
  });

  test("an auto keeps off the motorway, at 45 km/h at most", async () => {
    const leg = await legBy("auto");
    expect(leg.points).toContainEqual(at(6, 5));
    expect(leg.tunnels).toEqual([]);
    expect(kmh(leg)).toBeLessThanOrEqual(45);
  });

  test("a bus is slower than a car", async () => {
    expect(kmh(await legBy("bus"))).toBeLessThan(0.9 * kmh(await legBy("car")));
  });

  test("a train takes the track", async () => {
    expect((await legBy("train")).points).toContainEqual(at(11, -2));
  });

  test("a stop ends one leg and starts the next", async () => {
    const { legs } = (await relay.ask("route", across("car", { stops: [at(11, 5)] }))).body;
    const stop = { lat: expect.closeTo(at(11, 5).lat, 4), lng: expect.closeTo(at(11, 5).lng, 4) };
    expect([legs.length, legs[0].points.at(-1), legs[1].points[0]]).toEqual([2, stop, stop]);
  });

  test("a place 25 km from any road has no route, and stays out of the log", async () => {
    const before = relay.output();
    for (const vehicle of ["car", "bus", "auto"]) {
      const reply = await relay.ask("route", across(vehicle, { origin: at(0, -25) }));
      expect(reply).toMatchObject({ status: 404, body: { error: "no-route", reason: "off-map", place: 0 } });
    }
    expect((await relay.ask("route", across("car", { destination: at(900, 900) }))).body.place).toBe(1);
    expect((await relay.ask("route", across("train", { origin: at(0, -25) }))).body.approximate).toBe(true);
    expect(relay.output()).toBe(before);
    expect(before).not.toContain("try-out");
  });

  test("the router is asked only for what the map lacks", async () => {
    const router = await mockSource(json(ROAD));
    await withRelay({ MAP_DIR: mapDir, ROUTER_URL: router.url }, async ({ ask }) => {
      expect((await ask("route", across("car"))).status).toBe(200);
      expect(router.requests).toEqual([]);
      expect((await ask("route", trip())).body.legs[0].points).toEqual(ROAD_POINTS);
    });
  });
});
