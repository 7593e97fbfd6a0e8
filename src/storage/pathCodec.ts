import { decode, encode } from "@googlemaps/polyline-codec";
import * as v from "valibot";
import { routePathSchema, type Schema } from "@/types/messages";
import type { RoutePath } from "@/types/trip";

// The relay's own precision, so that a cached path gives exactly the answer that it first gave.
const POSITION_DECIMALS = 6;
const TIME_DECIMALS = 3;

const packedPathSchema = v.object({
  approximate: v.boolean(),
  legs: v.array(
    v.object({
      shape: v.string(),
      /** The piece times, two to a point of a polyline. */
      times: v.optional(v.string()),
      durationSec: v.number(),
      distanceM: v.number(),
      tunnels: v.optional(v.array(v.tuple([v.number(), v.number()]))),
    }),
  ),
});
type PackedPath = v.InferOutput<typeof packedPathSchema>;

const inPairs = (times: number[]): number[][] =>
  times.flatMap((time, i) => (i % 2 ? [] : [[time, times[i + 1] ?? time]]));

export function packPath({ approximate, legs }: RoutePath): PackedPath {
  return {
    approximate,
    legs: legs.map(({ points, pieceDurationsSec, ...rest }) => ({
      ...rest,
      shape: encode(points, POSITION_DECIMALS),
      times: pieceDurationsSec && encode(inPairs(pieceDurationsSec), TIME_DECIMALS),
    })),
  };
}

function unpackPath({ approximate, legs }: PackedPath): RoutePath {
  return v.parse(routePathSchema, {
    approximate,
    legs: legs.map(({ shape, times, ...rest }) => {
      const points = decode(shape, POSITION_DECIMALS).map(([lat, lng]) => ({ lat, lng }));
      const pieceDurationsSec = times
        ? decode(times, TIME_DECIMALS)
            .flat()
            .slice(0, points.length - 1)
        : undefined;
      return { ...rest, points, pieceDurationsSec };
    }),
  });
}

export const storedPathSchema: Schema<RoutePath> = v.pipe(packedPathSchema, v.transform(unpackPath));
