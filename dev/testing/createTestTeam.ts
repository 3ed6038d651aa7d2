import { COLLECTION_NAMES, type CollectionName, type RecordTypes } from '@/domain/records';
import type { User } from '@/domain/team';
import { systemClock } from '@/services/clock';
import { loadAccountStore } from '@/store/accountStore';
import {
  createMemoryBackend,
  type MemoryBackend,
  type SeededTeam,
} from '@dev/backend/memoryBackend';

import { createTestServices, type TestServices } from './createTestServices';
import { TEST_COMPARTMENT, TEST_MEMBER, TEST_OWNER } from './recordBuilders';

export type SeedRecords = { [C in CollectionName]?: RecordTypes[C][] };

export interface TestTeam extends SeededTeam {
  backend: MemoryBackend;
  /** Returns a device on which `user` is signed in and has this team selected. */
  createDevice(user: User): Promise<TestServices>;
}

/**
 * A team of `TEST_OWNER` and `TEST_MEMBER` whose server holds `records`. With stacks but no
 * `compartments`, it also holds `TEST_COMPARTMENT`.
 */
export function createTestTeam(records: SeedRecords = {}): TestTeam {
  const backend = createMemoryBackend({ clock: systemClock });
  const team = backend.seedTeam({
    owner: backend.seedUser(TEST_OWNER),
    member: backend.seedUser(TEST_MEMBER),
  });
  const allRecords = { compartments: records.stacks ? [TEST_COMPARTMENT] : [], ...records };
  for (const collection of COLLECTION_NAMES) {
    backend.seedRecords(team.teamId, collection, allRecords[collection] ?? []);
  }
  return {
    ...team,
    backend,
    async createDevice(user) {
      const services = createTestServices((device) =>
        backend.connectDevice({ ...device, signedInUser: user }),
      );
      const account = await loadAccountStore(services, user);
      await account.refreshTeams();
      await account.selectTeam(team.teamId);
      return services;
    },
  };
}
