import { defineConfig } from "@playwright/test";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const onPath = (process.env.PATH ?? "").split(delimiter).map((folder: string) => join(folder, "chromium"));

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 10_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    // A worker would hide requests from the tests that stand in for the relay.
    serviceWorkers: "block",
    locale: "en-GB",
    timezoneId: "Asia/Kolkata",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || onPath.find(existsSync),
      args: ["--disable-background-networking", "--disable-component-update", "--disable-quic"],
    },
  },
  projects: [
    { name: "checks", testDir: "e2e", testIgnore: "pictures/**" },
    { name: "pictures", testDir: "e2e/pictures", use: { deviceScaleFactor: 2 } },
    { name: "bench", testDir: "bench", timeout: 600_000 },
  ],
});
