import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { ICON_PATHS, type IconName } from "@/components/LineIcon";
import { usePalette, type Palette } from "@/theme/palette";
import type { Side, Vehicle } from "@/types/trip";
import { CENTRE, PLAN_WIDTH } from "./layouts";

type BodyProps = { driverSide: Side | null };

const MIRRORED = `translate(${PLAN_WIDTH} 0) scale(-1 1)`;

/** Draws the left half's details, and their mirror image. */
function BothSides({ children }: { children: ReactElement | ReactElement[] }): ReactElement {
  return (
    <>
      {children}
      <G transform={MIRRORED}>{children}</G>
    </>
  );
}

export function PlanIcon({
  name,
  x,
  y,
  size,
  color,
}: {
  name: IconName;
  x: number;
  y: number;
  size: number;
  color: string;
}): ReactElement {
  return (
    <G transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})`}>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function useInks(): Record<"shell" | "glass" | "rubber" | "trim", object> & { palette: Palette } {
  const palette = usePalette();
  const round = { strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return {
    palette,
    shell: { fill: palette.well, stroke: palette.faintInk, strokeWidth: 2, ...round },
    glass: { fill: palette.sky, stroke: palette.faintInk, strokeWidth: 1, ...round },
    rubber: { fill: palette.faintInk },
    trim: { fill: "none", stroke: palette.line, strokeWidth: 2, ...round },
  };
}

function Bus({ driverSide }: BodyProps): ReactElement {
  const { palette, shell, glass, rubber, trim } = useInks();
  return (
    <>
      <BothSides>
        <Rect x={33} y={78} width={12} height={40} rx={4} {...rubber} />
        <Rect x={33} y={236} width={12} height={48} rx={4} {...rubber} />
        <Path d="M42 26L31 15" {...shell} />
        <Rect x={23} y={8} width={12} height={8} rx={3} {...rubber} />
      </BothSides>
      <Path d="M39 26Q39 4 62 3Q140-1 218 3Q241 4 241 26V316Q241 328 229 328H51Q39 328 39 316z" {...shell} />
      <Path d="M47 26Q47 11 64 10Q140 6 216 10Q233 11 233 26Q140 18 47 26z" {...glass} />
      <Rect x={72} y={319} width={136} height={5} rx={2} {...glass} />
      <Path d="M140 84V310" {...trim} strokeDasharray="2 8" />
      <BothSides>
        {[84, 164, 244].map((y) => (
          <Rect key={y} x={37} y={y} width={5} height={68} rx={2} {...glass} />
        ))}
      </BothSides>
      {driverSide && (
        <G testID={`driver-${driverSide}`} transform={driverSide === "right" ? MIRRORED : undefined}>
          <PlanIcon name="wheel" x={76} y={39} size={24} color={palette.ink} />
          <Rect x={60} y={53} width={32} height={20} rx={7} fill={palette.line} />
          <Path d="M241 34V72" stroke={palette.well} strokeWidth={4} />
          <Path d="M241 33H202V73H241M231 33V73" {...trim} />
          <PlanIcon name="door" x={216} y={53} size={22} color={palette.ink} />
        </G>
      )}
    </>
  );
}

function Carriage(): ReactElement {
  const { palette, shell, glass, rubber, trim } = useInks();
  const carriageEnd = (
    <>
      <Path d="M76 3H204M76 13H204" {...trim} strokeWidth={5} />
      <Path d="M92 0V24M188 0V24" stroke={palette.faintInk} strokeWidth={3} />
      <Rect x={116} y={8} width={48} height={16} rx={2} {...shell} />
      <Path d="M116 13H164M116 18H164" stroke={palette.faintInk} />
    </>
  );
  const vestibule = (
    <>
      <Path d="M41 56H124M156 56H239" {...trim} />
      <BothSides>
        <Rect x={36} y={33} width={6} height={20} rx={1} {...rubber} />
      </BothSides>
    </>
  );
  const farEnd = "translate(0 270) scale(1 -1)";
  return (
    <>
      {carriageEnd}
      <G transform={farEnd}>{carriageEnd}</G>
      <Rect x={39} y={22} width={202} height={226} rx={12} {...shell} />
      {vestibule}
      <G transform={farEnd}>{vestibule}</G>
      <Path d="M140 32V240" {...trim} strokeDasharray="2 8" />
      <BothSides>
        {[64, 102, 140, 178].map((y) => (
          <Rect key={y} x={37} y={y} width={5} height={28} rx={2} {...glass} />
        ))}
      </BothSides>
    </>
  );
}

function Car({ driverSide }: BodyProps): ReactElement {
  const { palette, shell, glass, rubber, trim } = useInks();
  return (
    <>
      <BothSides>
        <Rect x={59} y={38} width={14} height={42} rx={5} {...rubber} />
        <Rect x={58} y={208} width={14} height={42} rx={5} {...rubber} />
        <Path d="M66 98L50 103Q47 110 54 110L66 108z" {...rubber} />
      </BothSides>
      <Path d="M140 2Q72 2 68 44Q62 140 66 250Q68 288 140 288Q212 288 214 250Q218 140 212 44Q208 2 140 2z" {...shell} />
      <Path d="M74 76Q140 52 206 76L196 100Q140 86 84 100z" {...glass} />
      <Path d="M86 224Q140 230 194 224L202 246Q140 260 78 246z" {...glass} />
      <BothSides>
        <Path d="M104 16L96 58" {...trim} />
        <Path d="M78 30Q84 16 98 13L96 22z" {...glass} />
        <Rect x={67} y={106} width={5} height={52} rx={2} {...glass} />
        <Rect x={67} y={166} width={5} height={48} rx={2} {...glass} />
        <Path d="M80 272Q88 279 102 281" {...trim} strokeWidth={4} />
      </BothSides>
      {driverSide && (
        <G testID={`driver-${driverSide}`}>
          <Circle cx={CENTRE + (driverSide === "left" ? -36 : 36)} cy={102} r={12} fill={palette.well} />
          <PlanIcon
            name="wheel"
            x={CENTRE + (driverSide === "left" ? -36 : 36)}
            y={102}
            size={26}
            color={palette.ink}
          />
        </G>
      )}
    </>
  );
}

function Rickshaw(): ReactElement {
  const { palette, shell, glass, rubber, trim } = useInks();
  return (
    <>
      <Rect x={133} y={1} width={14} height={40} rx={6} {...rubber} />
      <BothSides>
        <Rect x={49} y={172} width={15} height={46} rx={6} {...rubber} />
        <Path d="M96 52L82 42" {...shell} />
        <Circle cx={79} cy={40} r={5} {...rubber} />
      </BothSides>
      <Path
        d="M140 22Q100 22 92 56L62 132V220Q62 234 76 234H204Q218 234 218 220V132L188 56Q180 22 140 22z"
        fill={palette.well}
      />
      {/* The walls stop short: the dashes are the open sides. */}
      <Path
        d="M88 66L92 56Q100 22 140 22Q180 22 188 56L192 66M62 190V220Q62 234 76 234H204Q218 234 218 220V190"
        {...shell}
        fill="none"
      />
      <BothSides>
        <Path d="M85 74L62 132V184" {...shell} fill="none" strokeWidth={1.5} strokeDasharray="2 7" />
      </BothSides>
      <Path d="M100 52Q108 32 140 32Q172 32 180 52Q140 42 100 52z" {...glass} />
      <Rect x={116} y={224} width={48} height={5} rx={2} {...glass} />
      <Path d="M76 128H204" {...trim} strokeWidth={4} />
      <Rect x={114} y={90} width={52} height={28} rx={9} fill={palette.line} />
      <Path d="M112 76L124 68H156L168 76M140 68V56" {...shell} fill="none" stroke={palette.ink} strokeWidth={3} />
    </>
  );
}

/** Each vehicle from above, front at the top, without its seats. */
export const VEHICLE_BODIES: Record<Vehicle, (props: BodyProps) => ReactElement> = {
  bus: Bus,
  train: Carriage,
  car: Car,
  auto: Rickshaw,
};
