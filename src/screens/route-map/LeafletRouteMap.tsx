import "leaflet/dist/leaflet.css";
import { divIcon, type DivIcon, type LatLngTuple } from "leaflet";
import { useMemo, type ReactElement } from "react";
import { MapContainer, Marker, Pane, Polyline, useMapEvents, ZoomControl } from "react-leaflet";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { useLanguage } from "@/i18n";
import { usePalette, type Palette } from "@/theme/palette";
import { LINE_WIDTH, toPosition, toSpot, type Spot } from "./drawing";
import type { MapPin, MapProps } from "./mapParts";
import { PIN_SIZE, pinLook, pinOffset } from "./PinBadge";

/** Leaflet's own lines lie at 400. */
const UNDER_THE_ROUTE = { zIndex: 390 };
/** At zoom 0 the world is 256 points wide. */
const DEG_PER_POINT_AT_0 = 360 / 256;

function toTuple(spot: Spot): LatLngTuple {
  const { lat, lng } = toPosition(spot);
  return [lat, lng];
}

function iconOf(pin: MapPin, palette: Palette): DivIcon {
  const badge = Object.assign(document.createElement("div"), { textContent: pin.mark });
  const inner = `${PIN_SIZE - 4}px`;
  const shape = {
    width: inner,
    font: `700 12px/${inner} system-ui`,
    textAlign: "center",
    border: "2px solid",
    borderRadius: "50%",
  };
  Object.assign(badge.style, shape, pinLook(pin, palette));
  return divIcon({
    html: badge,
    className: "route-pin",
    iconSize: [PIN_SIZE, PIN_SIZE],
    iconAnchor: [PIN_SIZE / 2 - pinOffset(pin), PIN_SIZE / 2],
  });
}

function Events({ fit, onTap, onZoom }: Pick<MapProps, "fit" | "onTap" | "onZoom">): null {
  const map = useMapEvents({
    click: ({ latlng }) => onTap(toSpot(latlng, fit.centre.x)),
    zoomend: () => onZoom(DEG_PER_POINT_AT_0 / 2 ** map.getZoom()),
  });
  return null;
}

/** It has no tile layer, so it asks no host for anything. */
export function LeafletRouteMap({ fit, drawing, pins, highlight, onTap, onZoom }: MapProps): ReactElement {
  const { t } = useLanguage();
  const palette = usePalette();

  // Square ends, or on a winding road the colour drawn last would spread over the others.
  const route = useMemo(
    () =>
      drawing.layers.map(({ light, lines }) => (
        // A new key for each scale, as Leaflet paints lines in the order in which they were added.
        <Polyline
          key={`${light} ${drawing.degPerPoint}`}
          positions={lines.map((line) => line.map(toTuple))}
          smoothFactor={0}
          interactive={false}
          pathOptions={{ color: palette.light[light], weight: LINE_WIDTH, lineCap: "butt" }}
        />
      )),
    [drawing, palette],
  );
  const markers = useMemo(
    () =>
      pins.map((pin, index) => (
        <Marker
          key={index}
          position={toTuple(pin.spot)}
          icon={iconOf(pin, palette)}
          interactive={false}
          keyboard={false}
        />
      )),
    [pins, palette],
  );

  return (
    <div role="region" aria-label={t("map.description")} style={{ position: "absolute", inset: 0, zIndex: 0 }}>
      <MapContainer
        center={toTuple(fit.centre)}
        zoom={Math.log2(DEG_PER_POINT_AT_0 / fit.degPerPoint)}
        zoomSnap={0}
        maxZoom={18}
        zoomControl={false}
        attributionControl={false}
        style={{ height: "100%", background: "none" }}
      >
        <Events {...{ fit, onTap, onZoom }} />
        <Pane name="highlight" style={UNDER_THE_ROUTE}>
          {highlight && (
            <Polyline
              positions={highlight.map(toTuple)}
              interactive={false}
              pathOptions={{ color: palette.accent, weight: 3 * LINE_WIDTH }}
            />
          )}
        </Pane>
        {route}
        <AfterFirstPaint>
          {markers}
          <ZoomControl zoomInTitle={t("map.zoomIn")} zoomOutTitle={t("map.zoomOut")} />
        </AfterFirstPaint>
      </MapContainer>
    </div>
  );
}
