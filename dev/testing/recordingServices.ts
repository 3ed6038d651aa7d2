import type { LinkingService } from '@/services/linking';
import type { PrintableDocument, PrintingService } from '@/services/printing';
import type { SharedFile, SharingService } from '@/services/sharing';
import type { WakeLock } from '@/services/wakeLock';

/** The output-only services, each of which records its calls. */
export interface RecordingServices {
  linking: LinkingService & { openedUrls: string[]; settingsOpenCount: number };
  sharing: SharingService & { sharedFiles: SharedFile[]; sharedTexts: string[] };
  printing: PrintingService & { sharedPdfs: PrintableDocument[] };
  wakeLock: WakeLock & { holderCount: number };
}

export function createRecordingServices(): RecordingServices {
  const services: RecordingServices = {
    linking: {
      openedUrls: [],
      settingsOpenCount: 0,
      openUrl: async (url) => void services.linking.openedUrls.push(url),
      openAppSettings: async () => void services.linking.settingsOpenCount++,
    },
    sharing: {
      sharedFiles: [],
      sharedTexts: [],
      shareFile: async (file) => void services.sharing.sharedFiles.push(file),
      shareText: async (text) => void services.sharing.sharedTexts.push(text),
    },
    printing: {
      sharedPdfs: [],
      sharePdf: async (document) => void services.printing.sharedPdfs.push(document),
    },
    wakeLock: {
      holderCount: 0,
      acquire() {
        services.wakeLock.holderCount++;
        return () => void services.wakeLock.holderCount--;
      },
    },
  };
  return services;
}
