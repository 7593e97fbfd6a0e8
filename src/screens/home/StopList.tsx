import type { ReactNode } from "react";
import { useSingleTap } from "@/components/useSingleTap";
import { removeStop } from "@/state/draft";
import type { Place } from "@/types/trip";
import { gestures } from "./laterGestures";
import { StopRow } from "./StopRow";

export function StopList({ stops, onPick }: { stops: Place[]; onPick: (index: number) => void }): ReactNode {
  const { module } = gestures.useModule(stops.length > 0);
  const remove = useSingleTap(removeStop);
  const rows = stops.map((place, index) => ({
    place,
    index,
    movable: stops.length > 1,
    onPick: () => onPick(index),
    onRemove: () => remove(index),
  }));
  return module ? <module.DraggableStops rows={rows} /> : rows.map((row) => <StopRow key={row.index} {...row} />);
}
