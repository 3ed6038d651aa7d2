import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '../fileStorage';
import { openFileReader } from './byteReaders';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function createParentDirectory(entry: File | Directory): void {
  entry.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const deviceFiles: FileStorage = {
  openReader: async (path) => openFileReader(getFile(path)),
  readBytes: async (path) => getFile(path).bytes(),
  readText: async (path) => getFile(path).text(),
  hasFile: async (path) => getFile(path).exists,
  getUri: async (path) => getFile(path).uri,

  async createWriter(path) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      append: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  async writeFile(path, content) {
    // `File.write` is not atomic: a full disk would leave a truncated file at `path`.
    const temporaryFile = new File(Paths.cache, randomUUID());
    const file = getFile(path);
    try {
      temporaryFile.write(content);
      createParentDirectory(file);
      temporaryFile.moveSync(file, { overwrite: true });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
  },

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async moveDirectory(sourcePath, targetPath) {
    const target = getDirectory(targetPath);
    // `Directory.move` would nest the source inside an existing target.
    if (target.exists) throw new Error(`targetPath "${targetPath}" already exists`);
    createParentDirectory(target);
    await getDirectory(sourcePath).move(target);
  },

  async remove(path) {
    const entry = [getFile(path), getDirectory(path)].find(({ exists }) => exists);
    entry?.delete();
  },
};
