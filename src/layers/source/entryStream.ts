import { buf as updateCrc32 } from 'crc-32';
import type JSZip from 'jszip';

import { ImportRejection } from '../importRejection';
import type { ReadChunk } from './sourceFile';

/** The members of a loaded entry that jszip's type declarations leave out. */
export interface ZipEntry extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  /** The values of the archive's directory. jszip drops them for an empty entry. */
  _data: { uncompressedSize?: number; crc32?: number };
}

export function getDeclaredSize(entry: ZipEntry): number {
  return entry._data.uncompressedSize ?? 0;
}

/**
 * Inflates `entry` only as fast as it is read. jszip's own checksum option inflates the whole
 * archive in one block, so the checksum is verified here.
 */
export function openEntryStream(entry: ZipEntry): ReadChunk {
  const chunks: Uint8Array[] = [];
  let status: 'open' | 'ended' | 'failed' = 'open';
  let checksum = 0;
  let notifyReader = (): void => {};

  const stream = entry.internalStream('uint8array');
  stream.on('data', (chunk) => {
    chunks.push(chunk);
    stream.pause();
    notifyReader();
  });
  stream.on('end', () => {
    if (status === 'open') status = 'ended';
    notifyReader();
  });
  stream.on('error', () => {
    status = 'failed';
    notifyReader();
  });

  return async function readChunk() {
    while (chunks.length === 0 && status === 'open') {
      await new Promise<void>((resolve) => {
        notifyReader = resolve;
        stream.resume();
      });
    }
    const chunk = chunks.shift();
    if (chunk !== undefined) {
      checksum = updateCrc32(chunk, checksum);
      return chunk;
    }
    if (status === 'failed' || checksum !== (entry._data.crc32 ?? 0)) {
      throw new ImportRejection('damaged');
    }
    return null;
  };
}
