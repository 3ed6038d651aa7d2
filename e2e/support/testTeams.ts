import { randomUUID } from 'node:crypto';

import { connectAccount } from '@dev/demo/connectAccount';
import { type Account, DEMO_TEAM_NAME } from '@dev/demo/demoAccounts';
import { type SeededTeam, seedTeam, type TeamSeed } from '@dev/demo/seedTeam';

/** Returns the details of an account that does not exist yet. */
export function generateAccount(displayName: string): Account {
  return {
    displayName,
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: 'test-password',
  };
}

/** Creates an account that belongs to no team. */
export async function createTestAccount(displayName = 'Test User'): Promise<Account> {
  const account = generateAccount(displayName);
  await connectAccount(account);
  return account;
}

/** Creates a team with a new owner and a new member, which no other test touches. */
export function createTestTeam(
  createRecords: TeamSeed['createRecords'] = () => ({}),
  teamName = DEMO_TEAM_NAME,
): Promise<SeededTeam> {
  return seedTeam({
    teamName,
    owner: generateAccount('Demo Owner'),
    member: generateAccount('Demo Member'),
    createRecords,
  });
}
