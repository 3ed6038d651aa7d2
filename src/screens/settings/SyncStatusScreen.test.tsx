import { screen } from '@testing-library/react-native';

import { ServiceError } from '@/services/serviceError';
import { createManualClock } from '@dev/testing/manualClock';
import { openSettings } from '@dev/testing/openSettings';
import { buildStack } from '@dev/testing/recordBuilders';
import { renderTeam, runAndSettle } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

const RETRY_SCHEDULE_MS = 155_000;

async function addCompartmentAndOpenSyncStatus() {
  await openSettings('Compartments');
  await pressControl('Add compartment');
  await enterText('Code', '7');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl(/^Sync status,/);
}

test('opens from the tag in the header, and shows the time of the last sync', async () => {
  await renderTeam();
  await pressControl('Sync status: Up to date');
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ \w{3} \d{4}, \d\d:\d\d$/)).toBeOnTheScreen();
});

test('lists an offline change until the connection returns', async () => {
  const { services } = await renderTeam();
  await runAndSettle(() => services.connectivity.setOnline(false));
  await addCompartmentAndOpenSyncStatus();
  expect(screen.getByText('Compartment 7')).toBeOnTheScreen();
  await runAndSettle(() => services.connectivity.setOnline(true));
  expect(screen.queryByText('Compartment 7')).toBeNull();
});

test('shows the error of "Sync now" until a cycle completes', async () => {
  const { services } = await renderTeam();
  await openSettings('Sync status');
  const error = new ServiceError('unreachable', 'No connection.');
  jest.spyOn(services.remoteRecords, 'readServerTime').mockRejectedValueOnce(error);
  await pressControl('Sync now');
  expect(screen.getByText('No connection.')).toBeOnTheScreen();
  await pressControl('Sync now');
  expect(screen.queryByText('No connection.')).toBeNull();
});

test('retries a failed record from its badge', async () => {
  const clock = createManualClock();
  const { services } = await renderTeam({ prepare: (device) => void (device.clock = clock) });
  const pushRecord = jest.spyOn(services.remoteRecords, 'pushRecord');
  pushRecord.mockRejectedValue(new ServiceError('denied', 'Not allowed.'));
  await addCompartmentAndOpenSyncStatus();
  await runAndSettle(() => clock.advance(RETRY_SCHEDULE_MS));
  expect(screen.getByText('Not allowed.')).toBeOnTheScreen();
  pushRecord.mockRestore();
  await pressControl('Sync error. Retry');
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test('counts the malformed records that were skipped', async () => {
  await renderTeam({ records: { stacks: [buildStack({ pieces: [null] })] } });
  await openSettings('Sync status');
  expect(screen.getByText('1 team record could not be read')).toBeOnTheScreen();
});
