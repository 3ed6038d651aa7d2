import { screen } from '@testing-library/react-native';

import { getCalendarDay } from '@/domain/calendarDays';
import { buildShipment, buildStack, TEST_MEMBER } from '@dev/testing/recordBuilders';
import { renderTeam } from '@dev/testing/renderApp';
import { chooseOption, enterText, pressControl } from '@dev/testing/userActions';

const SHIPMENTS = [
  buildShipment([buildStack()], { plate: '14 DE 907', date: '2020-01-01' }),
  buildShipment([buildStack()], {
    plate: '81 BC 340',
    date: getCalendarDay(Date.now()),
    createdBy: TEST_MEMBER.id,
  }),
];

async function openShipments(shipments = SHIPMENTS) {
  await renderTeam({ records: { shipments } });
  await pressControl(/^Shipments/);
}

function listPlates() {
  return screen.queryAllByText(/^\d\d [A-Z]+ \d+$/).map(({ props }) => props.children);
}

test('a team without shipments is told how to add one', async () => {
  await openShipments([]);

  expect(screen.getByText('No shipments yet')).toBeOnTheScreen();
});

test('lists the latest shipment first', async () => {
  await openShipments();

  expect(listPlates()).toEqual(['81 BC 340', '14 DE 907']);
});

test('counts a stack on two shipments once in the total', async () => {
  const stack = buildStack({ volumeM3: 5 });
  await openShipments([
    buildShipment([stack, buildStack({ volumeM3: 1 })]),
    buildShipment([stack, buildStack({ volumeM3: 2 })]),
  ]);

  expect(screen.getByText('8.000 m³')).toBeOnTheScreen();
});

test('searches by plate', async () => {
  await openShipments();

  await enterText('Search plate, destination or stack', '14de');

  expect(listPlates()).toEqual(['14 DE 907']);
});

test('filters by period', async () => {
  await openShipments();

  await chooseOption('Period', 'This year');

  expect(listPlates()).toEqual(['81 BC 340']);
});

test("filters to the user's own shipments", async () => {
  await openShipments();

  await pressControl('Only mine');

  expect(listPlates()).toEqual(['14 DE 907']);
});

test('a search without a match can be cleared', async () => {
  await openShipments();
  await enterText('Search plate, destination or stack', 'Ankara');

  await pressControl('Clear filters');

  expect(listPlates()).toHaveLength(2);
});
