import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

export const ROOT = join(__dirname, "..");

function filesUnder(path: string): string[] {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path)).flatMap((name) => (name.includes(".test.") ? [] : filesUnder(join(path, name))));
}

/** Runs `build` unless `output` was made from these very sources. Paths are from the project's root. */
export async function buildIfStale(output: string, sources: string[], build: () => Promise<void>): Promise<void> {
  const hash = createHash("sha256");
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(readFileSync(join(ROOT, file)));
  const stamp = hash.digest("hex");
  const stampFile = join(ROOT, `${output}.stamp`);
  if (existsSync(join(ROOT, output)) && existsSync(stampFile) && readFileSync(stampFile, "utf8") === stamp) return;

  mkdirSync(join(ROOT, "dist"), { recursive: true });
  rmSync(stampFile, { force: true });
  await build();
  writeFileSync(stampFile, stamp);
}
