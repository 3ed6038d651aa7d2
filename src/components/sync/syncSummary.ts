import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import { formatNumber } from '@/domain/format';
import type { SyncStatus } from '@/sync/syncStatus';

interface SyncSummary {
  /** One or two words, for a tag. */
  label: string;
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

export function getSyncSummary(status: SyncStatus): SyncSummary {
  switch (status.condition) {
    case 'removed':
      return {
        label: 'Sync stopped',
        tone: 'red',
        icon: 'person-remove-outline',
        title: 'You were removed from this team',
        message:
          'Sync has stopped. The records on this phone are kept, and you can export them from Reports.',
      };
    case 'refused':
      return {
        label: `${formatNumber(status.errorCount)} failed`,
        tone: 'red',
        icon: 'alert-circle-outline',
        title: 'Some changes were not accepted',
        message: 'They are safe on this phone. Tap “Sync now” to send them again.',
      };
    case 'restoring':
      return {
        label: 'Restoring',
        tone: 'blue',
        icon: 'cloud-download-outline',
        title: 'Downloading your team’s records',
        message: 'You can keep working meanwhile.',
      };
    case 'pending':
      return {
        label: `${formatNumber(status.pendingCount)} pending`,
        tone: 'amber',
        icon: 'time-outline',
        title: status.isOnline ? 'Changes are waiting to sync' : 'Waiting for a connection',
        message: 'Your changes are saved on this phone and will be sent automatically.',
      };
    case 'offline':
      return {
        label: 'Offline',
        tone: 'neutral',
        icon: 'cloud-offline-outline',
        title: 'You are offline',
        message: 'All your changes are synced. Your team’s changes arrive when you reconnect.',
      };
    case 'failing':
      return {
        label: 'Sync delayed',
        tone: 'amber',
        icon: 'cloud-offline-outline',
        title: 'The last sync did not finish',
        message: 'Your team’s latest changes may be missing. Sterwood tries again every minute.',
      };
    case 'synced':
      return {
        label: 'Up to date',
        tone: 'green',
        icon: 'cloud-done-outline',
        title: 'Everything is synced',
        message: 'Your records are backed up, and your team can see them.',
      };
  }
}
