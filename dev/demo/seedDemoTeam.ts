import { DEMO_ACCOUNTS, DEMO_TEAM_NAME } from './demoAccounts';
import { createDemoRecords } from './records/createDemoRecords';
import { seedTeam } from './seedTeam';

export async function seedDemoTeam(): Promise<void> {
  await seedTeam({ teamName: DEMO_TEAM_NAME, ...DEMO_ACCOUNTS, createRecords: createDemoRecords });
}
