/** Usage: runIntegrationTests.ts <Jest project>... [Jest option]... */
import './setTestPortOffset';

import { EMULATOR_LOOPBACK_HOST } from '@dev/backend/emulatorConfig';
import { seedDemoTeam } from '@dev/demo/seedDemoTeam';

import { startEmulators } from './emulators';
import { runLauncher } from './launcher';
import { startPreviewServer } from './metro';
import { checkEmulatorPrerequisites, checkPortsAreFree, findChromium } from './prerequisites';
import { resolveProjectPath } from './projectPaths';
import { SERVER_PORTS } from './serverPorts';

const BROWSER_PROJECTS = ['e2e', 'screenshots'];

void runLauncher(async (launcher) => {
  const jestArguments = process.argv.slice(2);
  if (jestArguments.length === 0)
    throw new Error('Name a Jest project: backend, e2e or screenshots.');
  const needsBrowser = BROWSER_PROJECTS.some((project) => jestArguments.includes(project));

  checkEmulatorPrerequisites();
  if (needsBrowser) findChromium();
  await checkPortsAreFree(SERVER_PORTS);
  await Promise.all([
    startEmulators(launcher, {
      host: EMULATOR_LOOPBACK_HOST,
      workingDirectory: resolveProjectPath('.cache/test'),
    }),
    needsBrowser && startPreviewServer(launcher, 'test'),
  ]);
  if (needsBrowser) await seedDemoTeam();

  const jest = launcher.startProcess(
    process.execPath,
    [require.resolve('jest/bin/jest'), '--runInBand', '--selectProjects', ...jestArguments],
    { env: { METADATA_SERVER_DETECTION: 'none' } },
  );
  return jest.waitForExit();
});
