import { SAMPLE_FIELDS, SAMPLE_ROW } from '@dev/backend/testing/sampleRecords';
import { createSyncTeam } from '@dev/testing/syncTeam';

let team;
let device;

beforeEach(async () => {
  team = createSyncTeam();
  device = await team.startDevice(team.member);
});

describe('saving', () => {
  test('a saved record is pending and survives a restart', async () => {
    const stack = await device.createStack();
    await device.start();
    expect(device.listStacks()).toEqual([stack]);
    expect(stack).toMatchObject({ createdBy: team.member.id, syncState: 'pending' });
  });

  test('a save writes only the bucket of its record', async () => {
    team.seedStacks(50);
    await device.syncOnline();
    device.setOnline(false);
    const multiSet = jest.spyOn(device.services.storage, 'multiSet');
    const { id } = await device.createStack();
    const bucketKey = `v1/${team.member.id}/${team.teamId}/stacks/${id.slice(0, 2)}`;
    expect(multiSet.mock.calls).toEqual([[[[bucketKey, expect.stringContaining(id)]]]]);
  });

  test('400 simultaneous updates with a function all count', async () => {
    const { records } = device.session;
    const { id } = await records.createRecord('tallies', SAMPLE_FIELDS.tallies);
    const countTree = ({ rows }) => ({ rows: [{ ...rows[0], count: rows[0].count + 1 }] });
    await Promise.all(
      Array.from({ length: 400 }, () => records.updateRecord('tallies', id, countTree)),
    );
    await device.start();
    const tally = device.session.records.state.getState().tallies.get(id);
    expect(tally.rows[0].count).toBe(SAMPLE_ROW.count + 400);
  });

  test('an edit is later than its previous version when the clock has moved back', async () => {
    const stack = await device.createStack();
    jest.spyOn(team.clock, 'now').mockReturnValue(stack.updatedAt - 60_000);
    expect((await device.editNote(stack.id, 'edited')).updatedAt).toBe(stack.updatedAt + 1);
  });

  test('changes cannot replace the metadata of a record', async () => {
    const stack = await device.createStack();
    const changes = { id: 'other', createdBy: 'other', createdAt: 1, deleted: true };
    const saved = await device.session.records.updateRecord('stacks', stack.id, changes);
    expect(saved).toEqual({ ...stack, updatedAt: stack.updatedAt + 1 });
  });

  test.each([undefined, Number.NaN, -1, '1.5'])('a volume of %p is rejected', async (volumeM3) => {
    await expect(device.createStack({ volumeM3 })).rejects.toThrow('Field "volumeM3"');
  });

  test('an id that exists is rejected', async () => {
    const { id } = await device.createStack();
    const creation = device.session.records.createRecord('stacks', SAMPLE_FIELDS.stacks, id);
    await expect(creation).rejects.toThrow('already exists');
  });

  test('an edit of a deleted record is rejected', async () => {
    const { id } = await device.createStack();
    await device.deleteStack(id);
    await expect(device.editNote(id, 'edited')).rejects.toThrow('has been deleted');
  });
});

describe('a full disk', () => {
  let stack;

  beforeEach(async () => {
    stack = await device.createStack();
    jest.spyOn(device.services.storage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  });

  test('rejects the save and changes nothing', async () => {
    await expect(device.editNote(stack.id, 'edited')).rejects.toThrow('Free some storage space');
    expect(device.listStacks()).toEqual([stack]);
  });

  test('does not stop later saves', async () => {
    await device.editNote(stack.id, 'first').catch(() => {});
    await device.editNote(stack.id, 'second');
    await device.start();
    expect(device.getStack(stack.id).note).toBe('second');
  });
});

describe('authorship', () => {
  test("the owner cannot edit a member's record", async () => {
    const [stack] = team.seedStacks(1);
    const ownerDevice = await team.startDevice(team.owner);
    await ownerDevice.syncOnline();
    await expect(ownerDevice.editNote(stack.id, 'edited')).rejects.toThrow('Only the member');
  });

  test("a member cannot delete the owner's record", async () => {
    const ownerDevice = await team.startDevice(team.owner);
    const { id } = await ownerDevice.createStack();
    await ownerDevice.syncOnline();
    await device.syncOnline();
    await expect(device.deleteStack(id)).rejects.toThrow('or the team owner');
  });

  test('a member cannot edit the conversion factors', async () => {
    const changes = { volumePerTreeByClass: { 30: 0.6 } };
    const update = device.session.records.updateRecord('conversionFactors', team.teamId, changes);
    await expect(update).rejects.toThrow('Only the member');
  });
});
