import { compassDeg, RAD } from "../angles";
import { apparentElevationDeg } from "./refraction";
import { subsolarPoint } from "./subsolar";

export type SunPosition = {
  /** Clockwise from north, in [0, 360). */
  azimuthDeg: number;
  /** Refraction included. */
  elevationDeg: number;
};

/** The unit vector to the sun, without refraction. */
export function sunVector(utcMs: number, lat: number, lng: number): { east: number; north: number; up: number } {
  const sun = subsolarPoint(utcMs);
  const hourAngle = lng * RAD - sun.lngRad;
  const towardMeridian = sun.cosLat * Math.cos(hourAngle);
  const sinLat = Math.sin(lat * RAD);
  const cosLat = Math.cos(lat * RAD);
  return {
    east: -sun.cosLat * Math.sin(hourAngle),
    north: cosLat * sun.sinLat - sinLat * towardMeridian,
    up: sinLat * sun.sinLat + cosLat * towardMeridian,
  };
}

export function sunPosition(utcMs: number, lat: number, lng: number): SunPosition {
  const { east, north, up } = sunVector(utcMs, lat, lng);
  // atan2 stays finite at the zenith, where the textbook's acos does not.
  return {
    azimuthDeg: compassDeg(Math.atan2(east, north) / RAD),
    elevationDeg: apparentElevationDeg(up, Math.sqrt(east * east + north * north)),
  };
}
