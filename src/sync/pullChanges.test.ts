import { ServiceError } from '@/services/serviceError';
import { SAMPLE_PIECE } from '@dev/backend/testing/sampleRecords';
import { createSyncTeam } from '@dev/testing/syncTeam';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

let team;
let device;

beforeEach(async () => {
  team = createSyncTeam();
  device = await team.startDevice(team.owner);
});

/** Calls `beforePage` with the collection and the documents of each page that the device pulls. */
function interceptPages(targetDevice, beforePage) {
  const { remoteRecords } = targetDevice.services;
  const { pullRecords } = remoteRecords;
  return jest.spyOn(remoteRecords, 'pullRecords').mockImplementation((address, cursor, onPage) =>
    pullRecords(address, cursor, async (documents) => {
      await beforePage(address.collection, documents);
      await onPage(documents);
    }),
  );
}

describe('the cursor', () => {
  test("delivers a record that is pushed days after it was saved and after a teammate's pull", async () => {
    const offlineDevice = await team.startDevice(team.member);
    const { id } = await offlineDevice.createStack();
    await team.clock.advance(72 * HOUR_MS);
    await device.syncOnline();
    await offlineDevice.syncOnline();
    await device.syncOnline();
    expect(device.listStacks()).toMatchObject([{ id }]);
  });

  test('delivers a write that commits after a pull but has an earlier server timestamp', async () => {
    await device.syncOnline();
    const now = jest.spyOn(team.clock, 'now').mockReturnValue(team.clock.now() - 4 * MINUTE_MS);
    team.seedStacks(1);
    now.mockRestore();
    await device.syncOnline();
    expect(device.listStacks()).toHaveLength(1);
  });

  test('downloads no records in an idle cycle once the overlap has passed', async () => {
    team.seedStacks(5);
    device.setOnline(true);
    await team.clock.advance(6 * MINUTE_MS);
    const onPage = jest.fn();
    interceptPages(device, onPage);
    await device.syncOnline();
    expect(onPage).not.toHaveBeenCalled();
  });

  test('loses nothing in a restart between storing a pull and storing its cursor', async () => {
    const [stack] = team.seedStacks(5);
    await team.clock.advance(HOUR_MS);
    const setItem = jest
      .spyOn(device.services.storage, 'setItem')
      .mockRejectedValue(new Error('Killed'));
    await device.syncOnline();
    device.setOnline(false);
    setItem.mockRestore();
    await device.start();
    expect(device.session.sync.checkpoint.getState().cursors).toEqual({});
    await device.deleteStack(stack.id);
    await device.syncOnline();
    expect(device.listStacks()).toHaveLength(4);
  });

  test('does not advance when a full disk rejects the pulled records', async () => {
    team.seedStacks(5);
    await team.clock.advance(HOUR_MS);
    jest.spyOn(device.services.storage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    device.setOnline(true);
    await team.clock.advance(0);
    expect(device.listStacks()).toEqual([]);
    await device.syncOnline();
    expect(device.listStacks()).toHaveLength(5);
  });
});

describe('merging', () => {
  test('a repeated record causes no write and no state change', async () => {
    team.seedStacks(5);
    await device.syncOnline();
    const onChange = jest.fn();
    device.session.records.state.subscribe(onChange);
    await device.syncOnline();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a synced record is replaced by a different version with the same updatedAt', async () => {
    const [stack] = team.seedStacks(1);
    await device.syncOnline();
    team.backend.seedRecords(team.teamId, 'stacks', [{ ...stack, note: 'tied' }]);
    await device.syncOnline();
    expect(device.getStack(stack.id).note).toBe('tied');
  });

  test('an edit made during the pull of its previous version is kept', async () => {
    const { id } = await device.createStack();
    interceptPages(device, async (collection) => {
      if (collection !== 'stacks') return;
      device.setOnline(false);
      await device.editNote(id, 'edited');
    });
    await device.syncOnline();
    expect(device.getStack(id)).toMatchObject({ note: 'edited', syncState: 'pending' });
  });
});

describe('a malformed record', () => {
  let stack;

  beforeEach(async () => {
    [stack] = team.seedStacks(3);
    team.backend.seedRecords(team.teamId, 'stacks', [{ ...stack, pieces: [SAMPLE_PIECE, null] }]);
    await device.syncOnline();
  });

  test('does not stop the rest of the pull', () => {
    expect(device.listStacks()).toHaveLength(2);
    expect(device.session.sync.activity.getState().cycleError).toBeNull();
  });

  test('is reported until a valid version arrives', async () => {
    const { checkpoint } = device.session.sync;
    expect(checkpoint.getState().malformedRecordPaths).toEqual([`stacks/${stack.id}`]);
    team.backend.seedRecords(team.teamId, 'stacks', [stack]);
    await device.syncOnline();
    expect(checkpoint.getState().malformedRecordPaths).toEqual([]);
  });
});

describe('a restore', () => {
  beforeEach(() => team.seedStacks(450));

  test('reports its progress', async () => {
    const reportedCounts = new Set();
    device.session.sync.activity.subscribe(({ restoreProgress }) => {
      if (restoreProgress)
        reportedCounts.add(`${restoreProgress.downloadedCount}/${restoreProgress.totalCount}`);
    });
    await device.syncOnline();
    expect([...reportedCounts]).toEqual(['1/451', '201/451', '401/451', '451/451']);
  });

  test('changes the state once for all pages', async () => {
    const onChange = jest.fn();
    device.session.records.state.subscribe(onChange);
    await device.syncOnline();
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('keeps the pages that arrived before an outage, and completes later', async () => {
    await team.clock.advance(HOUR_MS);
    const pullRecords = interceptPages(device, (_, documents) => {
      if (documents.length === 50) throw new ServiceError('unreachable', 'No connection');
    });
    await device.syncOnline();
    expect(device.listStacks()).toHaveLength(400);
    pullRecords.mockRestore();
    await device.syncOnline();
    expect(device.listStacks()).toHaveLength(450);
  });
});
