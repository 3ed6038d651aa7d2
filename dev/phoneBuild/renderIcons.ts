/** Renders the PNG files in `assets/icons/` from the SVG sources there. */
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';

import { findChromium } from '@dev/launcher/prerequisites';
import { resolveProjectPath } from '@dev/launcher/projectPaths';

const SIZE_PX = 1024;

interface IconLayout {
  fileName: string;
  hasBackground: boolean;
  /** The logo's width, as a fraction of the image. */
  logoScale: number;
  /** Moves the logo down, to centre its bounding box in a square mask. */
  logoOffsetY?: number;
}

const ICON_LAYOUTS: IconLayout[] = [
  { fileName: 'icon.png', hasBackground: true, logoScale: 0.72, logoOffsetY: 0.035 },
  // Android guarantees only a central circle of 61% of an adaptive icon.
  { fileName: 'adaptive-foreground.png', hasBackground: false, logoScale: 0.5 },
  { fileName: 'adaptive-background.png', hasBackground: true, logoScale: 0 },
  { fileName: 'splash.png', hasBackground: false, logoScale: 1 },
];

function createImageTag(fileName: string, scale: number, offsetY = 0): string {
  const svg = readFileSync(resolveProjectPath('assets/icons', fileName), 'base64');
  const transform = `translateY(${offsetY * 100}%) scale(${scale})`;
  const style = `position: fixed; inset: 0; width: 100%; transform: ${transform}`;
  return `<img style="${style}" src="data:image/svg+xml;base64,${svg}">`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const { fileName, hasBackground, logoScale, logoOffsetY } of ICON_LAYOUTS) {
    const background = hasBackground ? createImageTag('background.svg', 1) : '';
    await page.setContent(background + createImageTag('logo.svg', logoScale, logoOffsetY));
    const path = resolveProjectPath('assets/icons', fileName);
    await page.screenshot({ path, omitBackground: !hasBackground });
  }
  await browser.close();
}

void renderIcons();
