import { parsePhotoPath, type PhotoAddress } from '@/domain/photoPath';
import { getPhotoError } from '@/domain/photoValidation';
import type { FileStorage } from '@/services/fileStorage';
import { toPhotoUrl, toRemotePath } from '@/services/firebase/photoUrl';
import type { PhotoStore } from '@/services/photoStore';
import { ServiceError } from '@/services/serviceError';

import { MESSAGES } from '../../../functions/src/messages';
import type { MemoryConnection } from './memoryConnection';

function parseAddress(remotePath: string): PhotoAddress {
  const address = parsePhotoPath(remotePath);
  if (!address) throw new ServiceError('failed', `Invalid remotePath: ${remotePath}`);
  return address;
}

export function createMemoryPhotoStore(
  connection: MemoryConnection,
  files: FileStorage,
): PhotoStore {
  const { photosByPath } = connection.server;

  return {
    async upload(localPath, remotePath) {
      const bytes = await files.readBytes(localPath);
      const { teamId, uploaderId } = parseAddress(remotePath);
      connection.requireMember(teamId);
      if (connection.user?.id !== uploaderId) {
        throw new ServiceError('denied', MESSAGES.notUploader);
      }
      const photoError = getPhotoError(bytes);
      if (photoError) throw new ServiceError('failed', photoError);
      if (Buffer.compare(photosByPath.get(remotePath) ?? bytes, bytes) !== 0) {
        throw new ServiceError('failed', MESSAGES.photoExists);
      }
      photosByPath.set(remotePath, Uint8Array.from(bytes));
      return toPhotoUrl(remotePath);
    },

    async get(url) {
      const remotePath = toRemotePath(url);
      connection.requireMember(parseAddress(remotePath).teamId);
      const bytes = photosByPath.get(remotePath);
      if (!bytes) throw new ServiceError('failed', MESSAGES.photoNotFound);
      return bytes.slice();
    },

    async remove(url) {
      const remotePath = toRemotePath(url);
      const { teamId, uploaderId } = parseAddress(remotePath);
      if (connection.requireMember(teamId) !== 'owner' && connection.user?.id !== uploaderId) {
        throw new ServiceError('denied', MESSAGES.photoNotRemovable);
      }
      photosByPath.delete(remotePath);
    },
  };
}
