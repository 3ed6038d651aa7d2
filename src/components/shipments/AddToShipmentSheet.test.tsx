import { screen } from '@testing-library/react-native';

import { LIMITS } from '@/domain/limits';
import { buildShipment, buildStack, TEST_MEMBER } from '@dev/testing/recordBuilders';
import { renderTeam } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

async function openSheet(shipments, stackFields = {}) {
  await renderTeam({
    records: { stacks: [buildStack({ number: 'A-12', ...stackFields })], shipments },
  });
  await pressControl(/^Stack A-12/);
  await pressControl('Add to shipment');
}

test('acceptance check 11: a stack added to a shipment is shipped and cannot join another', async () => {
  await openSheet([]);
  expect(screen.getByText('In stock')).toBeOnTheScreen();

  await pressControl(/^New shipment/);
  await enterText('Vehicle plate', '14 DE 907');
  await enterText('Destination', 'Gerede sawmill');
  await pressControl('Save');

  expect(await screen.findByText('Shipped')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to shipment' })).toBeDisabled();

  await pressControl('Back');
  await pressControl(/^Shipments/);
  await pressControl('New shipment');
  await pressControl('Choose stacks');
  await enterText('Search stack number', 'A-12');

  expect(await screen.findByRole('checkbox', { name: /^Stack A-12/ })).toBeDisabled();
});

test("adds a teammate's stack to one of the user's shipments", async () => {
  await openSheet([buildShipment([], { plate: '14 DE 907' })], { createdBy: TEST_MEMBER.id });

  await pressControl(/^14 DE 907/);

  expect(await screen.findByText('Shipped')).toBeOnTheScreen();
});

test("does not offer a teammate's shipment", async () => {
  await openSheet([buildShipment([], { plate: '81 BC 340', createdBy: TEST_MEMBER.id })]);

  expect(screen.queryByText(/81 BC 340/)).toBeNull();
});

test('refuses a full shipment with a message', async () => {
  const stacks = Array.from({ length: LIMITS.maxStacksPerShipment }, () => buildStack());
  await openSheet([buildShipment(stacks, { plate: '14 DE 907' })]);

  await pressControl(/^14 DE 907/);

  expect(await screen.findByText(/A shipment holds up to 500 stacks/)).toBeOnTheScreen();
});
