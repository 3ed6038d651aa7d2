import { readFile } from 'node:fs/promises';
import path from 'node:path';
import JSZip from 'jszip';

import { MAP_FONTS } from '@/services/mapView';

import { buildFieldPointStyle } from './markerStyle';

const ARCHIVE_PATH = path.join(__dirname, '../../../assets/glyphs/glyphs.zip');

let archive;
beforeAll(async () => {
  archive = await JSZip.loadAsync(await readFile(ARCHIVE_PATH));
});

function getRangeFile(font, codePoint) {
  const start = codePoint - (codePoint % 256);
  return archive.file(`${font}/${start}-${start + 255}.pbf`);
}

test('the text font has a file for every 16-bit range, so that no label can stall a tile', () => {
  const rangeStarts = Array.from({ length: 256 }, (_, index) => index * 256);
  expect(rangeStarts.filter((start) => !getRangeFile(MAP_FONTS.text, start))).toEqual([]);
});

test.each([...'🌲🪵🚜'])('the range of the emoji %s has a file', (emoji) => {
  expect(getRangeFile(MAP_FONTS.text, emoji.codePointAt(0))).not.toBeNull();
});

test.each([...'AğΩЖ'])('the range of “%s” holds glyph bitmaps', async (character) => {
  const bytes = await getRangeFile(MAP_FONTS.text, character.codePointAt(0)).async('uint8array');
  expect(bytes.length).toBeGreaterThan(50_000);
});

test('the icon font has the range of the field point’s flag', () => {
  const { layout } = buildFieldPointStyle([]).layers.at(-1);
  expect(getRangeFile(layout['text-font'][0], layout['text-field'].codePointAt(0))).not.toBeNull();
});
