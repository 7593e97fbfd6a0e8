// Runs the relay and Expo's dev server where a phone on the same network can reach them.
import { spawn } from "node:child_process";
import { EXPO_CLI, QUIET_EXPO } from "./expo";

const relay = spawn(process.execPath, ["--import", "tsx", "scripts/fromSource.ts", "relay"], {
  stdio: ["ignore", "inherit", "inherit"],
  env: { ...process.env, HOST: process.env.HOST || "0.0.0.0" },
});
// Not headless, which would hide the QR code.
const expo = spawn(process.execPath, [EXPO_CLI, "start"], {
  stdio: "inherit",
  env: { ...process.env, ...QUIET_EXPO, EXPO_UNSTABLE_HEADLESS: process.env.EXPO_UNSTABLE_HEADLESS ?? "0" },
});

function stopBoth(code: number | null): void {
  process.exitCode ||= code ?? 0;
  relay.kill();
  expo.kill();
}
relay.on("exit", stopBoth);
expo.on("exit", stopBoth);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopBoth(0));
