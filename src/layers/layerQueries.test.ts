import {
  buildExtendedData,
  buildFolder,
  buildPlacemark,
  buildPolygon,
  buildSquare,
} from '@dev/testing/kmlBuilders';
import { createLayerDevice } from '@dev/testing/layerDevice';

const POSITION = { lng: 32.5, lat: 40.5 };
const DISTRICT = buildPlacemark('District', buildPolygon(buildSquare(32, 40, 1)));
const STAND_POLYGON = buildPolygon(buildSquare(32.4, 40.4, 0.2));
const STAND = buildPlacemark('112', STAND_POLYGON);

let device;

beforeEach(() => {
  device = createLayerDevice();
});

async function findName(position = POSITION) {
  return (await device.getState().findContainingFeature(position))?.name;
}

test('the smallest polygon of a layer contains the position', async () => {
  await device.importDocument('Plan.kml', DISTRICT + STAND);

  expect(await findName()).toBe('112');
});

test('the smallest polygon wins over the top layer', async () => {
  await device.importDocument('Stands.kml', STAND);
  await device.importDocument('Districts.kml', DISTRICT);

  expect(await device.getState().findContainingFeature(POSITION)).toMatchObject({
    name: '112',
    layerName: 'Stands',
  });
});

test('a position in a hole is outside the polygon', async () => {
  await device.importDocument(
    'Plan.kml',
    buildPlacemark('112', buildPolygon(buildSquare(32, 40, 1), buildSquare(32.4, 40.4, 0.2))),
  );

  expect(await findName()).toBeUndefined();
});

test('a hidden layer contains nothing', async () => {
  const layer = await device.importDocument('Plan.kml', STAND);

  await device.getState().updateLayerSettings(layer.id, { isVisible: false });

  expect(await findName()).toBeUndefined();
});

test('a polygon below a folder that is switched off is passed over', async () => {
  const layer = await device.importDocument(
    'Plan.kml',
    DISTRICT + buildFolder('North', buildFolder('Stands', STAND)),
  );

  await device.getState().setFolderEnabled(layer.id, 0, false);

  expect(await findName()).toBe('District');
});

test('a polygon without a name is passed over', async () => {
  await device.importDocument('Plan.kml', DISTRICT + buildPlacemark('', STAND_POLYGON));

  expect(await findName()).toBe('District');
});

test('in a file without names, the chosen label field names the features', async () => {
  const attributes = buildExtendedData({ COMPARTMENT: '112', STAND: '112a' });
  const layer = await device.importDocument(
    'Plan.kml',
    buildPlacemark('', attributes + STAND_POLYGON),
  );
  expect(await findName()).toBe('112');

  await device.getState().updateLayerSettings(layer.id, { labelKey: 'f1' });

  expect(await findName()).toBe('112a');
});

describe('a layer of 2,500 polygons', () => {
  const names = Array.from({ length: 2500 }, (_, index) => `Bölme ${index}`);
  let layer;

  beforeEach(async () => {
    const placemarks = names.map((name, index) =>
      buildPlacemark(name, buildPolygon(buildSquare(index / 100, 40, 0.01))),
    );
    layer = await device.importDocument('Plan.kml', placemarks.join(''));
  });

  test('lists every feature in file order', async () => {
    expect((await device.getState().listFeatures(layer.id)).map(({ name }) => name)).toEqual(names);
  });

  test('finds each polygon by a position inside it', async () => {
    const foundNames = [];
    for (const index of names.keys())
      foundNames.push(await findName({ lng: (index + 0.5) / 100, lat: 40.005 }));

    expect(foundNames).toEqual(names);
  });
});
