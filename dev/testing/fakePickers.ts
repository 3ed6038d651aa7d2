import type { ExternalFile, FilePicker } from '@/services/filePicker';
import type { ImagePicker, ImagePickResult, ImageSource } from '@/services/imagePicker';

export interface FakeFilePicker extends FilePicker {
  /** What `pickFile` returns. `null` is a cancelled picker. */
  nextFile: ExternalFile | null;
  /** Simulates "Open with Sterwood". */
  openFile(file: ExternalFile): void;
}

export interface FakeImagePicker extends ImagePicker {
  results: Record<ImageSource, ImagePickResult>;
}

export function createFakeFilePicker(): FakeFilePicker {
  const listeners = new Set<(file: ExternalFile) => void>();
  const picker: FakeFilePicker = {
    nextFile: null,
    pickFile: async () => picker.nextFile,
    openFile: (file) => listeners.forEach((listener) => listener(file)),
    subscribeToOpenedFiles(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return picker;
}

export function createFakeImagePicker(): FakeImagePicker {
  const jpegBytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);
  const results: FakeImagePicker['results'] = {
    camera: { status: 'picked', jpegBytes },
    gallery: { status: 'picked', jpegBytes },
  };
  return { results, pickImage: async (source) => results[source] };
}
