export interface ByteReader {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface ByteWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's persistent files. Paths are relative to the document directory and use `/`.
 * Methods that create a file create its parent directories and replace an existing file.
 */
export interface FileStorage {
  openReader(path: string): Promise<ByteReader>;
  createWriter(path: string): Promise<ByteWriter>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the names of the direct children, or none if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Renames `sourcePath` to `targetPath`, which must not exist. */
  moveDirectory(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns a URI that maps and images can load. It is valid until the app restarts. */
  getUri(path: string): Promise<string>;
}
