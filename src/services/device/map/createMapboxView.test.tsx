import '@rnmapbox/maps/setup-jest';

import { Camera, MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { buildGroundStyle } from '@/layers/style/groundStyle';
import { buildFieldPointStyle, buildStackStyle } from '@/layers/style/markerStyle';
import { mergeStyles } from '@/layers/style/styleParts';
import { buildUserPositionStyle } from '@/layers/style/userPositionStyle';
import { buildLayer } from '@dev/testing/layerBuilders';

import { createMapboxView } from './createMapboxView';
import { installGlyphs } from './installGlyphs';

jest.mock('./installGlyphs', () => ({
  getGlyphsUrl: () => 'file:///documents/map-glyphs/{fontstack}/{range}.pbf',
  installGlyphs: jest.fn(async () => {}),
}));

const CAMERA = { center: { lat: 40.6, lng: 31.6 }, zoom: 14 };
const PRESS = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [31.6, 40.6] },
  properties: { screenPointX: 100, screenPointY: 300 },
};
const STACK_STYLE = buildStackStyle([], () => false);
const plan = buildLayer({ id: 'plan' });
const roads = buildLayer({ id: 'roads' });

function buildMapStyle(layers, { baseMap = 'terrain', position = null } = {}) {
  return mergeStyles([
    buildGroundStyle({ baseMap, layers }),
    buildFieldPointStyle([]),
    STACK_STYLE,
    buildUserPositionStyle(position),
  ]);
}

async function renderMap(initialProps = {}) {
  const MapboxView = createMapboxView('pk.test');
  const props = {
    mapStyle: buildMapStyle([plan]),
    camera: CAMERA,
    isInteractive: true,
    ...initialProps,
  };
  render(<MapboxView {...props} />);
  await act(async () => {});
  const layout = { width: 390, height: 780 };
  fireEvent(screen.UNSAFE_getByType(MapView).children[0], 'layout', { nativeEvent: { layout } });
  await act(async () => {});
  return (changes) => act(async () => screen.rerender(<MapboxView {...props} {...changes} />));
}

function findNativeViews(typePattern) {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && typePattern.test(type),
  );
}

function getNativeLayers() {
  return findNativeViews(/^RNMBX.*Layer$/);
}

/** Returns the ids in Mapbox's order: surviving layers stay put, and new ones go on top. */
function getNativeOrder(previousLayers) {
  const layers = getNativeLayers();
  const survivors = previousLayers.filter((layer) => layers.includes(layer));
  const additions = layers.filter((layer) => !previousLayers.includes(layer));
  return [...survivors, ...additions].map(({ props }) => props.id);
}

test('a blank access token is refused before Android can crash on it', () => {
  expect(() => createMapboxView(' ')).toThrow('accessToken must not be blank');
});

test('the root style needs nothing from the network', async () => {
  await renderMap();
  expect(JSON.parse(findNativeViews(/^RNMBXMapView$/)[0].props.styleURL)).toEqual({
    version: 8,
    glyphs: 'file:///documents/map-glyphs/{fontstack}/{range}.pbf',
    sources: {},
    layers: [],
  });
});

test('the map still opens if the glyphs cannot be installed', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  installGlyphs.mockRejectedValueOnce(new Error('No space left on device'));
  await renderMap();
  expect(warn).toHaveBeenCalledTimes(1);
  expect(getNativeLayers().map(({ props }) => props.id)).toContain('stack-markers');
});

test.each(['terrain', 'satellite'])('every layer of the %s map reaches Mapbox', async (baseMap) => {
  const mapStyle = buildMapStyle([plan], { baseMap });
  await renderMap({ mapStyle });
  expect(getNativeOrder([])).toEqual(mapStyle.layers.map(({ id }) => id));
});

test('an imported layer reaches Mapbox as file URLs', async () => {
  const corners = [
    [31, 41],
    [32, 41],
    [32, 40],
    [31, 40],
  ];
  const overlays = [{ name: 'Scan', folder: -1, fileName: 'scan.png', opacity: 1, corners }];
  const layer = buildLayer({ content: { overlays } });
  await renderMap({ mapStyle: buildMapStyle([layer]) });
  const urls = findNativeViews(/^RNMBX(Shape|Image)Source$/).flatMap(
    ({ props }) => props.url ?? [],
  );
  expect(urls).toEqual([layer.uris.labels, layer.uris.overlays[0], layer.uris.shapes]);
});

test.each([
  ['adding a layer', buildMapStyle([buildLayer({ id: 'new' }), plan, roads])],
  ['reordering layers', buildMapStyle([roads, plan])],
  ['switching the base map', buildMapStyle([plan, roads], { baseMap: 'satellite' })],
])('%s keeps the drawing order, with markers on top', async (_, mapStyle) => {
  const updateMap = await renderMap({ mapStyle: buildMapStyle([plan, roads]) });
  const previousLayers = getNativeLayers();
  await updateMap({ mapStyle });
  expect(getNativeOrder(previousLayers)).toEqual(mapStyle.layers.map(({ id }) => id));
});

test('reordering layers reloads no source', async () => {
  const updateMap = await renderMap({ mapStyle: buildMapStyle([plan, roads]) });
  const sources = findNativeViews(/Source$/);
  await updateMap({ mapStyle: buildMapStyle([roads, plan]) });
  expect(findNativeViews(/Source$/).every((source, index) => source === sources[index])).toBe(true);
});

test('a GPS fix serializes only the user’s position', async () => {
  const updateMap = await renderMap({ mapStyle: buildMapStyle([plan]) });
  const renderSource = jest.spyOn(ShapeSource.prototype, 'render');
  const position = { ...CAMERA.center, accuracyM: 4 };
  await updateMap({ mapStyle: buildMapStyle([plan], { position }) });
  const renderedIds = renderSource.mock.contexts.map(({ props }) => props.id);
  expect(renderedIds).toContain('user-position');
  expect(renderedIds).not.toContain('stacks');
  renderSource.mockRestore();
});

test('the map starts at the first camera and flies to the next', async () => {
  const updateMap = await renderMap();
  const cameraElement = screen.UNSAFE_getByType(Camera.type);
  expect(cameraElement.props.defaultSettings).toMatchObject({ centerCoordinate: [31.6, 40.6] });
  await updateMap({ camera: { center: { lat: 41, lng: 32 }, zoom: 9 } });
  const [, stop] = NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall;
  expect(stop).toMatchObject({ zoom: 9, centerCoordinate: expect.stringContaining('[32,41]') });
});

test('a press queries the square around it, as top, left, bottom and right', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });
  const collection = { type: 'FeatureCollection', features: [PRESS] };
  const query = NativeModules.RNMBXMapViewModule.queryRenderedFeaturesInRect;
  query.mockResolvedValue({
    data: Platform.OS === 'android' ? JSON.stringify(collection) : collection,
  });
  findNativeViews(/^RNMBXMapView$/)[0].props.onPress({ nativeEvent: { payload: PRESS } });

  const features = await onPress.mock.lastCall[0].queryFeatures(['stack-markers'], 10);

  expect(features).toEqual([PRESS]);
  expect(query.mock.lastCall.slice(1)).toEqual([[290, 90, 310, 110], [], ['stack-markers']]);
});

test('a long press reports its coordinates', async () => {
  const onLongPress = jest.fn();
  await renderMap({ onLongPress });
  findNativeViews(/^RNMBXMapView$/)[0].props.onLongPress({ nativeEvent: { payload: PRESS } });
  expect(onLongPress).toHaveBeenCalledWith({ lat: 40.6, lng: 31.6 });
});
