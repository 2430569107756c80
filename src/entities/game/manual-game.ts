import * as z from 'zod';

import { PRE_GAME_WINDOW_MS, type ManualGame } from './game';
import { getStartTime, resolveGame } from './game-details';
import { SPORTS, type ReferenceIndex, type Sport, type Team, type Venue } from '../catalogue/catalogue';
import { findCountry, getCountryName } from '../catalogue/countries';
import { limitLength } from '../common/length-limit';
import { createRandomId } from '../common/random-id';
import { collapseWhitespace, normalizeText } from '../common/text';
import { parseTimeOfDay, toLocalDateTime, toTimestamp, type LocalDate } from '../common/time';

export const MAX_MANUAL_NAME_LENGTH = 80;
export const MIN_GAME_YEAR = 1930;
const NOON = '12:00';

function createNameSchema(requiredMessage: string) {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .check(limitLength(MAX_MANUAL_NAME_LENGTH))
    .refine((name) => normalizeText(name) !== '', requiredMessage);
}

function removeRegionSuffix(city: string): string {
  return collapseWhitespace(city.replace(/,.*/, ''));
}

const scoreSchema = z
  .string()
  .trim()
  .regex(/^\d{0,3}$/, 'Use a whole number up to 999');

const formSchema = z.object({
  sport: z.enum(SPORTS),
  homeTeam: createNameSchema('Enter the home team'),
  awayTeam: createNameSchema('Enter the away team'),
  venue: createNameSchema('Enter the venue'),
  // Drops a region suffix, so that "Seattle, WA" and "Seattle" are one city.
  city: z.string().overwrite(removeRegionSuffix).check(limitLength(MAX_MANUAL_NAME_LENGTH)),
  country: z.string(),
  date: z.iso.date('Pick a date'),
  time: z
    .string()
    .trim()
    .refine((time) => time === '' || parseTimeOfDay(time) !== undefined, 'Use a time like 7:30 pm or 19:30'),
  homeScore: scoreSchema,
  awayScore: scoreSchema,
});

export type ManualGameValues = z.infer<typeof formSchema>;

export interface ManualGameContext {
  gameId: string;
  ownerId: string;
  reference: ReferenceIndex;
  /** The time zone of a venue that is not in the catalogue. */
  defaultTimeZone: string;
  now: number;
  /** Whether the game is logged as Going. */
  isUpcoming?: boolean;
}

export function createManualGameId(ownerId: string): string {
  return `manual_${ownerId}_${createRandomId()}`;
}

/** Derives an id from typed text, so that spellings with equal normalized forms share it. */
function createCustomId(...parts: string[]): string {
  return ['custom', ...parts.map((part) => normalizeText(part).replace(/ /g, '-'))].join(':');
}

export function listTeamsOfSport(reference: ReferenceIndex, sport: Sport): Team[] {
  return reference.teams.filter((team) => reference.leaguesById.get(team.leagueId)?.sport === sport);
}

function findTeam(reference: ReferenceIndex, sport: Sport, name: string): Team | undefined {
  const key = normalizeText(name);
  return listTeamsOfSport(reference, sport).find((team) => normalizeText(team.name) === key);
}

/** Finds a venue by its current or former `name`. A non-blank `city` must match as well. */
export function findVenue(reference: ReferenceIndex, name: string, city: string): Venue | undefined {
  const nameKey = normalizeText(name);
  const cityKey = normalizeText(removeRegionSuffix(city));
  const candidates = reference.venues.filter((venue) => !cityKey || normalizeText(venue.city) === cityKey);
  return (
    candidates.find((venue) => normalizeText(venue.name) === nameKey) ??
    candidates.find((venue) => venue.formerNames.some((formerName) => normalizeText(formerName) === nameKey))
  );
}

