import { memo, type ReactElement } from "react";
import { G, Path } from "@/components/vector";
import { usePalette } from "@/theme/palette";
import type { Side, Vehicle } from "@/types/trip";
import { BODIES } from "./bodies";
import { PLAN_WIDTH } from "./layouts";
import { PlanIcon } from "./PlanMarks";

export const VehicleBody = memo(function VehicleBody({
  vehicle,
  driverSide,
}: {
  vehicle: Vehicle;
  driverSide: Side | null;
}): ReactElement {
  const { ink, faintInk, line, well, sky } = usePalette();
  const { ground, rubber, floor, walls = floor, openSides, glass, trim, wheel, door } = BODIES[vehicle];
  return (
    <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
      {ground && <Path d={ground} stroke={line} strokeWidth={4} />}
      <Path d={rubber} fill={faintInk} />
      <Path d={floor} fill={well} />
      <Path d={walls} stroke={faintInk} />
      {openSides && <Path d={openSides} stroke={faintInk} strokeDasharray="1 7" />}
      <Path d={glass} fill={sky} stroke={faintInk} strokeWidth={1} />
      <Path d={trim} stroke={line} />
      {driverSide && wheel && (
        <G transform={driverSide === "right" ? `translate(${PLAN_WIDTH} 0) scale(-1 1)` : undefined}>
          <PlanIcon name="wheel" {...wheel} color={ink} />
          {door && <PlanIcon name="door" {...door} color={ink} />}
        </G>
      )}
    </G>
  );
});
