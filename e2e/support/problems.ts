import type { BrowserContext, ConsoleMessage } from 'playwright-core';

import { EMULATOR_PORTS } from '@dev/backend/emulatorConfig';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

const IGNORED_MESSAGES = [
  // Chromium's software renderer, when a screenshot reads the map's pixels.
  /GL Driver Message|software WebGL/,
  // The Firestore SDK logs each failed request, which the sync cycle then handles.
  /@firebase\/firestore: .*(RPC_ERROR|RestConnection RPC)/,
];

/** Chromium logs every failed request, also a refused sign-in or one made while offline. */
function isEmulatorResponseLog(message: ConsoleMessage): boolean {
  const { url } = message.location();
  return (
    message.text().startsWith('Failed to load resource') &&
    Object.values(EMULATOR_PORTS).some((port) => url.includes(`:${port}/`))
  );
}

function isProblem(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !isEmulatorResponseLog(message) &&
    !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))
  );
}

export function watchForProblems(
  context: BrowserContext,
  onProblem: (problem: string) => void,
): void {
  context.on('console', (message) => {
    if (isProblem(message)) onProblem(`console.${message.type()}: ${message.text()}`);
  });
  context.on('weberror', (webError) => onProblem(`Uncaught: ${webError.error().stack}`));
  context.on('request', (request) => {
    const { protocol, hostname, href } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(hostname)) {
      onProblem(`Blocked request to another host: ${href}`);
    }
  });
}
