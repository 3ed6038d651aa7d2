import { createFunctionCaller, postToFunction } from '@dev/backend/testing/functionRequests';

import { MAX_JOIN_FAILURES } from './teams/joinFailures';
import { MESSAGES } from './messages';

// The suites in dev/backend/contracts cover the requests that the app makes, for every caller.

let owner;
let team;

beforeAll(async () => {
  owner = await createFunctionCaller();
  ({ team } = await owner.teamApi.createTeam('Test District'));
});

const DELETE_REQUEST = { teamId: 'team', collection: 'stacks', id: 'stack', updatedAt: 1 };

test.each([
  ['createTeam', null],
  ['createTeam', {}],
  ['createTeam', { name: { text: 'District' } }],
  ['joinTeam', {}],
  ['joinTeam', { inviteCode: ['ABCD2345'] }],
  ['removeMember', { teamId: 'team' }],
  ['removeMember', { teamId: 'team', userId: 'user/other/path' }],
  ['deleteRecord', { ...DELETE_REQUEST, collection: 'memberships' }],
  ['deleteRecord', { ...DELETE_REQUEST, id: 'stack/other/path' }],
  ['deleteRecord', { ...DELETE_REQUEST, updatedAt: '1' }],
  ['deleteRecord', { ...DELETE_REQUEST, updatedAt: 1.5 }],
])('%s refuses the data %j', async (name, data) => {
  expect(await postToFunction(name, data, owner.idToken)).toMatchObject({
    error: { status: 'INVALID_ARGUMENT' },
  });
});

test('createTeam ignores an owner and a paid flag in the request', async () => {
  const data = { name: 'Second District', ownerId: 'other-user', isPaid: true };

  const { result } = await postToFunction('createTeam', data, owner.idToken);

  expect(result.team).toEqual({
    id: expect.any(String),
    name: 'Second District',
    ownerId: owner.user.id,
    inviteCode: expect.any(String),
    createdAt: expect.any(Number),
  });
});

test('joinTeam ignores a role in the request', async () => {
  const { user, idToken } = await createFunctionCaller();

  const { result } = await postToFunction(
    'joinTeam',
    { inviteCode: team.inviteCode, role: 'owner' },
    idToken,
  );

  expect(result.members.find(({ userId }) => userId === user.id).role).toBe('member');
});

test('joinTeam applies the failure limit to concurrent calls', async () => {
  const { teamApi } = await createFunctionCaller();
  const joinWithUnknownCode = () => teamApi.joinTeam('ZZZZZZZZ').catch((error) => error.message);
  for (let index = 1; index < MAX_JOIN_FAILURES; index += 1) await joinWithUnknownCode();

  const messages = await Promise.all([joinWithUnknownCode(), joinWithUnknownCode()]);

  expect(messages.sort()).toEqual([MESSAGES.unknownInviteCode, MESSAGES.tooManyJoinFailures]);
});
