import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from "react-native";
import { Direction } from "@/components/Direction";
import { IconTap } from "@/components/Tap";
import { TimeBands, type TimeBand } from "@/components/TimeBands";
import { useAnnouncement } from "@/components/useAnnouncement";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { bandAt, endMsOf, lightOf, type RatedSeat } from "@/lib";
import type { Trip } from "@/state/answer";
import { usePhrases, useTripClock } from "@/state/wording";
import { SPACE, TOUCH_SIZE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import type { Segment } from "@/types/trip";

/** The shortest of these that crosses the trip in so many steps. */
const STEPS = { minutes: [1, 2, 5, 10, 15, 30, 60, 120, 240], atMost: 20 };

/** `segment` is `null` while the rider waits at a stop. */
export type Moment = { atMs: number; segment: Segment | null };

type Props = { trip: Trip; seat: RatedSeat; moment: Moment | null; onMove: (atMs: number | null) => void };

/** When the sun is on the marked seat. Dragging or stepping along it chooses the moment that the plan shows. */
export function SunStrip({ trip, seat, moment, onMove }: Props): ReactElement {
  const { t } = useLanguage();
  const palette = usePalette();
  const say = usePhrases();
  const clock = useTripClock(trip.request);
  const [width, setWidth] = useState(1);
  const { vehicle, segments, departureMs, arrivalMs } = trip;
  const lengthMs = arrivalMs - departureMs;
  const stepMs = 60_000 * (STEPS.minutes.find((minutes) => minutes * 60_000 * STEPS.atMost >= lengthMs) ?? 480);

  const strip = useMemo(() => {
    const bandOf = bandAt(vehicle, seat.id);
    const bands: TimeBand[] = [];
    for (const segment of segments) {
      const colour = segment.exposure === "none_night" ? palette.light.none_night : palette.band[bandOf(segment)].fill;
      const last: TimeBand | undefined = bands[bands.length - 1];
      if (last?.colour === colour && segment.startMs - last.endMs < 1000) last.endMs = endMsOf(segment);
      else bands.push({ colour, startMs: segment.startMs, endMs: endMsOf(segment) });
    }
    return <TimeBands bands={bands} style={[styles.bands, { backgroundColor: palette.well }]} />;
  }, [vehicle, seat.id, segments, palette]);

  function describe({ atMs, segment }: Moment): string {
    const next = trip.legs.find(({ startAt }) => Date.parse(startAt) > atMs) ?? trip.legs[0];
    if (!segment) return [clock.time(atMs), t("wait.label", { place: say.name(next.from) })].join(DOT);
    const sun =
      segment.sunlitSec > 0 ? t(`plan.band.${bandAt(vehicle, seat.id)(segment)}`) : t(`light.${lightOf(segment)}`);
    return [clock.time(atMs), t("plan.seatDetail", { seat: t("plan.yourSeat"), detail: sun })].join(DOT);
  }
  const caption = moment && describe(moment);
  useAnnouncement(caption);

  const moveTo = (atMs: number): void => onMove(Math.min(arrivalMs, Math.max(departureMs, atMs)));
  const later = (): void => moveTo(moment ? moment.atMs + stepMs : departureMs);
  const earlier = (): void => (moment && moment.atMs > departureMs ? moveTo(moment.atMs - stepMs) : onMove(null));
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    moveTo(departureMs + (nativeEvent.locationX / width) * lengthMs);

  return (
    <Direction physical testID="sun-strip">
      <View style={styles.row}>
        <IconTap icon="chevronLeft" label={t("strip.earlier")} disabled={!moment} onPress={earlier} />
        <View
          aria-hidden
          testID="strip-track"
          style={[styles.track, SIDEWAYS_IS_OURS]}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={follow}
          onResponderMove={follow}
        >
          {/* A touch is measured in the view that it lands on, which must be the whole track. */}
          <View style={styles.drawn}>
            {strip}
            {moment && (
              <View
                style={[
                  styles.cursor,
                  { backgroundColor: palette.ink, left: `${(100 * (moment.atMs - departureMs)) / lengthMs}%` },
                ]}
              />
            )}
          </View>
        </View>
        <IconTap icon="chevronRight" label={t("strip.later")} disabled={moment?.atMs === arrivalMs} onPress={later} />
      </View>
      <View style={styles.captions}>
        {!moment && (
          <Words look="small" tone="faintInk">
            {clock.timeOnly(departureMs)}
          </Words>
        )}
        <Words
          look="small"
          tone={moment ? "ink" : "faintInk"}
          centred
          testID="strip-caption"
          aria-live="polite"
          style={styles.caption}
        >
          {caption ?? t("strip.label")}
        </Words>
        {!moment && (
          <Words look="small" tone="faintInk">
            {clock.timeOnly(arrivalMs)}
          </Words>
        )}
      </View>
    </Direction>
  );
}

/** Or a browser would take a drag along the strip for a scroll or for Back. */
const SIDEWAYS_IS_OURS = { touchAction: "pan-y", userSelect: "none" } as ViewStyle;

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -SPACE.cosy },
  track: { flex: 1, height: TOUCH_SIZE, justifyContent: "center" },
  drawn: { pointerEvents: "none", justifyContent: "center" },
  bands: { height: 20 },
  cursor: { position: "absolute", width: 4, height: 32, marginLeft: -SPACE.hair, borderRadius: 2 },
  captions: { flexDirection: "row", gap: SPACE.snug, marginTop: -SPACE.snug, pointerEvents: "none" },
  caption: { flex: 1 },
});
