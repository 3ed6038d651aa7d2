import type { Credentials } from '@/services/auth';

export interface Account extends Credentials {
  displayName: string;
}

export const DEMO_TEAM_NAME = 'Aladağ District';

/** These accounts exist only in the local Auth emulator. */
export const DEMO_ACCOUNTS = {
  owner: { displayName: 'Demo Owner', email: 'owner@example.com', password: 'sterwood' },
  member: { displayName: 'Demo Member', email: 'member@example.com', password: 'sterwood' },
} satisfies Record<string, Account>;
