import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { ImportRejection } from '../importRejection';
import type { ReadChunk } from '../source/sourceFile';
import type { TimeSlicer } from '../timeSlicer';
import { KmlParser, type KmlEvent } from './kmlParser';

const SLICE_BYTE_COUNT = 8192;
/** Covers the XML declaration. Further on, a `meta` tag in a description would override it. */
const SNIFFED_BYTE_COUNT = 100;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Decodes and parses a KML stream, and waits for `onEvents` before it reads on. */
export async function readKmlEvents(
  readChunk: ReadChunk,
  slicer: TimeSlicer,
  onEvents: (events: KmlEvent[]) => Promise<void>,
): Promise<{ hasUnreadableLetters: boolean }> {
  const parser = new KmlParser();
  let decodeChunk: ((bytes: Uint8Array) => string) | undefined;
  let hasUnreadableLetters = false;
  for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) {
    decodeChunk ??= createDecoder(chunk);
    for (let start = 0; start < chunk.length; start += SLICE_BYTE_COUNT) {
      await slicer.yieldIfDue();
      const text = decodeChunk(chunk.subarray(start, start + SLICE_BYTE_COUNT));
      hasUnreadableLetters ||= text.includes(REPLACEMENT_CHARACTER);
      await onEvents(parser.parseChunk(text));
    }
  }
  parser.assertComplete();
  return { hasUnreadableLetters };
}

function createDecoder(firstChunk: Uint8Array): (bytes: Uint8Array) => string {
  const encoding = getEncoding(firstChunk, {
    defaultEncoding: 'utf-8',
    maxBytes: SNIFFED_BYTE_COUNT,
  });
  try {
    const decoder = new TextDecoder(encoding);
    return (bytes) => decoder.decode(bytes, { stream: true });
  } catch (error) {
    throw new ImportRejection('unsupportedEncoding', { cause: error });
  }
}
