import JSZip from 'jszip';
import {
  addProtocol,
  type GeoJSONSource,
  type Map as MapLibreMap,
  type StyleSpecification,
} from 'maplibre-gl';

import { getGlyphArchiveAsset } from '@/services/mapGlyphs';
import type { MapStyle, StyleSource } from '@/services/mapView';

const GLYPHS_SCHEME = 'glyphs';

async function loadGlyphArchive(): Promise<JSZip> {
  const response = await fetch(getGlyphArchiveAsset().uri);
  return JSZip.loadAsync(await response.arrayBuffer());
}

// Loaded at start, because the first map may open after the browser has gone offline.
const glyphArchive = loadGlyphArchive();

// Serves the phone's glyph files, so that the preview draws the same labels.
addProtocol(GLYPHS_SCHEME, async ({ url }) => {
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

/** Updates only the changed data if the layers are the same, as `setStyle` clones all data. */
export function applyMapStyle(map: MapLibreMap, next: MapStyle, previous: MapStyle): void {
  const hasSameLayers =
    next.layers.length === previous.layers.length &&
    next.layers.every((layer, index) => layer === previous.layers[index]);
  if (!hasSameLayers) {
    map.setStyle(toMapLibreStyle(next));
    return;
  }
  for (const [id, source] of Object.entries(next.sources)) {
    if (source.type === 'geojson' && source !== previous.sources[id]) {
      map.getSource<GeoJSONSource>(id)!.setData(source.data);
    }
  }
}
