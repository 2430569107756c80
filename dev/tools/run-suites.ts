// Usage: run-suites.ts SUITE[,SUITE...] [arguments for the test runner]
import { once } from 'node:events';
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { memoizeLastCall } from '@/lib/memoize';
import sirv from 'sirv';

import { getPorts, HOST, TEST_PORT_OFFSET } from '../environment';
import { getEmulatorVariables } from './admin';
import { startEmulators } from './emulators';
import { requireChromium } from './prerequisites';
import { BUILD_DIRECTORY, ROOT_DIRECTORY, runProcess, runTool, ToolError } from './processes';
import { startSmtpCatcher } from './smtp-catcher';

const ports = getPorts(TEST_PORT_OFFSET);
const MAILBOX_FILE = path.join(BUILD_DIRECTORY, 'mailbox.jsonl');
const WEB_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');

const SUITES: Record<string, { command: [string, ...string[]]; needs?: 'backend' | 'browser' }> = {
  unit: { command: ['jest', '--selectProjects', 'unit', 'adapters', '--'] },
  rules: { command: ['jest', '--selectProjects', 'rules', '--runInBand'], needs: 'backend' },
  functions: { command: ['jest', '--selectProjects', 'functions', '--runInBand'], needs: 'backend' },
  e2e: { command: ['playwright', 'test'], needs: 'browser' },
  bench: { command: ['node', '--expose-gc', '--import', 'tsx', 'test/bench/index.ts'], needs: 'browser' },
};

const startBackend = memoizeLastCall(async () => {
  await startEmulators(ports);
  writeFileSync(MAILBOX_FILE, '');
  await startSmtpCatcher(ports.smtp, (mail) => appendFileSync(MAILBOX_FILE, `${JSON.stringify(mail)}\n`));
});

async function serveWebApp(): Promise<void> {
  const options = {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { EXPO_PUBLIC_PORT_OFFSET: String(TEST_PORT_OFFSET) },
  };
  await Promise.all([
    startBackend(),
    runProcess('expo', ['export', '--platform', 'web', '--output-dir', WEB_DIRECTORY], options),
  ]);
  await once(
    createServer(sirv(WEB_DIRECTORY, { single: true, dev: true })).listen(ports.web, HOST),
    'listening',
  );
}

runTool(async () => {
  const [suiteNames = '', ...runnerArgs] = process.argv.slice(2);
  const suites = suiteNames.split(',').map((name) => {
    if (!SUITES[name]) {
      throw new ToolError(`Unknown suite "${name}". Expected one of ${Object.keys(SUITES).join(', ')}.`);
    }
    return SUITES[name];
  });
  const chromiumPath = suites.some(({ needs }) => needs === 'browser') ? requireChromium() : '';
  const env = { ...getEmulatorVariables(ports), MAILBOX_FILE, CHROMIUM_PATH: chromiumPath };
  mkdirSync(BUILD_DIRECTORY, { recursive: true });

  for (const {
    command: [executable, ...args],
    needs,
  } of suites) {
    if (needs === 'backend') await startBackend();
    if (needs === 'browser') await serveWebApp();
    await runProcess(executable, [...args, ...runnerArgs], { env });
  }
});
