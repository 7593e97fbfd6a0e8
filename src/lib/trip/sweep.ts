import type { BySide } from "../../types/trip";
import { RAD } from "../angles";
import { refractionRad, SIN_FIRST_LIGHT } from "../sun/refraction";
import { sunDuring, type Span } from "./spans";

/** The margin puts exactly 15° and 165° ahead and behind, whichever way they were rounded. */
const SIN_SIDE_EDGE = Math.sin(15 * RAD) + 1e-12;

export type SunTotals = BySide & { nightOnly: boolean; sunless: boolean };

/**
 * The spec's weights, summed by side. Result and the departure scan both come from here.
 * `sideSun` receives each stretch's weight per second, negative for the left.
 */
export function sweepSun(spans: Span[], departureMs: number, sideSun?: Float64Array): SunTotals {
  // Locals, because Hermes looks up an outer name again on every turn of a loop.
  const { sqrt } = Math;
  const refraction = refractionRad;
  const firstLight = SIN_FIRST_LIGHT;
  const sideEdgeSquared = SIN_SIDE_EDGE * SIN_SIDE_EDGE;
  let left = 0;
  let right = 0;
  let nightOnly = spans.length > 0;
  let sunless = true;
  let offset = 0;

  for (const span of spans) {
    const { x, y, z } = sunDuring(span, departureMs);
    const all = span.axes;
    const count = all.length;
    for (let i = 0; i < count; i++) {
      const axes = all[i];
      const up = x * axes.upX + y * axes.upY + z * axes.upZ;
      if (up <= firstLight) continue;
      nightOnly = false;
      if (sunless && axes.openSec > 0) sunless = false;

      // up is sin(elevation), level is cos(elevation), and across is level × sin(relAngle).
      const across = x * axes.rightX + y * axes.rightY + z * axes.rightZ;
      const levelSquared = 1 - up * up;
      if (across * across <= sideEdgeSquared * levelSquared || levelSquared <= 0) continue;
      const level = sqrt(levelSquared);
      // Refraction is so small an angle that sin(elevation + refraction) = up + level × refraction.
      const perSecond = across * (up / level + refraction(up, level));
      if (across > 0) right += perSecond * axes.openSec;
      else left -= perSecond * axes.openSec;
      if (sideSun) sideSun[offset + i] = perSecond;
    }
    offset += count;
  }
  return { left, right, nightOnly, sunless };
}
