import { createContext, use } from "react";
import type { Light, SunBand } from "@/lib";

export type Palette = {
  isDark: boolean;
  ground: string;
  /** The top of the wash, which the header shares. */
  sky: string;
  card: string;
  /** Fields, and the floor of a seat plan. */
  well: string;
  line: string;
  ink: string;
  faintInk: string;
  accent: string;
  onAccent: string;
  accentWash: string;
  alert: string;
  alertWash: string;
  shadow: string;
  /** Yellow, orange, blue and grey mean exposure and nothing else. */
  light: Record<Light, string>;
  /** A seat's sun, the same from either side, and what is written on it. */
  band: Record<SunBand, { fill: string; ink: string }>;
};

export const DAY: Palette = {
  isDark: false,
  ground: "#F2F6F1",
  sky: "#D9EEE4",
  card: "#FFFFFF",
  well: "#F2F6F1",
  line: "#D2DED5",
  ink: "#12261D",
  faintInk: "#4C6357",
  accent: "#0A6B4A",
  onAccent: "#FFFFFF",
  accentWash: "#E0F2E9",
  alert: "#A32149",
  alertWash: "#FBE9EE",
  shadow: "0 6px 16px rgba(18, 56, 38, 0.09)",
  light: {
    left: "#F7CB15",
    right: "#F4802B",
    ahead_behind: "#3D8BE0",
    tunnel: "#3D8BE0",
    ferry: "#1F5FA8",
    none_night: "#8B9099",
  },
  band: {
    little: { fill: "#CFE2F7", ink: "#12261D" },
    some: { fill: "#FCEBA4", ink: "#241A05" },
    most: { fill: "#F7C300", ink: "#241A05" },
  },
};

export const NIGHT: Palette = {
  isDark: true,
  ground: "#0C1813",
  sky: "#123027",
  card: "#182921",
  well: "#101F18",
  line: "#30473B",
  ink: "#EEF7F1",
  faintInk: "#A3BAAD",
  accent: "#66DDAA",
  onAccent: "#06281A",
  accentWash: "#1B3D2F",
  alert: "#FF9DB6",
  alertWash: "#3D1F2A",
  shadow: "0 6px 16px rgba(0, 0, 0, 0.35)",
  light: {
    left: "#FAD53C",
    right: "#F78F42",
    ahead_behind: "#5AA2EE",
    tunnel: "#5AA2EE",
    ferry: "#A9CFF8",
    none_night: "#868C96",
  },
  band: {
    little: { fill: "#27476B", ink: "#EEF7F1" },
    some: { fill: "#7A6A25", ink: "#FFFFFF" },
    most: { fill: "#FAD53C", ink: "#241A05" },
  },
};

export const PaletteContext = createContext(DAY);

export function usePalette(): Palette {
  return use(PaletteContext);
}
