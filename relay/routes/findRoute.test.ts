import { apiOver, json, mockSource } from "../testing/loopback";
import { KOCHI, ROAD, ROAD_POINTS, THRISSUR, trip, valhallaReply } from "../testing/replies";

const NO_WAY = json({ code: "NoRoute" }, 400);
const TRAIN = trip({ vehicle: "train" });

async function route(answer, body = trip(), rail = undefined) {
  const source = await mockSource(answer);
  return { ...(await (await apiOver(source, { rail })).ask("route", body)), requests: source.requests };
}

test("a road trip is the router's, with a bound on snapping", async () => {
  const { body, requests } = await route(json(ROAD));
  const leg = {
    points: ROAD_POINTS,
    distanceM: 70_000,
    durationSec: 5000,
    pieceDurationsSec: [2000, 3000],
    tunnels: [[1, 2]],
    ferries: [],
  };
  expect(body).toEqual({ approximate: false, legs: [leg] });
  expect(requests[0].headers["x-client-id"]).toBeTruthy();
  expect(requests[0].body).toMatchObject({
    costing: "auto",
    format: "osrm",
    locations: [KOCHI, THRISSUR].map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: 5000 })),
  });
});

test.each([
  ["NoRoute", 404, "no-route", undefined],
  ["NoSegment", 404, "no-route", "off-map"],
  ["DistanceExceeded", 400, "bad-request", "too-far"],
])("%s is refused with its cause, and is never a straight line", async (code, ...expected) => {
  const { status, body } = await route(json({ code }, 400));
  expect([status, body.error, body.reason]).toEqual(expected);
});

test("a road or a track that stops short by over a quarter of the way is not this trip's", async () => {
  const halfway = [KOCHI, { lat: 10.24, lng: 76.25 }];
  const short = await route(json(valhallaReply(halfway, [{ times: [2000] }])));
  expect(short.body).toMatchObject({ error: "no-route", reason: "off-map", place: 1 });
  const track = [{ points: halfway, distanceM: 30_000, durationSec: 1500 }];
  expect((await route(json(ROAD), TRAIN, () => track)).body).toMatchObject({
    approximate: true,
    legs: [{ points: ROAD_POINTS }],
  });
});

test("a train takes track first", async () => {
  const legs = [{ points: [KOCHI, THRISSUR], distanceM: 61_000, durationSec: 3000 }];
  expect(await route(json(ROAD), TRAIN, () => legs)).toMatchObject({
    body: { approximate: false, legs },
    requests: [],
  });
});

test("with no track it takes the road's shape, at train speed and without tunnels", async () => {
  const { body } = await route(json(ROAD), TRAIN, () => null);
  expect(body).toEqual({
    approximate: true,
    legs: [{ points: ROAD_POINTS, distanceM: 70_000, ferries: [], durationSec: expect.any(Number) }],
  });
  expect((70 * 3600) / body.legs[0].durationSec).toBeCloseTo(70, -1);
});

test("with no road either it goes straight", async () => {
  const { body } = await route(NO_WAY, TRAIN, () => null);
  expect(body).toMatchObject({ approximate: true, legs: [{ distanceM: expect.closeTo(61_400, -3) }] });
});

test("a trip that is too long as the crow flies never reaches the router", async () => {
  const far = trip({ destination: { lat: 51.5, lng: 0 } });
  expect(await route(json(ROAD), far)).toMatchObject({ status: 400, requests: [] });
});

test("a road of more than 5,000 km is refused", async () => {
  const long = valhallaReply(ROAD_POINTS, [{ times: [1, 1], distance: 5_000_001 }]);
  expect(await route(json(long))).toMatchObject({ status: 400, body: { reason: "too-far" } });
});

test.each([
  [100_000, 200, undefined],
  [100_001, 400, "too-far"],
])("a route of %d points gives %d", async (count, status, reason) => {
  const points = Array.from({ length: count }, (_, i) => ({ lat: KOCHI.lat + (0.546 * i) / count, lng: 76.25 }));
  const reply = await route(json(valhallaReply(points, [{ times: Array(count - 1).fill(0.1) }])));
  expect([reply.status, reply.body.reason]).toEqual([status, reason]);
});
