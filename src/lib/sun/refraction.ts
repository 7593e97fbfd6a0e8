import { RAD } from "../angles";

const ARCSEC = RAD / 3600;
const SIN_85 = Math.sin(85 * RAD);
const SIN_5 = Math.sin(5 * RAD);
const SIN_OUT_OF_SIGHT = Math.sin(-0.575 * RAD);

/** The sine of the true elevation that the formula below lifts to just over 0°. */
export const SIN_FIRST_LIGHT = Math.sin(-0.57486 * RAD);

/** NOAA's atmospheric refraction, from the sine and cosine of the true elevation. */
export function refractionRad(sine: number, cosine: number): number {
  if (sine > SIN_85) return 0;
  const cot = cosine / sine;
  if (sine > SIN_5) return cot * (58.1 + cot * cot * (-0.07 + cot * cot * 0.000086)) * ARCSEC;
  if (sine <= SIN_OUT_OF_SIGHT) return -20.772 * cot * ARCSEC;
  const deg = Math.asin(sine) / RAD;
  return (1735 + deg * (-518.2 + deg * (103.4 + deg * (-12.79 + deg * 0.711)))) * ARCSEC;
}

/** The elevation that an observer sees, from the sine and cosine of the true one. */
export function apparentElevationDeg(sine: number, cosine: number): number {
  return (Math.atan2(sine, cosine) + refractionRad(sine, cosine)) / RAD;
}
