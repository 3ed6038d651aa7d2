export type ImageSource = 'camera' | 'gallery';

export type ImagePickResult =
  | { status: 'picked'; jpegBytes: Uint8Array }
  | { status: 'cancelled' }
  | { status: 'denied'; canAskAgain: boolean };

export interface ImagePicker {
  /** A picked image is scaled down to `maxEdgePx` on its long edge, and never enlarged. */
  pickImage(source: ImageSource, maxEdgePx: number): Promise<ImagePickResult>;
}
