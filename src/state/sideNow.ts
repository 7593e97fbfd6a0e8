import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { scanDepartures } from "@/lib";
import type { RecentSearch, ScanPoint } from "@/types/trip";
import { feasible } from "./answer";
import { cachedPathFor } from "./recents";
import { leavingAt } from "./requests";

const ONE_TIME = { windowHours: 0, stepMin: 1 };

export type SideNow = ScanPoint & { approximate: boolean };

/** A recent's answer for another departure, if its path is stored. The path itself is not held on to. */
export function useSideAt({ request, usedAt }: RecentSearch, departureMs: number): SideNow | null {
  const { data } = useQuery({
    queryKey: ["side", request, usedAt, departureMs],
    async queryFn() {
      const path = await cachedPathFor(request);
      if (!path) return null;
      const [point] = scanDepartures(path, feasible(leavingAt(request, departureMs), path), ONE_TIME).points;
      return { ...point, approximate: path.approximate };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? null;
}
