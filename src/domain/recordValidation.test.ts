import {
  createSampleRecord,
  SAMPLE_LINE,
  SAMPLE_PIECE,
  SAMPLE_ROW,
} from '@dev/backend/testing/sampleRecords';

import { COLLECTION_NAMES } from './records';
import { isValidRecord } from './recordValidation';

describe.each(COLLECTION_NAMES)('a %s record', (collection) => {
  const record = createSampleRecord(collection, 'author');

  test('is valid with a field that a later release adds', () => {
    expect(isValidRecord(collection, { ...record, addedField: 1 })).toBe(true);
  });

  test('is invalid without any one of its fields', () => {
    const optionalFields = Object.keys(record).filter((field) =>
      isValidRecord(collection, { ...record, [field]: undefined }),
    );
    expect(optionalFields).toEqual([]);
  });
});

test.each([
  ['stacks', { pieces: [{ ...SAMPLE_PIECE, volumeM3: '0.283' }] }],
  ['stacks', { position: { lat: 91, lng: 0, accuracyM: null } }],
  ['stacks', { productType: 'veneer' }],
  ['stacks', { volumeM3: Number.POSITIVE_INFINITY }],
  ['stacks', { createdAt: 9e15 }],
  ['shipments', { date: '2026-02-30' }],
  ['shipments', { lines: [{ ...SAMPLE_LINE, stackId: null }] }],
  ['tallies', { rows: [{ ...SAMPLE_ROW, count: -1 }] }],
  ['conversionFactors', { volumePerTreeByClass: { 30: 'large' } }],
])('a %s record with %j is invalid', (collection, fields) => {
  expect(
    isValidRecord(collection, { ...createSampleRecord(collection, 'author'), ...fields }),
  ).toBe(false);
});
