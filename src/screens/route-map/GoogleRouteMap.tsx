import { Fragment, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from "react-native-maps";
import { useLanguage } from "@/i18n";
import { signedDeg } from "@/lib";
import { usePalette } from "@/theme/palette";
import { LINE_WIDTH, toPosition, toSpot, type Spot } from "./drawing";
import type { MapProps } from "./mapParts";
import { PIN_SIZE, PinBadge, pinOffset } from "./PinBadge";

function toLatLng(spot: Spot): LatLng {
  const { lat, lng } = toPosition(spot);
  return { latitude: lat, longitude: signedDeg(lng) };
}

function regionOf({ size, fit: { centre, degPerPoint } }: Pick<MapProps, "size" | "fit">): Region {
  const [south, north] = [-0.5, 0.5].map(
    (share) => toPosition({ ...centre, y: centre.y + share * size.height * degPerPoint }).lat,
  );
  return {
    latitude: (south + north) / 2,
    longitude: signedDeg(centre.x),
    latitudeDelta: north - south,
    longitudeDelta: size.width * degPerPoint,
  };
}

export function GoogleRouteMap({ size, fit, drawing, pins, highlight, onTap, onZoom }: MapProps): ReactElement {
  const { t } = useLanguage();
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const region = regionOf({ size, fit });
  // Android cannot fit a region before it has both a map and a layout, which come in either order.
  const showAll = (): void => map.current?.animateToRegion(region, 0);

  // Lines take no taps, as iOS would report one at the line's first point. The map's own tap is exact.
  const route = useMemo(
    () =>
      drawing.layers.flatMap(({ light, lines }, layer) =>
        lines.map((line, index) => (
          <Polyline
            key={`${light} ${index}`}
            coordinates={line.map(toLatLng)}
            strokeColor={palette.light[light]}
            strokeWidth={LINE_WIDTH}
            lineCap="butt"
            tappable={false}
            zIndex={2 + layer}
          />
        )),
      ),
    [drawing, palette],
  );

  const tap = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onTap(toSpot({ lat: coordinate.latitude, lng: coordinate.longitude }, fit.centre.x));

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={t("map.description")}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={showAll}
      onLayout={showAll}
      onRegionChangeComplete={({ longitudeDelta }) => longitudeDelta > 0 && onZoom(longitudeDelta / size.width)}
      onPress={tap}
      onPoiClick={tap}
    >
      {pins.map((pin, index) => (
        <Marker
          key={index}
          coordinate={toLatLng(pin.spot)}
          title={pin.title}
          anchor={{ x: 0.5 - pinOffset(pin) / PIN_SIZE, y: 0.5 }}
        >
          <PinBadge pin={pin} />
        </Marker>
      ))}
      {/* Android overwrites a child that is added in the middle, so a new drawing replaces all that follows the pins. */}
      <Fragment key={drawing.degPerPoint}>
        {route}
        {highlight && (
          <Polyline
            coordinates={highlight.map(toLatLng)}
            strokeColor={palette.accent}
            strokeWidth={3 * LINE_WIDTH}
            zIndex={1}
          />
        )}
      </Fragment>
    </MapView>
  );
}
