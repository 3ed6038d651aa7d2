import { screen } from '@testing-library/react-native';

import { getBucketKey } from '@/store/recordStore/storageKeys';
import { buildStack } from '@dev/testing/recordBuilders';
import { renderTeam, restartApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

const records = { stacks: [buildStack()] };

test('shows the progress of a restore', async () => {
  await renderTeam({
    records,
    prepare({ remoteRecords }) {
      const { pullRecords } = remoteRecords;
      remoteRecords.pullRecords = (address, ...rest) =>
        address.collection === 'stacks' ? new Promise(() => {}) : pullRecords(address, ...rest);
    },
  });
  expect(screen.getByText('2 of 3 records')).toBeOnTheScreen();
});

test('says that lists are incomplete on a phone that has never synced', async () => {
  await renderTeam({ records, prepare: ({ connectivity }) => connectivity.setOnline(false) });
  expect(screen.getByText('Your team’s records are not all here yet')).toBeOnTheScreen();
});

test('tells a removed member why sync has stopped, above the kept records', async () => {
  const team = await renderTeam({ records, role: 'member' });
  const ownerDevice = await team.createDevice(team.owner);
  await ownerDevice.teamApi.removeMember(team.teamId, team.member.id);
  await restartApp(team.services);
  expect(screen.getByText('You were removed from this team')).toBeOnTheScreen();
  expect(screen.getByText('A-1')).toBeOnTheScreen();
});

test('reports an unreadable bucket until it is dismissed', async () => {
  await renderTeam({
    prepare({ storage }, { owner, teamId }) {
      const address = { userId: owner.id, teamId, collection: 'stacks', bucketName: '00' };
      return storage.setItem(getBucketKey(address), '[{"id');
    },
  });
  expect(screen.getByText('Some data on this phone was damaged')).toBeOnTheScreen();
  await pressControl('Dismiss');
  expect(screen.queryByText('Some data on this phone was damaged')).toBeNull();
});
