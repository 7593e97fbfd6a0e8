import type { View } from "react-native";
import { SHARED_IMAGE_NAME, type ShareOutcome } from "./shareOutcome";

async function shareThroughBrowser(data: ShareData): Promise<ShareOutcome> {
  await navigator.share(data).catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
  });
  return "done";
}

export async function shareText(text: string): Promise<ShareOutcome> {
  if (typeof navigator.share === "function") return shareThroughBrowser({ text });
  await navigator.clipboard.writeText(text);
  return "copied";
}

export async function shareImage(card: View): Promise<ShareOutcome> {
  const { captureRef } = await import("react-native-view-shot");
  const dataUri = await captureRef(card, { format: "png", result: "data-uri" });
  const files = [new File([await (await fetch(dataUri)).blob()], SHARED_IMAGE_NAME, { type: "image/png" })];
  if (navigator.canShare?.({ files })) return shareThroughBrowser({ files });

  Object.assign(document.createElement("a"), { href: dataUri, download: SHARED_IMAGE_NAME }).click();
  return "downloaded";
}

/** The web app keeps no copy of the card. */
export function forgetSharedImage(): void {}
