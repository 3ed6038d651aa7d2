import { randomUUID } from 'node:crypto';

import type { User } from '@/domain/team';
import type { BackendServices } from '@/services/appServices';
import type { AuthService, Credentials } from '@/services/auth';
import type { FileStorage } from '@/services/fileStorage';
import { createMemoryFiles } from '@dev/testing/memoryFiles';

import { createEmulatorServices } from '../createEmulatorServices';
import { EMULATOR_LOOPBACK_HOST } from '../emulatorConfig';
import { TEST_PASSWORD } from '../memoryBackend';

export type TestDevice = BackendServices & { files: FileStorage };
export type SignedInDevice = TestDevice & { user: User };

/** Returns a new, signed-out device of the backend under test. */
export type ConnectDevice = () => TestDevice;

export interface TeamCallers {
  teamId: string;
  inviteCode: string;
  owner: SignedInDevice;
  author: SignedInDevice;
  teammate: SignedInDevice;
  removedMember: SignedInDevice;
  outsider: SignedInDevice;
  signedOut: TestDevice;
}

export function connectEmulatorDevice(appName: string = randomUUID()): TestDevice {
  const files = createMemoryFiles();
  return { ...createEmulatorServices({ host: EMULATOR_LOOPBACK_HOST, files, appName }), files };
}

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
}

export function getCurrentUser(auth: AuthService): Promise<User | null> {
  return new Promise((resolve) => {
    const unsubscribe = auth.subscribeToUser((user) => {
      unsubscribe();
      resolve(user);
    });
  });
}

export async function signUp(
  device: TestDevice,
  displayName = 'Test User',
): Promise<SignedInDevice> {
  await device.auth.signUp({ ...createCredentials(), displayName });
  const user = await getCurrentUser(device.auth);
  if (!user) throw new Error('No user is signed in after signUp');
  return { ...device, user };
}

/** Creates a team and one device for each kind of caller. */
export async function createTeamCallers(connectDevice: ConnectDevice): Promise<TeamCallers> {
  const owner = await signUp(connectDevice());
  const author = await signUp(connectDevice());
  const teammate = await signUp(connectDevice());
  const removedMember = await signUp(connectDevice());
  const outsider = await signUp(connectDevice());

  const { team } = await owner.teamApi.createTeam('Test District');
  for (const member of [author, teammate, removedMember])
    await member.teamApi.joinTeam(team.inviteCode);
  const { inviteCode } = (await owner.teamApi.removeMember(team.id, removedMember.user.id)).team;

  const signedOut = connectDevice();
  return {
    teamId: team.id,
    inviteCode,
    owner,
    author,
    teammate,
    removedMember,
    outsider,
    signedOut,
  };
}
