import { closeSync, existsSync, fstatSync, openSync, readSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ExternalFile } from '@/services/filePicker';
import type { ByteReader, FileStorage } from '@/services/fileStorage';

/** Returns a `FileStorage` whose document directory is `rootDirectory`. */
export function createNodeFiles(rootDirectory: string): FileStorage {
  const resolvePath = (path: string): string => join(rootDirectory, path);

  async function createParentDirectory(path: string): Promise<void> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
  }

  return {
    openReader: async (path) => openReader(resolvePath(path)),
    async createWriter(path) {
      await createParentDirectory(path);
      const handle = await open(resolvePath(path), 'w');
      return { append: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
    readBytes: (path) => readFile(resolvePath(path)),
    readText: (path) => readFile(resolvePath(path), 'utf8'),
    async writeFile(path, content) {
      await createParentDirectory(path);
      await writeFile(resolvePath(path), content);
    },
    hasFile: async (path) => existsSync(resolvePath(path)),
    listDirectory: async (path) =>
      existsSync(resolvePath(path)) ? readdir(resolvePath(path)) : [],
    async moveDirectory(sourcePath, targetPath) {
      await createParentDirectory(targetPath);
      await rename(resolvePath(sourcePath), resolvePath(targetPath));
    },
    remove: (path) => rm(resolvePath(path), { recursive: true, force: true }),
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
  };
}

export async function openExternalFile(path: string): Promise<ExternalFile> {
  const { size } = await stat(path);
  return { name: basename(path), size, openReader: async () => openReader(path) };
}

function openReader(path: string): ByteReader {
  const descriptor = openSync(path, 'r');
  return {
    size: fstatSync(descriptor).size,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    },
    close: () => closeSync(descriptor),
  };
}
