// Bundles for both phones, which catches imports that only the web accepts. It needs no platform SDK.
import { execFileSync } from "node:child_process";
import { EXPO_CLI, QUIET_EXPO } from "./expo";

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
const platforms = ["--platform", "ios", "--platform", "android"];

execFileSync(process.execPath, [EXPO_CLI, "export", ...platforms, ...bytecode, "--output-dir", "dist/phones"], {
  stdio: "inherit",
  // These bundles are only a check, so any address will do. ".invalid" is reserved, and leads nowhere.
  env: { RELAY_URL: "https://relay.invalid", ...process.env, ...QUIET_EXPO },
});
