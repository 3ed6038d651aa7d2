import { memoizeByIdentity } from './memoize';
import type { Shipment } from './records';
import { normalizeText } from './text';

/** A plate is written with or without spaces and dashes, so the search ignores both. */
function getSearchKey(text: string): string {
  return normalizeText(text).replace(/[ -]/g, '');
}

const getShipmentSearchKey = memoizeByIdentity(({ plate, destination, lines }: Shipment) =>
  getSearchKey([plate, destination, ...lines.map(({ number }) => number)].join('|')),
);

/** Returns the shipments whose plate, destination or stack numbers contain `searchText`. */
export function searchShipments<T extends Shipment>(
  shipments: readonly T[],
  searchText: string,
): readonly T[] {
  const key = getSearchKey(searchText);
  if (key === '') return shipments;
  return shipments.filter((shipment) => getShipmentSearchKey(shipment).includes(key));
}
