import { screen } from '@testing-library/react-native';

import { renderTallyTab } from '@dev/testing/tallyScreens';
import { enterText, pressControl } from '@dev/testing/userActions';

async function openTreeVolumes(role = 'owner') {
  const { services } = await renderTallyTab({ role });
  await pressControl('Settings');
  await pressControl(/^Tree volumes/);
  return services;
}

test("the owner's edit is kept", async () => {
  await openTreeVolumes();
  await enterText('Volume at 32 cm', '0,7');
  await pressControl('Save');
  await pressControl(/^Tree volumes/);
  expect(screen.getByLabelText('Volume at 32 cm')).toHaveDisplayValue('0.700');
});

test('an invalid volume blocks saving', async () => {
  await openTreeVolumes();
  await enterText('Volume at 32 cm', '0');
  await pressControl('Save');
  expect(screen.getByText('Must be above 0')).toBeOnTheScreen();
});

test('a failed save keeps the form', async () => {
  const services = await openTreeVolumes();
  await enterText('Volume at 32 cm', '0.7');
  services.storage.writeError = new Error('The disk is full');
  await pressControl('Save');
  expect(screen.getByText(/Could not save the volumes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Volume at 32 cm')).toHaveDisplayValue('0.7');
});

test('leaving with edits asks first', async () => {
  await openTreeVolumes();
  await enterText('Volume at 32 cm', '0.7');
  await pressControl('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a member reads the volumes and cannot edit them', async () => {
  await openTreeVolumes('member');
  expect(screen.getByText('0.600 m³')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Volume at 30 cm')).toBeNull();
});
