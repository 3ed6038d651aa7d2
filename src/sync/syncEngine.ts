import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '@/domain/errors';
import { COLLECTION_NAMES } from '@/domain/records';
import type { TeamSnapshot } from '@/domain/team';
import type { AppServices } from '@/services/appServices';
import type { RecordDatabase } from '@/store/recordStore/recordDatabase';
import type { SyncCheckpoint } from '@/store/recordStore/syncCheckpoint';
import { listUnsyncedRecords } from '@/store/unsyncedRecords';

import { coalesceRuns } from './coalesceRuns';
import type { RestoreProgress } from './pullChanges';
import { createRetrySchedule } from './retrySchedule';
import { runSyncCycle } from './syncCycle';
import { createSyncTriggers } from './syncTriggers';

export interface SyncActivity {
  isSyncing: boolean;
  /** `null` unless a restore has received its first page. */
  restoreProgress: RestoreProgress | null;
  /** Why the last cycle stopped early. `null` if it completed. */
  cycleError: string | null;
  /** The server's message for the push that it refused last. `null` once every record is synced. */
  refusalMessage: string | null;
}

export interface SyncEngine {
  activity: StoreApi<SyncActivity>;
  checkpoint: StoreApi<SyncCheckpoint>;
  start(): void;
  stop(): void;
  reportSave(): void;
  /** Retries the records in `error` too. Never rejects: a failure is reported in `activity`. */
  syncNow(): Promise<void>;
  dismissUnreadableStorage(): Promise<void>;
}

interface SyncEngineOptions {
  services: Pick<AppServices, 'clock' | 'connectivity' | 'remoteRecords' | 'teamApi'>;
  database: RecordDatabase;
  userId: string;
  snapshot: TeamSnapshot;
  onSnapshot(snapshot: TeamSnapshot): void;
}

async function markErrorsPending(database: RecordDatabase): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    await database.writeRecords(collection, (current) =>
      current
        .listUnsynced()
        .filter(({ syncState }) => syncState === 'error')
        .map((record) => ({ ...record, syncState: 'pending' as const })),
    );
  }
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { services, database, userId } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  const activity = createStore<SyncActivity>(() => ({
    isSyncing: false,
    restoreProgress: null,
    cycleError: null,
    refusalMessage: null,
  }));
  const requestCycle = coalesceRuns(runCycle);
  const triggers = createSyncTriggers({
    services,
    isSuspended: () => database.checkpoint.getState().isRemovedFromTeam,
    onTrigger: requestCycle,
  });
  const retrySchedule = createRetrySchedule(services.clock, triggers.reportRetryDue);
  let lastSnapshot = options.snapshot;
  let isRetryRequested = false;

  function publishSnapshot(snapshot: TeamSnapshot): void {
    if (isEqual(snapshot, lastSnapshot)) return;
    lastSnapshot = snapshot;
    options.onSnapshot(snapshot);
  }

  function updateActivity(changes: Partial<SyncActivity>): void {
    if (!signal.aborted) activity.setState(changes);
  }

  async function runCycle(): Promise<void> {
    if (signal.aborted) return;
    updateActivity({ isSyncing: true });
    let cycleError = null;
    try {
      if (isRetryRequested) {
        isRetryRequested = false;
        retrySchedule.reset();
        await markErrorsPending(database);
      }
      await runSyncCycle({
        remoteRecords: services.remoteRecords,
        teamApi: services.teamApi,
        database,
        userId,
        teamId: options.snapshot.team.id,
        signal,
        retrySchedule,
        onSnapshot: publishSnapshot,
        onRefusal: (refusalMessage) => updateActivity({ refusalMessage }),
        onRestoreProgress: (restoreProgress) => updateActivity({ restoreProgress }),
      });
    } catch (error) {
      cycleError = getErrorMessage(error);
    }
    if (listUnsyncedRecords(database.state.getState(), userId).length === 0) {
      updateActivity({ refusalMessage: null });
    }
    updateActivity({ isSyncing: false, restoreProgress: null, cycleError });
  }

  return {
    activity,
    checkpoint: database.checkpoint,
    start: triggers.start,
    stop() {
      abortController.abort();
      triggers.stop();
      retrySchedule.reset();
    },
    reportSave: triggers.reportSave,
    syncNow() {
      isRetryRequested = true;
      return requestCycle();
    },
    dismissUnreadableStorage: () => database.updateCheckpoint({ hasUnreadableStorage: false }),
  };
}
