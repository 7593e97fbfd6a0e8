/** Letters that have no accent to strip, but that people type without their stroke. */
const PLAIN_LETTERS: Record<string, string> = { ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i", æ: "ae", œ: "oe", ς: "σ" };

/**
 * The form in which names are compared: no case, accents or punctuation. Commas and line breaks stay.
 * Only U+0300–036F is stripped, so that Indic vowel signs survive.
 */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u0640'’‘ʻʼ`]/g, "")
    .replace(/[ßøłđıæœς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[،、]/g, ",")
    .replace(/[-‐–—.()/\t\r][-‐–—.()/\t\r ]*| [-‐–—.()/\t\r ]+/g, " ");
}

/** One name or query, folded. */
export function foldLine(text: string): string {
  return fold(text.replace(/\s/g, " ")).replace(/ +/g, " ").trim();
}
