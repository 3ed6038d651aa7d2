import type { DocumentSnapshot } from 'firebase/firestore/lite';

/** Returns the fields of an existing record document, without the server's `syncedAt`. */
export function toRecord(snapshot: DocumentSnapshot): unknown {
  const { syncedAt, ...fields } = snapshot.data() ?? {};
  return { ...fields, id: snapshot.id };
}
