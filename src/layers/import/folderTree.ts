import { getHiddenFolders, listInitiallyDisabledFolders } from '../layerFolders';
import { NO_FOLDER, type LayerFolder } from '../layerTypes';

const HIDDEN_ITEMS_FOLDER_NAME = 'Hidden in the file';

/** An open `Folder`, `Document` or `NetworkLink`. */
export interface FolderNode {
  name: string;
  isHidden: boolean;
  parent: FolderNode | null;
  /** `false` for a file's outermost `Document`, which stands for the layer or the link itself. */
  isListed: boolean;
  /** Set when the folder gets its first item. */
  index?: number;
  hiddenItemsFolder?: FolderNode;
}

export function createFolderNode(parent: FolderNode | null, isListed: boolean): FolderNode {
  return { name: '', isHidden: false, parent, isListed };
}

/** Numbers folders as they get content, so that empty ones are left out. */
export class FolderTree {
  private readonly entries: { node: FolderNode; parent: number; ownItemCount: number }[] = [];
  private itemCount = 0;

  /** Counts a feature or overlay in `node`, and returns the folder index to store with it. */
  addItem(node: FolderNode, isItemHidden: boolean): number {
    // A hidden item in a visible folder goes to a hidden subfolder, where it can be switched on.
    const needsOwnFolder = isItemHidden && !isInsideHiddenNode(node);
    const index = this.getIndex(needsOwnFolder ? getHiddenItemsFolder(node) : node);
    if (index !== NO_FOLDER) this.entries[index]!.ownItemCount++;
    this.itemCount++;
    return index;
  }

  listFolders(): { folders: LayerFolder[]; hiddenItemCount: number } {
    const folders = this.entries.map(({ node, parent, ownItemCount }) => ({
      name: node.name || 'Unnamed folder',
      parent,
      itemCount: ownItemCount,
      isInitiallyVisible: !node.isHidden,
    }));
    let hiddenItemCount = 0;
    for (const index of getHiddenFolders(folders, listInitiallyDisabledFolders(folders))) {
      hiddenItemCount += folders[index]!.itemCount;
    }
    for (const folder of [...folders].reverse()) {
      if (folder.parent !== NO_FOLDER) folders[folder.parent]!.itemCount += folder.itemCount;
    }
    if (hiddenItemCount < this.itemCount) return { folders, hiddenItemCount };

    // Google Earth saves an unticked layer as wholly hidden, which would import as an empty map.
    for (const folder of folders) folder.isInitiallyVisible = true;
    return { folders, hiddenItemCount: 0 };
  }

  private getIndex(node: FolderNode | null): number {
    if (node === null) return NO_FOLDER;
    if (!node.isListed) return this.getIndex(node.parent);
    if (node.index === undefined) {
      const parent = this.getIndex(node.parent);
      node.index = this.entries.length;
      this.entries.push({ node, parent, ownItemCount: 0 });
    }
    return node.index;
  }
}

function isInsideHiddenNode(node: FolderNode | null): boolean {
  return node !== null && (node.isHidden || isInsideHiddenNode(node.parent));
}

function getHiddenItemsFolder(parent: FolderNode): FolderNode {
  const name = HIDDEN_ITEMS_FOLDER_NAME;
  return (parent.hiddenItemsFolder ??= { name, isHidden: true, parent, isListed: true });
}
