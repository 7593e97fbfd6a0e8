import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { Direction } from "@/components/Direction";
import { Svg } from "@/components/vector";
import { useLanguage } from "@/i18n";
import { bandAt, type Advice } from "@/lib";
import type { Trip } from "@/state/answer";
import type { Segment, Side } from "@/types/trip";
import { BODY_LENGTH, PLAN_MARGIN, PLAN_WIDTH, SEAT_BOXES, sunSpot } from "./layouts";
import { Chairs, PlanSun, SeatMark } from "./PlanMarks";
import { SeatFigures } from "./SeatFigures";
import { VehicleBody } from "./VehicleBody";

const LENGTHWISE_DEG = 15;

function sunOrigin(anglesDeg: number[]): Side | "both" | "ahead" | "behind" {
  const [angleDeg] = anglesDeg;
  if (anglesDeg.length > 1) return "both";
  if (Math.abs(angleDeg) <= LENGTHWISE_DEG) return "ahead";
  if (Math.abs(angleDeg) >= 180 - LENGTHWISE_DEG) return "behind";
  return angleDeg < 0 ? "left" : "right";
}

/** The whole trip's sun on each seat or, given a `moment`, the sun just then. */
export function SeatPlan({
  trip,
  advice,
  moment,
}: {
  trip: Trip;
  advice: Advice;
  moment: Segment | null;
}): ReactElement {
  const { t } = useLanguage();
  const { vehicle, approximate } = trip;
  const { marked, twin, driverSide } = advice;
  const inBands = approximate || moment !== null;
  const height = BODY_LENGTH[vehicle] + 2 * PLAN_MARGIN;

  const seats = advice.seats.map((seat) => ({
    ...seat,
    box: SEAT_BOXES[vehicle](seat),
    band: moment ? bandAt(vehicle, seat.id)(moment) : seat.band,
  }));
  const anglesDeg = !moment ? advice.sunAnglesDeg : moment.sunlitSec > 0 ? [moment.relAngleDeg] : [];
  const description = [
    t("plan.description", { vehicle: t(`vehicle.${vehicle}`) }),
    anglesDeg.length > 0 && t(`plan.sunFrom.${sunOrigin(anglesDeg)}`),
  ];

  return (
    <Direction physical testID="seat-plan" style={[styles.plan, { height }]}>
      <View accessible role="img" aria-label={description.filter(Boolean).join(" ")}>
        <Svg aria-hidden width={PLAN_WIDTH} height={height} viewBox={`0 ${-PLAN_MARGIN} ${PLAN_WIDTH} ${height}`}>
          <VehicleBody vehicle={vehicle} driverSide={driverSide} />
          {anglesDeg.map((angleDeg, index) => (
            <PlanSun key={index} angleDeg={angleDeg} {...sunSpot(vehicle, angleDeg)} />
          ))}
          <Chairs seats={seats} withIcons={inBands} />
          {[marked, twin].map((seat) => seat && <SeatMark key={seat.id} box={SEAT_BOXES[vehicle](seat)} />)}
        </Svg>
      </View>
      <AfterFirstPaint>{marked && <SeatFigures {...{ seats, marked, twin, inBands }} />}</AfterFirstPaint>
    </Direction>
  );
}

const styles = StyleSheet.create({ plan: { width: PLAN_WIDTH, alignSelf: "center" } });
