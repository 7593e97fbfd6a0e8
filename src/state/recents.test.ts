import { asyncStorage, rows } from "../../testing/device";
import { windingLeg } from "../../testing/windingLeg";
import { FIXED_PLACES } from "../../testing/standIn";
import { notify } from "./notify";
import { cachedPathFor, forgetAllTrips, forgetTrip, rememberTrip, restoreRecents, useRecents } from "./recents";
import { newRequest } from "./requests";
import { writesSettled } from "./writes";

jest.mock("./notify");
jest.mock("./afterPaint", () => ({ afterPaint: async () => {} }));

const { kochi, thrissur } = FIXED_PLACES;
const recents = () => useRecents.getState().recents;
const storedBytes = () => [...rows].reduce((sum, row) => sum + Buffer.byteLength(row.join("")), 0);

function tripTo(number, vehicle = "bus") {
  const destination = { ...thrissur, id: `town-${number}`, lat: 11 + number / 10 };
  return newRequest({ origin: kochi, stops: [], destination, vehicle }, { departureMs: Date.now() });
}

/** With uneven piece times, which pack worst. */
function pathOf(pointCount) {
  const leg = windingLeg(pointCount, 40, 60);
  const pieceDurationsSec = leg.points.slice(1).map((_, i) => (500 + ((i * 7919) % 6007)) / 1000);
  return { approximate: false, legs: [{ ...leg, pieceDurationsSec, tunnels: [[0, 1]] }] };
}
const SHORT = pathOf(5);

function rememberMany(count, path) {
  return Array.from({ length: count }, (_, number) => {
    jest.advanceTimersByTime(1000);
    const request = tripTo(number);
    rememberTrip(request, path);
    return request;
  });
}

async function restart() {
  await writesSettled();
  useRecents.setState({ recents: [] });
  await restoreRecents();
}

beforeEach(() => {
  jest.useFakeTimers();
  notify.mockClear();
  return restart();
});

test("20 recents of 20,000 points all reopen exactly, in under 4 MB", async () => {
  const path = pathOf(20_000);
  const requests = rememberMany(20, path);
  await restart();
  expect(storedBytes()).toBeLessThan(4_000_000);
  // As text, because a deep comparison of this many points takes seconds.
  const asText = ({ legs: [leg] }) => JSON.stringify([leg.points, leg.pieceDurationsSec, leg.tunnels]);
  const expected = asText(path);
  for (const request of requests) expect(asText(await cachedPathFor(request)) === expected).toBe(true);
});

test("over the budget, the oldest paths go and their recents stay", async () => {
  const requests = rememberMany(7, pathOf(100_000));
  await restart();
  expect(storedBytes()).toBeLessThan(4_000_000);
  expect(recents()).toHaveLength(7);
  expect(await cachedPathFor(requests[0])).toBeNull();
  for (const request of requests.slice(-3)) expect(Boolean(await cachedPathFor(request))).toBe(true);
  expect(notify).not.toHaveBeenCalled();
});

test("the newest 20 are kept, and a path goes with its recent", async () => {
  const requests = rememberMany(22, SHORT);
  await restart();
  expect(recents().map(({ request }) => request)).toEqual(requests.slice(2).reverse());
  expect(rows.size).toBe(40);
  forgetTrip(recents()[0].id);
  await restart();
  expect([recents().length, rows.size]).toEqual([19, 38]);
});

test("a repeat search moves up and is counted, but another vehicle is another search", async () => {
  rememberMany(2, SHORT);
  jest.advanceTimersByTime(3_600_000);
  const again = tripTo(0);
  rememberTrip(again);
  await restart();
  expect(recents()).toMatchObject([{ request: again, useCount: 2, usedAt: new Date().toISOString() }, { useCount: 1 }]);
  expect(await cachedPathFor(again)).toEqual(SHORT);
  rememberTrip(tripTo(0, "car"), SHORT);
  await restart();
  expect(recents()).toHaveLength(3);
});

test("a delete and a clear can each be undone, paths and all", async () => {
  const requests = rememberMany(2, SHORT);
  await writesSettled();
  const before = new Map(rows);
  for (const remove of [() => forgetTrip(recents()[0].id), forgetAllTrips]) {
    await remove();
    await writesSettled();
    expect(rows.size).toBeLessThan(4);
    notify.mock.lastCall[1].onPress();
    await restart();
    expect(rows).toEqual(before);
    expect(await cachedPathFor(requests[1])).toEqual(SHORT);
  }
});

test("an arrival, waits, stations and ferries are stored with their trip", async () => {
  const request = { ...tripTo(0), stops: [thrissur], tripSec: 9000, waitsSec: [1800] };
  const path = {
    approximate: false,
    legs: [
      { ...SHORT.legs[0], ferries: [[1, 2]], toStation: "Thrissur" },
      { ...SHORT.legs[0], newTrain: true },
    ],
  };
  rememberTrip(request, path);
  await restart();
  expect([recents()[0].request, await cachedPathFor(request)]).toEqual([request, path]);
});

test("saves still under way cannot undo a clear", async () => {
  rememberMany(3, SHORT);
  await forgetAllTrips();
  await restart();
  expect([recents(), rows.size]).toEqual([[], 0]);
});

test("a failed write tells the rider, keeps the list, and does not block the next", async () => {
  asyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  const [, second] = rememberMany(2, SHORT);
  expect(await cachedPathFor(second)).toEqual(SHORT);
  expect(notify.mock.calls).toEqual([[expect.stringMatching(/could not be saved/)]]);
  expect(recents()).toHaveLength(2);
});

test("a failed clear tells the rider, and keeps listed what is still stored", async () => {
  rememberMany(2, SHORT);
  await writesSettled();
  asyncStorage.multiRemove.mockRejectedValueOnce(new Error("database is locked"));
  expect(await forgetAllTrips()).toBe(false);
  expect(notify).toHaveBeenCalledTimes(1);
  expect(recents()).toHaveLength(2);
});
