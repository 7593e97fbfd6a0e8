import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { Direction } from "@/components/Direction";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import type { Advice, RatedSeat, SeatId } from "@/lib";
import { usePhrases } from "@/state/wording";
import { usePalette } from "@/theme/palette";
import type { Side, Vehicle } from "@/types/trip";
import { PLAN_HEIGHT, PLAN_WIDTH, SEAT_BOXES, SEAT_WIDTH, SUN_RADIUS, sunSpot } from "./layouts";
import { PlanLegend } from "./PlanLegend";
import { PlanSun, SeatRing, SeatRows } from "./PlanMarks";
import { VEHICLE_BODIES } from "./VehicleBodies";

function sunOrigin(anglesDeg: number[]): Side | "both" | "ahead" | "behind" {
  if (anglesDeg.length > 1) return "both";
  if (anglesDeg[0] % 180 === 0) return anglesDeg[0] === 0 ? "ahead" : "behind";
  return anglesDeg[0] < 0 ? "left" : "right";
}

export function SeatPlan({
  vehicle,
  advice,
  approximate,
}: {
  vehicle: Vehicle;
  advice: Advice;
  approximate: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const say = usePhrases();
  const [tappedId, setTappedId] = useState<SeatId | null>(null);
  const { seats, marked, sunAnglesDeg, driverSide } = advice;
  const tapped = seats.find((seat) => seat.id === tappedId);
  const Body = VEHICLE_BODIES[vehicle];
  const boxOf = SEAT_BOXES[vehicle];

  const origin = sunAnglesDeg.length > 0 ? sunOrigin(sunAnglesDeg) : null;
  const sunSide = origin === "right" ? "right" : "left";
  const suns = sunAnglesDeg.map((angleDeg) => ({ angleDeg, ...sunSpot(vehicle, angleDeg) }));
  const top = Math.min(0, ...suns.map(({ y }) => y - SUN_RADIUS));
  const height = Math.max(PLAN_HEIGHT[vehicle], ...suns.map(({ y }) => y + SUN_RADIUS)) - top;

  // A straight line knows too little of the real way for minutes to mean much.
  const describe = ({ id, band, sunMin }: RatedSeat): string =>
    t("plan.seatDetail", {
      seat: t(`seat.${id}`),
      detail: approximate
        ? t(`plan.band.${band}`)
        : t("plan.about", { duration: say.duration(Math.round(sunMin) * 60) }),
    });
  const description = [
    t("plan.description", { vehicle: t(`vehicle.${vehicle}`) }),
    origin && t(`plan.sunFrom.${origin}`),
    marked && t("plan.seatDetail", { seat: t("plan.yourSeat"), detail: t(`seat.${marked.id}`) }),
  ];

  return (
    <View style={styles.whole}>
      <Words look="signpost" tone="faintInk" centred aria-hidden>
        {t("plan.front")}
      </Words>
      <Direction physical testID="seat-plan" style={[styles.plan, { height }]}>
        <View accessible role="img" aria-label={description.filter(Boolean).join(" ")}>
          <Svg width={PLAN_WIDTH} height={height} viewBox={`0 ${top} ${PLAN_WIDTH} ${height}`}>
            <Body driverSide={driverSide} />
            {suns.map((sun) => (
              <PlanSun key={sun.angleDeg} {...sun} color={palette.light[sun.angleDeg % 180 > 0 ? "right" : "left"]} />
            ))}
            {seats.map((seat) => (
              <SeatRows
                key={seat.id}
                box={boxOf(seat)}
                band={seat.band}
                sunSide={origin === "both" ? (seat.side ?? sunSide) : sunSide}
              />
            ))}
            {tapped && tapped !== marked && <SeatRing box={boxOf(tapped)} marked={false} />}
            {marked && <SeatRing box={boxOf(marked)} marked />}
          </Svg>
        </View>
        {seats.map((seat) => {
          const box = boxOf(seat);
          return (
            <Tap
              key={seat.id}
              testID={seat === marked ? "marked-seat" : undefined}
              aria-label={describe(seat)}
              onPress={() => setTappedId(seat.id)}
              style={[styles.target, { left: box.x, top: box.y - top, height: box.height }]}
            />
          );
        })}
      </Direction>
      <Words look="small" tone={tapped ? "ink" : "faintInk"} centred aria-live="polite">
        {tapped ? describe(tapped) : t("plan.tapSeat")}
      </Words>
      <PlanLegend vehicle={vehicle} advice={advice} sunSide={sunSide} />
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: 4 },
  plan: { width: PLAN_WIDTH, alignSelf: "center" },
  target: { position: "absolute", width: SEAT_WIDTH },
});
