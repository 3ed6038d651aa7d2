import { useEffect, useState } from 'react';

import type { User } from '@/domain/team';
import { useServices } from '@/hooks/useServices';
import { readLastUser, storeLastUser } from '@/store/lastUser';

/**
 * Firebase Auth reports its persisted user only after trying to reload it, which takes up to 60 s
 * on a stalled connection. Until then, this returns the user of the previous launch.
 */
export function useSignedInUser(): User | null | 'loading' {
  const { auth, storage } = useServices();
  const [lastUser, setLastUser] = useState<User | null>(null);
  const [reportedUser, setReportedUser] = useState<User | null | 'loading'>('loading');

  useEffect(() => {
    // The stored copy only shortens the launch, so a storage error needs no message.
    readLastUser(storage).then(setLastUser, () => setLastUser(null));
    return auth.subscribeToUser((user) => {
      setReportedUser(user);
      storeLastUser(storage, user).catch(() => undefined);
    });
  }, [auth, storage]);

  return reportedUser === 'loading' && lastUser ? lastUser : reportedUser;
}
