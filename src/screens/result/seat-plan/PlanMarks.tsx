import type { ReactElement } from "react";
import { ICON_PATHS, type IconName } from "@/components/LineIcon";
import { Circle, G, Path } from "@/components/vector";
import type { SunBand } from "@/lib";
import { usePalette } from "@/theme/palette";
import type { SeatBox } from "./layouts";
import { roundedBox } from "./outlines";

const BANDS: SunBand[] = ["little", "some", "most"];
const TICK_RADIUS = 10;
/** Stands in for the minutes, so that a band never shows by colour alone. */
const BAND_ICONS: Partial<Record<SunBand, IconName>> = { some: "horizon", most: "sun" };

type IconProps = { name: IconName; x: number; y: number; size: number; color: string };

export function PlanIcon({ name, x, y, size, color }: IconProps): ReactElement {
  return (
    <Path
      d={ICON_PATHS[name]}
      transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})`}
      fill="none"
      stroke={color}
      strokeWidth={2.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Chairs({
  seats,
  withIcons,
}: {
  seats: { box: SeatBox; band: SunBand }[];
  withIcons: boolean;
}): ReactElement {
  const palette = usePalette();
  const chairsOf = ({ x, y, width, rowHeight, rows }: SeatBox): string[] =>
    Array.from({ length: rows }, (_, row) =>
      roundedBox(x + 1.5, y + row * rowHeight + 1.5, width - 3, rowHeight - 3, width / 5),
    );
  return (
    <>
      {BANDS.map((band) => {
        const d = seats.flatMap((seat) => (seat.band === band ? chairsOf(seat.box) : [])).join("");
        return d !== "" && <Path key={band} d={d} fill={palette.band[band].fill} />;
      })}
      {seats.map(({ box: { x, y, width, rowHeight, rows }, band }, index) => {
        const name = withIcons && BAND_ICONS[band];
        return (
          name && (
            <PlanIcon
              key={index}
              name={name}
              x={x + width / 2}
              y={y + (rows * rowHeight) / 2}
              size={width * 0.6}
              color={palette.band[band].ink}
            />
          )
        );
      })}
    </>
  );
}

/** The tick stands in a row that bears no figure, or behind a single seat. */
export function SeatMark({ box: { x, y, width, rowHeight, rows } }: { box: SeatBox }): ReactElement {
  const { accent, onAccent } = usePalette();
  const tick = { x: x + width / 2, y: rows > 1 ? y + rowHeight / 2 : y + rowHeight + 3 };
  return (
    <>
      <Path d={roundedBox(x, y, width, rows * rowHeight, width / 4)} fill="none" stroke={accent} strokeWidth={3} />
      <Circle cx={tick.x} cy={tick.y} r={TICK_RADIUS} fill={accent} />
      <PlanIcon name="check" {...tick} size={TICK_RADIUS * 1.5} color={onAccent} />
    </>
  );
}

/** The sun, with a beam that points the way its light falls. */
export function PlanSun({ x, y, angleDeg }: { x: number; y: number; angleDeg: number }): ReactElement {
  const { fill } = usePalette().band.most;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angleDeg})`} fill={fill}>
      {[52, 84].map((reach) => (
        <Path
          key={reach}
          d={`M-7 6L${-reach / 2} ${reach}Q0 ${reach + 14} ${reach / 2} ${reach}L7 6z`}
          fillOpacity={0.13}
        />
      ))}
      <Path
        d={ICON_PATHS.sun}
        transform="scale(1.4) translate(-12 -12)"
        stroke={fill}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}
