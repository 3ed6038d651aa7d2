import { memoizeByIdentity } from '@/domain/memoize';
import { assignStacksToShipments, type StackAssignments } from '@/domain/shipments';

import { useRecords } from './useRecords';

const getAssignments = memoizeByIdentity(assignStacksToShipments);

export function useStackAssignments(): StackAssignments {
  return getAssignments(useRecords('shipments'));
}
