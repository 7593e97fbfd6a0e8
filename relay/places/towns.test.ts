import { analyseTrip, trafficSideFor } from "../../src/lib";
import { startRelay } from "../testing/loopback";

let relay;
beforeAll(async () => (relay = await startRelay()));
afterAll(() => relay.stop());

const suggest = async (text, language = undefined) => (await relay.ask("suggest", { text, language })).body.places;
const reverse = async (position) => (await relay.ask("reverse", position)).body.place;

test("Kochi is India's first, with Japan's also listed", async () => {
  const places = await suggest("Kochi");
  expect(places[0]).toMatchObject({
    name: "Kochi",
    area: "Kerala, India",
    countryCode: "IN",
    timeZone: "Asia/Kolkata",
  });
  expect(places.map((place) => place.countryCode)).toContain("JP");
});

test.each([
  ["Perth, Australia", "AU", -31.95],
  ["perth australia", "AU", -31.95],
  ["Perth, Scotland", "GB", 56.4],
  ["Perth, UK", "GB", 56.4],
  ["Paris, Texas", "US", 33.66],
  ["Portland, ME", "US", 43.66],
  ["Washington, D.C.", "US", 38.9],
  ["  LONDON ", "GB", 51.51],
  ["sao paulo", "BR", -23.55],
  ["Sa\u0303o Paulo", "BR", -23.55],
  ["lodz", "PL", 51.77],
  ["TROMSO", "NO", 69.65],
  ["İSTANBUL", "TR", 41.01],
  ["München", "DE", 48.14],
  ["St. Louis", "US", 38.63],
  ["Thriss", "IN", 10.52],
  ["Москва", "RU", 55.75],
  ["東京", "JP", 35.69],
  ["القاهرة", "EG", 30.06],
  ["मुंबई", "IN", 19.07],
  ["കൊച്ചി", "IN", 9.94],
  ["서울", "KR", 37.57],
])("%s is found first in %s", async (text, countryCode, lat) => {
  expect((await suggest(text))[0]).toMatchObject({ countryCode, lat: expect.closeTo(lat, 0) });
});

test("the country is read and named in the rider's language", async () => {
  expect((await suggest("Perth, Australien", "de-AT"))[0].area).toMatch(/, Australien$/);
  expect((await suggest("Kochi", "zzz"))[0].area).toBe("Kerala, India");
});

test.each(["qqqzzzxx", ",", "(.*", "Perth, Narnia", "constructor", "😀"])("%s finds nothing", async (text) => {
  expect(await suggest(text)).toEqual([]);
});

test.each([
  ["St-Nazaire", "Saint-Nazaire", "FR"],
  ["Chalakudy", "Chalakudi", "IN"],
  ["Angamaly", "Angamāli", "IN"],
  ["newyork", "New York", "US"],
  ["Thiruvanantha Puram", "Thiruvananthapuram", "IN"],
  ["Jayapura", "Jayapura", "ID"],
  ["Grindelwald", "Grindelwald", "CH"],
])("%s finds %s first", async (text, name, countryCode) => {
  expect((await suggest(text))[0]).toMatchObject({ name, countryCode });
});

test("a slip in one word does not bend the word beside it", async () => {
  const names = (await suggest("fort wlliam")).map(({ name }) => name);
  expect(names[0]).toBe("Fort William");
  expect(names).not.toContain("Port William");
});

test("the nearest namesake comes first, and a city's exact name still finds it", async () => {
  const { places } = (await relay.ask("suggest", { text: "Newport", near: { lat: 41.5, lng: -71.3 } })).body;
  expect(places[0].area).toMatch(/^Rhode Island/);
  expect(places.map(({ area }) => area)).toContain("Wales, United Kingdom");
});

test.each(["Springfield", "San Jose", "Aluva", "Santa Cruz"])("no two rows for %s read the same", async (text) => {
  const rows = (await suggest(text)).map(({ name, kind, area }) => [name, kind, area].join());
  expect(new Set(rows).size).toBe(rows.length);
});

test("a pasted position stays exact, under the name of what is near", async () => {
  expect(await suggest("N 48,1402° E 11,5583°")).toMatchObject([{ lat: 48.1402, lng: 11.5583, name: "Near Munich" }]);
});

test("Kashgar keeps Beijing's time, so the ten o'clock bus to Yarkant is shaded on the right", async () => {
  const [[origin], [destination]] = [await suggest("Kashgar"), await suggest("Yarkant")];
  const { body } = await relay.ask("route", { origin, destination, vehicle: "bus" });
  expect(origin.timeZone).toBe("Asia/Shanghai");
  expect(analyseTrip(body, { vehicle: "bus", departureAt: "2027-03-20T10:00+08:00" }).analysis.overallSide).toBe(
    "right",
  );
});

test("in northern Cyprus traffic keeps left", async () => {
  expect(trafficSideFor("auto", (await reverse({ lat: 35.33, lng: 33.32 })).countryCode)).toBe("left");
});

test.each([
  ["Tornio", 65.8481, 24.1466, "Europe/Helsinki", "FI"],
  ["Dili", -8.5586, 125.5736, "Asia/Dili", "TL"],
  ["Jayapura", -2.5337, 140.7181, "Asia/Jayapura", "ID"],
  ["Hong Kong", 22.2783, 114.1747, "Asia/Hong_Kong", "HK"],
])("%s has its own side's zone and country", async (name, lat, lng, timeZone, countryCode) => {
  expect(await reverse({ lat, lng })).toMatchObject({ timeZone, countryCode });
  expect(await suggest(name)).toContainEqual(expect.objectContaining({ name, timeZone, countryCode }));
});

test("reverse names the nearest town and keeps the position", async () => {
  const position = { lat: 10.5151234, lng: 76.2081234 };
  expect(await reverse(position)).toMatchObject({
    ...position,
    name: expect.stringMatching(/^Near T.*r$/),
    area: "Kerala, India",
  });
});

test.each([
  [0, -140],
  [90, 0],
  [-90, 180],
])("far from any town, %d, %d is named by its coordinates", async (lat, lng) => {
  const place = await reverse({ lat, lng });
  expect(place).toMatchObject({ lat, lng, name: `${lat}, ${lng}` });
  expect(() => new Intl.DateTimeFormat("en", { timeZone: place.timeZone })).not.toThrow();
});
