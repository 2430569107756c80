import type { AttendedGame, VisitedVenue } from './attendance';
import { countUnvisitedVenues, type StampBook, type StampPage } from './stamp-book';
import { findMaximum } from '../common/collections';
import type { GameSource } from '../game/game';

const MILESTONES = [1, 10, 25, 50, 100];

export type AccoladeType = 'milestone' | 'venue' | 'league' | 'special';

export interface Accolade {
  type: AccoladeType;
  /** The game count, venue id, league id or game id, according to `type`. */
  subjectId: string;
  /** `earnedAt`, `logId` and `source` are those of the game that earned the accolade. */
  earnedAt: number;
  logId: string;
  source: GameSource;
}

/** Returns a key that is unique among one user's accolades. */
export function getAccoladeKey({ type, subjectId }: Accolade): string {
  return `${type}-${subjectId}`;
}

export function listAccolades(
  games: readonly AttendedGame[],
  venues: readonly VisitedVenue[],
  stampBook: StampBook,
): Accolade[] {
  const accolades: Accolade[] = [];
  const addAccolade = (type: AccoladeType, subjectId: string, earningGame: AttendedGame | undefined) => {
    if (!earningGame) return;
    const { game, log } = earningGame;
    accolades.push({ type, subjectId, earnedAt: game.startAt, logId: log.id, source: game.source });
  };

  for (const gameCount of MILESTONES) addAccolade('milestone', String(gameCount), games[gameCount - 1]);
  for (const visited of venues) addAccolade('venue', visited.venue.id, visited.games[0]);
  for (const page of stampBook.pages) {
    if (countUnvisitedVenues(page) === 0) addAccolade('league', page.league.id, page.stamps.at(-1)?.games[0]);
  }
  for (const attended of games) {
    if (attended.log.isSpecial) addAccolade('special', attended.game.id, attended);
  }
  return accolades;
}

export function findNextMilestone(gameCount: number): number | undefined {
  return MILESTONES.find((milestone) => milestone > gameCount);
}

/** Returns the started, incomplete page with the fewest unvisited venues. */
export function findNearestIncompletePage(stampBook: StampBook): StampPage | undefined {
  const candidates = stampBook.pages.filter(
    (page) => page.visitedCount > 0 && countUnvisitedVenues(page) > 0,
  );
  return findMaximum(candidates, (page) => -countUnvisitedVenues(page));
}
