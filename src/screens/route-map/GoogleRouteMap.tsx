import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from "react-native-maps";
import { signedDeg } from "@/lib";
import { usePalette } from "@/theme/palette";
import type { Position } from "@/types/trip";
import { boundsOf, type MapProps } from "./drawing";

const MARGIN = 1.3;
const MIN_SPAN_DEG = 0.005;
/** Android keeps only a pin's hue, so these differ in hue, and from the exposure colours. */
const PIN_COLOURS = { start: "green", stop: "violet", end: "red" };

const toLatLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

export function GoogleRouteMap({ lines, pins, highlight, onTap }: MapProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  const region = useMemo(() => {
    const { south, north, west, east } = boundsOf({ lines, pins });
    return {
      latitude: (south + north) / 2,
      longitude: signedDeg((west + east) / 2),
      latitudeDelta: Math.max(MIN_SPAN_DEG, (north - south) * MARGIN),
      longitudeDelta: Math.max(MIN_SPAN_DEG, (east - west) * MARGIN),
    };
  }, [lines, pins]);

  // Lines take no taps, as iOS would report one at the line's first point. The map's own tap is exact.
  const route = useMemo(
    () =>
      lines.map(({ light, points }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(toLatLng)}
          strokeColor={palette.light[light]}
          strokeWidth={6}
          tappable={false}
          zIndex={2}
        />
      )),
    [lines, palette],
  );

  const tap = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onTap({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={t("map.description")}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={tap}
      onPoiClick={tap}
    >
      {route}
      {pins.map(({ kind, title, position }, index) => (
        <Marker
          key={index}
          coordinate={toLatLng(position)}
          title={title}
          description={kind === "stop" ? t("home.stop", { number: index }) : t(`map.${kind}`)}
          pinColor={PIN_COLOURS[kind]}
        />
      ))}
      {/* Last, because Android overwrites a child that is added in the middle. */}
      {highlight && (
        <Polyline coordinates={highlight.map(toLatLng)} strokeColor={palette.accent} strokeWidth={14} zIndex={1} />
      )}
    </MapView>
  );
}
