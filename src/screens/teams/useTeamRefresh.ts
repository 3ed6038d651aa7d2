import { useEffect, useState } from 'react';

import { getErrorMessage } from '@/domain/errors';
import { useAccountStore } from '@/hooks/useAccountStore';

type RefreshState = { status: 'loading' | 'loaded' } | { status: 'failed'; message: string };

/** Downloads the user's teams on mount, on `retry`, and when `isOnline` changes. */
export function useTeamRefresh(isOnline: boolean): { refresh: RefreshState; retry: () => void } {
  const account = useAccountStore();
  const [refresh, setRefresh] = useState<RefreshState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isLatestRequest = true;
    account.refreshTeams().then(
      () => isLatestRequest && setRefresh({ status: 'loaded' }),
      (error: unknown) =>
        isLatestRequest && setRefresh({ status: 'failed', message: getErrorMessage(error) }),
    );
    return () => {
      isLatestRequest = false;
    };
  }, [account, isOnline, retryCount]);

  function retry(): void {
    setRefresh({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { refresh, retry };
}
