import { screen } from '@testing-library/react-native';

import { PRODUCT_COLORS } from '@/constants/products';
import { getMapProps, getSourceFeatures, PRESS_ZOOM, pressMap } from '@dev/testing/mapQueries';
import {
  buildLogStack,
  buildMetadata,
  buildShipment,
  buildStack,
} from '@dev/testing/recordBuilders';
import { runAndSettle } from '@dev/testing/renderApp';
import { INSIDE_112, PLAN_FILE, renderMap } from '@dev/testing/renderMap';
import { pressControl } from '@dev/testing/userActions';

const STACK = buildStack({ number: 'A-1', position: INSIDE_112 });
const FIELD_POINT = { ...buildMetadata(), label: 'Spring', note: '', position: INSIDE_112 };

function pressMarkers(sourceId, layerId) {
  return pressMap({ coordinates: INSIDE_112, hits: { [layerId]: getSourceFeatures(sourceId) } });
}

function expectCameraAt({ lat, lng }) {
  expect(getMapProps().camera.center).toEqual({
    lat: expect.closeTo(lat, 4),
    lng: expect.closeTo(lng, 4),
  });
}

describe('markers', () => {
  test('each stack with a position has a marker in its product’s colour', async () => {
    const stacks = [buildLogStack({ number: 'B-2', position: INSIDE_112 }), buildStack()];
    await renderMap({ records: { stacks } });
    expect(getSourceFeatures('stacks').map(({ properties }) => properties)).toMatchObject([
      { caption: 'B-2', initial: 'L', color: PRODUCT_COLORS.log, opacity: 1 },
    ]);
  });

  test('a shipped stack is faded', async () => {
    await renderMap({ records: { stacks: [STACK], shipments: [buildShipment([STACK])] } });
    expect(getSourceFeatures('stacks')[0].properties.opacity).toBeLessThan(1);
  });

  test('tapping a stack opens its details', async () => {
    await renderMap({ records: { stacks: [STACK] } });
    await pressMarkers('stacks', 'stack-markers');
    expect(screen.getByRole('heading', { name: 'A-1' })).toBeOnTheScreen();
  });

  test('tapping a field point opens its details', async () => {
    await renderMap({ records: { fieldPoints: [FIELD_POINT] } });
    await pressMarkers('field-points', 'field-point-markers');
    expect(screen.getByRole('heading', { name: 'Spring' })).toBeOnTheScreen();
  });

  test('stacks at one spot are offered in a list', async () => {
    const stacks = [STACK, buildStack({ number: 'A-2', position: INSIDE_112 })];
    await renderMap({ records: { stacks } });
    await pressMarkers('stacks', 'stack-markers');
    expect(screen.getByText('2 at this spot')).toBeOnTheScreen();
    await pressControl(/^A-2/);
    expect(screen.getByRole('heading', { name: 'A-2' })).toBeOnTheScreen();
  });

  test('of two stacks side by side, the nearer one opens', async () => {
    const neighbour = buildStack({ number: 'A-2', position: { ...INSIDE_112, lat: 40.6051 } });
    await renderMap({ records: { stacks: [neighbour, STACK] } });
    await pressMarkers('stacks', 'stack-markers');
    expect(screen.getByRole('heading', { name: 'A-1' })).toBeOnTheScreen();
  });

  test('tapping a cluster zooms in on it', async () => {
    await renderMap();
    const cluster = { properties: { cluster: true }, geometry: { coordinates: [32, 41] } };
    await pressMap({ coordinates: INSIDE_112, hits: { 'stack-clusters': [cluster] } });
    expect(getMapProps().camera).toEqual({ center: { lat: 41, lng: 32 }, zoom: PRESS_ZOOM + 2 });
  });

  test('a GPS fix leaves the stacks’ data untouched', async () => {
    const { services } = await renderMap({ records: { stacks: [STACK] } });
    const features = getSourceFeatures('stacks');
    await runAndSettle(() => services.location.setPosition(INSIDE_112));
    expect(getSourceFeatures('stacks')).toBe(features);
  });
});

