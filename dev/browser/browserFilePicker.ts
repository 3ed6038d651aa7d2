import type { ExternalFile, FilePicker } from '@/services/filePicker';

import { createBlobReader } from './blobReader';
import { openFileDialog } from './openFileDialog';

function toExternalFile(file: File): ExternalFile {
  return { name: file.name, size: file.size, openReader: async () => createBlobReader(file) };
}

/** Dropping a file on the page stands in for "Open with Sterwood". */
export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await openFileDialog();
    return file && toExternalFile(file);
  },
  subscribeToOpenedFiles(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    window.addEventListener('dragover', (event) => event.preventDefault(), options);
    window.addEventListener(
      'drop',
      (event) => {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (file) listener(toExternalFile(file));
      },
      options,
    );
    return () => subscription.abort();
  },
};
