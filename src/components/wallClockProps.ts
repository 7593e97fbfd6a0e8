import type { WallClock } from "@/time/zones";

/** Shared by the phone's input and its web twin. */
export type WallClockProps = {
  label: string;
  utcMs: number;
  zone: string;
  onChange: (wallClock: WallClock) => void;
};
