import type { Side } from "../../types/trip";
import { CABINS } from "../seats/cabins";
import { litShareOf } from "../seats/seatSun";
import type { TripOutcome } from "../trip/analyse";
import { otherSide } from "../trip/verdict";
import { seatOn, type RatedSeat } from "./seatChoice";

/** What the bother of a change is worth, in seconds of sun. */
const CHANGE_COST_SEC = 10 * 60;
/** Of two moments that are about as good, a stop is the easier. */
const STOP_PREFERENCE_SEC = 30;
/** While the sun reaches neither seat, the moment to move is when it crosses over. */
const TIE_BREAK = 1e-4;

export type Change = {
  atMs: number;
  /** The side to move to, in the frame of the seat taken at the origin. */
  side: Side;
  legIndex: number;
  /** From the leg's first place. 0 is at that stop. */
  afterM: number;
  /** The train runs backwards by then, so "left" and "right" would mislead. */
  reversed: boolean;
};

/** Each change is to the same seat on the other side. `savedMin` is against staying in the marked seat. */
export type Moves = { start: RatedSeat; changes: Change[]; savedMin: number };

type Way = { costSec: number; sunSec: number; startSide: Side; changes: Change[] };

/** The sequence of sides with the least sun once each change is paid for, or `null` if that is to stay put. */
export function planMoves({ vehicle, legs }: TripOutcome, marked: RatedSeat, seats: RatedSeat[]): Moves | null {
  const sides = (["left", "right"] as const).map((side) => ({
    side,
    litShare: litShareOf(CABINS[vehicle], seatOn(side, marked, seats).id),
    /** The best way that has the rider on this side now. */
    way: { costSec: 0, sunSec: 0, startSide: side, changes: [] } as Way,
  }));

  for (const { index: legIndex, segments } of legs) {
    let afterM = 0;
    segments.forEach((segment, i) => {
      const [better, worse] = sides[0].way.costSec <= sides[1].way.costSec ? sides : [sides[1], sides[0]];
      const isStop = i === 0;
      const costSec = better.way.costSec + CHANGE_COST_SEC + (isStop ? 0 : STOP_PREFERENCE_SEC);
      if (costSec <= worse.way.costSec && (isStop || vehicle !== "car")) {
        const change = {
          atMs: segment.startMs,
          side: otherSide(better.side),
          legIndex,
          afterM,
          reversed: segment.reversed,
        };
        worse.way = { ...better.way, costSec, changes: [...better.way.changes, change] };
      }
      for (const { side, way, litShare } of sides) {
        const sunSec = litShare(segment) * segment.sunlitSec;
        way.costSec += sunSec + (segment.exposure === side ? TIE_BREAK * segment.sunlitSec : 0);
        way.sunSec += sunSec;
      }
      afterM += segment.distanceM;
    });
  }

  const [{ way: best }] = sides.sort((a, b) => a.way.costSec - b.way.costSec);
  // Staying in another seat of the row may be better still.
  const stayingMin = Math.min(...seats.flatMap(({ row, sunMin }) => (row === marked.row ? sunMin : [])));
  if (best.changes.length === 0 || best.costSec >= stayingMin * 60) return null;
  return {
    start: seatOn(best.startSide, marked, seats),
    changes: best.changes,
    savedMin: marked.sunMin - best.sunSec / 60,
  };
}
