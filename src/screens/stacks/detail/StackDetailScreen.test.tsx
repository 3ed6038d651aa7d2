import { screen } from '@testing-library/react-native';

import { buildLogStack, buildShipment, buildStack, TEST_MEMBER } from '@dev/testing/recordBuilders';
import { renderTeam, runAndSettle } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

const position = { lat: 40.61284, lng: 31.59517, accuracyM: 4 };

async function openStack(stack, role = 'owner') {
  const team = await renderTeam({ records: { stacks: [stack] }, role });
  await pressControl(/^Stack A-1,/);
  return team;
}

test('a log stack shows a dash for ster', async () => {
  await openStack(buildLogStack());

  expect(screen.getByText('— ster')).toBeOnTheScreen();
});

test("Navigate opens Google Maps with the stack's coordinates", async () => {
  const { services } = await openStack(buildStack({ position }));
  await pressControl('Navigate');

  expect(services.linking.openedUrls).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=40.612840%2C31.595170',
  ]);
});

test('Navigate is disabled without a position', async () => {
  await openStack(buildStack());

  expect(screen.getByLabelText('Navigate')).toBeDisabled();
});

test('shows the distance and direction from the user', async () => {
  const { services } = await openStack(buildStack({ position }));
  await runAndSettle(() =>
    services.location.setPosition({ ...position, lat: position.lat + 0.0018 }),
  );

  expect(screen.getByText('200 m south')).toBeOnTheScreen();
});

test('a confirmed delete removes the stack from the list', async () => {
  await openStack(buildStack());
  await pressControl('Delete stack');
  await pressControl('Delete');

  expect(screen.getByText(/^No stacks yet/)).toBeOnTheScreen();
});

test('the screen closes before the delete is stored, and so never shows it as missing', async () => {
  const { services } = await openStack(buildStack());
  jest.spyOn(services.storage, 'multiSet').mockReturnValue(new Promise(() => {}));
  await pressControl('Delete stack');
  await pressControl('Delete');

  expect(screen.queryByLabelText('Delete stack')).toBeNull();
});

test('a failed delete is reported and keeps the stack in the list', async () => {
  const { services } = await openStack(buildStack());
  services.storage.writeError = new Error('Disk full');
  await pressControl('Delete stack');
  await pressControl('Delete');

  expect(screen.getByText(/^Could not delete stack A-1/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Stack A-1,/)).toBeOnTheScreen();
});

test('a long stack number wraps in the header and does not shrink', async () => {
  const number = 'ALADAĞ-2027/NORTH-LANDING-0001';
  await renderTeam({ records: { stacks: [buildStack({ number })] } });
  await pressControl(/^Stack ALADAĞ/);

  expect(screen.getByRole('heading', { name: number })).toHaveProp('adjustsFontSizeToFit', false);
});

test('a cancelled delete keeps the stack', async () => {
  await openStack(buildStack());
  await pressControl('Delete stack');
  await pressControl('Cancel');

  expect(screen.getByText('3.000 ster')).toBeOnTheScreen();
});

test('deleting a shipped stack says so first', async () => {
  const stack = buildStack();
  await renderTeam({ records: { stacks: [stack], shipments: [buildShipment([stack])] } });
  await pressControl('Show all stacks');
  await pressControl(/^Stack A-1,/);
  await pressControl('Delete stack');

  expect(screen.getByText(/^This stack is already shipped/)).toBeOnTheScreen();
});

test("a member is told why a teammate's stack is read-only", async () => {
  await openStack(buildStack(), 'member');

  expect(
    screen.getByText('Test Owner recorded this stack, so only they can edit it.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Edit')).toBeDisabled();
  expect(screen.queryByLabelText('Delete stack')).toBeNull();
});

test("the owner may delete but not edit a member's stack", async () => {
  await openStack(buildStack({ createdBy: TEST_MEMBER.id }));

  expect(screen.getByLabelText('Edit')).toBeDisabled();
  expect(screen.getByLabelText('Delete stack')).toBeEnabled();
});

test('says so when the open stack is deleted on another device', async () => {
  const stack = buildStack();
  const { services, backend, teamId } = await openStack(stack, 'member');
  backend.seedRecords(teamId, 'stacks', [{ ...stack, deleted: true, updatedAt: Date.now() }]);
  await runAndSettle(() => services.connectivity.setForeground(false));
  await runAndSettle(() => services.connectivity.setForeground(true));

  expect(await screen.findByText('This stack was deleted')).toBeOnTheScreen();
});
