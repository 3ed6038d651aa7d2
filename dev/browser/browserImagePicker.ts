import type { ImagePicker } from '@/services/imagePicker';

import { readBlobBytes } from './blobReader';
import { openFileDialog } from './openFileDialog';
import { simulatedDevice } from './simulatedDevice';

const JPEG_QUALITY = 0.8;

async function resizeToJpeg(file: File, maxEdgePx: number): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return readBlobBytes(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

/** The file dialog stands in for both the camera and the gallery. */
export const browserImagePicker: ImagePicker = {
  async pickImage(source, maxEdgePx) {
    if (source === 'camera' && !simulatedDevice.getState().isCameraAllowed) {
      return { status: 'denied', canAskAgain: false };
    }
    const file = await openFileDialog('image/*');
    if (!file) return { status: 'cancelled' };
    return { status: 'picked', jpegBytes: await resizeToJpeg(file, maxEdgePx) };
  },
};
