import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { parsePhotoPath } from '@/domain/photoPath';
import { getPhotoError } from '@/domain/photoValidation';
import type { FileStorage } from '@/services/fileStorage';
import type { PhotoStore } from '@/services/photoStore';
import { ServiceError } from '@/services/serviceError';

import { MESSAGES } from '../../functions/src/messages';

interface DirectoryPhotoStoreOptions {
  files: FileStorage;
  directory: string;
}

/** A `PhotoStore` for Node that keeps photos in `directory` and returns `file://` URLs. */
export function createDirectoryPhotoStore({
  files,
  directory,
}: DirectoryPhotoStoreOptions): PhotoStore {
  const urlPrefix = `${pathToFileURL(path.resolve(directory)).href}/`;

  function resolveUrl(url: string): string {
    const remotePath = url.slice(urlPrefix.length);
    if (url.startsWith(urlPrefix) && parsePhotoPath(remotePath))
      return path.join(directory, remotePath);
    throw new ServiceError('failed', `url ${url} names no photo in ${directory}`);
  }

  return {
    async upload(localPath, remotePath) {
      const url = `${urlPrefix}${remotePath}`;
      const filePath = resolveUrl(url);
      const bytes = await files.readBytes(localPath);
      const photoError = getPhotoError(bytes);
      if (photoError) throw new ServiceError('failed', photoError);
      if (existsSync(filePath) && !(await readFile(filePath)).equals(bytes)) {
        throw new ServiceError('failed', MESSAGES.photoExists);
      }
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes);
      return url;
    },

    async get(url) {
      const filePath = resolveUrl(url);
      if (!existsSync(filePath)) throw new ServiceError('failed', MESSAGES.photoNotFound);
      return new Uint8Array(await readFile(filePath));
    },

    remove: async (url) => rm(resolveUrl(url), { force: true }),
  };
}
