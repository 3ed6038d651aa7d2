import type { Stack } from '@/domain/records';
import type { User } from '@/domain/team';
import {
  createMemoryBackend,
  type MemoryBackend,
  type SeededTeam,
} from '@dev/backend/memoryBackend';
import { createSampleRecord } from '@dev/backend/testing/sampleRecords';

import { createManualClock, type ManualClock } from './manualClock';
import { SyncDevice, type SyncDeviceOptions } from './syncDevice';

export interface SyncTeam extends SeededTeam {
  /** The server's clock, and each device's unless it is given its own. */
  clock: ManualClock;
  backend: MemoryBackend;
  /** Returns a device of `user` that has the team open and is offline. */
  startDevice(user: User, options?: Partial<SyncDeviceOptions>): Promise<SyncDevice>;
  /** Writes `count` stacks of the member to the server. */
  seedStacks(count: number): Stack[];
  listServerStacks(): Stack[];
}

/** Creates a team with an owner and a member on the in-memory backend. */
export function createSyncTeam(): SyncTeam {
  const clock = createManualClock();
  const backend = createMemoryBackend({ clock });
  const team = backend.seedTeam();
  return {
    ...team,
    clock,
    backend,
    async startDevice(user, options) {
      const device = new SyncDevice({
        user,
        snapshot: team.snapshot,
        clock,
        connectBackend: (link) => backend.connectDevice({ ...link, signedInUser: user }),
        ...options,
      });
      await device.start();
      return device;
    },
    seedStacks(count) {
      const stacks = Array.from({ length: count }, () => ({
        ...createSampleRecord('stacks', team.member.id),
        createdAt: clock.now(),
        updatedAt: clock.now(),
      }));
      backend.seedRecords(team.teamId, 'stacks', stacks);
      return stacks;
    },
    listServerStacks: () => backend.listRecords(team.teamId, 'stacks'),
  };
}
