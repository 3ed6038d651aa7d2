const PHOTO_PATH_PATTERN =
  /^([A-Za-z0-9-]{1,64})\/([A-Za-z0-9-]{1,128})\/([A-Za-z0-9-]{1,64})\.jpg$/;

export interface PhotoAddress {
  teamId: string;
  uploaderId: string;
  photoId: string;
}

/** Parses `{teamId}/{uploaderId}/{photoId}.jpg`. Returns `null` for any other `remotePath`. */
export function parsePhotoPath(remotePath: string): PhotoAddress | null {
  const [, teamId, uploaderId, photoId] = PHOTO_PATH_PATTERN.exec(remotePath) ?? [];
  return teamId && uploaderId && photoId ? { teamId, uploaderId, photoId } : null;
}
