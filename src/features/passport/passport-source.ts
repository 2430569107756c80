import type { Services, SharedCounts } from '@/api/repositories/interfaces';
import {
  getLogId,
  indexById,
  tallyLoggedGames,
  tallyPassport,
  type Accolade,
  type Game,
  type GameLog,
  type Passport,
  type PassportLog,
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

/** What another user's passport is computed from, except box scores. */
interface SharedAttendance extends SharedCounts {
  logs: PassportLog[];
  games: Game[];
  accolades: Accolade[];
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

/** A passport in Firestore format 1 has no game lists until its next change, so its logs are read instead. */
async function fetchAttendedGames({ sharedLogs, catalogue }: Services, userId: string): Promise<Game[]> {
  const listedGames = await sharedLogs.listAttendedGames(userId);
  if (listedGames.length > 0) return listedGames;

  const logs: GameLog[] = [];
  let page: GameLog[];
  do {
    page = await sharedLogs.listTimeline([userId], logs.at(-1), SHARED_LOG_PAGE_SIZE);
    logs.push(...page);
  } while (page.length === SHARED_LOG_PAGE_SIZE);
  return catalogue.getGames(logs.filter((log) => log.status === 'attended').map((log) => log.gameId));
}

export async function fetchSharedAttendance(
  services: Services,
  userId: string,
  sharedCounts: SharedCounts,
): Promise<SharedAttendance> {
  const [games, specialLogs, accolades] = await Promise.all([
    fetchAttendedGames(services, userId),
    services.sharedLogs.listSpecialLogs(userId),
    services.sharedLogs.listAccolades(userId),
  ]);
  // The passport shows a log's content only for a special moment.
  const specialLogsById = indexById(specialLogs);
  const logs = games.map((game): PassportLog => {
    const id = getLogId(userId, game.id);
    return specialLogsById.get(id) ?? { id, gameId: game.id, status: 'attended', isSpecial: false };
  });
  return { ...sharedCounts, logs, games, accolades };
}

/** Until `playerLines` have been downloaded, the player count is the server's. */
export function tallySharedPassport(
  { logs, games, accolades, counts, privateGameCount }: SharedAttendance,
  playerLines: PlayerLine[] | undefined,
  reference: ReferenceIndex,
): PassportSource {
  const passport = tallyPassport({ ...reference, logs, games, playerLines: playerLines ?? [] });
  const players = playerLines ? passport.counts.players : counts.players;
  return {
    // The server's accolades are used, because they account for the owner's private games.
    allTime: { ...passport, accolades, counts: { ...passport.counts, players } },
    playerLines: playerLines ?? [],
    pendingBoxScoreCount: playerLines ? 0 : games.length,
    privateGameCount,
  };
}

/** True from when a passport needs box scores until the first of them have been downloaded. */
export function isAwaitingPlayers({ pendingBoxScoreCount, playerLines }: PassportSource): boolean {
  return pendingBoxScoreCount > 0 && playerLines.length === 0;
}
