import type { Feature } from 'geojson';
import type { LayerSpecification, SourceSpecification } from 'maplibre-gl';

import type { Coordinates } from '@/domain/records';

/** The font stacks in `assets/glyphs/`. A map view can draw no others. */
export const MAP_FONTS = { text: 'Roboto-Bold', icons: 'Ionicons' } as const;

export const MAP_MAX_ZOOM = 20;
export const MAP_FLIGHT_DURATION_MS = 700;

export type StyleLayer = LayerSpecification;
export type StyleSource = SourceSpecification;

/** Sources and layers as the Mapbox style specification defines them, bottom layer first. */
export interface MapStyle {
  sources: Record<string, StyleSource>;
  layers: StyleLayer[];
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapPress {
  coordinates: Coordinates;
  /** Distance from the top of the view, in points. */
  screenY: number;
  getZoom(): Promise<number>;
  /** Returns what the style layers `layerIds` draw within `radius` points, topmost first. */
  queryFeatures(layerIds: string[], radius: number): Promise<Feature[]>;
}

export interface MapViewProps {
  /** A GeoJSON source is reloaded only when the identity of its `data` changes. */
  mapStyle: MapStyle;
  /** The view starts here, and flies there, north up, whenever it receives another object. */
  camera: MapCamera;
  /** Without gestures, the view also has no scale bar or compass. */
  isInteractive: boolean;
  /** Space to keep free of the scale bar, compass and attribution, in points. */
  ornamentInsets?: { top: number; compassTop: number; bottom: number };
  onPress?: (press: MapPress) => void;
  onLongPress?: (coordinates: Coordinates) => void;
}
