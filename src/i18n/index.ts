import "./pluralRules";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { create } from "zustand";
import { firstSpoken, LANGUAGES, type Language, type Texts } from "./languages";
import en from "./locales/en.json";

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

const englishLocale = `en-${getLocales().find(({ languageCode }) => languageCode === "en")?.regionCode ?? "GB"}`;

// Every piece of text asks for the language, and useTranslation costs too much for that.
const useSpoken = create<Language>(() => "en");
i18n.on("languageChanged", (language) => useSpoken.setState(language as Language, true));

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

export function useLanguage(): { language: Language; direction: "ltr" | "rtl"; joined: boolean } {
  const language = useSpoken();
  const { rightToLeft, joined = false } = LANGUAGES[language];
  return { language, direction: rightToLeft ? "rtl" : "ltr", joined };
}
