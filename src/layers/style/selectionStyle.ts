import type { FeatureGeometry } from '@/layers/layerTypes';
import type { MapStyle } from '@/services/mapView';

import { MAP_COLORS } from './mapColors';
import { createCollection, matchGeometry, ROUND_LINE_LAYOUT } from './styleParts';

const SELECTION_SOURCE_ID = 'selection';

/** Highlights `geometries` from a source of their own, so that no layer's tiles are rebuilt. */
export function buildSelectionStyle(geometries: readonly FeatureGeometry[]): MapStyle {
  const source = SELECTION_SOURCE_ID;
  const data = createCollection(
    geometries.map((geometry) => ({ type: 'Feature', geometry, properties: {} })),
  );
  return {
    sources: { [source]: { type: 'geojson', data } },
    layers: [
      {
        id: 'selection-fill',
        source,
        type: 'fill',
        filter: matchGeometry('Polygon'),
        paint: { 'fill-color': MAP_COLORS.selectionFill, 'fill-opacity': 0.35 },
      },
      {
        id: 'selection-glow',
        source,
        type: 'line',
        filter: matchGeometry('LineString'),
        layout: ROUND_LINE_LAYOUT,
        paint: { 'line-color': MAP_COLORS.selectionFill, 'line-opacity': 0.55, 'line-width': 14 },
      },
      {
        id: 'selection-outline',
        source,
        type: 'line',
        layout: ROUND_LINE_LAYOUT,
        paint: { 'line-color': MAP_COLORS.selectionOutline, 'line-width': 3.5 },
      },
      {
        id: 'selection-point',
        source,
        type: 'circle',
        filter: matchGeometry('Point'),
        paint: {
          'circle-radius': 13,
          'circle-color': MAP_COLORS.selectionFill,
          'circle-opacity': 0.35,
          'circle-stroke-width': 3,
          'circle-stroke-color': MAP_COLORS.selectionOutline,
        },
      },
    ],
  };
}
