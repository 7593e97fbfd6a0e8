import { at, extractOf, metres } from "../testing/drawing";
import { serveMap, post, scratchFolder } from "../../testing/processes";
import { describeWith } from "../testing/needs";
import { rmSync } from "node:fs";

const named = (tags, name) => `${tags},name=${name.replace(/[ ,]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}%`)}`;
// Service roads, so that the map needs no road builder.
const WAYS = [
  [named("highway=service", "Mill Street"), [1, 1], [1.5, 1]],
  [named("highway=service", "Mill Street"), [1.5, 1], [2, 1]],
  [named("highway=service", "Mill Street"), [40, 1], [41, 1]],
];
const NODES = [
  [named("place=town", "Eastwick"), [0, 0]],
  [named("place=town", "Westwick"), [40, 0]],
  [named("place=suburb", "Öldham Green"), [3, 3]],
  [`${named("railway=station", "Eastwick Junction")},ref=EWJ,name:hi=ईस्टविक`, [0.5, -1]],
  [named("highway=bus_stop", "Market Hall (Stand A)"), [0.3, 0.3]],
  [named("highway=bus_stop", "Market Hall (Stand B)"), [0.35, 0.3]],
  [named("amenity=marketplace", "Market Hall"), [0.3, 0.35]],
];

describeWith(["osmium"], "a map's own places", () => {
  let folder, relay;
  beforeAll(async () => (relay = await serveMap(extractOf((folder = scratchFolder()), "town", WAYS, NODES))));
  afterAll(() => relay.stop().then(() => rmSync(folder, { recursive: true })));
  const suggest = async (text, near = undefined) =>
    (await post(`${relay.url}/api/suggest`, { text, near })).body.places;
  const nameAt = async (...point) => (await post(`${relay.url}/api/reverse`, at(...point))).body.place.name;

  test.each(["Eastwick Junction", "junction EASTWICK", "eastw jn", "ewj", "eastwick station", "eastwik junction"])(
    "%s finds the station",
    async (text) =>
      expect((await suggest(text))[0]).toMatchObject({ name: "Eastwick Junction", kind: "station", ...at(0.5, -1) }),
  );

  test.each([
    ["oldham green", "Öldham Green"],
    ["oeldham", "Öldham Green"],
    ["oldhamgreen", "Öldham Green"],
    ["12a Mill St, Eastwick EW1 2AB", "Mill Street"],
    ["ईस्टविक", "ईस्टविक"],
  ])("%s is shown as %s", async (text, name) => expect((await suggest(text))[0].name).toBe(name));

  test("the stands of a stop are one row, and a namesake of another kind is another", async () => {
    const rows = (await suggest("market hall")).map(({ name, kind, area }) => [name, kind, area.split(", ")[0]]);
    expect(rows.slice(0, 2).sort()).toEqual([
      ["Market Hall", "landmark", "Eastwick"],
      ["Market Hall", "stop", "Eastwick"],
    ]);
    expect(rows.filter(([name]) => name.includes("Stand"))).toEqual([]);
  });

  test("a street is one row in each town, and the nearer comes first", async () => {
    const towns = async (near) =>
      (await suggest("mill st", near)).filter(({ kind }) => kind === "street").map(({ area }) => area.split(", ")[0]);
    expect(await towns(at(0, 0))).toEqual(["Eastwick", "Westwick"]);
    expect(await towns(at(42, 0))).toEqual(["Westwick", "Eastwick"]);
    expect(metres((await suggest("mill street westwick"))[0], at(40.5, 1))).toBeLessThan(600);
  });

  test("the world's cities are still found", async () => {
    expect((await suggest("Lisbon", at(0, 0)))[0].countryCode).toBe("PT");
  });

  test("a position is named after a stop, else its street, else its neighbourhood", async () => {
    expect(await nameAt(0.5, -0.95)).toBe("Eastwick Junction");
    expect(await nameAt(1.75, 1.05)).toBe("Mill Street");
    expect(await nameAt(3.3, 3.3)).toBe("Öldham Green");
  });
});
