import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImagePicker, ImagePickResult } from '../imagePicker';

const JPEG_QUALITY = 0.8;
/** Quality 1 skips the picker's own compression, which would be a second lossy pass. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

async function renderImage(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Measures the decoded image, since the picker's size can be 0 or ignore the EXIF rotation. */
async function renderScaledImage(uri: string, maxEdgePx: number): Promise<ImageRef> {
  const image = await renderImage(uri);
  const { width, height } = image;
  if (Math.max(width, height) <= maxEdgePx) return image;
  try {
    return await renderImage(image, width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
  } finally {
    image.release();
  }
}

async function encodeJpeg(image: ImageRef): Promise<Uint8Array> {
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  } finally {
    image.release();
  }
}

async function toPickResult(
  { assets }: ImagePickerResult,
  maxEdgePx: number,
): Promise<ImagePickResult> {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const jpegBytes = await encodeJpeg(await renderScaledImage(asset.uri, maxEdgePx));
  return { status: 'picked', jpegBytes };
}

function isPermissionRejection(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function takePhoto(maxEdgePx: number): Promise<ImagePickResult> {
  const { granted, canAskAgain } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied', canAskAgain };
  try {
    return await toPickResult(await launchCameraAsync(PICKER_OPTIONS), maxEdgePx);
  } catch (error) {
    // Up to Android 9, `launchCameraAsync` also asks for the storage permission.
    if (isPermissionRejection(error)) return { status: 'denied', canAskAgain: false };
    throw error;
  }
}

export const deviceImagePicker: ImagePicker = {
  async pickImage(source, maxEdgePx) {
    if (source === 'camera') return takePhoto(maxEdgePx);
    // The system photo picker needs no permission on either platform.
    return toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS), maxEdgePx);
  },
};
