import { COLLECTION_NAMES } from '@/domain/records';
import { isValidRecord } from '@/domain/recordValidation';
import { EMPTY_STACK_VALUES } from '@/domain/stacks/stackFormValues';
import { createMemoryFiles } from '@dev/testing/memoryFiles';
import { createMemoryStorage } from '@dev/testing/memoryStorage';
import { createSyncTeam } from '@dev/testing/syncTeam';

import { loadAccountStore } from './accountStore';
import { createBaseMapStore } from './baseMapStore';
import layerFiles from './fixtures/layerFilesVersion1.json';
import storedValues from './fixtures/storageVersion1.json';
import { readLastUser } from './lastUser';
import { createLayerStore } from './layerStore';
import { loadStackDraftStore } from './stackDraftStore';
import { countUnsyncedRecords } from './unsyncedRecords';

let storage;
let user;
let account;
let session;

beforeAll(async () => {
  storage = createMemoryStorage();
  for (const [key, value] of Object.entries(storedValues)) {
    await storage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  user = await readLastUser(storage);
  account = (await loadAccountStore({ storage }, user)).state.getState();
  ({ session } = await createSyncTeam().startDevice(user, { storage, snapshot: account.teams[0] }));
});

test('the selected team and the unit are read', () => {
  expect(account).toMatchObject({ selectedTeamId: session.teamId, volumeUnit: 'ster' });
});

test.each(COLLECTION_NAMES)('every record of %s is read and is valid', (collection) => {
  const expectedRecords = Object.entries(storedValues)
    .filter(([key]) => key.includes(`/${collection}/`))
    .flatMap(([, records]) => records);
  const records = session.records.state.getState()[collection].listAll();
  expect(expectedRecords).not.toEqual([]);
  expect(records.filter((record) => isValidRecord(collection, record))).toEqual(expectedRecords);
});

test('the unsynced records are still unsynced', async () => {
  expect(await countUnsyncedRecords(storage, user.id)).toBe(2);
});

test('the sync checkpoint is read', () => {
  expect(session.sync.checkpoint.getState()).toMatchObject({
    cursors: { stacks: 1_780_300_800_000 },
    lastSyncAt: 1_780_301_100_000,
  });
});

test('the draft has every value of the stack editor', async () => {
  const drafts = await loadStackDraftStore(storage, { userId: user.id, teamId: session.teamId });
  const draft = drafts.state.getState().new;
  expect(draft).toMatchObject({ number: 'A-14', lengthM: '2,5' });
  expect(Object.keys(draft).sort()).toEqual(Object.keys(EMPTY_STACK_VALUES).sort());
});

test('the base map is read', async () => {
  const baseMapStore = createBaseMapStore(storage, user.id);
  await baseMapStore.getState().loadBaseMap();
  expect(baseMapStore.getState().baseMap).toBe('satellite');
});

describe('the layer', () => {
  let layerState;

  beforeAll(async () => {
    const files = createMemoryFiles();
    for (const [path, text] of Object.entries(layerFiles)) {
      await files.writeFile(path, path.endsWith('.bin') ? Buffer.from(text, 'base64') : text);
    }
    const layerStore = createLayerStore({ services: { storage, files }, userId: user.id });
    await layerStore.getState().loadLayers();
    layerState = layerStore.getState();
  });

  test('has its settings', () => {
    expect(layerState.layers).toMatchObject([
      { fileName: 'Plan.kml', settings: { name: 'Management plan', opacity: 0.5 } },
    ]);
  });

  test('has the attributes of its feature', async () => {
    const feature = await layerState.readFeature(layerState.layers[0].id, 0);
    expect(feature).toMatchObject({ name: '112', attributes: [{ value: 'Göknar' }] });
  });

  test('answers a spatial query', async () => {
    const feature = await layerState.findContainingFeature({ lat: 40.6, lng: 31.6 });
    expect(feature).toMatchObject({ name: '112' });
  });
});
