import { createSyncTeam } from '@dev/testing/syncTeam';

import { getBucketKey, getBucketName, getCheckpointKey } from './storageKeys';

const DAMAGED_TEXT = '[{"id":"cut-off';

let team;
let device;
let storage;
let scope;
let stack;
let bucketKey;

async function listStoredValues() {
  return (await storage.multiGet(await storage.getAllKeys())).map(([, value]) => value);
}

beforeEach(async () => {
  team = createSyncTeam();
  device = await team.startDevice(team.member);
  [stack] = team.seedStacks(20);
  await team.clock.advance(3_600_000);
  await device.syncOnline();
  device.setOnline(false);
  storage = device.services.storage;
  scope = { userId: team.member.id, teamId: team.teamId };
  bucketKey = getBucketKey({ ...scope, collection: 'stacks', bucketName: getBucketName(stack.id) });
});

describe('an unreadable bucket', () => {
  test.each([DAMAGED_TEXT, '', 'null', '{}', '""', '[null]', '[{"id":1}]'])(
    'with the text %p is preserved and reported',
    async (text) => {
      await storage.setItem(bucketKey, text);
      await device.start();
      const quarantineKeys = (await storage.getAllKeys()).filter((key) =>
        key.includes('/quarantine/'),
      );
      expect(await storage.multiGet(quarantineKeys)).toEqual([[expect.any(String), text]]);
      expect(device.session.sync.checkpoint.getState().hasUnreadableStorage).toBe(true);
    },
  );

  test('does not affect the other buckets', async () => {
    const expectedStacks = device
      .listStacks()
      .filter(({ id }) => !bucketKey.endsWith(getBucketName(id)));
    await storage.setItem(bucketKey, DAMAGED_TEXT);
    await device.start();
    expect(new Set(device.listStacks())).toEqual(new Set(expectedStacks));
  });

  test('is refilled by the next pull, also after another restart', async () => {
    await storage.setItem(bucketKey, DAMAGED_TEXT);
    await device.start();
    await device.start();
    await device.syncOnline();
    expect(device.listStacks()).toHaveLength(20);
  });

  test('is not replaced by a later unreadable version of itself', async () => {
    for (const text of ['first damage', 'second damage']) {
      await storage.setItem(bucketKey, text);
      await device.start();
    }
    expect(await listStoredValues()).toEqual(
      expect.arrayContaining(['first damage', 'second damage']),
    );
  });

  test('is left as it is if its copy cannot be stored', async () => {
    await storage.setItem(bucketKey, DAMAGED_TEXT);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await expect(device.start()).rejects.toThrow('SQLITE_FULL');
    expect(await storage.getItem(bucketKey)).toBe(DAMAGED_TEXT);
  });

  test('is reported until the user dismisses the notice', async () => {
    await storage.setItem(bucketKey, DAMAGED_TEXT);
    await device.start();
    await device.session.sync.dismissUnreadableStorage();
    await device.start();
    expect(device.session.sync.checkpoint.getState().hasUnreadableStorage).toBe(false);
  });
});

test('an unreadable checkpoint resets the cursors and keeps the records', async () => {
  await storage.setItem(getCheckpointKey(scope), '{"cursors":{"stacks":"soon"}}');
  await device.start();
  expect(device.session.sync.checkpoint.getState().cursors).toEqual({});
  expect(device.listStacks()).toHaveLength(20);
});

test('a failed read rejects the load and changes no stored value', async () => {
  const expectedValues = await listStoredValues();
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(device.start()).rejects.toThrow('disk I/O error');
  expect(await listStoredValues()).toEqual(expectedValues);
});
