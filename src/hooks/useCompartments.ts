import { getCompartmentIndex, type LocalCompartmentIndex } from '@/store/compartments';

import { useRecordCollection } from './useRecords';

export function useCompartments(): LocalCompartmentIndex {
  return getCompartmentIndex(useRecordCollection('compartments'));
}
