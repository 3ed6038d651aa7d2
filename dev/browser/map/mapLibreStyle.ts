import JSZip from 'jszip';
import { addProtocol, type StyleSpecification } from 'maplibre-gl';

import { getGlyphArchiveAsset } from '@/services/mapGlyphs';
import type { MapStyle, StyleSource } from '@/services/mapView';

const GLYPHS_SCHEME = 'glyphs';

let glyphArchive: Promise<JSZip> | undefined;

async function loadGlyphArchive(): Promise<JSZip> {
  const response = await fetch(getGlyphArchiveAsset().uri);
  return JSZip.loadAsync(await response.arrayBuffer());
}

// Serves the phone's glyph files, so that the preview draws the same labels.
addProtocol(GLYPHS_SCHEME, async ({ url }) => {
  glyphArchive ??= loadGlyphArchive();
  const path = url.slice(`${GLYPHS_SCHEME}://`.length);
  const file = (await glyphArchive).file(path);
  if (!file) throw new Error(`The glyph archive has no entry "${path}".`);
  return { data: await file.async('arraybuffer') };
});

function isHostedByMapbox(source: StyleSource): boolean {
  return 'url' in source && source.url?.startsWith('mapbox://') === true;
}

/** Returns `mapStyle` as a phone with no signal draws it: without Mapbox's tiles. */
export function toMapLibreStyle(mapStyle: MapStyle): StyleSpecification {
  const sources = Object.fromEntries(
    Object.entries(mapStyle.sources).filter(([, source]) => !isHostedByMapbox(source)),
  );
  return {
    version: 8,
    glyphs: `${GLYPHS_SCHEME}://{fontstack}/{range}.pbf`,
    sources,
    layers: mapStyle.layers.filter((layer) => !('source' in layer) || layer.source in sources),
  };
}
