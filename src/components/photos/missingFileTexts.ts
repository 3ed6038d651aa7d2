import type { IconName } from '@/components/Icon';

import type { MissingFileStatus } from './usePhotoFile';

interface MissingFileText {
  icon: IconName;
  label: string;
  explanation: string;
}

export const MISSING_FILE_TEXTS: Record<MissingFileStatus, MissingFileText> = {
  notUploaded: {
    icon: 'time-outline',
    label: 'Not uploaded yet',
    explanation: 'This photo appears once the phone that took it has uploaded it.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    label: 'Needs a connection',
    explanation: 'This photo is not on your phone yet. It loads when you are back online.',
  },
  failed: {
    icon: 'alert-circle-outline',
    label: 'Could not load',
    explanation: 'This photo could not be downloaded.',
  },
};
