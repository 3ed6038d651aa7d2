import { screen } from '@testing-library/react-native';

import { createTargetFields } from '@/domain/production/productionTarget';
import {
  buildLogStack,
  buildMetadata,
  buildShipment,
  buildStack,
} from '@dev/testing/recordBuilders';
import { buildTally, buildTallyRow } from '@dev/testing/tallyBuilders';
import { renderTallyTab } from '@dev/testing/tallyScreens';
import { pressControl } from '@dev/testing/userActions';

const TALLY = buildTally();
const TARGET = { ...buildMetadata(), ...createTargetFields(TALLY, { 30: 0.6 }) };
const NEWER_TALLY = buildTally({
  measuredAt: TALLY.measuredAt + 1,
  rows: [buildTallyRow({ count: 20 })],
});
const OUTDATED_TARGET_RECORDS = { tallies: [TALLY, NEWER_TALLY], productionTargets: [TARGET] };

async function openProduction(records, role) {
  await renderTallyTab({ records, role });
  await pressControl('Production');
  await pressControl(/^Compartment 112/);
}

/** Returns the element that holds the first text `label` together with its figure. */
function getLabelledFigure(label) {
  let element = screen.getAllByText(label)[0].parent;
  while (element.type !== 'View') element = element.parent;
  return element;
}

test('acceptance check 10: importing 10 trees at 30 cm with 0.6 m³ each gives a target of 6.000 m³', async () => {
  await openProduction({ tallies: [TALLY] });
  await pressControl('Import from tally');
  expect(getLabelledFigure('Target')).toHaveTextContent('Target6.000 m³');
});

test('production to date includes shipped stacks', async () => {
  const stacks = [buildStack(), buildLogStack({ number: 'A-2' })];
  const shipments = [buildShipment([stacks[0]])];
  await openProduction({ tallies: [TALLY], productionTargets: [TARGET], stacks, shipments });
  expect(getLabelledFigure('Produced')).toHaveTextContent('Produced2.233 m³');
  expect(getLabelledFigure('Remaining')).toHaveTextContent('Remaining3.767 m³');
});

test('says when the source tally changed after the import', async () => {
  const tallies = [{ ...TALLY, rows: [buildTallyRow({ count: 11 })] }];
  await openProduction({ tallies, productionTargets: [TARGET] });
  expect(screen.getByText('The tally changed after the import')).toBeOnTheScreen();
});

test('a target outlives its deleted tally', async () => {
  await openProduction({ tallies: [{ ...TALLY, deleted: true }], productionTargets: [TARGET] });
  expect(getLabelledFigure('Target')).toHaveTextContent('Target6.000 m³');
  expect(screen.getByText(/tally since deleted/)).toBeOnTheScreen();
});

test('production above the target shows the excess', async () => {
  const stacks = [buildStack({ volumeM3: 7.5 })];
  await openProduction({ tallies: [TALLY], productionTargets: [TARGET], stacks });
  expect(getLabelledFigure('Over by')).toHaveTextContent('Over by1.500 m³');
});

test('a compartment with no tally offers to start one there', async () => {
  await openProduction({});
  await pressControl('Start a tally');
  expect(screen.getByLabelText('Compartment: 112')).toBeOnTheScreen();
});

test('says when a newer tally exists', async () => {
  await openProduction(OUTDATED_TARGET_RECORDS);
  expect(screen.getByText('A newer tally exists')).toBeOnTheScreen();
});

test('declining to overwrite keeps the target', async () => {
  await openProduction(OUTDATED_TARGET_RECORDS);
  await pressControl('Import from tally');
  await pressControl('Cancel');
  expect(getLabelledFigure('Target')).toHaveTextContent('Target6.000 m³');
});

test.each(['owner', 'member'])("the %s can replace the owner's target", async (role) => {
  await openProduction(OUTDATED_TARGET_RECORDS, role);
  await pressControl('Import from tally');
  await pressControl('Replace');
  expect(getLabelledFigure('Target')).toHaveTextContent('Target12.000 m³');
});

test('warns before importing a tally that has trees with no factor', async () => {
  const rows = [buildTallyRow(), buildTallyRow({ diameterClassCm: 34, count: 2 })];
  await openProduction({ tallies: [buildTally({ rows })] });
  await pressControl('Import from tally');
  expect(screen.getByText(/It leaves out 2 trees with no factor/)).toBeOnTheScreen();
});

test('does not import a tally in which no tree has a factor', async () => {
  await openProduction({
    tallies: [buildTally({ rows: [buildTallyRow({ diameterClassCm: 34 })] })],
  });
  await pressControl('Import from tally');
  expect(screen.getByText('No volume to import')).toBeOnTheScreen();
});
