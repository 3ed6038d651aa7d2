import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Prints "started", and "stopped" after a delay when it is interrupted, as the emulators do. */
const SERVER_SCRIPT = `
  process.on('SIGINT', () => setTimeout(() => { console.log('stopped'); process.exit(); }, 100));
  setInterval(() => {}, 1000);
  console.log('started');`;

function spawnLauncher(taskBody) {
  const script = `require(${JSON.stringify(require.resolve('./launcher'))})
    .runLauncher(async (launcher) => { ${taskBody} });`;
  return spawn(process.execPath, ['--import', 'tsx', '--eval', script]);
}

function writeStartCall(script) {
  return `launcher.startProcess(process.execPath, ['--eval', ${JSON.stringify(script)}])`;
}

test('the exit status of the task is passed on', async () => {
  const launcher = spawnLauncher(`return ${writeStartCall('process.exit(3)')}.waitForExit();`);
  expect(await once(launcher, 'exit')).toEqual([3, null]);
});

test('a failed task prints its message and exits with 1', async () => {
  const launcher = spawnLauncher(`throw new Error('Java is missing.');`);
  const [errorOutput, [status]] = await Promise.all([
    text(launcher.stderr),
    once(launcher, 'exit'),
  ]);
  expect([errorOutput.trim(), status]).toEqual(['Java is missing.', 1]);
});

test('a registered action runs while the servers are still up', async () => {
  const launcher = spawnLauncher(`
    const server = ${writeStartCall(SERVER_SCRIPT)};
    launcher.runBeforeStop(() => console.log('running: ' + server.isRunning()));
    return 0;`);
  expect(await text(launcher.stdout)).toContain('running: true');
});

test('Ctrl-C lets each server finish its shutdown', async () => {
  const launcher = spawnLauncher(`return ${writeStartCall(SERVER_SCRIPT)}.waitForExit();`);
  await once(launcher.stdout, 'data');

  launcher.kill('SIGINT');

  const [output, [status]] = await Promise.all([text(launcher.stdout), once(launcher, 'exit')]);
  expect([output, status]).toEqual([expect.stringContaining('stopped'), 130]);
});
