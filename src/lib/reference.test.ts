import { readFileSync } from "node:fs";
import { join } from "node:path";
import { hasShared, readShared, sharedRoute } from "../../testing/shared";
import { analyseTrip, sunPosition, trafficSideFor } from "./index";
import { CABINS } from "./seats/cabins";
import { separationDeg } from "./testing/trips";

const readOwn = (file) => readFileSync(join(__dirname, "testing", file), "utf8");
const lines = (file) => readShared(file).trim().split("\n");
const percentile = (values, share) => [...values].sort((a, b) => a - b)[Math.ceil(values.length * share) - 1];

test("every sun position is within 0.02° of NREL's SPA", () => {
  const errors = readOwn("sun-positions.csv")
    .trim()
    .split("\n")
    .slice(1)
    .map((line) => {
      const [utc, ...numbers] = line.split(",");
      const [lat, lng, azimuthDeg, elevationDeg] = numbers.map(Number);
      return separationDeg(sunPosition(Date.parse(utc), lat, lng), { azimuthDeg, elevationDeg });
    });
  expect(errors).toHaveLength(1000);
  expect(Math.max(...errors)).toBeLessThan(0.02);
});

test("the cabins have the reference's walls, openings and seats", () => {
  for (const [vehicle, { seats, rider, ...box }] of Object.entries(JSON.parse(readOwn("cabins.json")))) {
    expect(CABINS[vehicle]).toMatchObject(box);
    expect(Object.fromEntries(CABINS[vehicle].seats.map(({ id, x, y }) => [id, [x, y]]))).toEqual(seats);
    expect(CABINS[vehicle].rider.flat()).toEqual(
      Object.values(rider)
        .flat(2)
        .map((metres) => expect.closeTo(metres)),
    );
  }
});

const suite = hasShared ? describe : describe.skip;
suite(hasShared ? "against NREL's SPA" : "against NREL's SPA (skipped: no reference data at SHARED_DIR)", () => {
  let trips;
  beforeAll(() => {
    const paths = {};
    trips = lines("reference/trips.jsonl").map((line) => {
      const expected = JSON.parse(line);
      paths[expected.route] ??= sharedRoute(expected.route).path;
      const { analysis, seats } = analyseTrip(paths[expected.route], expected);
      const seatScale = Math.max(5, ...Object.values(expected.seatSunMin));
      return { expected, analysis, seats, seatScale };
    });
    expect(trips.length).toBeGreaterThan(400);
  });

  test("every trip has the right side", () => {
    const wrong = trips.filter(({ expected, analysis: { overallSide } }) => {
      const shadier = expected.sunLeftMin < expected.sunRightMin ? "left" : "right";
      const right = Math.abs(expected.score - 55) <= 1.5 ? ["either", shadier] : [expected.side];
      return !right.includes(overallSide);
    });
    expect(wrong.map(({ expected }) => `${expected.route} ${expected.departureAt}`)).toEqual([]);
  });

  test("sun minutes are within 2% at the 95th percentile", () => {
    const errors = trips.map(({ expected: { sunLeftMin, sunRightMin }, analysis: { weightedSec } }) => {
      const gap = Math.abs(weightedSec.left / 60 - sunLeftMin) + Math.abs(weightedSec.right / 60 - sunRightMin);
      return gap === 0 ? 0 : gap / (sunLeftMin + sunRightMin);
    });
    expect(percentile(errors, 0.95)).toBeLessThan(0.02);
  });

  test("seats are within 10% at the 95th percentile", () => {
    const errors = trips.map(
      ({ expected, seats, seatScale }) =>
        Math.max(...seats.map(({ id, sunMin }) => Math.abs(sunMin - expected.seatSunMin[id]))) / seatScale,
    );
    expect(errors.every(Number.isFinite)).toBe(true);
    expect(percentile(errors, 0.95)).toBeLessThan(0.1);
  });

  test("the shadiest seat is within 5% of the true one at the 99th percentile", () => {
    const errors = trips.map(({ expected: { seatSunMin }, seats, seatScale }) => {
      const [shadiest] = [...seats].sort((a, b) => a.sunMin - b.sunMin);
      return (seatSunMin[shadiest.id] - Math.min(...Object.values(seatSunMin))) / seatScale;
    });
    expect(percentile(errors, 0.99)).toBeLessThan(0.05);
  });

  test("every listed country keeps left", () => {
    const codes = readShared("data/left-traffic.json").match(/\b[A-Z]{2}\b/g);
    expect(codes.filter((code) => trafficSideFor("auto", code) !== "left")).toEqual([]);
  });
});
