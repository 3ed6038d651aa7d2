import { PRODUCT_LABELS } from '@/constants/products';
import { MATERIAL_TYPES, QUALITY_CLASSES, SPECIES } from '@/constants/pickLists';

import { matchSpokenOption } from './matchSpokenOption';

const PRODUCTS = Object.values(PRODUCT_LABELS);
const COMPARTMENT_CODES = ['4', '112', '1-12', '118b', 'A-7'];

test.each([
  ['pine', 'Pine', SPECIES],
  ['Black pine.', 'Black pine', SPECIES],
  ["Scott's pine", 'Scots pine', SPECIES],
  ['beach', 'Beech', SPECIES],
  ['Douglas fur', 'Douglas fir', SPECIES],
  ['horn beam', 'Hornbeam', SPECIES],
  ['de-barked', 'Debarked', MATERIAL_TYPES],
  ['two', 'II', QUALITY_CLASSES],
  ['class 3', 'III', QUALITY_CLASSES],
  ['1st class', 'I', QUALITY_CLASSES],
  ['log', 'Logs', PRODUCTS],
  ['fire wood', 'Firewood', PRODUCTS],
  ['for', '4', COMPARTMENT_CODES],
  ['one hundred and twelve', '112', COMPARTMENT_CODES],
  ['compartment 112', '112', COMPARTMENT_CODES],
  ['one one eight B', '118b', COMPARTMENT_CODES],
  ['A seven', 'A-7', COMPARTMENT_CODES],
])('%j selects %s', (transcript, expected, options) => {
  expect(matchSpokenOption(transcript, options)).toBe(expected);
});

test.each(['without bark', 'bark', 'split with bark', 'class', ''])(
  '%j selects no material type',
  (transcript) => {
    expect(matchSpokenOption(transcript, MATERIAL_TYPES)).toBeNull();
  },
);

test('selects nothing if two options sound the same', () => {
  expect(matchSpokenOption('two', ['II', '2'])).toBeNull();
});
