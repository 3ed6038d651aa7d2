import { decodeHTMLStrict } from 'entities/decode';
import { Parser } from 'htmlparser2';

import { IMPORT_LIMITS } from '../importLimits';
import { ImportRejection, type RejectionReason } from '../importRejection';
import type { XmlElement } from './xmlElement';

const CONTAINERS = new Set(['kml', 'Document', 'Folder']);
const FEATURES = new Set(['Placemark', 'GroundOverlay', 'NetworkLink']);
const FOREIGN_ROOTS = new Map<string, RejectionReason>([
  ['gpx', 'gpxFile'],
  ['html', 'webPage'],
]);
/** Unclosed tags such as `<br>` nest, so markup in a description has a higher depth limit. */
const MAX_MARKUP_DEPTH = 10_000;

export type KmlEvent =
  | { type: 'containerStart'; name: string }
  | { type: 'containerEnd' }
  /** A complete feature, or any other complete child of a container. */
  | { type: 'element'; element: XmlElement };

/**
 * Splits KML text, given in chunks of any size, into small element trees. Containers keep no
 * children, so memory use depends on the largest placemark and not on the document.
 */
export class KmlParser {
  private events: KmlEvent[] = [];
  private readonly openElements: XmlElement[] = [];
  /** The number of open containers, which are the first of `openElements`. */
  private containerDepth = 0;
  /** Text whose entities are not decoded yet, because one may span two chunks. */
  private undecodedText = '';
  private isInCdata = false;
  /** The number of open HTML tags inside a description that is not wrapped in CDATA. */
  private markupDepth = 0;
  private hasClosedRoot = false;
  private bufferedCharacterCount = 0;
  private bufferedElementCount = 0;

  // With `decodeEntities` off, htmlparser2 skips over text with a native `indexOf`.
  private readonly parser = new Parser(
    {
      onopentag: (name, attributes) => this.openElement(name, attributes),
      onclosetag: (name, isImplied) => this.closeElement(name, isImplied),
      ontext: (text) => this.addText(text),
      oncdatastart: () => {
        this.flushText();
        this.isInCdata = true;
      },
      oncdataend: () => {
        this.isInCdata = false;
      },
    },
    { xmlMode: true, decodeEntities: false, detachStrings: false },
  );

  /** Returns the events that `text` completes. */
  parseChunk(text: string): KmlEvent[] {
    this.bufferedCharacterCount += text.length;
    this.parser.write(text);
    if (
      this.bufferedCharacterCount > IMPORT_LIMITS.maxPlacemarkCharacters ||
      this.bufferedElementCount > IMPORT_LIMITS.maxPlacemarkElements
    ) {
      throw new ImportRejection('placemarkTooLarge');
    }
    const { events } = this;
    this.events = [];
    return events;
  }

  /** Throws unless the text so far is a whole document. Junk after the root is tolerated. */
  assertComplete(): void {
    const isCutOff = this.openElements.some(
      ({ name }) => !this.hasClosedRoot || (name !== 'kml' && isStructural(name)),
    );
    if (isCutOff) throw new ImportRejection('damaged');
    if (!this.hasClosedRoot) throw new ImportRejection('notKml');
  }

  private getCurrentElement(): XmlElement | undefined {
    return this.openElements[this.openElements.length - 1];
  }

  private isAtContainerLevel(): boolean {
    return this.openElements.length === this.containerDepth;
  }

  private openElement(qualifiedName: string, attributes: Record<string, string>): void {
    this.flushText();
    const parent = this.getCurrentElement();
    if (parent?.name === 'description') {
      if (++this.markupDepth > MAX_MARKUP_DEPTH) throw new ImportRejection('nestedTooDeeply');
      const href = attributes.href === undefined ? '' : ` href="${attributes.href}"`;
      parent.text += `<${qualifiedName}${href}>`;
      return;
    }

    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (parent === undefined && !this.hasClosedRoot && !isStructural(name)) {
      throw new ImportRejection(FOREIGN_ROOTS.get(name.toLowerCase()) ?? 'notKml');
    }
    if (this.openElements.length === IMPORT_LIMITS.maxNestingDepth) {
      throw new ImportRejection('nestedTooDeeply');
    }
    for (const key in attributes) attributes[key] = decodeEntities(attributes[key]!);
    if (this.isAtContainerLevel() && CONTAINERS.has(name)) {
      this.containerDepth++;
      this.events.push({ type: 'containerStart', name });
    }
    this.openElements.push({ name, attributes, children: [], text: '' });
  }

  private closeElement(qualifiedName: string, isImplied: boolean): void {
    this.flushText();
    if (this.markupDepth > 0) {
      this.markupDepth--;
      if (!isImplied) this.getCurrentElement()!.text += `</${qualifiedName}>`;
      return;
    }

    const isContainer = this.isAtContainerLevel();
    const element = this.openElements.pop()!;
    const parent = this.getCurrentElement();
    if (parent === undefined) this.hasClosedRoot = true;
    if (isContainer) {
      this.containerDepth--;
      this.events.push({ type: 'containerEnd' });
    } else if (parent === undefined || this.isAtContainerLevel()) {
      this.events.push({ type: 'element', element });
      this.bufferedCharacterCount = 0;
      this.bufferedElementCount = 0;
    } else if (FEATURES.has(element.name)) {
      // The feature is inside an unknown wrapper, or follows a placemark that lacks its end tag.
      this.events.push({ type: 'element', element });
    } else if (parent.name === 'Track') {
      // A track has several elements per position. Only the positions are kept, as one text.
      if (element.name === 'coord') parent.text += ` ${toCoordinateTuple(element.text)}`;
    } else {
      parent.children.push(element);
      this.bufferedElementCount++;
    }
  }

  private addText(text: string): void {
    // Text between features is not kept.
    if (this.isAtContainerLevel()) this.bufferedCharacterCount = 0;
    else if (this.isInCdata) this.getCurrentElement()!.text += text;
    else this.undecodedText += text;
  }

  private flushText(): void {
    if (this.undecodedText === '') return;
    this.getCurrentElement()!.text += decodeEntities(this.undecodedText);
    this.undecodedText = '';
  }
}

function isStructural(name: string): boolean {
  return CONTAINERS.has(name) || FEATURES.has(name);
}

/** Decodes XML entities and the HTML ones that exporters also write. A bare `&` is kept. */
export function decodeEntities(text: string): string {
  return text.includes('&') ? decodeHTMLStrict(text) : text;
}

/** Rewrites the "lng lat altitude" of a `gx:coord` as "lng,lat,altitude". */
function toCoordinateTuple(text: string): string {
  const values = text.trim().split(/\s+/);
  if (values.length === 1) return values[0]!;
  // Without a decimal point, a comma is a decimal separator.
  const commaReplacement = text.includes('.') ? '' : '.';
  return values.map((value) => value.replace(',', commaReplacement)).join(',');
}
