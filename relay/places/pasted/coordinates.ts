import Dms from "geodesy/dms.js";
import type { Position } from "../../../src/types/trip";
import { Refusal } from "../../refusal";

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Degrees, minutes and seconds, of which only the last may have a fraction. "0030" may be 30° or 0° 30'. */
const SIZE = new RegExp(
  String.raw`^(?!\d{4})(?:${NUMBER} ?°?|\d+ ?[° :] ?(?<minutes>${NUMBER}) ?'?|\d+ ?[° :] ?(?<wholeMinutes>\d+) ?[' :] ?(?<seconds>${NUMBER}) ?"?)$`,
);
const ANGLE = /^(?<before>[NSEW])? ?(?<sign>[-+])? ?(?<size>\d.*?) ?(?<after>[NSEW])?$/;

/** Two numbers among nothing but the signs of coordinates. "O" is east in German and west in French. */
const ONLY_COORDINATE_SIGNS = /^[-+\d .,;/:°'"NSEWO]+$/;
/** The postcodes "E1 6" and "114 55" have none of these. */
const SURE_SIGN = /\d[.,]\d.*[\d]|\d ?[,;] ?[-+]?\d|°.*\d|^[NS] ?\d.* [EW] ?\d|\d ?[NS].*\d ?[EW]$/;
/** Two long decimals, or degrees and minutes twice, which no name has. */
const HOLDS_COORDINATES = /\d[.,]\d{4}.*\d[.,]\d{4}|\d ?° ?\d.*\d ?° ?\d/;
/** How Russian, Chinese and Japanese write the hemispheres and the units. */
const WORDS_FOR_SIGNS: [RegExp, string][] = [
  [/С\.\s?Ш\.?|北[纬緯]/g, "N"],
  [/Ю\.\s?Ш\.?|南[纬緯]/g, "S"],
  [/В\.\s?Д\.?|[东東][经経經]/g, "E"],
  [/З\.\s?Д\.?|西[经経經]/g, "W"],
  [/度/g, "°"],
  [/分/g, "'"],
  [/秒/g, '"'],
];
const LABELLED = /^LAT(?:ITUDE)?[ :=]*(.+?)[,;& ]+L(?:NG|ON|ONG|ONGITUDE)[ :=]*([-+\dEW].*)$/;
const LABELLED_BACKWARDS = /^L(?:NG|ON|ONG|ONGITUDE)[ :=]*([-+\dEW].*?)[,;& ]+LAT(?:ITUDE)?[ :=]*(.+)$/;

type Angle = { deg: number; axis?: "lat" | "lng"; parts: number; hasMarks: boolean };

/**
 * Reads pasted coordinates, and gives `null` for any other text. Parsers that take a whole pair guess where it
 * divides, so here every division is tried, and the text is read only if exactly one makes sense.
 */
export function readCoordinates(text: string): Position | null {
  const plain = plainSigns(text);
  if (!(ONLY_COORDINATE_SIGNS.test(plain) ? SURE_SIGN : HOLDS_COORDINATES).test(plain)) return null;

  const readings = new Map(
    divisionsOf(plain)
      .flatMap(readPair)
      .map((each) => [`${each.lat} ${each.lng}`, each]),
  );
  const [position] = readings.values();
  if (readings.size !== 1) {
    const message = "These coordinates cannot be read for certain. Write them as 48.1402, 11.5583.";
    throw new Refusal("bad-request", message, { reason: "unclear-position" });
  }
  if (Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180) return position;
  throw new Refusal("bad-request", "Latitude comes first and is within ±90; longitude is within ±180.", {
    reason: "off-globe",
  });
}

function plainSigns(text: string): string {
  return WORDS_FOR_SIGNS.reduce((plain, [word, sign]) => plain.replace(word, sign), text.toUpperCase())
    .replace(/[º˚ᵒ*]/g, "°")
    .replace(/[′’‘´`ʹ]/g, "'")
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Nd}/gu, toWesternDigit)
    .replace(/''|′′|[”“ʺ]/g, '"')
    .replace(/[−–—‐]/g, "-")
    .replace(/٫/g, ".")
    .replace(/[،、]/g, ",")
    .replace(/[\s()[\]@]+/g, " ")
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word[0])
    .replace(/(?<=\d) ?(DEGREES|DEG|D)(?![A-MO-RT-VX-Z])/g, "°")
    .replace(/(°\s?\d+) ?M ?([\d.,]+) ?S(?= ?[NSEW]\b| ?[NSEW]\d)/g, "$1'$2\"")
    .replace(/^ |[ .,;]+$/g, "")
    .replace(LABELLED, "$1; $2")
    .replace(LABELLED_BACKWARDS, "$2; $1");
}

/** Every script's digits stand in a row from 0 to 9, so a digit's value is its distance from the first. */
function toWesternDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let value = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(code - value - 1))) value++;
  return String(value % 10);
}

type Division = { halves: string[]; isPunctuated: boolean };

/** At a separator, or beside a sign or a letter. Never inside a number. */
function divisionsOf(text: string): Division[] {
  return Array.from(text.matchAll(/ ?[,;/] ?| |(?<=[NSEW°'"])|(?=[-+NSEW])/g), ({ index, 0: separator }) => ({
    halves: [text.slice(0, index).trim(), text.slice(index + separator.length).trim()],
    isPunctuated: /[;/]|, /.test(separator),
  }));
}

function readPair({ halves, isPunctuated }: Division): Position[] {
  const [first, second] = halves.map(readAngle);
  if (!first || !second || Boolean(first.axis) !== Boolean(second.axis)) return [];
  if (first.axis && first.axis === second.axis) return [];
  // With nothing but spaces to go by, the halves must be written alike.
  const areAlike = first.parts === second.parts && first.hasMarks === second.hasMarks;
  if (!areAlike && !isPunctuated && !first.axis && !(first.hasMarks && second.hasMarks)) return [];
  return [first.axis === "lng" ? { lat: second.deg, lng: first.deg } : { lat: first.deg, lng: second.deg }];
}

function readAngle(text: string): Angle | undefined {
  const { before, sign, size = "", after } = ANGLE.exec(text)?.groups ?? {};
  const parts = SIZE.exec(size)?.groups;
  const letter = before ?? after;
  // A minus beside S or W may repeat it or undo it.
  if (!parts || (before && after) || (sign && /[SW]/.test(letter ?? ""))) return undefined;
  const sixtieths = Object.values(parts).filter(Boolean);
  if (sixtieths.some((part) => parseInt(part) >= 60)) return undefined;
  const deg = Dms.parse(`${sign === "-" ? "-" : ""}${size.replace(",", ".")}${letter ?? ""}`);
  const axis = letter ? (/[NS]/.test(letter) ? "lat" : "lng") : undefined;
  return { deg: +deg.toFixed(7), axis, parts: sixtieths.length + 1, hasMarks: /[°:]/.test(size) };
}
