import { createStore } from 'zustand/vanilla';

import { createLayerQueries } from '@/layers/layerQueries';
import { createLayerRepository } from '@/layers/layerRepository';
import type { Layer, LayerSettings } from '@/layers/layerTypes';

import { createImportActions } from './layerStoreImport';
import { createLayerPersistence } from './layerStorePersistence';
import type { LayerState, LayerStore, LayerStoreOptions } from './layerStoreTypes';

/** Holds one user's layer list and settings. Geometry stays in the layers' files. */
export function createLayerStore({ services, userId }: LayerStoreOptions): LayerStore {
  const repository = createLayerRepository(services.files, userId);
  const persistence = createLayerPersistence(services.storage, repository, userId);
  const queries = createLayerQueries(services.files, repository.getDirectory);
  let loading: Promise<void> | null = null;

  return createStore<LayerState>((set, get, store) => {
    function getLayer(layerId: string): Layer {
      const layer = get().layers.find(({ id }) => id === layerId);
      if (layer === undefined) throw new Error(`No layer has the id ${layerId}`);
      return layer;
    }

    async function commitLayers(layers: Layer[]): Promise<void> {
      const previousLayers = get().layers;
      set({ layers });
      try {
        await persistence.saveLayers(layers);
      } catch (error) {
        // A later change includes this one, and reports its own save.
        if (get().layers === layers) set({ layers: previousLayers });
        throw error;
      }
    }

    async function updateLayerSettings(
      layerId: string,
      changes: Partial<LayerSettings>,
    ): Promise<void> {
      const layer = getLayer(layerId);
      const updatedLayer = { ...layer, settings: { ...layer.settings, ...changes } };
      await commitLayers(get().layers.map((other) => (other === layer ? updatedLayer : other)));
    }

    async function readStoredLayers(): Promise<void> {
      try {
        await repository.removeTemporaryFiles();
        set({ ...(await persistence.readLayers()), isLoaded: true });
      } catch (error) {
        loading = null;
        throw error;
      }
    }

    return {
      isLoaded: false,
      layers: [],
      unreadableLayers: [],
      importState: { status: 'idle' },
      ...createImportActions({ services, store, repository, commitLayers }),

      loadLayers: () => (loading ??= readStoredLayers()),

      updateLayerSettings,

      async setFolderEnabled(layerId, folder, isEnabled) {
        const others = getLayer(layerId).settings.disabledFolders.filter(
          (index) => index !== folder,
        );
        await updateLayerSettings(layerId, {
          disabledFolders: isEnabled ? others : [...others, folder],
        });
      },

      async moveLayer(layerId, targetIndex) {
        const layers = get().layers.filter(({ id }) => id !== layerId);
        layers.splice(Math.max(targetIndex, 0), 0, getLayer(layerId));
        await commitLayers(layers);
      },

      // The saved list needs no update: an entry without a directory is ignored.
      async removeLayer(layerId) {
        await repository.removeLayer(layerId);
        set(({ layers, unreadableLayers }) => ({
          layers: layers.filter(({ id }) => id !== layerId),
          unreadableLayers: unreadableLayers.filter(({ id }) => id !== layerId),
        }));
      },

      listFeatures: async (layerId) => queries.listFeatures(getLayer(layerId)),

      readFeature: async (layerId, featureId) => queries.readFeature(getLayer(layerId), featureId),

      findContainingFeature: (coordinates) =>
        queries.findContainingFeature(get().layers, coordinates),
    };
  });
}
