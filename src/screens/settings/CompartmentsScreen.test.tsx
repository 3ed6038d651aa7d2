import { screen } from '@testing-library/react-native';

import { openSettings } from '@dev/testing/openSettings';
import { buildCompartment, TEST_COMPARTMENT, TEST_MEMBER } from '@dev/testing/recordBuilders';
import { renderTeam } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

/** The code of `TEST_COMPARTMENT`, added later on another offline phone. */
const DUPLICATE_FIELDS = { code: ' 112', createdAt: TEST_COMPARTMENT.createdAt + 1 };

/** Returns a function that lists the server's compartments. */
async function openCompartments(compartments, role = 'owner') {
  const { backend, teamId } = await renderTeam({ records: { compartments }, role });
  await openSettings('Compartments');
  return () => backend.listRecords(teamId, 'compartments');
}

test('adds the first compartment', async () => {
  const listServerCompartments = await openCompartments([]);
  expect(screen.getByText('No compartments yet')).toBeOnTheScreen();
  await pressControl('Add compartment');
  await enterText('Code', ' 7b ');
  await enterText('Name', 'North slope');
  await pressControl('Harvested');
  await pressControl('Save');
  expect(listServerCompartments()).toMatchObject([
    { code: '7b', name: 'North slope', kind: 'harvested' },
  ]);
});

test('refuses a code that the team has in another spelling', async () => {
  await openCompartments([buildCompartment({ code: 'İz-1' })]);
  await pressControl('Add compartment');
  await enterText('Code', 'iz-1');
  await pressControl('Save');
  expect(screen.getByText('The team already has this compartment')).toBeOnTheScreen();
});

test('asks before it discards a typed compartment', async () => {
  await openCompartments([]);
  await pressControl('Add compartment');
  await enterText('Code', '7');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('7');
});

test('finds a compartment by its name', async () => {
  await openCompartments([TEST_COMPARTMENT, buildCompartment({ code: '7', name: 'North slope' })]);
  await enterText('Search code or name', 'north');
  expect(screen.getByLabelText('Compartment 7')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Compartment 112')).toBeNull();
});

test("says why a member can neither edit nor delete the owner's compartment", async () => {
  await openCompartments([TEST_COMPARTMENT], 'member');
  await pressControl('Compartment 112');
  expect(screen.getByText(/^Test Owner recorded this compartment/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Save|Delete compartment)$/ })).toBeNull();
});

describe('a code that was added twice', () => {
  const memberDuplicate = buildCompartment({ ...DUPLICATE_FIELDS, createdBy: TEST_MEMBER.id });

  test("is renamed in both of the user's records", async () => {
    await openCompartments([TEST_COMPARTMENT, buildCompartment(DUPLICATE_FIELDS)]);
    await pressControl('Compartment 112');
    await enterText('Code', '113');
    await pressControl('Save');
    expect(screen.getAllByLabelText(/^Compartment +\d+$/)).toEqual([
      screen.getByLabelText('Compartment 113'),
    ]);
  });

  test("cannot be renamed if one record is a teammate's", async () => {
    await openCompartments([TEST_COMPARTMENT, memberDuplicate]);
    await pressControl('Compartment 112');
    expect(screen.getByLabelText('Code')).toBeDisabled();
  });

  test('is deleted in both records by the owner', async () => {
    await openCompartments([TEST_COMPARTMENT, memberDuplicate]);
    await pressControl('Compartment 112');
    await pressControl('Delete compartment');
    await pressControl('Delete');
    expect(screen.getByText('No compartments yet')).toBeOnTheScreen();
  });
});
