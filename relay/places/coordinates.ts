import Coordinates from "coordinate-parser";
import type { Position } from "../../src/types/trip";
import { Refusal } from "../refusal";

/** Narrower than the parser, which would also read the postcode "E1 6" as a position. */
const LOOKS_LIKE_COORDINATES = /^(?=.*\d(\.\d|°))[-+\d\s.,°'"′″’”NSEW()]+$|^[-+]?\d+ ?, ?[-+]?\d+$/i;
const DECIMAL_COMMAS = /^([-+]?\d+),(\d+°? ?[NS]?)[,;]? ([-+]?\d+),(\d+°? ?[EW]?)$/i;

/** Every script's digits stand in a row from 0 to 9, so a digit's value is its distance from the first. */
function toWesternDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let value = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(code - value - 1))) value++;
  return String(value % 10);
}

/** Reads pasted coordinates, latitude first. Any other text gives `null`. */
export function readCoordinates(text: string): Position | null {
  const plain = text
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Nd}/gu, toWesternDigit)
    .replace(/[−–－]/g, "-")
    .replace(/[٫．]/g, ".")
    .replace(/[،，]/g, ",")
    .replace(/\s+/g, " ")
    .trim()
    .replace(DECIMAL_COMMAS, "$1.$2, $3.$4")
    .replace(";", ",");
  if (!LOOKS_LIKE_COORDINATES.test(plain)) return null;

  let parsed: Coordinates;
  try {
    parsed = new Coordinates(plain.toUpperCase());
  } catch {
    return null;
  }
  const position = { lat: parsed.getLatitude(), lng: parsed.getLongitude() };
  if (Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180) return position;
  throw new Refusal("bad-request", "Latitude comes first and is within ±90; longitude is within ±180.", {
    reason: "off-globe",
  });
}
