import type { Tally, TallyRow } from '@/domain/records';

import { buildMetadata, TEST_COMPARTMENT } from './recordBuilders';

export function buildTallyRow(fields: Partial<TallyRow> = {}): TallyRow {
  return { species: 'Pine', diameterClassCm: 30, heightM: null, count: 10, ...fields };
}

/** Ten pines of 30 cm in `TEST_COMPARTMENT`. */
export function buildTally(fields: Partial<Tally> = {}): Tally {
  const metadata = buildMetadata();
  return {
    ...metadata,
    compartmentId: TEST_COMPARTMENT.id,
    measuredAt: metadata.createdAt,
    classStepCm: 2,
    rows: [buildTallyRow()],
    ...fields,
  };
}
