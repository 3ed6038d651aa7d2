import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/format';
import type { Photo } from '@/domain/records';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTeamSession } from '@/hooks/useTeamSession';
import { getUploadState } from '@/sync/photos/photoRecords';

/** Says why the user's own `photos` are not uploaded. Renders nothing if they need no attention. */
export function UploadNotice({ photos }: { photos: readonly Photo[] }): ReactElement | null {
  const { photos: queue, user } = useTeamSession();
  const uploadErrors = useStore(queue.state, (state) => state.uploadErrors);
  const isOnline = useIsOnline();
  const ownPhotos = photos.filter(({ createdBy }) => createdBy === user.id);
  const failedPhotos = ownPhotos.filter(
    (photo) => getUploadState(photo, uploadErrors) === 'failed',
  );
  const queuedCount = ownPhotos.filter(({ remoteUrl }) => remoteUrl === null).length;

  if (failedPhotos[0]) {
    return (
      <Notice
        tone="red"
        title={`${formatCount(failedPhotos.length, 'photo')} not uploaded`}
        message={`Still safe on this phone. ${uploadErrors.get(failedPhotos[0].id)}`}
        action={{ label: 'Retry upload', onPress: queue.retryFailed }}
      />
    );
  }
  if (isOnline || queuedCount === 0) return null;
  return (
    <Notice
      tone="amber"
      icon="cloud-offline-outline"
      message={`${formatCount(queuedCount, 'photo')} will upload when you are back online.`}
    />
  );
}
