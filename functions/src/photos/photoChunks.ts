import { createHash } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import type { PhotoAddress } from '@/domain/photoPath';

import { firestore } from '../firebaseAdmin';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTES = 900_000;

/** The document holds `{ sha256, chunkCount }`, and its `photoChunks` hold the bytes. */
function getFileReference({ teamId, uploaderId, photoId }: PhotoAddress): DocumentReference {
  return firestore.collection('photoFiles').doc(`${teamId}_${uploaderId}_${photoId}`);
}

function listChunkReferences(file: DocumentReference, chunkCount: number): DocumentReference[] {
  return Array.from({ length: chunkCount }, (_, index) =>
    file.collection('photoChunks').doc(String(index)),
  );
}

/**
 * Reserves `address` for the hash of `bytes`, then writes the chunks, so that a repeated call
 * completes an interrupted one. Returns `false` if `address` is reserved for other bytes.
 */
export async function writePhoto(address: PhotoAddress, bytes: Buffer): Promise<boolean> {
  const file = getFileReference(address);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);

  const isReserved = await firestore.runTransaction(async (transaction) => {
    const storedFile = await transaction.get(file);
    if (storedFile.exists) return storedFile.get('sha256') === sha256;
    transaction.create(file, { sha256, chunkCount });
    return true;
  });
  if (!isReserved) return false;

  await Promise.all(
    listChunkReferences(file, chunkCount).map((chunk, index) =>
      chunk.set({ bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
    ),
  );
  return true;
}

/** Returns `null` if the photo does not exist or its upload is incomplete. */
export async function readPhoto(address: PhotoAddress): Promise<Buffer | null> {
  const file = await getFileReference(address).get();
  if (!file.exists) return null;
  const chunks = await firestore.getAll(...listChunkReferences(file.ref, file.get('chunkCount')));
  if (!chunks.every((chunk) => chunk.exists)) return null;
  return Buffer.concat(chunks.map((chunk) => chunk.get('bytes')));
}

export async function deletePhoto(address: PhotoAddress): Promise<void> {
  const file = await getFileReference(address).get();
  if (!file.exists) return;
  const batch = firestore.batch().delete(file.ref);
  for (const chunk of listChunkReferences(file.ref, file.get('chunkCount'))) batch.delete(chunk);
  await batch.commit();
}
