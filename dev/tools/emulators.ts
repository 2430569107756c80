import { randomBytes } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOST, PROJECT_ID, type Ports } from '../environment';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { BUILD_DIRECTORY, hasExited, ROOT_DIRECTORY, runProcess, startProcess, ToolError } from './processes';

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;
const COPIED_PATHS = ['firestore.rules', 'functions/package.json', 'functions/lib'];

function createFirebaseConfig(ports: Ports) {
  const emulatorNames = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(emulatorNames.map((name) => [name, { host: HOST, port: ports[name] }])),
      firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Assembles a Firebase project directory, so that no emulator setting or secret is in the deployable one. */
function prepareProjectDirectory(directory: string, ports: Ports): void {
  const contentsByPath = {
    'firebase.json': JSON.stringify(createFirebaseConfig(ports)),
    'functions/.env.local':
      'MAIL_FROM="Grandstamp <codes@grandstamp.test>"\nMETADATA_SERVER_DETECTION=none\n',
    'functions/.secret.local': `SMTP_URL=smtp://${HOST}:${ports.smtp}\nCODE_HMAC_KEY=${randomBytes(32).toString('hex')}\n`,
    // A separate CLI configuration has no credentials, and makes no request for the message of the day.
    'config/configstore/firebase-tools.json': JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  };
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(path.join(directory, 'config/configstore'), { recursive: true });
  for (const name of COPIED_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  for (const [name, content] of Object.entries(contentsByPath)) {
    writeFileSync(path.join(directory, name), content);
  }
}

/** Starts the Auth, Firestore and Functions emulators. With `dataDirectory`, their data survives a restart. */
export async function startEmulators(ports: Ports, dataDirectory?: string): Promise<void> {
  requireEmulatorTools();
  await requireFreePorts(ports);
  console.log('Starting the Firebase emulators');
  await runProcess('npm', ['run', '--silent', 'build', '--workspace', 'functions']);
  const directory = path.join(BUILD_DIRECTORY, `emulators-${ports.hub}`);
  prepareProjectDirectory(directory, ports);

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataDirectory) {
    mkdirSync(path.dirname(dataDirectory), { recursive: true });
    args.push(
      '--export-on-exit',
      dataDirectory,
      ...(existsSync(dataDirectory) ? ['--import', dataDirectory] : []),
    );
  }
  // The CLI finds the emulators to export through a file in TMPDIR, which a second instance must not share.
  const temporaryDirectory = path.join(tmpdir(), `grandstamp-${ports.hub}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  const logFile = path.join(directory, 'emulators.log');
  const logDescriptor = openSync(logFile, 'w');
  const child = startProcess('firebase', args, {
    cwd: directory,
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: {
      TMPDIR: temporaryDirectory,
      XDG_CONFIG_HOME: path.join(directory, 'config'),
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  });

  const deadline = Date.now() + START_TIMEOUT_MS;
  let log = '';
  while (!log.includes('All emulators ready')) {
    await sleep(POLL_INTERVAL_MS);
    log = readFileSync(logFile, 'utf8');
    if (hasExited(child) || Date.now() > deadline || log.includes('Failed to load function')) {
      throw new ToolError(`${log}\nThe emulators did not start. The log above is in ${logFile}.`);
    }
  }
}
