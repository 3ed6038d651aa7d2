import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PrintingService } from '../printing';
import { deviceSharing } from './deviceSharing';

/** In points. The default is US Letter. */
const A4_PAGE_SIZE = { width: 595, height: 842 };

export const devicePrinting: PrintingService = {
  async sharePdf({ fileName, html }) {
    // Without `textZoom`, Android applies the system font scale and the pages overflow.
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_SIZE, textZoom: 100 });
    // expo-print names its file with a UUID, which the recipient should not see.
    const printedFile = new File(uri);
    const bytes = await printedFile.bytes();
    printedFile.delete();
    await deviceSharing.shareFile({
      fileName,
      mimeType: 'application/pdf',
      uti: 'com.adobe.pdf',
      bytes,
    });
  },
};
