import { Platform, StyleSheet } from "react-native";
import { files, localization, rows } from "../../../testing/device";
import {
  button,
  expectNoText,
  expectText,
  fill,
  launch,
  plan,
  relaunch,
  select,
  tap,
  textOnScreen,
} from "../../../testing/phoneRider";
import ar from "@/i18n/locales/ar.json";
import de from "@/i18n/locales/de.json";

/** The direction that the nearest view above an element sets. */
const directionAt = (element) => StyleSheet.flatten(element.props.style)?.direction ?? directionAt(element.parent);

beforeEach(launch);

test.each([
  ["de", "ltr", de],
  ["ar", "rtl", ar],
])("%s reaches every screen without a restart, laid out %s", async (language, direction, texts) => {
  await tap("Settings");
  await select("Language", language);
  expectText(texts.settings.privacy);
  await tap(texts.app.back);
  expect(directionAt(textOnScreen(texts.recents.empty))).toBe(direction);

  fill();
  await tap(texts.home.analyse);
  expectText(texts.headline.left);
  for (const [title, text] of [
    [texts.map.title, texts.map.prompt],
    [texts.timeline.title, texts.route.approximateWhy],
    [texts.bestTime.title, texts.bestTime.window],
    [texts.compare.title, texts.compare.weighted],
  ]) {
    await tap(title);
    expectText(text);
    await tap(texts.app.back);
  }
});

test("a right-to-left sentence runs that way on Android too, whatever its first letter", async () => {
  await tap("Settings");
  await select("Language", "ar");
  const { children } = textOnScreen(ar.settings.privacy);
  expect(children[0] === "\u200f").toBe(Platform.OS === "android");
});

test("the language follows the device until one is chosen, and a choice outlasts a restart", async () => {
  localization.getLocales.mockReturnValue([{ languageCode: "de", regionCode: "DE" }]);
  await relaunch();
  await tap(de.settings.title);
  await select(de.settings.language, "en");
  await relaunch();
  expectText("No recent trips yet");
});

test("the time format changes at once", async () => {
  fill();
  await tap("Settings");
  await select("Time format", "h12");
  await tap("Back");
  expect(button(/^Departure,.* 8:00\sam$/)).toBeOnTheScreen();
});

test("clearing leaves no place, path, daylight or shared card on the device", async () => {
  await plan();
  await tap("Timeline");
  await tap("Back");
  await tap("Share");
  await tap("Image");
  expect([rows.size, files.size]).toEqual([3, 1]);

  await relaunch();
  await tap("Settings");
  await tap("Clear recent searches");
  expectText("Recent searches cleared.");
  expect([rows.size, files.size]).toEqual([0, 0]);
  await tap("Back");
  expectNoText("Kochi to Thrissur");
});
