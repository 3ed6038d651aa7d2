import fc from 'fast-check';

import { buildShipment, buildStack } from '@dev/testing/recordBuilders';
import { withAddedAt } from '@dev/testing/reportFixtures';

import {
  assignStacksToShipments,
  getStackStatus,
  listConflictingLines,
  listCountedLines,
} from './shipments';

const stack = buildStack();

test('a stack on a shipment is shipped', () => {
  expect(getStackStatus(stack.id, assignStacksToShipments([buildShipment([stack])]))).toBe(
    'shipped',
  );
});

test('a stack on a deleted shipment is in stock', () => {
  const assignments = assignStacksToShipments([buildShipment([stack], { deleted: true })]);

  expect(getStackStatus(stack.id, assignments)).toBe('inStock');
});

describe('a stack on two shipments', () => {
  const earlier = withAddedAt(buildShipment([stack], { id: 'b' }), 1);
  const later = withAddedAt(buildShipment([stack], { id: 'a' }), 2);

  test('is assigned to the shipment that added it first', () => {
    expect(assignStacksToShipments([later, earlier]).get(stack.id)).toBe(earlier);
  });

  test('is a conflict on the other shipment', () => {
    expect(listConflictingLines(later, assignStacksToShipments([later, earlier]))).toEqual(
      later.lines,
    );
  });

  test('is assigned to the lower shipment id if both added it at the same time', () => {
    const simultaneous = withAddedAt(buildShipment([stack], { id: 'a' }), 1);

    expect(assignStacksToShipments([earlier, simultaneous]).get(stack.id)).toBe(simultaneous);
  });

  test('passes to the other shipment when the first is deleted', () => {
    expect(assignStacksToShipments([later, { ...earlier, deleted: true }]).get(stack.id)).toBe(
      later,
    );
  });
});

describe('for any overlapping shipments', () => {
  const stacks = Array.from({ length: 6 }, () => buildStack());
  const shipmentsArbitrary = fc.array(
    fc
      .tuple(fc.subarray(stacks), fc.nat(3))
      .map(([load, addedAt]) => withAddedAt(buildShipment(load), addedAt)),
  );

  test('each shipped stack is counted exactly once', () => {
    const property = fc.property(shipmentsArbitrary, (shipments) => {
      const assignments = assignStacksToShipments(shipments);
      const countedIds = shipments.flatMap((shipment) =>
        listCountedLines(shipment, assignments).map(({ stackId }) => stackId),
      );
      const shippedIds = new Set(
        shipments.flatMap(({ lines }) => lines.map(({ stackId }) => stackId)),
      );
      expect(countedIds.sort()).toEqual([...shippedIds].sort());
    });
    fc.assert(property, { seed: 1 });
  });

  test('the assignments do not depend on the order of the shipments', () => {
    const property = fc.property(shipmentsArbitrary, (shipments) => {
      expect(assignStacksToShipments([...shipments].reverse())).toEqual(
        assignStacksToShipments(shipments),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});
