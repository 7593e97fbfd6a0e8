import * as v from "valibot";
import { asyncStorage, rows } from "../../testing/device";
import { loadChoices, saveChoices } from "./choices";
import { loadDaylight } from "./daylight";
import { decodeRecord, removeRecords } from "./records";
import formatOne from "./testing/format-1.json";
import { loadPath, loadRecents, keysOfAllTrips } from "./trips";

const [SETTINGS, DAYLIGHT, RECENT, PATH] = Object.keys(formatOne);
const put = (key, record) => rows.set(key, JSON.stringify(record));
const sample = formatOne[RECENT].data;
const withRequest = (changes) =>
  JSON.stringify({ format: 1, data: { ...sample, request: { ...sample.request, ...changes } } });

beforeEach(() => Object.entries(formatOne).forEach(([key, record]) => put(key, record)));

// The sample is what installed apps hold. A new format gets a migration and a sample of its own.
test("format 1 opens whole", async () => {
  expect(await loadChoices()).toEqual({ language: "de", trafficSide: "left", timeFormat: "h12" });
  expect(await loadDaylight()).toEqual(formatOne[DAYLIGHT].data);
  expect(await loadRecents()).toEqual([sample]);
  const points = (...pairs) => pairs.map(([lat, lng]) => ({ lat, lng }));
  expect(await loadPath(sample)).toEqual({
    approximate: false,
    legs: [
      {
        points: points([10, 76.3], [10.005001, 76.302], [10.01, 76.305], [10.02, 76.31]),
        pieceDurationsSec: [60.5, 70.25, 120.125],
        durationSec: 250.875,
        distanceM: 2480,
        tunnels: [[1, 2]],
      },
      { points: points([10.02, 76.31], [10.05, 76.3]), durationSec: 400, distanceM: 3510 },
    ],
  });
});

describe("damage", () => {
  test.each([
    ["cut short", '{"format":1,"da'],
    ["empty", ""],
    ["null", "null"],
    ["without a format", JSON.stringify(sample)],
    ["of an unknown vehicle", withRequest({ vehicle: "tram" })],
    ["of an unknown zone", withRequest({ origin: { ...sample.request.origin, timeZone: "Mars/Olympus" } })],
    ["of no time", withRequest({ departureAt: "soon" })],
  ])("a recent that is %s goes with its path, and costs no other", async (_, text) => {
    rows.set("sun-shade/recent/bad", text).set("sun-shade/path/bad", rows.get(PATH));
    expect(await loadRecents()).toEqual([sample]);
    expect([...rows.keys()]).toEqual(Object.keys(formatOne));
  });

  const [first, second] = formatOne[PATH].data.legs;
  test.each([
    ["a missing leg", [first]],
    ["no points", [{ ...first, shape: "" }, second]],
    ["points off the globe", [{ ...first, shape: first.shape.repeat(10) }, second]],
  ])("a path with %s is not used, and its recent stays", async (_, legs) => {
    put(PATH, { format: 1, data: { approximate: false, legs } });
    expect(await loadPath(sample)).toBeNull();
    expect(await loadRecents()).toEqual([sample]);
  });

  test("an unknown setting costs only itself", async () => {
    put(SETTINGS, { format: 1, data: { language: "de", timeFormat: "h36", theme: "pink" } });
    expect(await loadChoices()).toEqual({ language: "de" });
  });

  test("damaged settings and daylight start empty", async () => {
    rows.set(SETTINGS, "{").set(DAYLIGHT, '{"format":1,"data":[{"key":1}]}');
    expect([await loadChoices(), await loadDaylight()]).toEqual([{}, []]);
  });
});

describe("a device that cannot read", () => {
  test("an oversized row costs no other", async () => {
    rows.set("sun-shade/recent/huge", "x".repeat(3_000_000));
    expect(await loadRecents()).toEqual([sample]);
  });

  test.each(["getItem", "getAllKeys"])("a passing failure of %s loses nothing", async (call) => {
    asyncStorage[call].mockRejectedValueOnce(new Error("database is locked"));
    expect(await loadRecents()).toEqual([]);
    expect(await loadRecents()).toEqual([sample]);
  });
});

describe("records of a newer version", () => {
  beforeEach(() => Object.keys(formatOne).forEach((key) => put(key, { format: 99, data: "new" })));

  test("are passed over, and never overwritten", async () => {
    const before = new Map(rows);
    expect([await loadRecents(), await loadChoices(), await loadPath(sample)]).toEqual([[], {}, null]);
    await expect(saveChoices({ language: "fr" })).rejects.toThrow();
    expect(rows).toEqual(before);
  });

  test("go when the rider clears, unlike the settings and unknown keys", async () => {
    rows.set("another-library", "kept");
    await removeRecords(await keysOfAllTrips());
    expect([...rows.keys()]).toEqual([SETTINGS, "another-library"]);
  });
});

describe("migrations", () => {
  const migrations = [(text, key) => `${text}, 2 for ${key}`, (text) => `${text}, 3`];
  const decode = (format, steps = migrations) =>
    decodeRecord("settings", JSON.stringify({ format, data: "old" }), v.string(), steps);

  test.each([
    [1, { status: "ok", data: "old, 2 for settings, 3" }],
    [2, { status: "ok", data: "old, 3" }],
    [3, { status: "ok", data: "old" }],
    [4, { status: "newer" }],
    [0, { status: "damaged" }],
  ])("format %i takes only the steps after it", (format, reading) => expect(decode(format)).toEqual(reading));

  test("a step that throws or gives the wrong shape marks the record as damaged", () => {
    for (const step of [(text) => text.no.such, () => 7]) expect(decode(1, [step])).toEqual({ status: "damaged" });
  });
});
