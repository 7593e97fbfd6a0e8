import { decode, encode } from "@googlemaps/polyline-codec";
import type { Position } from "./trip";

/** Valhalla's precision. The device and the map folder keep the same, so a stored path gives the same answer. */
const DECIMALS = 6;

export function toPolyline(points: Position[]): string {
  return encode(points, DECIMALS);
}

export function fromPolyline(polyline: string): Position[] {
  return decode(polyline, DECIMALS).map(([lat, lng]) => ({ lat, lng }));
}
