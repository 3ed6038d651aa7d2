import type { Page } from 'playwright-core';

import type { Coordinates } from '@/domain/records';
import type { MapContainer } from '@dev/browser/map/MapLibreView';

import { pressButton } from './userActions';

type FileInput = string | { name: string; mimeType: string; buffer: Buffer };

const MAP_SELECTOR = '[data-testid=map]';

/** Waits until the camera is still and all data is drawn. */
export async function waitForIdleMap(page: Page): Promise<void> {
  await page.waitForFunction((selector) => {
    const map = document.querySelector<MapContainer>(selector)?.map;
    return map?.loaded() && !map.isMoving();
  }, MAP_SELECTOR);
}

export async function openMapTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Map/ }).click();
  await waitForIdleMap(page);
}

/** Presses the button `buttonName` and answers the file picker with `file`. */
export async function chooseLayerFile(
  page: Page,
  file: FileInput,
  buttonName = 'Import layer',
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
}

/** Waits until the style layers whose id ends with `idSuffix` draw `count` distinct features. */
export async function waitForRenderedCount(
  page: Page,
  idSuffix: string,
  count: number,
): Promise<void> {
  await page.waitForFunction(
    (expected) => {
      const map = document.querySelector<MapContainer>(expected.selector)?.map;
      if (!map?.loaded()) return false;
      const features = map
        .queryRenderedFeatures()
        .filter(({ layer }) => layer.id.endsWith(expected.idSuffix));
      return new Set(features.map(({ properties }) => properties.id)).size === expected.count;
    },
    { selector: MAP_SELECTOR, idSuffix, count },
    { polling: 200 },
  );
}

export async function jumpTo(page: Page, center: Coordinates, zoom: number): Promise<void> {
  await page
    .locator(MAP_SELECTOR)
    .evaluate((container: MapContainer, camera) => void container.map!.jumpTo(camera), {
      center,
      zoom,
    });
  await waitForIdleMap(page);
}

/** Taps the map at `coordinates`, and holds for `holdMs`. */
export async function pressMap(page: Page, coordinates: Coordinates, holdMs = 0): Promise<void> {
  await waitForIdleMap(page);
  const map = page.locator(MAP_SELECTOR);
  const { x, y } = await map.evaluate(
    (container: MapContainer, target) => container.map!.project(target),
    coordinates,
  );
  const box = (await map.boundingBox())!;
  await page.mouse.click(box.x + x, box.y + y, { delay: holdMs });
}
