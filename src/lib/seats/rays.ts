import { RAD } from "../angles";
import type { Cabin } from "./cabins";

/** Takes the least and the greatest slope, as rise over level distance, of rays that leave by one opening. */
type OnLit = (leastSlope: number, greatestSlope: number) => void;

/**
 * The ray test: a point is lit when its ray to the sun clears the seat backs and leaves by an opening.
 * Seen from above, all rays at one angle from the front follow one line, so every elevation is settled at once.
 */
export function rayTracer(cabin: Cabin, angleDeg: number, onLit: OnLit): (x: number, y: number, z: number) => void {
  const { halfWidth, roof, sideOpenings, roofOpenings, seatBacks } = cabin;
  const across = Math.sin(angleDeg * RAD);
  const along = Math.cos(angleDeg * RAD);
  const sideX = across < 0 ? -halfWidth : halfWidth;
  const endY = along < 0 ? cabin.back : cabin.front;
  const endOpening = along < 0 ? cabin.backOpening : cabin.frontOpening;
  const { y: backs, height: backHeight } = seatBacks;

  return (x, y, z) => {
    const toSide = (sideX - x) / across;
    const toEnd = (endY - y) / along;
    const toWall = toSide < toEnd ? toSide : toEnd;

    // Rays only rise, so one that clears the nearest seat back clears them all.
    let clearing = 0;
    for (let i = 0; z < backHeight && i < backs.length; i++) {
      const toBack = (backs[i] - y) / along;
      if (toBack > 0 && toBack < toWall && (backHeight - z) / toBack > clearing) clearing = (backHeight - z) / toBack;
    }

    let opening = null;
    if (toSide <= toEnd) {
      const hitY = y + along * toWall;
      for (let i = 0; i < sideOpenings.length; i++) {
        if (hitY >= sideOpenings[i].y[0] && hitY <= sideOpenings[i].y[1]) opening = sideOpenings[i];
      }
    } else if (endOpening) {
      const hitX = x + across * toWall;
      if (hitX >= endOpening.x[0] && hitX <= endOpening.x[1]) opening = endOpening;
    }
    if (opening) {
      const overSill = (opening.z[0] - z) / toWall;
      onLit(overSill > clearing ? overSill : clearing, (opening.z[1] - z) / toWall);
    }

    for (let i = 0; i < roofOpenings.length; i++) {
      const toXs = roofOpenings[i].x.map((edge) => (edge - x) / across);
      const toYs = roofOpenings[i].y.map((edge) => (edge - y) / along);
      const enters = Math.max(0, Math.min(...toXs), Math.min(...toYs));
      const leaves = Math.min(toWall, Math.max(...toXs), Math.max(...toYs));
      if (enters < leaves) onLit(Math.max(clearing, (roof - z) / leaves), (roof - z) / enters);
    }
  };
}
