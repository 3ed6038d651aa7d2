import { createSyncTeam } from '@dev/testing/syncTeam';

let team;
let device;
/** Each cycle reads the server time once. */
let readServerTime;

beforeEach(async () => {
  team = createSyncTeam();
  device = await team.startDevice(team.member);
  await device.syncOnline();
  readServerTime = jest.spyOn(device.services.remoteRecords, 'readServerTime');
});

test('a save is pushed at once', async () => {
  await device.createStack();
  await team.clock.advance(0);
  expect(team.listServerStacks()).toHaveLength(1);
});

test('400 saves in 40 s take 9 cycles, and the last save reaches the server', async () => {
  const { id } = await device.createStack();
  for (let saveNumber = 2; saveNumber <= 400; saveNumber++) {
    await team.clock.advance(100);
    await device.editNote(id, `save ${saveNumber}`);
  }
  await team.clock.advance(10_000);
  expect(readServerTime).toHaveBeenCalledTimes(9);
  expect(team.listServerStacks()).toMatchObject([{ note: 'save 400' }]);
});

test('a throttled save is pushed when the app goes to the background', async () => {
  await device.createStack();
  await team.clock.advance(100);
  await device.createStack();
  device.services.connectivity.setForeground(false);
  await team.clock.advance(0);
  expect(team.listServerStacks()).toHaveLength(2);
});

test('a cycle runs every 60 s in the foreground', async () => {
  await team.clock.advance(180_000);
  expect(readServerTime).toHaveBeenCalledTimes(3);
});

test('no cycle runs in the background, and one runs on return', async () => {
  device.services.connectivity.setForeground(false);
  await team.clock.advance(600_000);
  device.services.connectivity.setForeground(true);
  await team.clock.advance(0);
  expect(readServerTime).toHaveBeenCalledTimes(1);
});

test('no cycle runs offline, and one runs on reconnect', async () => {
  const getTeam = jest.spyOn(device.services.teamApi, 'getTeam');
  device.setOnline(false);
  await device.createStack();
  await team.clock.advance(600_000);
  device.setOnline(true);
  await team.clock.advance(0);
  expect(getTeam).toHaveBeenCalledTimes(1);
});

test('requests made during a cycle share one further cycle', async () => {
  readServerTime.mockImplementationOnce(async () => {
    for (let index = 0; index < 5; index++) void device.session.sync.syncNow();
    return team.clock.now();
  });
  await device.session.sync.syncNow();
  await team.clock.advance(0);
  expect(readServerTime).toHaveBeenCalledTimes(2);
});
