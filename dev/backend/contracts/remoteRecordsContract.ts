import { beforeAll, describe, expect, test } from '@jest/globals';

import { COLLECTION_NAMES, type Stack } from '@/domain/records';
import type { CollectionAddress } from '@/services/remoteRecords';

import { createSampleRecord } from '../testing/sampleRecords';
import { createTeamCallers, type ConnectDevice, type TeamCallers } from '../testing/testDevices';

const MINUTE_MS = 60_000;
const DENIED = { kind: 'denied' };
const NON_MEMBERS = ['removedMember', 'outsider', 'signedOut'] as const;
const MEMBER_COLLECTIONS = COLLECTION_NAMES.filter((name) => name !== 'conversionFactors');

export function describeRemoteRecordsContract(connectDevice: ConnectDevice): void {
  describe('RemoteRecords', () => {
    let team: TeamCallers;
    let stacks: CollectionAddress;

    beforeAll(async () => {
      team = await createTeamCallers(connectDevice);
      stacks = { teamId: team.teamId, collection: 'stacks' };
    });

    async function pushStack(): Promise<Stack> {
      const stack = createSampleRecord('stacks', team.author.user.id);
      await team.author.remoteRecords.pushRecord(stacks, stack);
      return stack;
    }

    describe('readServerTime', () => {
      test('returns the current time in whole milliseconds', async () => {
        const serverTime = await team.author.remoteRecords.readServerTime(team.author.user.id);

        expect(serverTime).toBe(Math.floor(serverTime));
        expect(Math.abs(serverTime - Date.now())).toBeLessThan(MINUTE_MS);
      });

      test("denies another user's id", async () => {
        await expect(
          team.owner.remoteRecords.readServerTime(team.author.user.id),
        ).rejects.toMatchObject(DENIED);
      });
    });

    describe('pushRecord', () => {
      test.each(MEMBER_COLLECTIONS)('stores a record of %s for teammates', async (collection) => {
        const address = { teamId: team.teamId, collection };
        const record = createSampleRecord(collection, team.author.user.id);

        await team.author.remoteRecords.pushRecord(address, record);

        expect(await team.teammate.remoteRecords.getRecord(address, record.id)).toEqual(record);
      });

      test('accepts a repeated push', async () => {
        const stack = await pushStack();

        await expect(team.author.remoteRecords.pushRecord(stacks, stack)).resolves.toBeUndefined();
      });

      test.each([
        ['an earlier updatedAt', (stack: Stack) => ({ updatedAt: stack.updatedAt - 1 })],
        ['a future updatedAt', () => ({ updatedAt: Date.now() + 11 * MINUTE_MS })],
        ['another createdBy', () => ({ createdBy: team.teammate.user.id })],
        ['syncState', () => ({ syncState: 'pending' })],
      ])('denies a record with %s', async (_description, getChanges) => {
        const stack = await pushStack();

        await expect(
          team.author.remoteRecords.pushRecord(stacks, { ...stack, ...getChanges(stack) }),
        ).rejects.toMatchObject(DENIED);
      });

      test.each(['owner', 'teammate', ...NON_MEMBERS] as const)(
        "denies %s an edit of the author's record",
        async (caller) => {
          const stack = await pushStack();

          await expect(team[caller].remoteRecords.pushRecord(stacks, stack)).rejects.toMatchObject(
            DENIED,
          );
        },
      );

      test('denies a second factors record', async () => {
        const factors = createSampleRecord('conversionFactors', team.owner.user.id);

        await expect(
          team.owner.remoteRecords.pushRecord(
            { ...stacks, collection: 'conversionFactors' },
            factors,
          ),
        ).rejects.toMatchObject(DENIED);
      });
    });

    describe('getRecord', () => {
      test('returns null for an unknown id', async () => {
        expect(await team.author.remoteRecords.getRecord(stacks, 'unknown-id')).toBeNull();
      });

      test.each(NON_MEMBERS)('denies %s', async (caller) => {
        const stack = await pushStack();

        await expect(team[caller].remoteRecords.getRecord(stacks, stack.id)).rejects.toMatchObject(
          DENIED,
        );
      });
    });

    describe('deleteRecordAsOwner', () => {
      test.each(MEMBER_COLLECTIONS)(
        'changes only deleted and updatedAt in %s',
        async (collection) => {
          const address = { teamId: team.teamId, collection };
          const record = createSampleRecord(collection, team.author.user.id);
          await team.author.remoteRecords.pushRecord(address, record);
          const updatedAt = record.updatedAt + 1;

          await team.owner.remoteRecords.deleteRecordAsOwner(address, record.id, updatedAt);

          expect(await team.author.remoteRecords.getRecord(address, record.id)).toEqual({
            ...record,
            deleted: true,
            updatedAt,
          });
        },
      );

      test('accepts a repeated delete', async () => {
        const { id, updatedAt } = await pushStack();
        await team.owner.remoteRecords.deleteRecordAsOwner(stacks, id, updatedAt + 1);

        await expect(
          team.owner.remoteRecords.deleteRecordAsOwner(stacks, id, updatedAt + 1),
        ).resolves.toBeUndefined();
      });

      test("yields to the author's later edit", async () => {
        const stack = await pushStack();
        await team.owner.remoteRecords.deleteRecordAsOwner(stacks, stack.id, stack.updatedAt + 1);
        const editedStack = { ...stack, updatedAt: stack.updatedAt + 2 };

        await team.author.remoteRecords.pushRecord(stacks, editedStack);

        expect(await team.owner.remoteRecords.getRecord(stacks, stack.id)).toEqual(editedStack);
      });

      test.each([
        ['before the last edit', -1],
        ['in the future', 11 * MINUTE_MS],
      ])('denies an updatedAt %s', async (_description, offsetMs) => {
        const { id, updatedAt } = await pushStack();

        await expect(
          team.owner.remoteRecords.deleteRecordAsOwner(stacks, id, updatedAt + offsetMs),
        ).rejects.toMatchObject(DENIED);
      });

      test.each(['author', 'teammate', ...NON_MEMBERS] as const)('denies %s', async (caller) => {
        const { id, updatedAt } = await pushStack();

        await expect(
          team[caller].remoteRecords.deleteRecordAsOwner(stacks, id, updatedAt + 1),
        ).rejects.toMatchObject(DENIED);
      });

      test('denies the owner of another team', async () => {
        const { id, updatedAt } = await pushStack();
        await team.outsider.teamApi.createTeam('Other District');

        await expect(
          team.outsider.remoteRecords.deleteRecordAsOwner(stacks, id, updatedAt + 1),
        ).rejects.toMatchObject(DENIED);
      });

      test('fails for an unknown id', async () => {
        await expect(
          team.owner.remoteRecords.deleteRecordAsOwner(stacks, 'unknown-id', Date.now()),
        ).rejects.toMatchObject({ kind: 'failed', message: 'This record is not on the server.' });
      });

      test('fails for the conversion factors', async () => {
        const address = { ...stacks, collection: 'conversionFactors' } as const;

        await expect(
          team.owner.remoteRecords.deleteRecordAsOwner(address, team.teamId, Date.now()),
        ).rejects.toMatchObject({ kind: 'failed' });
      });
    });
  });
}
