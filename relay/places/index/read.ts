import Database from "libsql";
import { pathToFileURL } from "node:url";
import { fromPolyline } from "../../../src/types/polyline";
import type { PlaceKind, Position } from "../../../src/types/trip";
import { boxRound, nearestOnLine } from "../../boxes";
import type { Entry, Surroundings } from "./entry";
import { listQuery } from "./scratch";

type StoredEntry = [
  id: string,
  kind: PlaceKind,
  lat: number,
  lng: number,
  rank: number,
  names: string[],
  codes?: string[],
];
type Row = [StoredEntry, Surroundings, line?: string | null];

export type Neighbour = { entry: Entry; gapM: number };

export type PlaceIndex = {
  /** The numbers of an FTS5 query's matches of highest rank. */
  matching(query: string, limit: number): number[];
  entries(numbers: number[]): Entry[];
  /** The commonest words that begin with a prefix, and how often all that do are used. */
  completions(prefix: string, limit: number): { commonest: string[]; uses: number };
  /** Those of these words that some place has. */
  known(words: string[]): string[];
  /** Nearest first. A street comes once for each of its pieces. */
  within(position: Position, metres: number): Neighbour[];
};

const ROW = "json(entry), json(surroundings)";
const WITH_AREA = "JOIN areas ON areas.id = places.area";

function toEntry([[id, kind, lat, lng, rank, names, codes], surroundings]: Row): Entry {
  return { id, kind, lat, lng, rank, names, codes, ...surroundings };
}

/** The file stays on disk, and stays readable if a rebuild removes it. */
export function openPlaceIndex(file: string): PlaceIndex {
  const database = new Database(`${pathToFileURL(file)}?mode=ro&immutable=1`);
  const matches = listQuery<number>(
    database,
    "SELECT json_group_array(rowid) FROM (SELECT rowid FROM words WHERE words MATCH ? LIMIT ?)",
  );
  const byNumber = listQuery<Row>(
    database,
    `SELECT json_group_array(json_array(${ROW})) FROM json_each(?) JOIN places ON places.id = value ${WITH_AREA}`,
  );
  const completions = listQuery<[string, number]>(
    database,
    `SELECT json_group_array(json_array(word, total)) FROM
      (SELECT word, sum(uses) OVER () AS total FROM vocabulary
        WHERE word >= ?1 AND word < ?1 || char(0x10FFFF) ORDER BY uses DESC LIMIT ?2)`,
  );
  const known = listQuery<string>(
    database,
    "SELECT json_group_array(word) FROM json_each(?) JOIN vocabulary ON word = value",
  );
  const inBox = listQuery<Row>(
    database,
    `SELECT json_group_array(json_array(${ROW}, line)) FROM shapes JOIN places ON places.id = place ${WITH_AREA}
      WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?`,
  );

  return {
    matching: matches,
    entries: (numbers) => byNumber(JSON.stringify(numbers)).map(toEntry),
    completions(prefix, limit) {
      const rows = completions(prefix, limit);
      return { commonest: rows.map(([word]) => word), uses: rows[0]?.[1] ?? 0 };
    },
    known: (words) => known(JSON.stringify(words)),
    within: (position, metres) =>
      inBox(...boxRound(position, metres))
        .map((row) => {
          const entry = toEntry(row);
          return { entry, gapM: nearestOnLine(row[2] ? fromPolyline(row[2]) : [entry], position).gapM };
        })
        .filter(({ gapM }) => gapM <= metres)
        .sort((a, b) => a.gapM - b.gapM),
  };
}
