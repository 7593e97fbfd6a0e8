// Runs the relay beside Expo's dev server, which reloads the app on each change: for a browser, or for a phone.
import { spawn } from "node:child_process";
import { EXPO_CLI, QUIET_EXPO } from "./expo";

const isForPhone = process.argv[2] === "phone";

const relay = spawn(process.execPath, ["--import", "tsx", "scripts/fromSource.ts", "relay"], {
  stdio: ["ignore", "inherit", "inherit"],
  env: { ...process.env, HOST: process.env.HOST || (isForPhone ? "0.0.0.0" : "") },
});
// Not headless, which would hide the QR code. An iPhone needs the CLI signed in, so EXPO_OFFLINE=0 is heeded too.
const expo = spawn(process.execPath, [EXPO_CLI, "start", ...(isForPhone ? [] : ["--web", "--localhost"])], {
  stdio: "inherit",
  env: { ...QUIET_EXPO, EXPO_UNSTABLE_HEADLESS: "0", ...process.env },
});

function stopBoth(code: number | null): void {
  process.exitCode ||= code ?? 0;
  relay.kill();
  expo.kill();
}
relay.on("exit", stopBoth);
expo.on("exit", stopBoth);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopBoth(0));
