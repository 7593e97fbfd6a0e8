import { adviseRider, analyseTrip, sunEventsBetween, sunPosition } from "./index";
import { at, KOCHI, leg, pathOf, ride, segmentsOf, THRISSUR } from "./testing/trips";

// The expected answers come from NREL's Solar Position Algorithm.

const verdict = ({ analysis }) => [analysis.overallSide, Math.round(analysis.overallScore)];
const notes = (outcome) => adviseRider(outcome, null).notes;
const kinds = (outcome) => notes(outcome).map((note) => note.kind);

describe("Kochi to Thrissur", () => {
  const trip = (time, minutes = 90) => ride([leg([KOCHI, THRISSUR], minutes)], `2027-03-20T${time}:00+05:30`);

  test.each([
    ["08:00", "left", "right", 46.1],
    ["15:00", "right", "left", 58.7],
  ])("at %s, sit on the %s", (time, side, sunnySide, minutes) => {
    const outcome = trip(time);
    expect(verdict(outcome)).toEqual([side, 100]);
    expect(outcome.analysis.weightedSec[sunnySide] / 60).toBeCloseTo(minutes, 1);
    expect(outcome.analysis.weightedSec[side]).toBe(0);
  });

  test("at 21:00 there is no direct sun", () => {
    expect(trip("21:00").analysis).toMatchObject({ nightOnly: true, overallSide: "either", overallScore: 100 });
  });

  test("the offset decides the instant: 09:00 in London is the other side", () => {
    expect(verdict(trip("09:00"))[0]).toBe("left");
    expect(verdict(ride([leg([KOCHI, THRISSUR], 90)], "2027-03-20T09:00:00Z"))[0]).toBe("right");
  });

  test("over noon the sun changes side, and is high", () => {
    expect(verdict(trip("11:00", 180))).toEqual(["right", 56]);
    expect(kinds(trip("11:00", 180))).toEqual(["highSun"]);
  });
});

test("a repeated last point changes nothing", () => {
  const points = [at(22.294, 114.168), at(22.382, 114.188)];
  const outcome = ride([leg([...points, points[1]], 30)], "2027-06-21T08:00:00+08:00");
  expect(verdict(outcome)).toEqual(["left", 100]);
  expect(outcome.seats).toEqual(ride([leg(points, 30)], "2027-06-21T08:00:00+08:00").seats);
});

describe("Mannheim to Frankfurt and back", () => {
  const [mannheim, frankfurt] = [at(49.4794, 8.4689), at(50.1071, 8.6638)];
  const legs = [leg([mannheim, frankfurt], 40), leg([frankfurt, mannheim], 40)];
  const departureAt = "2027-06-21T08:00:00+02:00";

  test("a train reverses, so the rider keeps one seat", () => {
    const outcome = ride(legs, departureAt, "train");
    expect(verdict(outcome)).toEqual(["left", 100]);
    expect(outcome.analysis.perLeg).toMatchObject([
      { recommendedSide: "left", reversed: false },
      { recommendedSide: "right", reversed: true },
    ]);
    const reversal = { kind: "reversal", timesMs: [Date.parse("2027-06-21T08:40:00+02:00")], staySeated: true };
    expect(adviseRider(outcome, null)).toMatchObject({ notes: [reversal], moves: null });
  });

  test("after a wait, or on another train, the rider takes a seat anew", () => {
    const waited = analyseTrip(pathOf(...legs), { departureAt, vehicle: "train", waitsSec: [600] });
    const changed = ride([legs[0], { ...legs[1], newTrain: true }], departureAt, "train");
    expect([waited.reversalsMs, changed.reversalsMs]).toEqual([[], []]);
  });

  test("a bus turns round, so the rider changes sides at the stop", () => {
    const outcome = ride(legs, departureAt, "bus");
    expect(verdict(outcome)).toEqual(["right", 56]);
    expect(adviseRider(outcome, null).moves).toMatchObject({
      start: { side: "left" },
      changes: [{ side: "right", legIndex: 1, afterM: 0 }],
    });
  });

  test("no reversal is inferred on an approximate route, and the advice warns of one", () => {
    const outcome = analyseTrip({ ...pathOf(...legs), approximate: true }, { departureAt, vehicle: "train" });
    expect(verdict(outcome)).toEqual(["right", 56]);
    expect(adviseRider(outcome, null).reasons.flat()).toContainEqual({ key: "train.mayReverse" });
  });
});

test("sun dead ahead in Phoenix is either side, with glare all the way", () => {
  const outcome = ride([leg([at(33.4484, -112.074), at(33.4353, -112.3577)], 25)], "2027-03-20T17:45:00-07:00");
  expect(verdict(outcome)).toEqual(["either", 100]);
  expect(notes(outcome)).toEqual([
    { kind: "glare", fromMs: Date.parse("2027-03-20T17:45:00-07:00"), toMs: Date.parse("2027-03-20T18:10:00-07:00") },
  ]);
});

test("low sun from Rome to Florence is 95 clock minutes and 18 weighted", () => {
  const outcome = ride([leg([at(41.901, 12.501), at(43.776, 11.248)], 95)], "2027-06-21T06:00:00+02:00");
  expect(outcome.analysis.clockSec.right / 60).toBeCloseTo(95);
  expect(outcome.analysis.perLeg[0]).toMatchObject({ recommendedSide: "left", sunRightMin: 18, sunLeftMin: 0 });
  expect(notes(outcome)).toMatchObject([{ kind: "lowSun", side: "right" }]);
});

describe("Tromsø", () => {
  const points = [at(69.6492, 18.9553), at(69.6492, 19.35)];

  test("the midnight sun gives a side, and neither rises nor sets", () => {
    expect(verdict(ride([leg(points, 20)], "2027-06-21T00:30:00+02:00"))[0]).toBe("right");
    const midnight = Date.parse("2027-06-21T00:00:00+02:00");
    expect(sunEventsBetween(midnight, midnight + 86_400_000, points[0])).toEqual({ sunriseMs: null, sunsetMs: null });
  });

  test("a polar noon has no direct sun", () => {
    expect(ride([leg(points, 20)], "2027-12-21T11:30:00+01:00").analysis.nightOnly).toBe(true);
  });
});

test("the sun at Singapore's zenith is finite every second, and gets the high sun note", () => {
  const departureAt = "2027-03-21T12:57:00+08:00";
  const suns = Array.from({ length: 1801 }, (_, s) =>
    sunPosition(Date.parse(departureAt) + s * 1000, 1.3331, 103.7422),
  );
  expect(suns.every((sun) => Number.isFinite(sun.azimuthDeg) && sun.elevationDeg > 85)).toBe(true);
  const outcome = ride([leg([at(1.3331, 103.7422), at(1.3, 103.85)], 30)], departureAt);
  expect(segmentsOf(outcome).every((segment) => Number.isFinite(segment.weight))).toBe(true);
  expect(kinds(outcome)).toContain("highSun");
});
