import { ServiceError } from '@/services/serviceError';
import { createSyncTeam } from '@dev/testing/syncTeam';

const SCHEDULE_MS = 5_000 + 30_000 + 120_000;

let team;
let device;
let stack;
let pushRecord;
let attemptTimes;

function failPushes(kind) {
  const startTime = team.clock.now();
  attemptTimes = [];
  pushRecord.mockImplementation(async () => {
    attemptTimes.push(team.clock.now() - startTime);
    throw new ServiceError(kind, `The push was ${kind}`);
  });
  device.setOnline(true);
}

beforeEach(async () => {
  team = createSyncTeam();
  device = await team.startDevice(team.member);
  stack = await device.createStack();
  pushRecord = jest.spyOn(device.services.remoteRecords, 'pushRecord');
});

test.each(['denied', 'failed'])('a %s push is retried after 5 s, 30 s and 2 min', async (kind) => {
  failPushes(kind);
  await team.clock.advance(3_600_000);
  expect(attemptTimes).toEqual([0, 5_000, 35_000, 155_000]);
});

test('a record is pending until its last retry fails, then in error', async () => {
  failPushes('denied');
  await team.clock.advance(SCHEDULE_MS - 1);
  expect(device.getStack(stack.id).syncState).toBe('pending');
  await team.clock.advance(1);
  expect(device.getStack(stack.id).syncState).toBe('error');
  expect(device.session.sync.activity.getState().refusalMessage).toBe('The push was denied');
});

test('an unreachable server uses no retry', async () => {
  failPushes('unreachable');
  await team.clock.advance(3_600_000);
  expect(device.getStack(stack.id).syncState).toBe('pending');
  expect(device.session.sync.activity.getState().cycleError).toBe('The push was unreachable');
});

test('a refused record does not delay the others', async () => {
  pushRecord.mockRejectedValueOnce(new ServiceError('denied', 'Denied'));
  await device.createStack();
  device.setOnline(true);
  await team.clock.advance(0);
  expect(
    device
      .listStacks()
      .map(({ syncState }) => syncState)
      .sort(),
  ).toEqual(['pending', 'synced']);
});

describe('a record in error', () => {
  beforeEach(async () => {
    failPushes('denied');
    await team.clock.advance(SCHEDULE_MS);
    pushRecord.mockRestore();
  });

  test('is pushed again by syncNow', async () => {
    await device.session.sync.syncNow();
    expect(device.getStack(stack.id).syncState).toBe('synced');
    expect(device.session.sync.activity.getState().refusalMessage).toBeNull();
  });

  test('is pushed again after an edit', async () => {
    await device.editNote(stack.id, 'edited');
    await team.clock.advance(0);
    expect(device.getStack(stack.id).syncState).toBe('synced');
  });
});
