import Database from "libsql";
import { rmSync } from "node:fs";
import { dirname } from "node:path";

const BATCH_ROWS = 2000;

/** A database for a build, which needs no journal: a failed build is thrown away whole. */
export function openForBuilding(file: string): Database.Database {
  const database = new Database(file);
  // Sorts spill beside the file, as the system's temporary folder is often small.
  const folder = dirname(file).replaceAll("'", "''");
  database.exec(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA temp_store = FILE;
    PRAGMA temp_store_directory = '${folder}'`);
  return database;
}

/** Runs `sql` on the rows in batches, each as one JSON array, because a call into SQLite costs more than a row does. */
export async function inBatches<Row>(
  database: Database.Database,
  sql: string,
  rows: AsyncIterable<Row> | Iterable<Row>,
): Promise<void> {
  const statement = database.prepare(sql);
  const batch: Row[] = [];
  for await (const row of rows) {
    if (batch.push(row) < BATCH_ROWS) continue;
    statement.run(JSON.stringify(batch.splice(0)));
    // So that Ctrl-C is heard.
    await new Promise(setImmediate);
  }
  statement.run(JSON.stringify(batch));
}

/** A query whose one value is a JSON array. libsql is several times slower at handing over rows one by one. */
export function listQuery<Row>(database: Database.Database, sql: string): (...values: unknown[]) => Row[] {
  const statement = database.prepare(sql).raw();
  return (...values) => JSON.parse((statement.get(values) as [string])[0]);
}

/** Sorts on disk, so that a country's names need not fit in memory. */
export async function* sortedOnDisk<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
  keyOf: (item: Item) => string | number,
  scratchFile: string,
): AsyncGenerator<Item> {
  const database = openForBuilding(scratchFile);
  try {
    database.exec("CREATE TABLE items (key, item)");
    const keyed = async function* (): AsyncGenerator<unknown> {
      for await (const item of items) yield [keyOf(item), JSON.stringify(item)];
    };
    await inBatches(database, "INSERT INTO items SELECT value ->> 0, value ->> 1 FROM json_each(?)", keyed());
    database.exec("CREATE TABLE sorted AS SELECT item FROM items ORDER BY key, rowid");
    const page = listQuery<Item>(
      database,
      "SELECT json_group_array(json(item)) FROM sorted WHERE rowid > ? AND rowid <= ?",
    );
    for (let done = 0, rows; (rows = page(done, done + BATCH_ROWS)).length > 0; done += BATCH_ROWS) yield* rows;
  } finally {
    database.close();
    rmSync(scratchFile, { force: true });
  }
}
