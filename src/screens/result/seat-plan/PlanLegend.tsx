import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { Words } from "@/components/Words";
import type { Advice } from "@/lib";
import { usePalette } from "@/theme/palette";
import type { Side, Vehicle } from "@/types/trip";
import { Chair, Tick } from "./PlanMarks";
import { PlanIcon } from "./VehicleBodies";

const BANDS = ["little", "some", "most"] as const;

/** Explains only what this plan shows. */
export function PlanLegend({
  vehicle,
  advice,
  sunSide,
}: {
  vehicle: Vehicle;
  advice: Advice;
  sunSide: Side;
}): ReactElement {
  const { t } = useTranslation();
  const { ink } = usePalette();
  const hasWheel = advice.driverSide && (vehicle === "bus" || vehicle === "car");
  return (
    <View style={styles.legend}>
      {advice.marked && (
        <Entry label={t("plan.yourSeat")}>
          <Tick x={10} y={10} r={9} />
        </Entry>
      )}
      {BANDS.filter((band) => advice.marked && advice.seats.some((seat) => seat.band === band)).map((band) => (
        <Entry key={band} label={t(`plan.band.${band}`)}>
          <Chair x={0} y={0} width={20} height={20} band={band} sunSide={sunSide} />
        </Entry>
      ))}
      {hasWheel && (
        <Entry label={t("plan.driver")}>
          <PlanIcon name="wheel" x={10} y={10} size={18} color={ink} />
        </Entry>
      )}
      {hasWheel && vehicle === "bus" && (
        <Entry label={t("plan.door")}>
          <PlanIcon name="door" x={10} y={10} size={18} color={ink} />
        </Entry>
      )}
    </View>
  );
}

function Entry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.entry}>
      <View aria-hidden>
        <Svg width={20} height={20}>
          {children}
        </Svg>
      </View>
      <Words look="small" tone="faintInk">
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 12, rowGap: 4 },
  entry: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
});
