import type { Sport } from '../catalogue/catalogue';
import { compareStrings } from '../common/text';
import { HOUR_MS, type LocalDate } from '../common/time';

export const GAME_STATUSES = ['scheduled', 'final', 'postponed'] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

/** The attendance window is `[startAt - PRE_GAME_WINDOW_MS, startAt + POST_START_WINDOW_MS]`. */
export const PRE_GAME_WINDOW_MS = 2 * HOUR_MS;
export const POST_START_WINDOW_MS = 5 * HOUR_MS;

interface GameFields {
  id: string;
  leagueId: string;
  homeTeamId: string;
  awayTeamId: string;
  venueId: string;
  startAt: number;
  /** The date of `startAt` at the venue. */
  localDate: LocalDate;
  status: GameStatus;
  homeScore?: number;
  awayScore?: number;
}

export interface ProviderGame extends GameFields {
  source: 'provider';
  externalId?: string;
}

/** A game entered by a user. Its names apply wherever an id is not in the catalogue. */
export interface ManualGame extends GameFields {
  source: 'manual';
  ownerId: string;
  sport: Sport;
  homeTeamName: string;
  awayTeamName: string;
  venueName: string;
  venueCity: string;
  venueCountry: string;
  timeZone: string;
  /** If false, `startAt` is an estimate within `localDate`. */
  hasStartTime: boolean;
}

export type Game = ProviderGame | ManualGame;
export type GameSource = Game['source'];

export interface Score {
  home: number;
  away: number;
}

/** Returns the score of a final game. A missing score is undefined, never 0-0. */
export function getFinalScore({ status, homeScore, awayScore }: Game): Score | undefined {
  if (status !== 'final' || typeof homeScore !== 'number' || typeof awayScore !== 'number') return undefined;
  return { home: homeScore, away: awayScore };
}

export function hasGameEnded(game: Game, now: number): boolean {
  return game.status === 'final' || now >= game.startAt + POST_START_WINDOW_MS;
}

/** Orders by start time, then by id, so that the order is total. */
export function compareGames(
  left: Pick<Game, 'id' | 'startAt'>,
  right: Pick<Game, 'id' | 'startAt'>,
): number {
  return left.startAt - right.startAt || compareStrings(left.id, right.id);
}

export function involvesAnyTeam(game: Game, teamIds: readonly string[]): boolean {
  return teamIds.includes(game.homeTeamId) || teamIds.includes(game.awayTeamId);
}
