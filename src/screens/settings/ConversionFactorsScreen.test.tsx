import { screen } from '@testing-library/react-native';

import { openSettings } from '@dev/testing/openSettings';
import { renderTeam } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

describe('the owner', () => {
  let team;

  beforeEach(async () => {
    team = await renderTeam();
    await openSettings('Conversion factors');
  });

  test('saves a factor typed with a decimal comma', async () => {
    await enterText('Firewood', '0,62');
    await pressControl('Save');
    const [{ m3PerSter }] = team.backend.listRecords(team.teamId, 'conversionFactors');
    expect(m3PerSter).toEqual({
      firewood: 0.62,
      pulpwood: 0.7,
      mineProp: 0.7,
      industrialOther: 0.7,
    });
  });

  test('sees the error of each invalid factor', async () => {
    await enterText('Firewood', '65');
    await enterText('Pulpwood', '0');
    await pressControl('Save');
    expect(screen.getByText('At most 1')).toBeOnTheScreen();
    expect(screen.getByText('Must be above 0')).toBeOnTheScreen();
  });

  test('keeps the typed factor when the disk is full', async () => {
    team.services.storage.writeError = new Error('SQLITE_FULL');
    await enterText('Firewood', '0.6');
    await pressControl('Save');
    expect(screen.getByText(/Free some storage space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Firewood')).toHaveDisplayValue('0.6');
  });

  test('is asked before unsaved factors are discarded', async () => {
    await enterText('Firewood', '0.6');
    await pressControl('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

test('a member reads the factors and is told who can change them', async () => {
  await renderTeam({ role: 'member' });
  await openSettings('Conversion factors');
  expect(screen.getByText('0.65 m³ per ster')).toBeOnTheScreen();
  expect(
    screen.getByText('Only the team owner, Test Owner, can change the factors.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
