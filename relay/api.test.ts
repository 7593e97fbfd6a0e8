import { metres } from "./testing/drawing";
import { startRelay } from "./testing/loopback";
import { KOCHI, THRISSUR, trip } from "./testing/replies";

let relay;
beforeAll(async () => (relay = await startRelay()));
afterAll(() => relay.stop());

const stops = (count) => Array.from({ length: count }, (_, i) => ({ lat: 10 + i / 20, lng: 76.3 }));
const padded = (bytes) => '{"text":"Kochi"}'.padEnd(bytes);
const link = (length) => "https://www.google.com/maps/@9.969,76.291,15z?a=".padEnd(length, "a");
// A degree of the equator is 111.2 km.
const alongEquator = (lng) => trip({ origin: { lat: 0, lng: 0 }, destination: { lat: 0, lng } });

test("it starts on loopback, and says that it is a try-out", async () => {
  expect(relay.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(relay.output()).toMatch(/built-in list[^]*try-out[^]*approximate[^]*npm run map[^]*ROUTER_URL/);
  expect((await fetch(`${relay.url}/api/health`)).status).toBe(200);
});

test.each([
  ["suggest", "", /not JSON/],
  ["suggest", '{"text":', /not JSON/],
  ["suggest", "null", /^body/],
  ["suggest", {}, /^text/],
  ["suggest", { text: 7 }, /^text/],
  ["suggest", { text: "  " }, /^text.*empty/],
  ["suggest", { text: "Kochi", language: "en\r\nX: y" }, /^language/],
  ["suggest", { text: "95.5, 10.5" }, /Latitude/],
  ["suggest", { text: "https://maps.app.goo.gl/AbCd" }, /Paste the place's coordinates/],
  ["suggest", { text: "Kochi", near: { lat: 91, lng: 0 } }, /^near\.lat/],
  ["reverse", { lat: 90.1, lng: 0 }, /^lat/],
  ["reverse", { lat: 0, lng: -180.1 }, /^lng/],
  ["reverse", { lat: "9", lng: 0 }, /^lat/],
  ["reverse", '{"lat":1e999,"lng":0}', /^lat/],
  ["route", trip({ vehicle: "boat" }), /^vehicle/],
  ["route", trip({ origin: undefined }), /^origin/],
  ["route", trip({ stops: [{ lat: 1 }] }), /^stops\.0\.lng/],
  ["route", trip({ destination: { ...KOCHI, lat: 9.9693 } }), /origin and the destination/],
  ["route", trip({ stops: [THRISSUR] }), /neighbouring/],
])("%s refuses %j and names the cause", async (name, body, cause) => {
  const message = expect.stringMatching(cause);
  expect(await relay.ask(name, body)).toMatchObject({ status: 400, body: { error: "bad-request", message } });
});

test.each([
  ["200 characters", "suggest", { text: "a".repeat(200) }, { text: "a".repeat(201) }, 400, /200 characters/],
  ["2,000 for a link", "suggest", { text: link(2000) }, { text: link(2001) }, 400, /2000 for a link/],
  ["16 kB", "suggest", padded(16_384), padded(16_385), 413, /16 kB/],
  ["8 stops", "route", trip({ stops: stops(8) }), trip({ stops: stops(9) }), 400, /^stops.*8/],
  ["5,000 km", "route", alongEquator(44.9), alongEquator(45.1), 400, /5000 km/],
])("the limit is %s", async (_, name, within, over, status, cause) => {
  expect((await relay.ask(name, within)).status).toBe(200);
  const message = expect.stringMatching(cause);
  expect(await relay.ask(name, over)).toMatchObject({ status, body: { error: "bad-request", message } });
});

test("a body of unstated length meets the same limit", async () => {
  const send = (text) =>
    fetch(`${relay.url}/api/suggest`, { method: "POST", body: new Blob([text]).stream(), duplex: "half" });
  expect((await send(padded(100))).status).toBe(200);
  expect((await send(padded(20_000))).status).toBe(413);
});

test("a query in the address is refused, and no reply may be stored", async () => {
  const refused = await fetch(`${relay.url}/api/suggest?text=Kochi`);
  const served = await fetch(`${relay.url}/api/suggest`, { method: "POST", body: padded(0) });
  expect([refused.status, (await refused.json()).error]).toEqual([404, "bad-request"]);
  for (const reply of [refused, served]) expect(reply.headers.get("Cache-Control")).toBe("no-store");
});

test.each(["bus", "train", "car", "auto"])(
  "a try-out by %s has one approximate straight leg per hop",
  async (vehicle) => {
    const places = [KOCHI, ...stops(1), THRISSUR];
    const { body } = await relay.ask("route", trip({ vehicle, stops: stops(1) }));
    expect(body.approximate).toBe(true);
    expect(body.legs).toHaveLength(2);
    body.legs.forEach(({ points, distanceM, durationSec }, i) => {
      expect(metres(points[0], places[i]) + metres(points.at(-1), places[i + 1])).toBeLessThan(1);
      expect(distanceM / metres(places[i], places[i + 1])).toBeCloseTo(1, 2);
      expect(durationSec).toBeGreaterThan(0);
    });
  },
);

test("50 clients at once are all served", async () => {
  const replies = await Promise.all(Array.from({ length: 50 }, (_, i) => relay.ask("reverse", { lat: i, lng: 2 * i })));
  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
});
