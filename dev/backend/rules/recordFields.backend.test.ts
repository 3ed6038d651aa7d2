import { LIMITS } from '@/domain/limits';
import { COLLECTION_NAMES, PRODUCT_TYPES } from '@/domain/records';
import { toPhotoUrl } from '@/services/firebase/photoUrl';

import { MAX_CLOCK_SKEW_MS } from '../../../functions/src/records/writeTime';
import {
  createSampleRecord,
  LOG_FIELDS,
  SAMPLE_FIELDS,
  SAMPLE_LINE,
  SAMPLE_PIECE,
  SAMPLE_POSITION,
  SAMPLE_ROW,
} from '../testing/sampleRecords';
import { createRulesEnvironment } from './rulesEnvironment';

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.close());

/** Writes the result of `editRecord` for a valid record, as its author. */
async function writeEdit(collection, editRecord) {
  const { path, record } = environment.createRecord(collection, 'owner');
  // Clients can update conversion factors, but not create them.
  if (collection === 'conversionFactors') await environment.seedDocument(path, record);
  try {
    await environment.getFirestore('owner').doc(path).set(editRecord(record));
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}

function writeChanges(collection, changes) {
  return writeEdit(collection, (record) => ({ ...record, ...changes }));
}

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const fieldNames = [...Object.keys(createSampleRecord(collection, 'owner')), 'syncedAt'];

  test.each([{ role: 'owner' }, { isPaid: true }, { syncState: 'synced' }])(
    'denies the extra field %j',
    async (changes) => {
      expect(await writeChanges(collection, changes)).toBe('denied');
    },
  );

  test.each(fieldNames)('denies a record without %s', async (fieldName) => {
    expect(await writeEdit(collection, ({ [fieldName]: _omitted, ...record }) => record)).toBe(
      'denied',
    );
  });

  test.each(fieldNames)('denies %s of the wrong type', async (fieldName) => {
    expect(await writeChanges(collection, { [fieldName]: new Date(0) })).toBe('denied');
  });

  test("denies an id that is not the document's", async () => {
    expect(await writeChanges(collection, { id: 'other-id' })).toBe('denied');
  });

  test('allows an updatedAt 10 minutes ahead', async () => {
    expect(await writeChanges(collection, { updatedAt: Date.now() + MAX_CLOCK_SKEW_MS })).toBe(
      'allowed',
    );
  });

  test('denies an updatedAt 11 minutes ahead', async () => {
    expect(
      await writeChanges(collection, { updatedAt: Date.now() + MAX_CLOCK_SKEW_MS + 60_000 }),
    ).toBe('denied');
  });
});

describe.each([
  ['stacks', 'lengthM', LIMITS.maxLengthM],
  ['stacks', 'widthM', LIMITS.maxWidthM],
  ['stacks', 'heightM', LIMITS.maxHeightM],
  ['stacks', 'm3PerSter', LIMITS.maxM3PerSter],
])('%s.%s', (collection, fieldName, max) => {
  test.each([0.001, max])('allows %p', async (value) => {
    expect(await writeChanges(collection, { [fieldName]: value })).toBe('allowed');
  });

  test.each([-1, 0, max + 0.001, NaN, null, '1'])('denies %p', async (value) => {
    expect(await writeChanges(collection, { [fieldName]: value })).toBe('denied');
  });
});

describe.each(Object.keys(SAMPLE_FIELDS.conversionFactors.m3PerSter))(
  'm3PerSter.%s',
  (productType) => {
    test.each([
      [0, 'denied'],
      [LIMITS.maxM3PerSter, 'allowed'],
      [LIMITS.maxM3PerSter + 0.001, 'denied'],
    ])('of %p is %s', async (factor, expected) => {
      const m3PerSter = { ...SAMPLE_FIELDS.conversionFactors.m3PerSter, [productType]: factor };

      expect(await writeChanges('conversionFactors', { m3PerSter })).toBe(expected);
    });
  },
);

describe.each([
  ['compartments', 'code', LIMITS.maxCodeLength],
  ['compartments', 'name', LIMITS.maxNameLength],
  ['stacks', 'number', LIMITS.maxCodeLength],
  ['stacks', 'species', LIMITS.maxNameLength],
  ['stacks', 'materialType', LIMITS.maxNameLength],
  ['stacks', 'qualityClass', LIMITS.maxNameLength],
  ['stacks', 'note', LIMITS.maxNoteLength],
  ['shipments', 'plate', LIMITS.maxCodeLength],
  ['shipments', 'destination', LIMITS.maxNameLength],
  ['fieldPoints', 'label', LIMITS.maxNameLength],
  ['fieldPoints', 'note', LIMITS.maxNoteLength],
])('%s.%s', (collection, fieldName, maxLength) => {
  test(`allows ${maxLength} UTF-16 code units of non-ASCII text`, async () => {
    expect(await writeChanges(collection, { [fieldName]: '🌲'.padEnd(maxLength, 'ğ') })).toBe(
      'allowed',
    );
  });

  test(`denies ${maxLength + 1} characters`, async () => {
    expect(await writeChanges(collection, { [fieldName]: 'a'.repeat(maxLength + 1) })).toBe(
      'denied',
    );
  });
});

