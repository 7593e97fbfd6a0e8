import type { Segment, SideChoice } from "../../types/trip";
import { RAD } from "../angles";
import { isSunlit, otherSide, secondsOf, sunlitSide } from "../trip/verdict";

/** Where the sun mostly stands, as angles from the front: one, or two when both sides get their share. */
export function mainSunAngles(segments: Segment[], shadySide: SideChoice): number[] {
  const lit = segments.filter(isSunlit);
  const on = (side: SideChoice): Segment[] => lit.filter((segment) => sunlitSide(segment) === side);
  if (shadySide !== "either") return [meanAngle(on(otherSide(shadySide)))];

  const lengthwise = lit.filter((segment) => segment.exposure === "ahead_behind");
  const sides = [on("left"), on("right")];
  if (secondsOf(lengthwise) * 2 < secondsOf(lit)) return sides.filter((side) => side.length > 0).map(meanAngle);
  if (lengthwise.length === 0) return [];
  const ahead = lengthwise.filter((segment) => Math.abs(segment.relAngleDeg) < 90);
  return [secondsOf(ahead) * 2 >= secondsOf(lengthwise) ? 0 : 180];
}

function meanAngle(segments: Segment[]): number {
  let right = 0;
  let ahead = 0;
  for (const { relAngleDeg, weight } of segments) {
    right += Math.sin(relAngleDeg * RAD) * weight;
    ahead += Math.cos(relAngleDeg * RAD) * weight;
  }
  return Math.atan2(right, ahead) / RAD;
}
