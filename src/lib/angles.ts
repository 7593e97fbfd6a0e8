export const RAD = Math.PI / 180;

/** Into [0, 360). */
export function compassDeg(deg: number): number {
  return ((deg % 360) + 360) % 360;
}

/** Into (−180, 180]. */
export function signedDeg(deg: number): number {
  return deg > -180 && deg <= 180 ? deg : 180 - compassDeg(180 - deg);
}
