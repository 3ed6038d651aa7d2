import { setTimeout as delay } from 'node:timers/promises';

import { beforeAll, describe, expect, test } from '@jest/globals';
import pMap from 'p-map';

import type { CollectionName, RecordMetadata } from '@/domain/records';
import { PULL_PAGE_SIZE } from '@/services/firebase/pullPageSize';

import { createSampleRecord } from '../testing/sampleRecords';
import {
  createTeamCallers,
  type ConnectDevice,
  type TestDevice,
  type TeamCallers,
} from '../testing/testDevices';

const NON_MEMBERS = ['removedMember', 'outsider', 'signedOut'] as const;

/** Each test that writes has a collection of its own. */
export function describePullContract(connectDevice: ConnectDevice): void {
  describe('RemoteRecords.pullRecords and countRecords', () => {
    let team: TeamCallers;

    beforeAll(async () => {
      team = await createTeamCallers(connectDevice);
    });

    async function pushRecord(
      collection: CollectionName,
      changes: Partial<RecordMetadata> = {},
    ): Promise<RecordMetadata> {
      const record = { ...createSampleRecord(collection, team.author.user.id), ...changes };
      await team.author.remoteRecords.pushRecord({ teamId: team.teamId, collection }, record);
      return record;
    }

    async function pullPages(
      device: TestDevice,
      collection: CollectionName,
      syncedAfter = 0,
    ): Promise<unknown[][]> {
      const pages: unknown[][] = [];
      await device.remoteRecords.pullRecords(
        { teamId: team.teamId, collection },
        syncedAfter,
        async (page) => {
          pages.push(page);
        },
      );
      return pages;
    }

    /** Returns a server time that is after all earlier writes and before all later ones. */
    async function readCursor(): Promise<number> {
      await delay(2);
      const cursor = await team.teammate.remoteRecords.readServerTime(team.teammate.user.id);
      await delay(2);
      return cursor;
    }

    test('passes no page for an empty collection', async () => {
      expect(await pullPages(team.teammate, 'shipments')).toEqual([]);
    });

    test('selects by the time of the push, however old updatedAt is', async () => {
      await pushRecord('stacks');
      const cursor = await readCursor();
      const offlineEdit = await pushRecord('stacks', { createdAt: 1, updatedAt: 1 });

      expect(await pullPages(team.teammate, 'stacks', cursor)).toEqual([[offlineEdit]]);
    });

    test("delivers the owner's delete", async () => {
      const tally = await pushRecord('tallies');
      const cursor = await readCursor();
      await team.owner.remoteRecords.deleteRecordAsOwner(
        { teamId: team.teamId, collection: 'tallies' },
        tally.id,
        tally.updatedAt,
      );

      expect(await pullPages(team.teammate, 'tallies', cursor)).toEqual([
        [{ ...tally, deleted: true }],
      ]);
    });

    test('splits a collection into pages', async () => {
      const indexes = Array.from({ length: PULL_PAGE_SIZE + 1 }, (_, index) => index);
      await pMap(indexes, () => pushRecord('compartments'), { concurrency: 8 });

      const pages = await pullPages(team.teammate, 'compartments');

      expect(pages.map((page) => page.length)).toEqual([PULL_PAGE_SIZE, 1]);
    });

    test('rejects with the unchanged error of onPage', async () => {
      const error = new Error('Disk full');
      const address = { teamId: team.teamId, collection: 'conversionFactors' } as const;

      await expect(
        team.teammate.remoteRecords.pullRecords(address, 0, () => Promise.reject(error)),
      ).rejects.toBe(error);
    });

    test('counts deleted records too', async () => {
      await pushRecord('fieldPoints');
      await pushRecord('fieldPoints', { deleted: true });

      expect(
        await team.teammate.remoteRecords.countRecords({
          teamId: team.teamId,
          collection: 'fieldPoints',
        }),
      ).toBe(2);
    });

    test.each(NON_MEMBERS)('denies %s a pull', async (caller) => {
      await expect(pullPages(team[caller], 'stacks')).rejects.toMatchObject({ kind: 'denied' });
    });

    test.each(NON_MEMBERS)('denies %s a count', async (caller) => {
      await expect(
        team[caller].remoteRecords.countRecords({ teamId: team.teamId, collection: 'stacks' }),
      ).rejects.toMatchObject({ kind: 'denied' });
    });
  });
}
