/** Letters that have no accent to strip, but that people type without their stroke. */
const PLAIN_LETTERS: Record<string, string> = { ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i", æ: "ae", œ: "oe", ς: "σ" };
const APOSTROPHES = /['’‘ʻʼ`´]/g;
/** The other ways in which people type a name: "l'Aldosa" as two words, and "Köln" as "Koeln". */
const RESPELLINGS: [RegExp, string][] = [
  [APOSTROPHES, " "],
  [/[äöü]/gi, "$&e"],
];

/**
 * The form in which names are compared: no case, accents or punctuation. Line breaks stay.
 * Of the marks, only Latin accents and Arabic and Hebrew vowels go, so that Indic vowel signs survive.
 */
function fold(text: string): string {
  return text
    .replace(APOSTROPHES, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05bd\u064b-\u0655]|[\u0640\p{Cf}]/gu, "")
    .replace(/[ßøłđıæœς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}\p{M}\n]+/gu, " ");
}

export function wordsOf(text: string): string[] {
  return fold(text).match(/\S+/g) ?? [];
}

/** Each way to type each name, as words. A city has hundreds of names, so they are folded in one go. */
export function spellingsOf(names: string[]): { name: string; words: string[] }[] {
  const all = names.join("\n");
  const texts = new Set([all, ...RESPELLINGS.map(([letters, typed]) => all.replace(letters, typed))]);
  const folded = [...texts].map((text) => fold(text).split("\n"));
  return folded.flatMap((lines, way) =>
    lines.flatMap((line, i) =>
      way > 0 && line === folded[0][i] ? [] : { name: names[i], words: line.match(/\S+/g) ?? [] },
    ),
  );
}
