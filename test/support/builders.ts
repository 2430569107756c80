import {
  createEmptyLogContent,
  toGameLog,
  indexReferenceData,
  type GameLog,
  type ProviderGame,
} from '@/entities';

import { readBundledReference } from '../../catalogue/read/read-catalogue';

export const REFERENCE = indexReferenceData(readBundledReference());
export const PROPERTY_OPTIONS = { seed: 20_240_617, numRuns: 60 };

export function getVenue(venueId = 'td-garden') {
  return REFERENCE.venuesById.get(venueId);
}

/** Defaults to Dallas at Boston, 8:30 pm local time on 17 June 2024. */
export function buildGame(overrides: Partial<ProviderGame> = {}): ProviderGame {
  return {
    id: 'game',
    source: 'provider',
    leagueId: 'nba',
    homeTeamId: 'nba-bos',
    awayTeamId: 'nba-dal',
    venueId: 'td-garden',
    startAt: Date.parse('2024-06-18T00:30:00Z'),
    localDate: '2024-06-17',
    status: 'final',
    homeScore: 106,
    awayScore: 88,
    ...overrides,
  };
}

export function buildLog(game, overrides: Partial<GameLog> = {}): GameLog {
  const log = toGameLog(overrides.userId ?? 'ann', game, createEmptyLogContent('attended'), {
    createdAt: 1,
    updatedAt: 1,
  });
  return { ...log, ...overrides };
}

export function buildLine(gameId, overrides = {}) {
  return {
    gameId,
    playerId: 'p1',
    playerName: 'Otis Quill',
    teamId: 'nba-bos',
    stats: { pts: 20 },
    ...overrides,
  };
}

export function buildCatalogue(games, lines = []) {
  const { leagues, teams, venues } = REFERENCE;
  return {
    leagues,
    teams,
    venues,
    credits: [],
    games: games.map((game) => ({
      game,
      seasonName: game.localDate.slice(0, 4),
      lines: lines.filter((line) => line.gameId === game.id),
    })),
  };
}

export const MANUAL_GAME_VALUES = {
  sport: 'soccer',
  homeTeam: 'Dulwich Hamlet',
  awayTeam: 'Lewes',
  venue: 'Champion Hill',
  city: 'London',
  country: 'England',
  date: '2023-03-04',
  time: '',
  homeScore: '',
  awayScore: '',
};
