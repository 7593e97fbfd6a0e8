// Builds the web app into dist/web, unless it is already built from these very sources.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { EXPO_CLI, QUIET_EXPO } from "./expo";

const SOURCES = [
  "App.tsx",
  "index.ts",
  "app.config.ts",
  "babel.config.js",
  "package-lock.json",
  "assets",
  "scripts",
  "src",
];
const STAMP = "dist/web.stamp";

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => (name.includes(".test.") ? [] : filesUnder(join(path, name))));
}

const hash = createHash("sha256");
for (const file of SOURCES.filter(existsSync).flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
const stamp = hash.digest("hex");

if (!existsSync("dist/web/index.html") || !existsSync(STAMP) || readFileSync(STAMP, "utf8") !== stamp) {
  console.log("Building the web app. This takes about half a minute, and only when its sources have changed.");
  execFileSync(process.execPath, [EXPO_CLI, "export", "--platform", "web", "--output-dir", "dist/web"], {
    stdio: "pipe",
    env: { ...process.env, ...QUIET_EXPO },
  });
  writeFileSync(STAMP, stamp);
}
