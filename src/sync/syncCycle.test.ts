import { createSyncTeam } from '@dev/testing/syncTeam';

let team;
let ownerDevice;
let memberDevice;

beforeEach(async () => {
  team = createSyncTeam();
  ownerDevice = await team.startDevice(team.owner);
  memberDevice = await team.startDevice(team.member);
  await ownerDevice.syncOnline();
});

function removeMember() {
  return ownerDevice.services.teamApi.removeMember(team.teamId, team.member.id);
}

function isRemoved() {
  return memberDevice.session.sync.checkpoint.getState().isRemovedFromTeam;
}

test('a changed team is reported once', async () => {
  const expectedSnapshot = await removeMember();
  await team.clock.advance(180_000);
  expect(ownerDevice.snapshots).toEqual([expectedSnapshot]);
});

test('a removal during the push is reported as a removal, not as an error', async () => {
  await memberDevice.createStack();
  const { remoteRecords } = memberDevice.services;
  const { pushRecord } = remoteRecords;
  remoteRecords.pushRecord = (...request) => removeMember().then(() => pushRecord(...request));
  memberDevice.setOnline(true);
  await team.clock.advance(0);
  expect(isRemoved()).toBe(true);
  expect(memberDevice.session.sync.activity.getState().cycleError).toBeNull();
});

describe('removal from the team with unsynced records', () => {
  let stack;
  let inviteCode;

  beforeEach(async () => {
    stack = await memberDevice.createStack();
    inviteCode = (await removeMember()).team.inviteCode;
    await memberDevice.syncOnline();
  });

  test('keeps the records and the reason across an offline restart', async () => {
    memberDevice.setOnline(false);
    await memberDevice.start();
    expect(memberDevice.listStacks()).toEqual([stack]);
    expect(isRemoved()).toBe(true);
  });

  test('stops the cycles of saves and of the timer', async () => {
    const getTeam = jest.spyOn(memberDevice.services.teamApi, 'getTeam');
    await memberDevice.createStack();
    await team.clock.advance(600_000);
    expect(getTeam).not.toHaveBeenCalled();
  });

  test('pushes the records after the member rejoins', async () => {
    await memberDevice.services.teamApi.joinTeam(inviteCode);
    await memberDevice.start();
    await team.clock.advance(0);
    expect(isRemoved()).toBe(false);
    expect(team.listServerStacks()).toMatchObject([{ id: stack.id }]);
  });
});
