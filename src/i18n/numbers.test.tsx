import { i18n } from ".";

const written = (value, options) => i18n.t("units.number", { value, ...options });

test("numbers are written as each language writes them", () => {
  expect(["en", "de", "hi", "bn"].map((lng) => written(123456.5, { lng }))).toEqual([
    "123,456.5",
    "123.456,5",
    "1,23,456.5",
    "১,২৩,৪৫৬.৫",
  ]);
});

test("a number with no room for separators leaves the next one its own", () => {
  expect([written(1200, { useGrouping: false }), written(1200)]).toEqual(["1200", "1,200"]);
});
