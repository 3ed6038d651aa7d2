export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
  bytes: Uint8Array;
}

export interface SharingService {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
