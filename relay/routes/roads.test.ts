import { setImmediate as nextTurn } from "node:timers/promises";
import { ROAD, trip } from "../testing/replies";
import { localRoads } from "./roads";

const ask = (roads) => roads(trip(), new AbortController().signal);
const failing = (code, lastEdges = [{}]) =>
  localRoads({
    route: () => Promise.reject(Object.assign(new Error("Failed"), { code })),
    locate: async () => [{ edges: [{}] }, { edges: lastEdges }],
  });

test("the local map's refusals mean no way, and its other errors are failures", async () => {
  for (const code of [170, 442]) expect(await ask(failing(code))).toEqual({});
  expect(await ask(failing(154))).toEqual({ reason: "too-far" });
  for (const code of [154, 171]) expect(await ask(failing(code, null))).toEqual({ reason: "off-map", place: 1 });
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
