import type { Segment, Side, Vehicle } from "../../types/trip";
import { CABINS } from "../seats/cabins";
import { litShareOf } from "../seats/seatSun";
import { sum } from "../trip/timing";
import { isSunlit, otherSide, secondsOf, sunlitSide } from "../trip/verdict";
import type { Note } from "./notes";
import { isMuchShadier, passengerSeats, seatOn, shadiest } from "./seatChoice";
import type { Cause, Sentence } from "./sentences";
import { longestSpell, periodOf } from "./spells";
import { looksShadier, type Story } from "./story";

/** Sun within this angle of the vehicle's axis comes in at an end. */
const LENGTHWISE_DEG = 45;
/** From above this, the sun is in no one's eyes. */
const IN_THE_EYES_MAX_DEG = 50;
/** Under this, sun gets below the far windows' tops and across the vehicle. */
const CROSSING_MAX_DEG = 30;
/** A window needs a shade when it lights this much of the rider beside it. */
const SHADE_FROM_SHARE = 0.2;

const isAhead = ({ relAngleDeg }: Segment): boolean => Math.abs(relAngleDeg) <= LENGTHWISE_DEG;
const isBehind = ({ relAngleDeg }: Segment): boolean => Math.abs(relAngleDeg) >= 180 - LENGTHWISE_DEG;

/** Up to two lines under the hint: how the sun gets in, and what is particular to the vehicle. */
export function reasonsFor(story: Story, notes: Note[]): Sentence[][] {
  return [howSunGetsIn(story, notes), DEPTH[story.vehicle](story, notes)].filter((line) => line.length > 0);
}

function howSunGetsIn(story: Story, notes: Note[]): Sentence[] {
  const { vehicle, side, marked, across, segments } = story;
  const least = shadiest(passengerSeats(story));
  const found = causeOf(story);
  // The note on low sun has said as much already.
  const cause = found === "low" && notes.some(({ kind }) => kind === "lowSun") ? undefined : found;
  const raysDisagree = marked.side !== null && looksShadier(across, marked);
  const isFromBehind = (vehicle === "car" || vehicle === "auto") && cause === "behind" && marked.band !== "little";
  // An approximate plan shows only bands.
  const isSeenToBeLess = story.approximate ? least.band !== marked.band : looksShadier(least, marked);

  if (isMuchShadier(least, marked) || ((raysDisagree || isFromBehind) && isSeenToBeLess)) {
    const seatId = vehicle === "car" && least.row === "front" ? "frontPassenger" : least.id;
    return [{ key: `leastSun.${cause ?? (marked.outer && !least.outer ? "inward" : "slant")}`, seatId }];
  }
  if (isFromBehind) return [{ key: `${vehicle}.fromBehind` }];
  const windowsGetMore = (["left", "right"] as const).every((each) =>
    looksShadier(marked, seatOn(each, { ...marked, outer: true }, story.seats)),
  );
  const isBetweenSuns = side === "either" && windowsGetMore && segments.some(sunlitSide);
  return isBetweenSuns && vehicle !== "car" ? [{ key: `${vehicle}.either` }] : [];
}

/** Where over half of the marked seat's sun comes from, if not from high on a side. */
function causeOf({ vehicle, marked, segments }: Story): Cause | undefined {
  const cabin = CABINS[vehicle];
  const litShare = litShareOf(cabin, marked.id);
  const causes: [Cause, (segment: Segment) => boolean][] = [
    ["behind", (segment) => cabin.backOpening !== null && isBehind(segment)],
    ["ahead", (segment) => cabin.frontOpening !== null && isAhead(segment)],
    ["low", (segment) => segment.sunElevationDeg <= CROSSING_MAX_DEG],
  ];
  const minutesOf = (part: Segment[]): number => sum(part.map((segment) => litShare(segment) * segment.sunlitSec)) / 60;
  return causes.find(([, isOfIt]) => minutesOf(segments.filter(isOfIt)) > marked.sunMin / 2)?.[0];
}

const DEPTH: Record<Vehicle, (story: Story, notes: Note[]) => Sentence[]> = {
  bus: ({ side, driverSide }) =>
    driverSide && side !== "either" ? [{ key: side === driverSide ? "bus.awayFromDoor" : "bus.doorSide" }] : [],
  train: (story, notes) => [...wayToFace(story, notes), ...tunnelsOrReversal(story)],
  car: windowToShade,
  auto: () => [],
};

function wayToFace({ segments }: Story, notes: Note[]): Sentence[] {
  const sunlit = segments.filter(isSunlit);
  const inTheEyes = sunlit.filter(({ sunElevationDeg }) => sunElevationDeg <= IN_THE_EYES_MAX_DEG);
  const isMostly = (where: (segment: Segment) => boolean): boolean =>
    secondsOf(inTheEyes.filter(where)) * 2 > secondsOf(sunlit);
  if (isMostly(isAhead)) return [{ key: "train.faceBack" }];
  // It would turn the rider towards that glare.
  return isMostly(isBehind) && !notes.some(({ kind }) => kind === "glare") ? [{ key: "train.faceForward" }] : [];
}

function tunnelsOrReversal({ approximate, side, segments }: Story): Sentence[] {
  if (approximate) return side === "either" ? [] : [{ key: "train.mayReverse" }];
  const minutes = Math.round(secondsOf(segments.filter((segment) => segment.covered)) / 60);
  return minutes > 0 ? [{ key: "train.tunnels", minutes }] : [];
}

/** Only the rear side windows, as the driver needs the others. */
function windowToShade({ side, segments }: Story): Sentence[] {
  const sunAt = (window: Side): Segment[] | null => {
    const litShare = litShareOf(CABINS.car, `rear-${window}`);
    const isThrough = (segment: Segment): boolean => sunlitSide(segment) === window && !isBehind(segment);
    return longestSpell(segments.filter((segment) => isThrough(segment) && litShare(segment) >= SHADE_FROM_SHARE));
  };
  const [first, second] = (["left", "right"] as const)
    .flatMap((window) => {
      const spell = sunAt(window);
      return spell ? { key: `car.shade.${window}` as const, ...periodOf(spell) } : [];
    })
    .sort((a, b) => a.fromMs - b.fromMs);
  if (!second) return side !== "either" && first?.key === `car.shade.${otherSide(side)}` ? [first] : [];
  // The sun crosses over once, so one shade serves each window in turn. "Either" names no side.
  if (side !== "either" && first.toMs <= second.fromMs) return [first, second];
  return [{ key: "car.shade.both", fromMs: first.fromMs, toMs: Math.max(first.toMs, second.toMs) }];
}
