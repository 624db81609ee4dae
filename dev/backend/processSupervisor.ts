import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';

const STARTUP_TIMEOUT_MS = 300_000;

export interface ServerOptions {
  name: string;
  command: [executable: string, ...args: string[]];
  env: Record<string, string>;
  isReady: () => Promise<boolean>;
}

/** Starts child processes that end when the script does. */
export interface ProcessSupervisor {
  /** Runs a command in this terminal and returns its exit code. */
  runCommand: (
    command: ServerOptions['command'],
    env?: ServerOptions['env'],
    workingDirectory?: string,
  ) => Promise<number>;
  /** Starts a server with its output in a log file, and waits until it is ready. */
  startServer: (options: ServerOptions) => Promise<void>;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Runs `main`, stops its child processes and exits with its result. An error is printed as one line. */
export function runScript(main: (supervisor: ProcessSupervisor) => Promise<number>): void {
  const children: ChildProcess[] = [];

  function spawnChild(
    [executable, ...args]: ServerOptions['command'],
    {
      env,
      logPath,
      workingDirectory = ROOT_DIRECTORY,
    }: { env?: object; logPath?: string; workingDirectory?: string },
  ): ChildProcess {
    const log = logPath && openSync(logPath, 'w');
    const child = spawn(executable, args, {
      cwd: workingDirectory,
      env: { ...process.env, ...env },
      stdio: log ? ['ignore', log, log] : 'inherit',
      // A server gets one signal, from stopAndExit. A second one makes the Firebase CLI skip its cleanup.
      detached: Boolean(log),
    });
    children.push(child);
    return child;
  }

  async function stopAndExit(exitCode: number): Promise<never> {
    const runningChildren = children.filter(isRunning);
    for (const child of runningChildren) if (!child.killed) child.kill('SIGINT');
    await Promise.all(runningChildren.map((child) => once(child, 'exit')));
    process.exit(exitCode);
  }

  const supervisor: ProcessSupervisor = {
    async runCommand(command, env, workingDirectory) {
      const child = spawnChild(command, { env, workingDirectory });
      await once(child, 'exit');
      return child.exitCode ?? 1;
    },
    async startServer({ name, command, env, isReady }) {
      const logPath = path.join(DATA_DIRECTORY, `${name}.log`);
      const child = spawnChild(command, { env, logPath });
      const deadline = Date.now() + STARTUP_TIMEOUT_MS;
      while (!(await isReady().catch(() => false))) {
        if (!isRunning(child) || Date.now() > deadline)
          throw new Error(`Server (${name}) did not start. See ${logPath}.`);
        await sleep(500);
      }
    },
  };

  mkdirSync(DATA_DIRECTORY, { recursive: true });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAndExit(130));
  void main(supervisor).then(stopAndExit, (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    return stopAndExit(1);
  });
}
