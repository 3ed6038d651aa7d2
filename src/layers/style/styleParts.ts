import type { Feature, FeatureCollection, GeoJsonProperties, Point } from 'geojson';
import type { ExpressionSpecification, SymbolLayerSpecification } from 'maplibre-gl';

import { COLORS } from '@/constants/theme';
import { toGeoPosition } from '@/domain/geodesy';
import type { Coordinates } from '@/domain/records';
import { MAP_FONTS, type MapStyle } from '@/services/mapView';

import { MAP_COLORS } from './mapColors';

export type Expression = ExpressionSpecification;

export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

export const LABEL_PAINT = {
  'text-color': COLORS.primary,
  'text-halo-color': MAP_COLORS.halo,
  'text-halo-width': 1.6,
} as const;

export function createTextLayout(
  text: Expression,
  size: number,
): NonNullable<SymbolLayerSpecification['layout']> {
  return { 'text-field': text, 'text-font': [MAP_FONTS.text], 'text-size': size };
}

export function matchAny(input: Expression, values: string[] | number[]): Expression {
  return ['in', input, ['literal', values]];
}

/** Matches `type` and its multi-part variant. */
export function matchGeometry(type: 'Polygon' | 'LineString' | 'Point'): Expression {
  return matchAny(['geometry-type'], [type, `Multi${type}`]);
}

export function createPointFeature(
  coordinates: Coordinates,
  properties: GeoJsonProperties,
): Feature<Point> {
  const geometry: Point = { type: 'Point', coordinates: toGeoPosition(coordinates) };
  return { type: 'Feature', geometry, properties };
}

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** Combines `styles`, the first at the bottom. */
export function mergeStyles(styles: MapStyle[]): MapStyle {
  return {
    sources: Object.fromEntries(styles.flatMap(({ sources }) => Object.entries(sources))),
    layers: styles.flatMap(({ layers }) => layers),
  };
}
