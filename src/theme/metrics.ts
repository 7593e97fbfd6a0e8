import { Platform, type TextStyle } from "react-native";

export const SCREEN_MARGIN = 20;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 16;
export const FIELD_RADIUS = 12;
export const CONTENT_WIDTH = 600;
export const BUTTON_WIDTH = 420;
export const TOUCH_SIZE = 44;

/** A phone scales points with the reader's text size. A browser scales only rem. */
function scalable(points: number, maxScale: number): number {
  return Platform.OS === "web" ? (`min(${points / 16}rem, ${points * maxScale}px)` as never) : points;
}

/** Any larger, and one word of a headline is wider than a phone. */
export const HEADLINE_MAX_SCALE = 1.4;

function face(size: number, lineHeight: number, fontWeight: TextStyle["fontWeight"], maxScale = 5): TextStyle {
  return {
    fontSize: scalable(size, maxScale),
    lineHeight: scalable(lineHeight, maxScale),
    fontWeight,
    fontVariant: ["tabular-nums"],
  };
}

export const TEXT_STYLES = {
  headline: face(34, 44, "700", HEADLINE_MAX_SCALE),
  title: face(22, 30, "700"),
  lead: face(17, 24, "600"),
  body: face(15, 22, "400"),
  strong: face(15, 22, "600"),
  small: face(13, 19, "400"),
  signpost: { ...face(11, 16, "700"), textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
