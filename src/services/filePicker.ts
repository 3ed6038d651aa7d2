import type { ByteReader } from './fileStorage';
import type { Unsubscribe } from './subscription';

export interface ExternalFile {
  name: string;
  size: number;
  openReader(): Promise<ByteReader>;
}

export interface FilePicker {
  /** Returns `null` if the user cancels. */
  pickFile(): Promise<ExternalFile | null>;
  /** Reports each "Open with Sterwood" file once, including the one that launched the app. */
  subscribeToOpenedFiles(listener: (file: ExternalFile) => void): Unsubscribe;
}
