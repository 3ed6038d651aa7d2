import { CFB } from 'xlsx';

import { addEmphasis } from './cellStyles';
import { HEADING_ROW_NUMBER } from './createSheet';

const SHEET_NAME_PATTERN = /^sheet\d+\.xml$/;
/** The elements that are edited lie within this many bytes of a sheet's start or end. */
const SHEET_EDGE_LENGTH = 600;

function freezeHeadings(sheetStartXml: string): string {
  const pane = `<pane ySplit="${HEADING_ROW_NUMBER}" topLeftCell="A${HEADING_ROW_NUMBER + 1}" activePane="bottomLeft" state="frozen"/>`;
  return sheetStartXml.replace(/(<sheetView [^>]*)\/>/, `$1>${pane}</sheetView>`);
}

function enableFitToPage(sheetStartXml: string): string {
  return sheetStartXml.replace('<dimension', '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>$&');
}

/** Prints on numbered A4 landscape pages that are one sheet wide. */
function addPageSetup(sheetEndXml: string): string {
  const pageSetup = '<pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/>';
  const footer =
    '<headerFooter><oddFooter>&amp;L&amp;A&amp;RPage &amp;P of &amp;N</oddFooter></headerFooter>';
  return sheetEndXml.replace(
    /<pageMargins [^>]*>/,
    `<printOptions gridLines="1"/>$&${pageSetup}${footer}`,
  );
}

/** Applies `edit` to a range of `bytes`, with one character per byte. */
function editBytes(
  bytes: Uint8Array,
  start: number,
  end: number,
  edit: (xml: string) => string,
): Uint8Array {
  const editedXml = edit(String.fromCharCode(...bytes.subarray(start, end)));
  const editedBytes = new Uint8Array(start + editedXml.length + bytes.length - end);
  editedBytes.set(bytes.subarray(0, start));
  editedBytes.set(
    Array.from(editedXml, (character) => character.charCodeAt(0)),
    start,
  );
  editedBytes.set(bytes.subarray(end), start + editedXml.length);
  return editedBytes;
}

/** Decodes only the ends of the sheet: decoding all of it would double the export time on Hermes. */
function formatSheet(bytes: Uint8Array): Uint8Array {
  const withPageSetup = editBytes(
    bytes,
    bytes.length - SHEET_EDGE_LENGTH,
    bytes.length,
    addPageSetup,
  );
  return editBytes(withPageSetup, 0, SHEET_EDGE_LENGTH, (xml) =>
    enableFitToPage(freezeHeadings(xml)),
  );
}

/** `xlsx` names the filter's range with a relative reference, where Excel writes an absolute one. */
function makeFilterRangesAbsolute(workbookXml: string): string {
  return workbookXml.replace(/!([A-Z]+)(\d+):([A-Z]+)(\d+)</g, '!$$$1$$$2:$$$3$$$4<');
}

function formatEntry(name: string, bytes: Uint8Array): Uint8Array {
  if (name === 'styles.xml') return editBytes(bytes, 0, bytes.length, addEmphasis);
  if (name === 'workbook.xml') return editBytes(bytes, 0, bytes.length, makeFilterRangesAbsolute);
  return SHEET_NAME_PATTERN.test(name) ? formatSheet(bytes) : bytes;
}

/** Adds the formatting that the open-source `xlsx` cannot write, and compresses the file. */
export function formatWorkbook(workbookBytes: Uint8Array): Uint8Array {
  const archive = CFB.read(workbookBytes, { type: 'buffer' });
  const entries: { name: string; content?: Uint8Array; size: number }[] = archive.FileIndex;
  for (const entry of entries) {
    if (!entry.content) continue;
    entry.content = formatEntry(entry.name, entry.content);
    entry.size = entry.content.length;
  }
  return CFB.write(archive, { fileType: 'zip', type: 'buffer', compression: true });
}
