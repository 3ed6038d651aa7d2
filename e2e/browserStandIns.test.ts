import { openApp, reopenApp } from './support/app';

/** Picks an image of the given size, and returns the size of the JPEG that the app receives. */
async function pickImageOfSize(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer }),
  );
  return page.evaluate(() =>
    window.preview.services.imagePicker
      .pickImage('gallery', 1600)
      .then(({ jpegBytes }) => createImageBitmap(new Blob([jpegBytes])))
      .then((image) => [image.width, image.height]),
  );
}

test('storage keeps more than localStorage can hold across a restart', async () => {
  const page = await openApp();
  await page.evaluate(() => window.preview.services.storage.setItem('large', 'x'.repeat(30e6)));

  await reopenApp(page);

  const storedLength = await page.evaluate(() =>
    window.preview.services.storage.getItem('large').then((value) => value.length),
  );
  expect(storedLength).toBe(30e6);
});

test('an image is scaled down to the long edge and never enlarged', async () => {
  const page = await openApp();

  expect(await pickImageOfSize(page, 2400, 3200)).toEqual([1200, 1600]);
  expect(await pickImageOfSize(page, 800, 600)).toEqual([800, 600]);
});
