import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { LIGHTS } from "@/components/LightStrip";
import { RAD } from "@/lib";
import { usePalette } from "@/theme/palette";
import type { Position } from "@/types/trip";
import { boundsOf, unwrapLng, type MapProps } from "./drawing";
import { pinLook } from "./pinLook";

const MARGIN = 28;
const ROUND = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** The route on a blank ground, north up, for a phone with no map key. */
export function PlainRouteMap({ lines, pins, highlight, onTap }: MapProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ width, height }, setSize] = useState({ width: 320, height: 320 });

  const { toScreen, toPosition, pathOf, paths } = useMemo(() => {
    const { south, north, west, east } = boundsOf({ lines, pins });
    const [midLat, midLng] = [(south + north) / 2, (west + east) / 2];
    const narrowing = Math.cos(midLat * RAD);
    const scale = Math.min(
      (width - 2 * MARGIN) / ((east - west) * narrowing),
      (height - 2 * MARGIN) / (north - south),
      1e6,
    );
    const project = ({ lat, lng }: Position): [number, number] => [
      Math.round((width / 2 + (unwrapLng(lng, pins) - midLng) * narrowing * scale) * 10) / 10,
      Math.round((height / 2 - (lat - midLat) * scale) * 10) / 10,
    ];
    const trace = (points: Position[]): string => `M${points.map(project).join("L")}`;
    return {
      toScreen: project,
      toPosition: (x: number, y: number): Position => ({
        lat: midLat - (y - height / 2) / scale,
        lng: midLng + (x - width / 2) / scale / narrowing,
      }),
      pathOf: trace,
      paths: LIGHTS.map((light) => ({
        light,
        d: lines.flatMap((line) => (line.light === light ? trace(line.points) : [])).join(""),
      })),
    };
  }, [lines, pins, width, height]);

  return (
    <Pressable
      role="img"
      aria-label={t("map.description")}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onPress={({ nativeEvent }) => onTap(toPosition(nativeEvent.locationX, nativeEvent.locationY))}
    >
      {/* A tap's position is measured in the view that it lands on, which must be the whole map. */}
      <View pointerEvents="none">
        <Svg width={width} height={height}>
          {highlight && <Path d={pathOf(highlight)} stroke={palette.accent} strokeWidth={14} {...ROUND} />}
          {paths.map(
            ({ light, d }) =>
              d !== "" && (
                <Path
                  key={light}
                  testID={`line-${light}`}
                  d={d}
                  stroke={palette.light[light]}
                  strokeWidth={6}
                  {...ROUND}
                  strokeLinecap="butt"
                />
              ),
          )}
          {pins.map(({ kind, position }, index) => {
            const [cx, cy] = toScreen(position);
            const { radius, fill, stroke } = pinLook(kind, palette);
            return (
              <Circle
                key={index}
                testID={`pin-${kind}`}
                cx={cx}
                cy={cy}
                r={radius}
                fill={fill}
                stroke={stroke}
                strokeWidth={3}
              />
            );
          })}
        </Svg>
      </View>
    </Pressable>
  );
}
