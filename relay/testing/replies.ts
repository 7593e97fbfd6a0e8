import { encode } from "@googlemaps/polyline-codec";

export const KOCHI = { lat: 9.969, lng: 76.291 };
export const THRISSUR = { lat: 10.515, lng: 76.208 };
export const trip = (changes = {}) => ({ origin: KOCHI, stops: [], destination: THRISSUR, vehicle: "car", ...changes });

export const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Valhalla's reply in OSRM's format. Each leg has its pieces' `times`, and may have `intersections`. */
export function valhallaReply(points, legs) {
  const toLeg = ({ times, intersections = [], distance = 70_000 }) => ({
    distance,
    duration: sum(times) + sum(intersections.map((one) => one.turn_duration ?? 0)),
    annotation: { duration: times },
    steps: intersections.map((one) => ({ intersections: [one] })),
  });
  return { code: "Ok", routes: [{ geometry: encode(points, 6), legs: legs.map(toLeg) }] };
}

export const ROAD_POINTS = [KOCHI, { lat: 10.2, lng: 76.4 }, THRISSUR];
export const ROAD = valhallaReply(ROAD_POINTS, [
  { times: [2000, 3000], intersections: [{ geometry_index: 1, classes: ["tunnel"] }] },
]);

export const photonReply = (...places) => ({
  type: "FeatureCollection",
  features: places.map(({ lat, lng, ...properties }) => ({
    type: "Feature",
    geometry: { type: "Point", coordinates: [lng, lat] },
    properties,
  })),
});
