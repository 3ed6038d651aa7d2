import { REPLACEMENT_CHARACTER } from '../byteArrays';
import { decodePercentEscapes, getBaseName } from './sourceFile';

/** Returns the entry path that `href` names from the entry at `sourcePath`. */
type FindEntryPath = (sourcePath: string, href: string) => string | undefined;

/**
 * Links are matched as Windows and Google Earth match them, ignoring case and the kind of slash.
 * A link that names no entry, such as a path on the author's disk, matches by its file name alone.
 */
export function createEntryLookup(paths: readonly string[]): FindEntryPath {
  const byPath = new Map(paths.map((path) => [normalizePath(path), path]));
  const byFileName = new Map<string, string | undefined>();
  for (const path of paths) {
    const key = getFileNameKey(path);
    byFileName.set(key, byFileName.has(key) ? undefined : path);
  }

  return (sourcePath, href) => {
    const directory = sourcePath.slice(0, -getBaseName(sourcePath).length);
    const decodedHref = decodePercentEscapes(href.replace(/[?#].*/, ''));
    const fileName = normalizePath(getBaseName(decodedHref));
    const namesake = byFileName.get(fileName) ?? byFileName.get(maskNonAscii(fileName));
    return (
      byPath.get(normalizePath(directory + decodedHref)) ??
      byPath.get(normalizePath(directory + href)) ??
      byPath.get(normalizePath(decodedHref)) ??
      // A link to "../north/doc.kml" does not mean the doc.kml that holds it.
      (namesake === sourcePath ? undefined : namesake)
    );
  };
}

function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.normalize('NFC').toLowerCase().split(/[\\/]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** Of an entry name in a local code page, as Windows writes it, only the ASCII letters are reliable. */
function getFileNameKey(path: string): string {
  const fileName = normalizePath(getBaseName(path));
  return fileName.includes(REPLACEMENT_CHARACTER) ? maskNonAscii(fileName) : fileName;
}

function maskNonAscii(fileName: string): string {
  return fileName.replace(/[^ -~]+/g, '?');
}
