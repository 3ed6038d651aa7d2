import type { RemoteRecords } from '@/services/remoteRecords';
import type { RecordDatabase } from '@/store/recordStore/recordDatabase';

/** What the steps of a sync cycle share. */
export interface SyncContext {
  remoteRecords: RemoteRecords;
  database: RecordDatabase;
  userId: string;
  teamId: string;
  /** Aborted when the session closes. The next request could be sent as another user. */
  signal: AbortSignal;
}
