import { RAD } from "../angles";
import type { Stretch } from "../route/cutting";
import { subsolarPoint } from "../sun/subsolar";

const EARTH_RAD_PER_SEC = (2 * Math.PI) / 86_400;
/** Declination and the equation of time are held this long, which moves the sun by 0.004° at most. */
const SPAN_SEC = 1800;

/**
 * A stretch's up and right axes in space, turned with the Earth for the time since departure.
 * They hold all of the trigonometry, so each departure costs only dot products.
 */
export type Axes = {
  upX: number;
  upY: number;
  upZ: number;
  rightX: number;
  rightY: number;
  rightZ: number;
  /** 0 in a tunnel and on a ferry. */
  openSec: number;
};

/** Consecutive stretches that share one direction to the sun. */
export type Span = { midSec: number; axes: Axes[] };

export function groupIntoSpans(stretches: Stretch[]): Span[] {
  const { sin, cos } = Math;
  const spans: Span[] = [];
  let axes: Axes[] = [];
  let spanEndSec = -Infinity;
  for (let i = 0; i < stretches.length; i++) {
    const { startSec, durationSec, east, north, midLat, midLng, covered, onFerry } = stretches[i];
    const midSec = startSec + durationSec / 2;
    if (midSec >= spanEndSec) {
      spanEndSec = midSec + SPAN_SEC;
      axes = [];
      spans.push({ midSec: midSec + SPAN_SEC / 2, axes });
    }
    const lng = midLng * RAD + midSec * EARTH_RAD_PER_SEC;
    const sinLat = sin(midLat * RAD);
    const cosLat = cos(midLat * RAD);
    const sinLng = sin(lng);
    const cosLng = cos(lng);
    axes.push({
      upX: cosLat * cosLng,
      upY: cosLat * sinLng,
      upZ: sinLat,
      rightX: east * sinLat * cosLng - north * sinLng,
      rightY: east * sinLat * sinLng + north * cosLng,
      rightZ: -east * cosLat,
      openSec: covered || onFerry ? 0 : durationSec,
    });
  }
  return spans;
}

/** The direction of the sun in the frame of the axes, in which it hardly moves. */
export function sunDuring({ midSec }: Span, departureMs: number): { x: number; y: number; z: number } {
  const { sinLat, cosLat, lngRad } = subsolarPoint(departureMs + midSec * 1000);
  const lng = lngRad + midSec * EARTH_RAD_PER_SEC;
  return { x: cosLat * Math.cos(lng), y: cosLat * Math.sin(lng), z: sinLat };
}
