import type { ByteWriter } from '@/services/fileStorage';

import { concatenateBytes } from '../byteArrays';

const ENCODE_CHARACTER_COUNT = 16_384;
const APPEND_BYTE_COUNT = 256 * 1024;

const encoder = new TextEncoder();

/** Buffers synchronous writes, so that the file is appended to in few large pieces. */
export class OutputFile {
  private readonly writer: ByteWriter;
  private pendingText = '';
  private pendingChunks: Uint8Array[] = [];
  private byteCount = 0;
  private appendedByteCount = 0;

  constructor(writer: ByteWriter) {
    this.writer = writer;
  }

  writeText(text: string): void {
    this.pendingText += text;
    if (this.pendingText.length >= ENCODE_CHARACTER_COUNT) this.encodePendingText();
  }

  writeBytes(bytes: Uint8Array): void {
    this.pendingChunks.push(bytes);
    this.byteCount += bytes.length;
  }

  /** Returns the offset of the next byte to be written. */
  getOffset(): number {
    this.encodePendingText();
    return this.byteCount;
  }

  isBufferFull(): boolean {
    return this.byteCount - this.appendedByteCount >= APPEND_BYTE_COUNT;
  }

  async flushBuffer(): Promise<void> {
    this.encodePendingText();
    const bytes = concatenateBytes(this.pendingChunks);
    this.pendingChunks = [];
    this.appendedByteCount = this.byteCount;
    await this.writer.append(bytes);
  }

  private encodePendingText(): void {
    if (this.pendingText === '') return;
    this.writeBytes(encoder.encode(this.pendingText));
    this.pendingText = '';
  }
}
