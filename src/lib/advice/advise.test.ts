import { readFileSync } from "node:fs";
import { join } from "node:path";
import { VEHICLES } from "../../types/trip";
import { EQUATOR_MORNING, grid, leg, ride } from "../testing/trips";
import { adviseRider } from "./advise";
import { legHint } from "./sentences";
import { trafficSideFor } from "./traffic";

const { advice: english } = JSON.parse(readFileSync(join(__dirname, "../../i18n/locales/en.json"), "utf8"));
const wordsOf = ({ key, minutes }) =>
  (minutes === undefined ? key : `${key}_other`).split(".").reduce((node, part) => node?.[part], english);

const road = (minutes, ...corners) => [leg(grid([0, 0], ...corners), minutes)];
const northward = road(40, [0, 20_000]);

// Name, legs, UTC time at 0°, 0° on the equinox, headline, situation, and the sentence that explains it.
const CASES = [
  ["clear, sun on the right", northward, "08:00", "left", "clear", "clear.right"],
  ["clear, sun on the left", northward, "15:30", "right", "clear", "clear.left"],
  ["either", road(10, [0, 1000], [100, 1000], [100, 0]), "09:00", "either", "either", "either"],
  ["no side sun", road(20, [-9000, 0]), "09:00", "either", "either", "noSideSun"],
  ["high sun", northward, "11:00", "left", "highSun", "highSun"],
  ["glare", road(20, [9000, 0]), "06:20", "either", "glare", "glare"],
  ["change sides", road(60, [0, 9000], [500, 9000], [500, -9000]), "08:00", "right", "changeSides", "changeSides"],
  ["dark", northward, "22:00", "either", "dark", "dark"],
];

const MARKED = {
  bus: (side) => (side === "either" ? /-aisle$/ : `${side}-window`),
  train: (side) => (side === "either" ? /-aisle$/ : `${side}-window`),
  car: (side) => (side === "either" ? /^rear-/ : `rear-${side}`),
  auto: (side) => (side === "either" ? "middle" : side),
};

describe.each(VEHICLES)("%s", (vehicle) => {
  describe.each(["left", "right", null])("traffic on the %s", (trafficSide) => {
    test.each(CASES)("%s", (_, legs, time, side, situation, reason) => {
      const outcome = ride(legs, `2027-03-20T${time}:00Z`, vehicle);
      const advice = adviseRider(outcome, trafficSide);
      expect([outcome.analysis.overallSide, advice.situation]).toEqual([side, situation]);

      const lines = [advice.hint, ...advice.reasons];
      expect(lines.length).toBeLessThanOrEqual(3);
      expect(lines.flat()).toContainEqual({ key: `${vehicle}.${reason}` });
      const sentences = [...lines.flat(), ...legHint(vehicle, outcome.analysis.perLeg[0], trafficSide)];
      expect(sentences.filter((sentence) => typeof wordsOf(sentence) !== "string")).toEqual([]);
      if (!trafficSide) expect(sentences.map(wordsOf).join(" ")).not.toMatch(/door|driver(,| sits)/);

      if (situation === "dark") expect(advice.marked).toBeNull();
      else expect(advice.marked.id).toMatch(MARKED[vehicle](side));
    });
  });
});

test.each([
  ["bus", "left", /on the door side/],
  ["bus", "right", /away from the door/],
  ["car", "left", /behind the front passenger\. The driver sits on the right/],
  ["car", "right", /behind the driver, who sits on the left/],
  ["train", "left", /backwards, that is on your right/],
  ["auto", "left", /open.*left end/],
])("a left seat in a %s with traffic on the %s says %s", (vehicle, trafficSide, words) => {
  const { hint, reasons } = adviseRider(ride(northward, EQUATOR_MORNING, vehicle), trafficSide);
  expect([...hint, ...reasons.flat()].map(wordsOf).join(" ")).toMatch(words);
});

test("a train's advice counts its tunnels", () => {
  const track = leg(grid([0, 0], [0, 5000], [0, 20_000]), 20, { tunnels: [[0, 1]] });
  const sentence = adviseRider(ride([track], EQUATOR_MORNING, "train"), null).reasons[0][1];
  expect(sentence).toEqual({ key: "train.tunnels", minutes: 5 });
  expect(wordsOf(sentence)).toMatch(/tunnels/);
});

test("the plan's sun stands where the sun is", () => {
  const angles = (legs) => adviseRider(ride(legs), null).sunAnglesDeg.map(Math.round);
  expect(angles(northward)).toEqual([90]);
  expect(angles(road(20, [-9000, 0]))).toEqual([180]);
  expect(angles(road(10, [0, 1000], [0, 0]))).toEqual([-90, 90]);
});

test.each([
  ["auto", "IN", "left"],
  ["auto", "gb", "left"],
  ["auto", "DE", "right"],
  ["auto", null, null],
  ["right", "IN", "right"],
  ["left", null, "left"],
])("traffic set to %s in %s keeps %s", (choice, countryCode, side) => {
  expect(trafficSideFor(choice, countryCode)).toBe(side);
});
