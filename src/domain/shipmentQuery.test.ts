import { buildShipment, buildStack } from '@dev/testing/recordBuilders';

import { searchShipments } from './shipmentQuery';

const shipment = buildShipment([buildStack({ number: 'A-12' })], {
  plate: '14 DE 907',
  destination: 'İzmit mill',
});
const otherShipment = buildShipment([], { plate: '06 K 1', destination: 'Bolu' });

test.each(['14 DE 907', '14de907', '14-DE-907', 'izmit', 'a-12'])(
  'finds a shipment by "%s"',
  (searchText) => {
    expect(searchShipments([otherShipment, shipment], searchText)).toEqual([shipment]);
  },
);

test('does not match across two fields', () => {
  expect(searchShipments([shipment], '907 izmit')).toEqual([]);
});
