import type { RecordMetadata } from '@/domain/records';
import { DENIED_MESSAGE } from '@/services/firebase/errorMessages';
import { PULL_PAGE_SIZE } from '@/services/firebase/pullPageSize';
import type { CollectionAddress, RemoteRecords } from '@/services/remoteRecords';
import { ServiceError } from '@/services/serviceError';

import { MESSAGES } from '../../../functions/src/messages';
import { MAX_CLOCK_SKEW_MS } from '../../../functions/src/records/writeTime';
import type { MemoryConnection } from './memoryConnection';
import { copyValue } from './memoryServer';

/** Applies the rules on membership, authorship and timestamps, but not the ones on field values. */
export function createMemoryRemoteRecords(connection: MemoryConnection): RemoteRecords {
  const { server } = connection;

  function isInFuture(updatedAt: number): boolean {
    return updatedAt > server.clock.now() + MAX_CLOCK_SKEW_MS;
  }

  function canPush(address: CollectionAddress, record: RecordMetadata): boolean {
    if ('syncState' in record || isInFuture(record.updatedAt)) return false;
    const stored = server.getCollection(address).get(record.id)?.record;
    if (address.collection === 'conversionFactors' && (!stored || record.deleted)) return false;
    if (!stored) return true;
    return stored.createdBy === record.createdBy && record.updatedAt >= stored.updatedAt;
  }

  return {
    async readServerTime(userId) {
      connection.requireUserId(userId);
      return server.clock.now();
    },

    async pushRecord(address, record) {
      connection.requireMember(address.teamId);
      connection.requireUserId(record.createdBy);
      if (!canPush(address, record)) throw new ServiceError('denied', DENIED_MESSAGE);
      server.writeRecord(address, record);
    },

    async deleteRecordAsOwner(address, id, updatedAt) {
      connection.requireOwner(address.teamId);
      if (address.collection === 'conversionFactors') {
        throw new ServiceError('failed', 'collection must not be conversionFactors');
      }
      if (isInFuture(updatedAt)) throw new ServiceError('denied', MESSAGES.futureDelete);
      const stored = server.getCollection(address).get(id)?.record;
      if (!stored) throw new ServiceError('failed', MESSAGES.recordNotFound);
      if (updatedAt < stored.updatedAt) throw new ServiceError('denied', MESSAGES.staleDelete);
      server.writeRecord(address, { ...stored, deleted: true, updatedAt });
    },

    async getRecord(address, id) {
      connection.requireMember(address.teamId);
      return copyValue(server.getCollection(address).get(id)?.record ?? null);
    },

    async countRecords(address) {
      connection.requireMember(address.teamId);
      return server.getCollection(address).size;
    },

    async pullRecords(address, syncedAfter, onPage) {
      connection.requireMember(address.teamId);
      const records = [...server.getCollection(address).values()]
        .filter(({ syncedAt }) => syncedAt > syncedAfter)
        .sort((first, second) => first.syncedAt - second.syncedAt)
        .map(({ record }) => record);
      for (let offset = 0; offset < records.length; offset += PULL_PAGE_SIZE) {
        // The connection or the membership can end between two pages.
        connection.requireMember(address.teamId);
        await onPage(copyValue(records.slice(offset, offset + PULL_PAGE_SIZE)));
      }
    },
  };
}
