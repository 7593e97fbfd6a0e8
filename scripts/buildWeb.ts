// Builds the web app into dist/web, unless it is already built from these very sources.
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { EXPO_CLI, QUIET_EXPO } from "./expo";
import { buildIfStale, ROOT } from "./stamp";

const SOURCES = [
  "App.tsx",
  "index.ts",
  "app.config.ts",
  "babel.config.js",
  "metro.config.js",
  "package.json",
  "assets",
  "public",
  "scripts",
  "src",
];

void buildIfStale("dist/web", SOURCES, async () => {
  console.error("Building the web app. This takes about a minute, and only when its sources have changed.");
  execFileSync(process.execPath, [EXPO_CLI, "export", "--platform", "web", "--output-dir", "dist/web"], {
    cwd: ROOT,
    stdio: "pipe",
    env: { ...process.env, ...QUIET_EXPO },
  });
  const { finishWebApp } = await import("./finishWebApp");
  await finishWebApp(join(ROOT, "dist/web"));
});
