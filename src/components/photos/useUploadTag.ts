import { useStore } from 'zustand';

import type { Tone } from '@/constants/theme';
import type { Photo } from '@/domain/records';
import { useTeamSession } from '@/hooks/useTeamSession';
import { getUploadState } from '@/sync/photos/photoRecords';

const UPLOAD_TAGS = {
  queued: { label: 'Queued', tone: 'amber' },
  uploading: { label: 'Uploading', tone: 'blue' },
  uploaded: { label: 'Uploaded', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
} as const;

/** Returns the props of the `Tag` that shows the photo's upload state. */
export function useUploadTag(photo: Photo): { label: string; tone: Tone } {
  const uploadState = useStore(useTeamSession().photos.state, (queue) =>
    queue.uploadingPhotoId === photo.id ? 'uploading' : getUploadState(photo, queue.uploadErrors),
  );
  return UPLOAD_TAGS[uploadState];
}
