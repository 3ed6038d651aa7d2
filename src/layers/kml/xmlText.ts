import { decodeHTMLStrict } from 'entities/decode';

/** A spelling of `&lt;` that exporters do not use, so that it can be undone inside CDATA. */
const ESCAPED_LESS_THAN = '&#x00003c;';
/** No tag name starts with one of these. */
const NON_NAME_START_CHARACTERS = new Set('0123456789=<.,+-');

/** Decodes XML entities and the HTML ones that exporters also write. A bare `&` is kept. */
export function decodeEntities(text: string): string {
  return text.includes('&') ? decodeHTMLStrict(text) : text;
}

/** Escapes the `<` of text such as "DBH <20", which htmlparser2 would take for a tag. */
export function escapeBareLessThan(xml: string): string {
  let escapedXml = '';
  let start = 0;
  // On Hermes, `indexOf` is several times faster than a regular expression.
  for (let index = xml.indexOf('<'); index !== -1; index = xml.indexOf('<', index + 1)) {
    if (NON_NAME_START_CHARACTERS.has(xml[index + 1]!)) {
      escapedXml += xml.slice(start, index) + ESCAPED_LESS_THAN;
      start = index + 1;
    }
  }
  return escapedXml + xml.slice(start);
}

/** Undoes `escapeBareLessThan` in CDATA, whose entities are not decoded. */
export function restoreBareLessThan(cdata: string): string {
  return cdata.split(ESCAPED_LESS_THAN).join('<');
}
