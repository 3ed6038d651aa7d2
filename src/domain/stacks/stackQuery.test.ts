import { buildStack } from '@dev/testing/recordBuilders';

import { createStackSorter } from './stackQuery';

const stacks = [
  buildStack({ number: 'A-10', createdAt: 1, volumeM3: 2 }),
  buildStack({ number: 'A-2', createdAt: 3, volumeM3: 1 }),
  buildStack({ number: 'B-1', createdAt: 2, volumeM3: 3 }),
];

test.each([
  ['newest', ['A-2', 'B-1', 'A-10']],
  ['oldest', ['A-10', 'B-1', 'A-2']],
  ['number', ['A-2', 'A-10', 'B-1']],
  ['volume', ['B-1', 'A-10', 'A-2']],
])('sorts by %s', (order, expected) => {
  expect(createStackSorter(order)(stacks).map(({ number }) => number)).toEqual(expected);
});
