import { screen } from '@testing-library/react-native';

import { buildShipment, buildStack, TEST_MEMBER } from '@dev/testing/recordBuilders';
import { renderTeam } from '@dev/testing/renderApp';
import { withAddedAt } from '@dev/testing/reportFixtures';
import { waitForExport } from '@dev/testing/waitForExport';
import { pressControl } from '@dev/testing/userActions';

const stack = buildStack({ number: 'A-12' });
const shipment = buildShipment([stack], { plate: '14 DE 907' });

async function openShipment(records = {}, role = 'owner') {
  const team = await renderTeam({
    records: { stacks: [stack], shipments: [shipment], ...records },
    role,
  });
  await pressControl(/^Shipments/);
  await pressControl(/^14 DE 907/);
  return team;
}

test('shares a load list named after the vehicle and the date', async () => {
  const { services } = await openShipment();

  await pressControl('Share load list');
  await waitForExport();

  expect(services.printing.sharedPdfs).toEqual([
    { fileName: 'Load list - 14 DE 907 - 2026-05-20.pdf', html: expect.stringContaining('A-12') },
  ]);
});

test('deleting the shipment returns its stacks to stock', async () => {
  await openShipment();

  await pressControl('Delete');
  expect(screen.getByText(/1 stack returns to stock/)).toBeOnTheScreen();
  await pressControl('Delete');

  await pressControl(/^Stacks/);
  await pressControl(/^Stack A-12/);
  expect(screen.getByText('In stock')).toBeOnTheScreen();
});

test("a member can neither edit nor delete a teammate's shipment", async () => {
  await openShipment({}, 'member');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test("the owner can delete a member's shipment but not edit it", async () => {
  await openShipment({ shipments: [{ ...shipment, createdBy: TEST_MEMBER.id }] });

  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('a stack that was edited after loading keeps its shipped volume', async () => {
  await openShipment({ stacks: [{ ...stack, volumeM3: 9 }] });

  expect(screen.getByRole('button', { name: /^Stack A-12.*1\.950 m³/ })).toHaveTextContent(
    /Edited since/,
  );
});

test('a stack that was deleted after loading stays on the shipment', async () => {
  await openShipment({ stacks: [{ ...stack, deleted: true }] });

  expect(screen.getByText('Stack deleted')).toBeOnTheScreen();
});

describe('with a stack that a teammate shipped first', () => {
  const earlierShipment = withAddedAt(
    buildShipment([stack], { plate: '81 BC 340', createdBy: TEST_MEMBER.id }),
    1,
  );

  beforeEach(() => openShipment({ shipments: [shipment, earlierShipment] }));

  test('names the other shipment', () => {
    expect(screen.getByText(/Already on 81 BC 340/)).toBeOnTheScreen();
  });

  test('leaves the stack out of the total', () => {
    expect(screen.getByText('0.000 m³')).toBeOnTheScreen();
  });

  test('lets the author remove the stack', async () => {
    await pressControl('Remove from this shipment');

    expect(screen.getByText('No stacks on this shipment')).toBeOnTheScreen();
  });
});
