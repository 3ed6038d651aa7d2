import type { ExternalFile } from '@/services/filePicker';

/** Returns a picked file whose content is in memory. A string is encoded as UTF-8. */
export function createExternalFile(name: string, content: Uint8Array | string): ExternalFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: bytes.length,
    openReader: async () => ({
      size: bytes.length,
      read: async (offset, length) => bytes.subarray(offset, offset + length),
      close: () => {},
    }),
  };
}
