import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { FileStorage } from '@/services/fileStorage';

import { createBlobReader, readBlobBytes } from './blobReader';

function createBlob(content: Uint8Array | string): Blob {
  return new Blob([typeof content === 'string' ? content : new Uint8Array(content)]);
}

/** Keeps each file as a Blob in IndexedDB, keyed by its path. Directories are implicit. */
export function createBrowserFiles(databaseName: string): FileStorage {
  const store = createStore(databaseName, 'files');
  const objectUrls = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, store);
    if (!blob) throw new Error(`The file "${path}" does not exist.`);
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    objectUrls.delete(path);
  }

  async function removeBlobs(paths: string[]): Promise<void> {
    await delMany(paths, store);
    paths.forEach((path) => objectUrls.delete(path));
  }

  async function listDescendants(directoryPath: string): Promise<string[]> {
    return (await keys<string>(store)).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    openReader: async (path) => createBlobReader(await readBlob(path)),
    async createWriter(path) {
      const chunks: Blob[] = [];
      await writeBlob(path, new Blob());
      return {
        async append(bytes) {
          chunks.push(createBlob(bytes));
        },
        close: () => writeBlob(path, new Blob(chunks)),
      };
    },
    readBytes: async (path) => readBlobBytes(await readBlob(path)),
    readText: async (path) => (await readBlob(path)).text(),
    writeFile: (path, content) => writeBlob(path, createBlob(content)),
    hasFile: async (path) => (await get(path, store)) !== undefined,
    async listDirectory(directoryPath) {
      const childNames = (await listDescendants(directoryPath)).map((path) =>
        path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(childNames)];
    },
    async moveDirectory(sourcePath, targetPath) {
      const paths = await listDescendants(sourcePath);
      const blobs = await getMany<Blob>(paths, store);
      await setMany(
        paths.map((path, index) => [targetPath + path.slice(sourcePath.length), blobs[index]]),
        store,
      );
      await removeBlobs(paths);
    },
    remove: async (path) => removeBlobs([path, ...(await listDescendants(path))]),
    async getUri(path) {
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(await readBlob(path));
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
  };
}
