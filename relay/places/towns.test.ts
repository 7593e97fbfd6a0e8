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

test.each(["qqqzzzxx", ",", "(.*", "Perth, Narnia", "__proto__", "😀"])("%s finds nothing", async (text) => {
  expect(await suggest(text)).toEqual([]);
});

test.each([
  ["9.969, 76.291", 9.969, 76.291],
  ["-33.8688 151.2093", -33.8688, 151.2093],
  ["(−33.45, −70.66)", -33.45, -70.66],
  ["33.45° S, 70.66° W", -33.45, -70.66],
  [`48°51'36"N 2°21'00"E`, 48.86, 2.35],
  ["52,52 13,405", 52.52, 13.405],
  ["٣٠٫٠٥، ٣١٫٢٥", 30.05, 31.25],
  ["-0.18, -78.47", -0.18, -78.47],
  ["51.5, -0.12", 51.5, -0.12],
  ["10, 76", 10, 76],
])("pasted %s is that position", async (text, lat, lng) => {
  expect(await suggest(text)).toMatchObject([{ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) }]);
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
    name: expect.stringMatching(/^T.*r$/),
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
