import { act, screen } from '@testing-library/react-native';

import { runAndSettle } from '@dev/testing/renderApp';
import { INSIDE_112, PLAN_FILE, renderTeamWithLayers } from '@dev/testing/renderMap';
import { pressControl } from '@dev/testing/userActions';

const POOR_FIX = { lat: 40.6, lng: 31.5, accuracyM: 60 };

async function openEditor(prepare) {
  const { services } = await renderTeamWithLayers({ layerFiles: [PLAN_FILE], prepare });
  await pressControl('New stack');
  return services.location;
}

async function captureFixes(...fixes) {
  const location = await openEditor();
  await pressControl(/^Capture position/);
  for (const fix of fixes) await runAndSettle(() => location.setPosition(fix));
  return location;
}

test('the GPS stays off until the user asks for a position', async () => {
  expect((await openEditor()).watchers.size).toBe(0);
});

test('an accurate fix ends the capture and names the polygon around it', async () => {
  const location = await captureFixes(POOR_FIX, INSIDE_112);
  expect(screen.getByText('40.60500, 31.60500')).toBeOnTheScreen();
  expect(await screen.findByText('±4 m · inside “112” on Harvest plan')).toBeOnTheScreen();
  expect(location.watchers.size).toBe(0);
});

test('a capture suggests the compartment', async () => {
  await captureFixes(INSIDE_112);
  expect(await screen.findByRole('button', { name: 'Compartment: 112' })).toBeOnTheScreen();
});

test('a worse fix does not replace a better one', async () => {
  await captureFixes(POOR_FIX, { ...INSIDE_112, accuracyM: 90 });
  expect(screen.getByText('±60 m · improving…')).toBeOnTheScreen();
});

test('a poor fix is kept, with a warning', async () => {
  await captureFixes(POOR_FIX);
  await pressControl('Stop');
  expect(screen.getByText('40.60000, 31.50000')).toBeOnTheScreen();
  expect(screen.getByText(/Poor GPS fix/)).toBeOnTheScreen();
});

test('a capture without any fix times out', async () => {
  await openEditor();
  const setTimer = jest.spyOn(global, 'setTimeout');
  await pressControl(/^Capture position/);
  const [handleTimeout] = setTimer.mock.calls.findLast(([, delayMs]) => delayMs === 30_000);
  setTimer.mockRestore();
  act(handleTimeout);
  expect(screen.getByText(/No GPS fix/)).toBeOnTheScreen();
});

test('a position can be cleared', async () => {
  await captureFixes(INSIDE_112);
  await pressControl('Clear position');
  expect(screen.getByText('Capture position')).toBeOnTheScreen();
});

test('a refused permission is named', async () => {
  await openEditor((services) => {
    services.location.access = 'undetermined';
    services.location.accessAfterPrompt = 'denied';
  });
  await pressControl(/^Capture position/);
  expect(screen.getByText('Location permission needed')).toBeOnTheScreen();
});
