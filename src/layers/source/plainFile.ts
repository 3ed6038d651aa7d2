import type { ByteReader } from '@/services/fileStorage';

import type { ReadMeter } from './readMeter';
import type { ReadChunk, SourceFile } from './sourceFile';

const READ_BYTE_COUNT = 128 * 1024;

/** Wraps a KML file that is not in an archive, and so has no files to link to. */
export function openPlainFile(name: string, reader: ByteReader, meter: ReadMeter): SourceFile {
  meter.addExpectedBytes(reader.size);

  function openStream(): ReadChunk {
    let offset = 0;
    return meter.measureStream(async () => {
      if (offset >= reader.size) return null;
      const chunk = await reader.read(offset, READ_BYTE_COUNT);
      offset += READ_BYTE_COUNT;
      return chunk;
    });
  }

  return { name, openStream, findLinkedFile: () => undefined };
}
