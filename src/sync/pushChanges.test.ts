import { ServiceError } from '@/services/serviceError';
import { createSyncTeam } from '@dev/testing/syncTeam';

const DAY_MS = 86_400_000;
const UNREACHABLE = new ServiceError('unreachable', 'No connection');

let team;
let device;
let remoteRecords;

beforeEach(async () => {
  team = createSyncTeam();
  device = await team.startDevice(team.member);
  remoteRecords = device.services.remoteRecords;
});

/** Runs `afterPush` once, when the server has applied a push and before the device knows. */
function interceptResponse(targetDevice, afterPush) {
  const { pushRecord } = targetDevice.services.remoteRecords;
  jest
    .spyOn(targetDevice.services.remoteRecords, 'pushRecord')
    .mockImplementationOnce(async (...request) => {
      await pushRecord(...request);
      await afterPush();
    });
}

async function runOneCycle(targetDevice) {
  targetDevice.setOnline(true);
  await team.clock.advance(0);
}

test('an edit made during its own push stays pending and is pushed next', async () => {
  const { id } = await device.createStack({ note: 'first' });
  interceptResponse(device, async () => {
    device.setOnline(false);
    await device.editNote(id, 'second');
  });
  await runOneCycle(device);
  expect(device.getStack(id)).toMatchObject({ note: 'second', syncState: 'pending' });
  await runOneCycle(device);
  expect(team.listServerStacks()).toMatchObject([{ note: 'second' }]);
});

test('a push whose response is lost stays pending and is repeated', async () => {
  const { id } = await device.createStack();
  interceptResponse(device, () => Promise.reject(UNREACHABLE));
  await runOneCycle(device);
  expect(device.getStack(id).syncState).toBe('pending');
  await team.clock.advance(60_000);
  expect(device.getStack(id).syncState).toBe('synced');
});

test('the records pushed before an outage are marked synced', async () => {
  for (let index = 0; index < 30; index++) await device.createStack();
  interceptResponse(device, () => device.setOnline(false));
  await runOneCycle(device);
  const syncedStacks = device.listStacks().filter(({ syncState }) => syncState === 'synced');
  expect(syncedStacks.length).toBeGreaterThan(0);
  expect(syncedStacks).toHaveLength(team.listServerStacks().length);
});

test('8 pushes are in flight at a time', async () => {
  for (let index = 0; index < 30; index++) await device.createStack();
  const pushRecord = jest.spyOn(remoteRecords, 'pushRecord').mockReturnValue(new Promise(() => {}));
  await runOneCycle(device);
  expect(pushRecord).toHaveBeenCalledTimes(8);
});

test('a full disk leaves a pushed record pending and reports the error', async () => {
  const { id } = await device.createStack();
  jest.spyOn(device.services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
  await device.syncOnline();
  expect(device.getStack(id).syncState).toBe('pending');
  expect(device.session.sync.activity.getState().cycleError).toMatch('Free some storage space');
});

describe('conflicts', () => {
  let stack;
  let otherDevice;

  async function startSyncedDevice(user) {
    const startedDevice = await team.startDevice(user);
    await startedDevice.syncOnline();
    startedDevice.setOnline(false);
    return startedDevice;
  }

  beforeEach(async () => {
    [stack] = team.seedStacks(1);
    device = await startSyncedDevice(team.member);
    await team.clock.advance(1000);
  });

  test('the later of two offline edits wins, whichever is pushed first', async () => {
    otherDevice = await startSyncedDevice(team.member);
    await device.editNote(stack.id, 'earlier');
    await team.clock.advance(1000);
    await otherDevice.editNote(stack.id, 'later');
    await otherDevice.syncOnline();
    await runOneCycle(device);
    expect(device.getStack(stack.id)).toMatchObject({ note: 'later', syncState: 'synced' });
    expect(device.session.sync.activity.getState().refusalMessage).toBeNull();
  });

  test("the owner's offline delete of a member's record is queued across a restart", async () => {
    otherDevice = await startSyncedDevice(team.owner);
    await otherDevice.deleteStack(stack.id);
    await otherDevice.start();
    await otherDevice.syncOnline();
    await device.syncOnline();
    expect(device.getStack(stack.id)).toMatchObject({ deleted: true, createdBy: team.member.id });
  });

  test("the author's later edit wins over the owner's offline delete", async () => {
    otherDevice = await startSyncedDevice(team.owner);
    await otherDevice.deleteStack(stack.id);
    await team.clock.advance(1000);
    await device.editNote(stack.id, 'later');
    await device.syncOnline();
    await otherDevice.syncOnline();
    expect(otherDevice.listStacks()).toMatchObject([{ note: 'later', syncState: 'synced' }]);
  });
});

describe('a device clock that is a day ahead', () => {
  beforeEach(async () => {
    const clock = { ...team.clock, now: () => team.clock.now() + DAY_MS };
    device = await team.startDevice(team.member, { clock });
  });

  test('pushes its records with the server time', async () => {
    await device.createStack();
    await device.syncOnline();
    const now = team.clock.now();
    expect(team.listServerStacks()).toMatchObject([{ createdAt: now, updatedAt: now }]);
  });

  test("does not undo the owner's delete by repeating a push whose response was lost", async () => {
    const { id } = await device.createStack();
    interceptResponse(device, () => Promise.reject(UNREACHABLE));
    await runOneCycle(device);
    const ownerDevice = await team.startDevice(team.owner);
    await ownerDevice.syncOnline();
    await team.clock.advance(1000);
    await ownerDevice.deleteStack(id);
    await team.clock.advance(1000);
    await device.syncOnline();
    expect(device.getStack(id).deleted).toBe(true);
  });
});
