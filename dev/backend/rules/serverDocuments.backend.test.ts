import { randomUUID } from 'node:crypto';

import {
  CALLERS,
  createRulesEnvironment,
  getServerTimestamp,
  MEMBERS,
  NON_MEMBERS,
} from './rulesEnvironment';

const DENIED = { code: 'permission-denied' };

let environment;
let teamId;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  teamId = environment.teamId;
});

afterAll(() => environment.close());

function getDocument(caller, path) {
  return environment.getFirestore(caller).doc(path);
}

function queryDocuments(caller, collection, field, value) {
  return environment
    .getFirestore(caller)
    .collection(collection)
    .where(field, '==', value)
    .get({ source: 'server' });
}

describe('teams', () => {
  test.each(MEMBERS)('%s can read the team with its invite code', async (caller) => {
    expect((await getDocument(caller, `teams/${teamId}`).get()).get('inviteCode')).toBe('ABCD2345');
  });

  test.each(NON_MEMBERS)('%s cannot read the team', async (caller) => {
    await expect(getDocument(caller, `teams/${teamId}`).get()).rejects.toMatchObject(DENIED);
  });

  test.each(CALLERS)('%s cannot search teams by invite code', async (caller) => {
    await expect(queryDocuments(caller, 'teams', 'inviteCode', 'ABCD2345')).rejects.toMatchObject(
      DENIED,
    );
  });

  test.each(CALLERS)('%s cannot create a team', async (caller) => {
    await expect(
      getDocument(caller, `teams/${randomUUID()}`).set({ ownerId: caller }),
    ).rejects.toMatchObject(DENIED);
  });

  test.each(CALLERS)('%s cannot change ownerId', async (caller) => {
    await expect(
      getDocument(caller, `teams/${teamId}`).update({ ownerId: 'teammate' }),
    ).rejects.toMatchObject(DENIED);
  });

  test.each(CALLERS)('%s cannot add a paid flag', async (caller) => {
    await expect(
      getDocument(caller, `teams/${teamId}`).update({ isPaid: true }),
    ).rejects.toMatchObject(DENIED);
  });

  test.each(CALLERS)('%s cannot delete the team', async (caller) => {
    await expect(getDocument(caller, `teams/${teamId}`).delete()).rejects.toMatchObject(DENIED);
  });
});

describe('memberships', () => {
  test.each(MEMBERS)("%s can list the team's members", async (caller) => {
    expect((await queryDocuments(caller, 'memberships', 'teamId', teamId)).size).toBe(3);
  });

  test.each(NON_MEMBERS)("%s cannot list the team's members", async (caller) => {
    await expect(queryDocuments(caller, 'memberships', 'teamId', teamId)).rejects.toMatchObject(
      DENIED,
    );
  });

  test.each(NON_MEMBERS)('%s cannot read a membership', async (caller) => {
    await expect(getDocument(caller, `memberships/${teamId}_owner`).get()).rejects.toMatchObject(
      DENIED,
    );
  });

  test('a user can list their own memberships', async () => {
    expect((await queryDocuments('outsider', 'memberships', 'userId', 'outsider')).empty).toBe(
      false,
    );
  });

  test("a user cannot list a teammate's memberships of other teams", async () => {
    await expect(
      queryDocuments('owner', 'memberships', 'userId', 'teammate'),
    ).rejects.toMatchObject(DENIED);
  });

  test.each(CALLERS)('%s cannot write a membership of their own', async (caller) => {
    const membership = { teamId, userId: caller, role: 'owner' };

    await expect(
      getDocument(caller, `memberships/${teamId}_${caller}`).set(membership),
    ).rejects.toMatchObject(DENIED);
  });

  test.each(CALLERS)("%s cannot change a member's role", async (caller) => {
    await expect(
      getDocument(caller, `memberships/${teamId}_teammate`).update({ role: 'owner' }),
    ).rejects.toMatchObject(DENIED);
  });

  test.each(CALLERS)('%s cannot delete a membership', async (caller) => {
    await expect(
      getDocument(caller, `memberships/${teamId}_teammate`).delete(),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('users', () => {
  const otherCallers = CALLERS.filter((caller) => caller !== 'author');

  function writeUser(caller, changes = {}) {
    return getDocument(caller, 'users/author').set({
      lastSyncAt: getServerTimestamp(),
      ...changes,
    });
  }

  test('a user can store the server time and read it', async () => {
    await writeUser('author');

    expect(
      (await getDocument('author', 'users/author').get()).get('lastSyncAt').toMillis(),
    ).toBeGreaterThan(0);
  });

  test.each([{ lastSyncAt: new Date(0) }, { role: 'owner' }, { isPaid: true }])(
    'a user cannot store %j',
    async (changes) => {
      await expect(writeUser('author', changes)).rejects.toMatchObject(DENIED);
    },
  );

  test.each(otherCallers)("%s cannot write another user's document", async (caller) => {
    await expect(writeUser(caller)).rejects.toMatchObject(DENIED);
  });

  test.each(otherCallers)("%s cannot read another user's document", async (caller) => {
    await expect(getDocument(caller, 'users/author').get()).rejects.toMatchObject(DENIED);
  });

  test.each(CALLERS)('%s cannot delete the document', async (caller) => {
    await expect(getDocument(caller, 'users/author').delete()).rejects.toMatchObject(DENIED);
  });
});

describe.each([
  ['inviteCodes', () => 'inviteCodes/ABCD2345'],
  ['joinFailures', (caller) => `joinFailures/${caller}`],
  ['photoChunks', (caller) => `photoFiles/${teamId}_${caller}_photo/photoChunks/0`],
  ['an unknown team collection', () => `teams/${teamId}/subscriptions/premium`],
])('%s', (_description, getPath) => {
  test.each(CALLERS)('%s cannot read', async (caller) => {
    await expect(getDocument(caller, getPath(caller)).get()).rejects.toMatchObject(DENIED);
  });

  test.each(CALLERS)('%s cannot write', async (caller) => {
    await expect(getDocument(caller, getPath(caller)).set({ teamId })).rejects.toMatchObject(
      DENIED,
    );
  });
});
