import * as fc from "fast-check";
import { VEHICLES, type PathLeg, type Position } from "../../types/trip";

export const SEEDED = { seed: 20_270_320, numRuns: 50 };

/** Whole millionths, as `fc.double` crowds round zero. */
export const between = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((millionths) => millionths / 1e6);

export const anyInstant = fc.noBias(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2050, 0) }));

export const anyTiming = fc.record({
  departureAt: anyInstant.map((ms) => new Date(ms).toISOString()),
  vehicle: fc.constantFrom(...VEHICLES),
});

const step = fc.record({
  by: fc.oneof(
    { weight: 4, arbitrary: fc.tuple(between(-0.02, 0.02), between(-0.02, 0.02)) },
    { weight: 1, arbitrary: fc.tuple(between(-0.3, 0.3), between(-0.3, 0.3)) },
    { weight: 1, arbitrary: fc.constant([0, 0]) },
  ),
  seconds: fc.oneof(fc.constant(0), between(1, 600), between(1, 600)),
  inTunnel: fc.constantFrom(false, false, false, true),
});

const legPlan = fc.record({
  steps: fc.array(step, { minLength: 1, maxLength: 8 }),
  durationSec: fc.oneof({ weight: 9, arbitrary: fc.noBias(fc.integer({ min: 1, max: 7200 })) }, fc.constant(0)),
  isTimed: fc.boolean(),
});

/** Joined legs with repeated points, zero piece times, long pieces and tunnels. */
function pathFrom(start: fc.Arbitrary<Position>) {
  return fc.tuple(start, fc.array(legPlan, { minLength: 1, maxLength: 3 })).map(([origin, plans]) => {
    let here = origin;
    const legs = plans.map(({ steps, durationSec, isTimed }): PathLeg => {
      const points = [here];
      for (const { by } of steps) {
        const lng = here.lng + by[1];
        here = {
          lat: Math.max(-90, Math.min(90, here.lat + by[0])),
          lng: Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng,
        };
        points.push(here);
      }
      const tunnels = steps.flatMap(({ inTunnel }, i): [number, number][] => (inTunnel ? [[i, i + 1]] : []));
      const pieceDurationsSec = isTimed ? steps.map(({ seconds }) => seconds) : undefined;
      return { points, durationSec, distanceM: 0, pieceDurationsSec, tunnels };
    });
    return { approximate: false, legs };
  });
}

export const ordinaryPath = pathFrom(fc.record({ lat: between(-70, 70), lng: between(-180, 180) }));

export const anyPath = pathFrom(
  fc.record({
    lat: fc.oneof(between(-90, 90), fc.constantFrom(90, -90, 89.999, 0)),
    lng: fc.oneof(between(-180, 180), fc.constantFrom(180, -180, 179.999)),
  }),
);

const bend = fc.record({
  turnDeg: between(-70, 70),
  km: between(1, 12),
  inTunnel: fc.noBias(fc.integer({ min: 0, max: 11 })).map((one) => one === 0),
});
const windingLegPlan = fc.record({
  bends: fc.array(bend, { minLength: 1, maxLength: 7 }),
  turnsBack: fc.boolean(),
  kmh: between(20, 70),
  waitSec: fc.constantFrom(0, 0, 0, 2700),
});

/** Mostly by day: bends, tunnels, stops with and without a wait, and stops at which the way doubles back. */
export const windingTrip = fc
  .record({
    start: fc.record({ lat: between(-55, 60), lng: between(-15, 15) }),
    headingDeg: between(0, 360),
    plans: fc.array(windingLegPlan, { minLength: 1, maxLength: 3 }),
    day: fc.noBias(fc.integer({ min: 1, max: 365 })),
    minute: fc.noBias(fc.integer({ min: 300, max: 1100 })),
    vehicle: fc.noBias(fc.constantFrom(...VEHICLES)),
    trafficSide: fc.noBias(fc.constantFrom("left", "right", null)),
  })
  .map(({ start, headingDeg, plans, day, minute, vehicle, trafficSide }) => {
    let [here, heading] = [start, (headingDeg * Math.PI) / 180];
    const legs = plans.map(({ bends, turnsBack, kmh }): PathLeg => {
      const points = [here];
      bends.forEach(({ turnDeg, km }, i) => {
        heading += i === 0 && turnsBack ? Math.PI : (turnDeg * Math.PI) / 180;
        const [north, east] = [Math.cos(heading), Math.sin(heading) / Math.cos((here.lat * Math.PI) / 180)];
        points.push((here = { lat: here.lat + (north * km) / 111, lng: here.lng + (east * km) / 111 }));
      });
      const km = bends.reduce((total, each) => total + each.km, 0);
      const tunnels = bends.flatMap(({ inTunnel }, i): [number, number][] => (inTunnel ? [[i, i + 1]] : []));
      return { points, tunnels, distanceM: km * 1000, durationSec: Math.round((km * 3600) / kmh) };
    });
    const departureAt = new Date(Date.UTC(2027, 0, day, 0, minute)).toISOString();
    const waitsSec = plans.slice(1).map(({ waitSec }) => waitSec);
    return { path: { approximate: false, legs }, timing: { vehicle, departureAt, waitsSec }, trafficSide };
  });
