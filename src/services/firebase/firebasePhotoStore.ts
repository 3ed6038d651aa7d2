import type { Auth } from 'firebase/auth';

import { getPhotoError } from '@/domain/photoValidation';

import type { FileStorage } from '../fileStorage';
import type { PhotoStore } from '../photoStore';
import { ServiceError } from '../serviceError';
import { SIGNED_OUT_MESSAGE } from './errorMessages';
import { toPhotoUrl, toRemotePath } from './photoUrl';
import { runRequest } from './runRequest';
import { createUnreachableError } from './toServiceError';

/** Longer than the timeout of other requests: 500 kB take 80 s at 50 kbit/s. */
const TRANSFER_TIMEOUT_MS = 180_000;
const DENIED_STATUSES = [401, 403];
const UNREACHABLE_STATUSES = [408, 502, 503, 504];

interface PhotoStoreOptions {
  auth: Auth;
  files: FileStorage;
  endpointUrl: string;
}

/** Sends every request, and so the ID token, to `endpointUrl` only. */
export function createFirebasePhotoStore({
  auth,
  files,
  endpointUrl,
}: PhotoStoreOptions): PhotoStore {
  async function sendRequest(
    method: 'PUT' | 'GET' | 'DELETE',
    remotePath: string,
    body?: Uint8Array,
  ): Promise<Uint8Array> {
    const idToken = await runRequest(() => getIdToken(auth));
    const { status, bytes } = await fetchBytes(
      `${endpointUrl}?path=${encodeURIComponent(remotePath)}`,
      {
        method,
        headers: {
          Authorization: `Bearer ${idToken}`,
          ...(body && { 'Content-Type': 'image/jpeg' }),
        },
        body: body as Uint8Array<ArrayBuffer> | undefined,
      },
    );
    if (status >= 300) throw toResponseError(status, bytes);
    return bytes;
  }

  return {
    async upload(localPath, remotePath) {
      const bytes = await files.readBytes(localPath);
      const photoError = getPhotoError(bytes);
      if (photoError) throw new ServiceError('failed', photoError);
      await sendRequest('PUT', remotePath, bytes);
      return toPhotoUrl(remotePath);
    },
    get: async (url) => sendRequest('GET', toRemotePath(url)),
    async remove(url) {
      await sendRequest('DELETE', toRemotePath(url));
    },
  };
}

async function getIdToken(auth: Auth): Promise<string> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new ServiceError('denied', SIGNED_OUT_MESSAGE);
  return auth.currentUser.getIdToken();
}

async function fetchBytes(
  url: string,
  request: RequestInit,
): Promise<{ status: number; bytes: Uint8Array }> {
  try {
    const signal = AbortSignal.timeout(TRANSFER_TIMEOUT_MS);
    const response = await fetch(url, { ...request, signal });
    return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
  } catch (error) {
    throw createUnreachableError(error);
  }
}

function toResponseError(status: number, body: Uint8Array): ServiceError {
  if (UNREACHABLE_STATUSES.includes(status)) return createUnreachableError();
  const kind = DENIED_STATUSES.includes(status) ? 'denied' : 'failed';
  return new ServiceError(kind, parseMessage(body) ?? `The photo server returned error ${status}.`);
}

/** Returns `undefined` for an error page that the hosting platform sent instead of the function. */
function parseMessage(body: Uint8Array): string | undefined {
  try {
    return JSON.parse(new TextDecoder().decode(body)).message;
  } catch {
    return undefined;
  }
}
