import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { REPLACEMENT_CHARACTER } from '../byteArrays';
import type { ReadChunk } from '../source/sourceFile';
import type { TimeSlicer } from '../timeSlicer';
import { KmlParser, type KmlEvent } from './kmlParser';

const SLICE_BYTE_COUNT = 8192;
/** Covers the XML declaration. Further on, a `meta` tag in a description would override it. */
const SNIFFED_BYTE_COUNT = 100;

/** Decodes and parses a KML stream, and waits for `onEvents` before it reads on. */
export async function readKmlEvents(
  readChunk: ReadChunk,
  slicer: TimeSlicer,
  onEvents: (events: KmlEvent[]) => Promise<void>,
): Promise<{ hasUnreadableLetters: boolean }> {
  const parser = new KmlParser();
  let decoder: TextDecoder | undefined;
  let hasUnreadableLetters = false;
  for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) {
    decoder ??= createDecoder(chunk);
    for (let start = 0; start < chunk.length; start += SLICE_BYTE_COUNT) {
      await slicer.yieldIfDue();
      const text = decoder.decode(chunk.subarray(start, start + SLICE_BYTE_COUNT), {
        stream: true,
      });
      hasUnreadableLetters ||= text.includes(REPLACEMENT_CHARACTER);
      await onEvents(parser.parseChunk(text));
    }
  }
  parser.assertComplete();
  return { hasUnreadableLetters };
}

function createDecoder(firstChunk: Uint8Array): TextDecoder {
  return new TextDecoder(
    getEncoding(firstChunk, { defaultEncoding: 'utf-8', maxBytes: SNIFFED_BYTE_COUNT }),
  );
}
