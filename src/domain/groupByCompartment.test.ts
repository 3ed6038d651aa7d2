import { createCompartmentIndex } from './compartments';
import { groupByCompartment } from './groupByCompartment';

test('groups records of compartments with equal codes together', () => {
  const compartments = createCompartmentIndex([
    { id: 'first', code: '12a', createdAt: 1, deleted: false },
    { id: 'second', code: '12A', createdAt: 2, deleted: false },
  ]);
  const records = [{ compartmentId: 'first' }, { compartmentId: 'second' }];
  expect(groupByCompartment(records, compartments)).toEqual(new Map([['first', records]]));
});
