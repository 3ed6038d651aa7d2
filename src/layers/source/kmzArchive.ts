import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import JSZip from 'jszip';

import { getErrorMessage } from '@/domain/errors';

import { hasSignature } from '../byteArrays';
import { ImportRejection } from '../importRejection';
import { createEntryLookup } from './entryLookup';
import { getDeclaredSize, openEntryStream, type ZipEntry } from './entryStream';
import type { ReadMeter } from './readMeter';
import { getBaseName, type SourceFile } from './sourceFile';

const ZIP_SIGNATURE = [0x50, 0x4b];
const MAC_METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;

interface KmzArchive {
  mainFile: SourceFile;
  /** Every KML and KMZ entry, the main one included. */
  layerFiles: SourceFile[];
}

export function isZipArchive(firstBytes: Uint8Array): boolean {
  return hasSignature(firstBytes, ZIP_SIGNATURE);
}

export async function openKmzArchive(bytes: Uint8Array, meter: ReadMeter): Promise<KmzArchive> {
  const entries = await loadEntries(bytes);
  meter.addExpectedBytes(entries.reduce((total, entry) => total + getDeclaredSize(entry), 0));

  const paths = entries.map(({ name }) => name);
  const findEntryPath = createEntryLookup(paths);
  const files = new Map<string | undefined, SourceFile>();
  for (const entry of entries) {
    files.set(entry.name, {
      name: getBaseName(entry.name),
      openStream: () => meter.measureStream(openEntryStream(entry)),
      findLinkedFile: (href) => files.get(findEntryPath(entry.name, href)),
    });
  }

  const layerPaths = paths.filter((path) => /\.km[lz]$/i.test(path));
  if (layerPaths.length === 0) {
    const hasShapefile = paths.some((path) => /\.shp$/i.test(path));
    throw new ImportRejection(hasShapefile ? 'shapefileArchive' : 'archiveWithoutKml');
  }
  const mainPath = layerPaths.reduce((best, path) =>
    getMainFileRank(path) < getMainFileRank(best) ? path : best,
  );
  return { mainFile: files.get(mainPath)!, layerFiles: layerPaths.map((path) => files.get(path)!) };
}

async function loadEntries(bytes: Uint8Array): Promise<ZipEntry[]> {
  const nameDecoder = new TextDecoder();
  try {
    const zip = await JSZip.loadAsync(bytes, {
      // jszip's decoder swallows the ASCII letters that follow a byte of a local code page.
      decodeFileName: (name) => nameDecoder.decode(name as Uint8Array),
    });
    const entries = Object.values(zip.files) as ZipEntry[];
    return entries.filter(({ dir, name }) => !dir && !MAC_METADATA_PATH.test(name));
  } catch (error) {
    const isEncrypted = /encrypted/i.test(getErrorMessage(error));
    throw new ImportRejection(isEncrypted ? 'encrypted' : 'damaged', { cause: error });
  }
}

/** The main file is the least deeply nested one, with doc.kml before the others at its depth. */
function getMainFileRank(path: string): number {
  const depth = path.split(/[\\/]/).length;
  return 2 * depth + (getBaseName(path).toLowerCase() === 'doc.kml' ? 0 : 1);
}
