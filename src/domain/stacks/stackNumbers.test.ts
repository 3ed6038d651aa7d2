import { buildCompartment, buildStack } from '@dev/testing/recordBuilders';

import { createCompartmentIndex } from '../compartments';
import { createStackNumberIndex, getNextStackNumber } from './stackNumbers';

test.each([
  ['A-14', 'A-15'],
  ['A-09', 'A-10'],
  ['007', '008'],
  ['99', '100'],
  ['112/3b', '112/4b'],
  ['North', ''],
])('the number after "%s" is "%s"', (number, expected) => {
  expect(getNextStackNumber(number, () => false)).toBe(expected);
});

test('the next number skips taken ones', () => {
  expect(getNextStackNumber('A-1', (number) => ['A-2', 'A-3'].includes(number))).toBe('A-4');
});

test('equal numbers are duplicates across records of one compartment code', () => {
  const compartments = [buildCompartment(), buildCompartment()];
  const stacks = [
    buildStack({ number: 'İ-1', compartmentId: compartments[0].id }),
    buildStack({ number: 'i-1', compartmentId: compartments[1].id }),
  ];
  const index = createStackNumberIndex(stacks, createCompartmentIndex(compartments));

  expect(stacks.map(index.isDuplicate)).toEqual([true, true]);
});
