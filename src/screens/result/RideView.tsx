import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { endMsOf, segmentAt, type Advice } from "@/lib";
import type { Trip } from "@/state/answer";
import { SeatPlan } from "./seat-plan/SeatPlan";
import { SunStrip, type Moment } from "./SunStrip";

/** The plan and its strip. The chosen moment lives here, so that a drag draws nothing else again. */
export function RideView({ trip, advice }: { trip: Trip; advice: Advice }): ReactElement {
  const { t } = useLanguage();
  const [chosen, setChosen] = useState<{ trip: Trip; atMs: number | null }>({ trip, atMs: null });
  const atMs = chosen.trip === trip ? chosen.atMs : null;
  const choose = (next: number | null): void => setChosen({ trip, atMs: next });

  const segment = atMs === null ? null : segmentAt(trip.segments, atMs);
  const isWaiting = segment !== null && atMs! > endMsOf(segment) + 1;
  const moment: Moment | null = atMs === null ? null : { atMs, segment: isWaiting ? null : segment };

  return (
    <View>
      <SeatPlan trip={trip} advice={advice} moment={segment && isWaiting ? { ...segment, sunlitSec: 0 } : segment} />
      <Words look="tab" tone="faintInk" aria-hidden style={styles.front}>
        {`↑ ${t("plan.front")}`}
      </Words>
      {moment && (
        <Tap onPress={() => choose(null)} style={styles.whole}>
          <Words look="tab" tone="accent" centred>
            {t("strip.whole")}
          </Words>
        </Tap>
      )}
      <AfterFirstPaint>
        {advice.marked && <SunStrip trip={trip} seat={advice.marked} moment={moment} onMove={choose} />}
      </AfterFirstPaint>
    </View>
  );
}

const CORNER = { position: "absolute", top: 0, maxWidth: "24%" } as const;
const styles = StyleSheet.create({
  front: { ...CORNER, start: 0, top: 14 },
  whole: { ...CORNER, end: 0 },
});
