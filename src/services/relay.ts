import Constants from "expo-constants";
import { Platform } from "react-native";
import { relayClientAt, type RelayClient } from "./relayClient";

/** The web app's own address; on a phone, the configured one, or else the dev server's machine. */
function relayAddress(): string {
  if (Platform.OS === "web") return "";
  const { extra, hostUri = "" } = Constants.expoConfig ?? {};
  return extra?.relayUrl || `http://${hostUri.replace(/:\d+.*$/, "")}:${extra?.relayPort}`;
}

export const relay: RelayClient = relayClientAt(relayAddress());
