export interface XmlElement {
  /** Without a namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** The element's own text, with entities decoded. */
  text: string;
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  if (parent === undefined) return undefined;
  const { children } = parent;
  // An indexed loop: this runs several times per placemark, and callbacks are slow on Hermes.
  for (let index = 0; index < children.length; index++) {
    if (children[index]!.name === name) return children[index];
  }
  return undefined;
}

/** Returns the trimmed text of the first child called `name`, or an empty string. */
export function getChildText(parent: XmlElement | undefined, name: string): string {
  return findChild(parent, name)?.text.trim() ?? '';
}

/** Returns `NaN` if the child is missing or not a number. Accepts a decimal comma. */
export function getChildNumber(parent: XmlElement | undefined, name: string): number {
  const text = getChildText(parent, name);
  return text === '' ? NaN : Number(text.replace(',', '.'));
}

export function parseBoolean(text: string): boolean | undefined {
  if (text === '') return undefined;
  return text !== '0' && text.toLowerCase() !== 'false';
}

export function isMarkedHidden(element: XmlElement): boolean {
  return parseBoolean(getChildText(element, 'visibility')) === false;
}
