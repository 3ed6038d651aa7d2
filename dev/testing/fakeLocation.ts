import type { Position } from '@/domain/records';
import type { LocationAccess, LocationService } from '@/services/location';

export interface FakeLocation extends LocationService {
  access: LocationAccess;
  /** What `access` becomes when it is requested while `undetermined`. */
  accessAfterPrompt: LocationAccess;
  watchers: Set<(position: Position) => void>;
  /** Sends `position` to the current watchers, and to each later one when it starts. */
  setPosition(position: Position): void;
}

export function createFakeLocation(): FakeLocation {
  let lastPosition: Position | undefined;
  const location: FakeLocation = {
    access: 'granted',
    accessAfterPrompt: 'granted',
    watchers: new Set(),
    getAccess: async () => location.access,
    async requestAccess() {
      if (location.access === 'undetermined') location.access = location.accessAfterPrompt;
      return location.access;
    },
    watchPosition(onPosition) {
      location.watchers.add(onPosition);
      if (lastPosition) onPosition(lastPosition);
      return () => void location.watchers.delete(onPosition);
    },
    setPosition(position) {
      lastPosition = position;
      for (const watcher of [...location.watchers]) watcher(position);
    },
  };
  return location;
}
