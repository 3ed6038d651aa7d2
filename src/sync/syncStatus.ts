import { COLLECTION_NAMES } from '@/domain/records';
import type { SyncCheckpoint } from '@/store/recordStore/syncCheckpoint';
import type { UnsyncedRecord } from '@/store/unsyncedRecords';

import type { RestoreProgress } from './pullChanges';
import type { SyncActivity } from './syncEngine';

/** The one fact about sync that matters most to the user, from the most urgent to the least. */
export type SyncCondition =
  'removed' | 'refused' | 'restoring' | 'pending' | 'offline' | 'failing' | 'synced';

export interface SyncStatus {
  condition: SyncCondition;
  isOnline: boolean;
  isSyncing: boolean;
  isRestoring: boolean;
  isRestoreIncomplete: boolean;
  isRemovedFromTeam: boolean;
  hasUnreadableStorage: boolean;
  restoreProgress: RestoreProgress | null;
  unsyncedRecords: readonly UnsyncedRecord[];
  pendingCount: number;
  errorCount: number;
  malformedCount: number;
  lastSyncAt: number | null;
  lastError: string | null;
}

interface SyncStatusSources {
  activity: SyncActivity;
  checkpoint: SyncCheckpoint;
  unsyncedRecords: readonly UnsyncedRecord[];
  isOnline: boolean;
}

export function isRestoreIncomplete({ cursors }: SyncCheckpoint): boolean {
  return COLLECTION_NAMES.some((collection) => cursors[collection] === undefined);
}

function getCondition(status: Omit<SyncStatus, 'condition'>): SyncCondition {
  if (status.isRemovedFromTeam) return 'removed';
  if (status.errorCount > 0) return 'refused';
  if (status.isRestoring) return 'restoring';
  if (status.pendingCount > 0) return 'pending';
  if (!status.isOnline) return 'offline';
  return status.lastError === null ? 'synced' : 'failing';
}

export function getSyncStatus(sources: SyncStatusSources): SyncStatus {
  const { activity, checkpoint, unsyncedRecords, isOnline } = sources;
  const errorCount = unsyncedRecords.filter(({ record }) => record.syncState === 'error').length;
  const status = {
    isOnline,
    isSyncing: activity.isSyncing,
    isRestoring: activity.isSyncing && isRestoreIncomplete(checkpoint),
    isRestoreIncomplete: isRestoreIncomplete(checkpoint),
    isRemovedFromTeam: checkpoint.isRemovedFromTeam,
    hasUnreadableStorage: checkpoint.hasUnreadableStorage,
    restoreProgress: activity.restoreProgress,
    unsyncedRecords,
    pendingCount: unsyncedRecords.length - errorCount,
    errorCount,
    malformedCount: checkpoint.malformedRecordPaths.length,
    lastSyncAt: checkpoint.lastSyncAt,
    lastError: activity.cycleError ?? activity.refusalMessage,
  };
  return { ...status, condition: getCondition(status) };
}
