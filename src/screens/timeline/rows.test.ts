import { stintsOf, timelineRows } from "./rows";

/** A leg of segments given as [light, seconds]. */
function legOf(parts, index = 0) {
  let endMs = 0;
  const segments = parts.map(([light, durationSec]) => {
    const startMs = endMs;
    endMs += durationSec * 1000;
    const covered = light === "tunnel";
    return { startMs, durationSec, covered, exposure: covered ? "left" : light };
  });
  return { index, segments };
}
const minutes = (light, count) => Array(count).fill([light, 60]);
const bends = (count) => Array.from({ length: count }, (_, i) => [i % 2 ? "left" : "right", 30]);
const outline = (parts) =>
  stintsOf(legOf(parts)).map(({ light, startMs, endMs }) => `${light} ${startMs / 1000}-${endMs / 1000}`);

test("neighbours in one light share a row, and a sliver joins the one before it", () => {
  expect(outline([...minutes("left", 3), ["tunnel", 20], ...minutes("right", 2)])).toEqual([
    "left 0-200",
    "right 200-320",
  ]);
});

test("a winding stretch is mixed, ten minutes to a row at most", () => {
  expect(outline([...bends(24), ...minutes("right", 2)])).toEqual(["mixed 0-600", "mixed 600-720", "right 720-840"]);
});

test("a sliver between two rows of one light leaves one row, and a first sliver joins the next", () => {
  expect(outline([["tunnel", 1], ...minutes("left", 2), ["right", 1], ...minutes("left", 2)])).toEqual(["left 0-242"]);
});

test("a trip with no stops has no header", () => {
  const leg = legOf(minutes("left", 2));
  expect(timelineRows([{ leg, stints: stintsOf(leg) }], [], []).map(({ kind }) => kind)).toEqual(["stint"]);
});

test("night is never mixed in", () => {
  expect(outline([...bends(2), ["none_night", 60]])).toEqual(["mixed 0-60", "none_night 60-120"]);
});

test("each leg has a header, and an opened row lists every segment of its own", () => {
  const legs = [legOf(minutes("left", 2)), legOf(bends(3), 1)].map((leg) => ({ leg, stints: stintsOf(leg) }));
  const closed = timelineRows(legs, [], []);
  expect(closed.map(({ kind }) => kind)).toEqual(["leg", "stint", "leg", "stint"]);

  const opened = timelineRows(legs, [], [closed[3].key]);
  expect(opened.slice(3)).toMatchObject([
    { kind: "stint", open: true },
    { light: "right", startMs: 0, endMs: 30_000 },
    { light: "left", startMs: 30_000, endMs: 60_000 },
    { light: "right", startMs: 60_000, endMs: 90_000 },
  ]);
  expect(new Set(opened.map(({ key }) => key)).size).toBe(7);
});
