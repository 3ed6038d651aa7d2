import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createExternalFile } from '@dev/convertLayer/createExternalFile';
import { buildKml, buildPlacemark, LINE } from '@dev/testing/kmlBuilders';
import { findStyleLayers, getMapProps } from '@dev/testing/mapQueries';
import { TEST_OWNER } from '@dev/testing/recordBuilders';
import { restartApp, runAndSettle } from '@dev/testing/renderApp';
import { PLAN_FILE, renderMap } from '@dev/testing/renderMap';
import { enterText, pressControl } from '@dev/testing/userActions';

const ROADS_FILE = createExternalFile('Roads.kml', buildKml(buildPlacemark('Main', LINE)));

async function openLayers(layerFiles = [PLAN_FILE]) {
  const { services } = await renderMap({ layerFiles });
  await pressControl('Layers');
  return services;
}

async function openPlanSettings(layerFiles) {
  const services = await openLayers(layerFiles);
  await pressControl('Settings of Harvest plan');
  return services;
}

test('a layer’s row shows its counts, area and length', async () => {
  await openLayers();
  expect(screen.getByText('2 areas · 188.0 ha · 1 line · 1.69 km · 1 point')).toBeOnTheScreen();
});

test('offline, the panel says what still shows', async () => {
  const services = await openLayers();
  await runAndSettle(() => services.connectivity.setOnline(false));
  expect(screen.getByText(/Your layers and stacks still show/)).toBeOnTheScreen();
});

test('a change that cannot be saved is reported', async () => {
  const services = await openLayers();
  services.storage.writeError = new Error('The disk is full.');
  await pressControl('Show Harvest plan');
  expect(screen.getByText('The change could not be saved. The disk is full.')).toBeOnTheScreen();
});

test('the base map and a layer’s colour survive a restart', async () => {
  const services = await openLayers();
  await pressControl('Satellite');
  await pressControl('Settings of Harvest plan');
  await pressControl('Red');
  await restartApp(services);
  await pressControl('Map');
  expect(findStyleLayers('satellite')).toHaveLength(1);
  expect(findStyleLayers('-polygon')[0].paint['fill-color']).toBe('#DC2626');
});

test('the slider sets the opacity', async () => {
  await openPlanSettings();
  await runAndSettle(() => fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 40));
  expect(screen.getByText('40%')).toBeOnTheScreen();
  expect(findStyleLayers('-line')[0].paint['line-opacity']).toBe(0.4);
});

test('a layer can be labelled by an attribute', async () => {
  await openPlanSettings();
  await pressControl(/^Labels/);
  await pressControl('Stand type');
  expect(findStyleLayers('-labels')[0].filter).toEqual(['has', 'f0']);
});

test('labels can be switched off', async () => {
  await openPlanSettings();
  await pressControl(/^Labels/);
  await pressControl('No labels');
  expect(findStyleLayers('-labels')).toEqual([]);
});

test('a folder can be switched off', async () => {
  await openPlanSettings();
  await pressControl(/^Folders/);
  await pressControl('Show Access');
  expect(findStyleLayers('-line')[0].filter.at(-1)).toEqual([
    '!',
    ['in', ['get', 'folder'], ['literal', [1]]],
  ]);
});

test('moving a layer up draws it over the other', async () => {
  await openPlanSettings([PLAN_FILE, ROADS_FILE]);
  const [planFill, roadsFill] = findStyleLayers('-polygon').map(({ id }) => id);
  await pressControl('Move up');
  expect(findStyleLayers('-polygon').map(({ id }) => id)).toEqual([roadsFill, planFill]);
});

test('“Zoom to” shows a hidden layer and flies to it', async () => {
  await openLayers([PLAN_FILE, ROADS_FILE]);
  await pressControl('Show Harvest plan');
  await pressControl('Settings of Harvest plan');
  await pressControl('Zoom to');
  expect(findStyleLayers('-polygon')).toHaveLength(2);
  expect(getMapProps().camera.center.lng).toBeCloseTo(31.61);
});

test('a layer can be renamed', async () => {
  await openPlanSettings();
  await pressControl('Rename');
  await enterText('Layer name', ' Plan 2027 ');
  await pressControl('Save');
  expect(screen.getByRole('heading', { name: 'Plan 2027' })).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  await openPlanSettings();
  await pressControl('Rename');
  await enterText('Layer name', '  ');
  await pressControl('Save');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test.each([
  ['Remove', 0],
  ['Cancel', 1],
])('answering “%s” to the removal leaves %i layers', async (answer, expectedCount) => {
  await openPlanSettings();
  await pressControl('Remove layer');
  await pressControl(answer);
  expect(findStyleLayers('-polygon')).toHaveLength(expectedCount);
});

test('layers that failed to load can be loaded again', async () => {
  let brokenListing;
  await renderMap({
    layerFiles: [PLAN_FILE],
    prepare: ({ files }) => {
      brokenListing = jest.spyOn(files, 'listDirectory').mockRejectedValue(new Error('I/O error'));
    },
  });
  await pressControl('Layers');
  brokenListing.mockRestore();
  await pressControl('Try again');
  expect(findStyleLayers('-polygon')).toHaveLength(1);
});

test('a layer whose files are lost is listed, and can be removed', async () => {
  const services = await openLayers();
  const [{ source }] = findStyleLayers('-polygon');
  await services.files.remove(
    `layers/${TEST_OWNER.id}/${source.replace('-shapes', '')}/manifest.json`,
  );
  await restartApp(services);
  await pressControl('Map');
  await pressControl('Layers');
  await pressControl('Remove Harvest plan');
  await pressControl('Remove');
  expect(screen.getByText('No layers yet')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button returns from a layer’s settings to the list', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openPlanSettings();
    await runAndSettle(addListener.mock.lastCall[1]);
    expect(screen.getByRole('heading', { name: 'Layers' })).toBeOnTheScreen();
  });
}
