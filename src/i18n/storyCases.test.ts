// Trips whose lines could easily be at odds with one another or with the plan.
import { readResult } from "../../testing/reading";
import { describeWith, ROAD_TOOLS } from "../../relay/testing/needs";
import { post, serveMap } from "../../testing/processes";
import { sharedPath } from "../../testing/shared";
import { pickBestDeparture, scanSeats, straightPath } from "@/lib";
import { at, grid, KOCHI, leg, pathOf, THRISSUR } from "@/lib/testing/trips";

const ALUVA = at(10.108, 76.352);
const itinerary = (vehicle, [origin, ...stops]) => ({ vehicle, origin, destination: stops.pop(), stops });
const tryOut = (vehicle, places, time) =>
  readResult(
    straightPath(itinerary(vehicle, places)),
    { vehicle, departureAt: `${time}+05:30` },
    "left",
    "Asia/Kolkata",
  );

test("a leg of a minute is no reason to change sides", () => {
  const { advice } = tryOut("bus", [at(9, 77), at(9.01, 77), at(9, 77.001), at(12.5, 77)], "2027-03-20T08:00");
  const hours = (advice.moves?.changes ?? []).map(
    ({ atMs }) => (atMs - Date.parse("2027-03-20T00:00+05:30")) / 3_600_000,
  );
  expect(hours.filter((hour) => hour < 11 || hour > 14)).toEqual([]);
});

test("a car with two stops is told of every change, and ends on the left", () => {
  const { moving } = tryOut("car", [KOCHI, THRISSUR, ALUVA, at(11.248, 75.78)], "2027-03-20T07:00");
  expect(moving === "" || /move to the left\.\nChange seats only when parked\.$/.test(moving)).toBe(true);
});

test("sun through a car's rear window is named, with the seat that gets least", () => {
  expect(tryOut("car", [KOCHI, THRISSUR], "2027-12-21T09:00").staying).toMatch(
    /rear window\. Least sun: Front passenger seat/,
  );
});

test.each([
  ["bus", "2027-03-20T10:45"],
  ["car", "2027-04-15T11:50"],
])("under a high sun, a %s has one seat and no change", (vehicle, time) => {
  const { staying, moving } = tryOut(vehicle, [KOCHI, THRISSUR], time);
  expect(staying).toMatch(/sun is high/);
  expect(staying + moving).not.toMatch(/aisle|[cC]hange/);
});

test("an approximate route gives bands, and no minutes", () => {
  const { staying, moving } = tryOut("bus", [KOCHI, THRISSUR, ALUVA], "2027-03-20T07:30");
  expect(staying + moving).not.toMatch(/\d min/);
  expect(moving).toMatch(/^Or change sides, for less sun/);
});

test("a ride that is all in tunnel has no direct sun, and says why", () => {
  const path = pathOf(leg(grid([0, 0], [0, 2000]), 4, { tunnels: [[0, 1]] }));
  expect(readResult(path, { vehicle: "train", departureAt: "2027-03-20T09:00Z" }).staying).toMatch(
    /^No direct sun on this trip\n.*underground\.$/,
  );
});

test("a ferry gets a note with its times", () => {
  const path = pathOf(
    leg(grid([0, 0], [0, 9000], [500, -30_000]), 142, { pieceDurationsSec: [22, 120], ferries: [[1, 2]] }),
  );
  expect(readResult(path, { vehicle: "bus", departureAt: "2027-03-20T08:00Z" }).staying).toMatch(
    /^Sit on the LEFT[^]*ferry, from 08:22 to 10:22/,
  );
});

test("with two ferries, the note's times take in no road", () => {
  const points = grid([0, 0], [0, 2000], [0, 60_000], [0, 70_000]);
  const path = pathOf(
    leg(points, 100, {
      pieceDurationsSec: [10, 60, 30],
      ferries: [
        [0, 1],
        [2, 3],
      ],
    }),
  );
  expect(readResult(path, { vehicle: "car", departureAt: "2027-03-20T08:00Z" }).staying).toMatch(
    /ferry, from 09:10 to 09:40/,
  );
});

