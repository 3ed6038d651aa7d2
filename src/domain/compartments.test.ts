import { buildCompartment } from '@dev/testing/recordBuilders';

import { createCompartmentIndex } from './compartments';

test('the earliest record represents all records with an equal code', () => {
  const earlier = buildCompartment({ code: '12a', createdAt: 1 });
  const later = buildCompartment({ code: '12A', createdAt: 2 });
  const index = createCompartmentIndex([later, earlier]);

  expect(index.active).toEqual([earlier]);
  expect(index.getCanonicalId(later.id)).toBe(earlier.id);
});

test('a deleted compartment resolves but is not listed', () => {
  const compartment = buildCompartment({ code: '7', deleted: true });
  const index = createCompartmentIndex([compartment]);

  expect(index.getCode(compartment.id)).toBe('7');
  expect(index.active).toEqual([]);
});

test('a code that is added again includes the stacks of its deleted record', () => {
  const deleted = buildCompartment({ deleted: true, createdAt: 1 });
  const added = buildCompartment({ createdAt: 2 });

  expect(createCompartmentIndex([deleted, added]).getCanonicalId(deleted.id)).toBe(added.id);
});
