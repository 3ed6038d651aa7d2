import { IMPORT_LIMITS } from '../importLimits';
import { ImportRejection } from '../importRejection';
import type { ReadChunk } from './sourceFile';

/** Counts uncompressed bytes, for the progress and for the limit on inflated content. */
export class ReadMeter {
  private expectedByteCount = 0;
  private readByteCount = 0;

  addExpectedBytes(byteCount: number): void {
    this.expectedByteCount += byteCount;
    assertWithinLimit(this.expectedByteCount);
  }

  /** The bytes are checked again as they arrive, since an archive can understate its sizes. */
  measureStream(readChunk: ReadChunk): ReadChunk {
    return async () => {
      const chunk = await readChunk();
      this.readByteCount += chunk?.length ?? 0;
      assertWithinLimit(this.readByteCount);
      return chunk;
    };
  }

  getFraction(): number {
    return Math.min(this.readByteCount / Math.max(this.expectedByteCount, 1), 1);
  }
}

function assertWithinLimit(byteCount: number): void {
  if (byteCount > IMPORT_LIMITS.maxInflatedBytes) throw new ImportRejection('contentTooLarge');
}
