import { createElement, useImperativeHandle } from "react";
import { standIn } from "./standIn";

const resets = [];

/** A mock that goes back to this behaviour before each test. */
function call(behaviour = () => undefined) {
  const mock = jest.fn(behaviour);
  resets.push(() => mock.mockReset().mockImplementation(behaviour));
  return mock;
}

export const rows = new Map();
export const files = new Map();

/** Android cannot read a longer row back. */
const ROW_LIMIT = 2_000_000;

export const asyncStorage = {
  getItem: call(async (key) => {
    if (rows.get(key)?.length > ROW_LIMIT) throw new Error("Row too big to fit into CursorWindow");
    return rows.get(key) ?? null;
  }),
  setItem: call(async (key, text) => void rows.set(key, text)),
  multiRemove: call(async (keys) => keys.forEach((key) => rows.delete(key))),
  getAllKeys: call(async () => [...rows.keys()]),
};

export const fileSystem = {
  Paths: { cache: "file:///cache" },
  File: class {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    get exists() {
      return files.has(this.uri);
    }
    create({ overwrite } = {}) {
      if (this.exists && !overwrite) throw new Error("The file already exists");
      files.set(this.uri, Buffer.alloc(0));
    }
    write(text, { encoding } = {}) {
      files.set(this.uri, Buffer.from(text, encoding));
    }
    delete() {
      if (!files.delete(this.uri)) throw new Error("The file does not exist");
    }
  },
};

export const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
export const viewShot = { captureRef: call(async () => PNG_SIGNATURE.toString("base64")) };
export const sharing = { shareAsync: call(async () => undefined) };
export const androidDialogs = { open: call() };
export const constants = { expoConfig: { extra: {} } };

export const localization = {
  getLocales: call(() => [{ languageCode: "en", regionCode: "GB" }]),
  getCalendars: call(() => [{ uses24hourClock: true }]),
};

export const camera = { animateToRegion: call() };
export function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  return createElement("MapView", props);
}

export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  hasServicesEnabledAsync: call(async () => true),
  requestForegroundPermissionsAsync: call(async () => ({ status: "granted" })),
  // As Android does, which leaves the GPS off below High.
  getCurrentPositionAsync: call(async ({ accuracy }) => ({
    coords: { latitude: 9.97, longitude: 76.29, accuracy: accuracy >= 4 ? 12 : 2000 },
  })),
};

export const relay = {
  suggest: call(standIn.suggest),
  reverse: call(standIn.reverse),
  route: call(standIn.route),
  isUp: call(async () => true),
};

export function goOffline() {
  for (const name of ["suggest", "reverse", "route"]) relay[name].mockResolvedValue({ problem: "offline" });
  relay.isUp.mockResolvedValue(false);
}

export function resetDevice() {
  rows.clear();
  files.clear();
  constants.expoConfig.extra = {};
  constants.executionEnvironment = "standalone";
  for (const reset of resets) reset();
}
