import { decodePercentEscapes, getBaseName } from '../source/sourceFile';
import { convertStyle, mergeDrawnSubstyles, type ConvertedStyle } from './featureStyle';
import { findChild, getChildText, type XmlElement } from './xmlElement';

/** Bounds a chain of `StyleMap` references, which may be circular. */
const MAX_REFERENCE_DEPTH = 8;
const MAX_CACHED_STYLE_COUNT = 1000;
const EMPTY_STYLE: ConvertedStyle = {};

/** The shared styles of one KML `Document`. Merged files repeat ids across their documents. */
export interface StyleScope {
  id: number;
  fileName: string;
  parent: StyleScope | null;
  definitions: Map<string, StyleDefinition>;
}

/** A shared or inline style: a reference to another style, and the values that override it. */
interface StyleDefinition {
  scope: StyleScope;
  referencedId: string | null;
  /** The file name of a reference such as "styles.kml#road", or an empty string. */
  referencedFileName: string;
  overrides: ConvertedStyle;
}

interface ResolvedStyle {
  style: ConvertedStyle;
  isReferenceMissing: boolean;
}

/** Gives each distinct style an index at once and resolves it at the end, as it may come later. */
export class StyleTable {
  private readonly entries: StyleDefinition[] = [];
  private readonly entryIndices = new Map<string, number>();
  private readonly definitionsOfAllScopes = new Map<string, StyleDefinition>();
  private readonly definitionsByFileAndId = new Map<string, StyleDefinition>();
  private readonly convertedStyles = new Map<string, ConvertedStyle>();
  private scopeCount = 0;
  private readonly referencedFiles = new Set<string>();

  createScope(fileName: string, parent: StyleScope | null = null): StyleScope {
    return { id: this.scopeCount++, fileName, parent, definitions: new Map() };
  }

  /** Registers a `Style`, a `StyleMap` or Google Earth's `gx:CascadingStyle` under its id. */
  addSharedStyle(scope: StyleScope, element: XmlElement): void {
    const id = element.attributes.id ?? element.attributes['kml:id'];
    if (id === undefined) return;
    const definition: StyleDefinition =
      element.name === 'Style'
        ? createFinalDefinition(scope, this.convertCached([element]))
        : this.readDefinition(scope, getNormalPair(element) ?? element);
    scope.definitions.set(getStyleId(id), definition);
    this.definitionsOfAllScopes.set(getStyleId(id), definition);
    this.definitionsByFileAndId.set(getFileAndIdKey(scope.fileName, getStyleId(id)), definition);
  }

  getStyleIndex(scope: StyleScope, placemark: XmlElement): number {
    // An inline style with an id can be referenced by other placemarks.
    const inlineStyle = findChild(placemark, 'Style');
    if (inlineStyle) this.addSharedStyle(scope, inlineStyle);

    let definition = this.readDefinition(scope, placemark);
    // A settled style is resolved now, since a later folder may define its id again. Files with
    // one shared style per placemark thereby collapse to their few distinct values.
    if (isSettled(definition)) {
      definition = createFinalDefinition(scope, this.resolveDefinition(definition).style);
    }
    const { referencedId, referencedFileName, overrides } = definition;
    const reference =
      referencedId === null ? '' : `${scope.id} ${referencedFileName}#${referencedId}`;
    const key = reference + JSON.stringify(overrides);
    if (!this.entryIndices.has(key)) {
      this.entryIndices.set(key, this.entries.length);
      this.entries.push(definition);
    }
    return this.entryIndices.get(key)!;
  }

  /** Returns the files named by references such as "styles.kml#road" since the last call. */
  takeReferencedFiles(): string[] {
    const hrefs = [...this.referencedFiles];
    this.referencedFiles.clear();
    return hrefs;
  }

  resolveStyle(styleIndex: number): ResolvedStyle {
    return this.resolveDefinition(this.entries[styleIndex]!);
  }

  private readDefinition(scope: StyleScope, owner: XmlElement): StyleDefinition {
    const pair = getNormalPair(findChild(owner, 'StyleMap'));
    const url = getChildText(pair, 'styleUrl') || getChildText(owner, 'styleUrl');
    const href = url.slice(0, Math.max(url.indexOf('#'), 0));
    if (href !== '') this.referencedFiles.add(href);
    const styles = listInlineStyles(owner, pair);
    return {
      scope,
      referencedId: url === '' ? null : getStyleId(url),
      referencedFileName: href === '' ? '' : getBaseName(decodePercentEscapes(href)),
      overrides: styles.length > 0 ? this.convertCached(styles) : EMPTY_STYLE,
    };
  }

  private resolveDefinition(definition: StyleDefinition, depth = 0): ResolvedStyle {
    const { scope, referencedId, referencedFileName, overrides } = definition;
    if (referencedId === null) return { style: overrides, isReferenceMissing: false };
    const referenced =
      this.definitionsByFileAndId.get(getFileAndIdKey(referencedFileName, referencedId)) ??
      findInScopes(scope, referencedId) ??
      this.definitionsOfAllScopes.get(referencedId);
    if (!referenced || depth === MAX_REFERENCE_DEPTH) {
      return { style: overrides, isReferenceMissing: overrides === EMPTY_STYLE };
    }
    const base = this.resolveDefinition(referenced, depth + 1);
    return { ...base, style: { ...base.style, ...overrides } };
  }

  /** QGIS repeats the same inline style in every placemark, and conversion is the slow step. */
  private convertCached(styles: XmlElement[]): ConvertedStyle {
    const drawnStyle = mergeDrawnSubstyles(styles);
    const key = JSON.stringify(drawnStyle);
    if (this.convertedStyles.size > MAX_CACHED_STYLE_COUNT) this.convertedStyles.clear();
    const style = this.convertedStyles.get(key) ?? convertStyle(drawnStyle);
    this.convertedStyles.set(key, style);
    return style;
  }
}

function createFinalDefinition(scope: StyleScope, style: ConvertedStyle): StyleDefinition {
  return { scope, referencedId: null, referencedFileName: '', overrides: style };
}

function getStyleId(url: string): string {
  const id = url.slice(url.indexOf('#') + 1).trim();
  return id.includes('%') ? decodePercentEscapes(id) : id;
}

function getFileAndIdKey(fileName: string, id: string): string {
  return `${fileName.toLowerCase()}#${id}`;
}

/** Some exporters write one `Style` for the line and another for the fill. */
function listInlineStyles(owner: XmlElement, normalPair: XmlElement | undefined): XmlElement[] {
  if (findChild(owner, 'Style')) return owner.children.filter(({ name }) => name === 'Style');
  const style = findChild(normalPair ?? findChild(owner, 'CascadingStyle'), 'Style');
  return style ? [style] : [];
}

function getNormalPair(styleMap: XmlElement | undefined): XmlElement | undefined {
  const pairs = styleMap?.children.filter(({ name }) => name === 'Pair');
  return pairs?.find((pair) => getChildText(pair, 'key') === 'normal') ?? pairs?.[0];
}

function findInScopes(scope: StyleScope | null, id: string): StyleDefinition | undefined {
  if (scope === null) return undefined;
  return scope.definitions.get(id) ?? findInScopes(scope.parent, id);
}

/** Whether every reference is already defined in its own scope, where nothing can shadow it. */
function isSettled(definition: StyleDefinition, depth = 0): boolean {
  const { scope, referencedId, referencedFileName } = definition;
  if (referencedId === null) return true;
  if (referencedFileName !== '') return false;
  const referenced = scope.definitions.get(referencedId);
  return !!referenced && depth < MAX_REFERENCE_DEPTH && isSettled(referenced, depth + 1);
}
