import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { useLanguage } from "@/i18n";
import type { RatedSeat } from "@/lib";
import { usePhrases } from "@/state/wording";
import { SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { PLAN_MARGIN, type SeatBox } from "./layouts";

type Props = { seats: (RatedSeat & { box: SeatBox })[]; marked: RatedSeat; twin: RatedSeat | null; inBands: boolean };

/** They are part of a drawing, so they do not grow with the reader's text size. Their labels say the same. */
export function SeatFigures({ seats, marked, twin, inBands }: Props): ReactNode {
  const { t } = useLanguage();
  const palette = usePalette();
  const say = usePhrases();
  return seats.map((seat) => {
    const { x, y, width, rowHeight, rows } = seat.box;
    const detail = t("plan.seatDetail", { seat: t(`seat.${seat.id}`), detail: say.seatSun(seat, inBands) });
    const isMarked = seat.id === marked.id || seat.id === twin?.id;
    const look = rows > 1 ? SMALL : LARGE;
    return (
      <Text
        key={seat.id}
        accessible
        role="img"
        allowFontScaling={false}
        testID={seat.id === marked.id ? "marked-seat" : "seat"}
        aria-label={isMarked ? `${detail}. ${t("plan.yourSeat")}` : detail}
        style={[
          look.figure,
          { left: x, top: PLAN_MARGIN + y + (rows * rowHeight) / 2, width, color: palette.band[seat.band].ink },
        ]}
      >
        {!inBands && t("units.number", { value: Math.round(seat.sunMin), useGrouping: false })}
        {!inBands && <Text style={look.unit}>{`\n${t("units.min")}`}</Text>}
      </Text>
    );
  });
}

const LINES = { position: "absolute", fontWeight: "700", textAlign: "center" } as const;
const SMALL = StyleSheet.create({
  figure: { ...LINES, height: 24, marginTop: -SPACE.cosy, paddingTop: SPACE.hair, fontSize: 12, lineHeight: 10 },
  unit: { fontSize: 9, lineHeight: 9, fontWeight: "400" },
});
const LARGE = StyleSheet.create({
  figure: { ...LINES, height: 32, marginTop: -SPACE.roomy, fontSize: 17, lineHeight: 17 },
  unit: { fontSize: 11, lineHeight: 13, fontWeight: "400" },
});
