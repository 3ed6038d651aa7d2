import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useToast } from '@/hooks/useFeedback';
import { useSyncNow } from '@/hooks/useSyncNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeamSession } from '@/hooks/useTeamSession';
import type { SyncStatus } from '@/sync/syncStatus';

import { RestoreProgressBar } from './RestoreProgressBar';
import { getSyncSummary } from './syncSummary';

export function UnreadableStorageNotice(): ReactElement {
  const { sync } = useTeamSession();
  const toast = useToast();
  function dismissNotice(): void {
    sync
      .dismissUnreadableStorage()
      .catch((error: unknown) => toast.showError('Could not dismiss the message.', error));
  }
  return (
    <Notice
      tone="amber"
      title="Some data on this phone was damaged"
      message="Synced records are downloaded again. Check your latest changes: any that had not been synced may be missing."
      action={{ label: 'Dismiss', onPress: dismissNotice }}
    />
  );
}

function TeamDataNotice({ status }: { status: SyncStatus }): ReactElement | null {
  const syncNow = useSyncNow();
  if (status.condition === 'removed' || status.condition === 'restoring') {
    const { tone, icon, title, message } = getSyncSummary(status);
    return (
      <Notice tone={tone} icon={icon} title={title} message={message}>
        {status.restoreProgress && <RestoreProgressBar {...status.restoreProgress} />}
      </Notice>
    );
  }
  const isRestoreStalled = !status.isSyncing && (!status.isOnline || status.lastError !== null);
  if (!status.isRestoreIncomplete || !isRestoreStalled) return null;
  return (
    <Notice
      tone="amber"
      icon="cloud-offline-outline"
      title="Your team’s records are not all here yet"
      message="Lists and totals may be incomplete until this phone has synced. You can still add records."
      action={status.isOnline ? { label: 'Try again', onPress: syncNow } : undefined}
    />
  );
}

/** Says why a list may be incomplete or out of date. Renders nothing otherwise. */
export function SyncNotice(): ReactElement {
  const status = useSyncStatus();
  return (
    <>
      {status.hasUnreadableStorage && <UnreadableStorageNotice />}
      <TeamDataNotice status={status} />
    </>
  );
}
