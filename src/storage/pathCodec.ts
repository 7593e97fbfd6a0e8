import { decode, encode } from "@googlemaps/polyline-codec";
import * as z from "zod/mini";
import { routePathSchema } from "../types/messages";
import type { RoutePath } from "../types/trip";

// The relay's own precision, so that a cached path gives exactly the answer that it first gave.
const POSITION_DECIMALS = 6;
const TIME_DECIMALS = 3;

const packedPathSchema = z.object({
  approximate: z.boolean(),
  legs: z.array(
    z.object({
      shape: z.string(),
      /** The piece times, two to a point of a polyline. */
      times: z.optional(z.string()),
      durationSec: z.number(),
      distanceM: z.number(),
      tunnels: z.optional(z.array(z.tuple([z.number(), z.number()]))),
    }),
  ),
});
type PackedPath = z.infer<typeof packedPathSchema>;

const inPairs = (times: number[]): number[][] => times.flatMap((time, i) => (i % 2 ? [] : [[time, times[i + 1] ?? time]]));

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
  return routePathSchema.parse({
    approximate,
    legs: legs.map(({ shape, times, ...rest }) => {
      const points = decode(shape, POSITION_DECIMALS).map(([lat, lng]) => ({ lat, lng }));
      const pieceDurationsSec = times ? decode(times, TIME_DECIMALS).flat().slice(0, points.length - 1) : undefined;
      return { ...rest, points, pieceDurationsSec };
    }),
  });
}

export const storedPathSchema: z.ZodMiniType<RoutePath> = z.pipe(packedPathSchema, z.transform(unpackPath));
