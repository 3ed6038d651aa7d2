import { screen } from '@testing-library/react-native';

import { buildCompartment, TEST_COMPARTMENT } from '@dev/testing/recordBuilders';
import { buildTally } from '@dev/testing/tallyBuilders';
import { renderTallyTab } from '@dev/testing/tallyScreens';
import { chooseOption, enterText, pressControl } from '@dev/testing/userActions';

test('a team with no tallies is told how to start', async () => {
  await renderTallyTab();
  expect(screen.getByText('No tallies yet')).toBeOnTheScreen();
});

test('a new tally needs a compartment', async () => {
  await renderTallyTab();
  await pressControl('New tally');
  await pressControl('Start counting');
  expect(screen.getByText('Choose a compartment')).toBeOnTheScreen();
});

test('a new tally has the classes of its step', async () => {
  await renderTallyTab();
  await pressControl('New tally');
  await chooseOption('Compartment', '118');
  await pressControl('4 cm');
  await pressControl('Start counting');
  await pressControl('Choose a species');
  await pressControl('Fir');
  expect(screen.getByLabelText('Add Fir 24 cm')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add Fir 22 cm')).toBeNull();
});

test('the search matches a compartment by name', async () => {
  const compartment = buildCompartment({ code: '118', name: 'North slope' });
  const tallies = [buildTally(), buildTally({ compartmentId: compartment.id })];
  await renderTallyTab({ records: { compartments: [TEST_COMPARTMENT, compartment], tallies } });
  await enterText('Search compartment', 'north');
  expect(screen.getByText('Compartment 118')).toBeOnTheScreen();
  expect(screen.queryByText('Compartment 112')).toBeNull();
});

test('production lists only standing compartments', async () => {
  const harvested = buildCompartment({ code: '109', kind: 'harvested' });
  await renderTallyTab({ records: { compartments: [TEST_COMPARTMENT, harvested] } });
  await pressControl('Production');
  expect(screen.getByText('Compartment 112')).toBeOnTheScreen();
  expect(screen.queryByText('Compartment 109')).toBeNull();
});
