import { execFileSync } from "node:child_process";
import { join } from "node:path";

export const METRES_PER_DEG = 111_195;

/** A position so many kilometres east and north of a point on the equator, where a degree is the same both ways. */
export const at = (eastKm, northKm) => ({
  lat: +((northKm * 1000) / METRES_PER_DEG).toFixed(6),
  lng: +(20 + (eastKm * 1000) / METRES_PER_DEG).toFixed(6),
});

/**
 * Ways, each `[tags, ...[eastKm, northKm]]`, and tagged nodes, each `[tags, [eastKm, northKm]]`, as OPL.
 * Whatever shares a position shares its node.
 */
export function draw(ways, taggedNodes = []) {
  const ids = new Map();
  const idOf = (point) => ids.get(`${point}`) ?? ids.set(`${point}`, ids.size + 1).size;
  const location = (point) => `x${at(...point).lng} y${at(...point).lat}`;
  const lines = (node) => ways.map(([tags, ...points], i) => `w${i + 1} v1 T${tags} N${points.map(node)}`);
  const located = lines((point) => `n${idOf(point)}${location(point).replace(" ", "")}`);
  const tagsOf = new Map(taggedNodes.map(([tags, point]) => [idOf(point), tags]));
  const nodes = [...ids].map(
    ([key, id]) => `n${id} v1 T${tagsOf.get(id) ?? ""} ${location(key.split(",").map(Number))}`,
  );
  return { located: [...nodes, ...located], file: [...nodes, ...lines((point) => `n${idOf(point)}`), ""].join("\n") };
}

export function extractOf(folder, name, ways, taggedNodes = []) {
  const file = join(folder, `${name}.osm.pbf`);
  execFileSync("osmium", ["cat", "-F", "opl", "-o", file], { input: draw(ways, taggedNodes).file });
  return file;
}

/** Haversine, written apart from the code under test. */
export function metres(a, b) {
  const [lat1, lat2, east] = [a.lat, b.lat, b.lng - a.lng].map((degrees) => (degrees * Math.PI) / 180);
  const half = Math.sin((lat2 - lat1) / 2) ** 2 + Math.cos(lat1) * Math.cos(lat2) * Math.sin(east / 2) ** 2;
  return 2 * 6_371_000 * Math.asin(Math.sqrt(half));
}

export const lengthKm = (points) => points.slice(1).reduce((km, point, i) => km + metres(points[i], point) / 1000, 0);
export const tunnelKm = ({ points, tunnels }) =>
  tunnels.reduce((km, [from, to]) => km + lengthKm(points.slice(from, to + 1)), 0);

/** The points at which a path turns by 150° or more. */
export function turnsBack(points) {
  const step = (a, b) => [(b.lng - a.lng) * Math.cos((a.lat * Math.PI) / 180), b.lat - a.lat];
  return points.slice(1, -1).filter((point, i) => {
    const [[x1, y1], [x2, y2]] = [step(points[i], point), step(point, points[i + 2])];
    return x1 * x2 + y1 * y2 < -0.866 * Math.hypot(x1, y1) * Math.hypot(x2, y2);
  });
}
