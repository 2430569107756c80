import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { HOST, type Ports } from '../environment';
import { ToolError } from './processes';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(name: string): string | undefined {
  return String(process.env.PATH)
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((file) => existsSync(file));
}

export function requireEmulatorTools(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ToolError('Java was not found on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (!findExecutable('firebase')) {
    throw new ToolError('The Firebase CLI ("firebase") was not found on PATH. See the README.');
  }
}

export function requireChromium(): string {
  const executable = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findExecutable).find(Boolean);
  if (!executable || !existsSync(executable)) {
    throw new ToolError('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
  }
  return executable;
}

export function getDevPortOffset(): number {
  const offset = process.env.PORT_OFFSET ?? '0';
  if (!/^\d{1,4}$/.test(offset)) {
    throw new ToolError(`PORT_OFFSET "${offset}" must be an integer from 0 to 9999.`);
  }
  return Number(offset);
}

export async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function requireFreePorts(ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new ToolError(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or set PORT_OFFSET for "npm run dev".`,
      );
    }
  }
}
