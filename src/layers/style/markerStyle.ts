import type { FeatureCollection } from 'geojson';

import { PRODUCT_COLORS, PRODUCT_LABELS } from '@/constants/products';
import { COLORS } from '@/constants/theme';
import type { Coordinates, FieldPoint, Stack } from '@/domain/records';
import { MAP_FONTS, type MapStyle, type StyleLayer } from '@/services/mapView';

import { MAP_COLORS } from './mapColors';
import {
  createCollection,
  createPointFeature,
  createTextLayout,
  LABEL_PAINT,
  type Expression,
} from './styleParts';

export const MARKER_LAYER_IDS = {
  clusters: 'stack-clusters',
  stacks: 'stack-markers',
  fieldPoints: 'field-point-markers',
} as const;

export const MARKER_RADIUS = 11;

const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 26, clusterMaxZoom: 14 };
const CAPTION_MIN_ZOOM = 14;
const SHIPPED_OPACITY = 0.45;
const FLAG_GLYPH = '\uF310';
const CLUSTER_SIZE: Expression = ['get', 'point_count'];
const IS_CLUSTER: Expression = ['has', 'point_count'];
const MARKER_OUTLINE = { 'circle-stroke-width': 2.5, 'circle-stroke-color': MAP_COLORS.halo };

function createCaptionLayer(id: string, source: string): StyleLayer {
  return {
    id,
    source,
    type: 'symbol',
    minzoom: CAPTION_MIN_ZOOM,
    filter: ['has', 'caption'],
    layout: {
      ...createTextLayout(['get', 'caption'], 12),
      'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
      'text-radial-offset': 1.35,
    },
    paint: { ...LABEL_PAINT, 'text-color': COLORS.text },
  };
}

const STACK_LAYERS: StyleLayer[] = [
  createCaptionLayer('stack-captions', 'stack-labels'),
  {
    id: MARKER_LAYER_IDS.stacks,
    source: 'stacks',
    type: 'circle',
    filter: ['!', IS_CLUSTER],
    layout: { 'circle-sort-key': ['get', 'order'] },
    paint: {
      ...MARKER_OUTLINE,
      'circle-radius': MARKER_RADIUS,
      'circle-color': ['get', 'color'],
      'circle-opacity': ['get', 'opacity'],
    },
  },
  {
    id: 'stack-initials',
    source: 'stack-labels',
    type: 'symbol',
    filter: ['!', IS_CLUSTER],
    layout: {
      ...createTextLayout(['get', 'initial'], 13),
      // Of markers that overlap, only the top one shows its initial.
      'symbol-sort-key': ['-', 0, ['get', 'order']],
      'text-line-height': 1,
      'text-padding': 1,
    },
    paint: { 'text-color': COLORS.onPrimary },
  },
  {
    id: MARKER_LAYER_IDS.clusters,
    source: 'stacks',
    type: 'circle',
    filter: IS_CLUSTER,
    paint: {
      ...MARKER_OUTLINE,
      'circle-radius': ['step', CLUSTER_SIZE, 14, 10, 16, 100, 19],
      'circle-color': COLORS.primary,
    },
  },
  {
    id: 'stack-cluster-sizes',
    source: 'stack-labels',
    type: 'symbol',
    filter: IS_CLUSTER,
    layout: {
      ...createTextLayout(['to-string', ['get', 'point_count_abbreviated']], 13),
      'text-allow-overlap': true,
      'text-padding': 4,
    },
    paint: { 'text-color': COLORS.onPrimary },
  },
];

const FIELD_POINT_LAYERS: StyleLayer[] = [
  createCaptionLayer('field-point-captions', 'field-point-labels'),
  {
    id: MARKER_LAYER_IDS.fieldPoints,
    source: 'field-points',
    type: 'circle',
    paint: {
      'circle-radius': MARKER_RADIUS,
      'circle-color': COLORS.surface,
      'circle-stroke-width': 2,
      'circle-stroke-color': COLORS.primary,
    },
  },
  {
    id: 'field-point-symbols',
    source: 'field-point-labels',
    type: 'symbol',
    layout: {
      'text-field': FLAG_GLYPH,
      'text-font': [MAP_FONTS.icons],
      'text-size': 13,
      'text-offset': [0.04, 0.14],
      'text-allow-overlap': true,
      'text-padding': 4,
    },
    paint: { 'text-color': COLORS.primary },
  },
];

function createStackPoints(
  stacks: readonly Stack[],
  isShipped: (stackId: string) => boolean,
): FeatureCollection {
  const points = stacks.flatMap(({ id, number, productType, position }, order) => {
    if (!position) return [];
    return createPointFeature(position, {
      collection: 'stacks',
      id,
      order,
      caption: number,
      initial: PRODUCT_LABELS[productType].charAt(0),
      color: PRODUCT_COLORS[productType],
      opacity: isShipped(id) ? SHIPPED_OPACITY : 1,
    });
  });
  return createCollection(points);
}

/** Text has a second source of the same points, so that markers draw even if glyphs fail. */
export function buildStackStyle(
  stacks: readonly Stack[],
  isShipped: (stackId: string) => boolean,
): MapStyle {
  const data = createStackPoints(stacks, isShipped);
  const source = { type: 'geojson', data, ...CLUSTER_OPTIONS } as const;
  return { sources: { stacks: source, 'stack-labels': source }, layers: STACK_LAYERS };
}

export function buildFieldPointStyle(fieldPoints: readonly FieldPoint[]): MapStyle {
  const data = createCollection(
    fieldPoints.map(({ id, label, position }) =>
      createPointFeature(position, { collection: 'fieldPoints', id, caption: label }),
    ),
  );
  const source = { type: 'geojson', data } as const;
  return {
    sources: { 'field-points': source, 'field-point-labels': source },
    layers: FIELD_POINT_LAYERS,
  };
}

/** Marks the one position that a mini map is about. */
export function buildPinStyle(coordinates: Coordinates, color: string): MapStyle {
  const data = createCollection([createPointFeature(coordinates, {})]);
  const paint = { ...MARKER_OUTLINE, 'circle-radius': MARKER_RADIUS, 'circle-color': color };
  return {
    sources: { pin: { type: 'geojson', data } },
    layers: [{ id: 'pin', source: 'pin', type: 'circle', paint }],
  };
}
