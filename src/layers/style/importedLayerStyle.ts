import { getHiddenFolders } from '@/layers/layerFolders';
import type { FeatureKind, Layer } from '@/layers/layerTypes';
import type { MapStyle, StyleLayer } from '@/services/mapView';

import { resolveFeaturePaint, selectByStyle, type StrokePaint } from './featurePaint';
import { getFittingZoom } from './mapCamera';
import { getCasingColor, isLightColor } from './mapColors';
import {
  createTextLayout,
  LABEL_PAINT,
  matchAny,
  matchGeometry,
  mergeStyles,
  ROUND_LINE_LAYOUT,
  type Expression,
} from './styleParts';

const MAX_ALWAYS_LABELLED_COUNT = 500;
const MIN_LABELLED_FEATURE_SIZE = 20;
const CASING_WIDTH = 1;
const CASING_OPACITY = 0.7;
const POINT_RADIUS: Expression = ['interpolate', ['linear'], ['zoom'], 6, 3, 14, 5.5];

/** Returns the id of the style layer that draws, and reports taps on, features of `kind`. */
export function getStyleLayerId(layerId: string, kind: FeatureKind): string {
  return `${layerId}-${kind}`;
}

function getLayerHiddenFolders({ content, settings }: Layer): Set<number> {
  return getHiddenFolders(content.folders, settings.disabledFolders);
}

function createFilter(layer: Layer, condition: Expression): Expression {
  const hiddenFolders = [...getLayerHiddenFolders(layer)];
  if (hiddenFolders.length === 0) return condition;
  return ['all', condition, ['!', matchAny(['get', 'folder'], hiddenFolders)]];
}

function createCasing({ color, opacity, width }: StrokePaint): StrokePaint {
  return {
    color: getCasingColor(color),
    // Squared, so that the edge of a faint line does not outshine the line.
    opacity: opacity ** 2 * CASING_OPACITY,
    width: width + 2 * CASING_WIDTH,
  };
}

function createStrokeLayer(
  id: string,
  selection: { source: string; filter: Expression },
  strokes: StrokePaint[],
): StyleLayer {
  return {
    id,
    ...selection,
    type: 'line',
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': selectByStyle(strokes, ({ color }) => color),
      'line-opacity': selectByStyle(strokes, ({ opacity }) => opacity),
      'line-width': selectByStyle(strokes, ({ width }) => width),
    },
  };
}

function buildOverlayStyle(layer: Layer): MapStyle {
  const hiddenFolders = getLayerHiddenFolders(layer);
  const overlayStyles = layer.content.overlays.flatMap((overlay, index): MapStyle[] => {
    if (hiddenFolders.has(overlay.folder)) return [];
    const id = `${layer.id}-overlay-${index}`;
    const url = layer.uris.overlays[index]!;
    const paint = { 'raster-opacity': overlay.opacity * layer.settings.opacity };
    return [
      {
        sources: { [id]: { type: 'image', url, coordinates: overlay.corners } },
        layers: [{ id, type: 'raster', source: id, paint }],
      },
    ];
  });
  return mergeStyles(overlayStyles);
}

/** Returns the layer's overlays, polygons, lines and points, in that order. */
export function buildShapeStyle(layer: Layer): MapStyle {
  const source = `${layer.id}-shapes`;
  const paints = layer.content.styles.map((style) => resolveFeaturePaint(style, layer.settings));
  const polygons = { source, filter: createFilter(layer, matchGeometry('Polygon')) };
  const lines = { source, filter: createFilter(layer, matchGeometry('LineString')) };
  const outlineStrokes = paints.map(({ outline }) => outline);
  const lineStrokes = paints.map(({ line }) => line);
  // White and yellow outlines are made for satellite imagery, and vanish on the terrain map.
  const outlineCasings = outlineStrokes.map((stroke) =>
    createCasing(isLightColor(stroke.color) ? stroke : { ...stroke, opacity: 0 }),
  );
  const hasOutlineCasing = outlineCasings.some(({ opacity }) => opacity > 0);
  const pointOpacity = selectByStyle(paints, ({ point }) => point.opacity);

  const layers: StyleLayer[] = [
    {
      id: getStyleLayerId(layer.id, 'polygon'),
      ...polygons,
      type: 'fill',
      paint: {
        'fill-color': selectByStyle(paints, ({ fill }) => fill.color),
        'fill-opacity': selectByStyle(paints, ({ fill }) => fill.opacity),
      },
    },
    ...(hasOutlineCasing
      ? [createStrokeLayer(`${layer.id}-outline-casing`, polygons, outlineCasings)]
      : []),
    createStrokeLayer(`${layer.id}-outline`, polygons, outlineStrokes),
    createStrokeLayer(`${layer.id}-line-casing`, lines, lineStrokes.map(createCasing)),
    createStrokeLayer(getStyleLayerId(layer.id, 'line'), lines, lineStrokes),
    {
      id: getStyleLayerId(layer.id, 'point'),
      source,
      filter: createFilter(layer, matchGeometry('Point')),
      type: 'circle',
      paint: {
        'circle-radius': POINT_RADIUS,
        'circle-color': selectByStyle(paints, ({ point }) => point.color),
        'circle-opacity': pointOpacity,
        'circle-stroke-width': 1.2,
        'circle-stroke-color': selectByStyle(paints, ({ point }) => getCasingColor(point.color)),
        'circle-stroke-opacity': pointOpacity,
      },
    },
  ];
  return mergeStyles([
    buildOverlayStyle(layer),
    { sources: { [source]: { type: 'geojson', data: layer.uris.shapes } }, layers },
  ]);
}

/**
 * Returns the zoom at which a large layer's features are far enough apart to label. Below it, one
 * tile would lay out thousands of labels, to show a few that name nothing visible.
 */
function getLabelMinZoom({ content: { bounds, featureCounts } }: Layer): number {
  const featureCount = featureCounts.polygon + featureCounts.line + featureCounts.point;
  if (featureCount <= MAX_ALWAYS_LABELLED_COUNT) return 0;
  const size = MIN_LABELLED_FEATURE_SIZE * Math.sqrt(featureCount);
  return Math.floor(getFittingZoom(bounds, size, size));
}

/** Labels have their own source, because a glyph that fails to load hides its whole source. */
export function buildLabelStyle(layer: Layer): MapStyle {
  const { labelKey } = layer.settings;
  if (labelKey === null) return mergeStyles([]);
  const id = `${layer.id}-labels`;
  const kind: Expression = ['get', 'kind'];
  const labels: StyleLayer = {
    id,
    source: id,
    type: 'symbol',
    minzoom: getLabelMinZoom(layer),
    filter: createFilter(layer, ['has', labelKey]),
    layout: {
      ...createTextLayout(['to-string', ['get', labelKey]], 12),
      'text-size': ['match', kind, 'polygon', 15, 12],
      'text-anchor': ['match', kind, 'polygon', 'center', 'top'],
      'text-radial-offset': ['match', kind, 'polygon', 0, 0.7],
      'text-padding': 4,
    },
    paint: LABEL_PAINT,
  };
  return { sources: { [id]: { type: 'geojson', data: layer.uris.labels } }, layers: [labels] };
}
