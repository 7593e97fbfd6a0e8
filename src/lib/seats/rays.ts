import type { BySide, SeatSun, Segment } from "../../types/trip";
import { gatherBeams, type Beam } from "./beams";
import type { Cabin } from "./cabins";

/** Each seat's minutes of sun, every minute counted by the share of the rider that is lit. */
export function sunPerSeat(cabin: Cabin, segments: Segment[]): SeatSun[] {
  const beams = gatherBeams(segments);
  const forward = beams.filter((beam) => beam.y >= 0);
  const backward = beams.filter((beam) => beam.y < 0);

  const lit = cabin.seats.map((seat) => {
    const seconds = { left: 0, right: 0 };
    for (const [x, y, z] of cabin.rider) {
      addLitTime(seconds, cabin, seat.x + x, seat.y + y, z, forward, 1);
      addLitTime(seconds, cabin, seat.x + x, seat.y + y, z, backward, -1);
    }
    return seconds;
  });

  // Beams are folded onto the right, so sun from the left is what the mirror-image seat got.
  return cabin.seats.map((seat, index) => {
    const mirror = cabin.seats.findIndex((other) => other.x === -seat.x && other.y === seat.y);
    return { id: seat.id, sunMin: (lit[index].right + lit[mirror].left) / cabin.rider.length / 60 };
  });
}

/** The ray test: a point is lit when its ray clears the seat backs and leaves by an opening. */
function addLitTime(sum: BySide, cabin: Cabin, x: number, y: number, z: number, beams: Beam[], way: 1 | -1): void {
  const { sideOpenings, roofOpenings, seatBacks } = cabin;
  const endOpening = way > 0 ? cabin.frontOpening : cabin.backOpening;
  const sideGap = cabin.halfWidth - x;
  const endGap = ((way > 0 ? cabin.front : cabin.back) - y) * way;
  const roofGap = cabin.roof - z;
  // Rays only rise, so one that clears the nearest seat back clears them all.
  const backGap = Math.min(...seatBacks.y.map((backY) => (backY - y) * way).filter((gap) => gap > 0));
  const backRise = seatBacks.height - z;

  for (let b = 0; b < beams.length; b++) {
    const beam = beams[b];
    const along = beam.y * way;
    const toSide = sideGap / beam.x;
    const toEnd = endGap / along;
    const toRoof = roofGap / beam.z;
    let reach: number;
    let open = false;

    if (toRoof < toSide && toRoof < toEnd) {
      if (roofOpenings.length === 0) continue;
      reach = toRoof;
      const hitX = x + beam.x * reach;
      const hitY = y + beam.y * reach;
      for (let i = 0; i < roofOpenings.length && !open; i++) {
        const opening = roofOpenings[i];
        open = hitY >= opening.y[0] && hitY <= opening.y[1] && hitX >= opening.x[0] && hitX <= opening.x[1];
      }
    } else if (toSide <= toEnd) {
      reach = toSide;
      const hitY = y + beam.y * reach;
      const hitZ = z + beam.z * reach;
      for (let i = 0; i < sideOpenings.length && !open; i++) {
        const opening = sideOpenings[i];
        open = hitZ <= opening.z[1] && hitZ >= opening.z[0] && hitY >= opening.y[0] && hitY <= opening.y[1];
      }
    } else {
      if (!endOpening) continue;
      reach = toEnd;
      const hitX = x + beam.x * reach;
      const hitZ = z + beam.z * reach;
      open = hitZ <= endOpening.z[1] && hitZ >= endOpening.z[0] && hitX >= endOpening.x[0] && hitX <= endOpening.x[1];
    }

    const toSeatBack = backGap / along;
    if (open && !(toSeatBack < reach && beam.z * toSeatBack < backRise)) {
      sum.left += beam.seconds.left;
      sum.right += beam.seconds.right;
    }
  }
}
