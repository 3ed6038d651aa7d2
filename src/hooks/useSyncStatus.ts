import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listUnsyncedRecords } from '@/store/unsyncedRecords';
import { getSyncStatus, isRestoreIncomplete, type SyncStatus } from '@/sync/syncStatus';

import { useIsOnline } from './useIsOnline';
import { useTeamSession } from './useTeamSession';

/** Re-renders at every save and every cycle. A list screen uses `useIsRestoring`. */
export function useSyncStatus(): SyncStatus {
  const { records, sync, photos, user } = useTeamSession();
  const collections = useStore(records.state);
  const activity = useStore(sync.activity);
  const checkpoint = useStore(sync.checkpoint);
  const uploadErrors = useStore(photos.state, (state) => state.uploadErrors);
  const isOnline = useIsOnline();
  return useMemo(() => {
    const unsyncedRecords = listUnsyncedRecords(collections, user.id, uploadErrors);
    return getSyncStatus({ activity, checkpoint, unsyncedRecords, isOnline });
  }, [collections, user.id, uploadErrors, activity, checkpoint, isOnline]);
}

/** Returns `true` while the team's first download runs, when an empty list means nothing yet. */
export function useIsRestoring(): boolean {
  const { sync } = useTeamSession();
  const isIncomplete = useStore(sync.checkpoint, isRestoreIncomplete);
  return useStore(sync.activity, ({ isSyncing }) => isIncomplete && isSyncing);
}
