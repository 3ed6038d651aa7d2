import type { Feature, FeatureCollection } from 'geojson';

import { getFolderPath } from '@/layers/layerFolders';
import { LayerReader } from '@/layers/layerReader';
import { NAME_LABEL_KEY, type LayerContent } from '@/layers/layerTypes';
import type { FileStorage } from '@/services/fileStorage';

type ExportedLayer = FeatureCollection & Pick<LayerContent, 'notices' | 'overlays'>;

/** Reads the layer in `directory` back as one feature per placemark, with its style resolved. */
export async function exportLayer(
  files: FileStorage,
  directory: string,
  content: LayerContent,
): Promise<ExportedLayer> {
  const reader = await LayerReader.open(files, directory);
  const features: Feature[] = [];
  for (let id = 0; id < reader.featureCount; id++) {
    const { geometries, ...feature } = await reader.readFeature(id, NAME_LABEL_KEY);
    const [shape] = await reader.readShapes(id);
    features.push({
      type: 'Feature',
      properties: {
        name: feature.name || null,
        stroke: null,
        fill: null,
        ...content.styles[shape!.properties.style],
        folder: getFolderPath({ content }, feature.folder),
        attributes: feature.attributes,
        description: feature.description,
        areaM2: feature.areaM2,
        lengthM: feature.lengthM,
      },
      geometry:
        geometries.length === 1 ? geometries[0]! : { type: 'GeometryCollection', geometries },
    });
  }
  return {
    type: 'FeatureCollection',
    features,
    overlays: content.overlays,
    notices: content.notices,
  };
}
