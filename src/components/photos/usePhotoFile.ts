import { useEffect, useState } from 'react';

import type { Photo } from '@/domain/records';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTeamSession } from '@/hooks/useTeamSession';

/** `notUploaded` means that only the device that took the photo has its file. */
export type MissingFileStatus = 'notUploaded' | 'offline' | 'failed';

type PhotoFile =
  { status: 'loading' } | { status: 'ready'; uri: string } | { status: MissingFileStatus };

/** Loads the photo's file, and tries again when the device reconnects. */
export function usePhotoFile({ id, remoteUrl }: Photo): { file: PhotoFile; reload: () => void } {
  const { photos } = useTeamSession();
  const isOnline = useIsOnline();
  const [file, setFile] = useState<PhotoFile>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void photos
      .loadPhotoUri({ id, remoteUrl })
      .then(
        (uri): PhotoFile => (uri === null ? { status: 'notUploaded' } : { status: 'ready', uri }),
        (): PhotoFile => ({ status: isOnline ? 'failed' : 'offline' }),
      )
      .then((loadedFile) => {
        if (isCurrent) setFile(loadedFile);
      });
    return () => {
      isCurrent = false;
    };
  }, [photos, id, remoteUrl, isOnline, reloadCount]);

  function reload(): void {
    setFile({ status: 'loading' });
    setReloadCount((count) => count + 1);
  }

  return { file, reload };
}
