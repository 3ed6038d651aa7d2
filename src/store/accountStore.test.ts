import { createTestTeam } from '@dev/testing/createTestTeam';

import { loadAccountStore } from './accountStore';

async function loadOwnerAccount() {
  const team = createTestTeam();
  const services = await team.createDevice(team.owner);
  return { ...team, services, account: await loadAccountStore(services, team.owner) };
}

test('creating a team again after a lost response makes no second team', async () => {
  const { services, owner, account } = await loadOwnerAccount();
  const createdSnapshot = await services.teamApi.createTeam('North');
  await account.createTeam('North');

  expect(account.state.getState().selectedTeamId).toBe(createdSnapshot.team.id);
  expect(await services.teamApi.listTeams(owner.id)).toHaveLength(2);
});

test('a refresh keeps a team that the server no longer lists', async () => {
  const { services, account, teamId } = await loadOwnerAccount();
  jest.spyOn(services.teamApi, 'listTeams').mockResolvedValue([]);
  await account.refreshTeams();

  expect(account.state.getState().teams.map(({ team }) => team.id)).toEqual([teamId]);
});

test('a preference that cannot be stored is not applied', async () => {
  const { services, account } = await loadOwnerAccount();
  services.storage.writeError = new Error('disk is full');

  await expect(account.setVolumeUnit('ster')).rejects.toThrow('disk is full');
  expect(account.state.getState().volumeUnit).toBe('m3');
});
