import { listAccolades, type Accolade } from './accolades';
import {
  listAttendedGames,
  listSeenTeams,
  listVisitedCities,
  listVisitedVenues,
  type AttendedGame,
  type PassportLog,
  type SeenTeam,
  type VisitedCity,
  type VisitedVenue,
} from './attendance';
import { listSeenPlayers, type SeenPlayer } from './players';
import { buildStampBook, type StampBook } from './stamp-book';
import { indexReferenceData, type ReferenceData, type ReferenceIndex } from '../catalogue/catalogue';
import { getYear } from '../common/time';
import type { Game } from '../game/game';
import type { PlayerLine } from '../game/player-line';

export const COUNT_KEYS = ['games', 'venues', 'cities', 'teams', 'players'] as const;
export type CountKey = (typeof COUNT_KEYS)[number];
export type PassportCounts = Record<CountKey, number>;

export interface PassportInput extends ReferenceData {
  logs: readonly PassportLog[];
  games: readonly Game[];
  playerLines: readonly PlayerLine[];
}

export interface Passport {
  /** Each count is the length of the list with the same key. */
  counts: PassportCounts;
  games: AttendedGame[];
  venues: VisitedVenue[];
  cities: VisitedCity[];
  teams: SeenTeam[];
  players: SeenPlayer[];
  stampBook: StampBook;
  accolades: Accolade[];
}

export interface PassportFilter {
  year?: number;
  leagueId?: string;
}

function summarizeGames(
  games: AttendedGame[],
  playerLines: readonly PlayerLine[],
  reference: ReferenceIndex,
) {
  const venues = listVisitedVenues(games);
  const cities = listVisitedCities(venues);
  const teams = listSeenTeams(games, reference);
  const players = listSeenPlayers(games, playerLines);
  const counts = {
    games: games.length,
    venues: venues.length,
    cities: cities.length,
    teams: teams.length,
    players: players.length,
  };
  return { counts, games, venues, cities, teams, players };
}

/** Computes a passport from Attended logs. The app and the Cloud Function both call this. */
export function tallyPassport(input: PassportInput): Passport {
  const reference = indexReferenceData(input);
  const games = listAttendedGames(input.logs, input.games, reference);
  const summary = summarizeGames(games, input.playerLines, reference);
  const stampBook = buildStampBook(summary.venues, reference);
  return { ...summary, stampBook, accolades: listAccolades(games, summary.venues, stampBook) };
}

/** Calls `tallyPassport` for logs that are already paired with their games. */
export function tallyLoggedGames(
  loggedGames: readonly { log: PassportLog; game: Game }[],
  { leagues, teams, venues }: ReferenceData,
  playerLines: readonly PlayerLine[] = [],
): Passport {
  const logs = loggedGames.map(({ log }) => log);
  const games = loggedGames.map(({ game }) => game);
  return tallyPassport({ logs, games, leagues, teams, venues, playerLines });
}

/** Restricts the counts and their lists to `filter`. Ordinals, stamps and accolades stay all-time. */
export function filterPassport(
  passport: Passport,
  { year, leagueId }: PassportFilter,
  playerLines: readonly PlayerLine[],
  reference: ReferenceIndex,
): Passport {
  if (year === undefined && leagueId === undefined) return passport;
  const games = passport.games.filter(
    ({ date, league }) =>
      (year === undefined || getYear(date) === year) && (leagueId === undefined || league.id === leagueId),
  );
  return { ...passport, ...summarizeGames(games, playerLines, reference) };
}
