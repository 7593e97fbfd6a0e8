import type en from "./locales/en.json";

export type Texts = typeof en;

type LanguageInfo = {
  /** In the language itself. */
  name: string;
  /** A part of the phone's bundle, and a file of its own on the web. */
  load: () => Promise<{ default: object }>;
  rightToLeft?: true;
  /** Spacing out the letters of a script that joins or stacks them would break its words. */
  joined?: true;
};

const CATALOGUE = {
  en: { name: "English", load: () => import("./locales/en.json") },
  id: { name: "Bahasa Indonesia", load: () => import("./locales/id.json") },
  de: { name: "Deutsch", load: () => import("./locales/de.json") },
  es: { name: "Español", load: () => import("./locales/es.json") },
  fr: { name: "Français", load: () => import("./locales/fr.json") },
  sw: { name: "Kiswahili", load: () => import("./locales/sw.json") },
  pt: { name: "Português", load: () => import("./locales/pt.json") },
  tr: { name: "Türkçe", load: () => import("./locales/tr.json") },
  ru: { name: "Русский", load: () => import("./locales/ru.json") },
  ur: { name: "اردو", load: () => import("./locales/ur.json"), rightToLeft: true, joined: true },
  ar: { name: "العربية", load: () => import("./locales/ar.json"), rightToLeft: true, joined: true },
  hi: { name: "हिन्दी", load: () => import("./locales/hi.json"), joined: true },
  bn: { name: "বাংলা", load: () => import("./locales/bn.json"), joined: true },
  ta: { name: "தமிழ்", load: () => import("./locales/ta.json"), joined: true },
  te: { name: "తెలుగు", load: () => import("./locales/te.json"), joined: true },
  kn: { name: "ಕನ್ನಡ", load: () => import("./locales/kn.json"), joined: true },
  ml: { name: "മലയാളം", load: () => import("./locales/ml.json"), joined: true },
  th: { name: "ไทย", load: () => import("./locales/th.json"), joined: true },
  zh: { name: "简体中文", load: () => import("./locales/zh.json") },
  ja: { name: "日本語", load: () => import("./locales/ja.json") },
} satisfies Record<string, LanguageInfo>;

export type Language = keyof typeof CATALOGUE;
export const LANGUAGES: Record<Language, LanguageInfo> = CATALOGUE;
export const LANGUAGE_CODES = Object.keys(CATALOGUE) as Language[];

/** The first of the wanted codes that the app speaks, else English. */
export function firstSpoken(wanted: (string | null)[]): Language {
  // Older Android still gives Indonesian its withdrawn code.
  const codes = wanted.map((code) => (code === "in" ? "id" : code));
  return codes.find((code): code is Language => LANGUAGE_CODES.includes(code as Language)) ?? "en";
}
