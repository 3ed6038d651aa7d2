import pLimit from 'p-limit';

import { getErrorMessage } from '@/domain/errors';
import { assertFileSize } from '@/layers/import/importLayer';
import { ImportRejection } from '@/layers/importRejection';
import type { LayerRepository, StoredLayer } from '@/layers/layerRepository';
import {
  createDefaultSettings,
  findConflictingLayer,
  getDefaultLayerName,
  getUnusedLayerName,
  transferSettings,
} from '@/layers/layerSettings';
import type { ImportProgress, ImportState, Layer } from '@/layers/layerTypes';
import type { ExternalFile } from '@/services/filePicker';

import type {
  LayerImportActions,
  LayerStore,
  LayerStoreOptions,
  NameConflictChoice,
} from './layerStoreTypes';

interface ImportActionOptions extends Pick<LayerStoreOptions, 'services'> {
  store: LayerStore;
  repository: LayerRepository;
  /** Shows and saves `layers`, and restores the previous ones if the save fails. */
  commitLayers(layers: Layer[]): Promise<void>;
}

export function createImportActions(options: ImportActionOptions): LayerImportActions {
  const { services, store, repository, commitLayers } = options;
  const enqueueImport = pLimit(1);
  let isCancelled = false;
  let resolveChoice: (choice: NameConflictChoice | null) => void = () => {};

  function setImportState(importState: ImportState): void {
    store.setState({ importState });
  }

  function assertNotCancelled(): void {
    if (isCancelled) throw new Error('The import was cancelled');
  }

  /** Returns the id of the layer that the user wants `file` to replace, if any. */
  async function askForReplacement(file: ExternalFile): Promise<string | null> {
    const layer = findConflictingLayer(store.getState().layers, getDefaultLayerName(file.name));
    if (layer === undefined) return null;
    const choice = await new Promise((resolve) => {
      resolveChoice = resolve;
      setImportState({
        status: 'nameConflict',
        fileName: file.name,
        layerName: layer.settings.name,
      });
    });
    return choice === 'replace' ? layer.id : null;
  }

  /** Adds `storedLayer` on top, or in the position of `replaced`. */
  async function insertLayer(storedLayer: StoredLayer, replaced: Layer | undefined): Promise<void> {
    const { layers } = store.getState();
    if (replaced) {
      const layer = { ...storedLayer, settings: transferSettings(replaced, storedLayer) };
      return commitLayers(layers.map((other) => (other === replaced ? layer : other)));
    }
    const name = getUnusedLayerName(layers, getDefaultLayerName(storedLayer.fileName));
    const settings = createDefaultSettings(storedLayer.content, name);
    return commitLayers([{ ...storedLayer, settings }, ...layers]);
  }

  async function runImport(file: ExternalFile): Promise<string> {
    function onProgress(progress: ImportProgress): void {
      assertNotCancelled();
      setImportState({ status: 'importing', fileName: file.name, progress });
    }

    assertFileSize(file.size);
    await store.getState().loadLayers();
    assertNotCancelled();
    const replacedId = await askForReplacement(file);
    onProgress({ fraction: 0, featureCount: 0 });

    const layerId = services.generateId();
    const importedAt = services.clock.now();
    const storedLayer = await repository.addLayer({ layerId, importedAt, file, onProgress });
    // The user may have changed or removed that layer during the import.
    const replaced = store.getState().layers.find(({ id }) => id === replacedId);
    try {
      assertNotCancelled();
      await insertLayer(storedLayer, replaced);
    } catch (error) {
      await repository.removeLayer(layerId);
      throw error;
    }
    if (replaced) await repository.removeLayer(replaced.id);
    return layerId;
  }

  return {
    importFile: (file) =>
      enqueueImport(async () => {
        isCancelled = false;
        try {
          setImportState({
            status: 'imported',
            fileName: file.name,
            layerId: await runImport(file),
          });
        } catch (error) {
          setImportState(isCancelled ? { status: 'idle' } : toFailure(file.name, error));
        }
      }),

    resolveNameConflict: (choice) => resolveChoice(choice),

    cancelImport() {
      isCancelled = true;
      resolveChoice(null);
      const { status } = store.getState().importState;
      if (status === 'importing' || status === 'nameConflict') setImportState({ status: 'idle' });
    },

    dismissImportResult() {
      const { status } = store.getState().importState;
      if (status === 'imported' || status === 'failed') setImportState({ status: 'idle' });
    },
  };
}

function toFailure(fileName: string, error: unknown): ImportState {
  if (error instanceof ImportRejection) {
    return { status: 'failed', fileName, code: error.code, message: error.message };
  }
  const message = `The file could not be read or saved (${getErrorMessage(error)}). Check that it is downloaded and that the phone has free space, then try again.`;
  return { status: 'failed', fileName, code: 'storageFailure', message };
}
