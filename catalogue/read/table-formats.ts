import * as z from 'zod';

import {
  collapseWhitespace,
  findCountry,
  GAME_STATUSES,
  hasCoordinates,
  isValidTimeZone,
  removeDuplicates,
  SPORTS,
  STAT_COLUMNS,
  type Stats,
} from '@/entities';

import type { TableFormat } from './csv-table';

const STAT_KEYS = removeDuplicates(
  Object.values(STAT_COLUMNS).flatMap((columns) => columns.map(({ key }) => key)),
);

const id = z
  .string()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9.-]{0,99}$/, 'must be 1 to 100 letters, digits, dots or hyphens');

const optionalText = z
  .string()
  .normalize()
  .overwrite(collapseWhitespace)
  .refine((value) => !value.includes('\uFFFD'), 'is not valid UTF-8; save the file as UTF-8');

const text = optionalText.min(1, 'must not be empty').max(80, 'must have at most 80 characters');

function createEnum<const Values extends readonly [string, ...string[]]>(values: Values) {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum<readonly Values[number][]>(values, `must be one of ${values.join(', ')}`));
}

function allowBlank<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((value) => value || undefined)
    .pipe(schema.optional());
}

function createCoordinate(limit: number) {
  const message = `must be decimal degrees from -${limit} to ${limit}`;
  return z
    .string()
    .overwrite((value) => value.replace('\u2212', '-').replace(',', '.'))
    .regex(/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i, message)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= limit, message);
}

/** Spreadsheets and data frames export whole numbers as "3.0". "3.000" is ambiguous and is rejected. */
const integer = z
  .string()
  .regex(/^[+-]?\d{1,4}([.,]00?|(\.\d+)?e\+?0?[0-3])?$/i, 'must be a whole number')
  .transform((value) => Number(value.replace(',', '.')))
  .refine(Number.isInteger, 'must be a whole number');

const score = allowBlank(integer.refine((value) => value >= 0, 'must not be negative'));

const timestamp = z
  .string()
  .overwrite((value) =>
    value
      .toUpperCase()
      .replace(/^(\S{10})\s+/, '$1T')
      .replace(/\s/g, '')
      .replace(/UTC$/, 'Z')
      .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'must be an ISO 8601 time with a zone, such as 2024-06-18T00:30:00Z',
    }),
  )
  .transform((value) => Date.parse(value));

function defineFormat<Row>(
  columns: object,
  optionalColumns: string[],
  schema: z.ZodType<Row>,
): TableFormat<Row> {
  const requiredColumns = Object.keys(columns).filter((column) => !optionalColumns.includes(column));
  return { requiredColumns, optionalColumns, schema };
}

const league = z.object({ id, name: text, sport: createEnum(SPORTS) });
export const LEAGUE_FORMAT = defineFormat(league.shape, [], league);

const team = z.object({
  id,
  leagueId: id,
  name: text,
  city: text,
  abbreviation: text.toUpperCase().max(4, 'must have at most 4 characters'),
  homeVenueId: allowBlank(id),
  externalId: allowBlank(text),
});
export const TEAM_FORMAT = defineFormat(team.shape, ['externalId'], team);

const venue = z.object({
  id,
  name: text,
  city: text,
  region: allowBlank(text),
  country: z
    .string()
    .transform((value) => findCountry(value)?.code)
    .pipe(z.string('must be an ISO 3166-1 alpha-2 code or an English country name')),
  lat: createCoordinate(90),
  lng: createCoordinate(180),
  timeZone: z
    .string()
    .refine(
      (value) => value.includes('/') && isValidTimeZone(value),
      'must be an IANA time zone, such as America/New_York',
    )
    .transform((timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone),
  formerNames: optionalText.transform((value) => value.split('|').map(collapseWhitespace).filter(Boolean)),
});
export const VENUE_FORMAT = defineFormat(
  venue.shape,
  ['region', 'formerNames'],
  venue.refine((row): boolean => row.lat !== 0 || hasCoordinates(row), {
    path: ['lat'],
    error: 'with lng 0 is not a venue location',
  }),
);

const game = z.object({
  id,
  leagueId: id,
  homeTeamId: id,
  awayTeamId: id,
  venueId: id,
  startAt: timestamp,
  status: createEnum(GAME_STATUSES),
  homeScore: score,
  awayScore: score,
  externalId: allowBlank(text),
});
export const GAME_FORMAT = defineFormat(
  game.shape,
  ['externalId'],
  game
    .refine((row) => row.homeTeamId !== row.awayTeamId, {
      path: ['awayTeamId'],
      error: 'must differ from homeTeamId',
    })
    .refine((row) => (row.homeScore === undefined) === (row.awayScore === undefined), {
      path: ['homeScore'],
      error: 'and awayScore must both be set or both be blank',
    })
    .refine((row) => row.status === 'final' || row.homeScore === undefined, {
      path: ['status'],
      error: 'must be final for a game with a score',
    }),
);

const playerLineColumns = { gameId: id, playerId: text.toLowerCase(), playerName: text, teamId: id };
const playerLineFormat = defineFormat(
  playerLineColumns,
  STAT_KEYS,
  z
    .object(playerLineColumns)
    .catchall(allowBlank(integer))
    .transform((row) => {
      const stats: Stats = {};
      for (const key of STAT_KEYS) {
        const value = row[key];
        if (value !== undefined) stats[key] = value;
      }
      return {
        gameId: row.gameId,
        playerId: row.playerId,
        playerName: row.playerName,
        teamId: row.teamId,
        stats,
      };
    }),
);

/** An unknown column is probably a misspelt statistic, which must not be dropped silently. */
export const PLAYER_LINE_FORMAT = { ...playerLineFormat, rejectsUnknownColumns: true };
