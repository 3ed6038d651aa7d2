import { COLLECTION_NAMES } from '@/domain/records';

import { CALLERS, createRulesEnvironment, MEMBERS, NON_MEMBERS } from './rulesEnvironment';

const DENIED = { code: 'permission-denied' };

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.close());

function getDocument(caller, path) {
  return environment.getFirestore(caller).doc(path);
}

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const author = collection === 'conversionFactors' ? 'owner' : 'author';
  const otherCallers = CALLERS.filter((caller) => caller !== author);
  let path;
  let record;

  beforeAll(async () => {
    ({ path, record } = environment.createRecord(collection, author));
    await environment.seedDocument(path, record);
  });

  function listRecords(caller) {
    return getDocument(caller, path).parent.get({ source: 'server' });
  }

  test.each(MEMBERS)('%s can read a record', async (caller) => {
    expect((await getDocument(caller, path).get()).get('createdBy')).toBe(author);
  });

  test.each(MEMBERS)('%s can list the records', async (caller) => {
    expect((await listRecords(caller)).empty).toBe(false);
  });

  test.each(NON_MEMBERS)('%s cannot read a record', async (caller) => {
    await expect(getDocument(caller, path).get()).rejects.toMatchObject(DENIED);
  });

  test.each(NON_MEMBERS)('%s cannot list the records', async (caller) => {
    await expect(listRecords(caller)).rejects.toMatchObject(DENIED);
  });

  test(`${author} can update the record`, async () => {
    await expect(getDocument(author, path).set(record)).resolves.toBeUndefined();
  });

  test.each(otherCallers)('%s cannot update the record', async (caller) => {
    await expect(getDocument(caller, path).set(record)).rejects.toMatchObject(DENIED);
  });

  test.each(otherCallers)('%s cannot overwrite the record as its new author', async (caller) => {
    await expect(
      getDocument(caller, path).set({ ...record, createdBy: caller }),
    ).rejects.toMatchObject(DENIED);
  });

  test.each(otherCallers)('%s cannot soft-delete the record', async (caller) => {
    await expect(getDocument(caller, path).set({ ...record, deleted: true })).rejects.toMatchObject(
      DENIED,
    );
  });

  test(`${author} cannot write an updatedAt 1 ms before the stored one`, async () => {
    const staleRecord = { ...record, updatedAt: record.updatedAt - 1 };

    await expect(getDocument(author, path).set(staleRecord)).rejects.toMatchObject(DENIED);
  });

  test(`${author} cannot change createdBy`, async () => {
    await expect(
      getDocument(author, path).set({ ...record, createdBy: 'teammate' }),
    ).rejects.toMatchObject(DENIED);
  });

  test.each(CALLERS)('%s cannot hard-delete the record', async (caller) => {
    await expect(getDocument(caller, path).delete()).rejects.toMatchObject(DENIED);
  });

  test('removedMember cannot update a record of their own', async () => {
    const own = environment.createRecord(collection, 'removedMember');
    await environment.seedDocument(own.path, own.record);

    await expect(getDocument('removedMember', own.path).set(own.record)).rejects.toMatchObject(
      DENIED,
    );
  });
});

describe.each(COLLECTION_NAMES.filter((name) => name !== 'conversionFactors'))(
  'new %s',
  (collection) => {
    function createRecordAs(caller, createdBy = caller) {
      const { path, record } = environment.createRecord(collection, createdBy);
      return getDocument(caller, path).set(record);
    }

    test.each(MEMBERS)('%s can create a record', async (caller) => {
      await expect(createRecordAs(caller)).resolves.toBeUndefined();
    });

    test.each(NON_MEMBERS)('%s cannot create a record', async (caller) => {
      await expect(createRecordAs(caller)).rejects.toMatchObject(DENIED);
    });

    test.each(['teammate', 'owner'])('%s cannot forge createdBy', async (caller) => {
      await expect(createRecordAs(caller, 'author')).rejects.toMatchObject(DENIED);
    });

    test('author can soft-delete a record', async () => {
      const { path, record } = environment.createRecord(collection, 'author');
      await getDocument('author', path).set(record);

      await expect(
        getDocument('author', path).set({ ...record, deleted: true }),
      ).resolves.toBeUndefined();
    });
  },
);

test.each(CALLERS)('%s cannot create conversion factors', async (caller) => {
  const { path, record } = environment.createRecord('conversionFactors', caller);

  await expect(getDocument(caller, path).set(record)).rejects.toMatchObject(DENIED);
});

test.each(['stacks', 'photos'])('a member cannot query the %s of all teams', async (collection) => {
  const query = environment.getFirestore('owner').collectionGroup(collection);

  await expect(query.get({ source: 'server' })).rejects.toMatchObject(DENIED);
});
