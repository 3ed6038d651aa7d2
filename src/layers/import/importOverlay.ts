import { fromBase64 } from '@exodus/bytes/base64.js';

import { hasSignature } from '../byteArrays';
import { IMPORT_LIMITS } from '../importLimits';
import { readGroundOverlay } from '../kml/groundOverlay';
import { getChildText, isMarkedHidden, type XmlElement } from '../kml/xmlElement';
import { getBaseName, isRemoteHref, type ReadChunk, type SourceFile } from '../source/sourceFile';
import type { ElementLocation, ImportContext } from './importContext';

/** The formats that the map can draw on both platforms. */
const IMAGE_FORMATS = [
  { extension: 'png', signature: [0x89, 0x50, 0x4e, 0x47] },
  { extension: 'jpg', signature: [0xff, 0xd8, 0xff] },
];

export async function importOverlay(
  context: ImportContext,
  element: XmlElement,
  location: ElementLocation,
): Promise<void> {
  const { notices, overlays } = context;
  const groundOverlay = await context.slicer.runTask(readGroundOverlay(element));
  const ownName = getChildText(element, 'name');
  if (typeof groundOverlay === 'string') return notices.addNotice(groundOverlay, ownName);

  const { href, corners, opacity, drawOrder } = groundOverlay;
  const name = ownName || (isDataUri(href) ? '' : getBaseName(href));
  if (overlays.length === IMPORT_LIMITS.maxOverlayCount) {
    return notices.addNotice('surplusImage', name);
  }
  const readChunk = openImage(location.file, href);
  if (readChunk === undefined) return notices.addNotice('missingImage', name);
  const fileName = await copyImage(context, readChunk);
  if (fileName === null) return notices.addNotice('unsupportedImage', name);

  const folder = context.folders.addItem(location.folder, isMarkedHidden(element));
  overlays.push({ overlay: { name, folder, fileName, corners, opacity }, drawOrder });
}

function isDataUri(href: string): boolean {
  return href.startsWith('data:');
}

/** Google Earth on the web embeds images in the KML as data URIs. */
function openImage(file: SourceFile, href: string): ReadChunk | undefined {
  if (isRemoteHref(href)) return undefined;
  if (!isDataUri(href)) return file.findLinkedFile(href)?.openStream();
  try {
    const chunks = [fromBase64(href.slice(href.indexOf(',') + 1).replace(/\s/g, ''))];
    return async () => chunks.pop() ?? null;
  } catch {
    // The text is not Base64, which the caller reports as a missing image.
    return undefined;
  }
}

/** Returns the name of the copy, or `null` if the format is not supported. */
async function copyImage(context: ImportContext, readChunk: ReadChunk): Promise<string | null> {
  const firstChunk = (await readChunk()) ?? new Uint8Array();
  const format = IMAGE_FORMATS.find(({ signature }) => hasSignature(firstChunk, signature));
  if (format === undefined) return null;

  const fileName = `overlay-${context.overlays.length}.${format.extension}`;
  const writer = await context.files.createWriter(`${context.outputDirectory}/${fileName}`);
  try {
    for (let chunk: Uint8Array | null = firstChunk; chunk !== null; chunk = await readChunk()) {
      await writer.append(chunk);
      await context.slicer.yieldIfDue();
    }
  } finally {
    await writer.close();
  }
  return fileName;
}
