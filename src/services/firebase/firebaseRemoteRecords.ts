import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  type CollectionReference,
  type Firestore,
} from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import type { CollectionAddress, RemoteRecords } from '../remoteRecords';
import { callFunction } from './callFunction';
import { PULL_PAGE_SIZE } from './pullPageSize';
import { runRequest } from './runRequest';
import { toRecord } from './toRecord';

export function createFirebaseRemoteRecords(
  firestore: Firestore,
  functions: Functions,
): RemoteRecords {
  function getCollection(address: CollectionAddress): CollectionReference {
    return collection(firestore, 'teams', address.teamId, address.collection);
  }

  return {
    readServerTime: (userId) =>
      runRequest(async () => {
        const userReference = doc(firestore, 'users', userId);
        await setDoc(userReference, { lastSyncAt: serverTimestamp() });
        const lastSyncAt: Timestamp = (await getDoc(userReference)).get('lastSyncAt');
        return Math.floor(lastSyncAt.toMillis());
      }),

    pushRecord: (address, record) =>
      runRequest(() =>
        setDoc(doc(getCollection(address), record.id), { ...record, syncedAt: serverTimestamp() }),
      ),

    async deleteRecordAsOwner(address, id, updatedAt) {
      await callFunction(functions, 'deleteRecord', { ...address, id, updatedAt });
    },

    getRecord: (address, id) =>
      runRequest(async () => {
        const snapshot = await getDoc(doc(getCollection(address), id));
        return snapshot.exists() ? toRecord(snapshot) : null;
      }),

    countRecords: (address) =>
      runRequest(async () => (await getCount(getCollection(address))).data().count),

    async pullRecords(address, syncedAfter, onPage) {
      const firstPageQuery = query(
        getCollection(address),
        where('syncedAt', '>', Timestamp.fromMillis(syncedAfter)),
        orderBy('syncedAt'),
        limit(PULL_PAGE_SIZE),
      );
      let pageQuery = firstPageQuery;
      while (true) {
        const { docs } = await runRequest(() => getDocs(pageQuery));
        if (docs.length > 0) await onPage(docs.map(toRecord));
        if (docs.length < PULL_PAGE_SIZE) return;
        // A snapshot cursor includes the document id, so no record with a tied syncedAt is skipped.
        pageQuery = query(firstPageQuery, startAfter(docs[docs.length - 1]));
      }
    },
  };
}
