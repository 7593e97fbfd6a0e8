import { crc32 } from "node:zlib";
import type { PlaceKind, Position } from "../../../src/types/trip";

// Marks are made-up words in a column of their own. They let one full-text query also ask where and what a place is.
// Each starts with a sign that no folded word has, so that no typed beginning ever has to pass over them.

/** A day's ride, and a town. */
export const CELL_SIZES_DEG = [1, 0.1];

const cellMark = (sizeDeg: number, row: number, column: number): string =>
  `§at${CELL_SIZES_DEG.indexOf(sizeDeg)}y${row}x${column}`;
const cellOf = ({ lat, lng }: Position, sizeDeg: number): [number, number] => [
  Math.floor((lat + 91) / sizeDeg),
  Math.floor((lng + 181) / sizeDeg),
];

export const kindMark = (kind: PlaceKind): string => `§is${kind}`;
export const countryMark = (code: string): string => `§in${code.toLowerCase()}`;
/** For a whole name, in any order. Two names may share one, which costs only a candidate that does not fit. */
export const nameMark = (words: string[]): string => `§be${crc32([...words].sort().join(" ")).toString(36)}`;

export function cellMarksAt(position: Position): string[] {
  return CELL_SIZES_DEG.map((sizeDeg) => cellMark(sizeDeg, ...cellOf(position, sizeDeg)));
}

/** The position's cell, and the eight round it. */
export function cellMarksRound(position: Position, sizeDeg: number): string[] {
  const [row, column] = cellOf(position, sizeDeg);
  return [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => cellMark(sizeDeg, row + north, column + east)));
}
