import * as fc from "fast-check";
import { analyseTrip, sideHangsOnArrival, straightPath } from "../index";
import { SEEDED, windingTrip } from "../testing/arbitraries";
import { at, KOCHI, leg, pathOf, segmentsOf, sum, THRISSUR } from "../testing/trips";

// The sides come from NREL's Solar Position Algorithm, and the minutes from suncalc summed along the great circle.

const verdict = ({ overallSide, overallScore }) => [overallSide, Math.round(overallScore)];
const straight = (vehicle, origin, destination) => straightPath({ vehicle, origin, stops: [], destination });

test("Tokyo to Osaka, arriving at 13:27, is shaded on the right", () => {
  const path = straight("train", at(35.681, 139.767), at(34.733, 135.5));
  const { analysis } = analyseTrip(path, {
    vehicle: "train",
    departureAt: "2027-06-21T11:00+09:00",
    tripSec: 147 * 60,
  });
  expect(verdict(analysis)).toEqual(["right", 100]);
  expect(analysis.weightedSec.left / 60).toBeCloseTo(94.9, 0);
});

test("a night coach that arrives before dawn has no direct sun", () => {
  const path = straight("bus", at(12.977, 77.572), at(17.379, 78.483));
  expect(
    analyseTrip(path, { vehicle: "bus", departureAt: "2027-03-20T20:30+05:30", tripSec: 9 * 3600 }).analysis.nightOnly,
  ).toBe(true);
});

test("a lunch stop moves the second leg into the afternoon", () => {
  const places = [at(39.29, -76.61), at(37.54, -77.44), at(35.78, -78.64)];
  const path = pathOf(leg(places.slice(0, 2), 150), leg(places.slice(1), 150));
  const timing = { vehicle: "car", departureAt: "2027-06-21T09:00-04:00" };
  const { analysis } = analyseTrip(path, { ...timing, waitsSec: [5400] });
  expect(verdict(analyseTrip(path, timing).analysis)).toEqual(["right", 100]);
  expect(verdict(analysis)).toEqual(["right", 75]);
  expect(analysis.perLeg[1]).toMatchObject({ recommendedSide: "left", shadeScore: expect.closeTo(77.7, 0) });
});

test("a trip with waits equals its legs taken as separate trips", () => {
  const property = fc.property(windingTrip, fc.integer({ min: 1, max: 86_400 }), ({ path, timing }, waitSec) => {
    const whole = analyseTrip(path, { ...timing, waitsSec: path.legs.slice(1).map(() => waitSec) });
    let departureMs = Date.parse(timing.departureAt);
    const parts = path.legs.map((each) => {
      const part = analyseTrip(pathOf(each), {
        vehicle: timing.vehicle,
        departureAt: new Date(departureMs).toISOString(),
      });
      departureMs += (each.durationSec + waitSec) * 1000;
      return part;
    });
    expect(whole.legs.map(({ startAt, endAt }) => [startAt, endAt])).toEqual(
      parts.map(({ legs: [{ startAt, endAt }] }) => [startAt, endAt]),
    );
    // The sun is held still for spans of half an hour, which start at other moments in the two.
    const expectClose = (got, wanted) => expect(Math.abs(got - wanted)).toBeLessThan(0.2);
    for (const side of ["left", "right"])
      expectClose(
        whole.analysis.weightedSec[side] / 60,
        sum(parts.map(({ analysis }) => analysis.weightedSec[side] / 60)),
      );
    whole.seats.forEach(({ sunMin }, i) => expectClose(sunMin, sum(parts.map(({ seats }) => seats[i].sunMin))));
  });
  fc.assert(property, SEEDED);
});

test("a given arrival is met to the second, and the legs keep their proportions", () => {
  const property = fc.property(windingTrip, fc.integer({ min: 50, max: 300 }), ({ path, timing }, percent) => {
    const ownSec = sum(path.legs.map(({ durationSec }) => durationSec));
    const movingSec = Math.round((ownSec * percent) / 100);
    const tripSec = movingSec + sum(timing.waitsSec);
    const outcome = analyseTrip(path, { ...timing, tripSec });
    expect(Date.parse(outcome.legs.at(-1).endAt) - Date.parse(timing.departureAt)).toBe(tripSec * 1000);
    expect(sum(segmentsOf(outcome).map(({ durationSec }) => durationSec))).toBeCloseTo(movingSec, 4);
    outcome.legs.forEach(({ durationSec }, i) =>
      expect(Math.abs(durationSec - (path.legs[i].durationSec * movingSec) / ownSec)).toBeLessThanOrEqual(1),
    );
  });
  fc.assert(property, SEEDED);
});

test.each([
  [{ tripSec: -60 }, /longer than the waits/],
  [{ tripSec: 3600, waitsSec: [3600] }, /longer than the waits/],
  [{ tripSec: NaN }, /longer than the waits/],
  [{ tripSec: 700 }, /over 600 km\/h/],
  [{ tripSec: 1e9 }, /under 1 km\/h/],
  [{ waitsSec: [86_401] }, /0 to 86400/],
  [{ waitsSec: [-1] }, /0 to 86400/],
  [{ waitsSec: [60, 60] }, /one wait for each stop/],
])("over 123 km, %j is refused", (times, message) => {
  const path = pathOf(leg([KOCHI, THRISSUR], 90), leg([THRISSUR, KOCHI], 90));
  expect(() => analyseTrip(path, { vehicle: "bus", departureAt: "2027-03-20T08:00Z", ...times })).toThrow(message);
});

test("the arrival is worth asking for only where a third more or less would give the other side", () => {
  const path = pathOf(leg([KOCHI, THRISSUR], 180));
  const hangs = (time, side, tripSec = undefined) =>
    sideHangsOnArrival(path, { vehicle: "bus", departureAt: `2027-03-20T${time}+05:30`, tripSec }, side);
  expect([hangs("11:00", "right"), hangs("07:00", "left"), hangs("11:00", "right", 10_800)]).toEqual([
    true,
    false,
    false,
  ]);
});
