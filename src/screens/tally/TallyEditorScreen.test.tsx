import { fireEvent, screen } from '@testing-library/react-native';

import { restartApp, runAndSettle } from '@dev/testing/renderApp';
import { buildTally, buildTallyRow } from '@dev/testing/tallyBuilders';
import { renderTallyTab } from '@dev/testing/tallyScreens';
import { enterText, pressControl } from '@dev/testing/userActions';

async function openTally({ tally = buildTally(), role } = {}) {
  const team = await renderTallyTab({ records: { tallies: [tally] }, role });
  await pressControl(/^Compartment 112/);
  return team;
}

test('400 rapid taps count 400, and all of them are stored', async () => {
  const { services } = await openTally();
  await runAndSettle(() => services.connectivity.setOnline(false));
  const addButton = screen.getByLabelText('Add Pine 32 cm');
  await runAndSettle(() => {
    for (let tapCount = 0; tapCount < 400; tapCount += 1) fireEvent.press(addButton);
  });
  expect(await screen.findByLabelText('Pine 32 cm: 400')).toBeOnTheScreen();

  await restartApp(services);
  await pressControl('Tally');
  expect(screen.getByLabelText(/^Compartment 112, 410 trees/)).toBeOnTheScreen();
});

test('a tap updates the volume of the class and the total', async () => {
  await openTally();
  await pressControl('Add Pine 30 cm');
  expect(screen.getAllByText('6.600 m³')).toHaveLength(2);
});

test('rapid taps on minus stop at zero', async () => {
  await openTally({ tally: buildTally({ rows: [buildTallyRow({ count: 1 })] }) });
  const removeButton = screen.getByLabelText('Remove Pine 30 cm');
  await runAndSettle(() => {
    fireEvent.press(removeButton);
    fireEvent.press(removeButton);
  });
  expect(screen.getByLabelText('Pine 30 cm: 0')).toBeOnTheScreen();
});

test('Undo reverts the edits from the latest to the earliest', async () => {
  await openTally();
  await pressControl('Remove Pine 30 cm');
  await pressControl('Add Pine 32 cm');
  await pressControl('Undo');
  expect(screen.getByLabelText('Pine, 9 trees')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getByLabelText('Pine 30 cm: 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('a tap that cannot be stored is reported and not counted', async () => {
  const { services } = await openTally();
  services.storage.writeError = new Error('The disk is full');
  await pressControl('Add Pine 30 cm');
  expect(screen.getByText('Pine 30 cm not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pine 30 cm: 10')).toBeOnTheScreen();
});

test('a row takes a typed count and a height', async () => {
  await openTally();
  await pressControl('Pine 30 cm: 10');
  await enterText('Trees', '25');
  await enterText('Height', '21,5');
  await pressControl('Save');
  expect(screen.getByLabelText('Pine 30 cm: 25')).toHaveTextContent(/21\.5 m/);
});

test('a typed count that is not a whole number is refused', async () => {
  await openTally();
  await pressControl('Pine 30 cm: 10');
  await enterText('Trees', '2.5');
  await pressControl('Save');
  expect(screen.getByText('Enter a whole number, 0 or more')).toBeOnTheScreen();
});

test('closing the sheet with a typed count asks first', async () => {
  await openTally();
  await pressControl('Pine 30 cm: 10');
  await enterText('Trees', '25');
  await pressControl('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('the total says how many trees with no factor it leaves out', async () => {
  await openTally();
  await pressControl('Add Pine 32 cm');
  expect(screen.getByText('Volume · 1 tree left out')).toBeOnTheScreen();
});

test('the "no factor" flag leads the owner to set the volume of that class', async () => {
  await openTally();
  await pressControl('Add Pine 32 cm');
  await pressControl('32 cm has no factor');
  await enterText('Volume at 32 cm', '0,7');
  await pressControl('Save');
  expect(screen.getByText('6.700 m³')).toBeOnTheScreen();
});

test('the summary charts the trees of all species by class', async () => {
  const rows = [buildTallyRow(), buildTallyRow({ species: 'Fir', count: 2 })];
  await openTally({ tally: buildTally({ rows }) });
  await pressControl('Summary');
  expect(screen.getByRole('img', { name: '30 cm: 12 trees' })).toBeOnTheScreen();
});

test('the step can be changed while no tree is counted', async () => {
  await openTally({ tally: buildTally({ rows: [] }) });
  await pressControl('Summary');
  await pressControl('4 cm');
  expect(screen.getByRole('radio', { name: '4 cm' })).toBeChecked();
});

test('the step is fixed once a tree is counted', async () => {
  await openTally();
  await pressControl('Summary');
  expect(screen.queryByRole('radio', { name: '4 cm' })).toBeNull();
});

test('the screen stays awake only while the tally is open', async () => {
  const { services } = await openTally();
  expect(services.wakeLock.holderCount).toBe(1);
  await pressControl('Back');
  expect(services.wakeLock.holderCount).toBe(0);
});

test("a teammate's tally is read-only", async () => {
  await openTally({ role: 'member' });
  expect(screen.getByText(/only they can edit it/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add Pine 30 cm')).toBeNull();
  expect(screen.queryByLabelText('Delete tally')).toBeNull();
});

test('a deleted tally leaves the list', async () => {
  await openTally();
  await pressControl('Summary');
  await pressControl('Delete tally');
  await pressControl('Delete');
  expect(screen.getByText('No tallies yet')).toBeOnTheScreen();
});
