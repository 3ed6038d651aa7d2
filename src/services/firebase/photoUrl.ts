import { parsePhotoPath } from '@/domain/photoPath';

import { ServiceError } from '../serviceError';

/** A stored URL names no host, so each device resolves it against its own photo endpoint. */
const PHOTO_URL_PREFIX = 'sterwood://photos/';

export function toPhotoUrl(remotePath: string): string {
  return `${PHOTO_URL_PREFIX}${remotePath}`;
}

/** Returns the remote path in `url`, or throws if `url` is not a result of `toPhotoUrl`. */
export function toRemotePath(url: string): string {
  const remotePath = url.slice(PHOTO_URL_PREFIX.length);
  if (url.startsWith(PHOTO_URL_PREFIX) && parsePhotoPath(remotePath)) return remotePath;
  throw new ServiceError('failed', 'This photo has an invalid address.');
}
