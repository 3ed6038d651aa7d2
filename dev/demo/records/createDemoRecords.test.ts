import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { createCompartmentIndex } from '@/domain/compartments';
import { toGeoPosition } from '@/domain/geodesy';
import { PRODUCT_TYPES } from '@/domain/records';
import { isValidRecord } from '@/domain/recordValidation';

import { getCompartmentBoundary } from '../district/compartmentCells';
import { toCoordinates } from '../district/grid';
import { DEMO_USER_POSITION } from '../district/userPosition';
import { createDemoRecords } from './createDemoRecords';

const context = {
  ownerId: 'owner',
  memberId: 'member',
  now: Date.UTC(2027, 0, 10),
  m3PerSter: { firewood: 0.65, pulpwood: 0.7, mineProp: 0.7, industrialOther: 0.7 },
};
const { volumePerTreeByClass, ...collections } = createDemoRecords(context);
const { compartments, stacks, shipments, productionTargets } = collections;

function isInCompartment(position, code) {
  const ring = getCompartmentBoundary(code).map(toCoordinates).map(toGeoPosition);
  return booleanPointInPolygon(toGeoPosition(position), { type: 'Polygon', coordinates: [ring] });
}

test.each(Object.entries(collections))('every record in %s is valid', (collection, records) => {
  expect(records.filter((record) => !isValidRecord(collection, record))).toEqual([]);
});

test('ids are unique', () => {
  const ids = Object.values(collections)
    .flat()
    .map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
});

test('ids are the same on another day', () => {
  const laterStacks = createDemoRecords({ ...context, now: Date.UTC(2027, 5, 1) }).stacks;
  expect(laterStacks.map(({ id }) => id)).toEqual(stacks.map(({ id }) => id));
});

test('the stacks cover every product type', () => {
  expect(new Set(stacks.map(({ productType }) => productType))).toEqual(new Set(PRODUCT_TYPES));
});

test('each stack lies inside its compartment', () => {
  const { getCode } = createCompartmentIndex(compartments);
  const misplacedStacks = stacks.filter(
    ({ position, compartmentId }) => !isInCompartment(position, Number(getCode(compartmentId))),
  );
  expect(misplacedStacks).toEqual([]);
});

test('the simulated user stands in compartment 112', () => {
  expect(isInCompartment(DEMO_USER_POSITION, 112)).toBe(true);
});

test('no stack is shipped before it was recorded', () => {
  const createdAtById = new Map(stacks.map(({ id, createdAt }) => [id, createdAt]));
  const lines = shipments.flatMap((shipment) => shipment.lines);
  expect(lines.filter(({ stackId, addedAt }) => addedAt < createdAtById.get(stackId))).toEqual([]);
});

test('one target leaves out trees whose class has no per-tree volume', () => {
  expect(volumePerTreeByClass[50]).toBeUndefined();
  expect(productionTargets.filter(({ excludedTreeCount }) => excludedTreeCount > 0)).toHaveLength(
    1,
  );
});
