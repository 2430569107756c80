import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { CatalogueError } from '../../catalogue/read/read-catalogue';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, '.build');

/** Disables update checks, telemetry, cloud metadata probes and listeners on non-loopback interfaces. */
const LOCAL_ONLY_VARIABLES = {
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** An expected failure. `message` is complete without a stack trace. */
export class ToolError extends Error {}

type ProcessOptions = Pick<SpawnOptions, 'cwd' | 'stdio'> & { env?: Record<string, string> };

const cleanupTasks: (() => Promise<unknown>)[] = [];

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Starts a process that `runTool` stops on exit. */
export function startProcess(
  command: string,
  args: string[],
  { env, ...options }: ProcessOptions = {},
): ChildProcess {
  // In its own process group, the child receives exactly one SIGINT. A second would abort the emulators' export.
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    env: { ...process.env, ...LOCAL_ONLY_VARIABLES, ...env },
    ...options,
  });
  cleanupTasks.push(async () => {
    if (hasExited(child) || !child.pid) return;
    child.kill('SIGINT');
    await once(child, 'exit');
  });
  return child;
}

export async function runProcess(command: string, args: string[], options?: ProcessOptions): Promise<void> {
  const [exitCode] = (await once(startProcess(command, args, options), 'exit')) as [number | null];
  if (exitCode !== 0) throw new ToolError(`"${command} ${args.join(' ')}" exited with code ${exitCode}`);
}

/** Runs `main`, then stops every started process, also after an error or a termination signal. */
export function runTool(main: () => Promise<unknown>): void {
  let isStopping = false;
  async function stopAndExit(exitCode: number): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    for (let task = cleanupTasks.pop(); task; task = cleanupTasks.pop()) await task();
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit(130));
  main().then(
    () => stopAndExit(0),
    (error: unknown) => {
      if (!isStopping) {
        console.error(error instanceof ToolError || error instanceof CatalogueError ? error.message : error);
      }
      return stopAndExit(1);
    },
  );
}