describe('camera', () => {
  test('it starts on the stacks', async () => {
    await renderMap({ records: { stacks: [STACK] }, layerFiles: [PLAN_FILE] });
    expectCameraAt(INSIDE_112);
  });

  test('without stacks it starts on the top layer', async () => {
    await renderMap({ layerFiles: [PLAN_FILE] });
    expectCameraAt({ lat: 40.603, lng: 31.61 });
  });

  test('it starts on the top layer even if a fix arrives before the layers have loaded', async () => {
    let finishLoading;
    await renderMap({
      layerFiles: [PLAN_FILE],
      prepare({ files, location }) {
        location.setPosition({ ...INSIDE_112, lat: 41 });
        const loading = new Promise((resolve) => (finishLoading = resolve));
        const { readText } = files;
        files.readText = (path) => loading.then(() => readText(path));
      },
    });
    await runAndSettle(finishLoading);
    expectCameraAt({ lat: 40.603, lng: 31.61 });
  });

  test('on an empty map it moves to the first fix, and to no later one', async () => {
    const { services } = await renderMap();
    await runAndSettle(() => services.location.setPosition(INSIDE_112));
    await runAndSettle(() => services.location.setPosition({ ...INSIDE_112, lat: 41 }));
    expectCameraAt(INSIDE_112);
  });

  test('a stack’s mini map opens the Map tab on that stack, each time', async () => {
    await renderMap({ records: { stacks: [STACK] } });
    for (let round = 0; round < 2; round++) {
      const previousCamera = getMapProps().camera;
      await pressMarkers('stacks', 'stack-markers');
      await pressControl('Show on the map');
      expect(getMapProps().isInteractive).toBe(true);
      expect(getMapProps().camera).not.toBe(previousCamera);
      expectCameraAt(INSIDE_112);
    }
  });

  test('the GPS button moves it to the user as soon as there is a fix', async () => {
    const { services } = await renderMap({ records: { stacks: [STACK] } });
    await pressControl('Show my position');
    await runAndSettle(() => services.location.setPosition({ lat: 41, lng: 32, accuracyM: 5 }));
    expectCameraAt({ lat: 41, lng: 32 });
  });
});

describe('location', () => {
  function renderWithAccess(access) {
    return renderMap({
      records: { stacks: [STACK] },
      prepare({ location }) {
        location.access = access;
        location.setPosition(INSIDE_112);
      },
    });
  }

  test('acceptance check 12: with location refused, stacks show and the GPS button says why', async () => {
    await renderWithAccess('denied');
    await pressControl('Show my position');
    expect(screen.getByText('Location permission needed')).toBeOnTheScreen();
    expect(getSourceFeatures('stacks')).toHaveLength(1);
    expect(getSourceFeatures('user-position')).toEqual([]);
  });

  test('the permission is requested when the map first opens', async () => {
    await renderWithAccess('undetermined');
    expect(getSourceFeatures('user-position')).toHaveLength(1);
  });

  test('a blocked permission leads to the system settings', async () => {
    const { services } = await renderWithAccess('blocked');
    await pressControl('Location permission needed');
    expect(services.linking.settingsOpenCount).toBe(1);
  });

  test('a permission granted in the settings applies on return', async () => {
    const { services } = await renderWithAccess('blocked');
    await runAndSettle(() => services.connectivity.setForeground(false));
    services.location.access = 'granted';
    await runAndSettle(() => services.connectivity.setForeground(true));
    expect(getSourceFeatures('user-position')).toHaveLength(1);
  });

  test('switched-off location services are named', async () => {
    await renderWithAccess('servicesOff');
    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  });

  test('position updates stop on another tab', async () => {
    const { services } = await renderWithAccess('granted');
    expect(services.location.watchers.size).toBe(1);
    await pressControl('Stacks');
    expect(services.location.watchers.size).toBe(0);
  });

  test('the map names the polygon that the user is in', async () => {
    const { services } = await renderMap({ layerFiles: [PLAN_FILE] });
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
    await runAndSettle(() => services.location.setPosition(INSIDE_112));
    expect(await screen.findByText('You are in 112')).toBeOnTheScreen();
    await runAndSettle(() => services.location.setPosition({ ...INSIDE_112, lng: 31.615 }));
    expect(await screen.findByText('You are in 113')).toBeOnTheScreen();
  });
});

describe('new field point', () => {
  test('the flag button starts one at the user’s position', async () => {
    await renderMap({ prepare: ({ location }) => location.setPosition(INSIDE_112) });
    await pressControl('Add a field point here');
    expect(screen.getByText(/40\.60500, 31\.60500/)).toBeOnTheScreen();
  });

  test('without a fix, the flag button explains the long press', async () => {
    await renderMap();
    await pressControl('Add a field point here');
    expect(screen.getByText(/Press and hold the map/)).toBeOnTheScreen();
  });

  test('a long press starts one there', async () => {
    await renderMap();
    await runAndSettle(() => getMapProps().onLongPress({ lat: 41.5, lng: 32.25 }));
    expect(screen.getByText(/41\.50000, 32\.25000/)).toBeOnTheScreen();
  });
});
