import type { CatalogueManifest } from './catalogue';
import { getMonth, type LocalDate } from '../common/time';
import type { Game, GameStatus, ProviderGame } from '../game/game';

/** `month` is in `YYYY-MM` format. */
export function getLeagueScheduleId(leagueId: string, month: string): string {
  return `${leagueId}_${month}`;
}

export function getGameScheduleId(game: Pick<Game, 'leagueId' | 'localDate'>): string {
  return getLeagueScheduleId(game.leagueId, getMonth(game.localDate));
}

export function getVenueScheduleId(venueId: string, year: number): string {
  return `${venueId}_${year}`;
}

/** Returns the months (`YYYY-MM`, ascending) in which `leagueId` has games. */
export function listScheduledMonths(manifest: CatalogueManifest, leagueId: string): string[] {
  const prefix = getLeagueScheduleId(leagueId, '');
  return Object.keys(manifest.scheduleRevisions)
    .filter((scheduleId) => scheduleId.startsWith(prefix))
    .map((scheduleId) => scheduleId.slice(prefix.length))
    .sort();
}

type GameTuple = [
  id: string,
  leagueId: string,
  homeTeamId: string,
  awayTeamId: string,
  venueId: string,
  startAt: number,
  localDate: LocalDate,
  status: GameStatus,
  homeScore: number | null,
  awayScore: number | null,
];

/** Serializes `games` as JSON tuples, so that field names are not transferred once per game. */
export function encodeSchedule(games: readonly ProviderGame[]): string {
  const tuples = games.map((game): GameTuple => [
    game.id,
    game.leagueId,
    game.homeTeamId,
    game.awayTeamId,
    game.venueId,
    game.startAt,
    game.localDate,
    game.status,
    game.homeScore ?? null,
    game.awayScore ?? null,
  ]);
  return JSON.stringify(tuples);
}

export function decodeSchedule(json: string): ProviderGame[] {
  return (JSON.parse(json) as GameTuple[]).map(
    ([id, leagueId, homeTeamId, awayTeamId, venueId, startAt, localDate, status, homeScore, awayScore]) => ({
      id,
      leagueId,
      homeTeamId,
      awayTeamId,
      venueId,
      startAt,
      localDate,
      status,
      homeScore: homeScore ?? undefined,
      awayScore: awayScore ?? undefined,
      source: 'provider',
    }),
  );
}
