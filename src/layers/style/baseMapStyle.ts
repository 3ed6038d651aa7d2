import { COLORS } from '@/constants/theme';
import type { MapStyle, StyleLayer } from '@/services/mapView';

import { MAP_COLORS } from './mapColors';
import {
  createTextLayout,
  LABEL_PAINT,
  matchAny,
  ROUND_LINE_LAYOUT,
  type Expression,
} from './styleParts';

export type BaseMap = 'terrain' | 'satellite';

const TERRAIN_SOURCE_ID = 'terrain';
const SATELLITE_SOURCE_ID = 'satellite';

const ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];
const STREET_CLASSES = ['street', 'street_limited', 'service'];
const FEATURE_CLASS: Expression = ['get', 'class'];
const IS_ROAD = matchAny(FEATURE_CLASS, [...ROAD_CLASSES, ...STREET_CLASSES]);
const IS_INDEX_CONTOUR: Expression = ['>=', ['get', 'index'], 5];

/** Identifies a style layer that draws the tile layer `sourceLayer`. */
function selectTileLayer(
  sourceLayer: string,
  name = sourceLayer,
): { id: string; source: string; 'source-layer': string } {
  return { id: `terrain-${name}`, source: TERRAIN_SOURCE_ID, 'source-layer': sourceLayer };
}

function scaleWithZoom(widthAtZoom10: number, widthAtZoom18: number): Expression {
  return ['interpolate', ['exponential', 1.5], ['zoom'], 10, widthAtZoom10, 18, widthAtZoom18];
}

function createBackground(color: string): StyleLayer {
  return { id: 'background', type: 'background', paint: { 'background-color': color } };
}

const GROUND_LAYERS: StyleLayer[] = [
  {
    ...selectTileLayer('landcover'),
    type: 'fill',
    filter: matchAny(FEATURE_CLASS, ['wood', 'scrub']),
    paint: { 'fill-color': MAP_COLORS.forest, 'fill-opacity': 0.7, 'fill-antialias': false },
  },
  {
    ...selectTileLayer('landuse'),
    type: 'fill',
    filter: matchAny(FEATURE_CLASS, ['wood', 'scrub']),
    paint: { 'fill-color': MAP_COLORS.forest },
  },
  {
    ...selectTileLayer('hillshade'),
    type: 'fill',
    filter: ['==', FEATURE_CLASS, 'shadow'],
    paint: { 'fill-color': MAP_COLORS.hillshade, 'fill-opacity': 0.05, 'fill-antialias': false },
  },
  {
    ...selectTileLayer('contour'),
    type: 'line',
    minzoom: 11,
    paint: {
      'line-color': MAP_COLORS.contour,
      'line-opacity': 0.45,
      'line-width': ['case', IS_INDEX_CONTOUR, 1.1, 0.6],
    },
  },
  {
    ...selectTileLayer('waterway'),
    type: 'line',
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': MAP_COLORS.water, 'line-width': scaleWithZoom(1, 5) },
  },
  { ...selectTileLayer('water'), type: 'fill', paint: { 'fill-color': MAP_COLORS.water } },
  { ...selectTileLayer('building'), type: 'fill', paint: { 'fill-color': MAP_COLORS.building } },
];

const ROAD_LAYERS: StyleLayer[] = [
  {
    ...selectTileLayer('road', 'track'),
    type: 'line',
    filter: matchAny(FEATURE_CLASS, ['track', 'path']),
    paint: {
      'line-color': MAP_COLORS.track,
      'line-dasharray': [3, 1.5],
      'line-width': scaleWithZoom(1, 3),
    },
  },
  {
    ...selectTileLayer('road', 'road-casing'),
    type: 'line',
    filter: IS_ROAD,
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': MAP_COLORS.roadCasing, 'line-width': scaleWithZoom(2, 16) },
  },
  {
    ...selectTileLayer('road'),
    type: 'line',
    filter: IS_ROAD,
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': MAP_COLORS.road, 'line-width': scaleWithZoom(1, 13) },
  },
];

const LABEL_LAYERS: StyleLayer[] = [
  {
    ...selectTileLayer('contour', 'contour-label'),
    type: 'symbol',
    minzoom: 13,
    filter: IS_INDEX_CONTOUR,
    layout: {
      ...createTextLayout(['concat', ['get', 'ele'], ' m'], 12),
      'symbol-placement': 'line',
    },
    paint: { ...LABEL_PAINT, 'text-color': MAP_COLORS.track },
  },
  {
    ...selectTileLayer('place_label'),
    type: 'symbol',
    layout: { ...createTextLayout(['get', 'name'], 13), 'text-padding': 16 },
    paint: { ...LABEL_PAINT, 'text-color': COLORS.textSecondary },
  },
];

/**
 * The base maps are Mapbox tilesets and not Mapbox styles. Tiles that cannot be loaded leave the
 * background visible, whereas a style that cannot be loaded hides everything above it too.
 */
export const BASE_MAP_STYLES: Record<BaseMap, MapStyle> = {
  terrain: {
    sources: {
      [TERRAIN_SOURCE_ID]: {
        type: 'vector',
        url: 'mapbox://mapbox.mapbox-streets-v8,mapbox.mapbox-terrain-v2',
      },
    },
    layers: [createBackground(MAP_COLORS.land), ...GROUND_LAYERS, ...ROAD_LAYERS, ...LABEL_LAYERS],
  },
  satellite: {
    sources: {
      [SATELLITE_SOURCE_ID]: { type: 'raster', url: 'mapbox://mapbox.satellite', tileSize: 256 },
    },
    layers: [
      createBackground(MAP_COLORS.satelliteBackground),
      { id: 'satellite', type: 'raster', source: SATELLITE_SOURCE_ID },
    ],
  },
};
