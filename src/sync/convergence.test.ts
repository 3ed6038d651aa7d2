import fc from 'fast-check';

import { ServiceError } from '@/services/serviceError';
import { createSyncTeam } from '@dev/testing/syncTeam';

const DAY_MS = 86_400_000;
const ONE_WAY_LATENCY_MS = 50;
/** Two devices share each account, as only one author on two devices can make conflicting edits. */
const DEVICE_ROLES = ['owner', 'owner', 'member', 'member'];

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom('create', 'edit', 'edit', 'edit', 'delete'),
    fc.constantFrom('toggleNetwork', 'loseResponses', 'restart', 'setClock', 'syncNow'),
  ),
  // The next step falls before the cycle's push, within it, within its pull, or after it.
  delayMs: fc.constantFrom(1, 120, 120, 220, 700),
});

/** Quick steps on one device and one record, which is what provokes races, and then a pause. */
const burstArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_ROLES.length - 1),
  choice: fc.nat(),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }),
  pauseMs: fc.constantFrom(1, 6_000, 6_000, 70_000),
});

/** Adds latency, so that steps interleave with cycles, and loses responses on request. */
function addNetworkFaults(team, phone) {
  const waitForNetwork = () =>
    new Promise((resolve) => team.clock.startTimer(resolve, ONE_WAY_LATENCY_MS));
  const { remoteRecords } = phone.device.services;
  for (const method of ['pushRecord', 'deleteRecordAsOwner', 'getRecord', 'readServerTime']) {
    const sendRequest = remoteRecords[method];
    remoteRecords[method] = async (...request) => {
      await waitForNetwork();
      const response = await sendRequest(...request).finally(waitForNetwork);
      if (method === 'readServerTime' || phone.lostResponseCount === 0) return response;
      phone.lostResponseCount--;
      throw new ServiceError('unreachable', 'The response was lost');
    };
  }
  const { pullRecords } = remoteRecords;
  remoteRecords.pullRecords = (address, cursor, onPage) =>
    pullRecords(address, cursor, (documents) => waitForNetwork().then(() => onPage(documents)));
}

async function startPhone(team, role) {
  const phone = { role, user: team[role], isOnline: true, clockOffsetMs: 0, lostResponseCount: 0 };
  const clock = { ...team.clock, now: () => team.clock.now() + phone.clockOffsetMs };
  phone.device = await team.startDevice(phone.user, { clock });
  addNetworkFaults(team, phone);
  phone.device.setOnline(true);
  return phone;
}

/** Every saved version has a unique note. `history` holds what was saved on top of what. */
async function runStep(phone, { action, choice }, note, history) {
  const { device } = phone;
  const pickItem = (items) => items[choice % items.length];
  const stacks = [...device.listStacks()].sort((first, second) => first.number - second.number);
  const ownStacks = stacks.filter(({ createdBy }) => createdBy === phone.user.id);
  const target = pickItem(action === 'delete' && phone.role === 'owner' ? stacks : ownStacks);
  if (action === 'create') {
    history.createdIds.push((await device.createStack({ number: note, note })).id);
  } else if (action === 'edit' && target) {
    await device.editNote(target.id, note);
    history.replacedNotes.add(target.note);
  } else if (action === 'delete' && target) {
    await device.deleteStack(target.id);
    history.replacedNotes.add(target.note);
    history.deletedIds.add(target.id);
  } else if (action === 'toggleNetwork') {
    phone.isOnline = !phone.isOnline;
    device.setOnline(phone.isOnline);
  } else if (action === 'loseResponses') {
    phone.lostResponseCount = pickItem([1, 2, 3]);
  } else if (action === 'restart') {
    await device.start();
  } else if (action === 'setClock') {
    phone.clockOffsetMs = pickItem([-400 * DAY_MS, -90_000, 0, 90_000, 400 * DAY_MS]);
  } else if (action === 'syncNow') {
    void device.session.sync.syncNow();
  }
}

async function runScenario(bursts) {
  const team = createSyncTeam();
  const phones = await Promise.all(DEVICE_ROLES.map((role) => startPhone(team, role)));
  const history = { createdIds: [], replacedNotes: new Set(), deletedIds: new Set() };
  let stepCount = 0;
  for (const { deviceIndex, choice, steps, pauseMs } of bursts) {
    for (const { action, delayMs } of steps) {
      await runStep(phones[deviceIndex], { action, choice }, String(stepCount++), history);
      await team.clock.advance(delayMs);
    }
    await team.clock.advance(pauseMs);
  }
  for (const phone of phones) {
    phone.lostResponseCount = 0;
    phone.device.setOnline(true);
  }
  await team.clock.advance(130_000);
  return { serverStacks: team.listServerStacks(), phones, history };
}

test('all devices converge and lose no saved record, whatever fails', async () => {
  const property = fc.asyncProperty(
    fc.array(burstArbitrary, { maxLength: 20, size: 'max' }),
    async (bursts) => {
      const { serverStacks, phones, history } = await runScenario(bursts);

      expect(serverStacks.map(({ id }) => id).sort()).toEqual(history.createdIds.sort());
      for (const stack of serverStacks) {
        for (const { device } of phones) {
          expect(device.getStack(stack.id)).toEqual({ ...stack, syncState: 'synced' });
        }
        if (stack.deleted) expect(history.deletedIds).toContain(stack.id);
        else expect(history.replacedNotes).not.toContain(stack.note);
      }
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 100 });
});
