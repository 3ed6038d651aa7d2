import type { FeatureAttribute } from '../layerTypes';
import type { Task } from '../timeSlicer';
import { containsHtml, convertHtmlToLine, parseDescription, toPlainLine } from './description';
import { findChild, getChildText, type XmlElement } from './xmlElement';

/** Standard KML fields that are listed with the attributes: title, element and its child. */
const STANDARD_FIELDS = [
  ['Address', 'address', null],
  ['Phone', 'phoneNumber', null],
  ['Time', 'TimeStamp', 'when'],
  ['Start', 'TimeSpan', 'begin'],
  ['End', 'TimeSpan', 'end'],
] as const;

/** Titles of `SimpleField` elements, by schema id or name and then by field name. */
export type SchemaTitles = Map<string, Map<string, string>>;

interface PlacemarkDetails {
  attributes: FeatureAttribute[];
  description: string;
  imageCount: number;
}

export function* readSchemaTitles(schema: XmlElement): Task<Map<string, string>> {
  const titles = new Map<string, string>();
  for (const field of schema.children) {
    const title = yield* toPlainLine(getChildText(field, 'displayName'));
    const { name } = field.attributes;
    if (name !== undefined) titles.set(name, title || name);
  }
  return titles;
}

/**
 * Reads the attributes and description of the placemark called `name`. togeojson is not used here:
 * it drops display names, and an attribute called "name" or "fill" replaces the real one.
 */
export function* readPlacemarkDetails(
  placemark: XmlElement,
  name: string,
  schemaTitles: SchemaTitles,
): Task<PlacemarkDetails> {
  const attributes: FeatureAttribute[] = [];
  const extendedData = findChild(placemark, 'ExtendedData');
  if (extendedData) yield* appendExtendedData(attributes, extendedData, schemaTitles);
  if (placemark.name !== 'Placemark') appendSchemaFields(attributes, placemark, schemaTitles);
  for (const [title, elementName, childName] of STANDARD_FIELDS) {
    const element = findChild(placemark, elementName);
    const value = childName === null ? element?.text.trim() : getChildText(element, childName);
    if (value) attributes.push({ name: title, value });
  }
  const imageCount = yield* removeHtml(attributes);

  const html = getChildText(placemark, 'description');
  if (html === '') return { attributes, description: '', imageCount };
  const description = yield* parseDescription(html);
  // Exporters repeat the attributes, and the name, in the description.
  const values = new Map(attributes.map((attribute) => [attribute.name, attribute.value]));
  return {
    attributes: attributes.concat(
      description.attributes.filter((attribute) => values.get(attribute.name) !== attribute.value),
    ),
    description: description.lines.filter((line) => line !== name).join('\n'),
    imageCount: imageCount + description.imageCount,
  };
}

/** In KML 2.0, a placemark is named after its `Schema`, and has the fields as its children. */
function appendSchemaFields(
  attributes: FeatureAttribute[],
  placemark: XmlElement,
  schemaTitles: SchemaTitles,
): void {
  const titles = schemaTitles.get(placemark.name);
  for (const { name, text } of placemark.children) {
    const title = titles?.get(name);
    if (title !== undefined) attributes.push({ name: title, value: text.trim() });
  }
}

/** Reduces HTML values, as My Maps and Avenza write them, to text. Returns their image count. */
function* removeHtml(attributes: FeatureAttribute[]): Task<number> {
  let totalImageCount = 0;
  for (let index = 0; index < attributes.length; index++) {
    const attribute = attributes[index]!;
    if (!containsHtml(attribute.value)) continue;
    const { line, imageCount } = yield* convertHtmlToLine(attribute.value);
    attribute.value = line;
    totalImageCount += imageCount;
  }
  return totalImageCount;
}

function* appendExtendedData(
  attributes: FeatureAttribute[],
  parent: XmlElement,
  schemaTitles: SchemaTitles,
): Task {
  const schemaUrl = parent.attributes.schemaUrl ?? '';
  const titles = schemaTitles.get(schemaUrl.slice(schemaUrl.indexOf('#') + 1));
  for (const element of parent.children) {
    const name = element.attributes.name ?? element.name;
    if (element.name === 'Data') {
      const displayName = getChildText(element, 'displayName');
      const value = getChildText(element, 'value') || element.text.trim();
      attributes.push({ name: displayName ? yield* toPlainLine(displayName) : name, value });
    } else if (element.children.length > 0) {
      // `SchemaData`, or a group of elements from the exporter's own namespace.
      yield* appendExtendedData(attributes, element, schemaTitles);
    } else if (element.name !== 'SchemaData') {
      attributes.push({ name: titles?.get(name) ?? name, value: element.text.trim() });
    }
  }
}
