import { at, draw, metres } from "../testing/drawing";
import { RAIL, ride, rideOn } from "../testing/railway";

const km = ({ distanceM }) => Math.round(distanceM / 1000);

test("a train goes straight over a diamond crossing, and changes lines by the link", async () => {
  // The lines cross at 18°. The link leaves the first 10 km past the crossing.
  const ways = [
    [RAIL, [-20, 0], [0, 0], [10, 0], [20, 0]],
    [RAIL, [-20, -6.5], [0, 0], [20, 6.5], [30, 9.75]],
    [RAIL, [10, 0], [13, 1], [20, 6.5]],
  ];
  const places = [
    [-20, 0],
    [30, 9.75],
  ];
  const [turning] = await rideOn(draw(ways).located, places);
  const [linked] = await rideOn(draw(ways, [["railway=railway_crossing", [0, 0]]]).located, places);
  expect(turning.points).not.toContainEqual(at(13, 1));
  expect(linked.points).toContainEqual(at(13, 1));
});

describe("a chord beside a main line that is a sixth longer", () => {
  const kmWith = async (chordTags, mainTags = RAIL) => {
    const main = [mainTags, [-5, 0], [0, 0], [12, 8.5], [18, 8.5], [30, 0], [35, 0]];
    return km((await ride([main, [chordTags, [0, 0], [30, 0]]], [-5, 0], [35, 0]))[0]);
  };

  test.each([RAIL, `${RAIL},gauge=1435`, `${RAIL},gauge=1435;1668`])("is taken with %s", async (tags) => {
    expect(await kmWith(tags, `${RAIL},gauge=1435`)).toBe(40);
  });

  test.each([
    `${RAIL},disused=yes`,
    `${RAIL},usage=tourism`,
    `${RAIL},railway:traffic_mode=freight`,
    `${RAIL},gauge=1668`,
    "railway=subway",
    "railway=tram,maxspeed=200",
  ])("is not taken with %s", async (tags) => {
    expect(await kmWith(tags, `${RAIL},gauge=1435`)).toBe(45);
  });
});

test("freight track serves where there is no other way, and disused track never", async () => {
  const over = (tags) =>
    ride(
      [
        [RAIL, [0, 0], [20, 0]],
        [tags, [20, 0], [40, 0]],
      ],
      [0, 0],
      [40, 0],
    );
  expect(await over(`${RAIL},usage=freight`)).toHaveLength(1);
  expect(await over(`${RAIL},disused=yes`)).toBeNull();
});

test("a limit for each direction counts as a limit for both does", async () => {
  const seconds = async (tags, from = 0) =>
    (await ride([[`${RAIL},${tags}`, [0, 0], [30, 0]]], [from, 0], [30 - from, 0]))[0].durationSec;
  expect(await seconds("maxspeed:forward=160,maxspeed:backward=160")).toBe(await seconds("maxspeed=160"));
  expect(await seconds("maxspeed:forward=160,maxspeed:backward=80", 30)).toBe(await seconds("maxspeed=80"));
});

describe("stations", () => {
  const station = (name, east, tags = {}) => [{ railway: "station", name, ...tags }, [east, 0.02]];
  const LINE = draw([[RAIL, [0, 0], [10, 0], [20, 0], [30, 0]]]).located;

  test("a leg runs between the stations nearest its places, and names them", async () => {
    const [leg] = await rideOn(
      LINE,
      [
        [3, 0.5],
        [26, 0],
      ],
      [station("West", 2), station("Mid", 15), station("East", 28)],
    );
    expect(leg).toMatchObject({ fromStation: "West", toStation: "East" });
    expect(metres(leg.points[0], at(2, 0)) + metres(leg.points.at(-1), at(28, 0))).toBeLessThan(5);
  });

  test("a closed station is passed", async () => {
    const [leg] = await rideOn(
      LINE,
      [
        [3, 0],
        [28, 0],
      ],
      [station("West", 2), station("Shut", 3, { disused: "yes" }), station("East", 28)],
    );
    expect(leg.fromStation).toBe("West");
  });

  test("a metro with a station each kilometre averages 25 to 40 km/h", async () => {
    const points = Array.from({ length: 11 }, (_, east) => [east, 0]);
    const stops = points.map(([east]) => station(`S${east}`, east, { station: "subway" }));
    const [leg] = await rideOn(
      draw([["railway=subway", ...points]]).located,
      [
        [0, 0],
        [10, 0],
      ],
      stops,
    );
    expect((3.6 * leg.distanceM) / leg.durationSec).toBeGreaterThan(25);
    expect((3.6 * leg.distanceM) / leg.durationSec).toBeLessThan(40);
  });

  test("a leg on another system is another train", async () => {
    const lines = draw([
      [RAIL, [0, 0], [30, 0]],
      ["railway=tram", [30, 0.1], [20, 1]],
    ]).located;
    const legs = await rideOn(lines, [
      [0, 0],
      [30, 0.05],
      [20, 1],
    ]);
    expect(legs.map(({ newTrain }) => newTrain)).toEqual([undefined, true]);
  });
});

test("a search that is told to stop gives up", async () => {
  const ways = [
    [RAIL, [0, 0], [10, 0], [20, 0], [30, 0]],
    [RAIL, [10, 0], [15, 1], [20, 0]],
  ];
  expect(
    await rideOn(
      draw(ways).located,
      [
        [0, 0],
        [30, 0],
      ],
      [],
      () => true,
    ),
  ).toBeNull();
});
