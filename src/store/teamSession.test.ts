import { SAMPLE_FIELDS } from '@dev/backend/testing/sampleRecords';
import { createSyncTeam } from '@dev/testing/syncTeam';

import { countUnsyncedRecords } from './unsyncedRecords';

let team;
let device;

beforeEach(async () => {
  team = createSyncTeam();
  device = await team.startDevice(team.owner);
});

function getFactors() {
  return device.session.records.state.getState().conversionFactors.get(team.teamId);
}

describe('opening a team', () => {
  test("stores the snapshot's conversion factors with no network", () => {
    expect(getFactors()).toEqual({ ...team.snapshot.conversionFactors, syncState: 'synced' });
  });

  test('keeps conversion factors that are later than the snapshot', async () => {
    const changes = { volumePerTreeByClass: { 30: 0.6 } };
    await device.session.records.updateRecord('conversionFactors', team.teamId, changes);
    await device.start();
    expect(getFactors()).toMatchObject({ ...changes, syncState: 'pending' });
  });

  test('waits for a write of the previous session', async () => {
    const { storage } = device.services;
    const { multiSet } = storage;
    storage.multiSet = (entries) => team.clock.advance(1).then(() => multiSet(entries));
    const creation = device.createStack();
    await device.start();
    expect(device.listStacks()).toEqual([await creation]);
  });
});

describe('a closed session', () => {
  test('rejects writes', async () => {
    await device.session.close();
    await expect(device.createStack()).rejects.toThrow('no longer open');
  });

  test('sends no more requests', async () => {
    await device.syncOnline();
    await device.session.close();
    const getTeam = jest.spyOn(device.services.teamApi, 'getTeam');
    device.setOnline(false);
    device.setOnline(true);
    await team.clock.advance(600_000);
    expect(getTeam).not.toHaveBeenCalled();
  });

  test("does not overwrite the next session's edit when its push returns", async () => {
    const { id } = await device.createStack();
    const previousSession = device.session;
    jest.spyOn(device.services.remoteRecords, 'pushRecord').mockImplementationOnce(async () => {
      device.setOnline(false);
      await device.start();
      await device.editNote(id, 'edited');
    });
    device.setOnline(true);
    await previousSession.sync.syncNow();
    await device.start();
    expect(device.getStack(id)).toMatchObject({ note: 'edited', syncState: 'pending' });
  });
});

describe('two accounts on one phone', () => {
  let ownerStack;
  let memberDevice;

  beforeEach(async () => {
    ownerStack = await device.createStack();
    await device.session.close();
    memberDevice = await team.startDevice(team.member, { storage: device.services.storage });
    await memberDevice.syncOnline();
  });

  test("the second neither sees nor pushes the first one's unsynced records", () => {
    expect(memberDevice.listStacks()).toEqual([]);
    expect(team.listServerStacks()).toEqual([]);
  });

  test('the first syncs its records after signing in again', async () => {
    await memberDevice.session.close();
    await device.start();
    await device.syncOnline();
    expect(team.listServerStacks()).toMatchObject([{ id: ownerStack.id }]);
  });

  test('each has its own count of unsynced records', async () => {
    expect(await countUnsyncedRecords(device.services.storage, team.owner.id)).toBe(1);
    expect(await countUnsyncedRecords(device.services.storage, team.member.id)).toBe(0);
  });
});

describe('countUnsyncedRecords', () => {
  test("adds up all of the user's teams", async () => {
    const { storage } = device.services;
    const { snapshot } = team.backend.seedTeam({ owner: team.owner });
    const otherTeamDevice = await team.startDevice(team.owner, { storage, snapshot });
    await device.createStack();
    await otherTeamDevice.createStack();
    expect(await countUnsyncedRecords(storage, team.owner.id)).toBe(2);
  });

  test('counts a photo whose record is synced but whose file is not uploaded', async () => {
    await device.session.records.createRecord('photos', SAMPLE_FIELDS.photos);
    await device.syncOnline();
    expect(await countUnsyncedRecords(device.services.storage, team.owner.id)).toBe(1);
  });
});
