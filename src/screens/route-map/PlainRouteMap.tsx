import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Path, Svg } from "@/components/vector";
import { useLanguage } from "@/i18n";
import { usePalette } from "@/theme/palette";
import { LINE_WIDTH, type Spot } from "./drawing";
import type { MapProps } from "./mapParts";
import { PIN_SIZE, PinBadge, pinOffset } from "./PinBadge";

/** The route on a blank ground, north up, for a phone that has no Google map. */
export function PlainRouteMap({
  size,
  fit: { centre, degPerPoint },
  drawing,
  pins,
  highlight,
  onTap,
}: MapProps): ReactElement {
  const { t } = useLanguage();
  const palette = usePalette();
  const toScreen = ({ x, y }: Spot): [number, number] => [
    +(size.width / 2 + (x - centre.x) / degPerPoint).toFixed(1),
    +(size.height / 2 - (y - centre.y) / degPerPoint).toFixed(1),
  ];
  const pathOf = (line: Spot[]): string => `M${line.map(toScreen).join("L")}`;

  return (
    <Pressable
      role="img"
      aria-label={t("map.description")}
      style={StyleSheet.absoluteFill}
      onPress={({ nativeEvent: { locationX, locationY } }) =>
        onTap({
          x: centre.x + (locationX - size.width / 2) * degPerPoint,
          y: centre.y - (locationY - size.height / 2) * degPerPoint,
        })
      }
    >
      {/* A tap's position is measured in the view that it lands on, which must be the whole map. */}
      <View pointerEvents="none">
        <Svg {...size} fill="none" strokeLinejoin="round">
          {highlight && (
            <Path d={pathOf(highlight)} stroke={palette.accent} strokeWidth={3 * LINE_WIDTH} strokeLinecap="round" />
          )}
          {drawing.layers.map(({ light, lines }) => (
            <Path
              key={light}
              testID={`line-${light}`}
              d={lines.map(pathOf).join("")}
              stroke={palette.light[light]}
              strokeWidth={LINE_WIDTH}
            />
          ))}
        </Svg>
        {pins.map((pin, index) => {
          const [x, y] = toScreen(pin.spot);
          return (
            <View
              key={index}
              testID={`pin-${pin.kind}`}
              style={{ position: "absolute", left: x - PIN_SIZE / 2 + pinOffset(pin), top: y - PIN_SIZE / 2 }}
            >
              <PinBadge pin={pin} />
            </View>
          );
        })}
      </View>
    </Pressable>
  );
}
