import { readdirSync } from "node:fs";
import { LANGUAGE_CODES, LANGUAGES } from "./languages";
import en from "./locales/en.json";

/** Each language's words for left and for right, in any of their forms. */
const SIDE_WORDS = {
  en: [/left/, /right/],
  zh: [/左/, /右/],
  hi: [/बा(ईं|एँ|एं|याँ|यां|यीं)/, /दा(ईं|एँ|एं|याँ|यां|यीं|हिन)/],
  es: [/izquierd/, /derech/],
  ar: [/يسار|يسر/, /يمين|يمن/],
  fr: [/gauche/, /\bdroite?\b/],
  ur: [/بائیں|بایاں/, /دائیں|دایاں/],
  bn: [/বাঁ|বাম/, /ডান/],
  pt: [/esquerd/, /direit/],
  ru: [/(?<![а-я])(лев[аоыу]|слева|налево)/, /(?<![а-я])(прав[аоыу]|справа|направо)/],
  sw: [/kushoto/, /kulia/],
  id: [/\bkiri/, /\bkanan/],
  de: [/\blink/, /\brecht/],
  ja: [/左/, /右/],
  te: [/ఎడమ/, /కుడి/],
  ta: [/இடது/, /வலது/],
  tr: [/(?<!\p{L})sol/u, /(?<!\p{L})sağ/u],
  th: [/ซ้าย/, /ขวา/],
  kn: [/ಎಡ/, /ಬಲ/],
  ml: [/ഇടത/, /വലത/],
};

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const placeholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
const PLURAL = /_(zero|one|two|few|many|other)$/;
const english = Object.fromEntries(flatten(en));

test("there are twenty languages, each with a file", () => {
  expect([...LANGUAGE_CODES].sort()).toEqual(Object.keys(SIDE_WORDS).sort());
  expect(readdirSync(`${__dirname}/locales`).sort()).toEqual(LANGUAGE_CODES.map((code) => `${code}.json`).sort());
});

describe.each(LANGUAGE_CODES)("[%s]", (code) => {
  let texts;
  beforeAll(async () => (texts = flatten((await LANGUAGES[code].load()).default)));

  test("has every key, and every plural form of the language", () => {
    const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
    const wanted = Object.keys(english).flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect(texts.map(([key]) => key).sort()).toEqual([...new Set(wanted)].sort());
  });

  test("keeps every placeholder", () => {
    const faults = texts.filter(([key, text]) => {
      // Arabic says none, one and two without a numeral.
      if (code === "ar" && /_(zero|one|two)$/.test(key) && placeholders(text).length === 0) return false;
      return placeholders(text).join() !== placeholders(english[key.replace(PLURAL, "_other")]).join();
    });
    expect(faults).toEqual([]);
  });

  test.each([
    ["left", 0],
    ["right", 1],
  ])("says %s, and only that, wherever the key does", (side, index) => {
    const sided = texts.filter(([key]) => key.split(/[.-]/).includes(side));
    const says = (text, which) => SIDE_WORDS[code][which].test(text.toLocaleLowerCase(code));
    expect(sided.length).toBeGreaterThan(25);
    expect(sided.filter(([, text]) => !says(text, index) || says(text, 1 - index))).toEqual([]);
  });

  test("leaves no sentence empty or in English, and never exclaims", () => {
    const untranslated = (key, text) =>
      code !== "en" && text === english[key] && text.replace(/{{.*?}}/g, "").length > 16;
    expect(texts.filter(([key, text]) => !text.trim() || /[!！]/.test(text) || untranslated(key, text))).toEqual([]);
  });

  test("has a word for the three-wheeler that is not the word for a car", () => {
    const vehicles = texts.filter(([key]) => /^vehicle\.(bus|train|car|auto)$/.test(key));
    expect(new Set(vehicles.map(([, text]) => text)).size).toBe(4);
  });
});
