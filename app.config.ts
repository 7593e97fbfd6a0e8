import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const { RELAY_URL, PORT, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;

const APP_ID = "app.sunshade.planner";
const GREEN = "#0A6B4A";
const LOCATION_REASON = "Your location is used only to set the start of a trip.";
// The App Store asks for this because expo-location links Core Motion. It causes no prompt.
const MOTION_REASON = "Sun Shade does not use your motion data.";
const PHOTOS_REASON = "A trip card is added to your photos only when you choose to save it.";

/** Expo's template and some libraries add these. The app needs none of them. */
const UNWANTED_PERMISSIONS = ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW", "VIBRATE"];

const config: ExpoConfig = {
  name: "Sun Shade",
  slug: "sun-shade",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // For "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription: PHOTOS_REASON,
      // Keeps AsyncStorage, which holds the rider's places, out of iCloud.
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: GREEN },
    blockedPermissions: UNWANTED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { favicon: "./assets/icon.png", output: "single" },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 240, backgroundColor: GREEN }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_REASON,
      },
    ],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
  ],
  extra: {
    relayUrl: RELAY_URL?.replace(/\/+$/, "") ?? "",
    relayPort: PORT || "8787",
    hasMapKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
};

export default config;
