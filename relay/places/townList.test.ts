import { loadTowns } from "./townList";

test("every town has a position, a country, and one folded name for each name", () => {
  const towns = loadTowns();
  const isSound = ({ lat, lng, countryCode, names, folded }) =>
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    /^[A-Z]{2}$/.test(countryCode) &&
    folded.split(",").length === names.split(",").length + 2;
  expect(towns.length).toBeGreaterThan(52_626);
  expect(towns.filter((town) => !isSound(town)).map(({ id }) => id)).toEqual([]);
});
