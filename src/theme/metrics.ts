import { Platform, type TextStyle } from "react-native";

/** Every gap, padding and margin. */
export const SPACE = { hair: 2, tight: 4, snug: 8, cosy: 12, roomy: 16, wide: 20 };

export const SCREEN_MARGIN = SPACE.wide;
export const CARD_PADDING = SPACE.roomy;
export const CARD_RADIUS = 16;
export const FIELD_RADIUS = 12;
export const CONTENT_WIDTH = 600;
export const BUTTON_WIDTH = 420;
export const TOUCH_SIZE = 44;

/** A phone scales points with the reader's text size. A browser scales only rem. */
function scalable(points: number, maxScale: number): number {
  return Platform.OS === "web" ? (`min(${points / 16}rem, ${points * maxScale}px)` as never) : points;
}

/** Any larger, and one word of a headline is wider than a phone, and the bar of actions fills its screen. */
export const MAX_SCALES: Record<string, number | undefined> = { headline: 1.4, tab: 1.4 };

function face(size: number, lineHeight: number, fontWeight: TextStyle["fontWeight"], maxScale = 5): TextStyle {
  return {
    fontSize: scalable(size, maxScale),
    lineHeight: scalable(lineHeight, maxScale),
    fontWeight,
    fontVariant: ["tabular-nums"],
  };
}

export const TEXT_STYLES = {
  headline: face(34, 44, "700", MAX_SCALES.headline),
  title: face(22, 30, "700"),
  lead: face(17, 24, "600"),
  body: face(15, 22, "400"),
  strong: face(15, 22, "600"),
  small: face(13, 19, "400"),
  tab: face(11, 16, "600", MAX_SCALES.tab),
  signpost: { ...face(11, 16, "700"), textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
