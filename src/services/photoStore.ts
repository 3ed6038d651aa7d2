export interface PhotoStore {
  /**
   * Uploads a JPEG and returns its remote URL. Repeating an upload is safe.
   * @param localPath The file's path in `FileStorage`.
   * @param remotePath `{teamId}/{uploaderId}/{photoId}.jpg`
   */
  upload(localPath: string, remotePath: string): Promise<string>;
  get(url: string): Promise<Uint8Array>;
  remove(url: string): Promise<void>;
}
