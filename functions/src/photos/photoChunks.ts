import { GrpcStatus, type CollectionReference } from 'firebase-admin/firestore';

import type { PhotoAddress } from '@/domain/photoPath';

import { firestore } from '../firebaseAdmin';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTES = 900_000;

function getChunkCollection({ teamId, uploaderId, photoId }: PhotoAddress): CollectionReference {
  return firestore.collection(`photoFiles/${teamId}_${uploaderId}_${photoId}/photoChunks`);
}

/** Stores all chunks in one atomic write. Returns `false`, storing none, if the photo exists. */
export async function createPhoto(address: PhotoAddress, bytes: Buffer): Promise<boolean> {
  const batch = firestore.batch();
  for (let index = 0; index * CHUNK_BYTES < bytes.length; index += 1) {
    const offset = index * CHUNK_BYTES;
    batch.create(getChunkCollection(address).doc(String(index)), {
      index,
      bytes: bytes.subarray(offset, offset + CHUNK_BYTES),
    });
  }
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

export async function readPhoto(address: PhotoAddress): Promise<Buffer | null> {
  const chunks = await getChunkCollection(address).orderBy('index').get();
  return chunks.empty ? null : Buffer.concat(chunks.docs.map((chunk) => chunk.get('bytes')));
}

export async function deletePhoto(address: PhotoAddress): Promise<void> {
  const batch = firestore.batch();
  for (const chunk of await getChunkCollection(address).listDocuments()) batch.delete(chunk);
  await batch.commit();
}
