import type { LocalRecord, Photo, Stack } from '@/domain/records';
import { getPhotoDirectory } from '@/sync/photos/photoContext';
import { createJpegBytes } from '@dev/backend/testing/samplePhotos';

import type { SyncDevice } from './syncDevice';
import { createSyncTeam, type SyncTeam } from './syncTeam';

/** A stack's deletion, its photos' deletions and their clean-up each take a round. */
const SYNC_ROUND_COUNT = 3;

interface PhotoTeam extends SyncTeam {
  ownerDevice: SyncDevice;
  memberDevice: SyncDevice;
  /** The owner's stack, which both devices have. */
  stack: Stack;
  /** Brings both devices online and resolves when their records and photos have settled. */
  syncAll(): Promise<void>;
}

export async function createPhotoTeam(): Promise<PhotoTeam> {
  const team = createSyncTeam();
  const ownerDevice = await team.startDevice(team.owner);
  const memberDevice = await team.startDevice(team.member);

  async function syncAll(): Promise<void> {
    for (let roundIndex = 0; roundIndex < SYNC_ROUND_COUNT; roundIndex += 1) {
      for (const device of [memberDevice, ownerDevice]) {
        await device.syncOnline();
        await team.clock.advance(0);
      }
    }
  }

  const stack = await ownerDevice.createStack();
  await syncAll();
  return { ...team, ownerDevice, memberDevice, stack, syncAll };
}

export function takePhoto(
  device: SyncDevice,
  stack: Stack,
  jpegBytes: Uint8Array = createJpegBytes(),
): Promise<Photo> {
  const subject = { recordType: 'stack', recordId: stack.id } as const;
  return device.session.photos.addPhoto({ ...subject, jpegBytes, position: null });
}

/** Returns a deleted photo too. */
export function getStoredPhoto(device: SyncDevice, id: string): LocalRecord<'photos'> | undefined {
  return device.session.records.state.getState().photos.get(id);
}

export async function listPhotoFiles({ session, services }: SyncDevice): Promise<string[]> {
  const fileNames = await services.files.listDirectory(getPhotoDirectory({ ...session, services }));
  return fileNames.filter((name) => name.endsWith('.jpg'));
}
