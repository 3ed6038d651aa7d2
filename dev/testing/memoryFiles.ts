import type { ByteReader, FileStorage } from '@/services/fileStorage';

export interface MemoryFiles extends FileStorage {
  contents: Map<string, Uint8Array>;
  /** While set, every write rejects with it. */
  writeError: Error | null;
}

function createMemoryReader(bytes: Uint8Array): ByteReader {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: () => undefined,
  };
}

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, Uint8Array>();

  function listDescendants(directory: string): string[] {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  function getBytes(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`File "${path}" does not exist`);
    return bytes;
  }

  const files: MemoryFiles = {
    contents,
    writeError: null,
    openReader: async (path) => createMemoryReader(getBytes(path)),
    readBytes: async (path) => getBytes(path),
    readText: async (path) => Buffer.from(getBytes(path)).toString(),
    hasFile: async (path) => contents.has(path),
    getUri: async (path) => `file:///documents/${path}`,
    async writeFile(path, content) {
      if (files.writeError) throw files.writeError;
      contents.set(path, new Uint8Array(Buffer.from(content)));
    },
    async createWriter(path) {
      await files.writeFile(path, '');
      const chunks: Uint8Array[] = [];
      return {
        async append(bytes) {
          if (files.writeError) throw files.writeError;
          chunks.push(bytes.slice());
        },
        close: async () => void contents.set(path, new Uint8Array(Buffer.concat(chunks))),
      };
    },
    async listDirectory(path) {
      const names = listDescendants(path).map((child) =>
        child.slice(path.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    async moveDirectory(sourcePath, targetPath) {
      for (const path of listDescendants(sourcePath)) {
        contents.set(targetPath + path.slice(sourcePath.length), getBytes(path));
        contents.delete(path);
      }
    },
    async remove(path) {
      for (const removedPath of [path, ...listDescendants(path)]) contents.delete(removedPath);
    },
  };
  return files;
}
