import { HttpsError, onRequest, type Request } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@/domain/functionsRegion';
import { parsePhotoPath, type PhotoAddress } from '@/domain/photoPath';
import { getPhotoError } from '@/domain/photoValidation';

import { auth } from '../firebaseAdmin';
import { MESSAGES } from '../messages';
import { requireMember } from '../roles';
import { deletePhoto, readPhoto, writePhoto } from './photoChunks';

/**
 * `PUT`, `GET` or `DELETE` `?path={teamId}/{uploaderId}/{photoId}.jpg`, with an ID token as the
 * bearer token. A refusal is `{ "message": string }`. CORS allows any origin: no cookie is read.
 */
export const handlePhotoRequest = onRequest(
  { region: FUNCTIONS_REGION, cors: true, memory: '512MiB', concurrency: 20, timeoutSeconds: 180 },
  async (request, response) => {
    try {
      const callerId = await authenticateCaller(request);
      const address = parseAddress(request);
      switch (request.method) {
        case 'PUT':
          await uploadPhoto(address, callerId, request.rawBody ?? Buffer.alloc(0));
          response.status(204).end();
          break;
        case 'GET': {
          const bytes = await downloadPhoto(address, callerId);
          response.set('Cache-Control', 'no-store').type('image/jpeg').send(bytes);
          break;
        }
        case 'DELETE':
          await removePhoto(address, callerId);
          response.status(204).end();
          break;
        default:
          response.status(405).set('Allow', 'GET, PUT, DELETE');
          response.json({ message: `Method ${request.method} is not supported.` });
      }
    } catch (error) {
      if (!(error instanceof HttpsError)) throw error;
      response.status(error.httpErrorCode.status).json({ message: error.message });
    }
  },
);

async function authenticateCaller(request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch {
    throw new HttpsError('unauthenticated', MESSAGES.signedOut);
  }
}

function parseAddress(request: Request): PhotoAddress {
  const { path } = request.query;
  const address = typeof path === 'string' ? parsePhotoPath(path) : null;
  if (address) return address;
  throw new HttpsError('invalid-argument', 'path must be {teamId}/{uploaderId}/{photoId}.jpg');
}

async function uploadPhoto(address: PhotoAddress, callerId: string, bytes: Buffer): Promise<void> {
  await requireMember(address.teamId, callerId);
  if (callerId !== address.uploaderId) {
    throw new HttpsError('permission-denied', MESSAGES.notUploader);
  }
  const photoError = getPhotoError(bytes);
  if (photoError) throw new HttpsError('invalid-argument', photoError);

  const isWritten = await writePhoto(address, bytes);
  if (!isWritten) throw new HttpsError('already-exists', MESSAGES.photoExists);
}

async function downloadPhoto(address: PhotoAddress, callerId: string): Promise<Buffer> {
  await requireMember(address.teamId, callerId);
  const bytes = await readPhoto(address);
  if (!bytes) throw new HttpsError('not-found', MESSAGES.photoNotFound);
  return bytes;
}

async function removePhoto(address: PhotoAddress, callerId: string): Promise<void> {
  const role = await requireMember(address.teamId, callerId);
  if (callerId !== address.uploaderId && role !== 'owner') {
    throw new HttpsError('permission-denied', MESSAGES.photoNotRemovable);
  }
  await deletePhoto(address);
}
