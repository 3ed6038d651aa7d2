import type { StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/domain/records';
import type {
  ContainingFeature,
  FeatureListItem,
  ImportState,
  Layer,
  LayerFeature,
  LayerSettings,
} from '@/layers/layerTypes';
import type { AppServices } from '@/services/appServices';
import type { ExternalFile } from '@/services/filePicker';

export interface LayerStoreOptions {
  services: Pick<AppServices, 'storage' | 'files' | 'clock' | 'generateId'>;
  userId: string;
}

export type NameConflictChoice = 'replace' | 'keepBoth';

export interface LayerImportActions {
  /**
   * Imports `file` after any running import and reports through `importState`. Resolves when the
   * import has succeeded, failed or been cancelled, and never rejects.
   */
  importFile(file: ExternalFile): Promise<void>;
  resolveNameConflict(choice: NameConflictChoice): void;
  /** Ends an import that is running or waiting on a name conflict. */
  cancelImport(): void;
  /** Returns `importState` from `imported` or `failed` to `idle`. */
  dismissImportResult(): void;
}

/** Changes show in `layers` at once. Their promises reject if the change could not be saved. */
export interface LayerState extends LayerImportActions {
  isLoaded: boolean;
  /** The first layer is drawn on top. */
  layers: Layer[];
  /** Stored layers whose files cannot be read. `removeLayer` accepts their ids. */
  unreadableLayers: { id: string; name: string }[];
  importState: ImportState;

  /** Reads the stored layers, once, and deletes what an interrupted import left behind. */
  loadLayers(): Promise<void>;
  updateLayerSettings(layerId: string, changes: Partial<LayerSettings>): Promise<void>;
  setFolderEnabled(layerId: string, folder: number, isEnabled: boolean): Promise<void>;
  moveLayer(layerId: string, targetIndex: number): Promise<void>;
  removeLayer(layerId: string): Promise<void>;

  /** Returns the layer's features in file order, without reading their geometry. */
  listFeatures(layerId: string): Promise<FeatureListItem[]>;
  readFeature(layerId: string, featureId: number): Promise<LayerFeature>;
  /** Returns the smallest visible polygon with a name that contains `coordinates`. */
  findContainingFeature(coordinates: Coordinates): Promise<ContainingFeature | null>;
}

export type LayerStore = StoreApi<LayerState>;
