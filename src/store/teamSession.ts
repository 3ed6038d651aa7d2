import type { ConversionFactors } from '@/domain/records';
import type { TeamSnapshot, User } from '@/domain/team';
import type { AppServices } from '@/services/appServices';
import { createPhotoQueue, type PhotoQueue } from '@/sync/photos/photoQueue';
import { createSyncEngine, type SyncEngine } from '@/sync/syncEngine';

import { createRecordStore } from './recordStore/createRecordStore';
import { openRecordDatabase, type RecordDatabase } from './recordStore/recordDatabase';
import type { RecordStore } from './recordStoreTypes';

export interface TeamSession {
  user: User;
  teamId: string;
  records: RecordStore;
  sync: SyncEngine;
  photos: PhotoQueue;
  /** Stops sync and uploads at once, and resolves when the writes in progress are stored. */
  close(): Promise<void>;
}

interface TeamSessionOptions {
  services: AppServices;
  user: User;
  snapshot: TeamSnapshot;
  /** Receives the server's snapshot each time it differs from the previous one. */
  onSnapshot(snapshot: TeamSnapshot): void;
}

async function storeFactorsIfNewer(
  database: RecordDatabase,
  factors: ConversionFactors,
): Promise<void> {
  await database.writeRecords('conversionFactors', (current) => {
    const stored = current.get(factors.id);
    const isNewer = !stored || factors.updatedAt > stored.updatedAt;
    return isNewer ? [{ ...factors, syncState: 'synced' as const }] : [];
  });
}

/** Loads one user's copy of one team and starts syncing it. It needs no network. */
export async function openTeamSession(options: TeamSessionOptions): Promise<TeamSession> {
  const { services, user, snapshot, onSnapshot } = options;
  const { team } = snapshot;
  const userId = user.id;
  const teamId = team.id;

  const database = await openRecordDatabase(services, { userId, teamId });
  await storeFactorsIfNewer(database, snapshot.conversionFactors);
  const sync = createSyncEngine({ services, database, userId, snapshot, onSnapshot });
  const records = createRecordStore({ services, database, userId, team, onSave: sync.reportSave });
  const photos = createPhotoQueue({ services, user, teamId, records });
  sync.start();
  photos.start();

  return {
    user,
    teamId,
    records,
    sync,
    photos,
    close() {
      photos.stop();
      sync.stop();
      return database.close();
    },
  };
}
