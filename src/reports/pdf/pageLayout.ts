/**
 * Page geometry in CSS pixels. The page has a fixed width, so that iOS scales it like Android.
 * iOS ignores `@page` margins, so each page has padding instead.
 */
const PAGE_HEIGHT = 1122;
const BOTTOM_MARGIN = 64;

const LAST_LATIN_CHARACTER = '\u024f';

export const PAGE_WIDTH = 793;
export const PAGE_MARGIN = 44;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
/** The bottom margin is empty space, so a page that is a few lines too long still fits. */
export const CONTENT_HEIGHT = PAGE_HEIGHT - PAGE_MARGIN - BOTTOM_MARGIN;
export const FONT_SIZE = 11;
export const LINE_HEIGHT = 14;
export const CELL_PADDING = 4;

/** A fragment of a page, with its estimated height. */
export interface Block {
  html: string;
  height: number;
}

export function joinBlocks(blocks: readonly Block[]): Block {
  return {
    html: blocks.map(({ html }) => html).join(''),
    height: blocks.reduce((total, { height }) => total + height, 0),
  };
}

/** Returns a fraction of the font size that Helvetica, Arial and Roboto do not exceed by much. */
function estimateCharacterWidth(character: string): number {
  if (' .,:;ijlıIİ'.includes(character)) return 0.28;
  if ('frt-()'.includes(character)) return 0.35;
  if ('mwM%'.includes(character)) return 0.88;
  if ('W@ÆæŒœ'.includes(character)) return 1;
  if (character > LAST_LATIN_CHARACTER) return character.length > 1 ? 1.4 : 1;
  return character === character.toLowerCase() ? 0.57 : 0.74;
}

function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += estimateCharacterWidth(character);
  return width * FONT_SIZE;
}

/** Returns the number of lines that `text` takes when it wraps at `maxWidth`, erring high. */
export function estimateLineCount(text: string, maxWidth: number): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(/\s+/)) {
    const wordWidth = estimateTextWidth(lineWidth === 0 ? word : ` ${word}`);
    if (lineWidth + wordWidth <= maxWidth) {
      lineWidth += wordWidth;
      continue;
    }
    if (lineWidth > 0) lineCount += 1;
    lineWidth = 0;
    for (const character of word) {
      const characterWidth = estimateTextWidth(character);
      if (lineWidth + characterWidth > maxWidth) {
        lineCount += 1;
        lineWidth = 0;
      }
      lineWidth += characterWidth;
    }
  }
  return lineCount;
}
