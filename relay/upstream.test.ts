import { Readable } from "node:stream";
import { apiOver, hang, json, mockSource, until } from "./testing/loopback";
import { KOCHI, photonReply, ROAD, trip } from "./testing/replies";

const QUERIES = { route: trip(), suggest: { text: "Kochi" }, reverse: KOCHI };
const healthy = (response, { path }) => json(path === "/route" ? ROAD : photonReply())(response);

function* spaces() {
  for (const chunk = Buffer.alloc(65_536, " "); ;) yield chunk;
}

function trickle(response) {
  const timer = setInterval(() => response.write(" "), 20);
  response.on("close", () => clearInterval(timer));
}

const FAILURES = {
  "drops the connection": (response) => response.destroy(),
  "drops it halfway": (response) =>
    response.writeHead(200, { "Content-Length": 99 }).write("{", () => response.destroy()),
  "sends 429": json({}, 429),
  "sends 500": json({ code: "NoRoute" }, 500),
  "sends a 400 of its own": json({ code: "InvalidOptions" }, 400),
  "sends HTML": (response) => response.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Sign in</h1>"),
  "sends cut-off JSON": (response) => response.end('{"routes":[],"features":[{"geo'),
  "sends other JSON": json({ hello: "world" }),
  "sends an endless body": (response) => Readable.from(spaces()).pipe(response),
};

beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe.each(Object.entries(QUERIES))("%s", (name, query) => {
  test.each(Object.entries(FAILURES))("is unavailable when the source %s, and then recovers", async (_, answer) => {
    const source = await mockSource(answer);
    const api = await apiOver(source);
    expect(await api.ask(name, query)).toMatchObject({ status: 503, body: { error: "unavailable" } });
    await until(() => source.requests[0].closed);
    source.answer = healthy;
    expect((await api.ask(name, query)).status).toBe(200);
  });

  test.each([
    ["hangs", hang],
    ["trickles", trickle],
  ])("times out when the source %s, and hangs up", async (_, answer) => {
    const source = await mockSource(answer);
    const api = await apiOver(source, { deadlineMs: 300 });
    expect(await api.ask(name, query)).toMatchObject({ status: 504, body: { error: "timeout" } });
    await until(() => source.requests.every(({ closed }) => closed));
    expect((await fetch(`${api.url}/health`)).status).toBe(200);
  });

  test("cancels the source's request when the client leaves", async () => {
    const source = await mockSource(hang);
    const api = await apiOver(source, { deadlineMs: 50_000 });
    const client = new AbortController();
    const asked = fetch(`${api.url}/${name}`, { method: "POST", body: JSON.stringify(query), signal: client.signal });
    await until(() => source.requests.length === 1);
    client.abort();
    await expect(asked).rejects.toMatchObject({ name: "AbortError" });
    await until(() => source.requests[0].closed);
  });

  test("goes only where the operator set, with nothing of the client's but the query", async () => {
    const [source, other] = [await mockSource(healthy), await mockSource(healthy)];
    const api = await apiOver(source);
    const body = JSON.stringify({ ...query, url: other.url, baseURL: other.url, costing: "private" });
    const headers = { "X-Forwarded-Host": new URL(other.url).host, Cookie: "private", "User-Agent": "private" };
    expect((await fetch(`${api.url}/${name}?url=${other.url}`, { method: "POST", body, headers })).status).toBe(200);
    expect(JSON.stringify(source.requests)).not.toMatch(new RegExp(`private|${new URL(other.url).host}`));

    source.answer = (response) => response.writeHead(307, { Location: other.url }).end();
    expect((await api.ask(name, query)).body.error).toBe("unavailable");
    expect(other.requests).toEqual([]);
  });
});

test("text that looks like a path or a parameter stays text, and a link is never opened", async () => {
  const source = await mockSource(healthy);
  const api = await apiOver(source);
  const text = "/../other?a=1&lang=xx#b + c";
  await api.ask("suggest", { text });
  expect((await api.ask("suggest", { text: `${source.url}/maps` })).body.reason).toBe("unclear-link");
  expect(source.requests.map(({ path, query }) => [path, query.q, query.lang])).toEqual([["/api", text, undefined]]);
});

test("routes beyond the bound are refused while the others wait, and searches still get in", async () => {
  const waiting = [];
  const source = await mockSource((response) => waiting.push(response));
  const api = await apiOver(source, { routesInFlight: 2 });
  const held = [api.ask("route", trip()), api.ask("route", trip())];
  await until(() => waiting.length === 2);
  expect(await api.ask("route", trip())).toMatchObject({ status: 503, body: { error: "unavailable" } });
  expect((await fetch(`${api.url}/health`)).status).toBe(200);

  source.answer = healthy;
  expect((await api.ask("suggest", QUERIES.suggest)).status).toBe(200);
  waiting.forEach(json(ROAD));
  expect((await Promise.all(held)).map(({ status }) => status)).toEqual([200, 200]);
  expect((await api.ask("route", trip())).status).toBe(200);
});

test("a source is asked no faster than its rate", async () => {
  const source = await mockSource(healthy);
  const api = await apiOver(source, { perSecond: 0.05, deadlineMs: 1500 });
  const replies = await Promise.all([1, 2, 3].map(() => api.ask("route", trip())));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 504, 504]);
  expect(source.requests).toHaveLength(1);
});

test("requests over the rate wait their turn", async () => {
  const api = await apiOver(await mockSource(healthy), { perSecond: 20 });
  const replies = await Promise.all([1, 2, 3, 4].map(() => api.ask("route", trip())));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});
