import { RAD } from "../angles";

const DAY_MS = 86_400_000;
const J2000_MS = Date.UTC(2000, 0, 1, 12);

/** The point on Earth that has the sun overhead. Its latitude is the sun's declination. */
export type Subsolar = { sinLat: number; cosLat: number; lngRad: number };

/** The equations of NOAA's solar calculator, after Meeus, Astronomical Algorithms, chapters 25 and 28. */
export function subsolarPoint(utcMs: number): Subsolar {
  const days = (utcMs - J2000_MS) / DAY_MS;
  const centuries = days / 36_525;

  const meanLongitude = (280.46646 + centuries * (36_000.76983 + centuries * 0.0003032)) * RAD;
  const meanAnomaly = (357.52911 + centuries * (35_999.05029 - centuries * 0.0001537)) * RAD;
  const eccentricity = 0.016708634 - centuries * (0.000042037 + centuries * 0.0000001267);
  const sinAnomaly = Math.sin(meanAnomaly);
  const sin2Anomaly = Math.sin(2 * meanAnomaly);
  const centreDeg =
    sinAnomaly * (1.914602 - centuries * (0.004817 + centuries * 0.000014)) +
    sin2Anomaly * (0.019993 - centuries * 0.000101) +
    sinAnomaly * (3 - 4 * sinAnomaly * sinAnomaly) * 0.000289;

  const moonNode = (125.04 - 1934.136 * centuries) * RAD;
  const apparentLongitude = meanLongitude + (centreDeg - 0.00569 - 0.00478 * Math.sin(moonNode)) * RAD;
  const obliquityArcsec = 21.448 - centuries * (46.815 + centuries * (0.00059 - centuries * 0.001813));
  const obliquity = (23 + (26 + obliquityArcsec / 60) / 60 + 0.00256 * Math.cos(moonNode)) * RAD;
  const sinLat = Math.sin(obliquity) * Math.sin(apparentLongitude);

  const y = Math.tan(obliquity / 2) ** 2;
  const sin2Longitude = Math.sin(2 * meanLongitude);
  const cos2Longitude = Math.cos(2 * meanLongitude);
  const equationOfTimeRad =
    y * sin2Longitude -
    2 * eccentricity * sinAnomaly +
    4 * eccentricity * y * sinAnomaly * cos2Longitude -
    y * y * sin2Longitude * cos2Longitude -
    1.25 * eccentricity * eccentricity * sin2Anomaly;

  return {
    sinLat,
    cosLat: Math.sqrt(1 - sinLat * sinLat),
    lngRad: -2 * Math.PI * (days - Math.round(days)) - equationOfTimeRad,
  };
}
