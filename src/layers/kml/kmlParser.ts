import { Parser } from 'htmlparser2';

import { IMPORT_LIMITS } from '../importLimits';
import { ImportRejection, type RejectionReason } from '../importRejection';
import { normalizeElementName } from './elementNames';
import type { XmlElement } from './xmlElement';
import { decodeEntities, escapeBareLessThan, restoreBareLessThan } from './xmlText';

const CONTAINERS = new Set(['kml', 'Document', 'Folder']);
const FEATURES = new Set(['Placemark', 'GroundOverlay', 'NetworkLink']);
/** Tags inside these elements are HTML, and stay in the text. */
const HTML_HOLDERS = new Set(['description', 'name', 'displayName', 'value', 'SimpleData']);
const GEOMETRIES = new Set(['Point', 'LineString', 'Polygon', 'MultiGeometry']);
const FOREIGN_ROOTS = new Map<string, RejectionReason>([
  ['gpx', 'gpxFile'],
  ['html', 'webPage'],
]);
/** Unclosed tags such as `<br>` nest, so HTML has a higher depth limit. */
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
  /** A `<` that ended the last chunk. The next character decides whether it starts a tag. */
  private pendingText = '';
  private hasBareLessThan = false;
  /** The number of open HTML tags that are not wrapped in CDATA. */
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
    this.writeText(this.pendingText + text);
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

  private writeText(text: string): void {
    this.pendingText = text.endsWith('<') ? '<' : '';
    const xml = escapeBareLessThan(text);
    this.hasBareLessThan ||= xml.length > text.length;
    this.parser.write(this.pendingText === '' ? xml : xml.slice(0, -1));
  }

  private getCurrentElement(): XmlElement | undefined {
    return this.openElements[this.openElements.length - 1];
  }

  private isAtContainerLevel(): boolean {
    return this.openElements.length === this.containerDepth;
  }

  /** A feature or geometry directly inside an HTML holder means that the holder lacks its end tag. */
  private isHtmlTag(name: string): boolean {
    return this.markupDepth > 0 || !(isStructural(name) || GEOMETRIES.has(name));
  }

  /** The placemarks of a tour are changes to other placemarks. */
  private isInTour(): boolean {
    return this.openElements[this.containerDepth]?.name === 'Tour';
  }

  private openElement(qualifiedName: string, attributes: Record<string, string>): void {
    this.flushText();
    const parent = this.getCurrentElement();
    if (parent !== undefined && HTML_HOLDERS.has(parent.name) && this.isHtmlTag(qualifiedName)) {
      if (++this.markupDepth > MAX_MARKUP_DEPTH) throw new ImportRejection('nestedTooDeeply');
      const href = attributes.href === undefined ? '' : ` href="${attributes.href}"`;
      parent.text += `<${qualifiedName}${href}>`;
      return;
    }

    const name = normalizeElementName(qualifiedName, parent?.name);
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
    } else if (FEATURES.has(element.name) && !this.isInTour()) {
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
    else if (!this.isInCdata) this.undecodedText += text;
    else this.getCurrentElement()!.text += this.hasBareLessThan ? restoreBareLessThan(text) : text;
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

/** Rewrites the "lng lat altitude" of a `gx:coord` as "lng,lat,altitude". */
function toCoordinateTuple(text: string): string {
  const values = text.trim().split(/\s+/);
  if (values.length === 1) return values[0]!;
  // Without a decimal point, a comma is a decimal separator.
  const commaReplacement = text.includes('.') ? '' : '.';
  return values.map((value) => value.replace(',', commaReplacement)).join(',');
}
