import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { number, object, string } from 'yup';

import { COLLECTION_NAMES } from '@/domain/records';

import { defineCallable, idSchema } from '../callable';
import { firestore } from '../firebaseAdmin';
import { MESSAGES } from '../messages';
import { getRecordReference } from '../references';
import { requireOwner } from '../roles';
import { MAX_CLOCK_SKEW_MS } from './writeTime';

const DELETABLE_COLLECTIONS = COLLECTION_NAMES.filter((name) => name !== 'conversionFactors');

/** The team owner's soft delete of any member's record. As in a push, the later `updatedAt` wins. */
export const deleteRecord = defineCallable(
  object({
    teamId: idSchema,
    collection: string().required().oneOf(DELETABLE_COLLECTIONS),
    id: idSchema,
    updatedAt: number().required().integer(),
  }),
  async ({ teamId, collection, id, updatedAt }, callerId): Promise<void> => {
    await requireOwner(teamId, callerId);
    if (updatedAt > Date.now() + MAX_CLOCK_SKEW_MS) {
      throw new HttpsError('permission-denied', MESSAGES.futureDelete);
    }

    await firestore.runTransaction(async (transaction) => {
      const record = await transaction.get(getRecordReference(teamId, collection, id));
      if (!record.exists) throw new HttpsError('not-found', MESSAGES.recordNotFound);
      if (updatedAt < record.get('updatedAt')) {
        throw new HttpsError('permission-denied', MESSAGES.staleDelete);
      }
      transaction.update(record.ref, {
        deleted: true,
        updatedAt,
        syncedAt: FieldValue.serverTimestamp(),
      });
    });
  },
);
