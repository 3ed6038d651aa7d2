import { toPlainLine } from '../kml/description';
import type { KmlEvent } from '../kml/kmlParser';
import { readSchemaTitles } from '../kml/placemarkDetails';
import { readKmlEvents } from '../kml/readKmlEvents';
import { parseBoolean, type XmlElement } from '../kml/xmlElement';
import type { SourceFile } from '../source/sourceFile';
import type { Task } from '../timeSlicer';
import { createFolderNode } from './folderTree';
import type { ElementLocation, ImportContext } from './importContext';
import { importOverlay } from './importOverlay';
import { importPlacemark } from './importPlacemark';

const SHARED_STYLE_ELEMENTS = new Set(['Style', 'StyleMap', 'CascadingStyle']);

type ImportLink = (link: XmlElement, location: ElementLocation) => Promise<void>;

/** Imports the KML document in `root.file`. */
export async function importDocument(
  context: ImportContext,
  root: ElementLocation,
  importLink: ImportLink,
): Promise<void> {
  const locations = [root];

  async function handleEvents(events: KmlEvent[]): Promise<void> {
    for (const event of events) {
      const location = locations[locations.length - 1]!;
      if (event.type === 'containerStart') {
        locations.push(enterContainer(context, event.name, location, location === root));
      } else if (event.type === 'containerEnd') {
        locations.pop();
      } else if (event.element.name === 'GroundOverlay') {
        await importOverlay(context, event.element, location);
      } else if (event.element.name === 'NetworkLink') {
        await importLink(event.element, location);
      } else {
        await context.slicer.runTask(importElement(context, event.element, location));
      }
    }
    for (const href of context.styles.takeReferencedFiles()) {
      const styleFile = root.file.findLinkedFile(href);
      if (styleFile) context.styleFiles.add(styleFile);
    }
    await context.features.flushFullBuffers();
  }

  const result = await readKmlEvents(root.file.openStream(), context.slicer, handleEvents);
  if (result.hasUnreadableLetters) context.notices.addNotice('unreadableLetters');
}

/** Registers the shared styles of `file`, and ignores its features. */
export async function importStyles(
  { styles, slicer }: ImportContext,
  file: SourceFile,
): Promise<void> {
  const scope = styles.createScope(file.name);
  await readKmlEvents(file.openStream(), slicer, async (events) => {
    for (const event of events) {
      if (event.type === 'element' && SHARED_STYLE_ELEMENTS.has(event.element.name)) {
        styles.addSharedStyle(scope, event.element);
      }
    }
  });
}

function enterContainer(
  { styles }: ImportContext,
  name: string,
  parent: ElementLocation,
  isOutermost: boolean,
): ElementLocation {
  if (name === 'kml') return parent;
  const isDocument = name === 'Document';
  return {
    ...parent,
    folder: createFolderNode(parent.folder, !(isDocument && isOutermost)),
    styleScope: isDocument
      ? styles.createScope(parent.file.name, parent.styleScope)
      : parent.styleScope,
  };
}

function* importElement(
  context: ImportContext,
  element: XmlElement,
  location: ElementLocation,
): Task {
  if (SHARED_STYLE_ELEMENTS.has(element.name)) {
    return context.styles.addSharedStyle(location.styleScope, element);
  }
  switch (element.name) {
    case 'name':
      location.folder.name ||= yield* toPlainLine(element.text.trim());
      break;
    case 'visibility':
      location.folder.isHidden = parseBoolean(element.text.trim()) === false;
      break;
    case 'Schema':
      yield* importSchema(context, element);
      break;
    case 'Point':
    case 'LineString':
    case 'LinearRing':
    case 'Polygon':
    case 'Track':
      yield* importPlacemark(context, wrapInPlacemark(element), location);
      break;
    case 'ScreenOverlay':
    case 'PhotoOverlay':
    case 'Tour':
      context.notices.addNotice(element.name);
      break;
    default:
      // Any element with a geometry is a feature: KML 2.0 lets a `Schema` rename `Placemark`.
      yield* importPlacemark(context, element, location);
  }
}

function* importSchema({ schemaTitles }: ImportContext, schema: XmlElement): Task {
  const titles = yield* readSchemaTitles(schema);
  schemaTitles.set(schema.attributes.name ?? '', titles);
  schemaTitles.set(schema.attributes.id ?? '', titles);
}

function wrapInPlacemark(geometry: XmlElement): XmlElement {
  return { name: 'Placemark', attributes: {}, children: [geometry], text: '' };
}
