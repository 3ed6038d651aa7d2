import pLimit from 'p-limit';
import { array, boolean, number, object, string } from 'yup';

import type { LayerRepository } from '@/layers/layerRepository';
import { createDefaultSettings, getDefaultLayerName } from '@/layers/layerSettings';
import type { Layer, LayerSettings } from '@/layers/layerTypes';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import type { LayerState } from './layerStoreTypes';

const savedLayersSchema = array(
  object({
    id: string().defined(),
    settings: object({
      name: string().defined(),
      isVisible: boolean().defined(),
      opacity: number().defined(),
      colorOverride: string().nullable().defined(),
      labelKey: string().nullable().defined(),
      disabledFolders: array().defined(),
    }).defined(),
  }),
).defined();

interface SavedLayer {
  id: string;
  settings: LayerSettings;
}

interface LayerPersistence {
  readLayers(): Promise<Pick<LayerState, 'layers' | 'unreadableLayers'>>;
  /** Saves the order and settings of `layers`, after any earlier save. */
  saveLayers(layers: Layer[]): Promise<void>;
}

/** Keeps the order and settings of the layers in `repository` under one storage key. */
export function createLayerPersistence(
  storage: KeyValueStorage,
  repository: LayerRepository,
  userId: string,
): LayerPersistence {
  const key = `layers/v1/${userId}`;
  const enqueueSave = pLimit(1);
  let unreadableEntries: SavedLayer[] = [];

  /** Unreadable settings lose no layer: each directory is still listed, with default settings. */
  async function readSavedLayers(): Promise<SavedLayer[]> {
    const json = await storage.getItem(key);
    try {
      return savedLayersSchema.validateSync(JSON.parse(json ?? '[]'), { strict: true });
    } catch {
      return [];
    }
  }

  return {
    async readLayers() {
      const savedLayers = await readSavedLayers();
      const savedIds = savedLayers.map(({ id }) => id);
      const layerIds = await repository.listLayerIds();
      layerIds.sort((first, second) => savedIds.indexOf(first) - savedIds.indexOf(second));

      const layers: Layer[] = [];
      const unreadableLayers: LayerState['unreadableLayers'] = [];
      for (const id of layerIds) {
        const settings = savedLayers[savedIds.indexOf(id)]?.settings;
        try {
          const layer = await repository.readLayer(id);
          const name = getDefaultLayerName(layer.fileName);
          layers.push({
            ...layer,
            settings: settings ?? createDefaultSettings(layer.content, name),
          });
        } catch {
          unreadableLayers.push({ id, name: settings?.name ?? 'Layer' });
        }
      }
      unreadableEntries = savedLayers.filter(({ id }) =>
        unreadableLayers.some((layer) => layer.id === id),
      );
      return { layers, unreadableLayers };
    },

    saveLayers(layers) {
      const entries = layers.map(({ id, settings }): SavedLayer => ({ id, settings }));
      const json = JSON.stringify([...entries, ...unreadableEntries]);
      return enqueueSave(() => storage.setItem(key, json));
    },
  };
}
