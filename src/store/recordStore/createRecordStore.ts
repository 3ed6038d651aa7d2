import { canDeleteRecord, canEditRecord } from '@/domain/permissions';
import type { CollectionName, LocalRecord, RecordMetadata } from '@/domain/records';
import { assertValidRecord } from '@/domain/recordValidation';
import type { Team } from '@/domain/team';
import type { AppServices } from '@/services/appServices';
import type { RecordCollection, RecordStore } from '@/store/recordStoreTypes';

import type { RecordDatabase } from './recordDatabase';

interface RecordStoreOptions {
  services: Pick<AppServices, 'clock' | 'generateId'>;
  database: RecordDatabase;
  userId: string;
  team: Team;
  /** Called after each stored write. */
  onSave(): void;
}

const DELETED_MESSAGE = 'This record has been deleted.';

export function createRecordStore(options: RecordStoreOptions): RecordStore {
  const { services, database, userId, team, onSave } = options;

  async function saveRecord<C extends CollectionName>(
    collection: C,
    getRecord: (current: RecordCollection<C>) => RecordMetadata,
  ): Promise<LocalRecord<C>> {
    const [savedRecord] = await database.writeRecords(collection, (current) => {
      const record = getRecord(current);
      assertValidRecord(collection, record);
      return [{ ...record, syncState: 'pending' }] as const;
    });
    onSave();
    return savedRecord;
  }

  /** Orders a write after the version that it replaces, even if the device clock is behind. */
  function getNextUpdatedAt(previous: RecordMetadata): number {
    return Math.max(services.clock.now(), previous.updatedAt + 1);
  }

  return {
    state: database.state,

    createRecord: (collection, fields, id = services.generateId()) =>
      saveRecord(collection, (current) => {
        if (current.get(id)) throw new Error(`Record ${collection}/${id} already exists.`);
        const now = services.clock.now();
        return { ...fields, id, createdBy: userId, createdAt: now, updatedAt: now, deleted: false };
      }),

    updateRecord: (collection, id, changes) =>
      saveRecord(collection, (current) => {
        const record = current.get(id);
        if (!record || record.deleted) throw new Error(DELETED_MESSAGE);
        if (!canEditRecord(record, userId)) {
          throw new Error('Only the member who created this record can edit it.');
        }
        const fields = typeof changes === 'function' ? changes(record) : changes;
        const { createdBy, createdAt, deleted } = record;
        const updatedAt = getNextUpdatedAt(record);
        return { ...record, ...fields, id, createdBy, createdAt, updatedAt, deleted };
      }),

    async deleteRecord(collection, id) {
      await saveRecord(collection, (current) => {
        const record = current.get(id);
        if (!record) throw new Error(DELETED_MESSAGE);
        if (!canDeleteRecord(record, userId, team)) {
          throw new Error(
            'Only the member who created this record or the team owner can delete it.',
          );
        }
        return { ...record, deleted: true, updatedAt: getNextUpdatedAt(record) };
      });
    },
  };
}