test("a car that turns back needs a shade on each rear window in turn", () => {
  const path = pathOf(leg([KOCHI, THRISSUR], 90), leg([THRISSUR, KOCHI], 30));
  const { staying } = readResult(path, { vehicle: "car", departureAt: "2027-03-20T07:30+05:30" }, null, "Asia/Kolkata");
  expect(staying).toMatch(
    /right side window helps from 07:30 to 09:00\. .* left side window helps from 09:00 to 09:30/,
  );
});

function onMap(name, tests) {
  describeWith(["the shared data", ...ROAD_TOOLS], `on the ${name} map`, () => {
    let relay;
    beforeAll(async () => (relay = await serveMap(sharedPath(`data/osm/${name}.osm.pbf`))), 180_000);
    afterAll(() => relay?.stop());
    tests(async (vehicle, texts, departureAt) => {
      const places = [];
      for (const text of texts)
        places.push((await post(`${relay.url}/api/suggest`, { text, near: places[0] })).body.places[0]);
      const path = (await post(`${relay.url}/api/route`, itinerary(vehicle, places))).body;
      return { path, ...readResult(path, { vehicle, departureAt }, "right", "Europe/Berlin") };
    });
  });
}

onMap("andorra", (read) => {
  const UP_THE_VALLEY = ["Sant Julià de Lòria", "Ordino"];

  test.each(["10:45", "15:00"])("a bus with two stops at %s has all its changes or none", async (time) => {
    const { advice } = await read("bus", [...UP_THE_VALLEY, "Andorra la Vella", "Canillo"], `2027-06-21T${time}+02:00`);
    const sides = advice.moves ? [advice.moves.start, ...advice.moves.changes].map(({ side }) => side) : [];
    expect(sides.filter((side, i) => side === sides[i - 1])).toEqual([]);
    expect(advice.moves?.savedMin ?? Infinity).toBeGreaterThan(10 * (sides.length - 1));
  });

  test("an auto's end is not called shaded while it is painted sunniest", async () => {
    const { advice, words } = await read("auto", UP_THE_VALLEY, "2027-03-20T17:00+01:00");
    expect(/shaded/.test(words.hint) && advice.marked.band === "most").toBe(false);
  });

  test("a car's low sun is not put on the side to sit on", async () => {
    const { staying } = await read("car", UP_THE_VALLEY, "2027-12-21T15:30+01:00");
    expect(staying).toMatch(/Low sun/);
    expect(staying).not.toMatch(/Sit on the (\w+)[^]*sun on the \1/i);
  });

  test("either side is not followed by a side", async () => {
    const { headline, words } = await read("bus", ["Andorra la Vella", "42.5425, 1.7335"], "2027-06-20T09:00+02:00");
    expect(/either/.test(headline) && /left|right/.test(words.hint)).toBe(false);
  });
});

onMap("vde8.2-rail", (read) => {
  test("a train that reverses is not told both to stay and to change", async () => {
    const { staying, moving } = await read("train", ["Erfurt Hbf", "Halle", "Naumburg"], "2027-12-21T15:00+01:00");
    expect(staying).toMatch(/The train reverses/);
    expect(/Stay seated/.test(staying)).toBe(moving === "");
  });

  test("the best score need not be the least sun on the seat, and then both are named", async () => {
    const timing = { vehicle: "train", departureAt: "2027-12-15T12:30+01:00" };
    const { path } = await read("train", ["Erfurt Hbf", "Halle"], timing.departureAt);
    const departures = scanSeats(path, timing, { windowHours: 6, stepMin: 30 });
    const { top, leastSun } = pickBestDeparture(departures, 0);
    expect(top).toBe(departures[0]);
    expect(top.seat.sunMin - leastSun.seat.sunMin).toBeGreaterThan(4);
  });
});
