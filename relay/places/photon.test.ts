import { readdirSync } from "node:fs";
import { readShared, sharedPath } from "../../testing/shared";
import { apiOver, json, mockSource } from "../testing/loopback";
import { describeWith } from "../testing/needs";
import { photonReply } from "../testing/replies";

const LISBOA = { lat: 38.7078, lng: -9.1366, name: "Lisboa", country: "Portugal", countrycode: "PT" };
const PARAMETERS = {
  "/api": ["q", "limit", "lang", "lat", "lon"],
  "/reverse": ["lat", "lon", "radius", "limit", "lang"],
};

/** As strict as the community server is about parameters and languages. */
async function askPhoton(reply, name = "suggest", body = { text: "anything" }) {
  const source = await mockSource((response, { path, query }) => {
    const known = Object.keys(query).every((key) => PARAMETERS[path].includes(key));
    const spoken = ["default", "en", "de", "fr"].includes(query.lang ?? "default");
    (known && spoken ? json(reply) : json({ message: "Bad request" }, 400))(response);
  });
  const answer = await (await apiOver(source)).ask(name, body);
  expect(answer.status).toBe(200);
  return { ...answer.body, requests: source.requests };
}

test("Lisboa is found with the app in Portuguese", async () => {
  const { places, requests } = await askPhoton(photonReply(LISBOA), "suggest", { text: "Lisboa", language: "pt-BR" });
  expect(requests[0].query.q).toBe("Lisboa");
  expect(places).toMatchObject([
    { name: "Lisboa", area: "Portugal", lat: 38.7078, lng: -9.1366, countryCode: "PT", timeZone: "Europe/Lisbon" },
  ]);
});

test("a town's duplicates go, and a far namesake stays", async () => {
  const { places } = await askPhoton(photonReply(LISBOA, LISBOA, { ...LISBOA, lat: 38.72 }, { ...LISBOA, lat: 41 }));
  expect(places.map(({ lat }) => lat)).toEqual([38.7078, 41]);
});

test("a house is named by its address, and a place with no words at all is left out", async () => {
  const house = { ...LISBOA, name: undefined, street: "Rua Augusta", housenumber: "24", city: "Lisboa" };
  const { places } = await askPhoton(photonReply(house, { lat: 1, lng: 1 }));
  expect(places).toMatchObject([{ name: "Rua Augusta 24", area: "Lisboa, Portugal" }]);
});

test("two places at one position are told apart", async () => {
  const { places } = await askPhoton(photonReply(LISBOA, { ...LISBOA, name: "Praça do Comércio" }));
  expect(new Set(places.map(({ id }) => id)).size).toBe(2);
});

test("Hong Kong keeps its own code, since it drives on the other side from China", async () => {
  const { places } = await askPhoton(photonReply({ lat: 22.294, lng: 114.168, name: "Star Ferry", countrycode: "CN" }));
  expect(places[0].countryCode).toBe("HK");
});

test("namesakes of different kinds or districts stay apart, and no two rows read the same", async () => {
  const kollam = { name: "Kollam", state: "Kerala", countrycode: "IN", lng: 76.6 };
  const street = { name: "High Street", osm_key: "highway", osm_value: "primary", city: "London", lng: -0.1 };
  const { places } = await askPhoton(
    photonReply(
      { ...kollam, lat: 8.88, osm_key: "place", osm_value: "city" },
      { ...kollam, lat: 8.916, osm_key: "railway", osm_value: "station" },
      { ...street, lat: 51.5, district: "Acton" },
      { ...street, lat: 51.51, district: "Ealing" },
      { ...street, lat: 51.6, district: "Ealing" },
    ),
  );
  expect(places.map(({ kind }) => kind)).toEqual(["town", "station", "street", "street", "street"]);
  expect(new Set(places.map(({ name, kind, area }) => name + kind + area)).size).toBe(5);
});

test("where to look first reaches the geocoder only to a hundredth of a degree", async () => {
  const { requests } = await askPhoton(photonReply(), "suggest", {
    text: "Rossio",
    near: { lat: 38.71234, lng: -9.13876 },
  });
  expect(requests[0].query).toMatchObject({ lat: "38.71", lon: "-9.14" });
});

test("pasted coordinates are named and never searched for, but a postcode is searched for", async () => {
  const pathsFor = async (text) =>
    (await askPhoton(photonReply(), "suggest", { text })).requests.map(({ path }) => path);
  expect([await pathsFor("9.969, 76.291"), await pathsFor("E1 6")]).toEqual([["/reverse"], ["/api"]]);
});

test.each([
  [
    "Rossio",
    photonReply(LISBOA, { lat: 38.7105, lng: -9.14, name: "Rossio", osm_key: "railway", osm_value: "station" }),
  ],
  ["Near Lisboa", photonReply(LISBOA)],
  ["38.71, -9.14", photonReply()],
])("reverse keeps the position, under the name %s", async (name, reply) => {
  const { place, requests } = await askPhoton(reply, "reverse", { lat: 38.71, lng: -9.14 });
  expect(requests[0].query).toMatchObject({ lat: "38.71", lon: "-9.14" });
  expect(place).toMatchObject({ name, lat: 38.71, lng: -9.14, countryCode: "PT", timeZone: "Europe/Lisbon" });
});

describeWith(["the shared data"], "Photon's recorded replies", () => {
  const recorded = (file) => JSON.parse(readShared(`data/photon/${file}`));

  test("each gives named places, with its first feature first", async () => {
    for (const reply of readdirSync(sharedPath("data/photon")).map(recorded)) {
      const { places } = await askPhoton(reply);
      const [first] = reply.features;
      expect(places[0] && [places[0].lng, places[0].lat]).toEqual(first?.geometry.coordinates);
      expect(places[0]?.countryCode).toBe(first?.properties.countrycode);
      for (const { name, area, timeZone } of places) expect(name && area && timeZone).toBeTruthy();
    }
  });

  test.each(["83d30d7d.json", "ab0a3e35.json"])("%s lists France's Paris once", async (file) => {
    const { places } = await askPhoton(recorded(file));
    expect(places.filter(({ name, countryCode }) => name === "Paris" && countryCode === "FR")).toHaveLength(1);
  });
});
