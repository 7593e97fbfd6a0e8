export const EXPO_CLI = require.resolve("expo/bin/cli");

/** No telemetry, and no call to Expo's servers. */
export const QUIET_EXPO = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };
