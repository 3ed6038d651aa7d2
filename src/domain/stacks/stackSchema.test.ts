import { buildLogStack } from '@dev/testing/recordBuilders';

import { LIMITS } from '../limits';
import { EMPTY_STACK_VALUES } from './stackFormValues';
import { getStackSchema, PIECE_LIMIT_MESSAGE } from './stackSchema';

const STACKED = {
  ...EMPTY_STACK_VALUES,
  number: 'A-1',
  compartmentCode: '5',
  lengthM: '30',
  widthM: '10',
  heightM: '10',
};
const LOGS = { ...STACKED, productType: 'log', pieceLengthM: '30', pieceDiameterCm: '200' };
const FULL_PIECE_LIST = Array(LIMITS.maxPiecesPerStack).fill(buildLogStack().pieces[0]);

function listErrors(values, isNumberTaken = false) {
  return getStackSchema(values, isNumberTaken)
    .validate(values, { abortEarly: false })
    .then(
      () => [],
      ({ errors }) => errors,
    );
}

test.each([
  ['the largest stacked dimensions', STACKED],
  ['the largest log', LOGS],
  ['the thinnest log', { ...LOGS, pieceDiameterCm: '5' }],
  ['a full piece list', { ...LOGS, pieces: FULL_PIECE_LIST, pieceDiameterCm: '' }],
  ['logs with invalid stacked dimensions left over', { ...LOGS, heightM: 'x' }],
])('accepts %s', async (_, values) => {
  expect(await listErrors(values)).toEqual([]);
});

test.each([
  ['At most 30 m', { ...STACKED, lengthM: '30.01' }],
  ['At most 10 m', { ...STACKED, widthM: '10,01' }],
  ['Must be above 0', { ...STACKED, heightM: '0' }],
  ['Enter a number, like 1.5', { ...STACKED, heightM: '1.5.' }],
  ['Required', { ...STACKED, number: '  ' }],
  ['At most 2,000 characters', { ...STACKED, note: 'x'.repeat(2001) }],
  ['At most 200 cm', { ...LOGS, pieceDiameterCm: '201' }],
  ['Required', { ...LOGS, pieceDiameterCm: '' }],
  [PIECE_LIMIT_MESSAGE, { ...LOGS, pieces: FULL_PIECE_LIST }],
])('reports "%s"', async (expected, values) => {
  expect(await listErrors(values)).toEqual([expected]);
});

test('the duplicate message quotes the number as text', async () => {
  expect(await listErrors({ ...STACKED, number: '${path}' }, true)).toEqual([
    'Duplicate number: ${path} is already in compartment 5',
  ]);
});
