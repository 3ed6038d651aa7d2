import { formatCount } from '@/domain/format';
import { countUnsyncedRecords } from '@/store/unsyncedRecords';

import { useAccountStore } from './useAccountStore';
import { useConfirm, useToast } from './useFeedback';
import { useServices } from './useServices';

function getSignOutMessage(unsyncedCount: number): string {
  if (unsyncedCount === 0)
    return 'All your records are synced. You need a connection to sign in again.';
  const records = formatCount(unsyncedCount, 'record has', 'records have');
  return `${records} not been synced. Nothing is deleted, but your team will not see these changes until you sign in on this phone again.`;
}

/** Returns a function that confirms and signs out. It deletes nothing, and needs no open team. */
export function useSignOut(): () => Promise<void> {
  const { auth, storage } = useServices();
  const { user } = useAccountStore();
  const confirm = useConfirm();
  const toast = useToast();
  return async () => {
    try {
      const unsyncedCount = await countUnsyncedRecords(storage, user.id);
      const isConfirmed = await confirm({
        title: 'Sign out?',
        message: getSignOutMessage(unsyncedCount),
        confirmLabel: unsyncedCount > 0 ? 'Sign out anyway' : 'Sign out',
        isDestructive: unsyncedCount > 0,
      });
      if (isConfirmed) await auth.signOut();
    } catch (error) {
      toast.showError('Could not sign out.', error);
    }
  };
}
