import { array, boolean, number, object, string } from 'yup';

import { COLLECTION_NAMES, type CollectionName } from '@/domain/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { getCheckpointKey, type StorageScope } from './storageKeys';

/** The sync state that outlives a restart. */
export interface SyncCheckpoint {
  /** The server time up to which a collection is stored. Absent until its first complete pull. */
  cursors: Partial<Record<CollectionName, number>>;
  /** The server time of the last complete cycle. */
  lastSyncAt: number | null;
  isRemovedFromTeam: boolean;
  /** True from the quarantine of an unreadable bucket until the user dismisses the notice. */
  hasUnreadableStorage: boolean;
  /** `{collection}/{id}` of each server document that failed validation. */
  malformedRecordPaths: string[];
}

const INITIAL_CHECKPOINT: SyncCheckpoint = {
  cursors: {},
  lastSyncAt: null,
  isRemovedFromTeam: false,
  hasUnreadableStorage: false,
  malformedRecordPaths: [],
};

const checkpointSchema = object({
  cursors: object(Object.fromEntries(COLLECTION_NAMES.map((name) => [name, number()]))).required(),
  lastSyncAt: number().nullable().defined(),
  isRemovedFromTeam: boolean().required(),
  hasUnreadableStorage: boolean().required(),
  malformedRecordPaths: array(string().required()).required(),
}).strict();

/** A missing or unreadable checkpoint costs one full pull and loses nothing. */
export async function readCheckpoint(
  storage: KeyValueStorage,
  scope: StorageScope,
): Promise<SyncCheckpoint> {
  const text = await storage.getItem(getCheckpointKey(scope));
  if (text === null) return INITIAL_CHECKPOINT;
  try {
    return checkpointSchema.validateSync(JSON.parse(text));
  } catch {
    return INITIAL_CHECKPOINT;
  }
}

export function writeCheckpoint(
  storage: KeyValueStorage,
  scope: StorageScope,
  checkpoint: SyncCheckpoint,
): Promise<void> {
  return storage.setItem(getCheckpointKey(scope), JSON.stringify(checkpoint));
}
