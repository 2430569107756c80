import { compareGames, type Game } from './game';
import { groupBy } from '../common/collections';

/** Maps a game id to its 1-based position, for games that share their date and both teams with another. */
export function numberDoubleheaders(games: readonly Game[]): Map<string, number> {
  const matchups = groupBy(games, (game) => [game.localDate, game.homeTeamId, game.awayTeamId].sort().join());
  const numbersByGameId = new Map<string, number>();
  for (const matchup of matchups.values()) {
    if (matchup.length === 1) continue;
    matchup.sort(compareGames).forEach((game, index) => numbersByGameId.set(game.id, index + 1));
  }
  return numbersByGameId;
}
