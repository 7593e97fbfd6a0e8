import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const QUIET = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" };
const UNSET = { RELAY_URL: "", GOOGLE_MAPS_ANDROID_KEY: "", GOOGLE_MAPS_IOS_KEY: "" };

/** The manifest and Info.plist as a build would get them, after every plugin. */
function introspect(env = {}) {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const options = { cwd: __dirname, env: { ...process.env, ...QUIET, ...UNSET, ...env }, encoding: "utf8" };
  const { extra, _internal } = JSON.parse(execFileSync(process.execPath, command, options));
  const { manifest } = _internal.modResults.android.manifest;
  const [application] = manifest.application;
  const mapKey = application["meta-data"].find(({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY");
  const { infoPlist } = _internal.modResults.ios;
  return { extra, manifest, application, infoPlist, mapKeys: [mapKey?.$["android:value"], infoPlist.GMSApiKey] };
}

let plain;
beforeAll(() => void (plain = introspect()));

test("the permissions are location while in use, and the two texts that Apple requires", () => {
  const kept = plain.manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  expect(kept.map(({ $ }) => $["android:name"].replace("android.permission.", "")).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
  ]);
  expect(
    Object.keys(plain.infoPlist)
      .filter((key) => /UsageDescription|UIBackgroundModes/.test(key))
      .sort(),
  ).toEqual(["NSLocationWhenInUseUsageDescription", "NSMotionUsageDescription", "NSPhotoLibraryAddUsageDescription"]);
});

test("iOS gets the scene life cycle, without which a build with Xcode 27 crashes at launch", () => {
  expect(
    plain.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toHaveLength(1);
});

test.each(["android", "ios"])("a release bundle for %s is refused without the relay's address", (platform) => {
  const folder = mkdtempSync(join(tmpdir(), "sun-shade-test-"));
  const command = [
    require.resolve("expo/bin/cli"),
    "export:embed",
    "--platform",
    platform,
    "--dev",
    "false",
    "--bundle-output",
    join(folder, "app.js"),
  ];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, {
    cwd: __dirname,
    env: { ...process.env, ...QUIET, ...UNSET, NODE_ENV: "production" },
    encoding: "utf8",
  });
  rmSync(folder, { recursive: true });
  expect([status, stdout + stderr]).toEqual([1, expect.stringContaining("needs RELAY_URL")]);
});

test("nothing is backed up", () => {
  expect(plain.application.$["android:allowBackup"]).toBe("false");
  expect(plain.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test("arbitrary loads are off", () => {
  expect(plain.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(plain.application.$["android:usesCleartextTraffic"]).toBeUndefined();
});

test("map keys and the relay's address come only from the environment", () => {
  expect(plain.mapKeys).toEqual([undefined, undefined]);
  expect(plain.extra).toMatchObject({ relayUrl: "", hasMapKey: { android: false, ios: false } });

  const keyed = introspect({
    GOOGLE_MAPS_ANDROID_KEY: "made-up-android",
    GOOGLE_MAPS_IOS_KEY: "made-up-ios",
    RELAY_URL: "https://relay.example/",
  });
  expect(keyed.mapKeys).toEqual(["made-up-android", "made-up-ios"]);
  expect(keyed.extra).toMatchObject({ relayUrl: "https://relay.example", hasMapKey: { android: true, ios: true } });
  expect(JSON.stringify(keyed.extra)).not.toContain("made-up");
});
