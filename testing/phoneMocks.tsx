// Stand-ins for the native side. Each phone test starts with an empty device and a relay that answers.

jest.mock("@react-native-async-storage/async-storage", () => require("./device").asyncStorage);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: require("./device").androidDialogs,
}));
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: require("./device").constants,
  ExecutionEnvironment: { StoreClient: "storeClient" },
}));
jest.mock("expo-file-system", () => require("./device").fileSystem);
jest.mock("expo-localization", () => require("./device").localization);
jest.mock("expo-location", () => require("./device").location);
jest.mock("expo-sharing", () => require("./device").sharing);
jest.mock("react-native-view-shot", () => require("./device").viewShot);
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: require("./device").MapView,
  Marker: "Marker",
  Polyline: "Polyline",
  PROVIDER_GOOGLE: "google",
}));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("../src/services/relay", () => ({ relay: require("./device").relay }));

beforeEach(() => require("./device").resetDevice());

// react-native-modal causes this warning; see Sheet.
const { warn } = console;
console.warn = (...parts) => String(parts[0]).startsWith("InteractionManager has been deprecated") || warn(...parts);
