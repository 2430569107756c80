import type { AttendedGame } from './attendance';
import type { SeenPlayer } from './players';
import type { Sport } from '../catalogue/catalogue';
import { findMaximum, groupBy } from '../common/collections';
import { compareStrings } from '../common/text';
import { getYear } from '../common/time';
import { getFinalScore, type Score } from '../game/game';
import { STAT_COLUMNS, type StatColumn } from '../game/player-line';

export interface StatLeader {
  sport: Sport;
  column: StatColumn;
  player: SeenPlayer;
  total: number;
}

export interface GameRecord {
  kind: 'highestScoring' | 'biggestMargin';
  sport: Sport;
  game: AttendedGame;
  value: number;
}

/** Returns the player with the highest positive total of `statKey`. Ties go to the lowest player id. */
function findStatLeader(players: readonly SeenPlayer[], statKey: string): SeenPlayer | undefined {
  const getTotal = (player: SeenPlayer) => player.stats[statKey] ?? 0;
  const highestTotal = players.reduce((highest, player) => Math.max(highest, getTotal(player)), 0);
  if (highestTotal === 0) return undefined;
  return players
    .filter((player) => getTotal(player) === highestTotal)
    .sort((left, right) => compareStrings(left.playerId, right.playerId))[0];
}

/** Returns the leader in each sport's primary statistic. */
export function listStatLeaders(players: readonly SeenPlayer[]): StatLeader[] {
  return [...groupBy(players, ({ league }) => league.sport)].flatMap(([sport, sportPlayers]) => {
    const column = STAT_COLUMNS[sport][0];
    const player = column && findStatLeader(sportPlayers, column.key);
    return column && player ? { sport, column, player, total: player.stats[column.key] ?? 0 } : [];
  });
}

const RECORD_METRICS: { kind: GameRecord['kind']; measureScore: (score: Score) => number }[] = [
  { kind: 'highestScoring', measureScore: ({ home, away }) => home + away },
  { kind: 'biggestMargin', measureScore: ({ home, away }) => Math.abs(home - away) },
];

/** Returns each sport's record games. Ties go to the earliest game. */
export function listGameRecords(games: readonly AttendedGame[]): GameRecord[] {
  return [...groupBy(games, ({ league }) => league.sport)].flatMap(([sport, sportGames]) =>
    RECORD_METRICS.flatMap(({ kind, measureScore }) => {
      const candidates = sportGames.map((game) => {
        const score = getFinalScore(game.game);
        return { kind, sport, game, value: score ? measureScore(score) : 0 };
      });
      const record = findMaximum(candidates, ({ value }) => value);
      return record && record.value > 0 ? record : [];
    }),
  );
}

/** Returns the game count of every year that has games, in the order of `games`. */
export function countGamesByYear(games: readonly AttendedGame[]): { year: number; gameCount: number }[] {
  return [...groupBy(games, ({ date }) => getYear(date))].map(([year, group]) => ({
    year,
    gameCount: group.length,
  }));
}
