import { buildFolder, buildPlacemark } from '@dev/testing/kmlBuilders';
import { createLayerDevice } from '@dev/testing/layerDevice';

const BODY = buildFolder('North', buildPlacemark('Landing'));

let device;
let layer;

beforeEach(async () => {
  device = createLayerDevice();
  layer = await device.importDocument('Roads.kml', BODY);
});

function findLayerPath(fileName) {
  return [...device.files.contents.keys()].find((path) => path.endsWith(fileName));
}

test('a layer is the same after a restart', async () => {
  expect((await device.restartApp()).layers).toEqual([layer]);
});

test('settings persist', async () => {
  const changes = {
    name: 'Tracks',
    isVisible: false,
    opacity: 0.4,
    colorOverride: '#ff0000',
    labelKey: null,
  };

  await device.getState().updateLayerSettings(layer.id, changes);

  expect((await device.restartApp()).layers[0].settings).toMatchObject(changes);
});

test('a folder that is switched off stays off', async () => {
  await device.getState().setFolderEnabled(layer.id, 0, false);

  expect((await device.restartApp()).layers[0].settings.disabledFolders).toEqual([0]);
});

test('the order persists', async () => {
  await device.importDocument('Streams.kml', BODY);
  const topLayer = await device.importDocument('Plots.kml', BODY);

  await device.getState().moveLayer(topLayer.id, 1);

  const { layers } = await device.restartApp();
  expect(layers.map(({ settings }) => settings.name)).toEqual(['Streams', 'Plots', 'Roads']);
});

test('removing a layer deletes its files', async () => {
  await device.getState().removeLayer(layer.id);

  expect(device.getState().layers).toEqual([]);
  expect(device.files.contents.size).toBe(0);
});

test('another user of the device does not see the layer', async () => {
  expect((await device.restartApp('other-user')).layers).toEqual([]);
});

test('starting the app and toggling a layer read only its manifest', async () => {
  const spies = ['readText', 'readBytes', 'openReader'].map((method) =>
    jest.spyOn(device.files, method),
  );

  const state = await device.restartApp();
  await state.updateLayerSettings(layer.id, { isVisible: false });

  expect(spies.flatMap((spy) => spy.mock.calls.flat())).toEqual([findLayerPath('manifest.json')]);
});

test('a change that cannot be saved is rejected and undone', async () => {
  device.storage.writeError = new Error('Disk full');

  const saving = device.getState().updateLayerSettings(layer.id, { name: 'Tracks' });

  await expect(saving).rejects.toThrow('Disk full');
  expect(device.listLayerNames()).toEqual(['Roads']);
});

test.each(['{"cut', '[{"id":7}]'])('unreadable settings %s lose no layer', async (json) => {
  for (const key of device.storage.values.keys()) device.storage.values.set(key, json);

  expect((await device.restartApp()).layers).toEqual([layer]);
});

test('a layer of a newer format is listed as unreadable, and its files are kept', async () => {
  await device.files.writeFile(findLayerPath('manifest.json'), '{"formatVersion":2}');

  const { layers, unreadableLayers } = await device.restartApp();

  expect({ layers, unreadableLayers }).toEqual({
    layers: [],
    unreadableLayers: [{ id: layer.id, name: 'Roads' }],
  });
  expect(findLayerPath('shapes.geojson')).toBeDefined();
});

test('the files that the map loads are valid GeoJSON', async () => {
  await device.getState().removeLayer(layer.id);
  await device.importDocument('Plots.kml', BODY + buildPlacemark('"Quoted" \\ name'));

  const readProperties = async (fileName) =>
    JSON.parse(await device.files.readText(findLayerPath(fileName))).features.map(
      ({ properties }) => properties,
    );

  expect(await readProperties('shapes.geojson')).toEqual([
    { id: 0, folder: 0, style: 0 },
    { id: 1, folder: -1, style: 0 },
  ]);
  expect((await readProperties('labels.geojson'))[1]).toEqual({
    id: 1,
    folder: -1,
    kind: 'point',
    name: '"Quoted" \\ name',
  });
});
