import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { formatDateTime, joinLabels } from '@/domain/format';
import { useCompartments } from '@/hooks/useCompartments';
import type { UnsyncedRecord } from '@/store/unsyncedRecords';

import { describeRecord } from './describeRecord';

export function UnsyncedRecordRow({ item }: { item: UnsyncedRecord }): ReactElement {
  const { deleted, updatedAt, syncState } = item.record;
  return (
    <ListCard
      {...describeRecord(item, useCompartments())}
      subtitle={joinLabels(deleted && 'Deleted', formatDateTime(updatedAt))}
      tone="neutral"
      accessory={<SyncBadge syncState={syncState} />}
    />
  );
}
