import { useConfirm, useToast } from '@/hooks/useFeedback';
import { useLayers } from '@/hooks/useLayers';
import type { LayerSettings } from '@/layers/layerTypes';

interface LayerActions {
  changeSettings(changes: Partial<LayerSettings>): void;
  toggleFolder(folder: number, isEnabled: boolean): void;
  moveToIndex(targetIndex: number): void;
  /** Asks for confirmation first. */
  requestRemoval(layerName: string): Promise<void>;
}

/** Returns the changes that a user can make to a layer. Each shows a failed save. */
export function useLayerActions(layerId: string): LayerActions {
  const toast = useToast();
  const confirm = useConfirm();
  const updateLayerSettings = useLayers('updateLayerSettings');
  const setFolderEnabled = useLayers('setFolderEnabled');
  const moveLayer = useLayers('moveLayer');
  const removeLayer = useLayers('removeLayer');

  function reportFailure(change: Promise<void>): void {
    change.catch((error: unknown) => toast.showError('The change could not be saved.', error));
  }

  return {
    changeSettings: (changes) => reportFailure(updateLayerSettings(layerId, changes)),
    toggleFolder: (folder, isEnabled) =>
      reportFailure(setFolderEnabled(layerId, folder, isEnabled)),
    moveToIndex: (targetIndex) => reportFailure(moveLayer(layerId, targetIndex)),
    async requestRemoval(layerName) {
      const isConfirmed = await confirm({
        title: 'Remove this layer?',
        message: `“${layerName}” will be removed from this phone. The original file is not affected.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) reportFailure(removeLayer(layerId));
    },
  };
}
