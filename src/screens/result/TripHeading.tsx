import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Phrased } from "@/components/Phrased";
import { useNow } from "@/components/useNow";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { sum } from "@/lib";
import type { Trip } from "@/state/answer";
import { useClock, usePhrases, useTripClock } from "@/state/wording";
import { SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { isOnDeviceTime, localDay, offsetAt } from "@/time/zones";

export function TripHeading({ trip, cached }: { trip: Trip; cached: boolean }): ReactElement {
  const { t } = useLanguage();
  const { accent, accentWash } = usePalette();
  const say = usePhrases();
  const { request, departureMs, arrivalMs } = trip;
  const { origin, destination } = request;
  const clock = useTripClock(request);
  const farClock = useClock(destination.timeZone, departureMs);
  const today = localDay(useNow(), origin.timeZone);

  const facts = [
    t(`vehicle.${trip.vehicle}`),
    (departureMs < today.fromMs || departureMs >= today.toMs) && clock.date(departureMs),
    say.period(clock, departureMs, arrivalMs, request.tripSec === undefined),
    !isOnDeviceTime(departureMs, origin.timeZone) && say.offset(origin, departureMs),
    say.distance(sum(trip.legs.map(({ distanceM }) => distanceM))),
  ];
  const crossesZones = offsetAt(arrivalMs, destination.timeZone) !== offsetAt(arrivalMs, origin.timeZone);
  return (
    <View style={styles.heading}>
      <View style={styles.names}>
        <Words look="lead">{say.between(origin, destination)}</Words>
        <Phrased
          look="small"
          tone="faintInk"
          testID="facts"
          between={DOT}
          parts={facts.filter((fact) => fact !== false)}
        />
        {crossesZones && (
          <Words look="small" tone="faintInk">
            {t("arrival.local", { time: farClock.time(arrivalMs), place: say.name(destination) })}
          </Words>
        )}
      </View>
      {cached && (
        <Words look="small" tone="accent" style={[styles.badge, { borderColor: accent, backgroundColor: accentWash }]}>
          {t("route.cached")}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.snug,
    paddingHorizontal: SPACE.tight,
    marginTop: -SPACE.snug,
    marginBottom: -SPACE.cosy,
  },
  names: { flexGrow: 1, flexShrink: 1 },
  badge: {
    fontWeight: "600",
    borderWidth: 1,
    borderRadius: 12,
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.hair,
  },
});
