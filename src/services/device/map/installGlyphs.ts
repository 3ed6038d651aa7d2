import { Directory, File, Paths } from 'expo-file-system';
import JSZip from 'jszip';

import { getGlyphArchiveAsset } from '@/services/mapGlyphs';

const DIRECTORY_NAME = 'map-glyphs';

/** Returns the `glyphs` template of a style that uses the installed files. */
export function getGlyphsUrl(): string {
  const { uri } = new Directory(Paths.document, DIRECTORY_NAME);
  return `${uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}

/** Unpacks the bundled glyph archive, unless this version of it is already installed. */
export async function installGlyphs(): Promise<void> {
  const asset = getGlyphArchiveAsset();
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  const completionMarker = new File(directory, `installed-${asset.hash}`);
  if (completionMarker.exists) return;

  const { localUri } = await asset.downloadAsync();
  const archive = await JSZip.loadAsync(await new File(localUri!).bytes());
  for (const entry of archive.file(/\.pbf$/)) {
    const file = new File(directory, entry.name);
    file.create({ intermediates: true, overwrite: true });
    file.write(await entry.async('uint8array'));
  }
  completionMarker.create();
}
