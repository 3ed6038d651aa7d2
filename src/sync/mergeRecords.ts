import isEqual from 'fast-deep-equal';

import type { CollectionName, LocalRecord } from '@/domain/records';
import { isValidRecord } from '@/domain/recordValidation';

/** Returns a server document as a synced record, or `null` if it is malformed. */
export function parseRemoteRecord<C extends CollectionName>(
  collection: C,
  document: unknown,
): LocalRecord<C> | null {
  return isValidRecord(collection, document) ? { ...document, syncState: 'synced' } : null;
}

/** A remote record replaces a synced one if they differ, and an unsynced one if it is later. */
export function shouldReplaceRecord<C extends CollectionName>(
  local: LocalRecord<C> | undefined,
  remote: LocalRecord<C>,
): boolean {
  if (!local) return true;
  if (local.syncState === 'synced') return !isEqual(local, remote);
  return remote.updatedAt > local.updatedAt;
}
