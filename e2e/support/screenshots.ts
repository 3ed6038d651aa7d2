import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';

import { resolveProjectPath } from '@dev/launcher/projectPaths';

export const PHONE_VIEWPORTS = {
  small: { width: 360, height: 640 },
  standard: { width: 390, height: 844 },
};

const SETTLE_INTERVAL_MS = 300;
const MAX_CAPTURE_COUNT = 5;

/** Captures until two images in a row are equal. A spinner never settles, hence the limit. */
async function captureSettledImage(page: Page): Promise<Buffer> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 1; ; captureCount += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot();
    if (previousImage?.equals(image) || captureCount === MAX_CAPTURE_COUNT) return image;
    previousImage = image;
  }
}

/** Writes `screenshots/360x640/{name}.png` and `screenshots/390x844/{name}.png`. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  for (const viewport of [PHONE_VIEWPORTS.small, PHONE_VIEWPORTS.standard]) {
    await page.setViewportSize(viewport);
    const imagePath = resolveProjectPath(
      'screenshots',
      `${viewport.width}x${viewport.height}`,
      `${name}.png`,
    );
    await mkdir(path.dirname(imagePath), { recursive: true });
    await writeFile(imagePath, await captureSettledImage(page));
  }
}

/** Shows where a failed test stopped. Each test of a file overwrites the previous image. */
export async function captureLastPage(page: Page): Promise<void> {
  const testFileName = path.basename(expect.getState().testPath ?? '', '.test.ts');
  await page.screenshot({
    path: resolveProjectPath('screenshots', `last-page-${testFileName}.png`),
    scale: 'css',
  });
}
