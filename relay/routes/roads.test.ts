import { setImmediate as nextTurn } from "node:timers/promises";
import { ROAD, trip } from "../testing/replies";
import { localRoads } from "./roads";

const ask = (roads) => roads(trip(), new AbortController().signal);
const failing = (code) => localRoads({ route: () => Promise.reject(Object.assign(new Error("Failed"), { code })) });

test("the local map's refusals mean no way, and its other errors are failures", async () => {
  for (const code of [154, 170, 171, 442]) expect(await ask(failing(code))).toBeNull();
  await expect(ask(failing(499))).rejects.toThrow("Failed");
});

test("a search whose client left keeps its thread until it ends, and one still waiting never starts", async () => {
  const finishers = [];
  const roads = localRoads({ route: () => new Promise((resolve) => finishers.push(() => resolve(ROAD))) });
  const client = new AbortController();
  const left = Promise.allSettled([1, 2, 3].map(() => roads(trip(), client.signal)));
  await nextTurn();
  client.abort();
  expect((await left).map(({ status }) => status)).toEqual(["rejected", "rejected", "rejected"]);

  const next = ask(roads);
  await nextTurn();
  expect(finishers).toHaveLength(2);
  finishers.splice(0).forEach((finish) => finish());
  await nextTurn();
  expect(finishers).toHaveLength(1);
  finishers[0]();
  expect(await next).toHaveLength(1);
});
