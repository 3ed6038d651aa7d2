import { FileMode, type File } from 'expo-file-system';

import type { ByteReader } from '../fileStorage';

/** Reads a `file://` URI in ranges. */
export function openFileReader(file: File): ByteReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

/**
 * Reads an Android `content://` URI into memory. `File.open` rejects the providers of e-mail and
 * messaging apps, and `File.copy` takes its length from the descriptor, which is 0 for a pipe.
 */
export async function openContentReader(file: File): Promise<ByteReader> {
  const bytes = await file.bytes();
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close() {},
  };
}
