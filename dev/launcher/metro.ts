import { EMULATOR_LOOPBACK_HOST } from '@dev/backend/emulatorConfig';

import type { Launcher, ManagedProcess } from './launcher';
import { METRO_PORT } from './serverPorts';
import { waitUntilReady } from './waitUntilReady';

const METRO_URL = `http://${EMULATOR_LOOPBACK_HOST}:${METRO_PORT}`;
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // A lazily loaded module would be unavailable while the app is tried offline.
  EXPO_NO_METRO_LAZY: '1',
};

async function isMetroListening(): Promise<boolean> {
  const response = await fetch(`${METRO_URL}/status`).catch(() => null);
  return response?.ok ?? false;
}

/** Requests the bundle once, so that the first page load does not wait for a cold build. */
async function buildPreviewBundle(): Promise<void> {
  const html = await (await fetch(METRO_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${METRO_URL} has no script element.`);
  // Metro streams its progress to a multipart request, which prevents a timeout of `fetch`.
  const response = await fetch(METRO_URL + bundlePath, { headers: { Accept: 'multipart/mixed' } });
  await response.arrayBuffer();
}

/** Serves `dev/browser` on the loopback interface. Metro prints any error in the bundle. */
export async function startPreviewServer(
  launcher: Launcher,
  datasetId: string,
): Promise<ManagedProcess> {
  const metro = launcher.startProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev/browser', '--localhost', `--port=${METRO_PORT}`],
    {
      env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', EXPO_PUBLIC_DATASET_ID: datasetId },
    },
  );
  if (!(await waitUntilReady(metro, isMetroListening))) {
    throw new Error(`Metro did not start on port ${METRO_PORT}.`);
  }
  await buildPreviewBundle();
  return metro;
}

/** Serves `dev/phone` to a development build, with Expo's QR code and keyboard commands. */
export function startPhoneServer(launcher: Launcher, lanAddress: string): ManagedProcess {
  return launcher.startProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev/phone', '--dev-client', '--lan', `--port=${METRO_PORT}`],
    {
      stdio: 'inherit',
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_EMULATOR_HOST: lanAddress,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
  );
}
