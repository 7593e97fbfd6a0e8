import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { SHARED_IMAGE_NAME, type ShareOutcome } from "./shareOutcome";

/** It outlives the share sheet, because the receiving app may read it later. */
const imageFile = (): File => new File(Paths.cache, SHARED_IMAGE_NAME);

export async function shareText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return "done";
}

export async function shareImage(card: View): Promise<ShareOutcome> {
  const png = await captureRef(card, { format: "png", result: "base64" });
  const file = imageFile();
  file.create({ overwrite: true });
  file.write(png, { encoding: "base64" });
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
  return "done";
}

/** The card names places, so it goes when the recents do. */
export function forgetSharedImage(): void {
  const file = imageFile();
  if (file.exists) file.delete();
}
