import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildCompartment, buildShipment, buildStack } from '@dev/testing/recordBuilders';
import { renderTeam, restartApp, runAndSettle } from '@dev/testing/renderApp';
import { chooseOption, enterText, pressControl } from '@dev/testing/userActions';

async function enterFirewoodStack(number = 'A-12', compartmentCode = '5') {
  await pressControl('New stack');
  await enterText('Stack number', number);
  await chooseOption('Compartment', compartmentCode);
  await enterText('Length', '2');
  await enterText('Width', '1');
  await enterText('Height', '1,5');
}

async function editStack(number) {
  await pressControl(new RegExp(`^Stack ${number},`));
  await pressControl('Edit');
}

function buildRecordsWithA12() {
  const compartment = buildCompartment({ code: '5' });
  const stack = buildStack({ number: 'A-12', compartmentId: compartment.id });
  return { compartments: [compartment], stacks: [stack] };
}

test('acceptance check 1: firewood of 2 × 1 × 1.5 m shows 3.000 ster and 1.950 m³', async () => {
  await renderTeam();
  await enterFirewoodStack();
  await pressControl('Save');
  await pressControl(/^Stack A-12,/);

  expect(screen.getByText('3.000 ster')).toBeOnTheScreen();
  expect(screen.getByText('1.950 m³')).toBeOnTheScreen();
});

test('acceptance check 3: a second A-12 in compartment 5 is blocked with a message', async () => {
  await renderTeam({ records: buildRecordsWithA12() });
  await enterFirewoodStack('A-12', '5');
  await pressControl('Save');

  expect(screen.getByText('Duplicate number: A-12 is already in compartment 5')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.getAllByLabelText(/^Stack A-12,/)).toHaveLength(1);
});

test('accepts a number that only another compartment has', async () => {
  await renderTeam({ records: buildRecordsWithA12() });
  await enterFirewoodStack('A-12', '6');
  await pressControl('Save');

  expect(screen.getAllByLabelText(/^Stack A-12,/)).toHaveLength(2);
});

test('shows the volume before the stack is saved', async () => {
  await renderTeam();
  await enterFirewoodStack();

  expect(screen.getByText('3.000 ster × 0.65')).toBeOnTheScreen();
});

test('names the limit of a dimension that is too large', async () => {
  await renderTeam();
  await enterFirewoodStack();
  await enterText('Height', '15');
  await pressControl('Save');

  expect(screen.getByText('At most 10 m')).toBeOnTheScreen();
});

test('"Save and next" increments the number, keeps the description and clears the dimensions', async () => {
  await renderTeam();
  await enterFirewoodStack('A-09');
  await chooseOption('Species', 'Beech');
  await pressControl('Save and next');

  expect(screen.getByLabelText('Stack number')).toHaveDisplayValue('A-10');
  expect(screen.getByLabelText('Species: Beech')).toBeOnTheScreen();
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('');
});

test('a double tap on "Save and next" still reports the stack as saved', async () => {
  await renderTeam();
  await enterFirewoodStack();
  await pressControl('Save and next');
  await pressControl('Save and next');

  expect(screen.getByText('Saved stack A-12')).toBeOnTheScreen();
});

test('keeps the form and shows the error when storage is full', async () => {
  const { services } = await renderTeam();
  await enterFirewoodStack();
  services.storage.writeError = new Error('disk is full');
  await pressControl('Save');

  expect(screen.getByText(/^The stack could not be saved\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('1,5');
});

test('restores an unfinished stack after a restart', async () => {
  const { services } = await renderTeam();
  await enterFirewoodStack();
  await restartApp(services);
  await pressControl('Continue');

  expect(screen.getByLabelText('Stack number')).toHaveDisplayValue('A-12');
  expect(screen.getByText('1.950 m³')).toBeOnTheScreen();
});

test.each(['Save', 'Save and next'])('leaves no unfinished stack after "%s"', async (button) => {
  const { services } = await renderTeam();
  await enterFirewoodStack();
  await pressControl(button);
  await restartApp(services);

  expect(screen.queryByText('You have an unfinished stack.')).toBeNull();
});

test('"Start over" clears a restored stack', async () => {
  const { services } = await renderTeam();
  await enterFirewoodStack();
  await restartApp(services);
  await pressControl('Continue');
  await pressControl('Start over');
  await pressControl('Discard');

  expect(screen.getByLabelText('Stack number')).toHaveDisplayValue('');
});

test('"Keep editing" keeps the entries', async () => {
  await renderTeam();
  await enterFirewoodStack();
  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Stack number')).toHaveDisplayValue('A-12');
});

test('an edited stack keeps the factor it was saved with', async () => {
  await renderTeam({ records: { stacks: [buildStack({ m3PerSter: 0.5, volumeM3: 1.5 })] } });
  await editStack('A-1');
  await enterText('Length', '4');
  await pressControl('Save');

  expect(screen.getByText('3.000 m³')).toBeOnTheScreen();
});

test('a stack that became a duplicate offline can still be edited', async () => {
  await renderTeam({ records: { stacks: [buildStack(), buildStack({ species: 'Fir' })] } });
  await pressControl(/^Stack A-1, Fir/);
  await pressControl('Edit');
  await enterText('Note', 'By the bridge');
  await pressControl('Save');

  expect(screen.getByText('By the bridge')).toBeOnTheScreen();
});

test('says that a stack is shipped before it is edited', async () => {
  const stack = buildStack();
  await renderTeam({ records: { stacks: [stack], shipments: [buildShipment([stack])] } });
  await pressControl('Show all stacks');
  await editStack('A-1');

  expect(screen.getByText('This stack is already shipped')).toBeOnTheScreen();
});

test('saves the captured position with its accuracy', async () => {
  const { services } = await renderTeam();
  await enterFirewoodStack();
  await pressControl(/^Capture position/);
  await runAndSettle(() =>
    services.location.setPosition({ lat: 40.61284, lng: 31.59517, accuracyM: 4 }),
  );
  await pressControl('Save');
  await pressControl(/^Stack A-12,/);

  expect(screen.getByText('40.61284, 31.59517 · ±4 m')).toBeOnTheScreen();
});

test('opening a picker closes the keyboard', async () => {
  await renderTeam();
  await pressControl('New stack');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressControl(/^Species: /);

  expect(dismissKeyboard).toHaveBeenCalled();
});
