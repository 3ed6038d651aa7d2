import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';

import type { Task } from '../timeSlicer';
import { decodeEntities } from './xmlText';

const SLICE_CHARACTER_COUNT = 8192;
const INVISIBLE_TAGS = new Set(['script', 'style', 'title']);
const LINE_BREAK_TAGS = new Set(
  'br p div li dt dd hr h1 h2 h3 h4 h5 h6 blockquote pre center caption'.split(' '),
);

export interface TableRow {
  cells: string[];
  /** Whether every cell is a `th`. */
  isHeader: boolean;
}

export interface HtmlContent {
  /** Text outside tables, and the rows of tables at any depth, in document order. */
  blocks: (string | TableRow)[];
  imageCount: number;
}

/** Reduces `html` to plain text and table rows. Scripts and styles are dropped. */
export function* extractHtmlContent(html: string): Task<HtmlContent> {
  const collector = new ContentCollector(html);
  // The tokenizer is twice as fast as htmlparser2's `Parser`, and no tree is needed here.
  const tokenizer = new Tokenizer({ decodeEntities: false }, collector);
  for (let start = 0; start < html.length; start += SLICE_CHARACTER_COUNT) {
    if (start > 0) yield;
    tokenizer.write(html.slice(start, start + SLICE_CHARACTER_COUNT));
  }
  tokenizer.end();
  return collector.content;
}

class ContentCollector implements TokenizerCallbacks {
  readonly content: HtmlContent = { blocks: [], imageCount: 0 };
  private readonly html: string;
  /** The text since the last cell or row boundary, with entities still encoded. */
  private text = '';
  private row: TableRow | null = null;
  private isInCell = false;
  private isInvisible = false;
  private tagName = '';
  private isInHref = false;
  private href = '';

  constructor(html: string) {
    this.html = html;
  }

  ontext(start: number, end: number): void {
    if (!this.isInvisible) this.text += this.html.slice(start, end);
  }

  onopentagname(start: number, end: number): void {
    const name = this.html.slice(start, end).toLowerCase();
    this.tagName = name;
    if (name === 'td' || name === 'th') {
      this.flushText();
      this.row ??= { cells: [], isHeader: true };
      this.row.isHeader &&= name === 'th';
      this.isInCell = true;
    } else if (name === 'tr' || name === 'table') this.flushRow();
    else if (name === 'img') this.content.imageCount++;
    else if (LINE_BREAK_TAGS.has(name)) this.text += '\n';
    else if (INVISIBLE_TAGS.has(name)) this.isInvisible = true;
  }

  onclosetag(start: number, end: number): void {
    const name = this.html.slice(start, end).toLowerCase();
    this.isInvisible = false;
    if (name === 'td' || name === 'th') this.flushText();
    else if (name === 'tr' || name === 'table') this.flushRow();
    else if (name === 'a') this.appendLinkAddress();
    else if (LINE_BREAK_TAGS.has(name)) this.text += '\n';
  }

  onattribname(start: number, end: number): void {
    this.isInHref = this.tagName === 'a' && this.html.slice(start, end).toLowerCase() === 'href';
  }

  onattribdata(start: number, end: number): void {
    if (this.isInHref) this.href += this.html.slice(start, end);
  }

  onend(): void {
    this.flushRow();
  }

  onattribend(): void {}
  onattribentity(): void {}
  oncdata(): void {}
  oncomment(): void {}
  ondeclaration(): void {}
  onopentagend(): void {}
  onprocessinginstruction(): void {}
  onselfclosingtag(): void {}
  ontextentity(): void {}

  private appendLinkAddress(): void {
    const isWebAddress = this.href.startsWith('http');
    if (isWebAddress && !this.text.endsWith(this.href)) this.text += ` (${this.href})`;
    this.href = '';
  }

  private flushText(): void {
    const text = decodeEntities(this.text).trim();
    if (this.isInCell) this.row!.cells.push(text);
    else if (text !== '') this.content.blocks.push(text);
    this.text = '';
    this.isInCell = false;
  }

  private flushRow(): void {
    this.flushText();
    if (this.row !== null) this.content.blocks.push(this.row);
    this.row = null;
  }
}
