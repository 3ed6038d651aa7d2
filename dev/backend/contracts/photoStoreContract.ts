import { beforeAll, describe, expect, test } from '@jest/globals';

import { LIMITS } from '@/domain/limits';

import {
  createJpegBytes,
  createRemotePath,
  downloadBytes,
  uploadBytes,
  type PhotoDevice,
} from '../testing/samplePhotos';

interface Uploader {
  device: PhotoDevice;
  teamId: string;
  uploaderId: string;
}

export function describePhotoStoreContract(createUploader: () => Promise<Uploader>): void {
  describe('PhotoStore', () => {
    let device: PhotoDevice;
    let createPath: () => string;

    beforeAll(async () => {
      const uploader = await createUploader();
      device = uploader.device;
      createPath = () => createRemotePath(uploader.teamId, uploader.uploaderId);
    });

    test.each([1000, 900_000, 900_001, LIMITS.maxPhotoBytes])(
      'returns the %d uploaded bytes',
      async (byteCount) => {
        const bytes = createJpegBytes(byteCount);

        const url = await uploadBytes(device, createPath(), bytes);

        expect((await downloadBytes(device, url)).equals(bytes)).toBe(true);
      },
    );

    test('refuses a photo above the size limit', async () => {
      const bytes = createJpegBytes(LIMITS.maxPhotoBytes + 1);

      await expect(uploadBytes(device, createPath(), bytes)).rejects.toMatchObject({
        kind: 'failed',
        message: 'A photo can be at most 4 MB.',
      });
    });

    test.each([
      ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex')],
      ['an empty file', Buffer.alloc(0)],
    ])('refuses %s', async (_description, bytes) => {
      await expect(uploadBytes(device, createPath(), bytes)).rejects.toMatchObject({
        kind: 'failed',
        message: 'Only JPEG photos can be uploaded.',
      });
    });

    test.each(['photo.jpg', '../a/b.jpg', 'a/b/c.png', 'a/b/c/d.jpg'])(
      'refuses the remote path %s',
      async (remotePath) => {
        await expect(uploadBytes(device, remotePath, createJpegBytes())).rejects.toMatchObject({
          kind: 'failed',
        });
      },
    );

    test('returns the same URL for a repeated upload', async () => {
      const remotePath = createPath();
      const bytes = createJpegBytes();
      const url = await uploadBytes(device, remotePath, bytes);

      expect(await uploadBytes(device, remotePath, bytes)).toBe(url);
    });

    test('keeps the first bytes when different ones are uploaded to the same path', async () => {
      const remotePath = createPath();
      const bytes = createJpegBytes();
      const url = await uploadBytes(device, remotePath, bytes);

      await expect(uploadBytes(device, remotePath, createJpegBytes(1_000_000))).rejects.toThrow(
        'An uploaded photo cannot be replaced.',
      );
      expect((await downloadBytes(device, url)).equals(bytes)).toBe(true);
    });

    test('fails to get a removed photo', async () => {
      const url = await uploadBytes(device, createPath(), createJpegBytes(1_000_000));

      await device.photoStore.remove(url);

      await expect(device.photoStore.get(url)).rejects.toMatchObject({
        kind: 'failed',
        message: 'This photo is no longer on the server.',
      });
    });

    test('accepts a repeated removal', async () => {
      const url = await uploadBytes(device, createPath(), createJpegBytes());
      await device.photoStore.remove(url);

      await expect(device.photoStore.remove(url)).resolves.toBeUndefined();
    });

    test.each(['get', 'remove'] as const)(
      'refuses to %s a URL that it did not issue',
      async (method) => {
        await expect(
          device.photoStore[method](`unknown://photos/${createPath()}`),
        ).rejects.toMatchObject({ kind: 'failed' });
      },
    );
  });
}
