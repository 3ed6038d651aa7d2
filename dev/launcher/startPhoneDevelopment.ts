import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { seedDemoTeam } from '@dev/demo/seedDemoTeam';

import { printInstructions, startDevelopmentEmulators } from './developmentSession';
import { runLauncher } from './launcher';
import { startPhoneServer } from './metro';
import { checkEmulatorPrerequisites, checkPortsAreFree } from './prerequisites';
import { resolveProjectPath } from './projectPaths';
import { SERVER_PORTS } from './serverPorts';

const ALL_INTERFACES_HOST = '0.0.0.0';

function findLanAddress(): string {
  const externalAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  const lanAddress = process.env.LAN_ADDRESS ?? externalAddress?.address;
  if (!lanAddress) throw new Error('No LAN address found. Join a network or set LAN_ADDRESS.');
  return lanAddress;
}

/** Expo looks for `.env` beside the entry, while the Mapbox token is in the project's. */
function loadMapboxToken(): void {
  const environmentPath = resolveProjectPath('.env');
  if (existsSync(environmentPath)) process.loadEnvFile(environmentPath);
  if (!process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim()) {
    throw new Error('The map on a phone needs EXPO_PUBLIC_MAPBOX_TOKEN in .env. See .env.example.');
  }
}

void runLauncher(async (launcher) => {
  loadMapboxToken();
  checkEmulatorPrerequisites();
  await checkPortsAreFree(SERVER_PORTS);
  const lanAddress = findLanAddress();
  const emulators = await startDevelopmentEmulators(launcher, ALL_INTERFACES_HOST);
  await seedDemoTeam();
  printInstructions(`The emulators are open to this network at ${lanAddress}.`);
  const metro = startPhoneServer(launcher, lanAddress);
  return Promise.race([metro.waitForExit(), emulators.waitForExit()]);
});
