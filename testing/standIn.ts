import { metresBetween, straightPath } from "../src/lib";
import type { Place } from "../src/types/trip";
import type { PlaceRouteService } from "../src/services/placeRouteService";

function town(name: string, lat: number, lng: number, countryCode: string, timeZone: string): Place {
  return { id: name.toLowerCase(), name, lat, lng, countryCode, timeZone };
}

export const FIXED_PLACES = {
  kochi: town("Kochi", 9.969, 76.291, "IN", "Asia/Kolkata"),
  aluva: town("Aluva", 10.108, 76.352, "IN", "Asia/Kolkata"),
  chalakudy: town("Chalakudy", 10.301, 76.337, "IN", "Asia/Kolkata"),
  thrissur: town("Thrissur", 10.515, 76.208, "IN", "Asia/Kolkata"),
  rome: town("Rome", 41.901, 12.501, "IT", "Europe/Rome"),
  florence: town("Florence", 43.776, 11.248, "IT", "Europe/Rome"),
  berlin: town("Berlin", 52.52, 13.405, "DE", "Europe/Berlin"),
  london: town("London", 51.507, -0.128, "GB", "Europe/London"),
  sydney: town("Sydney", -33.868, 151.209, "AU", "Australia/Sydney"),
};

/** The spec's stand-in for tests: fixed places and straight, approximate routes. */
export const standIn: PlaceRouteService = {
  async suggest(text) {
    return { data: Object.values(FIXED_PLACES).filter(({ id }) => id.startsWith(text.trim().toLowerCase())) };
  },
  async reverse(lat, lng) {
    const gap = (place: Place): number => metresBetween(place, { lat, lng });
    const [nearest] = Object.values(FIXED_PLACES).sort((a, b) => gap(a) - gap(b));
    return { data: { ...nearest, id: `at:${lat},${lng}`, lat, lng } };
  },
  async route(origin, stops, destination, vehicle) {
    return { data: straightPath({ origin, stops, destination, vehicle }) };
  },
};
