import { createExternalFile } from '@dev/convertLayer/createExternalFile';
import {
  buildExtendedData,
  buildFolder,
  buildKml,
  buildPlacemark,
  POINT,
} from '@dev/testing/kmlBuilders';
import { createLayerDevice } from '@dev/testing/layerDevice';

const BODY = buildPlacemark('Landing');
const LARGE_BODY = BODY.repeat(200);

let device;

beforeEach(() => {
  device = createLayerDevice();
});

afterEach(() => jest.restoreAllMocks());

/** Makes every time slice end at its first opportunity. */
function advanceTimeOnEachReading() {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
}

/** Calls `listener` once, when `importState` first satisfies `isExpected`. */
function onImportState(isExpected, listener) {
  const unsubscribe = device.store.subscribe(({ importState }) => {
    if (!isExpected(importState)) return;
    unsubscribe();
    listener();
  });
}

const isHalfway = ({ progress }) => progress?.featureCount >= 100;

function importAgain(choice, body = BODY) {
  onImportState(
    ({ status }) => status === 'nameConflict',
    () =>
      choice === 'cancel'
        ? device.getState().cancelImport()
        : device.getState().resolveNameConflict(choice),
  );
  return device.importDocument('PLAN.kmz', body);
}

test('an imported layer is named after its file, and goes on top', async () => {
  await device.importDocument('Roads.kml', BODY);
  const layer = await device.importDocument('Harvest plan 2027.kmz', BODY);

  expect(device.listLayerNames()).toEqual(['Harvest plan 2027', 'Roads']);
  expect(device.getState().importState).toMatchObject({ status: 'imported', layerId: layer.id });
});

test('timers run while a file is imported', async () => {
  advanceTimeOnEachReading();
  let statusInTimer;
  onImportState(isHalfway, () =>
    setTimeout(() => (statusInTimer = device.getState().importState.status)),
  );

  await device.importDocument('Plan.kml', LARGE_BODY);

  expect(statusInTimer).toBe('importing');
});

test('a cancelled import leaves no layer and no file', async () => {
  advanceTimeOnEachReading();
  onImportState(isHalfway, device.getState().cancelImport);

  await device.importDocument('Plan.kml', LARGE_BODY);

  expect(device.getState()).toMatchObject({ layers: [], importState: { status: 'idle' } });
  expect(device.files.contents.size).toBe(0);
});

test('an import after a cancelled one succeeds', async () => {
  onImportState(({ status }) => status === 'importing', device.getState().cancelImport);
  await device.importDocument('Plan.kml', BODY);

  await device.importDocument('Roads.kml', BODY);

  expect(device.listLayerNames()).toEqual(['Roads']);
});

test('a restart removes the files of an interrupted import', async () => {
  const openReader = async () => ({
    size: 100,
    read: () => new Promise(() => {}),
    close: () => {},
  });
  void device.getState().importFile({ name: 'Plan.kml', size: 100, openReader });
  await new Promise((resolve) => setTimeout(resolve));
  expect(device.files.contents.size).toBeGreaterThan(0);

  await device.restartApp();

  expect(device.files.contents.size).toBe(0);
});

test('a rejected file shows its message and leaves no file', async () => {
  await device
    .getState()
    .importFile(createExternalFile('Plan.kml', buildKml(LARGE_BODY).slice(0, -30)));

  expect(device.getState().importState).toMatchObject({
    status: 'failed',
    code: 'invalidFormat',
    message: expect.stringContaining('damaged or incomplete'),
  });
  expect(device.files.contents.size).toBe(0);
});

test.each(['files', 'storage'])(
  'a failed write to %s is shown and leaves nothing',
  async (service) => {
    device[service].writeError = new Error('No space left');

    await device.importDocument('Plan.kml', BODY);

    expect(device.getState()).toMatchObject({
      layers: [],
      importState: { code: 'storageFailure' },
    });
    expect(device.files.contents.size).toBe(0);
  },
);

test('files that are opened together are imported one after the other', async () => {
  await Promise.all([device.importDocument('A.kml', BODY), device.importDocument('B.kml', BODY)]);

  expect(device.listLayerNames()).toEqual(['B', 'A']);
});

describe("a file with an existing layer's name", () => {
  const buildPlot = (values) => buildPlacemark('Plot', buildExtendedData(values) + POINT);
  let original;

  beforeEach(async () => {
    original = await device.importDocument(
      'Plan.kml',
      buildFolder('South', buildPlot({ AGE: '4' })),
    );
  });

  test('gets a numbered name with "Keep both"', async () => {
    await importAgain('keepBoth');

    expect(device.listLayerNames()).toEqual(['PLAN (2)', 'Plan']);
  });

  test('takes the position of the layer with "Replace", whose files are deleted', async () => {
    await device.importDocument('Roads.kml', BODY);

    await importAgain('replace', BODY.repeat(3));

    const { layers } = await device.restartApp();
    expect(layers.map(({ content }) => content.featureCounts.point)).toEqual([1, 3]);
  });

  test('keeps the label field and the folder switches by name with "Replace"', async () => {
    await device
      .getState()
      .updateLayerSettings(original.id, { labelKey: 'f0', disabledFolders: [0] });

    const plot = buildPlot({ SLOPE: '30', AGE: '5' });
    const layer = await importAgain(
      'replace',
      buildFolder('North', plot) + buildFolder('South', plot),
    );

    expect(layer.settings).toMatchObject({ labelKey: 'f1', disabledFolders: [1] });
  });

  test('leaves the layer as it was if the replacement is rejected', async () => {
    await importAgain('replace', '');

    expect((await device.restartApp()).layers).toEqual([original]);
  });

  test('is added if the layer to replace is removed meanwhile', async () => {
    advanceTimeOnEachReading();
    onImportState(isHalfway, () => device.getState().removeLayer(original.id));

    await importAgain('replace', LARGE_BODY);

    expect(device.getState().importState.status).toBe('imported');
    expect(device.listLayerNames()).toEqual(['PLAN']);
  });

  test('is not imported if the question is cancelled', async () => {
    await importAgain('cancel');

    expect(device.getState()).toMatchObject({
      layers: [original],
      importState: { status: 'idle' },
    });
  });
});
