import type { FeatureAttribute } from '../layerTypes';
import type { Task } from '../timeSlicer';
import { extractHtmlContent, type HtmlContent, type TableRow } from './htmlContent';

/** "Species: Beech" or "AREA = 4.2", as My Maps, MapInfo and Global Mapper list attributes. */
const ATTRIBUTE_LINE = /^([^:=]{1,40}?) ?[:=](?: (.*))?$/;
const MIN_ATTRIBUTE_LINE_COUNT = 2;
const HTML_MARKUP = /<\/[a-z]+\d?>|<(br|img)\b/i;

interface Description {
  attributes: FeatureAttribute[];
  lines: string[];
  imageCount: number;
}

/** Splits an HTML or plain-text description into attributes and the remaining lines of text. */
export function* parseDescription(html: string): Task<Description> {
  const { blocks, imageCount } = yield* extractHtmlContent(html);
  const attributes: FeatureAttribute[] = [];
  const lines: string[] = [];
  for (let index = 0; index < blocks.length; index++) {
    const block = blocks[index]!;
    if (typeof block === 'string') {
      appendLines(lines, block);
    } else if (isSingleRecordTable(blocks, index)) {
      const values = (blocks[++index] as TableRow).cells;
      block.cells.forEach((name, column) => attributes.push(toAttribute(name, values[column]!)));
    } else if (block.cells.length === 2 && block.cells[0] !== '') {
      // A header such as "Field name | Field value" describes the table, not the feature.
      if (!isColumnHeader(blocks, index))
        attributes.push(toAttribute(block.cells[0]!, block.cells[1]!));
    } else {
      appendLines(lines, block.cells.filter((cell) => cell !== '').join(' · '));
    }
  }
  return { attributes, lines: moveAttributeLines(lines, attributes), imageCount };
}

export function containsHtml(text: string): boolean {
  return text.includes('<') && HTML_MARKUP.test(text);
}

export function* convertHtmlToLine(html: string): Task<{ line: string; imageCount: number }> {
  const { blocks, imageCount } = yield* extractHtmlContent(html);
  const parts = blocks.map((block) => (typeof block === 'string' ? block : block.cells.join(' ')));
  return { line: joinLines(parts.join(' ')), imageCount };
}

/** Returns `text` as one line, without the HTML that some exporters put in names and titles. */
export function* toPlainLine(text: string): Task<string> {
  return containsHtml(text) ? (yield* convertHtmlToLine(text)).line : joinLines(text);
}

/** Whether the row `blocks[index]` heads a table. Some exporters use `th` for data as well. */
function isColumnHeader(blocks: HtmlContent['blocks'], index: number): boolean {
  if (!(blocks[index] as TableRow).isHeader) return false;
  const nextBlock = blocks[index + 1];
  return typeof nextBlock === 'object' && !nextBlock.isHeader;
}

/** Whether `blocks[index]` is a row of field names above a single row of values. */
function isSingleRecordTable(blocks: HtmlContent['blocks'], index: number): boolean {
  const header = blocks[index] as TableRow;
  if (!header.isHeader || header.cells.length < 3) return false;
  const isValueRow = (block?: string | TableRow): boolean =>
    typeof block === 'object' && !block.isHeader && block.cells.length === header.cells.length;
  return isValueRow(blocks[index + 1]) && !isValueRow(blocks[index + 2]);
}

function toAttribute(name: string, value: string): FeatureAttribute {
  return {
    name: joinLines(name.endsWith(':') ? name.slice(0, -1).trim() : name),
    // ArcGIS writes this for a field without a value.
    value: value === '<Null>' ? '' : joinLines(value),
  };
}

function joinLines(text: string): string {
  return text.includes('\n') ? text.replace(/\s+/g, ' ') : text;
}

function appendLines(lines: string[], text: string): void {
  for (const line of text.split('\n')) {
    const trimmedLine = line.trim();
    if (trimmedLine !== '') lines.push(trimmedLine);
  }
}

/** Appends the "name: value" lines to `attributes`, and returns the other lines. */
function moveAttributeLines(lines: string[], attributes: FeatureAttribute[]): string[] {
  if (lines.length < MIN_ATTRIBUTE_LINE_COUNT) return lines;
  const matches = lines.map((line) => ATTRIBUTE_LINE.exec(line));
  const attributeMatches = matches.filter((match) => match !== null);
  if (attributeMatches.length < MIN_ATTRIBUTE_LINE_COUNT) return lines;
  for (const match of attributeMatches) attributes.push(toAttribute(match[1]!, match[2] ?? ''));
  return lines.filter((_, index) => matches[index] === null);
}
