import { execFileSync } from "node:child_process";
import { analyseTrip } from "../../src/lib";
import { post, serveMap } from "../../testing/processes";
import { sharedPath } from "../../testing/shared";
import { metres, tunnelKm, turnsBack } from "../testing/drawing";
import { describeWith, ROAD_TOOLS } from "../testing/needs";

const NEEDS = ["the shared data", ...ROAD_TOOLS];
const extract = (name) => sharedPath(`data/osm/${name}.osm.pbf`);
const pairsOf = (places) => places.flatMap((from, i) => places.slice(i + 1).map((to) => [from, to]));

/** The extract's own objects as OPL lines, each with its positions. */
function objectsIn(name, filter) {
  const input = execFileSync("osmium", ["tags-filter", extract(name), filter, "-f", "pbf"], { maxBuffer: 1e8 });
  const opl = execFileSync(
    "osmium",
    ["add-locations-to-ways", "-F", "pbf", "-", "--ignore-missing-nodes", "-f", "opl"],
    { input, maxBuffer: 1e8 },
  );
  const positions = (line) =>
    [...line.matchAll(/x(-?\d+\.\d+) ?y(-?\d+\.\d+)/g)].map(([, lng, lat]) => ({ lat: +lat, lng: +lng }));
  return `${opl}`.split("\n").map((line) => ({ line, points: positions(line) }));
}

function describeMap(name, tests) {
  describeWith(NEEDS, name, () => {
    let relay;
    beforeAll(async () => (relay = await serveMap(extract(name))), 180_000);
    afterAll(() => relay?.stop());
    const ask = async (request, body) => (await post(`${relay.url}/api/${request}`, body)).body;
    const route = (vehicle, [origin, destination]) => ask("route", { origin, destination, vehicle });
    const suggest = async (text) => (await ask("suggest", { text })).places;
    tests(route, suggest);
  });
}

const reversalsOf = (path) => analyseTrip(path, { departureAt: "2027-06-21T08:00:00Z", vehicle: "train" }).reversalsMs;

describeMap("vde8.2-rail", (route) => {
  test("Erfurt to Halle is about 92 km, with about 15 km in tunnel and no reversal", async () => {
    const path = await route("train", [
      { lat: 50.9725, lng: 11.038 },
      { lat: 51.477, lng: 11.9871 },
    ]);
    expect(path.approximate).toBe(false);
    expect(Math.abs(path.legs[0].distanceM / 1000 - 92)).toBeLessThan(2);
    expect(Math.abs(tunnelKm(path.legs[0]) - 15)).toBeLessThan(1);
    expect(reversalsOf(path)).toEqual([]);
  });
});

describeMap("burla-india", (_, suggest) => {
  test.each(["Hirakud", "HKG"])("%s finds the station, and not the town", async (text) => {
    expect(metres((await suggest(text))[0], { lat: 21.4798, lng: 83.9054 })).toBeLessThan(50);
  });
});

describeMap("newport", (route, suggest) => {
  test.each([
    ["friars walk", "stop", 51.5877, -2.9943],
    ["Pye Corner station", "station", 51.5813, -3.0412],
    ["royal gwent", "landmark", 51.581, -2.997],
    ["Maindee", "neighbourhood", 51.5922, -2.975],
  ])("%s finds the %s first, in one row", async (text, kind, lat, lng) => {
    const there = (await suggest(text)).map((place) => place.kind === kind && metres(place, { lat, lng }) < 150);
    expect([there.indexOf(true), there.lastIndexOf(true)]).toEqual([0, 0]);
  });

  test("a train to Caerleon, which has no station, is approximate", async () => {
    expect((await route("train", [(await suggest("Newport"))[0], (await suggest("Caerleon"))[0]])).approximate).toBe(
      true,
    );
  });

  test("cars use the motorway, and autos never do", async () => {
    const key = ({ lat, lng }) => `${Math.round(lat * 1e5)},${Math.round(lng * 1e5)}`;
    const nodes = objectsIn("newport", "w/highway=motorway").flatMap(({ line, points }) =>
      line[0] === "w" ? points : [],
    );
    const motorway = new Set(nodes.map(key));
    // One shared point may be a junction or a bridge; two in a row are a piece of the motorway.
    const usesMotorway = ({ points }) =>
      points.slice(1).some((point, i) => motorway.has(key(point)) && motorway.has(key(points[i])));

    const streets = objectsIn("newport", "w/highway=residential").filter(
      ({ line, points }) => line[0] === "w" && points.length,
    );
    const homes = Array.from({ length: 24 }, (_, i) => streets[Math.floor((i * streets.length) / 24)].points[0]);
    const legs = { car: [], auto: [] };
    for (const pair of pairsOf(homes)) {
      for (const vehicle of ["car", "auto"]) legs[vehicle].push(...((await route(vehicle, pair)).legs ?? []));
    }
    expect(legs.auto.length).toBeGreaterThanOrEqual(50);
    expect(legs.car.filter(usesMotorway).length).toBeGreaterThan(0);
    expect(legs.auto.filter(usesMotorway)).toHaveLength(0);
    expect(Math.max(...legs.auto.map((leg) => (3.6 * leg.distanceM) / leg.durationSec))).toBeLessThanOrEqual(45);
  });
});

describeMap("cologne-railway", (route, suggest) => {
  test("koln hbf finds the main station", async () => {
    expect(metres((await suggest("koln hbf"))[0], { lat: 50.9426, lng: 6.9587 })).toBeLessThan(100);
  });

  test("Ebertplatz to Florastraße is the light rail, in its tunnel", async () => {
    const path = await route("train", [
      { lat: 50.9508, lng: 6.9592 },
      { lat: 50.9645, lng: 6.9537 },
    ]);
    expect(path).toMatchObject({ approximate: false, legs: [{ fromStation: "Ebertplatz", toStation: "Florastraße" }] });
    expect(tunnelKm(path.legs[0])).toBeCloseTo(path.legs[0].distanceM / 1000, 1);
  });

  test("between any two stations, a train reverses only at the junction of Grevenbroich", async () => {
    const GREVENBROICH = { lat: 51.0934, lng: 6.5806 };
    const stations = new Map();
    for (const { line, points } of objectsIn("cologne-railway", "n/train=yes")) {
      const name = /[T,]name=([^, ]+)/.exec(line)?.[1];
      if (name) stations.set(name, points[0]);
    }
    const pairs = pairsOf([...stations.values()]);
    const paths = [];
    for (const pair of pairs) paths.push(await route("train", pair));
    const onTrack = paths.filter((path) => path.approximate === false);
    const reversing = onTrack.filter((path) => reversalsOf(path).length > 0);
    const elsewhere = reversing
      .flatMap(({ legs }) => turnsBack(legs[0].points))
      .filter((point) => metres(point, GREVENBROICH) > 2000);
    expect(onTrack.length).toBeGreaterThanOrEqual(Math.max(50, 0.9 * pairs.length));
    expect(elsewhere).toEqual([]);
  }, 180_000);
});
