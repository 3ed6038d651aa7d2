import { format } from 'date-fns/format';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { ExternalFile, FilePicker } from '../filePicker';
import { openContentReader, openFileReader } from './byteReaders';

const FILE_URI_PATTERN = /^(content|file):\/\//;
/** Matches the name at the end of a path or of a document id, such as `primary:plan.kmz`. */
const LAYER_FILE_NAME_PATTERN = /[^:]+\.km[lz]$/i;

function toExternalFile(file: File, name: string): ExternalFile {
  return {
    name,
    // The size of an unreadable file is `null`, despite its type.
    size: file.size ?? 0,
    openReader: async () =>
      file.uri.startsWith('content:') ? openContentReader(file) : openFileReader(file),
  };
}

/**
 * Attachment URIs on Android often end in an id. Expo exposes their display name only by copying
 * to that name, unsanitized, which would let another app choose a path in this app's storage.
 */
function getOpenedFileName(file: File): string {
  const fileName = LAYER_FILE_NAME_PATTERN.exec(file.name)?.[0];
  return fileName ?? `Attachment ${format(Date.now(), 'd MMM HH:mm')}`;
}

function receiveOpenedFile(uri: string): ExternalFile {
  const file = new File(uri);
  // iOS leaves its copy in Documents/Inbox for good, but purges the cache.
  if (uri.startsWith('file:') && uri.includes('/Documents/Inbox/') && file.exists) {
    file.moveSync(Paths.cache, { overwrite: true });
  }
  return toExternalFile(file, getOpenedFileName(file));
}

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({
      // Android labels KML files with generic types, so a narrower filter would disable them.
      type: '*/*',
      // Android would copy a file of any size, on the main thread, before its size is checked.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    const asset = assets?.[0];
    return asset ? toExternalFile(new File(asset.uri), asset.name) : null;
  },

  subscribeToOpenedFiles(listener) {
    function reportUrl(url: string): void {
      if (!FILE_URI_PATTERN.test(url)) return;
      Linking.clearInitialURL();
      listener(receiveOpenedFile(url));
    }

    // The latest URL that arrived without a subscriber: at launch, or before sign-in.
    const pendingUrl = Linking.getLinkingURL();
    // A launch from Android's recent apps repeats an old URL, whose permission has expired.
    if (pendingUrl && FILE_URI_PATTERN.test(pendingUrl) && new File(pendingUrl).exists) {
      reportUrl(pendingUrl);
    }
    const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
    return () => subscription.remove();
  },
};
