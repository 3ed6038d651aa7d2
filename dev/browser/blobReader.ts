import type { ByteReader } from '@/services/fileStorage';

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBlobReader(blob: Blob): ByteReader {
  return {
    size: blob.size,
    read: (offset, length) => readBlobBytes(blob.slice(offset, offset + length)),
    close() {},
  };
}
