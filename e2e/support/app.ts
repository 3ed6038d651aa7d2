import type { Locator, Page } from 'playwright-core';

import type {} from '@dev/browser/previewControls';
import type { SimulatedDeviceState } from '@dev/browser/simulatedDevice';
import { type Account, DEMO_TEAM_NAME } from '@dev/demo/demoAccounts';
import { PREVIEW_URL } from '@dev/launcher/serverPorts';

import { createPhonePage } from './browser';

interface OpenAppOptions {
  /** Without it the app opens at the sign-in screen. */
  account?: Account & { id?: string };
  /** The team to open, by default the one with the demo team's name. `null` opens none. */
  teamName?: string | null;
  /** Imports the demo layers for a test team's account. The demo accounts always have them. */
  hasDemoLayers?: boolean;
  device?: Partial<SimulatedDeviceState>;
}

/** Returns the first visible element whose whole text is, or whose text matches, `text`. */
export function findText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export async function simulateDevice(
  page: Page,
  changes: Partial<SimulatedDeviceState>,
): Promise<void> {
  await page.evaluate((state) => window.preview.simulateDevice(state), changes);
}

async function loadPreview(page: Page): Promise<void> {
  await page.goto(PREVIEW_URL);
  if (await page.evaluate(() => 'preview' in window)) return;
  const bundleUrl = await page.locator('script[src]').first().getAttribute('src');
  const response = await fetch(`${PREVIEW_URL}${bundleUrl}`);
  const cause = response.ok ? 'see the uncaught error' : (await response.text()).slice(0, 1000);
  throw new Error(`The preview did not start: ${cause}`);
}

/** Opens the app on a new simulated phone. */
export async function openApp(options: OpenAppOptions = {}): Promise<Page> {
  const { account, teamName = DEMO_TEAM_NAME, hasDemoLayers, device } = options;
  const page = await createPhonePage();
  await loadPreview(page);
  if (device) await simulateDevice(page, device);
  if (!account) return page;

  if (hasDemoLayers && account.id) {
    await page.evaluate((userId) => window.preview.installDemoLayers(userId), account.id);
  }
  await page.evaluate((credentials) => window.preview.services.auth.signIn(credentials), account);
  if (teamName !== null) {
    await findText(page, teamName).click();
    await page.getByRole('tab', { name: /Stacks/ }).waitFor();
  }
  return page;
}

/** Restarts the app with its stored data, also while the page is offline. */
export async function reopenApp(page: Page): Promise<void> {
  // A phone has the app installed, so the test process fetches the app's own files for the page.
  await page.route(`${PREVIEW_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium does not treat a page that was served this way as local.
  await page.context().grantPermissions(['local-network-access'], { origin: PREVIEW_URL });
  await loadPreview(page);
}
