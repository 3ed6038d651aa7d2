import { LIMITS } from './limits';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Returns the message to show if `bytes` may not be uploaded. */
export function getPhotoError(bytes: Uint8Array): string | undefined {
  if (bytes.length > LIMITS.maxPhotoBytes) {
    return `A photo can be at most ${LIMITS.maxPhotoBytes / 1024 / 1024} MB.`;
  }
  const isJpeg = JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return isJpeg ? undefined : 'Only JPEG photos can be uploaded.';
}
