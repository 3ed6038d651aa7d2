import { randomUUID } from 'node:crypto';

import type { CollectionName, RecordMetadata, RecordTypes } from '@/domain/records';
import type { TeamSnapshot, User } from '@/domain/team';
import type { BackendServices } from '@/services/appServices';
import type { Clock } from '@/services/clock';
import type { FileStorage } from '@/services/fileStorage';

import { createMemoryAuth } from './memory/memoryAuth';
import { MemoryConnection } from './memory/memoryConnection';
import { createMemoryPhotoStore } from './memory/memoryPhotoStore';
import { createMemoryRemoteRecords } from './memory/memoryRemoteRecords';
import { copyValue, MemoryServer } from './memory/memoryServer';
import { createMemoryTeamApi } from './memory/memoryTeamApi';

/** The password of every seeded user. */
export const TEST_PASSWORD = 'test-password';

interface DeviceOptions {
  files: FileStorage;
  isOnline?: () => boolean;
  signedInUser?: User | null;
}

export interface SeededTeam {
  teamId: string;
  owner: User;
  member: User;
  snapshot: TeamSnapshot;
}

export interface MemoryBackend {
  connectDevice(options: DeviceOptions): BackendServices;
  seedUser(user?: Partial<User>): User;
  /** Creates a team with an owner and a member. Either one is seeded unless it is given. */
  seedTeam(options?: { name?: string; owner?: User; member?: User }): SeededTeam;
  /** Writes `records` with no permission check, as if they were synced now. */
  seedRecords(teamId: string, collection: CollectionName, records: RecordMetadata[]): void;
  listRecords<C extends CollectionName>(teamId: string, collection: C): RecordTypes[C][];
  listPhotoPaths(): string[];
}

/**
 * An in-memory stand-in for Firebase, shared by any number of devices. `clock` is the server's
 * clock. The suites in `contracts/` run against both, to keep them in agreement.
 */
export function createMemoryBackend({ clock }: { clock: Clock }): MemoryBackend {
  const server = new MemoryServer(clock);

  function seedUser(fields: Partial<User> = {}): User {
    const email = `user${server.accountsByEmail.size + 1}@example.com`;
    const user = { id: randomUUID(), email, displayName: 'Test User', ...fields };
    server.accountsByEmail.set(user.email, { user, password: TEST_PASSWORD });
    return user;
  }

  return {
    connectDevice({ files, isOnline = () => true, signedInUser = null }) {
      const connection = new MemoryConnection(server, isOnline, signedInUser);
      return {
        auth: createMemoryAuth(connection),
        teamApi: createMemoryTeamApi(connection),
        remoteRecords: createMemoryRemoteRecords(connection),
        photoStore: createMemoryPhotoStore(connection, files),
      };
    },

    seedUser,

    seedTeam({
      name = 'Test District',
      owner = seedUser({ displayName: 'Test Owner' }),
      member = seedUser({ displayName: 'Test Member' }),
    } = {}) {
      const { id: teamId } = server.createTeam(name, owner);
      server.addMember(teamId, member);
      return { teamId, owner, member, snapshot: server.getTeamSnapshot(teamId) };
    },

    seedRecords(teamId, collection, records) {
      for (const record of records) server.writeRecord({ teamId, collection }, record);
    },

    listRecords<C extends CollectionName>(teamId: string, collection: C) {
      const storedRecords = [...server.getCollection({ teamId, collection }).values()];
      return copyValue(storedRecords.map(({ record }) => record as RecordTypes[C]));
    },

    listPhotoPaths: () => [...server.photosByPath.keys()],
  };
}
