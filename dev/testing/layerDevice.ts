import { randomUUID } from 'node:crypto';

import type { Layer } from '@/layers/layerTypes';
import { systemClock } from '@/services/clock';
import { createLayerStore } from '@/store/layerStore';
import type { LayerState, LayerStore } from '@/store/layerStoreTypes';
import { createExternalFile } from '@dev/convertLayer/createExternalFile';

import { buildKml } from './kmlBuilders';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

interface LayerDevice {
  files: MemoryFiles;
  storage: MemoryStorage;
  store: LayerStore;
  getState(): LayerState;
  listLayerNames(): string[];
  /** Imports a KML file whose `Document` holds `body`, and returns the top layer. */
  importDocument(fileName: string, body: string): Promise<Layer | undefined>;
  /** Returns the state of a new store on the same files, as after a restart of the app. */
  restartApp(userId?: string): Promise<LayerState>;
}

const USER_ID = 'user';

/** Returns a layer store on in-memory files and storage. */
export function createLayerDevice(): LayerDevice {
  const files = createMemoryFiles();
  const storage = createMemoryStorage();
  const services = { files, storage, clock: systemClock, generateId: randomUUID };
  const store = createLayerStore({ services, userId: USER_ID });
  return {
    files,
    storage,
    store,
    getState: store.getState,
    listLayerNames: () => store.getState().layers.map(({ settings }) => settings.name),
    async importDocument(fileName, body) {
      await store.getState().importFile(createExternalFile(fileName, buildKml(body)));
      return store.getState().layers[0];
    },
    async restartApp(userId = USER_ID) {
      const restartedStore = createLayerStore({ services, userId });
      await restartedStore.getState().loadLayers();
      return restartedStore.getState();
    },
  };
}
