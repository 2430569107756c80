import path from 'node:path';
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { CatalogueError, readCatalogue, type Catalogue } from './read/read-catalogue';
import { selectGames } from './read/select-games';
import { createProgressPrinter } from './seed/progress';
import { seedCatalogue } from './seed/seed-catalogue';

const USAGE = `Usage:
  npm run catalogue:check -- DIR [--leagues nba,mlb] [--seasons 2023-24,2024]
  npm run catalogue:seed -- DIR [--leagues nba,mlb] [--seasons 2023-24,2024] [--project PROJECT_ID]`;

function parseCommandLine(args: string[]) {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: { leagues: { type: 'string' }, seasons: { type: 'string' }, project: { type: 'string' } },
    });
    const [command, directory, ...extraArguments] = positionals;
    if (!directory || extraArguments.length > 0) throw new Error('Expected exactly one DIR argument.');
    // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
    return { command, directory: path.resolve(process.env.INIT_CWD ?? '', directory), ...values };
  } catch (error) {
    throw new CatalogueError(`${(error as Error).message}\n${USAGE}`);
  }
}

function formatCounts({ leagues, teams, venues, games }: Catalogue): string {
  const counts = {
    leagues: leagues.length,
    teams: teams.length,
    venues: venues.length,
    games: games.length,
    'player lines': games.reduce((total, { lines }) => total + lines.length, 0),
  };
  return Object.entries(counts)
    .map(([label, count]) => `${count.toLocaleString('en-US')} ${label}`)
    .join(', ');
}

async function runCommand(): Promise<void> {
  const options = parseCommandLine(process.argv.slice(2));
  const catalogue = selectGames(readCatalogue(options.directory), options);
  console.log(formatCounts(catalogue));
  if (options.command !== 'seed') return;

  if (!options.project) throw new CatalogueError(`--project is required.\n${USAGE}`);
  console.log(`Seeding project ${options.project}`);
  const db = getFirestore(initializeApp({ projectId: options.project }));
  const writtenCount = await seedCatalogue(db, catalogue, createProgressPrinter());
  console.log(`Wrote ${writtenCount.toLocaleString('en-US')} documents.`);
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof CatalogueError ? error.message : error);
  process.exitCode = 1;
});
