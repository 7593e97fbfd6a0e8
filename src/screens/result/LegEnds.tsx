import type { ReactNode } from "react";
import { Remark } from "@/components/Remark";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { metresBetween } from "@/lib";
import { usePhrases } from "@/state/wording";
import { NEGLIGIBLE_GAP_METRES } from "@/types/limits";
import type { Leg, Place, Position } from "@/types/trip";

/** Where a leg really starts and ends: its stations, and any gap to the rider's places. */
export function LegEnds({ leg: { from, to, fromStation, toStation, points } }: { leg: Leg }): ReactNode {
  const { t } = useLanguage();
  const say = usePhrases();
  const station = (name: string | undefined, place: Place): string => (name ? say.isolate(name) : say.name(place));
  function gap(end: "startsAway" | "endsAway", point: Position, place: Place): string | false {
    const metres = metresBetween(point, place);
    return (
      metres > NEGLIGIBLE_GAP_METRES && t(`route.${end}`, { distance: say.distance(metres), place: say.name(place) })
    );
  }

  const lines = [
    (fromStation || toStation) && t("route.stations", { from: station(fromStation, from), to: station(toStation, to) }),
    gap("startsAway", points[0], from),
    gap("endsAway", points[points.length - 1], to),
  ].filter(Boolean);
  return (
    lines.length > 0 && (
      <Remark icon="pin">
        <Words testID="leg-ends">{lines.join(" ")}</Words>
      </Remark>
    )
  );
}
