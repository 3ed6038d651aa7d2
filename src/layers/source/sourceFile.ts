/** Returns the next bytes, or `null` at the end. */
export type ReadChunk = () => Promise<Uint8Array | null>;

/** The picked file, or a file inside a KMZ. */
export interface SourceFile {
  name: string;
  openStream(): ReadChunk;
  /** Returns the file that `href` names, relative to this one. */
  findLinkedFile(href: string): SourceFile | undefined;
}

export function isRemoteHref(href: string): boolean {
  return /^(?!file:)([a-z][a-z\d+.-]+:)?\/\//i.test(href);
}

export function getBaseName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

export function decodePercentEscapes(href: string): string {
  try {
    return decodeURIComponent(href);
  } catch {
    // The percent sign is part of the name, as in "slope 30%.png".
    return href;
  }
}
