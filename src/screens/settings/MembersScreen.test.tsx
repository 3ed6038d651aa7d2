import { screen } from '@testing-library/react-native';

import { ServiceError } from '@/services/serviceError';
import { openSettings } from '@dev/testing/openSettings';
import { renderTeam, runAndSettle } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

describe('the owner', () => {
  let team;

  beforeEach(async () => {
    team = await renderTeam();
    await openSettings('Members');
  });

  test('removes a member and sees the new invite code', async () => {
    await pressControl('Remove Test Member');
    await pressControl('Remove');
    const snapshot = await team.services.teamApi.getTeam(team.teamId, team.owner.id);
    expect(screen.queryByText('Test Member')).toBeNull();
    expect(screen.getByText(snapshot.team.inviteCode)).toBeOnTheScreen();
  });

  test('sees why a removal failed', async () => {
    const error = new ServiceError('unreachable', 'No connection.');
    jest.spyOn(team.services.teamApi, 'removeMember').mockRejectedValue(error);
    await pressControl('Remove Test Member');
    await pressControl('Remove');
    expect(screen.getByText('Could not remove Test Member. No connection.')).toBeOnTheScreen();
  });

  test('cannot remove a member while offline', async () => {
    await runAndSettle(() => team.services.connectivity.setOnline(false));
    expect(screen.getByRole('button', { name: 'Remove Test Member' })).toBeDisabled();
    expect(screen.getByText(/Connect to remove a member/)).toBeOnTheScreen();
  });
});

test('a member is offered no removal', async () => {
  await renderTeam({ role: 'member' });
  await openSettings('Members');
  expect(screen.getByText('Test Member (you)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});