/** Noon, unless the game is today and noon would contradict whether it is upcoming. */
function getDefaultStartTime(
  date: LocalDate,
  timeZone: string,
  { now, isUpcoming }: ManualGameContext,
): string {
  const current = toLocalDateTime(now, timeZone);
  if (date !== current.date) return NOON;
  if (isUpcoming) return '23:59';
  return current.time < NOON ? current.time : NOON;
}

function buildManualGame(values: ManualGameValues, context: ManualGameContext): ManualGame {
  const { reference } = context;
  const homeTeam = findTeam(reference, values.sport, values.homeTeam);
  const awayTeam = findTeam(reference, values.sport, values.awayTeam);
  const venue = findVenue(reference, values.venue, values.city);
  const country = venue?.country ?? findCountry(values.country)?.code ?? '';
  const timeZone = venue?.timeZone ?? context.defaultTimeZone;
  const startTime = parseTimeOfDay(values.time);
  const hasScore = values.homeScore !== '' && values.awayScore !== '';
  const isLeagueGame = homeTeam !== undefined && homeTeam.leagueId === awayTeam?.leagueId;
  return {
    id: context.gameId,
    source: 'manual',
    ownerId: context.ownerId,
    sport: values.sport,
    leagueId: isLeagueGame ? homeTeam.leagueId : createCustomId(values.sport),
    homeTeamId: homeTeam?.id ?? createCustomId(values.sport, values.homeTeam),
    homeTeamName: homeTeam?.name ?? values.homeTeam,
    awayTeamId: awayTeam?.id ?? createCustomId(values.sport, values.awayTeam),
    awayTeamName: awayTeam?.name ?? values.awayTeam,
    venueId: venue?.id ?? createCustomId(country, values.city, values.venue),
    venueName: venue?.name ?? values.venue,
    venueCity: venue?.city ?? values.city,
    venueCountry: country,
    timeZone,
    localDate: values.date,
    startAt: toTimestamp(
      values.date,
      startTime ?? getDefaultStartTime(values.date, timeZone, context),
      timeZone,
    ),
    hasStartTime: startTime !== undefined,
    status: hasScore ? 'final' : 'scheduled',
    ...(hasScore && { homeScore: Number(values.homeScore), awayScore: Number(values.awayScore) }),
  };
}

/** Returns a schema that validates the manual entry form and converts it to a `ManualGame`. */
export function createManualGameSchema(context: ManualGameContext) {
  return formSchema.transform((values, refinement) => {
    const game = buildManualGame(values, context);
    const addError = (field: keyof ManualGameValues, message: string) =>
      refinement.addIssue({ code: 'custom', path: [field], message });

    if (game.homeTeamId === game.awayTeamId) addError('awayTeam', 'Pick two different teams');
    if (normalizeText(game.venueCity) === '') addError('city', 'Enter the city');
    if (game.venueCountry === '') addError('country', 'Start typing and pick a country');
    if (values.homeScore === '' && values.awayScore !== '') addError('homeScore', 'Enter both scores');
    if (values.awayScore === '' && values.homeScore !== '') addError('awayScore', 'Enter both scores');
    if (game.status === 'final' && game.startAt - PRE_GAME_WINDOW_MS > context.now) {
      addError('homeScore', 'An upcoming game has no score yet');
    }
    return game;
  });
}

export function toManualGameValues(game: ManualGame, reference: ReferenceIndex): ManualGameValues {
  const details = resolveGame(game, reference);
  const isCustomVenue = !reference.venuesById.has(game.venueId);
  return {
    sport: game.sport,
    homeTeam: details.homeTeam.name,
    awayTeam: details.awayTeam.name,
    venue: details.venue.name,
    city: isCustomVenue ? game.venueCity : '',
    country: isCustomVenue ? getCountryName(game.venueCountry) : '',
    date: game.localDate,
    time: getStartTime(details) ?? '',
    homeScore: game.homeScore?.toString() ?? '',
    awayScore: game.awayScore?.toString() ?? '',
  };
}
