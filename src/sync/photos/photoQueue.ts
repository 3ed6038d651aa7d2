import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getErrorMessage } from '@/domain/errors';
import type { Photo } from '@/domain/records';
import type { CancelTimer } from '@/services/clock';
import { isServiceError } from '@/services/serviceError';
import type { Unsubscribe } from '@/services/subscription';
import type { RecordCollections } from '@/store/recordStoreTypes';

import { coalesceRuns } from '../coalesceRuns';
import { createPhotoCleanup } from './photoCleanup';
import { getPhotoPath, type PhotoContext } from './photoContext';
import { createPhotoFiles, type PhotoFiles } from './photoFiles';
import { listPendingUploads, type UploadErrors } from './photoRecords';

const RETRY_DELAY_MS = 60_000;
const SUBJECT_COLLECTIONS = ['stacks', 'fieldPoints'] as const;

interface PhotoQueueState {
  uploadingPhotoId: string | null;
  uploadErrors: UploadErrors;
}

/**
 * Uploads the user's photos one at a time while the device is online. The queue is not stored:
 * it consists of the photo records that have a local file and no `remoteUrl`.
 */
export interface PhotoQueue extends PhotoFiles {
  state: StoreApi<PhotoQueueState>;
  start(): void;
  stop(): void;
  /** Also runs on reconnect, on return to the foreground, and a minute after an outage. */
  retryFailed(): void;
}

/** A pass scans every photo, and of a stack or field point it needs only whether it is deleted. */
function hasQueueInputChanged(current: RecordCollections, previous: RecordCollections): boolean {
  return (
    current.photos !== previous.photos ||
    SUBJECT_COLLECTIONS.some(
      (name) => !shallow(current[name].listDeleted(), previous[name].listDeleted()),
    )
  );
}

export function createPhotoQueue(context: PhotoContext): PhotoQueue {
  const { services, user, teamId, records } = context;
  const cleanup = createPhotoCleanup(context);
  const state = createStore<PhotoQueueState>(() => ({
    uploadingPhotoId: null,
    uploadErrors: new Map(),
  }));
  const processQueue = coalesceRuns(runPass);
  let subscriptions: Unsubscribe[] = [];
  let cancelRetry: CancelTimer | undefined;
  let isStarted = false;
  let isOnline = false;

  function isPaused(): boolean {
    return !isStarted || !isOnline;
  }

  function scheduleRetry(): void {
    cancelRetry?.();
    if (!isPaused()) cancelRetry = services.clock.startTimer(retryFailed, RETRY_DELAY_MS);
  }

  async function uploadPhoto({ id }: Photo): Promise<void> {
    const localPath = getPhotoPath(context, id);
    // Without a file, the photo was taken on another of the user's devices.
    if (!(await services.files.hasFile(localPath))) return;
    if (records.state.getState().photos.get(id)?.deleted) return;
    state.setState({ uploadingPhotoId: id });
    const remoteUrl = await services.photoStore.upload(localPath, `${teamId}/${user.id}/${id}.jpg`);
    if (!isStarted) return;
    if (records.state.getState().photos.get(id)?.deleted) {
      await services.photoStore.remove(remoteUrl);
    } else {
      await records.updateRecord('photos', id, { remoteUrl });
    }
  }

  function recordFailure(photoId: string, error: unknown): void {
    // An upload that was interrupted by going offline stays queued.
    if (isPaused()) return;
    state.setState(({ uploadErrors }) => ({
      uploadErrors: new Map(uploadErrors).set(photoId, getErrorMessage(error)),
    }));
    if (isServiceError(error, 'unreachable')) scheduleRetry();
  }

  async function runPass(): Promise<void> {
    for (const photo of listPendingUploads(records.state.getState(), user.id)) {
      if (isPaused()) return;
      if (state.getState().uploadErrors.has(photo.id)) continue;
      await uploadPhoto(photo).catch((error) => recordFailure(photo.id, error));
      state.setState({ uploadingPhotoId: null });
    }
    if (!isPaused()) await cleanup.removeDeletedPhotos(isPaused).catch(scheduleRetry);
  }

  function retryFailed(): void {
    cancelRetry?.();
    state.setState({ uploadErrors: new Map() });
    void processQueue();
  }

  return {
    ...createPhotoFiles(context),
    state,
    retryFailed,
    start() {
      isStarted = true;
      subscriptions = [
        records.state.subscribe((current, previous) => {
          if (hasQueueInputChanged(current, previous)) void processQueue();
        }),
        services.connectivity.subscribeToNetwork((isNetworkOnline) => {
          isOnline = isNetworkOnline;
          retryFailed();
        }),
        services.connectivity.subscribeToForeground((isForeground) => {
          if (isForeground) retryFailed();
        }),
      ];
    },
    stop() {
      isStarted = false;
      cancelRetry?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
