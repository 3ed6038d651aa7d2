import { useTeamSession } from './useTeamSession';

/** Returns a function that syncs at once, and retries the records and photos that failed. */
export function useSyncNow(): () => Promise<void> {
  const { sync, photos } = useTeamSession();
  return () => {
    photos.retryFailed();
    return sync.syncNow();
  };
}
