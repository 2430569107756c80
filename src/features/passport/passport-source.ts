import type { Services } from '@/api/repositories/interfaces';
import {
  tallyLoggedGames,
  tallyPassport,
  type GameLog,
  type Passport,
  type PlayerLine,
  type ReferenceIndex,
} from '@/entities';
import type { BoxScoresByGameId } from '@/lib/box-scores/box-score-codec';
import { needsBoxScore } from '@/lib/box-scores/box-score-store';
import type { OwnLog } from '@/lib/logs/own-logs';
import { memoizeLastCall } from '@/lib/memoize';

const SHARED_LOG_PAGE_SIZE = 100;

export interface PassportSource {
  allTime: Passport;
  playerLines: PlayerLine[];
  /** Attended games whose box score has not been downloaded yet. */
  pendingBoxScoreCount: number;
  /** Another user's manual games, which the server counts but does not list. */
  privateGameCount: number;
}

/** Memoized at module level, so that every mounted screen shares one tally. */
export const tallyOwnPassport = memoizeLastCall(
  (logs: OwnLog[], boxScores: BoxScoresByGameId, reference: ReferenceIndex): PassportSource => {
    const playerLines: PlayerLine[] = [];
    for (const { lines } of boxScores.values()) playerLines.push(...lines);
    return {
      allTime: tallyLoggedGames(logs, reference, playerLines),
      playerLines,
      pendingBoxScoreCount: logs.filter(({ log }) => needsBoxScore(log) && !boxScores.has(log.gameId)).length,
      privateGameCount: 0,
    };
  },
);

export async function fetchSharedPassport(
  { sharedLogs, catalogue }: Services,
  userId: string,
  reference: ReferenceIndex,
  privateGameCount: number,
): Promise<PassportSource> {
  const logs: GameLog[] = [];
  let page: GameLog[];
  do {
    page = await sharedLogs.listTimeline([userId], logs.at(-1), SHARED_LOG_PAGE_SIZE);
    logs.push(...page);
  } while (page.length === SHARED_LOG_PAGE_SIZE);

  const gameIds = logs.filter(needsBoxScore).map((log) => log.gameId);
  const [games, playerLines, accolades] = await Promise.all([
    catalogue.getGames(gameIds),
    catalogue.getPlayerLines(gameIds),
    sharedLogs.listAccolades(userId),
  ]);
  // The server's accolades are used, because they account for the owner's private games.
  const allTime = { ...tallyPassport({ ...reference, logs, games, playerLines }), accolades };
  return {
    allTime,
    playerLines,
    pendingBoxScoreCount: 0,
    privateGameCount,
  };
}
