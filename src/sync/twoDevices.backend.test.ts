import { setLogLevel } from 'firebase/firestore/lite';

import { systemClock } from '@/services/clock';
import { connectEmulatorDevice, signUp } from '@dev/backend/testing/testDevices';
import { SyncDevice } from '@dev/testing/syncDevice';

const DAY_MS = 86_400_000;

let ownerBackend;
let memberBackend;
let snapshot;
let ownerDevice;
let memberDevice;

async function startDevice(backend, clock = systemClock) {
  const device = new SyncDevice({
    user: backend.user,
    snapshot,
    clock,
    connectBackend: () => backend,
  });
  await device.start();
  return device;
}

/** Resolves when the stack is synced, without requesting a cycle. */
function waitUntilSynced(device, stackId) {
  return new Promise((resolve) => {
    device.session.records.state.subscribe(({ stacks }) => {
      if (stacks.get(stackId).syncState === 'synced') resolve();
    });
  });
}

async function createSharedStack() {
  const stack = await memberDevice.createStack();
  await memberDevice.syncOnline();
  await ownerDevice.syncOnline();
  expect(ownerDevice.listStacks()).toMatchObject([{ id: stack.id }]);
  return stack;
}

beforeAll(async () => {
  // The SDK logs each failed request, and these tests make requests fail.
  setLogLevel('silent');
  ownerBackend = await signUp(connectEmulatorDevice());
  memberBackend = await signUp(connectEmulatorDevice());
});

beforeEach(async () => {
  const { team } = await ownerBackend.teamApi.createTeam('Test District');
  snapshot = await memberBackend.teamApi.joinTeam(team.inviteCode);
  ownerDevice = await startDevice(ownerBackend);
  memberDevice = await startDevice(memberBackend);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all([ownerDevice.session.close(), memberDevice.session.close()]);
});

test('acceptance check 4: a stack created offline goes from pending to synced and reaches a second member', async () => {
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const stack = await memberDevice.createStack();
  await memberDevice.session.sync.syncNow();
  expect(fetch).toHaveBeenCalled();
  expect(memberDevice.getStack(stack.id).syncState).toBe('pending');

  fetch.mockRestore();
  memberDevice.setOnline(true);
  await waitUntilSynced(memberDevice, stack.id);

  await ownerDevice.syncOnline();
  expect(ownerDevice.listStacks()).toEqual([{ ...stack, syncState: 'synced' }]);
});

test('acceptance check 5: a stack deleted on one device disappears from the other', async () => {
  const { id } = await createSharedStack();
  await memberDevice.deleteStack(id);
  await memberDevice.syncOnline();
  await ownerDevice.syncOnline();
  expect(ownerDevice.listStacks()).toEqual([]);
});

test("the owner's queued delete of a member's stack reaches its author", async () => {
  const { id } = await createSharedStack();
  ownerDevice.setOnline(false);
  await ownerDevice.deleteStack(id);
  await ownerDevice.syncOnline();
  await memberDevice.syncOnline();
  expect(memberDevice.getStack(id)).toMatchObject({ deleted: true, syncState: 'synced' });
});

test('an offline edit that the rules deny as stale is replaced by the later delete', async () => {
  const { id } = await createSharedStack();
  memberDevice.setOnline(false);
  await memberDevice.editNote(id, 'stale');
  await ownerDevice.syncOnline();
  await ownerDevice.deleteStack(id);
  await ownerDevice.syncOnline();
  await memberDevice.syncOnline();
  expect(memberDevice.getStack(id)).toEqual(ownerDevice.getStack(id));
});

test('the rules accept a stack from a device whose clock is a day ahead', async () => {
  await memberDevice.session.close();
  memberDevice = await startDevice(memberBackend, {
    ...systemClock,
    now: () => Date.now() + DAY_MS,
  });
  const { id } = await createSharedStack();
  expect(ownerDevice.getStack(id).updatedAt).toBeLessThanOrEqual(Date.now());
});

test('a removed member keeps an unsynced stack and learns of the removal', async () => {
  const stack = await memberDevice.createStack();
  await ownerBackend.teamApi.removeMember(snapshot.team.id, memberBackend.user.id);
  await memberDevice.syncOnline();
  expect(memberDevice.session.sync.checkpoint.getState().isRemovedFromTeam).toBe(true);
  expect(memberDevice.listStacks()).toEqual([stack]);
});
