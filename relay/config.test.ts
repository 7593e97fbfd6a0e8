import { readConfig } from "./config";

test("an empty or blank setting is unset", () => {
  const empty = {
    HOST: "",
    PORT: " ",
    MAP_DIR: "",
    ROUTER_URL: "",
    ROUTER_RATE: "",
    GEOCODER_URL: "",
    GEOCODER_RATE: "",
  };
  expect(readConfig(empty)).toEqual({ host: "127.0.0.1", port: 8787, mapDir: "map", mapRequired: false });
  expect(readConfig({})).toEqual(readConfig(empty));
});

test.each([
  [{ ROUTER_URL: "https://router.example" }, 1],
  [{ ROUTER_URL: "http://127.0.0.1.example" }, 1],
  [{ ROUTER_URL: "https://router.example", ROUTER_RATE: "0.5" }, 0.5],
  [{ ROUTER_URL: "http://localhost:8002" }, Infinity],
  [{ ROUTER_URL: "http://127.0.0.1:8002", ROUTER_RATE: "20" }, 20],
])("%j allows %d requests a second", (environment, perSecond) => {
  expect(readConfig(environment).router.perSecond).toBe(perSecond);
});

test.each([
  ["PORT", "http"],
  ["PORT", "70000"],
  ["PORT", "80.5"],
  ["PORT", "-1"],
  ["ROUTER_URL", "localhost:8002"],
  ["GEOCODER_URL", "ftp://places.example"],
  ["ROUTER_RATE", "0"],
  ["GEOCODER_RATE", "fast"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`${name}: `);
});
