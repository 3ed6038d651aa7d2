import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

const EXPORT_DIRECTORY = 'exports';

export const deviceSharing: SharingService = {
  async shareFile({ fileName, mimeType, uti, bytes }) {
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: fileName });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
