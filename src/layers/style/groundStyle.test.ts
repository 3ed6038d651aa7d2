import { expression, featureFilter, latest, validate } from '@mapbox/mapbox-gl-style-spec';
import * as fc from 'fast-check';

import { buildLayer } from '@dev/testing/layerBuilders';

import { buildGroundStyle } from './groundStyle';
import { DEFAULT_FEATURE_COLORS } from './mapColors';
import { buildFieldPointStyle, buildPinStyle, buildStackStyle } from './markerStyle';
import { mergeStyles } from './styleParts';
import { buildUserPositionStyle } from './userPositionStyle';

const POSITION = { lat: 40.6, lng: 31.6, accuracyM: 4 };
const FOLDERS = [
  { name: 'North', parent: -1, itemCount: 2, isInitiallyVisible: true },
  { name: 'Ridge', parent: 0, itemCount: 1, isInitiallyVisible: true },
  { name: 'South', parent: -1, itemCount: 1, isInitiallyVisible: true },
];
const OVERLAY = {
  name: 'Scan',
  folder: 1,
  fileName: 'overlay-0.png',
  opacity: 0.8,
  corners: [
    [31.6, 40.61],
    [31.61, 40.61],
    [31.61, 40.6],
    [31.6, 40.6],
  ],
};

const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const opacityArbitrary = fc.nat(255).map((value) => value / 255);
const styleArbitrary = fc.record(
  {
    stroke: colorArbitrary,
    strokeOpacity: opacityArbitrary,
    strokeWidth: fc.nat(12),
    fill: colorArbitrary,
    fillOpacity: opacityArbitrary,
    hasOutline: fc.boolean(),
    hasIcon: fc.boolean(),
    pointColor: colorArbitrary,
  },
  { requiredKeys: [] },
);

function buildStyle(...layers) {
  return buildGroundStyle({ baseMap: 'terrain', layers });
}

function findStyleLayer(layer, idSuffix) {
  return buildStyle(layer).layers.find(({ id }) => id === `${layer.id}-${idSuffix}`);
}

function evaluatePaint(styleLayer, property, styleIndex) {
  const value = styleLayer.paint[property];
  if (!Array.isArray(value)) return value;
  const specification = latest[`paint_${styleLayer.type}`][property];
  const compiled = expression.createPropertyExpression(value, specification).value;
  return compiled.evaluate({ zoom: 12 }, { properties: { style: styleIndex } });
}

test.each(['terrain', 'satellite'])(
  'any %s map is valid by the Mapbox specification',
  (baseMap) => {
    const stylesArbitrary = fc.array(styleArbitrary, { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(stylesArbitrary, fc.subarray([0, 1, 2]), (styles, disabledFolders) => {
        const layer = buildLayer({
          content: { styles, folders: FOLDERS, overlays: [OVERLAY] },
          settings: { disabledFolders },
        });
        const mapStyle = mergeStyles([
          buildGroundStyle({ baseMap, layers: [layer, buildLayer({ id: 'roads' })] }),
          buildFieldPointStyle([]),
          buildStackStyle([], () => false),
          buildPinStyle(POSITION, '#000000'),
          buildUserPositionStyle(POSITION),
        ]);
        const glyphs = 'file:///glyphs/{fontstack}/{range}.pbf';
        expect(validate({ version: 8, glyphs, ...mapStyle })).toEqual([]);
      }),
      { seed: 1, numRuns: 20 },
    );
  },
);

test('each feature gets the width of its own style', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1 }), (widths) => {
      const styles = widths.map((strokeWidth) => ({ strokeWidth }));
      const line = findStyleLayer(buildLayer({ content: { styles } }), 'line');
      expect(widths.map((_, index) => evaluatePaint(line, 'line-width', index))).toEqual(widths);
    }),
    { seed: 1 },
  );
});

test('an unstyled polygon gets a translucent default fill', () => {
  expect(findStyleLayer(buildLayer(), 'polygon').paint).toEqual({
    'fill-color': DEFAULT_FEATURE_COLORS.polygon,
    'fill-opacity': 0.14,
  });
});

test('the user’s colour replaces the file’s, and the user’s opacity multiplies the file’s', () => {
  const layer = buildLayer({
    content: { styles: [{ fill: '#ff0000', fillOpacity: 0.5 }] },
    settings: { colorOverride: '#0000ff', opacity: 0.5 },
  });
  expect(findStyleLayer(layer, 'polygon').paint).toEqual({
    'fill-color': '#0000ff',
    'fill-opacity': 0.25,
  });
});

test('a style without outlines still draws its lines', () => {
  const layer = buildLayer({ content: { styles: [{ hasOutline: false }] } });
  expect(findStyleLayer(layer, 'outline').paint['line-opacity']).toBe(0);
  expect(findStyleLayer(layer, 'line').paint['line-opacity']).toBe(1);
});

test.each([
  ['#ffffff', true],
  ['#ffff00', true],
  ['#006400', false],
])('an outline of colour %s has a dark casing: %s', (stroke, hasCasing) => {
  const layer = buildLayer({ content: { styles: [{ stroke }] } });
  expect(findStyleLayer(layer, 'outline-casing') !== undefined).toBe(hasCasing);
});

test('a switched-off folder hides its features and those of its subfolders', () => {
  const layer = buildLayer({ content: { folders: FOLDERS }, settings: { disabledFolders: [0] } });
  const { filter } = featureFilter(findStyleLayer(layer, 'polygon').filter);
  const drawnFolders = [-1, 0, 1, 2].filter((folder) =>
    filter({ zoom: 12 }, { type: 'Polygon', properties: { folder } }),
  );
  expect(drawnFolders).toEqual([-1, 2]);
});

test('a switched-off folder hides its overlays', () => {
  const content = { folders: FOLDERS, overlays: [OVERLAY] };
  expect(findStyleLayer(buildLayer({ content }), 'overlay-0')).toBeDefined();
  const layer = buildLayer({ content, settings: { disabledFolders: [0] } });
  expect(findStyleLayer(layer, 'overlay-0')).toBeUndefined();
});

test.each([
  [40, 0],
  [15_000, 11],
])('a district of %i polygons is labelled from zoom %i', (polygon, expectedZoom) => {
  const content = { bounds: [31, 40, 31.5, 40.5], featureCounts: { polygon, line: 0, point: 0 } };
  expect(findStyleLayer(buildLayer({ content }), 'labels').minzoom).toBe(expectedZoom);
});

test('a hidden layer adds nothing to the map', () => {
  expect(buildStyle(buildLayer({ settings: { isVisible: false } }))).toEqual(buildStyle());
});

test('the first layer is drawn over the second, and all labels over all shapes', () => {
  const { layers } = buildStyle(buildLayer({ id: 'top' }), buildLayer({ id: 'bottom' }));
  expect(layers.map(({ id }) => id).filter((id) => /-(polygon|labels)$/.test(id))).toEqual([
    'bottom-polygon',
    'top-polygon',
    'bottom-labels',
    'top-labels',
  ]);
});

test('no text shares a GeoJSON source with a shape or a marker', () => {
  const { layers, sources } = mergeStyles([
    buildStyle(buildLayer()),
    buildFieldPointStyle([]),
    buildStackStyle([], () => false),
  ]);
  const localLayers = layers.filter(({ source }) => sources[source]?.type === 'geojson');
  const textSources = localLayers
    .filter(({ type }) => type === 'symbol')
    .map(({ source }) => source);
  const sharingLayers = localLayers.filter(
    ({ type, source }) => type !== 'symbol' && textSources.includes(source),
  );
  expect(sharingLayers).toEqual([]);
});
