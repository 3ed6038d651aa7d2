import pLimit from 'p-limit';

import { getPhotoError } from '@/domain/photoValidation';
import type { Photo } from '@/domain/records';

import { getPhotoPath, type PhotoContext } from './photoContext';
import type { PhotoSubject } from './photoRecords';

const DOWNLOAD_CONCURRENCY = 2;

export interface NewPhoto extends PhotoSubject, Pick<Photo, 'position'> {
  jpegBytes: Uint8Array;
}

export interface PhotoFiles {
  /** Stores the file, then its record. If either write fails, neither is kept. */
  addPhoto(photo: NewPhoto): Promise<Photo>;
  /**
   * Returns the URI of the local file, and downloads it first if necessary.
   * Returns `null` while the file exists only on the device that took it.
   */
  loadPhotoUri(photo: Pick<Photo, 'id' | 'remoteUrl'>): Promise<string | null>;
}

export function createPhotoFiles(context: PhotoContext): PhotoFiles {
  const { files, photoStore, clock, generateId } = context.services;
  const limitDownloads = pLimit(DOWNLOAD_CONCURRENCY);
  const downloadsByPath = new Map<string, Promise<void>>();

  function downloadFile(remoteUrl: string, path: string): Promise<void> {
    const download =
      downloadsByPath.get(path) ??
      limitDownloads(async () => files.writeFile(path, await photoStore.get(remoteUrl))).finally(
        () => downloadsByPath.delete(path),
      );
    downloadsByPath.set(path, download);
    return download;
  }

  return {
    async addPhoto({ jpegBytes, ...fields }) {
      const photoError = getPhotoError(jpegBytes);
      if (photoError) throw new Error(photoError);
      const id = generateId();
      const path = getPhotoPath(context, id);
      try {
        await files.writeFile(path, jpegBytes);
        const photoFields = { ...fields, remoteUrl: null, takenAt: clock.now() };
        return await context.records.createRecord('photos', photoFields, id);
      } catch (error) {
        await files.remove(path);
        throw error;
      }
    },

    async loadPhotoUri({ id, remoteUrl }) {
      const path = getPhotoPath(context, id);
      if (!(await files.hasFile(path))) {
        if (remoteUrl === null) return null;
        await downloadFile(remoteUrl, path);
      }
      return files.getUri(path);
    },
  };
}
