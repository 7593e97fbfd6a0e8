import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { straightPath } from "@/lib";
import { REFUSAL_REASONS, RELAY_ERRORS } from "@/types/messages";
import { relayClientAt } from "./relayClient";
import { FIXED_PLACES } from "../../testing/standIn";

const { kochi, aluva, thrissur } = FIXED_PLACES;
const PATH = straightPath({ origin: kochi, stops: [aluva], destination: thrissur, vehicle: "bus" });

let server, address, relay, heard, respond;

function replyWith(status, body) {
  respond = (response) => response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
}
const route = (options) => relay.route(kochi, [aluva], thrissur, "bus", options);

beforeEach(async () => {
  heard = [];
  server = createServer(async (request, response) => {
    const { method, url } = request;
    heard.push([method, url, method === "POST" ? await json(request) : undefined]);
    respond(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  address = `http://127.0.0.1:${server.address().port}`;
  relay = relayClientAt(address);
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test("a route request holds only positions and the vehicle", async () => {
  replyWith(200, PATH);
  expect(await route({ language: "de" })).toEqual({ data: PATH });
  const [origin, stop, destination] = [kochi, aluva, thrissur].map(({ lat, lng }) => ({ lat, lng }));
  expect(heard).toEqual([["POST", "/api/route", { origin, stops: [stop], destination, vehicle: "bus" }]]);
});

test("searches travel in the body, never in the address", async () => {
  replyWith(200, { places: [kochi], place: kochi });
  expect(await relay.suggest("Koc", { language: "ml" })).toEqual({ data: [kochi] });
  expect(await relay.reverse(9.97, 76.29)).toEqual({ data: kochi });
  expect(heard).toEqual([
    ["POST", "/api/suggest", { text: "Koc", language: "ml" }],
    ["POST", "/api/reverse", { lat: 9.97, lng: 76.29 }],
  ]);
});

test.each([
  ...RELAY_ERRORS.map((error) => [error, { error }]),
  ...REFUSAL_REASONS.map((reason) => [reason, { error: "bad-request", reason }]),
])("the relay's %s reaches the caller", async (problem, body) => {
  replyWith(400, body);
  expect(await route()).toEqual({ problem });
});

test.each([
  ["a proxy's error page", 502, "<h1>Bad gateway</h1>", "unavailable"],
  ["a Wi-Fi sign-in page", 200, "<h1>Sign in</h1>", "unavailable"],
  ["an unknown error", 500, { error: "on-fire" }, "unavailable"],
  ["a leg without points", 200, { ...PATH, legs: PATH.legs.map((leg) => ({ ...leg, points: [] })) }, "unavailable"],
  ["an empty route", 200, { ...PATH, legs: [] }, "no-route"],
])("%s is no answer", async (_, status, body, problem) => {
  replyWith(status, body);
  expect(await route()).toEqual({ problem });
});

test("a place in a zone that this device does not know is left out", async () => {
  const place = { ...aluva, timeZone: "Mars/Olympus" };
  replyWith(200, { places: [place, kochi], place });
  expect(await relay.suggest("any")).toEqual({ data: [kochi] });
  expect(await relay.reverse(10, 76)).toEqual({ problem: "unavailable" });
});

test("a silent relay times out", async () => {
  respond = () => undefined;
  relay = relayClientAt(address, 50);
  expect(await route()).toEqual({ problem: "timeout" });
});

test("a network error at the end of the wait, as Android reports a timeout, is a timeout", async () => {
  respond = (response) => {
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 10_000);
    response.destroy();
  };
  expect(await route().finally(jest.restoreAllMocks)).toEqual({ problem: "timeout" });
});

test("a dropped connection is offline", async () => {
  respond = (response) => response.destroy();
  expect(await route()).toEqual({ problem: "offline" });
  expect(await relay.isUp()).toBe(false);
});

test("a cancelled call ends at once", async () => {
  const controller = new AbortController();
  respond = () => controller.abort();
  expect(await route({ signal: controller.signal })).toEqual({ problem: "offline" });
});

test.each([
  [200, { ok: true }, true],
  [200, "<h1>Sign in</h1>", false],
  [503, { ok: true }, false],
])("health %i %j means up: %s", async (status, body, up) => {
  replyWith(status, body);
  expect(await relay.isUp()).toBe(up);
});
