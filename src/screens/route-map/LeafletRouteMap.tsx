import "leaflet/dist/leaflet.css";
import type { LatLngTuple } from "leaflet";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CircleMarker, MapContainer, Pane, Polyline, Tooltip, useMapEvent, ZoomControl } from "react-leaflet";
import { LIGHTS } from "@/components/LightStrip";
import { usePalette } from "@/theme/palette";
import type { Position } from "@/types/trip";
import { boundsOf, unwrapLng, type MapPin, type MapProps } from "./drawing";
import { pinLook } from "./pinLook";

/** Leaflet's own lines lie at 400. */
const UNDER_THE_ROUTE = { zIndex: 390 };

const toTuple = ({ lat, lng }: Position, pins: MapPin[]): LatLngTuple => [lat, unwrapLng(lng, pins)];

function Taps({ onTap }: Pick<MapProps, "onTap">): null {
  useMapEvent("click", ({ latlng }) => onTap(latlng));
  return null;
}

/** It has no tile layer, so it asks no host for anything. */
export function LeafletRouteMap({ lines, pins, highlight, onTap }: MapProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { south, west, north, east } = useMemo(() => boundsOf({ lines, pins }), [lines, pins]);

  // Square ends, or on a winding road the colour drawn last would spread over the others.
  const route = useMemo(
    () =>
      LIGHTS.map((light) => {
        const positions = lines.flatMap((line) =>
          line.light === light ? [line.points.map((point) => toTuple(point, pins))] : [],
        );
        return (
          positions.length > 0 && (
            <Polyline
              key={light}
              positions={positions}
              pathOptions={{ color: palette.light[light], weight: 6, lineCap: "butt" }}
            />
          )
        );
      }),
    [lines, pins, palette],
  );

  return (
    <div role="region" aria-label={t("map.description")} style={{ position: "absolute", inset: 0 }}>
      <MapContainer
        bounds={[
          [south, west],
          [north, east],
        ]}
        boundsOptions={{ padding: [64, 56] }}
        zoomSnap={0.25}
        maxZoom={18}
        zoomControl={false}
        attributionControl={false}
        style={{ height: "100%", background: "none" }}
      >
        <ZoomControl zoomInTitle={t("map.zoomIn")} zoomOutTitle={t("map.zoomOut")} />
        <Taps onTap={onTap} />
        <Pane name="highlight" style={UNDER_THE_ROUTE}>
          {highlight && (
            <Polyline
              positions={highlight.map((point) => toTuple(point, pins))}
              pathOptions={{ color: palette.accent, weight: 16 }}
            />
          )}
        </Pane>
        {route}
        {pins.map(({ kind, title, position }, index) => {
          const { radius, fill, stroke } = pinLook(kind, palette);
          // The label points away from the middle, so that it hides less of the route.
          const isLow = position.lat < (south + north) / 2;
          const pathOptions = { color: stroke, weight: 3, fillColor: fill, fillOpacity: 1 };
          return (
            <CircleMarker key={index} center={toTuple(position, pins)} radius={radius} pathOptions={pathOptions}>
              {/* As a React child the name stays text; Leaflet would read a string as HTML. */}
              <Tooltip permanent={kind !== "stop"} direction={isLow ? "bottom" : "top"} offset={[0, isLow ? 8 : -8]}>
                <span>{title}</span>
              </Tooltip>
            </CircleMarker>
          );
        })}
      </MapContainer>
    </div>
  );
}
