import { screen } from '@testing-library/react-native';

import { createExternalFile } from '@dev/convertLayer/createExternalFile';
import { buildKml, buildKmz, buildPlacemark } from '@dev/testing/kmlBuilders';
import { findStyleLayers, getMapProps } from '@dev/testing/mapQueries';
import { renderTeam, runAndSettle } from '@dev/testing/renderApp';
import { PLAN_FILE, PLAN_KML, renderMap } from '@dev/testing/renderMap';
import { pressControl } from '@dev/testing/userActions';

async function importFile(services, file) {
  services.filePicker.nextFile = file;
  await pressControl('Layers');
  await pressControl('Import layer');
}

/** Returns the plan as a file that opens only after `release` is called. */
function createDelayedFile() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return { release, file: { ...PLAN_FILE, openReader: () => released.then(PLAN_FILE.openReader) } };
}

test('acceptance check 6: an imported KMZ becomes a layer whose toggle hides and shows its polygons', async () => {
  const { services } = await renderMap();
  const kmz = await buildKmz({ 'doc.kml': PLAN_KML });
  await importFile(services, createExternalFile('Harvest plan.kmz', kmz));
  await pressControl('Done');
  const [{ source }] = findStyleLayers('-polygon');
  expect(getMapProps().mapStyle.sources[source]).toEqual({
    type: 'geojson',
    data: expect.any(String),
  });

  await pressControl('Layers');
  await pressControl('Show Harvest plan');
  expect(findStyleLayers('-polygon')).toHaveLength(0);
  await pressControl('Show Harvest plan');
  expect(findStyleLayers('-polygon')).toHaveLength(1);
});

test('an empty map offers the first import', async () => {
  const { services } = await renderMap();
  services.filePicker.nextFile = PLAN_FILE;
  await pressControl(/^Import your first layer/);
  expect(await screen.findByText('Layer imported')).toBeOnTheScreen();
});

test('the summary says what was imported and what was skipped', async () => {
  const { services } = await renderMap();
  await importFile(services, PLAN_FILE);
  expect(await screen.findByText('2 areas')).toBeOnTheScreen();
  expect(screen.getByText('188.0 ha')).toBeOnTheScreen();
  expect(screen.getByText(/skipped.*address/)).toBeOnTheScreen();
  expect(screen.getByText('Sawmill')).toBeOnTheScreen();
});

test('the map flies to the imported layer', async () => {
  const { services } = await renderMap({ layerFiles: [PLAN_FILE] });
  await importFile(services, createExternalFile('Gates.kml', buildKml(buildPlacemark('Gate'))));
  await screen.findByText('Nothing in the file was skipped.');
  expect(getMapProps().camera.center.lng).toBeCloseTo(32.1);
});

test('progress stays visible over the map when the panel is closed', async () => {
  const { services } = await renderMap();
  const { file, release } = createDelayedFile();
  await importFile(services, file);
  await pressControl('Close');
  expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show my position' })).toBeOnTheScreen();
  await runAndSettle(release);
  await screen.findByText('Layer imported');
});

test('a cancelled import adds no layer', async () => {
  const { services } = await renderMap();
  const { file, release } = createDelayedFile();
  await importFile(services, file);
  await pressControl('Cancel');
  await runAndSettle(release);
  expect(await screen.findByText('No layers yet')).toBeOnTheScreen();
});

test.each([
  ['too large', { ...PLAN_FILE, size: 21 * 1024 * 1024 }, /20 MB/],
  ['not KML', createExternalFile('notes.kml', 'Stack list'), /not a KML/i],
  ['cut short', createExternalFile('plan.kml', PLAN_KML.slice(0, 900)), /incomplete/],
])('a file that is %s is rejected with its cause', async (_, file, expectedMessage) => {
  const { services } = await renderMap();
  await importFile(services, file);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test('a picker that fails says so', async () => {
  const { services } = await renderMap();
  jest.spyOn(services.filePicker, 'pickFile').mockRejectedValue(new Error('No access.'));
  await importFile(services, null);
  expect(screen.getByText('The file could not be opened. No access.')).toBeOnTheScreen();
});

test.each([
  ['Replace', 1],
  ['Keep both', 2],
])('answering “%s” to a name conflict leaves %i layers', async (choice, expectedCount) => {
  const { services } = await renderMap({ layerFiles: [PLAN_FILE] });
  await importFile(services, PLAN_FILE);
  await pressControl(choice);
  await screen.findByText('Layer imported');
  expect(findStyleLayers('-polygon')).toHaveLength(expectedCount);
});

test('a file opened with the app is imported on the Map tab, from any screen', async () => {
  const { services } = await renderTeam();
  await pressControl('Settings');
  await runAndSettle(() => services.filePicker.openFile(PLAN_FILE));
  expect(await screen.findByText('Layer imported')).toBeOnTheScreen();
});

test('the file that launched the app is imported on the Map tab', async () => {
  await renderTeam({
    prepare({ filePicker }) {
      jest.spyOn(filePicker, 'subscribeToOpenedFiles').mockImplementationOnce((listener) => {
        listener(PLAN_FILE);
        return () => {};
      });
    },
  });
  expect(await screen.findByText('Layer imported')).toBeOnTheScreen();
});

test('a double tap on Import layer opens one picker', async () => {
  const { services } = await renderMap();
  const pickFile = jest
    .spyOn(services.filePicker, 'pickFile')
    .mockReturnValue(new Promise(() => {}));
  await pressControl('Layers');
  await pressControl('Import layer');
  await pressControl('Import layer');

  expect(pickFile).toHaveBeenCalledTimes(1);
});
