import { NO_FOLDER, type Layer, type LayerFolder } from './layerTypes';

/** Returns the indices of the folders that are switched off or inside one that is. */
export function getHiddenFolders(
  folders: readonly LayerFolder[],
  disabledFolders: readonly number[],
): Set<number> {
  const hiddenFolders = new Set(disabledFolders);
  folders.forEach(({ parent }, index) => {
    if (hiddenFolders.has(parent)) hiddenFolders.add(index);
  });
  return hiddenFolders;
}

/** Returns the names from the outermost folder down to `folder`. */
export function getFolderPath(layer: Pick<Layer, 'content'>, folder: number): string[] {
  if (folder === NO_FOLDER) return [];
  const { name, parent } = layer.content.folders[folder]!;
  return [...getFolderPath(layer, parent), name];
}

export function listInitiallyDisabledFolders(folders: readonly LayerFolder[]): number[] {
  return folders.flatMap(({ isInitiallyVisible }, index) => (isInitiallyVisible ? [] : [index]));
}
