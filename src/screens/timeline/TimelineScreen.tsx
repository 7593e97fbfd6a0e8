import { useMemo, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { ApproximateNotice } from "@/components/ApproximateNotice";
import { LightLegend } from "@/components/LightStrip";
import { Ground, useColumn } from "@/components/Page";
import { Remark } from "@/components/Remark";
import { WithRoute } from "@/components/WithRoute";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { lightOf } from "@/lib";
import { tripFor, type Trip } from "@/state/answer";
import { useDaylight } from "@/state/daylight";
import { usePhrases, useTripClock } from "@/state/wording";
import { CARD_PADDING, CARD_RADIUS, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { isOnDeviceTime } from "@/time/zones";
import type { ScreenProps } from "@/types/screens";
import { stintsOf, timelineRows } from "./rows";
import { TimelineEntry } from "./TimelineEntry";

export function TimelineScreen({ route: { params } }: ScreenProps<"Timeline">): ReactElement {
  return <WithRoute {...params}>{({ path }) => <Timeline trip={tripFor(params.request, path)} />}</WithRoute>;
}

function Timeline({ trip }: { trip: Trip }): ReactElement {
  const clock = useTripClock(trip.request);
  const [openKeys, setOpenKeys] = useState<string[]>([]);
  const legs = useMemo(() => trip.legs.map((leg) => ({ leg, stints: stintsOf(leg) })), [trip]);
  const rows = useMemo(() => timelineRows(legs, trip.reversalsMs, openKeys), [legs, trip, openKeys]);
  const toggle = (key: string): void =>
    setOpenKeys(openKeys.includes(key) ? openKeys.filter((other) => other !== key) : [...openKeys, key]);

  return (
    <Ground>
      <FlatList
        data={rows}
        renderItem={({ item }) => <TimelineEntry row={item} clock={clock} onToggle={toggle} />}
        ListHeaderComponent={<Edge trip={trip} end="leaves" />}
        ListFooterComponent={
          <AfterFirstPaint>
            <Edge trip={trip} end="arrives" />
          </AfterFirstPaint>
        }
        initialNumToRender={4}
        updateCellsBatchingPeriod={0}
        windowSize={7}
        contentContainerStyle={useColumn()}
      />
    </Ground>
  );
}

/** One end of the trip, with that place's sunrise and sunset. */
function Edge({ trip, end }: { trip: Trip; end: "leaves" | "arrives" }): ReactElement {
  const { t } = useLanguage();
  const { card } = usePalette();
  const say = usePhrases();
  const clock = useTripClock(trip.request);
  const isStart = end === "leaves";
  const [place, atMs] = isStart ? [trip.request.origin, trip.departureMs] : [trip.request.destination, trip.arrivalMs];
  const { sunrise, sunset } = useDaylight(place, atMs);
  const at = (iso: string): { time: string } => ({ time: clock.timeOnly(Date.parse(iso)) });
  const events = [
    sunrise ? t("timeline.sunrise", at(sunrise)) : t("timeline.noSunrise"),
    sunset ? t("timeline.sunset", at(sunset)) : t("timeline.noSunset"),
  ];
  const zoneIsUnclear =
    !isOnDeviceTime(atMs, trip.request.origin.timeZone) ||
    trip.request.destination.timeZone !== trip.request.origin.timeZone;

  return (
    <View style={[styles.edge, isStart ? styles.top : styles.bottom, { backgroundColor: card }]}>
      {isStart && trip.approximate && <ApproximateNotice />}
      <Remark icon={isStart ? trip.vehicle : "flag"}>
        <Words look="strong">
          {t(`timeline.${!isStart && trip.request.tripSec === undefined ? "arrivesAbout" : end}`, {
            place: say.name(place),
            time: clock.time(atMs),
          })}
        </Words>
        <Words look="small" tone="faintInk">
          {events.join(DOT)}
        </Words>
        {isStart && zoneIsUnclear && (
          <Words look="small" tone="faintInk">
            {say.zone(place, atMs)}
          </Words>
        )}
      </Remark>
      {!isStart && <LightLegend shown={trip.segments.map(lightOf)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { padding: CARD_PADDING, gap: SPACE.cosy },
  top: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  bottom: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
