import { useMemo } from "react";
import * as v from "valibot";
import { create } from "zustand";
import { keepInTab, recallInTab } from "@/storage/tab";
import type { TripRequest } from "@/types/trip";

/** Stands for the trip's own departure, so that its column follows a change on Result. */
const OWN = "own";
const OWN_ALONE: (number | typeof OWN)[] = [OWN];

const comparisonsSchema = v.record(v.string(), v.array(v.union([v.number(), v.literal(OWN)])));

/** By request id, which lasts as long as the trip is open. */
const useComparisons = create(() => recallInTab("comparisons", comparisonsSchema) ?? {});
useComparisons.subscribe((all) => keepInTab("comparisons", all));

/** The departures that Compare shows for a trip, earliest first. */
export function useComparedTimes({ id, departureAt }: TripRequest): [number[], (timesMs: number[]) => void] {
  const ownMs = Date.parse(departureAt);
  const kept = useComparisons((all) => all[id]) ?? OWN_ALONE;
  const timesMs = useMemo(
    () => [...new Set(kept.map((time) => (time === OWN ? ownMs : time)))].sort((a, b) => a - b),
    [kept, ownMs],
  );
  const mark = (time: number): number | typeof OWN => (time === ownMs && !kept.includes(time) ? OWN : time);
  return [timesMs, (next) => useComparisons.setState({ [id]: next.map(mark) })];
}
