import { getBaseName } from './sourceFile';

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
    return (
      byPath.get(normalizePath(directory + decodedHref)) ??
      byPath.get(normalizePath(directory + href)) ??
      byPath.get(normalizePath(decodedHref)) ??
      byFileName.get(getFileNameKey(decodedHref))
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

/** Windows writes entry names in a local code page, so only their ASCII letters are reliable. */
function getFileNameKey(path: string): string {
  return getBaseName(path)
    .normalize('NFC')
    .replace(/[^ -~]+/g, '?')
    .toLowerCase();
}

function decodePercentEscapes(href: string): string {
  try {
    return decodeURIComponent(href);
  } catch {
    // The percent sign is part of the name, as in "slope 30%.png".
    return href;
  }
}
