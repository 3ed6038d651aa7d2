import { memoizeByIdentity } from '@/domain/memoize';
import type { LocalRecord, Photo } from '@/domain/records';
import type { RecordCollection, RecordCollections } from '@/store/recordStoreTypes';

/** Identifies the stack or field point that a photo belongs to. */
export type PhotoSubject = Pick<Photo, 'recordType' | 'recordId'>;

type UploadState = 'queued' | 'uploaded' | 'failed';

/** The message of each failed upload, keyed by photo id. */
export type UploadErrors = ReadonlyMap<string, string>;

export function getUploadState(photo: Photo, uploadErrors: UploadErrors): UploadState {
  if (photo.remoteUrl !== null) return 'uploaded';
  return uploadErrors.has(photo.id) ? 'failed' : 'queued';
}

function getSubjectRecord(
  collections: RecordCollections,
  { recordType, recordId }: PhotoSubject,
): LocalRecord<'stacks' | 'fieldPoints'> | undefined {
  return (recordType === 'stack' ? collections.stacks : collections.fieldPoints).get(recordId);
}

/** Returns the photos of `subject`, newest first. */
export function listSubjectPhotos<T extends Photo>(
  photos: readonly T[],
  { recordType, recordId }: PhotoSubject,
): T[] {
  return photos
    .filter((photo) => photo.recordId === recordId && photo.recordType === recordType)
    .sort((first, second) => second.takenAt - first.takenAt);
}

/** The sync status lists the pending uploads after every save of any record. */
const listPhotosWithoutUrl = memoizeByIdentity((photos: RecordCollection<'photos'>) =>
  photos.listActive().filter(({ remoteUrl }) => remoteUrl === null),
);

/** Returns the photos of `userId` that are not on the server and whose record still exists. */
export function listPendingUploads(collections: RecordCollections, userId: string): Photo[] {
  return listPhotosWithoutUrl(collections.photos).filter(
    (photo) => photo.createdBy === userId && !getSubjectRecord(collections, photo)?.deleted,
  );
}
