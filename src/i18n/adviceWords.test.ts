// Acts out the English sentences as a rider would, and counts the sun.
import * as fc from "fast-check";
import { readResult } from "../../testing/reading";
import { CABINS } from "@/lib/seats/cabins";
import { sunPerSeat } from "@/lib/seats/seatSun";
import { SEEDED, windingTrip } from "@/lib/testing/arbitraries";
import { segmentsOf, sum } from "@/lib/testing/trips";
import en from "./locales/en.json";

const RESULTS = fc.sample(windingTrip, { ...SEEDED, numRuns: 1200 }).map(({ path, timing, trafficSide }) => ({
  ...readResult(path, timing, trafficSide),
  vehicle: timing.vehicle,
  trafficSide,
}));
const other = (side) => (side === "left" ? "right" : "left");
const mirror = (id) => id.replace(/left|right/, other);
const idNamed = (name) => Object.keys(en.seat).find((id) => en.seat[id] === name);
const minutesOf = ({ advice }, id) => advice.seats.find((seat) => seat.id === id).sunMin;
const shown = (result, id) => Math.round(minutesOf(result, id));

/** Checks every result that says this. A sentence that no trip reaches would pass for nothing, so some must. */
function whoeverReads(pattern, check, part = "staying") {
  const readers = RESULTS.filter((result) => pattern.test(result[part]));
  expect(readers.length).toBeGreaterThanOrEqual(3);
  for (const result of readers) check(result, ...pattern.exec(result[part]).slice(1));
}

test("the hint names the marked seat, on the headline's side", () => {
  whoeverReads(/Sit on the (LEFT|RIGHT)/, ({ advice: { marked }, words: { hint }, vehicle }, capitals) => {
    const side = capitals.toLowerCase();
    const seat = { car: `rear seat on the ${side}`, auto: `${side} end of the bench` }[vehicle];
    expect(marked.side).toBe(side);
    expect(hint).toContain(seat ?? `${marked.outer ? "window" : "aisle"} seat on the ${side}`);
    expect(hint.replace(/sits on the \w+/, "")).not.toContain(other(side));
  });
});

test("either side is followed by no side, but for the driver's and a seat with less sun", () => {
  whoeverReads(/either side/, ({ staying, advice, vehicle }) => {
    expect(staying.replace(/sits on the \w+|Least sun: .*/g, "")).not.toMatch(/left|right/i);
    expect(advice.twin?.id).toBe(vehicle === "bus" || vehicle === "train" ? mirror(advice.marked.id) : undefined);
  });
});

test("the worth gives the plan's own figures", () => {
  whoeverReads(/about (\d+) min of sun\.\nOther side: (\d+) min/, (result, own, across) => {
    const { id } = result.advice.marked;
    expect([+own, +across]).toEqual([shown(result, id), shown(result, mirror(id))]);
    expect(Math.abs(own - across)).toBeGreaterThan(2);
    // Where the plan goes against the headline, a sentence says why and names a better seat.
    if (+across < +own) expect(result.staying).toMatch(/Least sun/);
  });
  whoeverReads(/hardly matters/, (result) => {
    const { id } = result.advice.marked;
    expect(Math.abs(shown(result, id) - shown(result, mirror(id)))).toBeLessThanOrEqual(2);
  });
});

test("no end or window is called the shaded one when the plan shows it as the sunnier", () => {
  whoeverReads(/shaded (left|right) end/, (result, side) => {
    expect(shown(result, side)).toBeLessThanOrEqual(shown(result, other(side)));
    expect(result.advice.marked.band).not.toBe("most");
  });
  whoeverReads(/want a window, keep to the (left|right)/, (result, side) => {
    const window = result.advice.marked.id.replace(/(left|right)-aisle/, `${side}-window`);
    expect(shown(result, window)).toBeLessThanOrEqual(shown(result, mirror(window)));
  });
});

test("a seat that is said to get least does, and is never the driver's", () => {
  whoeverReads(/Least sun: (.*)\./, (result, name) => {
    const id = name === "Front passenger seat" ? `front-${result.trafficSide}` : idNamed(name);
    const open = result.advice.seats.filter(
      (seat) => result.vehicle !== "car" || seat.row === "back" || seat.id === `front-${result.trafficSide}`,
    );
    expect(open.map((seat) => seat.id)).toContain(id);
    expect(minutesOf(result, id)).toBeLessThan(Math.min(...open.map(({ sunMin }) => sunMin)) + 0.2);
    expect(minutesOf(result, id)).toBeLessThan(result.advice.marked.sunMin);
  });
});

test("the driver, the door and the rows are where the words put them", () => {
  whoeverReads(/sits on the (left|right)/, ({ trafficSide }, side) => expect(side).toBe(other(trafficSide)));
  whoeverReads(/behind the (driver|front passenger)/, ({ advice, trafficSide }, who) => {
    expect(advice.marked.side === trafficSide).toBe(who === "front passenger");
  });
  whoeverReads(/(on the door side|away from the door)/, ({ advice, trafficSide }, where) => {
    expect(advice.marked.side === trafficSide).toBe(where === "on the door side");
  });
  whoeverReads(/The (\w+) rows are best/, ({ advice }, row) => expect(advice.marked.row).toBe(row));
  expect(
    RESULTS.filter(({ trafficSide, staying }) => !trafficSide && /door|driver(,| sits)|passenger/.test(staying)),
  ).toEqual([]);
});

