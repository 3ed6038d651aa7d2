import type { CollectionName, LocalRecord, Photo } from '@/domain/records';
import { isServiceError } from '@/services/serviceError';

import { getPhotoDirectory, getPhotoPath, type PhotoContext } from './photoContext';

interface PhotoCleanup {
  /** Removes the files of deleted photos, and deletes the user's photos of deleted records. */
  removeDeletedPhotos(isCancelled: () => boolean): Promise<void>;
}

/** A deletion that is still pending can lose to a later edit, so it must not remove files. */
function isDeletionSynced(record: LocalRecord<CollectionName>): boolean {
  return record.deleted && record.syncState === 'synced';
}

function listSyncedDeletionIds(records: readonly LocalRecord<CollectionName>[]): string[] {
  return records.filter(isDeletionSynced).map(({ id }) => id);
}

/** `updatedAt` alone is not unique, since sync clamps it to the server's time. */
function getVersionKey({ id, updatedAt, deleted }: Photo): string {
  return `${id} ${updatedAt} ${deleted}`;
}

export function createPhotoCleanup(context: PhotoContext): PhotoCleanup {
  const { user, teamId, records } = context;
  const { files, photoStore } = context.services;
  /** Lists each photo version that is cleaned up, so that a launch repeats no request. */
  const logPath = `${getPhotoDirectory(context)}/cleaned-up.txt`;
  let cleanedVersionKeys: Set<string> | undefined;

  async function readLog(): Promise<Set<string>> {
    const hasLog = await files.hasFile(logPath);
    return new Set(hasLog ? (await files.readText(logPath)).split('\n') : []);
  }

  async function removeRemoteFile(photo: Photo): Promise<void> {
    const teamOwnerId = records.state.getState().conversionFactors.get(teamId)?.createdBy;
    const canRemove = user.id === photo.createdBy || user.id === teamOwnerId;
    if (photo.remoteUrl === null || !canRemove) return;
    try {
      await photoStore.remove(photo.remoteUrl);
    } catch (error) {
      // A refusal is permanent, and retrying it would block every later photo.
      if (!isServiceError(error, 'denied')) throw error;
    }
  }

  async function cleanUpPhoto(photo: LocalRecord<'photos'>): Promise<void> {
    if (!photo.deleted && photo.createdBy === user.id) {
      await records.deleteRecord('photos', photo.id);
      return;
    }
    await files.remove(getPhotoPath(context, photo.id));
    if (photo.deleted) await removeRemoteFile(photo);
  }

  function listObsoletePhotos(): LocalRecord<'photos'>[] {
    const { stacks, fieldPoints, photos } = records.state.getState();
    const deletedRecordIds = new Set(
      [stacks, fieldPoints].flatMap((collection) =>
        listSyncedDeletionIds(collection.listDeleted()),
      ),
    );
    return photos
      .listAll()
      .filter((photo) =>
        photo.deleted ? isDeletionSynced(photo) : deletedRecordIds.has(photo.recordId),
      );
  }

  return {
    async removeDeletedPhotos(isCancelled) {
      const cleanedKeys = (cleanedVersionKeys ??= await readLog());
      const photos = listObsoletePhotos().filter((photo) => !cleanedKeys.has(getVersionKey(photo)));
      if (photos.length === 0) return;
      for (const photo of photos) {
        if (isCancelled()) break;
        await cleanUpPhoto(photo);
        cleanedKeys.add(getVersionKey(photo));
      }
      await files.writeFile(logPath, [...cleanedKeys].join('\n'));
    },
  };
}
