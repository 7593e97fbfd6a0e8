import { serve } from "@hono/node-server";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { CLI, post, serve as serveCommand } from "../../testing/processes";
import { createApi } from "../api";
import { photonPlaces } from "../places/photon";
import { remoteRoads } from "../routes/roads";

const open = [];
afterEach(() => Promise.all(open.splice(0).map((close) => close())));

async function addressOf(server) {
  await once(server, "listening");
  open.push(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${server.address().port}`;
}

/** A router or geocoder that answers with `source.answer` and keeps what it was asked. It lasts for one test. */
export async function mockSource(answer) {
  const source = { answer, requests: [], url: "" };
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, source.url);
    const body = await text(request).catch(() => "");
    const query = Object.fromEntries(searchParams);
    const seen = { path: pathname, query, headers: request.headers, body: body && JSON.parse(body), closed: false };
    source.requests.push(seen);
    response.on("close", () => (seen.closed = true));
    source.answer(response, seen);
  });
  source.url = await addressOf(server.listen(0, "127.0.0.1"));
  return source;
}

export const json =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));

export const hang = () => {};

/** The API in this process, on a real socket, with `source` as both its router and its geocoder. */
export async function apiOver({ url }, { perSecond = Infinity, rail = undefined, ...limits } = {}) {
  const config = { url, perSecond };
  const api = createApi({ places: photonPlaces(config), roads: [remoteRoads(config)], rail, tryOut: false }, limits);
  const address = await addressOf(
    serve({ fetch: api.fetch, hostname: "127.0.0.1", port: 0, overrideGlobalObjects: false }),
  );
  return { url: address, ask: (name, body) => post(`${address}/${name}`, body) };
}

export async function startRelay(env = {}) {
  const relay = await serveCommand(env, [...CLI, "relay"]);
  return { ...relay, ask: (name, body) => post(`${relay.url}/api/${name}`, body) };
}

export async function withRelay(env, check) {
  const relay = await startRelay(env);
  await check(relay).finally(relay.stop);
}

export async function until(condition, limitMs = 5000) {
  for (const deadline = Date.now() + limitMs; !condition(); await sleep(10)) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${condition}`);
  }
}
