import { screen } from '@testing-library/react-native';

import { createExternalFile } from '@dev/convertLayer/createExternalFile';
import { buildKml, buildPlacemark, buildPolygon, buildSquare } from '@dev/testing/kmlBuilders';
import { findStyleLayers, getMapProps, getSourceFeatures, pressMap } from '@dev/testing/mapQueries';
import { buildLogStack, buildStack } from '@dev/testing/recordBuilders';
import { INSIDE_112, PLAN_FILE, renderMap } from '@dev/testing/renderMap';
import { enterText, pressControl } from '@dev/testing/userActions';

const FIRST_POLYGON = { properties: { id: 0 } };
const ROAD = { properties: { id: 2 } };

async function openCompartment(options = {}) {
  const team = await renderMap({ layerFiles: [PLAN_FILE], ...options });
  await pressMap({ coordinates: INSIDE_112, hits: { '-polygon': [FIRST_POLYGON] } });
  await screen.findByRole('heading', { name: '112' });
  return team;
}

async function openFeatureList() {
  await renderMap({ layerFiles: [PLAN_FILE] });
  await pressControl('Layers');
  await pressControl('Settings of Harvest plan');
  await pressControl('Features');
}

test('a polygon shows its folder, area, perimeter, attributes and plain description', async () => {
  await openCompartment();
  const texts = [
    'Harvest plan › North block',
    '94.0 ha',
    '3.91 km',
    'Çkd2',
    'Thinning before winter',
  ];
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a polygon totals the stacks inside it', async () => {
  const stacks = [
    buildStack({ position: INSIDE_112 }),
    buildLogStack({ number: 'A-2', position: INSIDE_112 }),
    buildStack({ number: 'A-3', position: { ...INSIDE_112, lng: 31.615 } }),
  ];
  await openCompartment({ records: { stacks } });
  expect(screen.getByText('2 stacks')).toBeOnTheScreen();
  expect(screen.getByText('2.233 m³')).toBeOnTheScreen();
});

test('the feature is highlighted until the user taps an empty spot', async () => {
  await openCompartment();
  expect(getSourceFeatures('selection')).toHaveLength(1);
  await pressMap({ coordinates: { lat: 0, lng: 0 } });
  expect(getSourceFeatures('selection')).toEqual([]);
});

test('“Navigate” opens directions to the middle of the polygon', async () => {
  const { services } = await openCompartment();
  await pressControl('Navigate');
  expect(services.linking.openedUrls).toEqual([expect.stringMatching(/40\.605\d*%2C31\.605/)]);
});

test('“New stack” starts a stack in that compartment', async () => {
  await openCompartment();
  await pressControl('New stack');
  expect(screen.getByRole('button', { name: 'Compartment: 112' })).toBeOnTheScreen();
});

test('a line wins over the polygon under it, and shows its length', async () => {
  await renderMap({ layerFiles: [PLAN_FILE] });
  await pressMap({
    coordinates: INSIDE_112,
    hits: { '-polygon': [FIRST_POLYGON], '-line': [ROAD] },
  });
  expect(await screen.findByText('1.69 km')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New stack' })).toBeNull();
});

test('a district’s boundary on top does not hide the compartment under it', async () => {
  const district = buildKml(buildPlacemark('Aladağ', buildPolygon(buildSquare(31, 40, 1))));
  await renderMap({ layerFiles: [PLAN_FILE, createExternalFile('District.kml', district)] });
  expect(findStyleLayers('-polygon')).toHaveLength(2);
  await pressMap({ coordinates: INSIDE_112, hits: { '-polygon': [FIRST_POLYGON] } });
  expect(await screen.findByRole('heading', { name: '112' })).toBeOnTheScreen();
});

test('a tap where the panel will open moves that spot above the panel', async () => {
  await renderMap({ layerFiles: [PLAN_FILE] });
  await pressMap({ coordinates: INSIDE_112, hits: { '-polygon': [FIRST_POLYGON] }, screenY: 600 });
  const { center } = getMapProps().camera;
  expect(center.lng).toBe(INSIDE_112.lng);
  expect(center.lat).toBeLessThan(INSIDE_112.lat);
});

test('choosing a feature from the filtered list flies to it and opens it', async () => {
  await openFeatureList();
  await enterText('Search by name', '113');
  expect(await screen.findByText('1 feature')).toBeOnTheScreen();
  await pressControl(/^113/);
  expect(await screen.findByRole('heading', { name: '113' })).toBeOnTheScreen();
  expect(getMapProps().camera.center.lng).toBeCloseTo(31.615, 4);
});

test('a search without a match offers the whole list', async () => {
  await openFeatureList();
  await enterText('Search by name', '999');
  await pressControl('Show all');
  expect(screen.getByText('4 features')).toBeOnTheScreen();
});