describe.each([
  ['stacks', 'pieces', LIMITS.maxPiecesPerStack, SAMPLE_PIECE, LOG_FIELDS],
  ['shipments', 'lines', LIMITS.maxStacksPerShipment, SAMPLE_LINE, {}],
  ['tallies', 'rows', LIMITS.maxRowsPerTally, SAMPLE_ROW, {}],
  ['productionTargets', 'rows', LIMITS.maxRowsPerTally, SAMPLE_ROW, {}],
])('%s.%s', (collection, fieldName, maxSize, element, otherFields) => {
  test.each([
    [maxSize, 'allowed'],
    [maxSize + 1, 'denied'],
  ])('of %d elements is %s', async (size, expected) => {
    expect(
      await writeChanges(collection, { ...otherFields, [fieldName]: Array(size).fill(element) }),
    ).toBe(expected);
  });
});

describe('with the longest texts, in characters of 3 bytes', () => {
  const name = '松'.repeat(LIMITS.maxNameLength);

  test('a full shipment fits in a document', async () => {
    const number = '松'.repeat(LIMITS.maxCodeLength);
    const line = { ...SAMPLE_LINE, number, species: name, materialType: name, qualityClass: name };
    const lines = Array(LIMITS.maxStacksPerShipment).fill(line);

    expect(await writeChanges('shipments', { lines })).toBe('allowed');
  });

  test('a full tally fits in a document', async () => {
    const rows = Array(LIMITS.maxRowsPerTally).fill({ ...SAMPLE_ROW, species: name });

    expect(await writeChanges('tallies', { rows })).toBe('allowed');
  });
});

describe.each(['stacks', 'fieldPoints', 'photos'])('%s.position', (collection) => {
  test.each([
    [{ lat: 90, lng: 180, accuracyM: null }, 'allowed'],
    [{ lat: -90, lng: -180, accuracyM: 0 }, 'allowed'],
    [{ lat: 90.001 }, 'denied'],
    [{ lat: -90.001 }, 'denied'],
    [{ lng: 180.001 }, 'denied'],
    [{ lng: -180.001 }, 'denied'],
    [{ accuracyM: -1 }, 'denied'],
    [{ isPaid: true }, 'denied'],
  ])('with %j is %s', async (changes, expected) => {
    expect(await writeChanges(collection, { position: { ...SAMPLE_POSITION, ...changes } })).toBe(
      expected,
    );
  });
});

test.each([
  ...PRODUCT_TYPES.filter((type) => type !== 'log').map((productType) => [
    'stacks',
    { productType },
  ]),
  ['stacks', LOG_FIELDS],
  ['stacks', { position: null, note: '', species: '', materialType: '', qualityClass: '' }],
  ['stacks', { volumeSter: 0, volumeM3: 0 }],
  ['compartments', { kind: 'harvested', name: '' }],
  ['tallies', { classStepCm: 4, rows: [] }],
  ['shipments', { lines: [] }],
  ['photos', { recordType: 'point' }],
])('%s allows %j', async (collection, changes) => {
  expect(await writeChanges(collection, changes)).toBe('allowed');
});

test.each([
  ['stacks', { number: '' }],
  ['stacks', { productType: 'veneer' }],
  ['stacks', { pieces: [SAMPLE_PIECE] }],
  ['stacks', { ...LOG_FIELDS, lengthM: 2 }],
  ['stacks', { ...LOG_FIELDS, volumeSter: 3 }],
  ['stacks', { volumeM3: -0.001 }],
  ['stacks', { volumeM3: Infinity }],
  ['stacks', { compartmentId: '../other' }],
  ['stacks', { createdAt: -1 }],
  ['compartments', { code: '' }],
  ['compartments', { kind: 'burnt' }],
  ['shipments', { date: '04.05.2026' }],
  ['shipments', { date: '2026-13-01' }],
  ['tallies', { classStepCm: 3 }],
  ['productionTargets', { targetVolumeM3: -1 }],
  ['productionTargets', { excludedTreeCount: 0.5 }],
  ['fieldPoints', { position: null }],
  ['photos', { recordType: 'shipment' }],
  ['photos', { remoteUrl: 'https://example.com/photo.jpg' }],
  ['conversionFactors', { deleted: true }],
  ['conversionFactors', { m3PerSter: { ...SAMPLE_FIELDS.conversionFactors.m3PerSter, log: 1 } }],
])('%s denies %j', async (collection, changes) => {
  expect(await writeChanges(collection, changes)).toBe('denied');
});

test.each([
  ['owner', 'allowed'],
  ['teammate', 'denied'],
])("the owner's photo record naming a file of %s is %s", async (uploaderId, expected) => {
  const outcome = await writeEdit('photos', (photo) => ({
    ...photo,
    remoteUrl: toPhotoUrl(`${environment.teamId}/${uploaderId}/${photo.id}.jpg`),
  }));

  expect(outcome).toBe(expected);
});
