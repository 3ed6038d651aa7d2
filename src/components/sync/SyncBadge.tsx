import type { ReactElement } from 'react';

import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import type { SyncState } from '@/domain/records';
import { useSyncNow } from '@/hooks/useSyncNow';

function RetryBadge(): ReactElement {
  const syncNow = useSyncNow();
  return (
    // The badge often sits in a list row, which is a button and cannot contain another.
    <Touchable role="link" aria-label="Sync error. Retry" hitSlop={SPACING.md} onPress={syncNow}>
      <Tag label="Error · Retry" tone="red" icon="refresh" />
    </Touchable>
  );
}

export function SyncBadge({ syncState }: { syncState: SyncState }): ReactElement {
  switch (syncState) {
    case 'pending':
      return <Tag label="Pending" tone="amber" icon="time-outline" />;
    case 'synced':
      return <Tag label="Synced" tone="green" icon="cloud-done-outline" />;
    case 'error':
      return <RetryBadge />;
  }
}
