import { kml } from '@tmcw/togeojson';
import { DOMImplementation, type Document, type Element } from '@xmldom/xmldom';
import type { GeoJsonProperties } from 'geojson';

import type { XmlElement } from './xmlElement';

/** togeojson turns these into an opacity of 0, which would replace that of the colour. */
const SWITCH_ELEMENTS = new Set(['fill', 'outline']);

/** Returns the properties, such as `stroke` and `fill-opacity`, that togeojson makes of `style`. */
export function getStyleProperties(style: XmlElement): NonNullable<GeoJsonProperties> {
  const document = new DOMImplementation().createDocument(null, 'Placemark');
  document.documentElement!.appendChild(createDomElement(document, style));
  return kml(document).features[0]!.properties!;
}

function createDomElement(document: Document, { name, text, children }: XmlElement): Element {
  const element = document.createElement(name);
  if (children.length === 0) {
    element.appendChild(document.createTextNode(normalizeValue(name, text.trim())));
  }
  for (const child of children) {
    if (!SWITCH_ELEMENTS.has(child.name)) element.appendChild(createDomElement(document, child));
  }
  return element;
}

function normalizeValue(elementName: string, text: string): string {
  if (elementName === 'width' || elementName === 'scale') return text.replace(',', '.');
  return elementName === 'color' ? padColor(text.replace(/^0x/i, '')) : text;
}

/** Completes "bbggrr" and "abbggrr" to "aabbggrr". "#rrggbb" is a CSS colour, and stays one. */
function padColor(color: string): string {
  if (color.startsWith('#')) return color;
  if (color.length === 6) return `ff${color}`;
  return color.length === 7 ? `0${color}` : color;
}
