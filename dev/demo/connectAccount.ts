import { randomUUID } from 'node:crypto';

import type { User } from '@/domain/team';
import type { BackendServices } from '@/services/appServices';
import { createEmulatorServices } from '@dev/backend/createEmulatorServices';
import { EMULATOR_LOOPBACK_HOST } from '@dev/backend/emulatorConfig';
import { createMemoryFiles } from '@dev/testing/memoryFiles';

import type { Account } from './demoAccounts';

/** Signs in to the local emulators as `account`, and creates the account if it does not exist. */
export async function connectAccount(
  account: Account,
): Promise<{ user: User; backend: BackendServices }> {
  const backend = createEmulatorServices({
    host: EMULATOR_LOOPBACK_HOST,
    files: createMemoryFiles(),
    appName: randomUUID(),
  });
  await backend.auth.signIn(account).catch(() => backend.auth.signUp(account));
  const user = await new Promise<User>((resolve) => {
    backend.auth.subscribeToUser((signedInUser) => signedInUser && resolve(signedInUser));
  });
  return { user, backend };
}
