import type { FileStorage } from '@/services/fileStorage';

import { importLayer, type ImportOptions } from './import/importLayer';
import { LAYER_FILES, LAYER_FORMAT_VERSION, type LayerManifest } from './layerFormat';
import type { Layer } from './layerTypes';

export type StoredLayer = Omit<Layer, 'settings'>;

export interface LayerImportRequest extends Pick<ImportOptions, 'file' | 'onProgress'> {
  layerId: string;
  importedAt: number;
}

/** One user's layer directories. A layer exists exactly when its directory is in position. */
export interface LayerRepository {
  getDirectory(layerId: string): string;
  listLayerIds(): Promise<string[]>;
  readLayer(layerId: string): Promise<StoredLayer>;
  /** Leaves no file behind if it throws. */
  addLayer(request: LayerImportRequest): Promise<StoredLayer>;
  removeLayer(layerId: string): Promise<void>;
  /** Removes what an interrupted import or removal left. No import may be running. */
  removeTemporaryFiles(): Promise<void>;
}

export function createLayerRepository(files: FileStorage, userId: string): LayerRepository {
  const layersDirectory = `layers/${userId}`;
  const temporaryDirectory = `layers-temporary/${userId}`;
  const getDirectory = (layerId: string): string => `${layersDirectory}/${layerId}`;

  async function toStoredLayer(id: string, manifest: LayerManifest): Promise<StoredLayer> {
    const { fileName, importedAt, content } = manifest;
    const getUri = (name: string): Promise<string> => files.getUri(`${getDirectory(id)}/${name}`);
    const uris = {
      shapes: await getUri(LAYER_FILES.shapes),
      labels: await getUri(LAYER_FILES.labels),
      overlays: await Promise.all(content.overlays.map((overlay) => getUri(overlay.fileName))),
    };
    return { id, fileName, importedAt, content, uris };
  }

  return {
    getDirectory,
    listLayerIds: () => files.listDirectory(layersDirectory),
    removeTemporaryFiles: () => files.remove(temporaryDirectory),

    async readLayer(layerId) {
      const path = `${getDirectory(layerId)}/${LAYER_FILES.manifest}`;
      const manifest: LayerManifest = JSON.parse(await files.readText(path));
      if (manifest.formatVersion !== LAYER_FORMAT_VERSION) {
        throw new Error(`${path} has the unsupported formatVersion ${manifest.formatVersion}`);
      }
      return toStoredLayer(layerId, manifest);
    },

    async addLayer({ layerId, importedAt, file, onProgress }) {
      const outputDirectory = `${temporaryDirectory}/${layerId}`;
      try {
        const content = await importLayer({ file, files, outputDirectory, onProgress });
        const formatVersion = LAYER_FORMAT_VERSION;
        const manifest: LayerManifest = { formatVersion, fileName: file.name, importedAt, content };
        await files.writeFile(
          `${outputDirectory}/${LAYER_FILES.manifest}`,
          JSON.stringify(manifest),
        );
        await files.moveDirectory(outputDirectory, getDirectory(layerId));
        return await toStoredLayer(layerId, manifest);
      } catch (error) {
        await files.remove(outputDirectory);
        await files.remove(getDirectory(layerId));
        throw error;
      }
    },

    async removeLayer(layerId) {
      // Moving first keeps an interrupted removal from leaving half a layer.
      const discardedDirectory = `${temporaryDirectory}/${layerId}`;
      await files.moveDirectory(getDirectory(layerId), discardedDirectory);
      await files.remove(discardedDirectory);
    },
  };
}
