import * as fc from "fast-check";
import { readPasted } from "./readPasted";

const near = (lat, lng, digits = 4) => ({ lat: expect.closeTo(lat, digits), lng: expect.closeTo(lng, digits) });
const reasonFor = (text) => {
  try {
    return readPasted(text);
  } catch (refusal) {
    return refusal.reason;
  }
};

test.each([
  [`51° 30' 29", -0° 7' 41"`, 51.50806, -0.12806],
  ["N 48° 8,423' E 11° 33,503'", 48.14038, 11.55838],
  ["N 48,1402° E 11,5583°", 48.1402, 11.5583],
  ["N 40º 24.400 W 3º 41.400", 40.40667, -3.69],
  [`52°N 13°24'36"E`, 52, 13.41],
  ["-33.8688 151.2093", -33.8688, 151.2093],
  ["(−33.45, −70.66)", -33.45, -70.66],
  ["33.45° S, 70.66° W", -33.45, -70.66],
  ["70.66W 33.45S", -33.45, -70.66],
  ["52,52 13,405", 52.52, 13.405],
  ["52,52, 13,405", 52.52, 13.405],
  ["٣٠٫٠٥، ٣١٫٢٥", 30.05, 31.25],
  ["lat: 9.969 lon: 76.291", 9.969, 76.291],
  ["55°45′21″ с. ш. 37°37′04″ в.\u00a0д.", 55.75583, 37.61778],
  ["北纬39.9042 东经116.4074", 39.9042, 116.4074],
  ["南緯33度27分00秒 西経70度39分36秒", -33.45, -70.66],
  ["10, 76", 10, 76],
  ["geo:9.969,76.291;u=30", 9.969, 76.291],
  ["geo:0,0?q=9.969,76.291(Home)", 9.969, 76.291],
  ["https://www.google.com/maps/place/X/@9.98,76.27,14z/data=!3d9.969!4d76.291", 9.969, 76.291],
  ["https://www.google.co.in/maps/@9.969,76.291,15z", 9.969, 76.291],
  ["Meet here: https://maps.google.com/?q=9.969%2C76.291", 9.969, 76.291],
  ["https://www.openstreetmap.org/?mlat=9.969&mlon=76.291#map=12/9.9/76.2", 9.969, 76.291],
  ["https://maps.apple.com/?ll=9.969,76.291&q=Home", 9.969, 76.291],
  ["https://yandex.ru/maps/?pt=37.62,55.75", 55.75, 37.62],
])("%s is read", (text, lat, lng) => {
  expect(readPasted(text)).toEqual(near(lat, lng));
});

test.each([
  ["https://maps.app.goo.gl/AbCd1234", "unclear-link"],
  ["https://www.google.com/maps/place/Kochi/@9.98,76.27,14z", "unclear-link"],
  ["https://www.google.com/maps/dir/9.9,76.2/10.5,76.2/@10.2,76.2,10z", "unclear-link"],
  ["https://example.org/?q=9.969,76.291", "unclear-link"],
  ["geo:0,0?q=Kochi", "unclear-link"],
  ["48,14,11", "unclear-position"],
  ["48°N 11°N", "unclear-position"],
  ["48° 61' N 11° 5' E", "unclear-position"],
  ["N 48.14 O 11.55", "unclear-position"],
  ["0030N 00015E", "unclear-position"],
  ["POINT(11.5583 48.1402)", "unclear-position"],
  ["23°33′S 46°38′L", "unclear-position"],
  ["151.2, -33.8", "off-globe"],
])("%s is refused as %s", (text, reason) => {
  expect(reasonFor(text)).toBe(reason);
});

test.each(["Kochi", "E1 6", "114 55", "Route 66", "5th Avenue 12", "Sector 17, Chandigarh"])("%s is a name", (text) => {
  expect(readPasted(text)).toBeNull();
});

test("any position, in any usual spelling, comes back as it went in", () => {
  // In tenths of a second of arc, which every spelling below can hold to within 2 m.
  const angle = (limitDeg) =>
    fc.oneof(
      fc.integer({ min: -limitDeg * 36_000, max: limitDeg * 36_000 }),
      fc.integer({ min: -35_999, max: 35_999 }),
    );
  const style = fc.record({
    parts: fc.constantFrom(1, 2, 3),
    marks: fc.constantFrom(["°", "'", '"'], ["º", "′", "″"], ["°", "’", "”"], ["°", "'", "''"]),
    gap: fc.constantFrom("", " "),
    decimal: fc.constantFrom(".", ","),
    hemisphere: fc.constantFrom("-", "−", "before", "after"),
    between: fc.constantFrom(", ", " ", "; "),
  });
  function spell(tenths, letters, { parts, marks, gap, decimal, hemisphere }) {
    const size = Math.abs(tenths);
    const [degrees, minutes] = [Math.floor(size / 36_000), Math.floor(size / 600) % 60];
    const numbers = [
      [(size / 36_000).toFixed(5)],
      [degrees, ((size % 36_000) / 600).toFixed(3)],
      [degrees, minutes, ((size % 600) / 10).toFixed(1)],
    ];
    const text = numbers[parts - 1].map((number, i) => `${number}`.replace(".", decimal) + marks[i]).join(gap);
    const letter = letters[Number(tenths < 0)];
    if (hemisphere === "before") return letter + gap + text;
    return hemisphere === "after" ? text + gap + letter : (tenths < 0 ? hemisphere : "") + text;
  }
  const roundTrip = fc.property(angle(90), angle(180), style, (lat, lng, how) => {
    expect(readPasted(spell(lat, "NS", how) + how.between + spell(lng, "EW", how))).toEqual(
      near(lat / 36_000, lng / 36_000),
    );
  });
  fc.assert(roundTrip, { seed: 2027, numRuns: 2000 });
});
