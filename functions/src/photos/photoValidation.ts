import { LIMITS } from '@/domain/limits';

import { MESSAGES } from '../messages';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Returns the message to show if `bytes` may not be uploaded. */
export function getPhotoError(bytes: Uint8Array): string | undefined {
  if (bytes.length > LIMITS.maxPhotoBytes) return MESSAGES.photoTooLarge;
  const isJpeg = JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return isJpeg ? undefined : MESSAGES.photoNotJpeg;
}
