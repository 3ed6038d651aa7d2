import type { Coordinates } from '@/domain/records';
import type { FileStorage } from '@/services/fileStorage';

import { isWithinBounds } from './bounds';
import { getHiddenFolders } from './layerFolders';
import { LayerReader } from './layerReader';
import {
  NAME_LABEL_KEY,
  type ContainingFeature,
  type FeatureListItem,
  type Layer,
  type LayerContent,
  type LayerFeature,
} from './layerTypes';
import { PolygonIndex } from './polygonIndex';

interface LayerQueries {
  listFeatures(layer: Layer): Promise<FeatureListItem[]>;
  readFeature(layer: Layer, featureId: number): Promise<LayerFeature>;
  findContainingFeature(
    layers: Layer[],
    coordinates: Coordinates,
  ): Promise<ContainingFeature | null>;
}

export function createLayerQueries(
  files: FileStorage,
  getDirectory: (layerId: string) => string,
): LayerQueries {
  const getReader = cachePerLayer((layer) => LayerReader.open(files, getDirectory(layer.id)));
  const getPolygonIndex = cachePerLayer(async (layer) =>
    PolygonIndex.build(await getReader(layer)),
  );

  return {
    async listFeatures(layer) {
      return (await getReader(layer)).listFeatures(getNameKey(layer));
    },

    async readFeature(layer, featureId) {
      return (await getReader(layer)).readFeature(featureId, getNameKey(layer));
    },

    async findContainingFeature(layers, coordinates) {
      let smallest: ContainingFeature | null = null;
      let smallestAreaM2 = Infinity;
      for (const layer of layers) {
        const { content, settings } = layer;
        const hasVisiblePolygons = settings.isVisible && content.featureCounts.polygon > 0;
        if (!hasVisiblePolygons || !isWithinBounds(coordinates, content.bounds)) continue;
        const polygon = await (
          await getPolygonIndex(layer)
        ).findSmallestPolygon({
          coordinates,
          hiddenFolders: getHiddenFolders(content.folders, settings.disabledFolders),
          nameKey: getNameKey(layer),
        });
        if (polygon === null || polygon.areaM2 >= smallestAreaM2) continue;
        const { featureId, name, areaM2 } = polygon;
        smallest = { layerId: layer.id, layerName: settings.name, featureId, name };
        smallestAreaM2 = areaM2;
      }
      return smallest;
    },
  };
}

/** Features keep their own names. Where the file has no useful ones, their label names them. */
function getNameKey({ content, settings }: Layer): string {
  if (content.defaultLabelKey === NAME_LABEL_KEY) return NAME_LABEL_KEY;
  return settings.labelKey ?? content.defaultLabelKey ?? NAME_LABEL_KEY;
}

/** Loads a value on first use and keeps it until the layer is removed. A failure is not kept. */
function cachePerLayer<Value>(
  loadValue: (layer: Layer) => Promise<Value>,
): (layer: Layer) => Promise<Value> {
  const cache = new WeakMap<LayerContent, Promise<Value>>();
  return (layer) => {
    if (!cache.has(layer.content)) {
      const value = loadValue(layer);
      cache.set(layer.content, value);
      value.catch(() => cache.delete(layer.content));
    }
    return cache.get(layer.content)!;
  };
}
