import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';

import { PROJECT_DIRECTORY } from './projectPaths';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const STOP_TIMEOUT_MS = 60_000;
/** A shell reports termination by a signal as this number plus the signal's. */
const SIGNAL_STATUS_BASE = 128;

export interface ManagedProcess {
  isRunning(): boolean;
  waitForExit(): Promise<number>;
}

export interface Launcher {
  /** `options.env` is added to this process's environment. The process stops with the launcher. */
  startProcess(
    command: string,
    args: string[],
    options?: Pick<SpawnOptions, 'cwd' | 'stdio'> & { env?: Record<string, string> },
  ): ManagedProcess;
  /** Registers `action` to run when the launcher stops, before any process is stopped. */
  runBeforeStop(action: () => void): void;
}

/**
 * Runs `task` until it returns an exit status, fails or is interrupted. Then stops every process
 * that it started, and exits.
 */
export async function runLauncher(task: (launcher: Launcher) => Promise<number>): Promise<never> {
  const stopFunctions: (() => Promise<void>)[] = [];
  const beforeStopActions: (() => void)[] = [];
  let isStopping = false;

  const startProcess: Launcher['startProcess'] = (command, args, options) => {
    if (isStopping) throw new Error(`Cannot start ${command}: the launcher is stopping.`);
    // A separate process group does not receive the terminal's Ctrl-C, so it stops only when told.
    const child = spawn(command, args, {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
      ...options,
      env: { ...process.env, ...options?.env },
      detached: true,
    });
    const exitStatus = once(child, 'exit').then(([status]): number => status ?? 1);
    const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;
    stopFunctions.push(async () => {
      const processId = child.pid;
      if (processId === undefined || !isRunning()) return;
      process.kill(-processId, 'SIGINT');
      const killTimer = setTimeout(() => process.kill(-processId, 'SIGKILL'), STOP_TIMEOUT_MS);
      await exitStatus;
      clearTimeout(killTimer);
    });
    return { isRunning, waitForExit: () => exitStatus };
  };

  const launcher: Launcher = {
    startProcess,
    runBeforeStop: (action) => beforeStopActions.push(action),
  };

  const interruption = new Promise<number>((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(SIGNAL_STATUS_BASE + constants.signals[signal]));
    }
  });
  const launcherStatus = await Promise.race([task(launcher), interruption]).catch(
    (error: Error) => {
      console.error(`\n${error.message}`);
      return 1;
    },
  );

  isStopping = true;
  if (stopFunctions.length > 0) console.log('\nStopping the servers...');
  beforeStopActions.forEach((action) => action());
  await Promise.all(stopFunctions.map((stopProcess) => stopProcess()));
  process.exit(launcherStatus);
}
