import { createTargetFields, findLatestTarget } from '@/domain/production/productionTarget';
import { systemClock } from '@/services/clock';
import { connectEmulatorDevice, signUp } from '@dev/backend/testing/testDevices';
import { SyncDevice } from '@dev/testing/syncDevice';
import { buildTally, buildTallyRow } from '@dev/testing/tallyBuilders';

import { createTallyEditor } from './counter/tallyEditor';

let teamId;
let owner;
let member;

async function startDevice(backend, snapshot) {
  const options = { user: backend.user, snapshot, clock: systemClock };
  const device = new SyncDevice({ ...options, connectBackend: () => backend });
  await device.start();
  return device;
}

async function syncInOrder(sender, receiver) {
  await sender.syncOnline();
  await receiver.syncOnline();
}

function getCollection(device, collection) {
  return device.session.records.state.getState()[collection];
}

function importTarget(device, tally, treeVolumes) {
  const fields = createTargetFields(tally, treeVolumes);
  return device.session.records.createRecord('productionTargets', fields);
}

beforeEach(async () => {
  const ownerBackend = await signUp(connectEmulatorDevice());
  const memberBackend = await signUp(connectEmulatorDevice());
  const { team } = await ownerBackend.teamApi.createTeam('Test District');
  const snapshot = await memberBackend.teamApi.joinTeam(team.inviteCode);
  teamId = team.id;
  owner = await startDevice(ownerBackend, snapshot);
  member = await startDevice(memberBackend, snapshot);
});

afterEach(() => Promise.all([owner.session.close(), member.session.close()]));

test('400 trees counted during a sync reach a second device', async () => {
  const { records } = member.session;
  const { id } = await records.createRecord('tallies', buildTally({ rows: [] }));
  const editor = createTallyEditor(records, id);
  const addTree = () => editor.editRow(buildTallyRow(), ({ count }) => ({ count: count + 1 }));
  await Promise.all([member.syncOnline(), ...Array.from({ length: 400 }, addTree)]);

  await syncInOrder(member, owner);
  expect(getCollection(owner, 'tallies').get(id).rows).toEqual([buildTallyRow({ count: 400 })]);
});

test("a member's import supersedes the owner's target on the owner's device", async () => {
  const tally = await owner.session.records.createRecord('tallies', buildTally());
  await importTarget(owner, tally, { 30: 0.6 });
  await syncInOrder(owner, member);
  const target = await importTarget(member, getCollection(member, 'tallies').get(tally.id), {
    30: 0.7,
  });

  await syncInOrder(member, owner);
  const latestTarget = findLatestTarget(getCollection(owner, 'productionTargets').listActive());
  expect(latestTarget).toEqual({ ...target, syncState: 'synced' });
});

test("the owner's per-tree volumes reach a member", async () => {
  const volumePerTreeByClass = { 30: 0.6 };
  await owner.session.records.updateRecord('conversionFactors', teamId, { volumePerTreeByClass });
  await syncInOrder(owner, member);
  expect(getCollection(member, 'conversionFactors').get(teamId)).toMatchObject({
    volumePerTreeByClass,
  });
});
