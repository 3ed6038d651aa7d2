import { EMULATOR_LOOPBACK_HOST } from '@dev/backend/emulatorConfig';
import { seedDemoTeam } from '@dev/demo/seedDemoTeam';

import { loadDatasetId, printInstructions, startDevelopmentEmulators } from './developmentSession';
import { runLauncher } from './launcher';
import { startPreviewServer } from './metro';
import { checkEmulatorPrerequisites, checkPortsAreFree } from './prerequisites';
import { PREVIEW_URL, SERVER_PORTS } from './serverPorts';

void runLauncher(async (launcher) => {
  checkEmulatorPrerequisites();
  await checkPortsAreFree(SERVER_PORTS);
  const servers = await Promise.all([
    startPreviewServer(launcher, loadDatasetId()),
    startDevelopmentEmulators(launcher, EMULATOR_LOOPBACK_HOST),
  ]);
  await seedDemoTeam();
  printInstructions(`Sterwood is running at ${PREVIEW_URL}`);
  await Promise.race(servers.map((server) => server.waitForExit()));
  throw new Error(
    'A server stopped unexpectedly. See the output above and the logs in .cache/dev.',
  );
});
