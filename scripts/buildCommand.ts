// Bundles the installed command, so that it needs none of the app's libraries, and of its own only the native ones.
import { buildSync } from "esbuild";
import { peerDependencies } from "../relay/package.json";
import { buildTowns } from "./buildTowns";
import { ROOT } from "./stamp";

buildSync({
  absWorkingDir: ROOT,
  entryPoints: { "sun-shade": "relay/cli.ts", "rail-worker": "relay/rail/worker.ts" },
  outdir: "dist",
  outExtension: { ".js": ".cjs" },
  bundle: true,
  platform: "node",
  external: [...Object.keys(peerDependencies), "tsx/cjs"],
  supported: { "dynamic-import": true },
  logLevel: "warning",
});
void buildTowns();
