import { compareGames, type Game } from './game';
import { groupBy } from '../common/collections';

/** Equal for games of the same two teams on one date. */
export function getMatchupKey(game: Game): string {
  return [game.localDate, game.homeTeamId, game.awayTeamId].sort().join();
}

/** Maps a game id to its 1-based position, for games that share their date and both teams with another. */
export function numberDoubleheaders(games: readonly Game[]): Map<string, number> {
  const matchups = groupBy(games, getMatchupKey);
  const numbersByGameId = new Map<string, number>();
  for (const matchup of matchups.values()) {
    if (matchup.length === 1) continue;
    matchup.sort(compareGames).forEach((game, index) => numbersByGameId.set(game.id, index + 1));
  }
  return numbersByGameId;
}
