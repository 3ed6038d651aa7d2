import type { SharingService } from '@/services/sharing';

/** Downloads a shared file and copies shared text, since desktop browsers have no share sheet. */
export const browserSharing: SharingService = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  shareText: (text) => navigator.clipboard.writeText(text),
};
