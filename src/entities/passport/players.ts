import type { AttendedGame } from './attendance';
import type { League } from '../catalogue/catalogue';
import { groupBy } from '../common/collections';
import type { TeamSummary } from '../game/game-details';
import { compareStats, STAT_COLUMNS, type PlayerLine, type Stats } from '../game/player-line';

export interface SeenPlayer {
  playerId: string;
  /** `name` and `league` are those of the most recent appearance. */
  name: string;
  league: League;
  /** In order of first appearance. */
  teams: TeamSummary[];
  /** The number of distinct attended games. */
  games: number;
  stats: Stats;
  /** In chronological order. */
  lines: PlayerLine[];
}

export interface PlayerAppearance {
  game: AttendedGame;
  teams: TeamSummary[];
  stats: Stats;
}

function addStats(totals: Stats, stats: Stats): Stats {
  for (const key in stats) totals[key] = (totals[key] ?? 0) + (stats[key] ?? 0);
  return totals;
}

function getLineTeam(line: PlayerLine, { homeTeam, awayTeam }: AttendedGame): TeamSummary {
  return line.teamId === homeTeam.id ? homeTeam : awayTeam;
}

/** Sums `playerLines` over `games`, which must be in chronological order. Other games' lines are ignored. */
export function listSeenPlayers(
  games: readonly AttendedGame[],
  playerLines: readonly PlayerLine[],
): SeenPlayer[] {
  const linesByGameId = groupBy(playerLines, (line) => line.gameId);
  const playersById = new Map<string, SeenPlayer>();
  for (const attended of games) {
    for (const line of linesByGameId.get(attended.game.id) ?? []) {
      const { playerId, playerName: name } = line;
      const team = getLineTeam(line, attended);
      let player = playersById.get(playerId);
      if (!player) {
        player = { playerId, name, teams: [], league: attended.league, games: 0, stats: {}, lines: [] };
        playersById.set(playerId, player);
      }
      if (player.lines.at(-1)?.gameId !== line.gameId) player.games++;
      player.name = name;
      if (!player.teams.some(({ id }) => id === team.id)) player.teams.push(team);
      player.league = attended.league;
      player.lines.push(line);
      addStats(player.stats, line.stats);
    }
  }
  return [...playersById.values()];
}

export function listAppearances(player: SeenPlayer, games: readonly AttendedGame[]): PlayerAppearance[] {
  const linesByGameId = groupBy(player.lines, (line) => line.gameId);
  return games.flatMap((game) => {
    const lines = linesByGameId.get(game.game.id);
    if (!lines) return [];
    return {
      game,
      teams: lines.map((line) => getLineTeam(line, game)),
      stats: lines.reduce<Stats>((totals, line) => addStats(totals, line.stats), {}),
    };
  });
}

/** Ranks by the sport's columns in order. Returns undefined if no appearance has a positive statistic. */
export function findBestAppearance(
  appearances: readonly PlayerAppearance[],
  league: League,
): PlayerAppearance | undefined {
  const columns = STAT_COLUMNS[league.sport];
  return appearances
    .filter(({ stats }) => compareStats(stats, {}, columns) > 0)
    .sort((left, right) => compareStats(right.stats, left.stats, columns))[0];
}

export function joinTeamNames({ teams }: SeenPlayer): string {
  return teams.map((team) => team.name).join(', ');
}
