import { screen } from '@testing-library/react-native';

import { LIMITS } from '@/domain/limits';
import { buildLogStack, buildShipment, buildStack, TEST_MEMBER } from '@dev/testing/recordBuilders';
import { renderTeam, runAndSettle } from '@dev/testing/renderApp';
import { chooseOption, enterText, pressControl } from '@dev/testing/userActions';

const firewood = buildStack({ number: 'A-1' });
const logs = buildLogStack({ number: 'B-2' });

async function openEditor(records = {}) {
  const team = await renderTeam({ records: { stacks: [firewood, logs], ...records } });
  await pressControl(/^Shipments/);
  await pressControl('New shipment');
  return team;
}

async function fillForm() {
  await enterText('Vehicle plate', ' 14 DE 907 ');
  await enterText('Destination', 'Gerede sawmill');
  await pressControl('Choose stacks');
  await pressControl(/^Stack A-1,/);
  await pressControl('Done');
}

describe('a new shipment', () => {
  test('is saved with its date, plate and stacks', async () => {
    await openEditor();
    await pressControl(/^Date: /);
    await enterText('Date picker', '2027-03-15');
    await fillForm();

    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: '14 DE 907' })).toBeOnTheScreen();
    expect(screen.getByText('15 Mar 2027')).toBeOnTheScreen();
    expect(screen.getByText('1 stack on this load')).toBeOnTheScreen();
  });

  test('needs a plate, a destination and a stack', async () => {
    await openEditor();
    await enterText('Vehicle plate', '  ');

    await pressControl('Save');

    expect(screen.getByText('Enter the plate')).toBeOnTheScreen();
    expect(screen.getByText('Enter the destination')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one stack')).toBeOnTheScreen();
  });

  test('offers recent destinations', async () => {
    await openEditor({ shipments: [buildShipment([], { destination: 'Bolu depot' })] });

    await pressControl('Use Bolu depot');

    expect(screen.getByLabelText('Destination')).toHaveDisplayValue('Bolu depot');
  });

  test('keeps its values when the save fails', async () => {
    const { services } = await openEditor();
    await fillForm();
    services.storage.writeError = new Error('Disk full');

    await pressControl('Save');

    expect(await screen.findByText(/Could not save the shipment/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Destination')).toHaveDisplayValue('Gerede sawmill');
  });

  test('is not saved with a stack that a teammate shipped meanwhile', async () => {
    const { services, backend, teamId } = await openEditor();
    await fillForm();
    await runAndSettle(() => services.connectivity.setOnline(false));
    backend.seedRecords(teamId, 'shipments', [
      buildShipment([firewood], { createdBy: TEST_MEMBER.id }),
    ]);
    await runAndSettle(() => services.connectivity.setOnline(true));
    await screen.findByText(/^Already on/);

    await pressControl('Save');

    expect(screen.getByText(/A-1 is already on another shipment/)).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await openEditor();
    await enterText('Vehicle plate', '14 DE 907');

    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the stack picker', () => {
  test('keeps a running total', async () => {
    await openEditor();
    await pressControl('Choose stacks');

    await pressControl(/^Stack A-1,/);
    await pressControl(/^Stack B-2,/);

    expect(screen.getAllByText('2.233 m³')).not.toHaveLength(0);
  });

  test('lists only stacks in stock', async () => {
    await openEditor({ shipments: [buildShipment([logs])] });

    await pressControl('Choose stacks');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Stack A-1,/);
  });

  test('chooses all stacks that match the filters', async () => {
    await openEditor({ stacks: [firewood, logs, buildLogStack({ number: 'B-3' })] });
    await pressControl('Choose stacks');
    await chooseOption('Product', 'Logs');

    await pressControl('All 2');
    await pressControl('Done');

    expect(screen.getByText('0.566 m³')).toBeOnTheScreen();
  });

  test('refuses more stacks than a shipment holds', async () => {
    const stackCount = LIMITS.maxStacksPerShipment + 1;
    await openEditor({
      stacks: Array.from({ length: stackCount }, (_, index) =>
        buildStack({ number: `A-${index}` }),
      ),
    });
    await pressControl('Choose stacks');

    await pressControl(`All ${stackCount}`);

    expect(screen.getByText('A shipment holds up to 500 stacks.')).toBeOnTheScreen();
  });
});

test('a stack that is removed from a shipment returns to stock', async () => {
  await renderTeam({
    records: {
      stacks: [firewood, logs],
      shipments: [buildShipment([firewood, logs], { plate: '14 DE 907' })],
    },
  });
  await pressControl(/^Shipments/);
  await pressControl(/^14 DE 907/);
  await pressControl('Edit');

  await pressControl('Remove B-2');
  await pressControl('Save');

  await pressControl('Back');
  await pressControl(/^Stacks/);
  await pressControl(/^Stack B-2,/);
  expect(screen.getByText('In stock')).toBeOnTheScreen();
});
