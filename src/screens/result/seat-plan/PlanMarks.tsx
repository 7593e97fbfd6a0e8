import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { ICON_PATHS } from "@/components/LineIcon";
import type { SunBand } from "@/lib";
import { usePalette } from "@/theme/palette";
import type { Side } from "@/types/trip";
import { SEAT_WIDTH, type SeatBox } from "./layouts";
import { PlanIcon } from "./VehicleBodies";

const FILL_OPACITY: Record<SunBand, number> = { little: 0.25, some: 0.4, most: 1 };

type ChairProps = { x: number; y: number; width: number; height: number; band: SunBand; sunSide: Side };

/** One seat. Its band shows as an empty, a half-filled or a shining disc, as well as by colour. */
export function Chair({ x, y, width, height, band, sunSide }: ChairProps): ReactElement {
  const palette = usePalette();
  const color = palette.light[band === "little" ? "ahead_behind" : sunSide];
  const ink = band === "most" ? palette.onLight : palette.ink;
  const back = height / 6;
  const [cx, cy] = [x + width / 2, y + (height - back) / 2];
  const r = Math.min(5, height / 5);
  return (
    <>
      <Rect x={x} y={y} width={width} height={height} rx={height / 4} fill={color} fillOpacity={FILL_OPACITY[band]} />
      <Rect x={x + 1} y={y + height - back} width={width - 2} height={back} rx={back / 2} fill={color} />
      {band === "most" ? (
        <PlanIcon name="sun" x={cx} y={cy} size={r * 4} color={ink} />
      ) : (
        <Circle cx={cx} cy={cy} r={r} fill="none" stroke={ink} strokeWidth={1.4} />
      )}
      {band === "some" && <Path d={`M${cx - r} ${cy}a${r} ${r} 0 0 0 ${2 * r} 0z`} fill={ink} />}
    </>
  );
}

export function SeatRows({ box, band, sunSide }: { box: SeatBox; band: SunBand; sunSide: Side }): ReactElement {
  const pitch = box.height / box.rows;
  return (
    <>
      {Array.from({ length: box.rows }, (_, row) => (
        <Chair
          key={row}
          x={box.x + 4}
          y={box.y + row * pitch + 4}
          width={SEAT_WIDTH - 8}
          height={pitch - 8}
          band={band}
          sunSide={sunSide}
        />
      ))}
    </>
  );
}

export function SeatRing({ box, marked }: { box: SeatBox; marked: boolean }): ReactElement {
  const { accent, ink } = usePalette();
  const stroke = marked
    ? { stroke: accent, strokeWidth: 3.5 }
    : { stroke: ink, strokeWidth: 1.5, strokeDasharray: "4 3" };
  return (
    <>
      <Rect x={box.x} y={box.y} width={SEAT_WIDTH} height={box.height} rx={11} fill="none" {...stroke} />
      {marked && <Tick x={box.x + SEAT_WIDTH / 2} y={box.y + (box.rows > 1 ? box.height / 2 : -3)} r={12} />}
    </>
  );
}

export function Tick({ x, y, r }: { x: number; y: number; r: number }): ReactElement {
  const { accent, onAccent } = usePalette();
  return (
    <>
      <Circle cx={x} cy={y} r={r} fill={accent} />
      <PlanIcon name="check" x={x} y={y} size={r * 1.5} color={onAccent} />
    </>
  );
}

/** The sun, with a beam that points the way its light falls. */
export function PlanSun({
  x,
  y,
  angleDeg,
  color,
}: {
  x: number;
  y: number;
  angleDeg: number;
  color: string;
}): ReactElement {
  return (
    <G testID="plan-sun" transform={`translate(${x} ${y}) rotate(${angleDeg})`}>
      {[46, 68, 90].map((reach) => (
        <Path
          key={reach}
          d={`M-7 6L${-reach / 2} ${reach}Q0 ${reach + 14} ${reach / 2} ${reach}L7 6z`}
          fill={color}
          fillOpacity={0.1}
        />
      ))}
      <Path
        d={ICON_PATHS.sun}
        transform="scale(1.55) translate(-12 -12)"
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}
