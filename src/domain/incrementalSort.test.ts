import fc from 'fast-check';

import { createIncrementalSorter } from './incrementalSort';

test('each result equals a full sort, whatever the earlier lists were', () => {
  const items = Array.from({ length: 30 }, (_, value) => ({ value }));
  const compare = (first, second) => first.value - second.value;
  const property = fc.property(fc.array(fc.shuffledSubarray(items)), (lists) => {
    const sortItems = createIncrementalSorter(compare);
    for (const list of lists) expect(sortItems(list)).toEqual([...list].sort(compare));
  });
  fc.assert(property, { seed: 1 });
});
