import { kml } from '@tmcw/togeojson';
import { DOMImplementation, type Document, type Element } from '@xmldom/xmldom';
import type { GeoJsonProperties } from 'geojson';

import type { XmlElement } from './xmlElement';

/** Returns the properties, such as `stroke` and `fill-opacity`, that togeojson makes of `style`. */
export function getStyleProperties(style: XmlElement): NonNullable<GeoJsonProperties> {
  const document = new DOMImplementation().createDocument(null, 'Placemark');
  document.documentElement!.appendChild(createDomElement(document, style));
  return kml(document).features[0]!.properties!;
}

function createDomElement(document: Document, { name, text, children }: XmlElement): Element {
  const element = document.createElement(name);
  if (children.length === 0) element.appendChild(document.createTextNode(text.trim()));
  for (const child of children) element.appendChild(createDomElement(document, child));
  return element;
}
