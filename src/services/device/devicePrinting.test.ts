import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { devicePrinting } from './devicePrinting';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { fileName: 'Load list.pdf', html: '<p>A-12</p>' };

let printedFile;

beforeEach(() => {
  jest.clearAllMocks();
  printedFile = new File(Paths.cache, 'Print', 'd1f0.pdf');
  printedFile.create({ intermediates: true, overwrite: true });
  printedFile.write(Uint8Array.of(37, 80, 68, 70));
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

test('prints on A4 at a fixed text size', async () => {
  await devicePrinting.sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('shares the printed bytes as a PDF with the name of the document', async () => {
  await devicePrinting.sharePdf(DOCUMENT);

  const [uri, options] = shareAsync.mock.lastCall;
  expect(new File(uri).name).toBe('Load list.pdf');
  expect([...(await new File(uri).bytes())]).toEqual([37, 80, 68, 70]);
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

test('removes the temporary file of expo-print', async () => {
  await devicePrinting.sharePdf(DOCUMENT);

  expect(printedFile.exists).toBe(false);
});

test('shares nothing if printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('Printing did not complete'));

  await expect(devicePrinting.sharePdf(DOCUMENT)).rejects.toThrow('Printing did not complete');
  expect(shareAsync).not.toHaveBeenCalled();
});
