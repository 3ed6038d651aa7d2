import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import JSZip from 'jszip';

import { getErrorMessage } from '@/domain/errors';

import { hasSignature, REPLACEMENT_CHARACTER } from '../byteArrays';
import { ImportRejection, type RejectionReason } from '../importRejection';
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
  try {
    const zip = await JSZip.loadAsync(bytes, { decodeFileName: createNameDecoder() });
    const entries = Object.values(zip.files) as ZipEntry[];
    return entries.filter(({ dir, name }) => !dir && !MAC_METADATA_PATH.test(name));
  } catch (error) {
    throw new ImportRejection(getLoadFailureReason(getErrorMessage(error)), { cause: error });
  }
}

/** jszip's own decoder swallows the ASCII letters that follow a byte of a local code page. */
function createNameDecoder(): JSZip.JSZipLoadOptions['decodeFileName'] {
  const decoder = new TextDecoder();
  const nameCounts = new Map<string, number>();
  return (bytes) => {
    const name = decoder.decode(bytes as Uint8Array);
    const count = (nameCounts.get(name) ?? 0) + 1;
    nameCounts.set(name, count);
    // Names that differ only in unreadable letters stay distinct, or jszip would keep one entry.
    return name.replace(REPLACEMENT_CHARACTER, REPLACEMENT_CHARACTER.repeat(count));
  };
}

function getLoadFailureReason(jszipMessage: string): RejectionReason {
  if (/encrypted/i.test(jszipMessage)) return 'encrypted';
  return /compression .* unknown/.test(jszipMessage) ? 'unsupportedCompression' : 'damaged';
}

/** The main file is the least deeply nested one, with doc.kml before the others at its depth. */
function getMainFileRank(path: string): number {
  const depth = path.split(/[\\/]/).length;
  return 2 * depth + (getBaseName(path).toLowerCase() === 'doc.kml' ? 0 : 1);
}
