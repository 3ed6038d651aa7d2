import type { ByteReader } from '@/services/fileStorage';

import { concatenateBytes } from '../byteArrays';
import { IMPORT_LIMITS } from '../importLimits';
import { ImportRejection, type RejectionReason } from '../importRejection';
import { findChild, getChildText, isMarkedHidden, type XmlElement } from '../kml/xmlElement';
import { isZipArchive, openKmzArchive } from '../source/kmzArchive';
import { openPlainFile } from '../source/plainFile';
import { isRemoteHref, type SourceFile } from '../source/sourceFile';
import { createFolderNode, type FolderNode } from './folderTree';
import type { ElementLocation, ImportContext } from './importContext';
import { importDocument, importStyles } from './importDocument';

const SIGNATURE_BYTE_COUNT = 4;
/** These are thrown before anything of a file is imported, so a linked file can be skipped. */
const FOREIGN_FILE_REASONS = new Set<RejectionReason>(['notKml', 'gpxFile', 'webPage']);

/** Imports the picked file, which is a KMZ if it starts like a ZIP archive, whatever its name. */
export async function importSource(
  context: ImportContext,
  fileName: string,
  reader: ByteReader,
): Promise<void> {
  const rootFolder = createFolderNode(null, false);
  if (isZipArchive(await reader.read(0, SIGNATURE_BYTE_COUNT))) {
    await importArchive(context, await reader.read(0, reader.size), rootFolder, 0);
  } else {
    await importKmlFile(context, openPlainFile(fileName, reader, context.meter), rootFolder, 0);
  }

  // The entry that was taken for the main file may hold only styles or a legend.
  for (const file of context.unreadFiles) {
    if (context.features.featureCount > 0 || context.overlays.length > 0) break;
    await importEntry(context, file, rootFolder, 0);
  }
  for (const file of context.styleFiles) {
    if (!isNestedArchive(file) && context.unreadFiles.delete(file)) {
      await importStyles(context, file);
    }
  }
  for (const file of context.unreadFiles) context.notices.addNotice('unlinkedFile', file.name);
}

async function importArchive(
  context: ImportContext,
  bytes: Uint8Array,
  folder: FolderNode,
  linkDepth: number,
): Promise<void> {
  // jszip passes over every byte in one block as it opens an archive, so that block gets a slice
  // of its own, and the UI shows the progress first.
  await context.slicer.startNextSlice();
  const { mainFile, layerFiles } = await openKmzArchive(bytes, context.meter);
  await context.slicer.yieldIfDue();
  for (const file of layerFiles) context.unreadFiles.add(file);
  await importEntry(context, mainFile, folder, linkDepth);
}

async function importEntry(
  context: ImportContext,
  file: SourceFile,
  folder: FolderNode,
  linkDepth: number,
): Promise<void> {
  if (linkDepth > IMPORT_LIMITS.maxLinkDepth) throw new ImportRejection('linkedTooDeeply');
  context.unreadFiles.delete(file);
  context.importedFiles.add(file);
  if (isNestedArchive(file)) {
    await importArchive(context, await readNestedArchive(context, file), folder, linkDepth + 1);
  } else {
    await importKmlFile(context, file, folder, linkDepth);
  }
}

function importKmlFile(
  context: ImportContext,
  file: SourceFile,
  folder: FolderNode,
  linkDepth: number,
): Promise<void> {
  const root = { file, linkDepth, folder, styleScope: context.styles.createScope(file.name) };
  return importDocument(context, root, (link, location) => importLink(context, link, location));
}

/** Imports the linked entry into a folder named after the link, unless it is already imported. */
async function importLink(
  context: ImportContext,
  link: XmlElement,
  location: ElementLocation,
): Promise<void> {
  // KML 2.0 calls the `Link` element `Url`.
  const href = getChildText(findChild(link, 'Link') ?? findChild(link, 'Url'), 'href');
  const name = getChildText(link, 'name');
  if (isRemoteHref(href)) return context.notices.addNotice('remoteLink', name || href);
  const file = location.file.findLinkedFile(href);
  if (file === undefined) return context.notices.addNotice('missingLink', name || href);
  if (context.importedFiles.has(file)) return;

  const folder = createFolderNode(location.folder, true);
  folder.name = name || file.name;
  folder.isHidden = isMarkedHidden(link);
  try {
    await importEntry(context, file, folder, location.linkDepth + 1);
  } catch (error) {
    if (!(error instanceof ImportRejection && FOREIGN_FILE_REASONS.has(error.reason))) throw error;
    context.notices.addNotice('unreadableLink', folder.name);
  }
}

function isNestedArchive(file: SourceFile): boolean {
  return /\.kmz$/i.test(file.name);
}

async function readNestedArchive({ slicer }: ImportContext, file: SourceFile): Promise<Uint8Array> {
  const readChunk = file.openStream();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) {
    byteCount += chunk.length;
    if (byteCount > IMPORT_LIMITS.maxFileBytes) throw new ImportRejection('fileTooLarge');
    chunks.push(chunk);
    await slicer.yieldIfDue();
  }
  return concatenateBytes(chunks);
}
