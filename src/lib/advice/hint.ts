import type { Vehicle } from "../../types/trip";
import { compassDeg } from "../angles";
import { isMuchShadier, windowBeside } from "./seatChoice";
import { COMPASS, type Sentence } from "./sentences";
import { looksShadier, type Story } from "./story";

/** Rows that differ by less are not worth a walk down the bus. */
const ROW_MATTERS_MIN = 1;

/** The line that names the marked seat. Under "either" it names no side for it. */
export function hintFor(story: Story): Sentence[] {
  return HINTS[story.vehicle](story);
}

const HINTS: Record<Vehicle, (story: Story) => Sentence[]> = {
  bus: (story) => [...windowOrAisle(story), ...bestRows(story)],
  train: (story) => [...windowOrAisle(story), ...compassSide(story)],
  car: (story) => [...rearSeat(story), ...whereTheDriverIs(story)],
  auto: placeOnBench,
};

function windowOrAisle({ side, marked, across, seats }: Story): Sentence[] {
  if (side === "either") return [{ key: marked.outer ? "take.anyWindow" : "take.anyAisle" }];
  if (marked.outer) return [{ key: `take.window.${side}` }];
  const [near, far] = [marked, across].map((seat) => windowBeside(seat, seats));
  return [{ key: `take.aisle.${side}` }, ...(looksShadier(far, near) ? [] : [{ key: `windowSide.${side}` } as const])];
}

function bestRows({ marked, seats }: Story): Sentence[] {
  const matters = seats.some(({ x, sunMin }) => x === marked.x && sunMin - marked.sunMin >= ROW_MATTERS_MIN);
  return matters ? [{ key: `bus.rows.${marked.row}` }] : [];
}

/** It holds however the carriage is turned. An approximate route does not know how the track lies. */
function compassSide({ side, approximate, segments }: Story): Sentence[] {
  if (side === "either" || approximate) return [];
  const outwardDeg = compassDeg(segments[0].bearingDeg + (side === "right" ? 90 : -90));
  return [{ key: `train.compass.${COMPASS[Math.round(outwardDeg / 45) % COMPASS.length]}` }];
}

/** Under "either" the words leave the side to the plan, where one is the shadier. */
function leftToThePlan(key: "take.anyRear" | "take.anyEnd", { marked, across }: Story): Sentence[] {
  return looksShadier(marked, across) ? [{ key }, { key: "planMarks" }] : [{ key }];
}

function rearSeat(story: Story): Sentence[] {
  if (story.side !== "either") return [{ key: `take.rear.${story.side}` }];
  return story.marked.side ? leftToThePlan("take.anyRear", story) : [{ key: "take.rearMiddle" }];
}

function whereTheDriverIs({ side, driverSide }: Story): Sentence[] {
  if (!driverSide) return [];
  if (side === "either") return [{ key: `car.driver.${driverSide}` }];
  return [{ key: `car.${side === driverSide ? "behindDriver" : "behindPassenger"}.${driverSide}` }];
}

function placeOnBench(story: Story): Sentence[] {
  const { side, marked, across, seats } = story;
  if (side === "either") return marked.side ? leftToThePlan("take.anyEnd", story) : [{ key: "take.benchMiddle" }];
  const isShaded =
    marked.band !== "most" && !looksShadier(across, marked) && !seats.some((seat) => isMuchShadier(seat, marked));
  return [{ key: `take.${isShaded ? "shadedEnd" : "benchEnd"}.${side}` }];
}
