import { randomBytes, randomUUID } from 'node:crypto';

import type { FileStorage } from '@/services/fileStorage';
import type { PhotoStore } from '@/services/photoStore';

export interface PhotoDevice {
  photoStore: PhotoStore;
  files: FileStorage;
}

/** Returns random bytes that start with the JPEG signature. */
export function createJpegBytes(byteCount = 1000): Buffer {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
}

export function createRemotePath(teamId: string, uploaderId: string): string {
  return `${teamId}/${uploaderId}/${randomUUID()}.jpg`;
}

/** Saves `bytes` on `device`, uploads them and returns the remote URL. */
export async function uploadBytes(
  device: PhotoDevice,
  remotePath: string,
  bytes: Uint8Array,
): Promise<string> {
  const localPath = `photos/${randomUUID()}.jpg`;
  await device.files.writeFile(localPath, bytes);
  return device.photoStore.upload(localPath, remotePath);
}

/** Returns the bytes at `url` as a `Buffer`. */
export async function downloadBytes(device: PhotoDevice, url: string): Promise<Buffer> {
  return Buffer.from(await device.photoStore.get(url));
}
