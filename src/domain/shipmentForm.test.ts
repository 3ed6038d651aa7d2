import { buildShipment, buildStack } from '@dev/testing/recordBuilders';

import { LIMITS } from './limits';
import {
  addShipmentLine,
  listRecentValues,
  listSuggestions,
  resolveShipmentLines,
} from './shipmentForm';
import { createShipmentLine } from './shipments';

const stack = buildStack({ volumeM3: 2 });
const savedLine = createShipmentLine(stack, 1);

describe('resolveShipmentLines', () => {
  test('keeps a saved line after its stack is edited', () => {
    expect(
      resolveShipmentLines([stack.id], [savedLine], () => ({ ...stack, volumeM3: 9 }), 2),
    ).toEqual([savedLine]);
  });

  test('copies a newly chosen stack at the current time', () => {
    expect(resolveShipmentLines([stack.id], [], () => stack, 2)).toMatchObject([
      { stackId: stack.id, addedAt: 2, volumeM3: 2 },
    ]);
  });

  test('drops a newly chosen stack that has been deleted', () => {
    expect(resolveShipmentLines([stack.id], [], () => ({ ...stack, deleted: true }), 2)).toEqual(
      [],
    );
  });
});

describe('addShipmentLine', () => {
  test('does not add a stack twice', () => {
    expect(addShipmentLine([savedLine], stack, 2)).toEqual([savedLine]);
  });

  test('refuses a full shipment', () => {
    const lines = Array(LIMITS.maxStacksPerShipment).fill(savedLine);

    expect(() => addShipmentLine(lines, buildStack(), 2)).toThrow(
      'A shipment holds up to 500 stacks.',
    );
  });
});

test('recent values are distinct and start with the latest shipment', () => {
  const shipments = [
    buildShipment([], { date: '2027-01-01', destination: 'gerede mill' }),
    buildShipment([], { date: '2027-01-03', destination: 'Gerede mill' }),
    buildShipment([], { date: '2027-01-02', destination: 'Bolu depot' }),
  ];

  expect(listRecentValues(shipments, 'destination')).toEqual(['Gerede mill', 'Bolu depot']);
});

test('suggestions contain the typed text in any case', () => {
  expect(listSuggestions(['İzmit mill', 'Bolu depot'], 'izm')).toEqual(['İzmit mill']);
});
