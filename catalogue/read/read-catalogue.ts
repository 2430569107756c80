import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import {
  getOrInsert,
  STAT_COLUMNS,
  toLocalDateTime,
  type League,
  type PlayerLine,
  type ProviderGame,
  type ReferenceData,
  type Team,
  type Venue,
} from '@/entities';

import { readCsvTable, type InputError, type ReportError } from './csv-table';
import { readNotices } from './read-notices';
import { GAME_FORMAT, LEAGUE_FORMAT, PLAYER_LINE_FORMAT, TEAM_FORMAT, VENUE_FORMAT } from './table-formats';

const BUNDLED_REFERENCE_DIRECTORY = path.join(__dirname, '../reference');
const MAX_REPORTED_ERROR_COUNT = 50;

export interface CatalogueGame {
  game: ProviderGame;
  seasonName: string;
  lines: PlayerLine[];
}

export interface Catalogue extends ReferenceData {
  games: CatalogueGame[];
  credits: string[];
  notice?: string;
}

/** Invalid input. `message` is complete without a stack trace. */
export class CatalogueError extends Error {}

function throwIfInvalid(errors: InputError[]): void {
  if (errors.length === 0) return;
  const lines = errors
    .slice(0, MAX_REPORTED_ERROR_COUNT)
    .map(({ file, line, message }) => `${file}:${line}: ${message}`);
  throw new CatalogueError(
    [...lines, `Invalid catalogue: ${errors.length} error(s). Nothing was written.`].join('\n'),
  );
}

function addUnique<Row>(rowsById: Map<string, Row>, id: string, row: Row, reportError: ReportError): void {
  if (rowsById.has(id)) reportError(`id "${id}" is a duplicate`);
  else rowsById.set(id, row);
}

function resolveId<Row>(
  rowsById: Map<string, Row>,
  column: string,
  id: string,
  reportError: ReportError,
): Row | undefined {
  const row = rowsById.get(id);
  if (!row) reportError(`${column} "${id}" is unknown`);
  return row;
}

function listCsvFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => /^[^.~].*\.csv$/i.test(name))
    .sort()
    .map((name) => path.join(directory, name));
}

function readReferenceTables(directory: string) {
  const errors: InputError[] = [];
  const leagues = new Map<string, League>();
  const venues = new Map<string, Venue>();
  const teams = new Map<string, Team>();
  const resolveFile = (name: string) =>
    path.join(existsSync(path.join(directory, name)) ? directory : BUNDLED_REFERENCE_DIRECTORY, name);

  readCsvTable(resolveFile('leagues.csv'), LEAGUE_FORMAT, errors, (league, reportError) =>
    addUnique(leagues, league.id, league, reportError),
  );
  readCsvTable(resolveFile('venues.csv'), VENUE_FORMAT, errors, (venue, reportError) =>
    addUnique(venues, venue.id, venue, reportError),
  );
  throwIfInvalid(errors);
  readCsvTable(resolveFile('teams.csv'), TEAM_FORMAT, errors, (team, reportError) => {
    resolveId(leagues, 'leagueId', team.leagueId, reportError);
    if (team.homeVenueId) resolveId(venues, 'homeVenueId', team.homeVenueId, reportError);
    addUnique(teams, team.id, team, reportError);
  });
  throwIfInvalid(errors);
  return { leagues, venues, teams };
}

type ReferenceTables = ReturnType<typeof readReferenceTables>;

function readGames(
  directory: string,
  { leagues, teams, venues }: ReferenceTables,
): Map<string, CatalogueGame> {
  const errors: InputError[] = [];
  const games = new Map<string, CatalogueGame>();
  for (const file of listCsvFiles(path.join(directory, 'games'))) {
    const fileName = path.parse(file).name.toLowerCase();
    readCsvTable(file, GAME_FORMAT, errors, (row, reportError) => {
      const league = resolveId(leagues, 'leagueId', row.leagueId, reportError);
      for (const column of ['homeTeamId', 'awayTeamId'] as const) {
        const team = resolveId(teams, column, row[column], reportError);
        if (league && team && team.leagueId !== league.id) {
          reportError(`${column} "${team.id}" is not in league "${league.id}"`);
        }
      }
      const venue = resolveId(venues, 'venueId', row.venueId, reportError);
      if (!venue) return;
      const game: ProviderGame = {
        ...row,
        source: 'provider',
        localDate: toLocalDateTime(row.startAt, venue.timeZone).date,
      };
      addUnique(
        games,
        game.id,
        { game, seasonName: fileName.replace(`${row.leagueId}-`, ''), lines: [] },
        reportError,
      );
    });
  }
  throwIfInvalid(errors);
  return games;
}

function attachPlayerLines(
  directory: string,
  games: Map<string, CatalogueGame>,
  { leagues }: ReferenceTables,
): void {
  const errors: InputError[] = [];
  const statKeysByLeagueId = new Map<string, string[]>();
  const getStatKeys = (leagueId: string) =>
    getOrInsert(statKeysByLeagueId, leagueId, () =>
      STAT_COLUMNS[leagues.get(leagueId)?.sport ?? 'other'].map(({ key }) => key),
    );

  for (const file of listCsvFiles(path.join(directory, 'player-lines'))) {
    readCsvTable(file, PLAYER_LINE_FORMAT, errors, (line, reportError) => {
      const entry = resolveId(games, 'gameId', line.gameId, reportError);
      if (!entry) return;
      const { game, lines } = entry;
      const invalidStatKey = Object.keys(line.stats).find((key) => !getStatKeys(game.leagueId).includes(key));
      if (invalidStatKey) {
        reportError(
          `${invalidStatKey} "${line.stats[invalidStatKey]}" is not a statistic of league "${game.leagueId}"`,
        );
      } else if (line.teamId !== game.homeTeamId && line.teamId !== game.awayTeamId) {
        reportError(`teamId "${line.teamId}" did not play in game "${game.id}"`);
      } else if (lines.some(({ playerId, teamId }) => playerId === line.playerId && teamId === line.teamId)) {
        reportError(
          `playerId "${line.playerId}" is a duplicate for team "${line.teamId}" in game "${game.id}"`,
        );
      } else {
        lines.push(line);
      }
    });
  }
  throwIfInvalid(errors);
}

/**
 * Reads and validates a catalogue directory, or throws `CatalogueError`. A missing leagues.csv,
 * teams.csv or venues.csv is taken from the bundled reference data.
 */
export function readCatalogue(directory: string): Catalogue {
  const hasCatalogueFiles = ['games', 'leagues.csv', 'teams.csv', 'venues.csv'].some((name) =>
    existsSync(path.join(directory, name)),
  );
  if (!hasCatalogueFiles) {
    throw new CatalogueError(`${directory} has no games directory, leagues.csv, teams.csv or venues.csv.`);
  }

  const tables = readReferenceTables(directory);
  const games = readGames(directory, tables);
  attachPlayerLines(directory, games, tables);
  return {
    leagues: [...tables.leagues.values()],
    teams: [...tables.teams.values()],
    venues: [...tables.venues.values()],
    games: [...games.values()],
    ...readNotices(directory),
  };
}

export function readBundledReference(): ReferenceData {
  const { leagues, teams, venues } = readCatalogue(BUNDLED_REFERENCE_DIRECTORY);
  return { leagues, teams, venues };
}
