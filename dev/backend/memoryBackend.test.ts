import { systemClock } from '@/services/clock';
import { createMemoryFiles } from '@dev/testing/memoryFiles';

import { describeBackendContract } from './contracts/backendContract';
import { createMemoryBackend, TEST_PASSWORD } from './memoryBackend';
import { getCurrentUser } from './testing/testDevices';

const backend = createMemoryBackend({ clock: systemClock });

function connectDevice(options = {}) {
  const files = createMemoryFiles();
  return { ...backend.connectDevice({ files, ...options }), files };
}

describeBackendContract(connectDevice);

test('a seeded member signs in with the test password', async () => {
  const { member } = backend.seedTeam();
  const { auth } = connectDevice();

  await auth.signIn({ email: member.email, password: TEST_PASSWORD });

  expect(await getCurrentUser(auth)).toEqual(member);
});

test('an offline device stays signed in', async () => {
  const user = backend.seedUser();

  const { auth } = connectDevice({ signedInUser: user, isOnline: () => false });

  expect(await getCurrentUser(auth)).toEqual(user);
});

test('an offline device cannot reach the server', async () => {
  const user = backend.seedUser();

  const { teamApi } = connectDevice({ signedInUser: user, isOnline: () => false });

  await expect(teamApi.listTeams(user.id)).rejects.toMatchObject({ kind: 'unreachable' });
});
