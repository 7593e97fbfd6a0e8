import type { Segment } from "../../types/trip";
import { RAD, signedDeg } from "../angles";
import { apparentElevationDeg, SIN_FIRST_LIGHT } from "../sun/refraction";
import { sunDuring, type Span } from "./spans";

/** Where the sun stands for someone who looks forward, and for how long it can reach them. */
export type CabinSun = Pick<Segment, "relAngleDeg" | "sunElevationDeg" | "sunlitSec"> & { isUp: boolean };

/** One for each stretch. Seats gain nothing from the unlit ones, so a scan leaves those out. */
export function sunInCabin(spans: Span[], departureMs: number, { litOnly = false } = {}): CabinSun[] {
  const { atan2, sqrt } = Math;
  const suns: CabinSun[] = [];
  for (const span of spans) {
    const { x, y, z } = sunDuring(span, departureMs);
    const all = span.axes;
    for (let i = 0; i < all.length; i++) {
      const { upX, upY, upZ, rightX, rightY, rightZ, openSec } = all[i];
      const up = x * upX + y * upY + z * upZ;
      const isUp = up > SIN_FIRST_LIGHT;
      const sunlitSec = isUp ? openSec : 0;
      if (litOnly && sunlitSec === 0) continue;
      const right = x * rightX + y * rightY + z * rightZ;
      // The forward axis is up × right.
      const ahead =
        x * (upY * rightZ - upZ * rightY) + y * (upZ * rightX - upX * rightZ) + z * (upX * rightY - upY * rightX);
      suns.push({
        relAngleDeg: signedDeg(atan2(right, ahead) / RAD),
        sunElevationDeg: apparentElevationDeg(up, sqrt(right * right + ahead * ahead)),
        sunlitSec,
        isUp,
      });
    }
  }
  return suns;
}
