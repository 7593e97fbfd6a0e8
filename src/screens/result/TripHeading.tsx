import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Words } from "@/components/Words";
import { DOT } from "@/i18n/phrases";
import type { Trip } from "@/state/answer";
import { usePhrases, useTripClock } from "@/state/wording";
import { usePalette } from "@/theme/palette";

export function TripHeading({ trip, cached }: { trip: Trip; cached: boolean }): ReactElement {
  const { t } = useTranslation();
  const { accent, accentWash } = usePalette();
  const say = usePhrases();
  const clock = useTripClock(trip.request);
  const facts = [
    t(`vehicle.${trip.vehicle}`),
    say.period(clock, trip.departureMs, trip.arrivalMs),
    say.distance(trip.legs.reduce((sum, leg) => sum + leg.distanceM, 0)),
  ];
  return (
    <View style={styles.heading}>
      <View style={styles.names}>
        <Words look="lead">{say.between(trip.request.origin, trip.request.destination)}</Words>
        <Words look="small" tone="faintInk">
          {facts.join(DOT)}
        </Words>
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
    gap: 8,
    paddingHorizontal: 4,
    marginBottom: -8,
  },
  names: { flexGrow: 1, flexShrink: 1 },
  badge: { fontWeight: "600", borderWidth: 1, borderRadius: 12, paddingHorizontal: 8, paddingVertical: 2 },
});
