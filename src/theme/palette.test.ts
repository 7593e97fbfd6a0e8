import { DAY, NIGHT } from "./palette";

/** WCAG 2's relative luminance and contrast ratio. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
const contrast = (...pair) => (Math.max(...pair.map(luminance)) + 0.05) / (Math.min(...pair.map(luminance)) + 0.05);

test("the measure gives black on white 21, and WCAG's lightest passing grey 4.5", () => {
  expect([contrast("#000000", "#FFFFFF"), contrast("#767676", "#FFFFFF")]).toEqual([21, expect.closeTo(4.54)]);
});

test.each([
  ["light", DAY],
  ["dark", NIGHT],
])("in the %s palette, all text has a contrast of 4.5", (_, palette) => {
  const grounds = ["ground", "sky", "card", "well", "accentWash", "alertWash"];
  const pairs = [
    ...["ink", "faintInk", "accent", "alert"].flatMap((text) =>
      grounds.map((ground) => [palette[text], palette[ground]]),
    ),
    [palette.onAccent, palette.accent],
    ...Object.values(palette.band).map(({ ink, fill }) => [ink, fill]),
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
