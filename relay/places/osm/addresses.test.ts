import { openTowns } from "../towns";
import { addressBook } from "./addresses";

const mapped = (kind, name, lat, lng) => ({ id: `osm:${name}`, kind, names: [name], lat, lng, rank: 3, shapes: [] });

// GeoNames lists Jonestown among the names of Baltimore.
test("a neighbourhood with one of a city's old names does not take the city's place", () => {
  const jonestown = mapped("neighbourhood", "Jonestown", 39.2907, -76.6029);
  const withAddress = addressBook([jonestown], openTowns());
  expect(withAddress(jonestown)).toMatchObject({ id: jonestown.id, names: ["Jonestown"], town: "Baltimore" });
  expect(withAddress(mapped("stop", "City Hall", 39.2916, -76.6081))).toMatchObject({
    district: "Jonestown",
    town: "Baltimore",
  });
});

test("a city whose centre is mapped as a suburb of its name stays a town", () => {
  const centre = mapped("neighbourhood", "Sydney", -33.8698, 151.2083);
  const withAddress = addressBook([centre], openTowns());
  expect(withAddress(centre)).toMatchObject({ id: "geonames:2147714", kind: "town" });
  expect(withAddress(mapped("station", "Town Hall", -33.8735, 151.2069)).town).toBe("Sydney");
});
