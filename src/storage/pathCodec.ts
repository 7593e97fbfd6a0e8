import { decode, encode } from "@googlemaps/polyline-codec";
import * as v from "valibot";
import { routePathSchema, type Schema } from "@/types/messages";
import { fromPolyline, toPolyline } from "@/types/polyline";
import type { RoutePath } from "@/types/trip";

// The relay's own precision, so that a cached path gives exactly the answer that it first gave.
const TIME_DECIMALS = 3;

const packedPathSchema = v.object({
  approximate: v.boolean(),
  legs: v.array(
    // The rest of a leg is stored as it is, and checked once the leg is whole again.
    v.looseObject({
      shape: v.string(),
      /** The piece times, two to a point of a polyline. */
      times: v.optional(v.string()),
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
      shape: toPolyline(points),
      times: pieceDurationsSec && encode(inPairs(pieceDurationsSec), TIME_DECIMALS),
    })),
  };
}

function unpackPath({ approximate, legs }: PackedPath): RoutePath {
  return v.parse(routePathSchema, {
    approximate,
    legs: legs.map(({ shape, times, ...rest }) => {
      const points = fromPolyline(shape);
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
