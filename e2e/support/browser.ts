/// <reference types="jest" />
import { type Browser, chromium, type Page } from 'playwright-core';

import { findChromium } from '@dev/launcher/prerequisites';

import { watchForProblems } from './problems';
import { captureLastPage, PHONE_VIEWPORTS } from './screenshots';

const ACTION_TIMEOUT_MS = 30_000;
const NAVIGATION_TIMEOUT_MS = 150_000;

const CHROMIUM_ARGUMENTS = [
  '--disable-quic',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

let browser: Browser | undefined;
const problems: string[] = [];

afterEach(async () => {
  const testProblems = problems.splice(0);
  const contexts = browser?.contexts() ?? [];
  const lastPage = contexts.at(-1)?.pages()[0];
  if (lastPage) await captureLastPage(lastPage);
  await Promise.all(contexts.map((context) => context.close()));
  problems.length = 0;
  if (testProblems.length > 0) {
    throw new Error(`The browser reported:\n${[...new Set(testProblems)].join('\n')}`);
  }
});

afterAll(() => browser?.close());

/**
 * Returns a blank phone-size page with storage of its own, which is closed after the test. The
 * test fails if the page logs an error or a warning, or requests another host.
 */
export async function createPhonePage(): Promise<Page> {
  browser ??= await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORTS.standard,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Metro's sockets are left unconnected, so that saving a file does not reload a running test.
  await context.routeWebSocket(/.*/, () => {});
  watchForProblems(context, (problem) => problems.push(problem));
  return context.newPage();
}
