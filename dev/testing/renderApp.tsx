import { act, render, screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

import { App } from '@/app/App';

import { createTestTeam, type SeedRecords, type TestTeam } from './createTestTeam';
import type { TestServices } from './createTestServices';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './FakeMapView';

interface RenderTeamOptions {
  records?: SeedRecords;
  role?: 'owner' | 'member';
  /** Changes the device or the server before the app starts. */
  prepare?: (services: TestServices, team: TestTeam) => void | Promise<void>;
}

/** Runs `action`, then renders every update that the in-memory services cause. */
export async function runAndSettle(action?: () => unknown): Promise<void> {
  await act(async () => void (await action?.()));
  // A render can start effects whose promises cause further renders.
  for (let round = 0; round < 3; round++) await act(() => setTimeout(0));
}

export async function renderApp(services: TestServices): Promise<void> {
  render(<App services={{ ...services, MapView: FakeMapView, DatePicker: FakeDatePicker }} />);
  await runAndSettle();
}

/** Stops the app without any clean-up by the user, and starts it on the same device. */
export async function restartApp(services: TestServices): Promise<void> {
  screen.unmount();
  await renderApp(services);
}

/** Opens the app on the Stacks tab of a team, after its first sync. */
export async function renderTeam({
  records,
  role = 'owner',
  prepare,
}: RenderTeamOptions = {}): Promise<TestTeam & { services: TestServices }> {
  const team = createTestTeam(records);
  const services = await team.createDevice(team[role]);
  await prepare?.(services, team);
  await renderApp(services);
  return { ...team, services };
}
