import type { ReactElement } from "react";
import { usePalette } from "@/theme/palette";
import { Path, Svg } from "./vector";

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Strokes on a grid of 24. */
export const ICON_PATHS = {
  bus: "M7 3h10a2 2 0 0 1 2 2v13H5V5a2 2 0 0 1 2-2M5 7h14M5 12h14M8 15h.5M15.5 15h.5M7.5 18v2.5M16.5 18v2.5M2.5 8v2.5M21.5 8v2.5",
  train:
    "M9 3h6a4 4 0 0 1 4 4v7a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3V7a4 4 0 0 1 4-4M5 10.5h14M12 3v7.5M8.5 14h.5M15 14h.5M9 17l-3 4M15 17l3 4",
  car: "M4 11l2-5a2 2 0 0 1 2-1h8a2 2 0 0 1 2 1l2 5M4 11h16a1 1 0 0 1 1 1v5H3v-5a1 1 0 0 1 1-1M6.5 14h1M16.5 14h1M6 17v2.5M18 17v2.5",
  auto: `M4.5 17H3V8a3 3 0 0 1 3-3h10l4 7v2.5M9 17h8M3 12h7v5M10 5v7M15.5 5v7H20${ring(6.75, 17.5, 2.25)}${ring(19.5, 17.5, 2.25)}`,
  flag: "M6 21V4h12l-2.5 4L18 12H6",
  stop: ring(12, 12, 4),
  pin: `M12 21c-4-4-7-7.2-7-11a7 7 0 0 1 14 0c0 3.8-3 7-7 11${ring(12, 10, 2.5)}`,
  locate: `${ring(12, 12, 7)}${ring(12, 12, 2.5)}M12 2v3M12 19v3M2 12h3M19 12h3`,
  add: "M12 5v14M5 12h14",
  close: "M6 6l12 12M18 6L6 18",
  check: "M5 12.5l4.5 4.5L19 7.5",
  grip: "M9 7l3-3 3 3M9 17l3 3 3-3M6 10.5h12M6 13.5h12",
  bin: "M4 7h16M9.5 7V4h5v3M6 7l1 13h10l1-13M10 11v5M14 11v5",
  search: `${ring(10.5, 10.5, 6.5)}M15.5 15.5L21 21`,
  settings: `M4 7h9M17 7h3M4 17h3M11 17h9${ring(15, 7, 2)}${ring(9, 17, 2)}`,
  chevronLeft: "M15 5l-7 7 7 7",
  chevronRight: "M9 5l7 7-7 7",
  chevronDown: "M6 9.5l6 6 6-6",
  chevronUp: "M6 14.5l6-6 6 6",
  clock: `${ring(12, 12, 9)}M12 7v5l3.5 2`,
  info: `${ring(12, 12, 9)}M12 11v5.5M12 7.5v.2`,
  sun: `${ring(12, 12, 4)}M12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4`,
  horizon: "M3 18h18M7 18a5 5 0 0 1 10 0M12 7v2.5M4.5 10.5l1.7 1.7M19.5 10.5l-1.7 1.7",
  swapEnds: "M8 20V5M4 9l4-4 4 4M16 4v15M12 15l4 4 4-4",
  pause: `${ring(12, 12, 9)}M10 9v6M14 9v6`,
  town: "M3 20h18M5 20V9h6M11 20V4h8v16M14.5 8h1M14.5 12h1M14.5 16h1M7.5 13h.5",
  house: "M4 11l8-7 8 7M6 9.5V20h12V9.5M10 20v-5h4v5",
  street: "M8 4L5 20M16 4l3 16M12 5v2.5M12 11v2.5M12 17v2.5",
  ferry: "M4 13h16l-2 5H6zM7 13V8h10v5M12 8V4.5M3 21h18",
  north: "M12 3l6 17-6-4-6 4z",
  swap: "M4 8h15M15 4l4 4-4 4M20 16H5M9 12l-4 4 4 4",
  map: "M3 6l6-2 6 2 6-2v14l-6 2-6-2-6 2zM9 4v14M15 6v14",
  timeline: "M5 4v16M9 6.5h11M9 12h7M9 17.5h9",
  compare: "M4 5h6v14H4zM14 5h6v14h-6z",
  returnTrip: "M8 5L4 9l4 4M4 9h11a5 5 0 0 1 0 10h-5",
  share: "M12 15V3.5M8 7l4-4 4 4M7 11H5v9h14v-9h-2",
  image: `M4 5h16v14H4zM4 16l5-5 7 8${ring(15.5, 9.5, 1.5)}`,
  text: "M5 6h14M5 10h14M5 14h14M5 18h8",
  wheel: `${ring(12, 12, 9)}${ring(12, 12, 2)}M3.2 11H10M14 11h6.8M12 14v7`,
  door: "M5 3h14v18H5zM12 3v18M9.5 11v2.5M14.5 11v2.5",
};

export type IconName = keyof typeof ICON_PATHS;

type Props = { name: IconName; size?: number; color?: string };

/** Decoration: the control or the text beside it carries the meaning. */
export function LineIcon({ name, size = 22, color }: Props): ReactElement {
  const { accent } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={KEEPS_ITS_SIZE}>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={color ?? accent}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const KEEPS_ITS_SIZE = { flexShrink: 0, position: "relative" } as const;
