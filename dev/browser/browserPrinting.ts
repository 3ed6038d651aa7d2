import type { PrintingService } from '@/services/printing';

const FRAME_ID = 'print-frame';

function loadHiddenFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.srcdoc = html;
  frame.hidden = true;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** Opens the browser's print dialog, whose "Save as PDF" produces the file. */
export const browserPrinting: PrintingService = {
  async sharePdf({ fileName, html }) {
    const frame = await loadHiddenFrame(html);
    // The dialog proposes the title of the top-level page as the file name.
    const pageTitle = document.title;
    document.title = fileName.replace(/\.pdf$/, '');
    frame.contentWindow?.print();
    document.title = pageTitle;
  },
};
