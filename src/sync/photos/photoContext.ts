import type { User } from '@/domain/team';
import type { AppServices } from '@/services/appServices';
import type { RecordStore } from '@/store/recordStoreTypes';

/** The dependencies of one user's photos in one team. */
export interface PhotoContext {
  services: Pick<AppServices, 'files' | 'photoStore' | 'connectivity' | 'clock' | 'generateId'>;
  user: User;
  teamId: string;
  records: RecordStore;
}

/** Returns the `FileStorage` directory of the user's own photos and cached teammates' photos. */
export function getPhotoDirectory({ user, teamId }: PhotoContext): string {
  return `photos/${user.id}/${teamId}`;
}

export function getPhotoPath(context: PhotoContext, photoId: string): string {
  return `${getPhotoDirectory(context)}/${photoId}.jpg`;
}
