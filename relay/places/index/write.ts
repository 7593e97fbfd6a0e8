import { toPolyline } from "../../../src/types/polyline";
import { boxOf } from "../../boxes";
import { spellingsOf, wordsOf } from "../fold";
import { areaWordsText, type NewEntry } from "./entry";
import { cellMarksAt, countryMark, kindMark, nameMark } from "./marks";
import { inBatches, openForBuilding, sortedOnDisk } from "./scratch";

// Rows are numbered from the highest rank down, so the first matches of any query are the ones that matter most.
// A row is inserted once, into the view, and the trigger shares it out.
const SCHEMA = `
  CREATE TABLE places (id INTEGER PRIMARY KEY, entry TEXT, area INTEGER);
  CREATE TABLE areas (id INTEGER PRIMARY KEY, surroundings TEXT);
  CREATE VIRTUAL TABLE words USING fts5(name, area, mark, content='', columnsize=0, detail=column, tokenize=ascii, prefix='2 3');
  CREATE VIRTUAL TABLE shapes USING rtree(id, west, east, south, north, +place, +line);
  CREATE TEMP VIEW incoming (row) AS SELECT NULL;
  CREATE TEMP TRIGGER share_out INSTEAD OF INSERT ON incoming BEGIN
    INSERT INTO places VALUES (NEW.row ->> 'id', NEW.row -> 'entry', NEW.row ->> 'areaId');
    INSERT INTO words (rowid, name, area, mark) VALUES (NEW.row ->> 'id', NEW.row ->> 'name', NEW.row ->> 'area', NEW.row ->> 'mark');
    INSERT INTO shapes SELECT NULL, value ->> 0, value ->> 2, value ->> 1, value ->> 3, NEW.row ->> 'id', value ->> 4
      FROM json_each(NEW.row, '$.shapes');
  END;
  BEGIN`;

const FINISH = `
  INSERT INTO words (words) VALUES ('optimize');
  CREATE VIRTUAL TABLE temp.counts USING fts5vocab(main, words, col);
  CREATE TABLE vocabulary (word TEXT PRIMARY KEY, uses INTEGER) WITHOUT ROWID;
  INSERT INTO vocabulary SELECT term, sum(doc) FROM temp.counts WHERE col != 'mark' GROUP BY term;
  COMMIT;
  VACUUM`;

/** Writes a place index, and resolves to the number of its places. */
export async function writePlaceIndex(
  entries: AsyncIterable<NewEntry> | Iterable<NewEntry>,
  file: string,
): Promise<number> {
  const areaIds = new Map<string, number>();
  let count = 0;

  async function* rows(): AsyncGenerator<object> {
    for await (const entry of sortedOnDisk(entries, ({ rank }) => -rank, `${file}.by-rank`)) {
      const { id, kind, lat, lng, rank, names, codes, shapes, ...surroundings } = entry;
      const area = JSON.stringify(surroundings);
      if (!areaIds.has(area)) areaIds.set(area, areaIds.size);
      yield {
        id: ++count,
        entry: [id, kind, lat, lng, rank, names, ...(codes?.length ? [codes] : [])],
        areaId: areaIds.get(area),
        ...searchWords(entry),
        shapes: shapes.map((points) => [...boxOf(points), points.length > 1 ? toPolyline(points) : null]),
      };
    }
  }

  const database = openForBuilding(file);
  try {
    database.exec(SCHEMA);
    await inBatches(database, "INSERT INTO incoming SELECT value FROM json_each(?)", rows());
    await inBatches(database, "INSERT INTO areas SELECT value ->> 1, value ->> 0 FROM json_each(?)", areaIds);
    database.exec(FINISH);
  } finally {
    database.close();
  }
  return count;
}

function searchWords(entry: NewEntry): Record<"name" | "area" | "mark", string> {
  const spellings = spellingsOf([...entry.names, ...(entry.codes ?? [])]).map(({ words }) => words);
  const marks = [
    kindMark(entry.kind),
    countryMark(entry.countryCode ?? ""),
    ...cellMarksAt(entry),
    ...spellings.map(nameMark),
  ];
  return { name: spellings.flat().join(" "), area: wordsOf(areaWordsText(entry)).join(" "), mark: marks.join(" ") };
}
