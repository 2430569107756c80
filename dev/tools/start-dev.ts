import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { connectAdmin } from './admin';
import { startEmulators } from './emulators';
import { getDevPortOffset } from './prerequisites';
import { hasExited, ROOT_DIRECTORY, runTool, startProcess, ToolError } from './processes';
import { startSmtpCatcher } from './smtp-catcher';
import { readCatalogue, type Catalogue } from '../../catalogue/read/read-catalogue';
import { selectGames } from '../../catalogue/read/select-games';
import { createProgressPrinter } from '../../catalogue/seed/progress';
import { seedCatalogue } from '../../catalogue/seed/seed-catalogue';
import { getPorts } from '../environment';
import { generateSampleCatalogue } from '../samples/sample-seasons';
import { seedSampleUsers, TEST_LOGINS, TEST_PASSWORD } from '../samples/sample-users';

const { CATALOGUE_DIR, CATALOGUE_LEAGUES, CATALOGUE_SEASONS } = process.env;

function loadCatalogue(): Catalogue {
  if (!CATALOGUE_DIR) {
    return generateSampleCatalogue({
      now: Date.now(),
      pastDayCount: 400,
      futureDayCount: 45,
      playersPerTeam: 9,
    });
  }
  return selectGames(readCatalogue(CATALOGUE_DIR), {
    leagues: CATALOGUE_LEAGUES,
    seasons: CATALOGUE_SEASONS,
  });
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

function printInstructions(url: string): void {
  console.log(`\nGrandstamp is running at ${url}\n\nTest logins (password "${TEST_PASSWORD}"):`);
  for (const { email, description } of TEST_LOGINS) console.log(`  ${email.padEnd(22)} ${description}`);
  console.log(
    '\nAny other address signs up with a code, which is printed here. Ctrl-C saves the data and stops.\n',
  );
}

runTool(async () => {
  const portOffset = getDevPortOffset();
  const ports = getPorts(portOffset);
  const catalogue = loadCatalogue();
  // Sample games and real games never share a database.
  await startEmulators(
    ports,
    path.join(ROOT_DIRECTORY, '.dev-data', CATALOGUE_DIR ? 'catalogue' : 'samples'),
  );
  await startSmtpCatcher(ports.smtp, ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));

  console.log(
    `Seeding ${catalogue.games.length.toLocaleString('en-US')} ${CATALOGUE_DIR ? 'games' : 'sample games'}`,
  );
  const admin = connectAdmin(ports);
  await seedCatalogue(admin.db, catalogue, createProgressPrinter());
  await seedSampleUsers(
    admin,
    catalogue.games.map(({ game }) => game),
  );

  const expo = startProcess('expo', ['start', 'dev', '--localhost', '--port', String(ports.web)], {
    env: { EXPO_PUBLIC_PORT_OFFSET: String(portOffset) },
  });
  const url = `http://localhost:${ports.web}`;
  while (!hasExited(expo) && !(await isResponding(url))) await sleep(500);
  if (!hasExited(expo)) {
    printInstructions(url);
    await once(expo, 'exit');
  }
  throw new ToolError(`Expo exited with code ${expo.exitCode}.`);
});
