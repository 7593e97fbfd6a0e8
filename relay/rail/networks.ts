import type { System } from "./systems";
import type { Track } from "./tracks";

/** The track of one system and one gauge. Track of mixed gauge is in several. */
export type Network = { system: System; tracks: Track[] };

export function groupBy<Item, Key>(items: Iterable<Item>, keysOf: (item: Item) => Key[]): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

export function networksOf(all: Track[]): Network[] {
  return [...groupBy(all, ({ system = "main" }) => [system])].flatMap(([system, tracks]) => {
    const gauges = withInheritedGauges(tracks);
    const unknown = ({ isNarrow }: Track): number[] => [isNarrow ? -1 : 0];
    const byGauge = groupBy(tracks, (track) => gauges.get(track) ?? unknown(track));
    return Array.from(byGauge.values(), (each) => ({ system, tracks: each }));
  });
}

/** Track with no mapped gauge takes those of the track of its own sort that it leads to. */
function withInheritedGauges(tracks: Track[]): Map<Track, number[]> {
  const gauges = new Map(
    tracks.flatMap((track): [Track, number[]][] => (track.gauges?.length ? [[track, track.gauges]] : [])),
  );
  if (gauges.size === 0) return gauges;
  const atNode = groupBy(tracks, ({ from, to }) => [from, to]);
  const waiting = new Set(tracks.filter((track) => !gauges.has(track)));
  for (const first of waiting) {
    const found = new Set<number>();
    const unmapped = [first];
    waiting.delete(first);
    for (const { from, to, isNarrow } of unmapped) {
      for (const other of [from, to].flatMap((node) => atNode.get(node) ?? [])) {
        if (other.isNarrow !== isNarrow) continue;
        if (waiting.delete(other)) unmapped.push(other);
        for (const gauge of other.gauges ?? []) found.add(gauge);
      }
    }
    const inherited = [...found];
    if (found.size > 0) for (const track of unmapped) gauges.set(track, inherited);
  }
  return gauges;
}
