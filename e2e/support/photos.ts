import type { Page } from 'playwright-core';

import { findStackRow, pressButton } from './userActions';

interface PhotoOptions {
  width?: number;
  height?: number;
  /** The hue of the background, in degrees. */
  hue?: number;
}

/** Returns an SVG picture of a log stack in a forest. */
function drawLogStack({ width = 2400, height = 1800, hue = 140 }: PhotoOptions): string {
  const trees = Array.from({ length: 12 }, (_, index) => {
    const x = index * 36;
    const fill = `hsl(${hue} 35% ${22 + (index % 3) * 7}%)`;
    return `<path d="M${x - 34} 250 L${x} ${30 + ((index * 37) % 70)} L${x + 34} 250" fill="${fill}"/>`;
  });
  const logs = [0, 1, 2, 3].flatMap((row) =>
    Array.from({ length: 9 - row }, (_, column) => {
      const center = `cx="${56 + row * 18 + column * 36}" cy="${252 - row * 31}"`;
      const fill = `hsl(36 58% ${68 + ((row * 5 + column * 7) % 14)}%)`;
      return `<circle ${center} r="17" fill="${fill}" stroke="#5B3A1A" stroke-width="3"/>
        <circle ${center} r="9" fill="none" stroke="#B98A50"/><circle ${center} r="2" fill="#8A5524"/>`;
    }),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
    <rect width="400" height="300" fill="hsl(${hue + 60} 55% 84%)"/>${trees.join('')}
    <rect y="240" width="400" height="60" fill="#6B5A3E"/>${logs.join('')}</svg>`;
}

/** Chooses a drawn picture in the open "Add photo" sheet, and waits for the sheet to close. */
export async function choosePhoto(page: Page, options: PhotoOptions = {}): Promise<void> {
  const dataUrl = await page.evaluate((svg) => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    return image.decode().then(() => {
      const canvas = document.createElement('canvas');
      canvas.width = image.width;
      canvas.height = image.height;
      canvas.getContext('2d')?.drawImage(image, 0, 0);
      return canvas.toDataURL('image/jpeg');
    });
  }, drawLogStack(options));
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  await (await chooser).setFiles({ name: 'stack.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Choose from gallery' }).waitFor({ state: 'hidden' });
}

/** Opens the demo owner's firewood stack from the Stacks tab. */
export async function openStackA12(page: Page): Promise<void> {
  await page.getByLabel('Search stack number', { exact: true }).fill('A-12');
  await findStackRow(page, 'A-12').click();
}
