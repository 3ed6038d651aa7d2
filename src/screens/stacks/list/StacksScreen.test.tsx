import { screen } from '@testing-library/react-native';

import { loadAccountStore } from '@/store/accountStore';
import {
  buildCompartment,
  buildLogStack,
  buildShipment,
  buildStack,
  TEST_COMPARTMENT,
} from '@dev/testing/recordBuilders';
import { renderTeam } from '@dev/testing/renderApp';
import { chooseOption, enterText, pressControl } from '@dev/testing/userActions';

const otherCompartment = buildCompartment({ code: '114' });
const shippedStack = buildStack({ number: 'C-1' });
const records = {
  compartments: [TEST_COMPARTMENT, otherCompartment],
  stacks: [
    buildStack({ number: 'A-2', createdAt: 1 }),
    buildLogStack({ number: 'A-10', createdAt: 2 }),
    buildStack({ number: 'B-1', createdAt: 3, compartmentId: otherCompartment.id }),
    shippedStack,
  ],
  shipments: [buildShipment([shippedStack])],
};

function listVisibleNumbers() {
  return screen
    .queryAllByText(/^[A-C]-\d+$/)
    .map(({ children }) => children[0])
    .sort();
}

test('an empty team is told how to record its first stack', async () => {
  await renderTeam();

  expect(screen.getByText('No stacks yet – tap + to record your first stack')).toBeOnTheScreen();
});

test('the header totals the stacks in stock', async () => {
  await renderTeam({ records });

  expect(screen.getByText('In stock · 3 stacks')).toBeOnTheScreen();
  expect(screen.getByText('4.183 m³')).toBeOnTheScreen();
});

test('a ster total says that it leaves logs out', async () => {
  await renderTeam({
    records,
    prepare: async (services, { owner }) =>
      (await loadAccountStore(services, owner)).setVolumeUnit('ster'),
  });

  expect(screen.getByText('In stock · without logs')).toBeOnTheScreen();
  expect(screen.getByText('6.000 ster')).toBeOnTheScreen();
});

test('searches by any part of the number', async () => {
  await renderTeam({ records });
  await enterText('Search stack number', 'a-');

  expect(listVisibleNumbers()).toEqual(['A-10', 'A-2']);
});

test.each([
  ['Status', 'Shipped', ['C-1']],
  ['Compartment', '114', ['B-1']],
  ['Product', 'Logs', ['A-10']],
])('filters by %s', async (filter, option, expected) => {
  await renderTeam({ records });
  await chooseOption(filter, option);

  expect(listVisibleNumbers()).toEqual(expected);
});

test('a search without a match offers to show all stacks', async () => {
  await renderTeam({ records });
  await enterText('Search stack number', 'Z');
  await pressControl('Show all stacks');

  expect(listVisibleNumbers()).toEqual(['A-10', 'A-2', 'B-1', 'C-1']);
});

test('both stacks with one number are badged', async () => {
  await renderTeam({
    records: { stacks: [buildStack(), buildStack(), buildStack({ number: 'A-2' })] },
  });

  expect(screen.getAllByText('Duplicate number')).toHaveLength(2);
});

test('renders only the rows near the viewport', async () => {
  const stacks = Array.from({ length: 2000 }, (_, index) => buildStack({ number: `A-${index}` }));
  await renderTeam({ records: { stacks } });
  await screen.findByText('In stock · 2,000 stacks');

  expect(listVisibleNumbers().length).toBeLessThan(40);
});
