import "./pluralRules";
import { getLocales } from "expo-localization";
import { createInstance, type TFunction } from "i18next";
import { createContext, use } from "react";
import { initReactI18next } from "react-i18next";
import { firstSpoken, LANGUAGES, type Language, type Texts } from "./languages";
import en from "./locales/en.json";
import { formatNumber } from "./numbers";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // Texts are only ever drawn as text, never as markup.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add("number", formatNumber);

const englishLocale = `en-${getLocales().find(({ languageCode }) => languageCode === "en")?.regionCode ?? "GB"}`;

let latestChoice: Language = "en";

/** Switches every screen to a language code, or to the device's language for any other value. */
export async function speak(choice: string): Promise<void> {
  const language = firstSpoken([choice, ...getLocales().map((locale) => locale.languageCode)]);
  latestChoice = language;
  if (!i18n.hasResourceBundle(language, "translation")) {
    i18n.addResourceBundle(language, "translation", (await LANGUAGES[language].load()).default);
  }
  if (latestChoice === language) await i18n.changeLanguage(language);
}

/** English dates follow the device's region, because "6 Jan" and "Jan 6" divide its speakers. */
export function dateLocaleOf(language: Language): string {
  return language === "en" ? englishLocale : language;
}

export type Speech = { t: TFunction; language: Language; direction: "ltr" | "rtl"; joined: boolean };

const MAX_KEPT_TEXTS = 2000;

/** A chart or a seat plan asks for the same few texts many times, and again at each step along the strip. */
function remembering(t: TFunction): TFunction {
  const texts = new Map<string, string>();
  return ((...asked: Parameters<TFunction>) => {
    const key = JSON.stringify(asked);
    if (texts.size > MAX_KEPT_TEXTS) texts.clear();
    if (!texts.has(key)) texts.set(key, t(...asked) as string);
    return texts.get(key);
  }) as TFunction;
}

export function speechFor(t: TFunction, code: string): Speech {
  const language = firstSpoken([code]);
  const { rightToLeft, joined = false } = LANGUAGES[language];
  return { t: remembering(t), language, direction: rightToLeft ? "rtl" : "ltr", joined };
}

export const SpeechContext = createContext(speechFor(i18n.t, "en"));

export function useLanguage(): Speech {
  return use(SpeechContext);
}