test("the compass side is where the marked window looks as the train sets off", () => {
  whoeverReads(/that is the ([\w-]+) side/, ({ outcome, advice }, point) => {
    const [{ start, end }] = segmentsOf(outcome);
    const [east, north] = [(end.lng - start.lng) * Math.cos((start.lat * Math.PI) / 180), end.lat - start.lat];
    const looks = advice.marked.side === "right" ? [north, -east] : [-north, east];
    const named = [
      +point.includes("east") - +point.includes("west"),
      +point.includes("north") - +point.includes("south"),
    ];
    expect((looks[0] * named[0] + looks[1] * named[1]) / Math.hypot(...looks) / Math.hypot(...named)).toBeGreaterThan(
      0.9,
    );
  });
});

test("a rider who faces as told has the sun behind them for most of the time", () => {
  whoeverReads(/faces (backwards|forwards)/, ({ outcome }, way) => {
    const behindThem = ({ relAngleDeg }) => Math.abs(relAngleDeg) < 90 === (way === "backwards");
    const seconds = (part) => sum(part.map(({ sunlitSec }) => sunlitSec));
    expect(seconds(segmentsOf(outcome).filter(behindThem))).toBeGreaterThan(seconds(segmentsOf(outcome)) / 2);
  });
});

function expectSunFrom({ outcome, clock }, side, from) {
  const start = segmentsOf(outcome).findIndex(({ startMs }) => clock.time(startMs) === from);
  const next = segmentsOf(outcome)
    .slice(start)
    .filter(({ exposure, sunlitSec }) => exposure === side && sunlitSec > 0);
  expect(start).toBeGreaterThanOrEqual(0);
  expect(sum(next.map(({ sunlitSec }) => sunlitSec))).toBeGreaterThanOrEqual(240);
}

test("low sun and a shade are on the side that the sun is on, at the time given", () => {
  const shade = String.raw`A shade on the rear (left|right) side window helps from ([^.]*?) to [^.]*\.`;
  for (const pattern of [/Low sun on the (left|right) from (.*?) to/, new RegExp(`^${shade}$`, "m")]) {
    whoeverReads(pattern, (result, side, from) => {
      expectSunFrom(result, side, from);
      expect(result.headline).toBe(`Sit on the ${other(side).toUpperCase()}`);
    });
  }
  whoeverReads(new RegExp(`${shade} ${shade}`), (result, side, from, laterSide, laterFrom) => {
    expect(laterSide).toBe(other(side));
    expectSunFrom(result, side, from);
    expectSunFrom(result, laterSide, laterFrom);
  });
});

test("a rider who makes the moves saves what was promised, and is never sent to the side that they are on", () => {
  whoeverReads(
    /save about (\d+) min of sun\nStart here: (.*)\./,
    ({ outcome, advice, words, clock, vehicle, staying }, promised, start) => {
      const changes = words.moves.steps.filter((step) => step.startsWith("At "));
      const left = [...segmentsOf(outcome)];
      let seat = idNamed(start);
      let minutes = 0;
      const sit = (count) =>
        (minutes += sunPerSeat(CABINS[vehicle], left.splice(0, count)).find(({ id }) => id === seat).sunMin);
      for (const step of changes) {
        const [, time] = /t about (.*?\d\d:\d\d)/.exec(step);
        sit(left.findIndex(({ startMs }) => clock.time(startMs) === time));
        seat = mirror(seat);
        expect(step).toMatch(new RegExp(`move to the ${/left|right/.exec(seat)}|cross the aisle`));
        if (vehicle === "car") expect(step).toMatch(/^At P\d/);
      }
      sit(Infinity);
      // Times are given to the minute.
      expect(Math.abs(advice.marked.sunMin - minutes - promised)).toBeLessThanOrEqual(0.5 + changes.length);
      expect(+promised).toBeGreaterThanOrEqual(10 * changes.length);
      expect(staying).not.toMatch(/Stay seated/);
    },
    "moving",
  );
  whoeverReads(/cross the aisle/, ({ outcome }) => expect(outcome.reversalsMs).not.toEqual([]), "moving");
});

test("with no moves, no single change of side would have been worth it", () => {
  for (const { outcome, advice, vehicle } of RESULTS.filter(({ advice }) => advice.marked?.side && !advice.moves).slice(
    0,
    150,
  )) {
    const cabin = CABINS[vehicle];
    const [own, across] = [advice.marked.id, mirror(advice.marked.id)].map((id) =>
      cabin.seats.findIndex((seat) => seat.id === id),
    );
    const parts =
      vehicle === "car"
        ? outcome.legs.map(({ segments }) => segments)
        : segmentsOf(outcome).map((segment) => [segment]);
    const gains = parts.map((part) => sunPerSeat(cabin, part)).map((sun) => sun[own].sunMin - sun[across].sunMin);
    const total = sum(gains);
    let before = 0;
    for (const gain of gains) {
      before += gain;
      expect(Math.max(before, total - before)).toBeLessThanOrEqual(
        10.5 + advice.marked.sunMin - Math.min(...advice.seats.map(({ sunMin }) => sunMin)),
      );
    }
  }
});

test("there are at most three lines of advice and two notes, and none comes twice", () => {
  for (const { words, staying } of RESULTS) {
    expect(Math.max(words.reasons.length, words.notes.length)).toBeLessThanOrEqual(2);
    expect(new Set(staying.split("\n")).size).toBe(staying.split("\n").length);
    expect(staying).not.toMatch(/{{|advice\.|NaN|undefined/);
  }
});
