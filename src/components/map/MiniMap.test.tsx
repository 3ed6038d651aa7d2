import { screen } from '@testing-library/react-native';

import { findStyleLayers, getSourceFeatures } from '@dev/testing/mapQueries';
import { buildStack } from '@dev/testing/recordBuilders';
import { runAndSettle } from '@dev/testing/renderApp';
import { INSIDE_112, PLAN_FILE, renderTeamWithLayers } from '@dev/testing/renderMap';
import { pressControl } from '@dev/testing/userActions';

async function openStackDetail() {
  const records = { stacks: [buildStack({ position: INSIDE_112 })] };
  const { services } = await renderTeamWithLayers({ records, layerFiles: [PLAN_FILE] });
  await pressControl(/^A-1/);
  return services;
}

test('it marks the stack over the user’s layers', async () => {
  await openStackDetail();
  expect(getSourceFeatures('pin')[0].geometry.coordinates).toEqual([31.605, 40.605]);
  expect(findStyleLayers('-polygon')).toHaveLength(1);
});

test.each([
  [40.607, '222 m south'],
  [40.60502, 'You are here'],
])('from latitude %d it reads “%s”', async (lat, expectedText) => {
  const { location } = await openStackDetail();
  await runAndSettle(() => location.setPosition({ ...INSIDE_112, lat }));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
