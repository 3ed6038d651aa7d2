import { openSettings, openURL } from 'expo-linking';

import type { LinkingService } from '../linking';

export const deviceLinking: LinkingService = {
  // No `canOpenURL` first: since Android 11 it denies apps that the manifest does not query.
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: () => openSettings(),
};
